package model

import (
	"strconv"
	"strings"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"

	"snaglens/server/api"
)

const maxExcerptLength = 140

// SnagStateSQL is an SQL expression for the api.SnagState of a row of the table "pins". An open
// pin is ready to check when its latest event, other than an assignment or a comment, is a fix
// report.
const SnagStateSQL = `CASE
	WHEN pins.status = 'resolved' THEN 'resolved'
	WHEN (
		SELECT latest.type FROM pin_events latest
		WHERE latest.pin_id = pins.id AND latest.org_id = pins.org_id
			AND latest.type NOT IN ('assigned', 'commented')
		ORDER BY latest.server_changed_at DESC LIMIT 1
	) = 'fixReported' THEN 'readyToCheck'
	ELSE 'open'
END`

// FormatSnagReference returns the display form of Pin.SnagNumber, such as "S-142".
func FormatSnagReference(snagNumber int) string {
	return "S-" + strconv.Itoa(snagNumber)
}

// FoldTrade returns the key by which trades are compared. It ignores case, outer spaces and the
// Unicode normalisation form. The key of a nil trade is nil.
func FoldTrade(trade *string) *string {
	if trade == nil {
		return nil
	}
	return new(norm.NFC.String(cases.Fold().String(norm.NFD.String(strings.TrimSpace(*trade)))))
}

// BuildExcerpt returns the start of noteText for PinEvent.Excerpt, or nil if noteText is empty.
func BuildExcerpt(noteText string) *string {
	if noteText == "" {
		return nil
	}
	characters := []rune(noteText)
	return new(string(characters[:min(len(characters), maxExcerptLength)]))
}

// FormatSnagState returns the app's label for state.
func FormatSnagState(state api.SnagState) string {
	switch state {
	case api.SnagStateResolved:
		return "Resolved"
	case api.SnagStateReadyToCheck:
		return "Ready to check"
	default:
		return "Open"
	}
}

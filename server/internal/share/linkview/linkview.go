// Package linkview derives totals and wording from api.LinkView, so that the page, the downloads
// and the sign-off agree.
package linkview

import (
	"cmp"
	"fmt"

	"snaglens/server/api"
)

// Limits of what a visitor can send. Lengths are in code points and equal those of the contract.
const (
	MaxNameLength    = 60
	MaxTextLength    = 1000
	MaxCompanyLength = 80
	MaxEmailLength   = 254
	MaxFixPhotoBytes = 25 << 20
)

// Totals counts snags. A snag that is ready to check is also open.
type Totals struct {
	SnagCount         int
	OpenCount         int
	ReadyToCheckCount int
	ResolvedCount     int
}

// CountSnags returns the totals of the pins on photos.
func CountSnags(photos ...api.LinkPhoto) Totals {
	var totals Totals
	for _, photo := range photos {
		for _, pin := range photo.Pins {
			totals.SnagCount++
			switch pin.State {
			case api.SnagStateResolved:
				totals.ResolvedCount++
			case api.SnagStateReadyToCheck:
				totals.ReadyToCheckCount++
			}
		}
	}
	totals.OpenCount = totals.SnagCount - totals.ResolvedCount
	return totals
}

// FormatScopeName names what the link covers, such as "Flat 1" or "Kingfisher Wharf (Tiler)".
func FormatScopeName(view api.LinkView) string {
	name := cmp.Or(view.GalleryName, view.ProjectName)
	if view.Trade != "" {
		return fmt.Sprintf("%s (%s)", name, view.Trade)
	}
	return name
}

// GetPhotoRoom returns the room of the first pin that has one, or an empty string.
func GetPhotoRoom(photo api.LinkPhoto) string {
	for _, pin := range photo.Pins {
		if pin.Room != "" {
			return pin.Room
		}
	}
	return ""
}

// FormatDeclaration returns the statement that a signer accepts.
func FormatDeclaration(view api.LinkView) string {
	declaration := fmt.Sprintf("I have inspected %s and accept the work", FormatScopeName(view))
	openCount := CountSnags(view.Photos...).OpenCount
	if openCount == 0 {
		return declaration + "."
	}
	return fmt.Sprintf("%s, with the %s listed above.", declaration, FormatCount(openCount, "outstanding item"))
}

// FormatCount returns count with singularNoun in its regular English form, such as "2 photos".
func FormatCount(count int, singularNoun string) string {
	if count == 1 {
		return "1 " + singularNoun
	}
	return fmt.Sprintf("%d %ss", count, singularNoun)
}

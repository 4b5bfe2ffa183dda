package model_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/api"
	"snaglens/server/internal/apptest"
	"snaglens/server/internal/database"
	"snaglens/server/internal/model"
)

func TestFoldTradeIgnoresCaseOuterSpacesAndNormalisationForm(t *testing.T) {
	for trade, sameTrade := range map[string]string{
		"Electrician": " ELECTRICIAN\u00a0",
		"Płytkarz":    "PŁYTKARZ",
		"Електрик":    "електрик",
		"Straße":      "STRASSE",
		"Fa\u00e7ade": "Fac\u0327ade",
	} {
		assert.Equal(t, model.FoldTrade(&trade), model.FoldTrade(&sameTrade), trade)
	}
}

func TestFoldTradeKeepsAccents(t *testing.T) {
	assert.NotEqual(t, model.FoldTrade(new("Façade")), model.FoldTrade(new("Facade")))
}

func TestBuildExcerptCutsBetweenCodePoints(t *testing.T) {
	assert.Equal(t, new(strings.Repeat("ł", 140)), model.BuildExcerpt(strings.Repeat("ł", 141)))
}

func TestSnagStateFollowsTheLatestDecidingEvent(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.SignIn("owner@example.com")
	photo := owner.CreateSite().Photo
	cases := map[string]struct {
		status     api.PinStatus
		eventTypes []api.PinEventType
		expected   api.SnagState
	}{
		"new":                    {"open", nil, api.SnagStateOpen},
		"fix reported":           {"open", []api.PinEventType{"fixReported"}, api.SnagStateReadyToCheck},
		"discussed after a fix":  {"open", []api.PinEventType{"fixReported", "commented", "assigned"}, api.SnagStateReadyToCheck},
		"sent back":              {"open", []api.PinEventType{"fixReported", "fixRejected"}, api.SnagStateOpen},
		"reopened":               {"open", []api.PinEventType{"fixReported", "resolved", "reopened"}, api.SnagStateOpen},
		"reported once resolved": {"resolved", []api.PinEventType{"fixReported"}, api.SnagStateResolved},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			pin := owner.CreatePin(photo.ID)
			owner.UpdateRecord(api.EntityPin, pin.ID, apptest.Fields{"status": testCase.status})
			for _, eventType := range testCase.eventTypes {
				require.NoError(t, server.Writer.Write(t.Context(), owner.OrgID, func(tx *database.OrgTx) error {
					record := model.Record{ID: uuid.New(), OrgID: tx.OrgID, ServerChangedAt: tx.NextChangedAt()}
					return tx.Create(&model.PinEvent{Record: record, PinID: pin.ID, Type: eventType, CreatedAt: tx.Now}).Error
				}))
			}

			var state api.SnagState
			require.NoError(t, server.DB.Table("pins").Select(model.SnagStateSQL).Where("id = ?", pin.ID).Row().Scan(&state))

			assert.Equal(t, testCase.expected, state)
		})
	}
}

package activitymail_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/api"
	"snaglens/server/internal/apptest"
	"snaglens/server/internal/database"
	"snaglens/server/internal/mail"
)

// createLinkPath creates a link as the member, and returns its path.
func (f team) createLinkPath() string {
	link := f.member.CreateGalleryLink(f.site.Gallery.ID, apptest.Fields{"allowFixReports": true, "allowSignOff": true})
	return "/s/" + *link.Token
}

func (f team) postComment(t *testing.T, linkPath string, comment api.LinkCommentCreate) {
	t.Helper()
	apptest.RequireStatus(t, f.server.NewAnonymousClient().Post(linkPath+"/comments", comment), http.StatusCreated)
}

func (f team) signOff(t *testing.T, linkPath string) {
	t.Helper()
	visitor := f.server.NewAnonymousClient()
	view := apptest.Decode[api.LinkView](t, visitor.Send(http.MethodGet, linkPath, http.Header{"Accept": {"application/json"}}, nil), http.StatusOK)
	signOff := apptest.Fields{"signerName": "Priya", "signature": [][][]float64{{{0.1, 0.5}, {0.9, 0.5}}}, "listDigest": view.ListDigest}
	apptest.RequireStatus(t, visitor.Post(linkPath+"/sign-off", signOff), http.StatusCreated)
}

func TestBurstOfLinkActivitySharesOneMail(t *testing.T) {
	team := newTeam(t)
	linkPath := team.createLinkPath()
	team.postComment(t, linkPath, api.LinkCommentCreate{Name: "Priya", Text: "gap <3mm & rising", PinID: &team.site.Pin.ID})
	team.postComment(t, linkPath, api.LinkCommentCreate{Name: "Priya", Text: "Thanks"})
	team.server.NewAnonymousClient().PostForm(linkPath+"/pins/"+team.site.Pin.ID.String()+"/fix-reports", map[string]string{"name": "Tom"}, "photo", nil)

	messages := team.runTaskAfter(quietPeriod, team.member)

	require.Len(t, messages, 1)
	assert.Equal(t, "3 updates on your share links", messages[0].Subject)
	assert.Equal(t, []mail.Item{
		{Title: "Priya commented on S-1", Detail: "“gap <3mm & rising” · Riverside Court · Client"},
		{Title: "Priya left a comment", Detail: "“Thanks” · Riverside Court · Client"},
		{Title: "Tom marked S-1 as fixed", Detail: "Riverside Court · Client"},
	}, messages[0].Items)
}

func TestOnlyLinkCreatorIsMailed(t *testing.T) {
	team := newTeam(t)

	team.postComment(t, team.createLinkPath(), api.LinkCommentCreate{Name: "Priya", Text: "Thanks"})

	assert.Empty(t, team.runTaskAfter(quietPeriod, team.owner))
}

func TestSignOffIsMailedOnceAlthoughItsRowChanges(t *testing.T) {
	team := newTeam(t)
	team.signOff(t, team.createLinkPath())
	team.runTaskAfter(quietPeriod, team.member)

	require.NoError(t, team.server.Writer.Write(t.Context(), team.owner.OrgID, func(tx *database.OrgTx) error {
		return tx.Exec("UPDATE sign_offs SET server_changed_at = ?", tx.NextChangedAt()).Error
	}))

	messages := team.runTaskAfter(quietPeriod, team.member)
	require.Len(t, messages, 1)
	assert.Equal(t, "Priya signed off Flat 1", messages[0].Subject)
}

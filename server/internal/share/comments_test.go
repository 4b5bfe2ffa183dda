package share_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/api"
	"snaglens/server/internal/apptest"
)

func TestCommentOnAPinSyncsAsAClientNoteWithAnEvent(t *testing.T) {
	f := newFixture(t)
	cursor := f.owner.PullAll().NextSince

	requireCreated(t, f.postComment("Same batch?", &f.Pin.ID))

	changes := f.owner.PullSince(cursor)
	require.Len(t, changes.PinNotes, 1)
	assert.Equal(t, api.NoteSourceClient, changes.PinNotes[0].Source)
	assert.Equal(t, "Jo Okafor", *changes.PinNotes[0].ClientName)
	require.Len(t, changes.PinEvents, 1)
	assert.Equal(t, api.PinEventTypeCommented, changes.PinEvents[0].Type)
	assert.Equal(t, "Same batch?", *changes.PinEvents[0].Excerpt)
	assert.Equal(t, 1, changes.ShareLinks[0].CommentCount)
}

func TestCommentWithoutAPinSyncsAsAGalleryComment(t *testing.T) {
	f := newFixture(t)

	comment := apptest.Decode[api.LinkComment](t, f.postComment("Thanks", nil), http.StatusCreated)

	assert.Equal(t, []api.LinkComment{comment}, f.getView().Comments)
	records := f.owner.PullAll()
	assert.Equal(t, "Thanks", records.GalleryComments[0].Text)
	assert.Equal(t, 1, records.ShareLinks[0].CommentCount)
}

func TestCommentLosesOnlyItsTags(t *testing.T) {
	f := newFixture(t)

	for text, expectedText := range map[string]string{
		"<b>Bold</b> and <script>x()</script>": "Bold and x()",
		"<<b>img src=x>nested":                 "nested",
		"gap <3mm & rising":                    "gap <3mm & rising",
		"a < b > c":                            "a < b > c",
		"&lt;b&gt;":                            "&lt;b&gt;",
		" Łazienka 🛁\r\nالحمام ":               "Łazienka 🛁\nالحمام",
	} {
		assert.Equal(t, expectedText, apptest.Decode[api.LinkComment](t, f.postComment(text, nil), http.StatusCreated).Text)
	}
}

func TestCommentLimitsCountCharacters(t *testing.T) {
	f := newFixture(t)
	comment := api.LinkCommentCreate{Name: strings.Repeat("ż", 60), Text: strings.Repeat("🛁", 1000)}

	requireCreated(t, f.client.Post(f.path+"/comments", comment))
}

func TestInvalidCommentNamesItsFieldAndStoresNothing(t *testing.T) {
	f := newFixture(t)

	for expectedField, comments := range map[string][]api.LinkCommentCreate{
		"name": {{Name: " ", Text: "Hi"}, {Name: "<b></b>", Text: "Hi"}, {Name: strings.Repeat("ż", 61), Text: "Hi"}},
		"text": {{Name: "Jo", Text: "<p> </p>"}, {Name: "Jo", Text: "a\x00b"}, {Name: "Jo", Text: strings.Repeat("🛁", 1001)}},
	} {
		for _, comment := range comments {
			response := f.client.Post(f.path+"/comments", comment)
			assert.Contains(t, apptest.RequireError(t, response, http.StatusBadRequest, api.ErrorCodeInvalidRequest), expectedField)
		}
	}
	assert.Empty(t, f.getView().Comments)
}

func TestCommentOnAPinOutsideTheLinkIsNotFound(t *testing.T) {
	f := newFixture(t)
	otherGalleryPin := f.owner.CreatePin(f.owner.CreatePhoto(f.owner.CreateGallery(f.Project.ID).ID).ID)
	otherOrganisationPin := f.server.SignIn("other@example.com").CreateSite().Pin

	for _, pinID := range []uuid.UUID{otherGalleryPin.ID, otherOrganisationPin.ID, uuid.New()} {
		requireNotFound(t, f.postComment("Hello", &pinID))
	}
}

func TestThirtyParallelCommentsOverTwoServersStoreTen(t *testing.T) {
	f := newFixture(t)
	visitors := []*visitor{f.visitor, newVisitor(t, f.server.StartPeer(), f.link)}
	targets := []*uuid.UUID{nil, &f.Pin.ID, nil}

	statusCounts := apptest.CountConcurrentStatuses(30, func(index int) apptest.Response {
		return visitors[index%2].postComment("Hello", targets[index%3])
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 10, http.StatusTooManyRequests: 20}, statusCounts)
	records := f.owner.PullAll()
	assert.Equal(t, 10, len(records.PinNotes)+len(records.GalleryComments))
	assert.Equal(t, 10, records.ShareLinks[0].CommentCount)
}

func TestCommentLimitIsPerLinkAndEndsAfterRetryAfter(t *testing.T) {
	f := newFixture(t)
	for range 10 {
		requireCreated(t, f.postComment("Hello", nil))
	}
	f.server.Clock.Advance(20 * time.Second)

	assert.Equal(t, "40", f.postComment("Hello", nil).Header.Get("Retry-After"))
	requireCreated(t, f.addVisitor().postComment("Hello", nil))

	f.server.Clock.Advance(40 * time.Second)
	requireCreated(t, f.postComment("Hello", nil))
}

func TestArchivedProjectIsShownWithCommentsClosed(t *testing.T) {
	f := newFixture(t)

	f.archiveProject()

	apptest.RequireError(t, f.postComment("Hello", nil), http.StatusForbidden, api.ErrorCodeCommentsClosed)
	for _, subpath := range []string{"?view=comments", f.getPhotoPath()} {
		document := f.getHTML(subpath)
		assert.Contains(t, document, "Comments are closed")
		assert.NotContains(t, document, "<form")
	}
}

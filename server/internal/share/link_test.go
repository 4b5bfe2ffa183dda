package share_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/api"
	"snaglens/server/internal/apptest"
)

func TestRevokedExpiredDeletedAndUnknownLinksGetTheSameAnswer(t *testing.T) {
	f := newFixture(t)
	f.updateLink(apptest.Fields{"revoked": true})
	expired := f.addVisitor(apptest.Fields{"expiresAt": f.server.Clock.Now().Add(time.Hour)})
	f.server.Clock.Advance(time.Hour)
	otherSite := f.owner.CreateSite()
	deletedGallery := newVisitor(t, f.server, f.owner.CreateGalleryLink(otherSite.Gallery.ID))
	deletedProject := newVisitor(t, f.server, f.owner.CreateProjectLink(otherSite.Project.ID))
	f.owner.DeleteRecord(api.EntityGallery, otherSite.Gallery.ID)
	f.owner.DeleteRecord(api.EntityProject, otherSite.Project.ID)
	unknown := newVisitor(t, f.server, api.ShareLink{Token: new(strings.Repeat("x", 32))})
	malformed := newVisitor(t, f.server, api.ShareLink{Token: new("cut%00short")})

	expectedPage, expectedError := unknown.browse(""), unknown.requestView()

	assert.Contains(t, string(expectedPage.Body), "<h1>This link is no longer available</h1>")
	apptest.RequireError(t, expectedError, http.StatusNotFound, api.ErrorCodeLinkUnavailable)
	for _, current := range []*visitor{f.visitor, expired, deletedGallery, deletedProject, malformed} {
		page := current.browse("")
		assert.Equal(t, http.StatusNotFound, page.Status)
		assert.Equal(t, string(expectedPage.Body), string(page.Body))
		assert.Equal(t, expectedError.Body, current.requestView().Body)
	}
}

func TestRevokeClosesEveryRoute(t *testing.T) {
	f := newFixture(t, apptest.Fields{"allowDownload": true, "allowFixReports": true, "allowSignOff": true})
	view := f.getView()

	f.updateLink(apptest.Fields{"revoked": true})

	responses := []apptest.Response{
		f.client.Get(view.Photos[0].ThumbnailURL), f.postComment("Hello", nil), f.reportFix(f.Pin.ID, "", nil), f.signOff(view.ListDigest),
	}
	for _, subpath := range []string{f.getPhotoPath(), f.getPhotoPath() + "/download", "/photos.zip", "/report.pdf", "/logo", "/sign-off"} {
		responses = append(responses, f.client.Get(f.path+subpath))
	}
	for _, response := range responses {
		apptest.RequireError(t, response, http.StatusNotFound, api.ErrorCodeLinkUnavailable)
	}
}

func TestLinkWorksUntilItsExpiry(t *testing.T) {
	f := newFixture(t)
	f.updateLink(apptest.Fields{"expiresAt": f.server.Clock.Now().Add(time.Hour)})

	f.server.Clock.Advance(time.Hour - time.Second)

	assert.Len(t, f.getView().Photos, 1)
}

func TestPageAndJSONCarryThePrivacyHeaders(t *testing.T) {
	f := newFixture(t)

	for _, response := range []apptest.Response{f.browse(""), f.browse(f.getPhotoPath()), f.requestView()} {
		assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
		assert.Equal(t, "no-referrer", response.Header.Get("Referrer-Policy"))
		assert.Equal(t, "noindex", response.Header.Get("X-Robots-Tag"))
		assert.Equal(t, "nosniff", response.Header.Get("X-Content-Type-Options"))
		assert.Contains(t, response.Header.Get("Content-Security-Policy"), "default-src 'none'; script-src 'self';")
	}
}

func TestLogHoldsNoTokenOrSignature(t *testing.T) {
	f := newFixture(t)
	imageURL := f.getView().Photos[0].DisplayURL
	_, signature, _ := strings.Cut(imageURL, "signature=")

	f.client.Get(imageURL)

	apptest.WaitUntil(t, "the image request is logged", func() bool {
		return strings.Contains(f.server.Log.String(), "/s/:token/images/:imageId")
	})
	assert.NotContains(t, f.server.Log.String(), *f.link.Token)
	assert.NotContains(t, f.server.Log.String(), signature)
}

func TestViewSyncsLastViewedAtAndKeepsUpdatedAt(t *testing.T) {
	f := newFixture(t)
	cursor := f.owner.PullAll().NextSince
	f.server.Clock.Advance(time.Minute)

	f.getHTML("")

	links := f.owner.PullSince(cursor).ShareLinks
	require.Len(t, links, 1)
	assert.Equal(t, f.server.Clock.Now(), *links[0].LastViewedAt)
	assert.Equal(t, f.link.UpdatedAt, links[0].UpdatedAt)
}

func TestViewsAreRecordedOnceInTenMinutes(t *testing.T) {
	f := newFixture(t)
	f.getHTML("")
	cursor := f.owner.PullAll().NextSince

	f.server.Clock.Advance(9 * time.Minute)
	f.getHTML("")
	assert.Empty(t, f.owner.PullSince(cursor).ShareLinks)

	f.server.Clock.Advance(time.Minute)
	f.getHTML("")
	assert.Len(t, f.owner.PullSince(cursor).ShareLinks, 1)
}

func TestMessagingAppPreviewHasATitleAndIsNotAView(t *testing.T) {
	f := newFixture(t)

	response := f.client.Send(http.MethodGet, f.path, http.Header{"User-Agent": {"WhatsApp/2.23.20.0 A"}}, nil)

	assert.Contains(t, string(response.Body), `<meta property="og:title" content="Flat 1 · Riverside Court">`)
	assert.Contains(t, string(response.Body), `content="1 photo from My organisation. 0 of 1 snag resolved."`)
	assert.Nil(t, f.owner.PullAll().ShareLinks[0].LastViewedAt)
}

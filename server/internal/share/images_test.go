package share_test

import (
	"bytes"
	"image/jpeg"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/api"
	"snaglens/server/internal/apptest"
)

func requireImageWidth(t *testing.T, response apptest.Response, expectedWidth int) {
	t.Helper()
	apptest.RequireStatus(t, response, http.StatusOK)
	config, err := jpeg.DecodeConfig(bytes.NewReader(response.Body))
	require.NoError(t, err)
	require.Equal(t, expectedWidth, config.Width)
}

func TestImageURLsServeRenditionsAndTheDownloadIsFullSize(t *testing.T) {
	f := newFixture(t, apptest.Fields{"allowDownload": true})
	f.server.Clock.Advance(time.Second)
	f.owner.CreatePhoto(f.Gallery.ID, apptest.Fields{"blobKey": f.owner.UploadFile(apptest.EncodeJPEG(t, 2000, 100))})

	photo := f.getView().Photos[1]

	requireImageWidth(t, f.client.Get(photo.ThumbnailURL), 480)
	requireImageWidth(t, f.client.Get(photo.DisplayURL), 1600)
	requireImageWidth(t, f.client.Get(photo.DownloadURL), 2000)
}

func TestImageURLExpiresAfterFifteenMinutesAndTheViewRenewsIt(t *testing.T) {
	f := newFixture(t)
	imageURL := f.getView().Photos[0].DisplayURL

	f.server.Clock.Advance(15 * time.Minute)

	apptest.RequireError(t, f.client.Get(imageURL), http.StatusForbidden, api.ErrorCodeForbidden)
	apptest.RequireStatus(t, f.client.Get(f.getView().Photos[0].DisplayURL), http.StatusOK)
}

func TestAlteredImageURLIsRefused(t *testing.T) {
	f := newFixture(t)
	imageURL := f.getView().Photos[0].ThumbnailURL

	for name, replacer := range map[string]*strings.Replacer{
		"size":   strings.NewReplacer("size=thumbnail", "size=report"),
		"expiry": strings.NewReplacer("expires=", "expires=9"),
		"photo":  strings.NewReplacer(f.Photo.ID.String(), f.owner.CreateSite().Photo.ID.String()),
		"link":   strings.NewReplacer(f.path, f.addVisitor().path),
	} {
		assert.Equal(t, http.StatusForbidden, f.client.Get(replacer.Replace(imageURL)).Status, name)
	}
}

func TestImageURLFailsOnceThePhotoMovesOutOfTheGallery(t *testing.T) {
	f := newFixture(t)
	imageURL := f.getView().Photos[0].ThumbnailURL

	f.owner.UpdateRecord(api.EntityPhoto, f.Photo.ID, apptest.Fields{"galleryId": f.owner.CreateGallery(f.Project.ID).ID})

	requireNotFound(t, f.client.Get(imageURL))
}

func TestPageShowsTheOrganisationsLogo(t *testing.T) {
	f := newFixture(t)
	requireNotFound(t, f.client.Get(f.path+"/logo"))

	f.owner.Patch(f.owner.GetOrgPath(), apptest.Fields{"logoBlobKey": f.owner.UploadFile(apptest.EncodeJPEG(t, 120, 40))})

	assert.Contains(t, f.getHTML(""), `src="`+f.path+`/logo"`)
	requireImageWidth(t, f.client.Get(f.getView().LogoURL), 120)
}

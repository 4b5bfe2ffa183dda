package share_test

import (
	"archive/zip"
	"bytes"
	"context"
	"image/jpeg"
	"io"
	"mime"
	"net/http"
	"os"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/api"
	"snaglens/server/internal/apptest"
	"snaglens/server/internal/share"
)

func TestLinkWithoutDownloadsOffersAndServesNone(t *testing.T) {
	f := newFixture(t)

	assert.NotContains(t, f.getHTML(f.getPhotoPath()), "Download")
	assert.Empty(t, f.getView().Photos[0].DownloadURL)
	for _, subpath := range []string{f.getPhotoPath() + "/download", "/photos.zip", "/report.pdf"} {
		requireNotFound(t, f.client.Get(f.path+subpath))
	}
}

func TestDownloadOfAPhotoOutsideTheLinkIsNotFound(t *testing.T) {
	f := newFixture(t, apptest.Fields{"allowDownload": true})
	otherPhoto := f.owner.CreatePhoto(f.owner.CreateGallery(f.Project.ID).ID)

	requireNotFound(t, f.client.Get(f.path+"/photos/"+otherPhoto.ID.String()+"/download"))
}

func TestDownloadNamesKeepAccentsAndHoldNoPath(t *testing.T) {
	f := newFixture(t, apptest.Fields{"allowDownload": true})
	f.owner.UpdateRecord(api.EntityGallery, f.Gallery.ID, apptest.Fields{"name": `../Flat "1"`})
	f.owner.UpdateRecord(api.EntityPinTask, f.Pin.ID, apptest.Fields{"room": "Łazienka"})

	response := f.client.Get(f.getView().Photos[0].DownloadURL)

	disposition, parameters, err := mime.ParseMediaType(response.Header.Get("Content-Disposition"))
	require.NoError(t, err)
	assert.Equal(t, "attachment", disposition)
	assert.Equal(t, "-Flat -1- 001 Łazienka.jpg", parameters["filename"])
}

func TestArchiveHoldsEachPhotoOfTheLink(t *testing.T) {
	f := newFixture(t, apptest.Fields{"allowDownload": true})
	f.owner.CreatePhoto(f.Gallery.ID)
	f.owner.CreatePhoto(f.owner.CreateGallery(f.Project.ID).ID)

	response := f.client.Get(f.path + "/photos.zip")

	archive, err := zip.NewReader(bytes.NewReader(response.Body), int64(len(response.Body)))
	require.NoError(t, err)
	require.Len(t, archive.File, 2)
	for _, name := range []string{"Flat 1 001.jpg", "Flat 1 002.jpg"} {
		entry, err := archive.Open(name)
		require.NoError(t, err)
		_, err = jpeg.Decode(entry)
		assert.NoError(t, err, name)
	}
}

func TestArchiveThatFailsPartWayBreaksTheConnectionAndIsLogged(t *testing.T) {
	f := newFixture(t, apptest.Fields{"allowDownload": true})
	f.owner.CreatePhoto(f.Gallery.ID, apptest.Fields{"blobKey": f.owner.UploadFile(apptest.EncodeJPEG(t, 2000, 1500))})
	f.server.Clock.Advance(time.Second)
	file, err := f.server.Services.Media.Open(t.Context(), f.owner.OrgID, f.owner.CreatePhoto(f.Gallery.ID).BlobKey)
	require.NoError(t, err)
	require.NoError(t, file.Close())
	require.NoError(t, os.Remove(file.Name()))

	response, err := http.Get(f.server.URL + f.path + "/photos.zip")
	require.NoError(t, err)
	defer response.Body.Close()
	_, err = io.ReadAll(response.Body)

	require.ErrorIs(t, err, io.ErrUnexpectedEOF)
	assert.Regexp(t, `photos.zip.* code=`, f.server.Log.String())
}

// blockingReportBuilder reports each build on started, and finishes it once released is closed.
type blockingReportBuilder struct{ started, released chan struct{} }

func (b blockingReportBuilder) WriteLinkReport(context.Context, io.Writer, share.ReportView) error {
	b.started <- struct{}{}
	<-b.released
	return nil
}

func TestThirdReportIsDeferredWhileTwoAreBeingBuilt(t *testing.T) {
	f := newFixture(t, apptest.Fields{"allowDownload": true})
	builder := blockingReportBuilder{started: make(chan struct{}, 3), released: make(chan struct{})}
	links := share.NewService(share.Dependencies{DB: f.server.DB, Now: f.server.Clock.Now, ReportBuilder: builder})
	link, err := links.FindLink(t.Context(), *f.link.Token)
	require.NoError(t, err)
	downloadReport := func() error {
		download, err := links.PrepareReport(t.Context(), link)
		if err != nil {
			return err
		}
		return download.Write(io.Discard)
	}
	var builds sync.WaitGroup
	for range 2 {
		builds.Go(func() { assert.NoError(t, downloadReport()) })
		<-builder.started
	}

	deferredError := downloadReport()
	close(builder.released)
	builds.Wait()

	require.ErrorIs(t, deferredError, share.ErrReportsBusy)
	assert.NoError(t, downloadReport())
}

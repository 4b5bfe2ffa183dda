package purge_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/api"
	"snaglens/server/internal/apptest"
	"snaglens/server/internal/media"
	"snaglens/server/internal/model"
	"snaglens/server/internal/purge"
)

const day = 24 * time.Hour

func newOwner(t *testing.T) *apptest.Client {
	t.Helper()
	t.Parallel()
	return apptest.NewServer(t).SignIn("owner@example.com")
}

// purgeAfter runs the purge once duration has passed, and returns a new session of owner.
func purgeAfter(owner *apptest.Client, duration time.Duration) *apptest.Client {
	owner.Server.Clock.Advance(duration)
	owner.Server.RunTask(purge.TaskPurgeRecords)
	return owner.Server.SignIn(owner.User.Email)
}

func getMediaStatus(client *apptest.Client, blobKey string) int {
	return client.Get("/media/" + blobKey).Status
}

// listTablesContaining returns the tables that have text in any column.
func listTablesContaining(t *testing.T, server *apptest.Server, text string) []string {
	t.Helper()
	tables, err := server.DB.Migrator().GetTables()
	require.NoError(t, err)
	return slices.DeleteFunc(tables, func(table string) bool {
		var rowCount int64
		require.NoError(t, server.DB.Table(table).Where("strpos("+table+"::text, ?) > 0", text).Count(&rowCount).Error)
		return rowCount == 0
	})
}

func createDeletedProject(owner *apptest.Client, text string) apptest.Site {
	site := owner.CreateSite()
	owner.UpdateRecord(api.EntityProject, site.Project.ID, apptest.Fields{"name": text, "siteRef": text})
	owner.UpdateRecord(api.EntityGallery, site.Gallery.ID, apptest.Fields{"name": text})
	owner.UpdateRecord(api.EntityPinTask, site.Pin.ID, apptest.Fields{"title": text, "room": text, "trade": text})
	owner.CreateNote(site.Pin.ID, apptest.Fields{"text": text, "rejectsFix": true})
	owner.CreateAttachment(site.Pin.ID, apptest.Fields{"fileName": text})
	owner.CreateStroke(site.Photo.ID)
	owner.CreateProjectLink(site.Project.ID, apptest.Fields{"label": text, "trade": text})
	owner.DeleteRecord(api.EntityProject, site.Project.ID)
	return site
}

func TestDeletedContentIsKeptFor30DaysAndThenErased(t *testing.T) {
	owner := newOwner(t)
	createDeletedProject(owner, "confidential")

	purgeAfter(owner, 29*day)
	assert.Len(t, listTablesContaining(t, owner.Server, "confidential"), 7)

	purgeAfter(owner, day)
	assert.Empty(t, listTablesContaining(t, owner.Server, "confidential"))
}

func TestPurgeChangesNothingThatADevicePulls(t *testing.T) {
	owner := newOwner(t)
	deletedSite := createDeletedProject(owner, "confidential")
	owner.CreateNote(owner.CreateSite().Pin.ID)
	before := owner.PullAll()

	owner = purgeAfter(owner, 31*day)

	assert.Equal(t, before, owner.PullAll())
	lateNote := owner.BuildCreate(api.EntityPinNote, apptest.Fields{"pinId": deletedSite.Pin.ID})
	assert.Equal(t, api.OpStatusGone, owner.Push(lateNote)[0].Status)
}

func TestADeletedPhotosBlobIsKeptFor30DaysAfterTheDelete(t *testing.T) {
	owner := newOwner(t)
	photo := owner.CreateSite().Photo
	owner = purgeAfter(owner, 100*day)
	owner.DeleteRecord(api.EntityPhoto, photo.ID)

	assert.Equal(t, http.StatusOK, getMediaStatus(purgeAfter(owner, 29*day), photo.BlobKey))
	assert.Equal(t, http.StatusNotFound, getMediaStatus(purgeAfter(owner, day), photo.BlobKey))
}

func TestAnUploadWithNoRecordIsKeptFor30Days(t *testing.T) {
	owner := newOwner(t)
	blobKey := owner.UploadFile([]byte("quote"))

	assert.Equal(t, http.StatusOK, getMediaStatus(purgeAfter(owner, 29*day), blobKey))
	assert.Equal(t, http.StatusNotFound, getMediaStatus(purgeAfter(owner, day), blobKey))
}

func TestReferencedBlobsAreKept(t *testing.T) {
	owner := newOwner(t)
	site := owner.CreateSite()
	blobKeys := map[string]string{
		"photo":      site.Photo.BlobKey,
		"attachment": owner.CreateAttachment(site.Pin.ID).BlobKey,
		"logo":       owner.UploadFile(apptest.EncodeJPEG(t, 8, 8)),
	}
	apptest.RequireStatus(t, owner.Patch(owner.GetOrgPath(), apptest.Fields{"logoBlobKey": blobKeys["logo"]}), http.StatusOK)
	copyOfPhoto := owner.CreatePhoto(site.Gallery.ID, apptest.Fields{"blobKey": site.Photo.BlobKey})
	owner.DeleteRecord(api.EntityPhoto, copyOfPhoto.ID)

	owner = purgeAfter(owner, 365*day)

	for reference, blobKey := range blobKeys {
		assert.Equal(t, http.StatusOK, getMediaStatus(owner, blobKey), reference)
	}
}

func TestASignOffsBlobsOutliveItsProject(t *testing.T) {
	owner := newOwner(t)
	project := owner.CreateProject()
	owner.CreateSignOff(project.ID)
	err := owner.Server.DB.Exec(`UPDATE sign_offs SET certificate_blob_key = ?`, owner.UploadFile([]byte("%PDF-1.7"))).Error
	require.NoError(t, err)
	owner.DeleteRecord(api.EntityProject, project.ID)

	owner = purgeAfter(owner, 365*day)

	var signOff model.SignOff
	require.NoError(t, owner.Server.DB.Take(&signOff).Error)
	assert.Equal(t, http.StatusOK, getMediaStatus(owner, signOff.SnapshotBlobKey))
	assert.Equal(t, http.StatusOK, getMediaStatus(owner, *signOff.CertificateBlobKey))
}

func TestOpIDsAreKeptFor90Days(t *testing.T) {
	owner := newOwner(t)
	create := owner.BuildCreate(api.EntityProject)
	owner.Apply(create)

	assert.Equal(t, api.OpStatusApplied, purgeAfter(owner, 89*day).Push(create)[0].Status)
	assert.Equal(t, api.OpStatusSuperseded, purgeAfter(owner, day).Push(create)[0].Status)
}

func TestAReplacedLogoIsKeptFor30DaysAfterItsLastUse(t *testing.T) {
	owner := newOwner(t)
	blobKey := owner.UploadFile(apptest.EncodeJPEG(t, 8, 8))
	apptest.RequireStatus(t, owner.Patch(owner.GetOrgPath(), apptest.Fields{"logoBlobKey": blobKey}), http.StatusOK)
	owner = purgeAfter(owner, 100*day)

	apptest.RequireStatus(t, owner.Patch(owner.GetOrgPath(), apptest.Fields{"logoBlobKey": nil}), http.StatusOK)

	assert.Equal(t, http.StatusOK, getMediaStatus(purgeAfter(owner, 29*day), blobKey))
	assert.Equal(t, http.StatusNotFound, getMediaStatus(purgeAfter(owner, day), blobKey))
}

func TestADeletedOrganisationsBlobsAreKeptFor30Days(t *testing.T) {
	owner := newOwner(t)
	blobKey := owner.CreateSite().Photo.BlobKey
	owner = purgeAfter(owner, 100*day)
	findBlob := func() error {
		_, err := owner.Server.Services.Media.Find(t.Context(), owner.OrgID, blobKey)
		return err
	}

	apptest.RequireStatus(t, owner.Delete("/me"), http.StatusNoContent)

	purgeAfter(owner, 29*day)
	require.NoError(t, findBlob())
	purgeAfter(owner, day)
	assert.ErrorIs(t, findBlob(), media.ErrBlobNotFound)
}

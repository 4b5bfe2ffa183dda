package recordsync_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/api"
	"snaglens/server/internal/apptest"
)

func TestPushAppliesDependentCreatesInOneBatch(t *testing.T) {
	owner := newOwner(t)
	project := owner.BuildCreate(api.EntityProject)
	gallery := owner.BuildCreate(api.EntityGallery, fields{"projectId": project.EntityID})
	photo := owner.BuildCreate(api.EntityPhoto, fields{"galleryId": gallery.EntityID, "blobKey": owner.UploadFile(apptest.EncodeJPEG(t, 8, 8))})
	pin := owner.BuildCreate(api.EntityPin, fields{"photoId": photo.EntityID})

	owner.Apply(project, gallery, photo, pin,
		owner.BuildUpdate(api.EntityPinTask, pin.EntityID, fields{"title": "Loose socket"}),
		owner.BuildCreate(api.EntityPinNote, fields{"pinId": pin.EntityID, "text": "By the door"}))

	page := owner.PullAll()
	assert.Equal(t, 1, page.Photos[0].LastPinNumber)
	assert.Equal(t, new("Loose socket"), page.PinTasks[0].Title)
	assert.Equal(t, "By the door", page.PinNotes[0].Text)
}

func TestPushReturnsTheRecordsThatAPullReturns(t *testing.T) {
	owner := newOwner(t)
	site := owner.CreateSite()
	photo := owner.CreatePhoto(site.Gallery.ID, fields{"lat": 51.5072178, "lng": -0.1275862, "takenAt": "2026-06-01T10:00:00.123456789+01:00"})
	stroke := owner.CreateStroke(photo.ID)
	note := owner.CreateNote(site.Pin.ID, fields{"isShared": true})
	attachment := owner.CreateAttachment(site.Pin.ID)
	link := owner.CreateGalleryLink(site.Gallery.ID, fields{"trade": "Tiler", "expiresAt": "2030-01-01T00:00:00-08:00"})

	page := owner.PullAll()

	assert.Equal(t, []api.Project{site.Project}, page.Projects)
	assert.Equal(t, []api.Gallery{site.Gallery}, page.Galleries)
	assert.Contains(t, page.Photos, photo)
	assert.Equal(t, []api.Pin{site.Pin}, page.Pins)
	assert.Equal(t, []api.Stroke{stroke}, page.Strokes)
	assert.Equal(t, []api.PinNote{note}, page.PinNotes)
	assert.Equal(t, []api.Attachment{attachment}, page.Attachments)
	assert.Equal(t, []api.ShareLink{link}, page.ShareLinks)
}

func TestPushAcceptsAnEmptyBatch(t *testing.T) {
	owner := newOwner(t)

	response := owner.Post("/sync/ops", api.PushRequest{OrgID: owner.OrgID, Ops: []api.SyncOp{}})

	assert.JSONEq(t, `{"results":[]}`, string(response.Body))
}

func TestPushRefusesMoreThan500Ops(t *testing.T) {
	owner := newOwner(t)
	ops := slices.Repeat([]api.SyncOp{owner.BuildCreate(api.EntityProject)}, 501)

	response := owner.Post("/sync/ops", api.PushRequest{OrgID: owner.OrgID, Ops: ops})

	assert.Contains(t, apptest.RequireError(t, response, http.StatusBadRequest, api.ErrorCodeInvalidRequest), "ops")
}

func TestReplayChangesNothingAndReturnsTheCurrentRecord(t *testing.T) {
	owner := newOwner(t)
	project := owner.CreateProject()
	rename := owner.BuildUpdate(api.EntityProject, project.ID, fields{"name": "First"})
	owner.Apply(rename)
	owner.UpdateRecord(api.EntityProject, project.ID, fields{"name": "Second"})
	cursor := owner.PullAll().NextSince

	replay := owner.Apply(rename)[0]

	assert.Equal(t, "Second", apptest.DecodeRecord[api.Project](owner, replay).Name)
	assert.Empty(t, owner.PullSince(cursor).Projects)
}

func TestAnOpRepeatedWithinABatchIsAppliedOnce(t *testing.T) {
	owner := newOwner(t)
	pin := owner.BuildCreate(api.EntityPin, fields{"photoId": owner.CreateSite().Photo.ID})

	owner.Apply(pin, pin)

	assert.Len(t, owner.PullAll().Pins, 2)
}

func TestAnOpIDOfAnotherUserIsNotAReplay(t *testing.T) {
	owner := newOwner(t)
	create := owner.BuildCreate(api.EntityProject)
	owner.Apply(create)
	rename := owner.BuildUpdate(api.EntityProject, create.EntityID, fields{"name": "Renamed"})
	rename.ID = create.ID

	addMember(owner, api.RoleMember).Apply(rename)

	assert.Equal(t, "Renamed", owner.PullAll().Projects[0].Name)
}

func TestARejectedOpIsEvaluatedAfresh(t *testing.T) {
	owner := newOwner(t)
	project := owner.CreateProject()
	owner.UpdateRecord(api.EntityProject, project.ID, fields{"archived": true})
	gallery := owner.BuildCreate(api.EntityGallery, fields{"projectId": project.ID})
	require.Equal(t, api.OpStatusForbidden, pushOne(owner, gallery).Status)
	owner.UpdateRecord(api.EntityProject, project.ID, fields{"archived": false})

	owner.Apply(gallery)

	assert.Len(t, owner.PullAll().Galleries, 1)
}

func TestOpsAfterARejectedCreateAreSkipped(t *testing.T) {
	owner := newOwner(t)

	results := owner.Push(owner.BuildCreate(api.EntityProject), owner.BuildCreate(api.EntityProject, fields{"name": " "}), owner.BuildCreate(api.EntityProject))

	assert.Equal(t, []api.OpStatus{api.OpStatusApplied, api.OpStatusInvalid, api.OpStatusSkipped}, getStatuses(results))
	assert.Len(t, owner.PullAll().Projects, 1)
}

func TestOpsAfterARejectedUpdateAreApplied(t *testing.T) {
	owner := newOwner(t)
	project := owner.CreateProject()

	results := owner.Push(owner.BuildUpdate(api.EntityProject, project.ID, fields{"name": " "}), owner.BuildCreate(api.EntityProject))

	assert.Equal(t, []api.OpStatus{api.OpStatusInvalid, api.OpStatusApplied}, getStatuses(results))
}

func TestOpsAfterAMissingBlobAreSkipped(t *testing.T) {
	owner := newOwner(t)
	photo := owner.BuildCreate(api.EntityPhoto, fields{"galleryId": owner.CreateSite().Gallery.ID, "blobKey": "unknown"})

	results := owner.Push(photo, owner.BuildCreate(api.EntityPin, fields{"photoId": photo.EntityID}))

	assert.Equal(t, []api.OpStatus{api.OpStatusBlobMissing, api.OpStatusSkipped}, getStatuses(results))
}

func TestADatabaseFaultInOneOpDoesNotFailEarlierOps(t *testing.T) {
	owner := newOwner(t)
	require.NoError(t, owner.Server.DB.Exec(`ALTER TABLE projects ADD CHECK (name <> 'Faulty')`).Error)

	results := owner.Push(owner.BuildCreate(api.EntityProject), owner.BuildCreate(api.EntityProject, fields{"name": "Faulty"}), owner.BuildCreate(api.EntityProject))

	assert.Equal(t, []api.OpStatus{api.OpStatusApplied, api.OpStatusError, api.OpStatusSkipped}, getStatuses(results))
	assert.Len(t, owner.PullAll().Projects, 1)
}

func TestAPinHoldsAtMostTenAttachments(t *testing.T) {
	owner := newOwner(t)
	pin := owner.CreateSite().Pin
	first := owner.CreateAttachment(pin.ID)
	buildAttachment := func() api.SyncOp {
		return owner.BuildCreate(api.EntityAttachment, fields{"pinId": pin.ID, "blobKey": first.BlobKey})
	}
	var ops []api.SyncOp
	for range 10 {
		ops = append(ops, buildAttachment())
	}

	results := owner.Push(ops...)

	assertInvalid(t, results[9], "at most 10")
	assert.Len(t, owner.PullAll().Attachments, 10)
	owner.Apply(apptest.BuildDelete(api.EntityAttachment, first.ID), buildAttachment())
}

func TestWorkOutlivesItsAuthorsAccount(t *testing.T) {
	owner := newOwner(t)
	member := addMember(owner, api.RoleMember)
	site := member.CreateSite()

	apptest.RequireStatus(t, member.Delete("/me"), http.StatusNoContent)

	assert.Equal(t, []api.Pin{site.Pin}, owner.PullAll().Pins)
}

func TestDeletingTheOnlyMembersAccountRemovesEveryRecord(t *testing.T) {
	owner := newOwner(t)
	site := owner.CreateSite()
	owner.CreateNote(site.Pin.ID)
	owner.CreateGalleryLink(site.Gallery.ID)
	owner.CreateSignOff(site.Project.ID, fields{"galleryId": site.Gallery.ID})

	apptest.RequireStatus(t, owner.Delete("/me"), http.StatusNoContent)

	for _, table := range []string{"projects", "pin_notes", "share_links", "sign_offs"} {
		var rowCount int64
		require.NoError(t, owner.Server.DB.Table(table).Count(&rowCount).Error)
		assert.Zero(t, rowCount, table)
	}
}

package recordsync_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"snaglens/server/api"
	"snaglens/server/internal/apptest"
)

func TestDeletingAProjectDeletesEveryDescendant(t *testing.T) {
	owner := newOwner(t)
	site := owner.CreateSite()
	owner.CreateNote(site.Pin.ID)
	owner.CreateAttachment(site.Pin.ID)
	owner.CreateStroke(site.Photo.ID)
	owner.CreateProjectLink(site.Project.ID)

	owner.DeleteRecord(api.EntityProject, site.Project.ID)

	page := owner.PullAll()
	assert.NotContains(t, []bool{
		page.Projects[0].Deleted, page.Galleries[0].Deleted, page.Photos[0].Deleted, page.Pins[0].Deleted,
		page.PinTasks[0].Deleted, page.PinEvents[0].Deleted, page.PinNotes[0].Deleted,
		page.Attachments[0].Deleted, page.Strokes[0].Deleted, page.ShareLinks[0].Deleted,
	}, false)
}

func TestAnIncrementalPullReturnsOnlyTheTopRecordsTombstone(t *testing.T) {
	owner := newOwner(t)
	site := owner.CreateSite()
	cursor := owner.PullAll().NextSince

	owner.DeleteRecord(api.EntityGallery, site.Gallery.ID)

	page := owner.PullSince(cursor)
	assert.Equal(t, []api.Gallery{{ID: site.Gallery.ID, Deleted: true, ServerChangedAt: page.NextSince}}, page.Galleries)
	assert.Empty(t, page.Photos)
	assert.Empty(t, page.Pins)
}

func TestDeletingAPinLeavesItsSiblings(t *testing.T) {
	owner := newOwner(t)
	site := owner.CreateSite()
	sibling := owner.CreatePin(site.Photo.ID)
	note := owner.CreateNote(sibling.ID)

	owner.DeleteRecord(api.EntityPin, site.Pin.ID)

	page := owner.PullAll()
	assert.Contains(t, page.Pins, sibling)
	assert.Equal(t, []api.PinNote{note}, page.PinNotes)
}

func TestWritesUnderADeletedAncestorAreGone(t *testing.T) {
	owner := newOwner(t)
	writes := map[string]func(site apptest.Site) api.SyncOp{
		"pin update": func(site apptest.Site) api.SyncOp {
			return owner.BuildUpdate(api.EntityPin, site.Pin.ID, fields{"x": 0.1})
		},
		"task update": func(site apptest.Site) api.SyncOp {
			return owner.BuildUpdate(api.EntityPinTask, site.Pin.ID, fields{"title": "Gap"})
		},
		"note create": func(site apptest.Site) api.SyncOp {
			return owner.BuildCreate(api.EntityPinNote, fields{"pinId": site.Pin.ID})
		},
		"stroke create": func(site apptest.Site) api.SyncOp {
			return owner.BuildCreate(api.EntityStroke, fields{"photoId": site.Photo.ID})
		},
	}
	for name, buildWrite := range writes {
		t.Run(name, func(t *testing.T) {
			site := owner.CreateSite()

			inSameBatch := owner.Push(apptest.BuildDelete(api.EntityGallery, site.Gallery.ID), buildWrite(site))[1]
			inLaterBatch := pushOne(owner, buildWrite(site))

			assert.Equal(t, api.OpStatusGone, inSameBatch.Status)
			assert.Equal(t, api.OpStatusGone, inLaterBatch.Status)
		})
	}
}

func TestADeleteCascadesToRecordsCreatedEarlierInItsBatch(t *testing.T) {
	owner := newOwner(t)
	site := owner.CreateSite()

	owner.Apply(owner.BuildCreate(api.EntityPinNote, fields{"pinId": site.Pin.ID}), apptest.BuildDelete(api.EntityPhoto, site.Photo.ID))

	assert.True(t, owner.PullAll().PinNotes[0].Deleted)
}

func TestDeletingADeletedOrUnknownRecordIsApplied(t *testing.T) {
	owner := newOwner(t)
	site := owner.CreateSite()
	owner.DeleteRecord(api.EntityPhoto, site.Photo.ID)

	results := owner.Apply(apptest.BuildDelete(api.EntityPin, site.Pin.ID), apptest.BuildDelete(api.EntityPin, uuid.New()))

	assert.True(t, apptest.DecodeRecord[api.Tombstone](owner, results[0]).Deleted)
	assert.Nil(t, results[1].Record)
}

func TestAPhotoMovedOutSurvivesItsGallerysDeletion(t *testing.T) {
	owner := newOwner(t)
	site := owner.CreateSite()
	target := owner.CreateGallery(site.Project.ID)

	owner.Apply(
		owner.BuildUpdate(api.EntityPhoto, site.Photo.ID, fields{"galleryId": target.ID}),
		apptest.BuildDelete(api.EntityGallery, site.Gallery.ID))

	page := owner.PullAll()
	assert.Equal(t, target.ID, page.Photos[0].GalleryID)
	assert.Equal(t, []api.Pin{site.Pin}, page.Pins)
}

func TestAMemberCannotDeleteAnotherUsersPhotoByMovingItIntoTheirGallery(t *testing.T) {
	owner := newOwner(t)
	member := addMember(owner, api.RoleMember)
	site := owner.CreateSite()
	gallery := member.CreateGallery(site.Project.ID)

	results := member.Push(
		member.BuildUpdate(api.EntityPhoto, site.Photo.ID, fields{"galleryId": gallery.ID}),
		apptest.BuildDelete(api.EntityGallery, gallery.ID))

	assert.Equal(t, []api.OpStatus{api.OpStatusApplied, api.OpStatusForbidden}, getStatuses(results))
}

func TestNotesTasksLinksAndSignOffsCannotBeDeleted(t *testing.T) {
	owner := newOwner(t)
	site := owner.CreateSite()
	idsByEntity := map[api.Entity]uuid.UUID{
		api.EntityPinNote:   owner.CreateNote(site.Pin.ID).ID,
		api.EntityPinTask:   site.Pin.ID,
		api.EntityShareLink: owner.CreateProjectLink(site.Project.ID).ID,
		api.EntitySignOff:   owner.CreateSignOff(site.Project.ID).ID,
	}
	for entity, id := range idsByEntity {
		assertInvalid(t, pushOne(owner, apptest.BuildDelete(entity, id)), "cannot be deleted")
	}
}

package recordsync_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"snaglens/server/api"
	"snaglens/server/internal/apptest"
)

func TestTwoOfflineDevicesGetPinNumbersOneAndTwo(t *testing.T) {
	owner := newOwner(t)
	member := addMember(owner, api.RoleMember)
	photo := owner.CreatePhoto(owner.CreateSite().Gallery.ID)
	firstOp := owner.BuildCreate(api.EntityPin, fields{"photoId": photo.ID})
	secondOp := member.BuildCreate(api.EntityPin, fields{"photoId": photo.ID})

	first := apptest.DecodeRecord[api.Pin](owner, pushOne(owner, firstOp))
	second := apptest.DecodeRecord[api.Pin](member, pushOne(member, secondOp))

	assert.Equal(t, []int{1, 2}, []int{first.Number, second.Number})
}

func TestADeletedPinsNumberAndReferenceAreNotReused(t *testing.T) {
	owner := newOwner(t)
	site := owner.CreateSite()
	owner.DeleteRecord(api.EntityPin, site.Pin.ID)

	pin := owner.CreatePin(site.Photo.ID)

	assert.Equal(t, 2, pin.Number)
	assert.Equal(t, "S-2", pin.SnagReference)
}

func TestSnagReferencesCountPerProject(t *testing.T) {
	owner := newOwner(t)
	site := owner.CreateSite()

	pinInSameProject := owner.CreatePin(owner.CreatePhoto(owner.CreateGallery(site.Project.ID).ID).ID)
	pinInOtherProject := owner.CreateSite().Pin

	assert.Equal(t, "S-2", pinInSameProject.SnagReference)
	assert.Equal(t, "S-1", pinInOtherProject.SnagReference)
}

func TestResolvingRecordsWhoAndWhen(t *testing.T) {
	owner := newOwner(t)
	member := addMember(owner, api.RoleMember)
	pin := owner.CreateSite().Pin
	resolvedAt := pin.UpdatedAt.Add(time.Minute)
	owner.Server.Clock.Advance(time.Hour)

	member.UpdateRecord(api.EntityPin, pin.ID, fields{"status": "resolved", "updatedAt": resolvedAt})

	resolved := owner.PullAll().Pins[0]
	assert.Equal(t, &member.User.ID, resolved.ResolvedBy)
	assert.Equal(t, &resolvedAt, resolved.ResolvedAt)
}

func TestReopeningClearsTheResolution(t *testing.T) {
	owner := newOwner(t)
	pin := owner.CreateSite().Pin
	owner.UpdateRecord(api.EntityPin, pin.ID, fields{"status": "resolved"})

	owner.UpdateRecord(api.EntityPin, pin.ID, fields{"status": "open"})

	reopened := owner.PullAll().Pins[0]
	assert.Nil(t, reopened.ResolvedBy)
	assert.Nil(t, reopened.ResolvedAt)
}

func TestHistoryListsEachStepInOrder(t *testing.T) {
	owner := newOwner(t)
	pin := owner.CreateSite().Pin

	owner.Apply(
		owner.BuildUpdate(api.EntityPinTask, pin.ID, fields{"trade": "Tiler"}),
		owner.BuildCreate(api.EntityPinNote, fields{"pinId": pin.ID, "text": "Still loose", "rejectsFix": true}),
		owner.BuildUpdate(api.EntityPin, pin.ID, fields{"status": "resolved"}),
		owner.BuildUpdate(api.EntityPin, pin.ID, fields{"status": "open"}))

	events := owner.PullAll().PinEvents
	assert.Equal(t, []api.PinEventType{"created", "assigned", "fixRejected", "resolved", "reopened"}, getEventTypes(events))
	assert.Equal(t, new("Still loose"), events[2].Excerpt)
	assert.Equal(t, &owner.User.ID, events[4].ActorUserID)
}

func TestEditsThatChangeNoStatusOrAssignmentAddNoEvent(t *testing.T) {
	owner := newOwner(t)
	pin := owner.CreateSite().Pin
	owner.UpdateRecord(api.EntityPinTask, pin.ID, fields{"trade": "Tiler"})
	cursor := owner.PullAll().NextSince

	owner.Apply(
		owner.BuildUpdate(api.EntityPin, pin.ID, fields{"x": 0.1, "status": "open"}),
		owner.BuildUpdate(api.EntityPinTask, pin.ID, fields{"title": "Gap", "trade": "TILER"}),
		owner.BuildUpdate(api.EntityPinTask, pin.ID, fields{"trade": nil}),
		owner.BuildCreate(api.EntityPinNote, fields{"pinId": pin.ID}))

	assert.Empty(t, owner.PullSince(cursor).PinEvents)
}

func TestAnAssignedEventCarriesOnlyWhatChanged(t *testing.T) {
	owner := newOwner(t)
	pin := owner.CreateSite().Pin
	owner.UpdateRecord(api.EntityPinTask, pin.ID, fields{"trade": "Tiler"})

	owner.UpdateRecord(api.EntityPinTask, pin.ID, fields{"trade": "Tiler", "assigneeUserId": owner.User.ID})

	event := owner.PullAll().PinEvents[2]
	assert.Equal(t, &owner.User.ID, event.AssigneeUserID)
	assert.Nil(t, event.Trade)
}

func TestASnagCanBeAssignedToAMemberWhoHasSinceLeft(t *testing.T) {
	owner := newOwner(t)
	member := addMember(owner, api.RoleMember)
	pin := owner.CreateSite().Pin
	apptest.RequireStatus(t, member.Delete(member.GetMembershipPath()), http.StatusNoContent)

	result := pushOne(owner, owner.BuildUpdate(api.EntityPinTask, pin.ID, fields{"assigneeUserId": member.User.ID}))

	assert.Equal(t, api.OpStatusApplied, result.Status)
}

package recordsync_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"snaglens/server/api"
	"snaglens/server/internal/apptest"
)

func TestAnEditThatIsNotLaterIsSuperseded(t *testing.T) {
	owner := newOwner(t)
	project := owner.CreateProject()
	for name, offset := range map[string]time.Duration{"earlier": -time.Millisecond, "tie": 0} {
		t.Run(name, func(t *testing.T) {
			result := pushOne(owner, owner.BuildUpdate(api.EntityProject, project.ID, fields{"name": "Late", "updatedAt": project.UpdatedAt.Add(offset)}))

			assert.Equal(t, api.OpStatusSuperseded, result.Status)
			assert.Equal(t, project, apptest.DecodeRecord[api.Project](owner, result))
		})
	}
}

func TestAClockSetToNextYearCannotBlockLaterEdits(t *testing.T) {
	owner := newOwner(t)
	clock := owner.Server.Clock
	nextYear := clock.Now().AddDate(1, 0, 0)
	project := owner.CreateProject(fields{"updatedAt": nextYear})
	owner.UpdateRecord(api.EntityProject, project.ID, fields{"name": "Fast clock", "updatedAt": nextYear.Add(time.Second)})
	clock.Advance(time.Second)

	owner.UpdateRecord(api.EntityProject, project.ID, fields{"name": "Correct clock", "updatedAt": clock.Now()})

	assert.Equal(t, "Correct clock", owner.PullAll().Projects[0].Name)
}

func TestAnUpdateChangesOnlyItsFieldsAndNullClearsOne(t *testing.T) {
	owner := newOwner(t)
	pin := owner.CreateSite().Pin
	owner.UpdateRecord(api.EntityPinTask, pin.ID, fields{"title": "Gap", "room": "Hall", "dueDate": "2027-03-01"})

	owner.UpdateRecord(api.EntityPinTask, pin.ID, fields{"room": nil, "dueDate": nil})

	task := owner.PullAll().PinTasks[0]
	assert.Equal(t, new("Gap"), task.Title)
	assert.Nil(t, task.Room)
	assert.Nil(t, task.DueDate)
}

func TestAnOfflineResolveAndDueDateChangeBothSurvive(t *testing.T) {
	owner := newOwner(t)
	member := addMember(owner, api.RoleMember)
	pin := owner.CreateSite().Pin
	owner.Server.Clock.Advance(time.Hour)

	owner.UpdateRecord(api.EntityPin, pin.ID, fields{"status": "resolved", "updatedAt": pin.UpdatedAt.Add(2 * time.Minute)})
	member.UpdateRecord(api.EntityPinTask, pin.ID, fields{"dueDate": "2027-03-01", "updatedAt": pin.UpdatedAt.Add(time.Minute)})

	page := owner.PullAll()
	assert.Equal(t, api.PinStatusResolved, page.Pins[0].Status)
	assert.Equal(t, "2027-03-01", page.PinTasks[0].DueDate.String())
}

func TestDetailsTypedBeforeThePinSyncedAreApplied(t *testing.T) {
	owner := newOwner(t)
	pin := owner.CreateSite().Pin

	owner.UpdateRecord(api.EntityPinTask, pin.ID, fields{"title": "Gap", "updatedAt": pin.CreatedAt.Add(-24 * time.Hour)})

	assert.Equal(t, new("Gap"), owner.PullAll().PinTasks[0].Title)
}

func TestAddingAPinDoesNotChangeThePhotosUpdatedAt(t *testing.T) {
	owner := newOwner(t)
	site := owner.CreateSite()
	owner.Server.Clock.Advance(time.Hour)

	owner.CreatePin(site.Photo.ID)

	assert.Equal(t, site.Photo.UpdatedAt, owner.PullAll().Photos[0].UpdatedAt)
}

func TestArchivedAtFollowsTheArchivedFlag(t *testing.T) {
	owner := newOwner(t)
	project := owner.CreateProject()
	archivedAt := project.UpdatedAt.Add(time.Minute)
	owner.Server.Clock.Advance(time.Hour)

	results := owner.Apply(
		owner.BuildUpdate(api.EntityProject, project.ID, fields{"archived": true, "updatedAt": archivedAt}),
		owner.BuildUpdate(api.EntityProject, project.ID, fields{"archived": false}))

	assert.Equal(t, &archivedAt, apptest.DecodeRecord[api.Project](owner, results[0]).ArchivedAt)
	unarchived := owner.PullAll().Projects[0]
	assert.False(t, unarchived.Archived)
	assert.Nil(t, unarchived.ArchivedAt)
}

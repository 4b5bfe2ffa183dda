package activitymail_test

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/api"
	"snaglens/server/internal/activitymail"
	"snaglens/server/internal/apptest"
	"snaglens/server/internal/mail"
)

const quietPeriod = 3 * time.Minute

type team struct {
	server        *apptest.Server
	owner, member *apptest.Client
	site          apptest.Site
}

func newTeam(t *testing.T) team {
	t.Helper()
	server := apptest.NewServer(t)
	owner := server.SignIn("olivia@example.com")
	return team{server: server, owner: owner, member: server.AddMember(owner, "mia@example.com", api.RoleMember), site: owner.CreateSite()}
}

func (f team) assignNewSnag() api.Pin {
	return f.owner.CreateSnag(f.site.Photo.ID, apptest.Fields{"assigneeUserId": f.member.User.ID})
}

// runTaskAfter advances the clock, runs the task and returns every activity mail that recipient has.
func (f team) runTaskAfter(delay time.Duration, recipient *apptest.Client) []mail.Message {
	f.server.Clock.Advance(delay + time.Second)
	f.server.RunTask(activitymail.TaskSendMails)
	var messages []mail.Message
	for _, message := range f.server.Mail.FindMessages(recipient.User.Email, "") {
		if len(message.Items) > 0 {
			messages = append(messages, message)
		}
	}
	return messages
}

func TestAssignmentMailDescribesSnag(t *testing.T) {
	team := newTeam(t)
	team.owner.UpdateRecord(api.EntityPinTask, team.site.Pin.ID, apptest.Fields{
		"assigneeUserId": team.member.User.ID, "title": "Cracked tile", "room": "Bathroom", "dueDate": "2030-03-04",
	})

	messages := team.runTaskAfter(quietPeriod, team.member)

	require.Len(t, messages, 1)
	assert.Equal(t, "S-1 (Cracked tile) was assigned to you", messages[0].Subject)
	assert.Equal(t, "Riverside Court · Bathroom · Due 4 Mar 2030 · From Olivia", messages[0].Items[0].Detail)
}

func TestBurstOfAssignmentsSharesOneMail(t *testing.T) {
	team := newTeam(t)
	for range 3 {
		team.assignNewSnag()
		require.Empty(t, team.runTaskAfter(2*time.Minute, team.member))
	}

	messages := team.runTaskAfter(quietPeriod, team.member)

	require.Len(t, messages, 1)
	assert.Equal(t, "3 snags were assigned to you", messages[0].Subject)
}

func TestUnendingBurstIsMailedWithinHalfAnHour(t *testing.T) {
	team := newTeam(t)
	var messages []mail.Message

	for range 15 {
		team.assignNewSnag()
		messages = team.runTaskAfter(2*time.Minute, team.member)
	}

	assert.Len(t, messages, 1)
}

func TestLongListIsTruncated(t *testing.T) {
	team := newTeam(t)
	for range 23 {
		team.assignNewSnag()
	}

	items := team.runTaskAfter(quietPeriod, team.member)[0].Items

	require.Len(t, items, 21)
	assert.Equal(t, "And 3 more in the app", items[20].Title)
}

func TestRepeatedAssignmentIsListedOnce(t *testing.T) {
	team := newTeam(t)
	pin := team.assignNewSnag()
	for _, assignee := range []*apptest.Client{team.owner, team.member} {
		team.owner.UpdateRecord(api.EntityPinTask, pin.ID, apptest.Fields{"assigneeUserId": assignee.User.ID})
	}

	assert.Len(t, team.runTaskAfter(quietPeriod, team.member)[0].Items, 1)
}

func TestSelfAssignmentIsNotMailed(t *testing.T) {
	team := newTeam(t)

	team.member.UpdateRecord(api.EntityPinTask, team.site.Pin.ID, apptest.Fields{"assigneeUserId": team.member.User.ID})

	assert.Empty(t, team.runTaskAfter(quietPeriod, team.member))
}

func TestObsoleteAssignmentIsNotMailed(t *testing.T) {
	for name, makeObsolete := range map[string]func(team, api.Pin){
		"mail switched off": func(f team, _ api.Pin) { f.member.Patch("/me", api.UserUpdate{ReceivesActivityMail: new(false)}) },
		"member removed":    func(f team, _ api.Pin) { f.owner.Delete(f.member.GetMembershipPath()) },
		"project deleted":   func(f team, _ api.Pin) { f.owner.DeleteRecord(api.EntityProject, f.site.Project.ID) },
		"assignee cleared": func(f team, pin api.Pin) {
			f.owner.UpdateRecord(api.EntityPinTask, pin.ID, apptest.Fields{"assigneeUserId": nil})
		},
	} {
		t.Run(name, func(t *testing.T) {
			team := newTeam(t)
			pin := team.assignNewSnag()
			team.runTaskAfter(0, team.member)

			makeObsolete(team, pin)

			assert.Empty(t, team.runTaskAfter(quietPeriod, team.member))
		})
	}
}

func TestFailedMailIsSentByNextRun(t *testing.T) {
	team := newTeam(t)
	team.assignNewSnag()
	team.server.Clock.Advance(2 * quietPeriod)
	team.server.Mail.SetFailure(errors.New("SMTP refused"))
	require.Error(t, team.server.Jobs.RunTask(t.Context(), activitymail.TaskSendMails, ""))

	team.server.Mail.SetFailure(nil)

	assert.Len(t, team.runTaskAfter(0, team.member), 1)
}

func TestConcurrentRunsSendOneMail(t *testing.T) {
	const runCount = 4
	team := newTeam(t)
	team.assignNewSnag()
	team.server.Clock.Advance(2 * quietPeriod)

	results := make(chan error)
	for range runCount {
		go func() { results <- team.server.Jobs.RunTask(t.Context(), activitymail.TaskSendMails, "") }()
	}
	for range runCount {
		require.NoError(t, <-results)
	}

	assert.Len(t, team.runTaskAfter(0, team.member), 1)
}

package organisation_test

import (
	"errors"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/api"
	"snaglens/server/internal/apptest"
	"snaglens/server/internal/model"
	"snaglens/server/internal/organisation"
)

const invitationSubject = "invited you"

func acceptInvitation(client *apptest.Client, invitation api.Member) apptest.Response {
	return client.Post("/invitations/"+invitation.ID.String()+"/accept", nil)
}

func resendInvitation(owner *apptest.Client, invitation api.Member) apptest.Response {
	return owner.Post(getMemberPath(owner, invitation.ID)+"/resend", nil)
}

// inviteWithoutWorker invites while Redis is down, so that only runMailTask delivers the mail.
func inviteWithoutWorker(owner *apptest.Client) api.Member {
	owner.Server.RedisProxy.Disconnect()
	return owner.Invite(inviteeEmail, api.RoleMember)
}

func runMailTask(t *testing.T, server *apptest.Server) error {
	t.Helper()
	var invitationMail model.InvitationMail
	require.NoError(t, server.DB.Take(&invitationMail).Error)
	return server.Jobs.RunTask(t.Context(), organisation.TaskSendInvitation, invitationMail.ID.String())
}

func TestInvitationIsMailedToNormalisedAddress(t *testing.T) {
	server, owner := startWithOwner(t)

	owner.Invite(" IVAN@example.com ", api.RoleViewer)

	message := server.Mail.WaitForMessage(inviteeEmail, invitationSubject)
	assert.Equal(t, "Olivia invited you to My organisation on Snaglens", message.Subject)
}

func TestInvitationDoesNotRevealExistingAccount(t *testing.T) {
	server, owner := startWithOwner(t)
	server.SignIn(inviteeEmail)

	invitation := owner.Invite(inviteeEmail, api.RoleMember)

	assert.Nil(t, invitation.UserID)
	assert.Nil(t, invitation.DisplayName)
}

func TestLaterAccountSeesInvitation(t *testing.T) {
	server, owner := startWithOwner(t)
	invitation := owner.Invite(inviteeEmail, api.RoleViewer)

	memberships := server.SignIn(inviteeEmail).GetMe().Memberships

	assert.Contains(t, memberships, api.Membership{
		ID: invitation.ID, OrgID: owner.OrgID, OrgName: "My organisation", Role: api.RoleViewer, Status: api.MembershipStatusInvited,
	})
}

func TestPendingInvitationGrantsNoAccess(t *testing.T) {
	server, owner := startWithOwner(t)
	owner.Invite(inviteeEmail, api.RoleOwner)

	response := server.SignIn(inviteeEmail).Get(owner.GetOrgPath() + "/members")

	apptest.RequireError(t, response, http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestAcceptingAdvancesSyncedRow(t *testing.T) {
	server, owner := startWithOwner(t)
	invitation := owner.Invite(inviteeEmail, api.RoleMember)
	invitee := server.SignIn(inviteeEmail)

	apptest.RequireStatus(t, acceptInvitation(invitee, invitation), http.StatusOK)

	member := owner.ListMembers()[1]
	assert.Equal(t, &invitee.User.ID, member.UserID)
	assert.Equal(t, new("Ivan"), member.DisplayName)
	assert.Greater(t, member.ServerChangedAt, invitation.ServerChangedAt)
}

func TestAcceptingTwiceReturnsSameMembership(t *testing.T) {
	server, owner := startWithOwner(t)
	invitation := owner.Invite(inviteeEmail, api.RoleMember)
	invitee := server.SignIn(inviteeEmail)
	first := apptest.Decode[api.Membership](t, acceptInvitation(invitee, invitation), http.StatusOK)

	second := apptest.Decode[api.Membership](t, acceptInvitation(invitee, invitation), http.StatusOK)

	assert.Equal(t, first, second)
}

func TestOnlyAddresseeAcceptsInvitation(t *testing.T) {
	server, owner := startWithOwner(t)
	invitation := owner.Invite(inviteeEmail, api.RoleMember)

	response := acceptInvitation(server.SignIn("other@example.com"), invitation)

	apptest.RequireError(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestCancelledInvitationCannotBeAccepted(t *testing.T) {
	server, owner := startWithOwner(t)
	invitation := owner.Invite(inviteeEmail, api.RoleMember)

	owner.Delete(getMemberPath(owner, invitation.ID))

	apptest.RequireError(t, acceptInvitation(server.SignIn(inviteeEmail), invitation), http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestInviteeDeclinesInvitation(t *testing.T) {
	server, owner := startWithOwner(t)
	invitation := owner.Invite(inviteeEmail, api.RoleMember)

	apptest.RequireStatus(t, server.SignIn(inviteeEmail).Delete(getMemberPath(owner, invitation.ID)), http.StatusNoContent)

	assert.Len(t, owner.ListMembers(), 1)
}

func TestAddressIsInvitedOnce(t *testing.T) {
	_, owner := startWithOwner(t)

	statusCounts := apptest.CountConcurrentStatuses(4, func(int) apptest.Response {
		return owner.Post(owner.GetOrgPath()+"/members", api.MemberInvitation{Email: inviteeEmail, Role: api.RoleMember})
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 3}, statusCounts)
}

func TestResendMailsInvitationAgain(t *testing.T) {
	server, owner := startWithOwner(t)
	invitation := owner.Invite(inviteeEmail, api.RoleMember)

	apptest.RequireStatus(t, resendInvitation(owner, invitation), http.StatusOK)

	apptest.WaitUntil(t, "two mails have arrived", func() bool { return len(server.Mail.FindMessages(inviteeEmail, invitationSubject)) == 2 })
}

func TestInvitationIsMailedAtMostFiveTimesADay(t *testing.T) {
	_, owner := startWithOwner(t)
	invitation := owner.Invite(inviteeEmail, api.RoleMember)
	for range 4 {
		apptest.RequireStatus(t, resendInvitation(owner, invitation), http.StatusOK)
	}

	apptest.RequireError(t, resendInvitation(owner, invitation), http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestInvitationMadeDuringRedisOutageIsMailedAfterwards(t *testing.T) {
	server, owner := startWithOwner(t)
	inviteWithoutWorker(owner)

	server.RedisProxy.Reconnect()
	server.RunTask(organisation.TaskRequeueInvitations)

	assert.Equal(t, "Join My organisation", server.Mail.WaitForMessage(inviteeEmail, invitationSubject).Heading)
}

func TestInvitationMailIsSentOnceAfterFailedDelivery(t *testing.T) {
	server, owner := startWithOwner(t)
	inviteWithoutWorker(owner)
	server.Mail.SetFailure(errors.New("SMTP refused"))
	require.Error(t, runMailTask(t, server))
	server.Mail.SetFailure(nil)

	require.NoError(t, runMailTask(t, server))
	require.NoError(t, runMailTask(t, server))

	assert.Len(t, server.Mail.FindMessages(inviteeEmail, invitationSubject), 1)
}

func TestCancelledInvitationIsNotMailed(t *testing.T) {
	server, owner := startWithOwner(t)
	owner.Delete(getMemberPath(owner, inviteWithoutWorker(owner).ID))

	require.NoError(t, runMailTask(t, server))

	assert.Empty(t, server.Mail.FindMessages(inviteeEmail, invitationSubject))
}

package organisation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/api"
	"snaglens/server/internal/apptest"
	"snaglens/server/internal/model"
)

const raceRepetitionCount = 10

func getMemberPath(client *apptest.Client, membershipID uuid.UUID) string {
	return client.GetOrgPath() + "/members/" + membershipID.String()
}

func changeRole(actor, subject *apptest.Client, role api.Role) apptest.Response {
	return actor.Patch(subject.GetMembershipPath(), api.MemberUpdate{Role: role})
}

func TestOnlyOwnerManagesOrganisation(t *testing.T) {
	server, owner := startWithOwner(t)
	invitationPath := getMemberPath(owner, owner.Invite(inviteeEmail, api.RoleViewer).ID)
	for _, role := range []api.Role{api.RoleMember, api.RoleViewer} {
		actor := server.AddMember(owner, string(role)+"@example.com", role)

		for action, response := range map[string]apptest.Response{
			"rename":            actor.Patch(actor.GetOrgPath(), api.OrganisationUpdate{Name: new("Renamed")}),
			"invite":            actor.Post(actor.GetOrgPath()+"/members", api.MemberInvitation{Email: "new@example.com", Role: api.RoleViewer}),
			"resend":            actor.Post(invitationPath+"/resend", nil),
			"cancel invitation": actor.Delete(invitationPath),
			"promote self":      changeRole(actor, actor, api.RoleOwner),
			"remove owner":      actor.Delete(owner.GetMembershipPath()),
		} {
			assert.Equal(t, http.StatusForbidden, response.Status, "%s: %s", role, action)
		}
	}
}

func TestViewerListsMembers(t *testing.T) {
	server, owner := startWithOwner(t)
	viewer := server.AddMember(owner, inviteeEmail, api.RoleViewer)

	members := viewer.ListMembers()

	require.Len(t, members, 2)
	assert.Equal(t, []string{ownerEmail, inviteeEmail}, []string{members[0].Email, members[1].Email})
}

func TestRoleChangeAppliesToExistingSession(t *testing.T) {
	server, owner := startWithOwner(t)
	member := server.AddMember(owner, inviteeEmail, api.RoleMember)

	apptest.RequireStatus(t, changeRole(owner, member, api.RoleOwner), http.StatusOK)

	apptest.RequireStatus(t, changeRole(member, owner, api.RoleViewer), http.StatusOK)
}

func TestRemovedMemberLosesAccess(t *testing.T) {
	server, owner := startWithOwner(t)
	member := server.AddMember(owner, inviteeEmail, api.RoleMember)

	apptest.RequireStatus(t, owner.Delete(member.GetMembershipPath()), http.StatusNoContent)

	apptest.RequireError(t, member.Get(member.GetOrgPath()+"/members"), http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestLeavingWritesTombstoneWithoutPersonalData(t *testing.T) {
	server, owner := startWithOwner(t)
	viewer := server.AddMember(owner, inviteeEmail, api.RoleViewer)

	apptest.RequireStatus(t, viewer.Delete(viewer.GetMembershipPath()), http.StatusNoContent)

	tombstone := model.Membership{ID: viewer.MembershipID}
	require.NoError(t, server.DB.Take(&tombstone).Error)
	assert.True(t, tombstone.Deleted)
	assert.Empty(t, tombstone.Email)
	assert.Nil(t, tombstone.DisplayName)
}

func TestRemovedMemberCanRejoin(t *testing.T) {
	server, owner := startWithOwner(t)
	owner.Delete(server.AddMember(owner, inviteeEmail, api.RoleMember).GetMembershipPath())

	rejoined := server.AddMember(owner, inviteeEmail, api.RoleViewer)

	assert.Len(t, rejoined.ListMembers(), 2)
}

func TestMembershipOfAnotherOrganisationIsUnknown(t *testing.T) {
	server, owner := startWithOwner(t)
	foreignPath := getMemberPath(owner, server.SignIn("other@example.com").Invite(inviteeEmail, api.RoleViewer).ID)

	for _, response := range []apptest.Response{
		owner.Patch(foreignPath, api.MemberUpdate{Role: api.RoleOwner}),
		owner.Post(foreignPath+"/resend", nil),
		owner.Delete(foreignPath),
	} {
		apptest.RequireError(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestLastOwnerCannotLeave(t *testing.T) {
	_, owner := startWithOwner(t)

	apptest.RequireError(t, owner.Delete(owner.GetMembershipPath()), http.StatusConflict, api.ErrorCodeLastOwner)
}

func TestInvitedOwnerDoesNotCountAsOwner(t *testing.T) {
	_, owner := startWithOwner(t)
	owner.Invite(inviteeEmail, api.RoleOwner)

	apptest.RequireError(t, changeRole(owner, owner, api.RoleMember), http.StatusConflict, api.ErrorCodeLastOwner)
}

func TestOneOwnerRemainsAfterConcurrentRequests(t *testing.T) {
	for name, send := range map[string]func(actor, other *apptest.Client) apptest.Response{
		"both leave":             func(actor, _ *apptest.Client) apptest.Response { return actor.Delete(actor.GetMembershipPath()) },
		"each removes the other": func(actor, other *apptest.Client) apptest.Response { return actor.Delete(other.GetMembershipPath()) },
		"each demotes the other": func(actor, other *apptest.Client) apptest.Response { return changeRole(actor, other, api.RoleMember) },
	} {
		t.Run(name, func(t *testing.T) {
			server := apptest.NewServer(t)
			for range raceRepetitionCount {
				first := server.SignIn(uuid.NewString() + "@example.com")
				owners := []*apptest.Client{first, server.AddMember(first, uuid.NewString()+"@example.com", api.RoleOwner)}

				statusCounts := apptest.CountConcurrentStatuses(2, func(index int) apptest.Response { return send(owners[index], owners[1-index]) })

				var ownerCount int64
				require.NoError(t, server.DB.Table("memberships").Where("org_id = ? AND role = 'owner' AND NOT deleted", first.OrgID).Count(&ownerCount).Error)
				require.EqualValues(t, 1, ownerCount)
				require.Zero(t, statusCounts[http.StatusInternalServerError])
			}
		})
	}
}

package account_test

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

const memberEmail = "mia@example.com"

func startWithTeam(t *testing.T, role api.Role) (server *apptest.Server, owner, member *apptest.Client) {
	t.Helper()
	server = apptest.NewServer(t)
	owner = server.SignIn("olivia@example.com")
	return server, owner, server.AddMember(owner, memberEmail, role)
}

func TestDisplayNameReachesEveryMembership(t *testing.T) {
	server, owner, member := startWithTeam(t, api.RoleViewer)
	previous := owner.ListMembers()[1]

	apptest.RequireStatus(t, member.Patch("/me", api.UserUpdate{DisplayName: new(" Zoë Hale ")}), http.StatusOK)

	renamed := owner.ListMembers()[1]
	assert.Equal(t, new("Zoë Hale"), renamed.DisplayName)
	assert.Greater(t, renamed.ServerChangedAt, previous.ServerChangedAt)
	assert.Equal(t, new("Zoë Hale"), server.SignIn(memberEmail).ListMembers()[0].DisplayName)
}

func TestActivityMailCanBeSwitchedOff(t *testing.T) {
	client := apptest.NewServer(t).SignIn(memberEmail)

	client.Patch("/me", api.UserUpdate{ReceivesActivityMail: new(false)})

	expected := client.User
	expected.ReceivesActivityMail = false
	assert.Equal(t, expected, client.GetMe().User)
}

func TestBlankDisplayNameChangesNothing(t *testing.T) {
	client := apptest.NewServer(t).SignIn(memberEmail)

	response := client.Patch("/me", api.UserUpdate{DisplayName: new("  "), ReceivesActivityMail: new(false)})

	assert.Contains(t, apptest.RequireError(t, response, http.StatusBadRequest, api.ErrorCodeInvalidRequest), "displayName")
	assert.Equal(t, client.User, client.GetMe().User)
}

func TestDeletionEndsEverySession(t *testing.T) {
	server := apptest.NewServer(t)
	phone, tablet := server.SignIn(memberEmail), server.SignIn(memberEmail)

	apptest.RequireStatus(t, phone.Delete("/me"), http.StatusNoContent)

	apptest.RequireError(t, tablet.Get("/me"), http.StatusUnauthorized, api.ErrorCodeUnauthorised)
}

func TestDeletionLeavesFormerMember(t *testing.T) {
	server, owner, member := startWithTeam(t, api.RoleMember)

	apptest.RequireStatus(t, member.Delete("/me"), http.StatusNoContent)

	user := model.User{ID: member.User.ID}
	require.NoError(t, server.DB.Take(&user).Error)
	assert.Equal(t, "Former member", user.DisplayName)
	assert.Empty(t, user.Email)
	assert.Len(t, owner.ListMembers(), 1)
}

func TestDeletionRemovesOnlyOrganisationsWithNoOtherMember(t *testing.T) {
	server, owner, _ := startWithTeam(t, api.RoleMember)
	member := server.SignIn(memberEmail)
	member.Invite("pending@example.com", api.RoleOwner)
	site := member.CreateSite()
	member.CreateGalleryLink(site.Gallery.ID)
	member.CreateSignOff(site.Project.ID)

	apptest.RequireStatus(t, member.Delete("/me"), http.StatusNoContent)

	var orgIDs []uuid.UUID
	require.NoError(t, server.DB.Model(&model.Organisation{}).Pluck("id", &orgIDs).Error)
	assert.Equal(t, []uuid.UUID{owner.OrgID}, orgIDs)
}

func TestLastOwnerOfTeamKeepsAccountAndOrganisations(t *testing.T) {
	_, owner, _ := startWithTeam(t, api.RoleMember)
	owner.Post("/organisations", api.OrganisationCreate{Name: "Side project"})

	message := apptest.RequireError(t, owner.Delete("/me"), http.StatusConflict, api.ErrorCodeLastOwner)

	assert.Contains(t, message, "My organisation")
	assert.Len(t, owner.GetMe().Memberships, 2)
}

func TestConcurrentDeletionsLeaveOneOwner(t *testing.T) {
	server, owner, secondOwner := startWithTeam(t, api.RoleOwner)
	server.AddMember(owner, "viewer@example.com", api.RoleViewer)
	owners := []*apptest.Client{owner, secondOwner}

	statusCounts := apptest.CountConcurrentStatuses(2, func(index int) apptest.Response { return owners[index].Delete("/me") })

	assert.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusConflict: 1}, statusCounts)
}

func TestAddressOfDeletedAccountStartsAfresh(t *testing.T) {
	server, _, member := startWithTeam(t, api.RoleMember)
	member.Delete("/me")

	me := server.SignIn(memberEmail).GetMe()

	assert.NotEqual(t, member.User.ID, me.User.ID)
	assert.Len(t, me.Memberships, 1)
}

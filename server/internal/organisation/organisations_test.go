package organisation_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"snaglens/server/api"
	"snaglens/server/internal/apptest"
)

func TestAcceptedInvitationAddsMember(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.SignIn("owner@example.com")

	server.AddMember(owner, "member@example.com", api.RoleMember)

	assert.Len(t, owner.ListMembers(), 2)
	server.Mail.WaitForMessage("member@example.com", "sign-in")
}

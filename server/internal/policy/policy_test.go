package policy_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"snaglens/server/api"
	"snaglens/server/internal/apierror"
	"snaglens/server/internal/policy"
)

// The actions that ops perform are covered through HTTP by recordsync's TestRoleTable.
func TestAuthoriseActionsOutsideOps(t *testing.T) {
	allowedRoles := map[policy.Action][]api.Role{
		policy.ReadLinkToken:      {api.RoleOwner, api.RoleMember},
		policy.ManageOrganisation: {api.RoleOwner},
	}
	for action, expected := range allowedRoles {
		roles := slices.DeleteFunc([]api.Role{api.RoleOwner, api.RoleMember, api.RoleViewer}, func(role api.Role) bool {
			return policy.Authorise(policy.Request{Role: role, Action: action}) != nil
		})

		assert.Equal(t, expected, roles, "action %d", action)
	}
}

func TestAuthoriseRefusesAnUnknownRole(t *testing.T) {
	err := policy.Authorise(policy.Request{Role: "guest", Action: policy.AddNote, IsOwnWork: true})

	assert.Equal(t, http.StatusForbidden, apierror.From(err).Status)
}

package organisation_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/api"
	"snaglens/server/internal/apptest"
)

const (
	ownerEmail   = "olivia@example.com"
	inviteeEmail = "ivan@example.com"
)

func startWithOwner(t *testing.T) (*apptest.Server, *apptest.Client) {
	t.Helper()
	server := apptest.NewServer(t)
	return server, server.SignIn(ownerEmail)
}

func uploadImage(t *testing.T, client *apptest.Client) string {
	t.Helper()
	return client.UploadFile(apptest.EncodeJPEG(t, 64, 48))
}

func setLogo(client *apptest.Client, blobKey string) apptest.Response {
	return client.Patch(client.GetOrgPath(), api.OrganisationUpdate{LogoBlobKey: nullable.NewNullableWithValue(blobKey)})
}

func TestCreatorOwnsNewOrganisation(t *testing.T) {
	_, owner := startWithOwner(t)

	response := owner.Post("/organisations", api.OrganisationCreate{Name: "  Łódź \n Builders "})

	created := apptest.Decode[api.Organisation](t, response, http.StatusCreated)
	memberships := owner.GetMe().Memberships
	require.Len(t, memberships, 2)
	assert.Equal(t, api.Membership{
		ID: memberships[1].ID, OrgID: created.ID, OrgName: "Łódź Builders", Role: api.RoleOwner, Status: api.MembershipStatusActive,
	}, memberships[1])
}

func TestNameLimitCountsCharacters(t *testing.T) {
	_, owner := startWithOwner(t)

	response := owner.Post("/organisations", api.OrganisationCreate{Name: strings.Repeat("🏗", 80)})

	apptest.RequireStatus(t, response, http.StatusCreated)
}

func TestInvalidNameIsRefused(t *testing.T) {
	_, owner := startWithOwner(t)
	for _, name := range []string{"", "   ", "a\x00b", strings.Repeat("a", 81)} {
		response := owner.Post("/organisations", api.OrganisationCreate{Name: name})

		assert.Contains(t, apptest.RequireError(t, response, http.StatusBadRequest, api.ErrorCodeInvalidRequest), "name")
	}
}

func TestRenameKeepsLogo(t *testing.T) {
	_, owner := startWithOwner(t)
	blobKey := uploadImage(t, owner)
	apptest.RequireStatus(t, setLogo(owner, blobKey), http.StatusOK)

	apptest.RequireStatus(t, owner.Patch(owner.GetOrgPath(), api.OrganisationUpdate{Name: new("Hale & Sons")}), http.StatusOK)

	membership := owner.GetMe().Memberships[0]
	assert.Equal(t, "Hale & Sons", membership.OrgName)
	assert.Equal(t, &blobKey, membership.OrgLogoBlobKey)
}

func TestNullClearsLogo(t *testing.T) {
	_, owner := startWithOwner(t)
	apptest.RequireStatus(t, setLogo(owner, uploadImage(t, owner)), http.StatusOK)

	owner.Patch(owner.GetOrgPath(), api.OrganisationUpdate{LogoBlobKey: nullable.NewNullNullable[string]()})

	assert.Nil(t, owner.GetMe().Memberships[0].OrgLogoBlobKey)
}

func TestLogoMustBelongToOrganisation(t *testing.T) {
	server, owner := startWithOwner(t)

	response := setLogo(owner, uploadImage(t, server.SignIn(inviteeEmail)))

	apptest.RequireError(t, response, http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestLogoMustBeImage(t *testing.T) {
	_, owner := startWithOwner(t)

	response := setLogo(owner, owner.UploadFile([]byte("plain text")))

	apptest.RequireError(t, response, http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedMedia)
}

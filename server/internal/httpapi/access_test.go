package httpapi_test

import (
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/api"
	"snaglens/server/internal/apptest"
)

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

// contractRoute is one operation of openapi.yaml.
type contractRoute struct {
	method, path string
	*openapi3.Operation
}

func listRoutes(t *testing.T) []contractRoute {
	t.Helper()
	spec, err := api.GetSpec()
	require.NoError(t, err)
	var routes []contractRoute
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			routes = append(routes, contractRoute{method, path, operation})
		}
	}
	return routes
}

func (r contractRoute) isPublic() bool {
	return r.Security != nil && len(*r.Security) == 0
}

func TestOnlyExpectedRoutesArePublic(t *testing.T) {
	var publicPaths []string
	for _, route := range listRoutes(t) {
		if route.isPublic() && !strings.HasPrefix(route.path, "/s/{token}") && !strings.HasPrefix(route.path, "/link-assets/") {
			publicPaths = append(publicPaths, route.path)
		}
	}

	// The WebSocket authenticates in its handler, from a subprotocol.
	assert.ElementsMatch(t, []string{"/healthz", "/readyz", "/auth/request", "/auth/verify", "/auth/link", "/sync/changes"}, publicPaths)
}

func TestEveryOtherRouteNeedsValidToken(t *testing.T) {
	server := apptest.NewServer(t)
	signedOut := server.SignIn("mia@example.com")
	signedOut.Post("/auth/sign-out", nil)

	for _, route := range slices.DeleteFunc(listRoutes(t), contractRoute.isPublic) {
		t.Run(route.method+" "+route.path, func(t *testing.T) {
			path := pathParameterPattern.ReplaceAllString(route.path, uuid.NewString())
			for _, client := range []*apptest.Client{server.NewAnonymousClient(), signedOut} {
				apptest.RequireError(t, client.SendJSON(route.method, path, nil), http.StatusUnauthorized, api.ErrorCodeUnauthorised)
			}
		})
	}
}

func TestEveryOrganisationRouteRefusesOwnerOfAnotherOrganisation(t *testing.T) {
	server := apptest.NewServer(t)
	owner, outsider := server.SignIn("olivia@example.com"), server.SignIn("otto@example.com")
	outsider.OrgID = owner.OrgID
	site := owner.CreateSite()
	invitation := owner.Invite("ivan@example.com", api.RoleMember)
	fillParameters := strings.NewReplacer(
		"{orgId}", owner.OrgID.String(), "{membershipId}", invitation.ID.String(), "{projectId}", site.Project.ID.String(),
		"{reportId}", uuid.NewString(), "{blobKey}", site.Photo.BlobKey,
	)
	// One body is valid for every route, because request schemas ignore fields that they do not declare.
	body := apptest.Fields{
		"name": "Renamed", "email": "new@example.com", "role": api.RoleOwner,
		"format": api.ReportFormatPdf, "projectId": site.Project.ID, "orgId": owner.OrgID, "ops": []api.SyncOp{},
	}
	ownAccountPaths := []string{"/me", "/auth/refresh", "/auth/sign-out", "/organisations"}
	// These routes name no organisation, so another organisation's id is simply unknown to them.
	notFoundPaths := []string{"/media/{blobKey}", "/invitations/{membershipId}/accept"}

	for _, route := range listRoutes(t) {
		if route.isPublic() || slices.Contains(ownAccountPaths, route.path) {
			continue
		}
		t.Run(route.method+" "+route.path, func(t *testing.T) {
			path := fillParameters.Replace(route.path) + "?orgId=" + owner.OrgID.String()
			var response apptest.Response
			switch {
			case route.path == "/media":
				response = outsider.PostMedia([]byte("content"), nil)
			case route.RequestBody != nil:
				response = outsider.SendJSON(route.method, path, body)
			default:
				response = outsider.SendJSON(route.method, path, nil)
			}

			if slices.Contains(notFoundPaths, route.path) {
				apptest.RequireError(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
			} else {
				apptest.RequireError(t, response, http.StatusForbidden, api.ErrorCodeForbidden)
			}
		})
	}
}

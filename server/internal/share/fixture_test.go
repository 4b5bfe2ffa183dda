package share_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"snaglens/server/api"
	"snaglens/server/internal/apptest"
)

// fixture is a site with one pin, its owner, and a link to its gallery with a visitor.
type fixture struct {
	apptest.Site
	*visitor
	server *apptest.Server
	owner  *apptest.Client
}

// visitor opens one link without an account.
type visitor struct {
	t      *testing.T
	client *apptest.Client
	link   api.ShareLink
	path   string
}

func newFixture(t *testing.T, linkFields ...apptest.Fields) *fixture {
	t.Helper()
	server := apptest.NewServer(t)
	owner := server.SignIn("maya@example.com")
	site := owner.CreateSite()
	return &fixture{
		Site:    site,
		visitor: newVisitor(t, server, owner.CreateGalleryLink(site.Gallery.ID, linkFields...)),
		server:  server,
		owner:   owner,
	}
}

func newVisitor(t *testing.T, server *apptest.Server, link api.ShareLink) *visitor {
	return &visitor{t: t, client: server.NewAnonymousClient(), link: link, path: "/s/" + *link.Token}
}

// addVisitor returns the visitor of another link to the fixture's gallery.
func (f *fixture) addVisitor(linkFields ...apptest.Fields) *visitor {
	return newVisitor(f.t, f.server, f.owner.CreateGalleryLink(f.Gallery.ID, linkFields...))
}

func (f *fixture) updateLink(fields apptest.Fields) {
	f.owner.UpdateRecord(api.EntityShareLink, f.link.ID, fields)
}

func (f *fixture) archiveProject() {
	f.owner.UpdateRecord(api.EntityProject, f.Project.ID, apptest.Fields{"archived": true})
}

func (f *fixture) getPhotoPath() string {
	return "/photos/" + f.Photo.ID.String()
}

// browse requests a path under the link as a browser's navigation does.
func (v *visitor) browse(subpath string) apptest.Response {
	return v.client.Send(http.MethodGet, v.path+subpath, http.Header{"Accept": {"text/html,*/*;q=0.8"}}, nil)
}

func (v *visitor) getHTML(subpath string) string {
	v.t.Helper()
	response := v.browse(subpath)
	apptest.RequireStatus(v.t, response, http.StatusOK)
	return string(response.Body)
}

func (v *visitor) requestView() apptest.Response {
	return v.client.Send(http.MethodGet, v.path, http.Header{"Accept": {"application/json"}}, nil)
}

func (v *visitor) getView() api.LinkView {
	v.t.Helper()
	return apptest.Decode[api.LinkView](v.t, v.requestView(), http.StatusOK)
}

func (v *visitor) getFirstPin() api.LinkPin {
	v.t.Helper()
	return v.getView().Photos[0].Pins[0]
}

// postComment comments on pinID, or on the gallery if that is nil.
func (v *visitor) postComment(text string, pinID *uuid.UUID) apptest.Response {
	return v.client.Post(v.path+"/comments", api.LinkCommentCreate{Name: "Jo Okafor", Text: text, PinID: pinID})
}

// reportFix sends no photo if photo is nil.
func (v *visitor) reportFix(pinID uuid.UUID, text string, photo []byte) apptest.Response {
	fields := map[string]string{"name": "Dan", "text": text}
	return v.client.PostForm(v.path+"/pins/"+pinID.String()+"/fix-reports", fields, "photo", photo)
}

func (v *visitor) signOff(listDigest string, overrides ...func(*api.LinkSignOffCreate)) apptest.Response {
	input := api.LinkSignOffCreate{SignerName: "Jo Okafor", Signature: api.Signature{{{0.1, 0.5}, {0.9, 0.5}}}, ListDigest: listDigest}
	for _, override := range overrides {
		override(&input)
	}
	return v.client.Post(v.path+"/sign-off", input)
}

func requireCreated(t *testing.T, response apptest.Response) {
	t.Helper()
	apptest.RequireStatus(t, response, http.StatusCreated)
}

func requireNotFound(t *testing.T, response apptest.Response) {
	t.Helper()
	apptest.RequireError(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
}

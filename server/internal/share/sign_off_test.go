package share_test

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/api"
	"snaglens/server/internal/apptest"
	"snaglens/server/internal/model"
)

func newSignOffFixture(t *testing.T) *fixture {
	t.Helper()
	return newFixture(t, apptest.Fields{"allowSignOff": true})
}

func (f *fixture) readSnapshot() []byte {
	var signOff model.SignOff
	require.NoError(f.t, f.server.DB.Take(&signOff, "share_link_id = ?", f.link.ID).Error)
	response := f.owner.Get("/media/" + signOff.SnapshotBlobKey)
	apptest.RequireStatus(f.t, response, http.StatusOK)
	return response.Body
}

func TestSignOffSyncsWithTheTotalsAndDeclarationThatThePageShowed(t *testing.T) {
	f := newSignOffFixture(t)
	f.owner.UpdateRecord(api.EntityPin, f.owner.CreatePin(f.Photo.ID).ID, apptest.Fields{"status": "resolved"})
	document := f.getHTML("/sign-off")

	requireCreated(t, f.signOff(f.getView().ListDigest))

	signOff := f.owner.PullAll().SignOffs[0]
	assert.Equal(t, api.SignOffMethodLink, signOff.Method)
	assert.Equal(t, f.Gallery.ID, *signOff.GalleryID)
	assert.Equal(t, []int{1, 1}, []int{signOff.ResolvedCount, signOff.OutstandingCount})
	assert.Equal(t, "I have inspected Flat 1 and accept the work, with the 1 outstanding item listed above.", signOff.Declaration)
	assert.Contains(t, document, signOff.Declaration)
}

func TestSnapshotHoldsOnlyWhatTheLinkShows(t *testing.T) {
	f := newFixture(t, apptest.Fields{"allowSignOff": true, "trade": "Tiler"})
	pin := f.owner.CreateSnag(f.Photo.ID, apptest.Fields{"title": "Cracked tile", "trade": "Tiler", "dueDate": "2031-03-04"})

	requireCreated(t, f.signOff(f.getView().ListDigest))

	var snapshot api.SignOffSnapshot
	require.NoError(t, json.Unmarshal(f.readSnapshot(), &snapshot))
	assert.Equal(t, map[string]api.SignOffSnag{pin.ID.String(): {
		SnagReference: new("S-2"), Number: 2, GalleryName: "Flat 1", Title: new("Cracked tile"), Trade: new("Tiler"), State: api.SnagStateOpen,
	}}, snapshot.Snags)
}

func TestSignatureOnAChangedListIsRefused(t *testing.T) {
	f := newSignOffFixture(t)

	for _, changeList := range []func(){
		func() { f.owner.CreatePin(f.Photo.ID) },
		func() { f.owner.UpdateRecord(api.EntityPinTask, f.Pin.ID, apptest.Fields{"title": "Reworded"}) },
		func() { f.owner.UpdateRecord(api.EntityPin, f.Pin.ID, apptest.Fields{"status": "resolved"}) },
		func() { f.owner.DeleteRecord(api.EntityPin, f.Pin.ID) },
	} {
		listDigest := f.getView().ListDigest
		changeList()
		apptest.RequireError(t, f.signOff(listDigest), http.StatusConflict, api.ErrorCodeListChanged)
	}
	assert.Empty(t, f.owner.PullAll().SignOffs)
}

func TestCommentDoesNotChangeTheList(t *testing.T) {
	f := newSignOffFixture(t)
	listDigest := f.getView().ListDigest

	requireCreated(t, f.postComment("Thanks", &f.Pin.ID))

	requireCreated(t, f.signOff(listDigest))
}

func TestSignOffWithAMalformedEmailIsRefused(t *testing.T) {
	f := newSignOffFixture(t)

	response := f.signOff(f.getView().ListDigest, func(input *api.LinkSignOffCreate) { input.SignerEmail = new("jo at home") })

	assert.Contains(t, apptest.RequireError(t, response, http.StatusBadRequest, api.ErrorCodeInvalidRequest), "email")
}

func TestLinkWithoutSignOffOffersAndAcceptsNone(t *testing.T) {
	f := newFixture(t)

	assert.NotContains(t, f.getHTML(""), "Sign off")
	requireNotFound(t, f.client.Get(f.path+"/sign-off"))
	requireNotFound(t, f.signOff(f.getView().ListDigest))
}

func TestArchivedProjectRefusesASignOff(t *testing.T) {
	f := newSignOffFixture(t)
	f.archiveProject()

	apptest.RequireError(t, f.signOff(f.getView().ListDigest), http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestSixthSignOffInADayIsRefused(t *testing.T) {
	f := newSignOffFixture(t)
	listDigest := f.getView().ListDigest
	for range 5 {
		requireCreated(t, f.signOff(listDigest))
	}

	apptest.RequireError(t, f.signOff(listDigest), http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

package share_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/api"
	"snaglens/server/internal/apptest"
)

func TestFirstResponseHoldsPhotosPinsAndStrokes(t *testing.T) {
	f := newFixture(t)
	f.owner.CreatePin(f.Photo.ID, apptest.Fields{"x": 0.707, "y": 0.356})
	f.owner.CreateStroke(f.Photo.ID, apptest.Fields{"colour": "#FFD60A", "width": 14})

	document := f.getHTML("")

	assert.Contains(t, document, `src="`+f.path+"/images/"+f.Photo.ID.String())
	assert.Contains(t, document, `<svg x="70.7%" y="35.6%">`)
	assert.Contains(t, document, `<path d="M100 75l0 0 800 600" stroke="#FFD60A" stroke-width="14"/>`)
}

func TestProjectLinkSortsGalleriesNaturally(t *testing.T) {
	f := newFixture(t)
	for _, name := range []string{"Flat 10", "flat 2"} {
		f.owner.CreatePhoto(f.owner.CreateGallery(f.Project.ID, apptest.Fields{"name": name}).ID)
	}

	view := newVisitor(t, f.server, f.owner.CreateProjectLink(f.Project.ID)).getView()

	var galleryNames []string
	for _, photo := range view.Photos {
		galleryNames = append(galleryNames, photo.GalleryName)
	}
	assert.Equal(t, []string{"Flat 1", "flat 2", "Flat 10"}, galleryNames)
}

func TestDeletedRecordsAreNotShown(t *testing.T) {
	f := newFixture(t)
	f.owner.DeleteRecord(api.EntityPhoto, f.owner.CreatePhoto(f.Gallery.ID).ID)
	f.owner.DeleteRecord(api.EntityStroke, f.owner.CreateStroke(f.Photo.ID).ID)
	f.owner.DeleteRecord(api.EntityPin, f.Pin.ID)

	photos := f.getView().Photos

	require.Len(t, photos, 1)
	assert.Empty(t, photos[0].Pins)
	assert.Empty(t, photos[0].Strokes)
}

func TestSharedNoteIsShownWithItsAuthorUntilItIsUnshared(t *testing.T) {
	f := newFixture(t)
	note := f.owner.CreateNote(f.Pin.ID, apptest.Fields{"isShared": true})

	comments := f.getFirstPin().Comments
	require.Len(t, comments, 1)
	assert.Equal(t, f.owner.User.DisplayName, comments[0].Name)
	assert.Equal(t, api.NoteSourceTeam, comments[0].Source)

	f.owner.UpdateRecord(api.EntityPinNote, note.ID, apptest.Fields{"isShared": false})
	assert.Empty(t, f.getFirstPin().Comments)
}

func TestOnlyALinkWithFixReportsShowsDueDatePriorityAndRejectionReason(t *testing.T) {
	f := newFixture(t)
	trade := f.addVisitor(apptest.Fields{"allowFixReports": true})
	f.owner.UpdateRecord(api.EntityPinTask, f.Pin.ID, apptest.Fields{"dueDate": "2031-03-04", "priority": "high"})
	requireCreated(t, trade.reportFix(f.Pin.ID, "", nil))
	f.owner.CreateNote(f.Pin.ID, apptest.Fields{"text": "Still loose", "rejectsFix": true})

	clientPin, tradePin := f.getFirstPin(), trade.getFirstPin()

	assert.Nil(t, clientPin.DueDate)
	assert.Nil(t, clientPin.Priority)
	assert.Empty(t, clientPin.Comments)
	assert.Equal(t, "2031-03-04", tradePin.DueDate.String())
	assert.Equal(t, api.PriorityHigh, *tradePin.Priority)
	assert.Equal(t, "Still loose", tradePin.Comments[1].Text)
}

func TestFilterListsOnlyTheSnagsWithThatStatus(t *testing.T) {
	f := newFixture(t)
	f.owner.UpdateRecord(api.EntityPinTask, f.Pin.ID, apptest.Fields{"title": "Cracked tile"})
	resolvedPin := f.owner.CreateSnag(f.Photo.ID, apptest.Fields{"title": "Loose handle"})
	f.owner.UpdateRecord(api.EntityPin, resolvedPin.ID, apptest.Fields{"status": "resolved"})

	document := f.getHTML("?view=list&filter=resolved")

	assert.Contains(t, document, "Loose handle")
	assert.NotContains(t, document, "Cracked tile")
}

func TestPageOfARemovedPhotoLeadsBackToTheGallery(t *testing.T) {
	f := newFixture(t)
	f.owner.DeleteRecord(api.EntityPhoto, f.Photo.ID)

	response := f.browse(f.getPhotoPath())

	assert.Equal(t, http.StatusNotFound, response.Status)
	assert.Contains(t, string(response.Body), "This photo is no longer on this link.")
	assert.Contains(t, string(response.Body), `href="`+f.path+`">Back to photos`)
}

func TestTradeLinkMatchesItsTradeIgnoringCaseAndSpaces(t *testing.T) {
	f := newFixture(t, apptest.Fields{"trade": "Tiler"})
	tilerPin := f.owner.CreateSnag(f.Photo.ID, apptest.Fields{"trade": " tiler "})
	f.owner.CreateSnag(f.owner.CreatePhoto(f.Gallery.ID).ID, apptest.Fields{"trade": "Joiner"})

	photos := f.getView().Photos

	require.Len(t, photos, 1)
	require.Len(t, photos[0].Pins, 1)
	assert.Equal(t, tilerPin.ID, photos[0].Pins[0].ID)
}

func TestTradeLinkLosesASnagThatIsReassigned(t *testing.T) {
	f := newFixture(t, apptest.Fields{"trade": "Tiler", "allowFixReports": true, "allowDownload": true})
	f.owner.UpdateRecord(api.EntityPinTask, f.Pin.ID, apptest.Fields{"trade": "Tiler"})
	requireCreated(t, f.reportFix(f.Pin.ID, "", apptest.EncodeJPEG(t, 64, 48)))
	photo := f.getView().Photos[0]

	f.owner.UpdateRecord(api.EntityPinTask, f.Pin.ID, apptest.Fields{"trade": "Joiner"})

	assert.Empty(t, f.getView().Photos)
	for _, path := range []string{f.path + f.getPhotoPath(), photo.DisplayURL, photo.DownloadURL, photo.Pins[0].FixPhotos[0].DisplayURL} {
		requireNotFound(t, f.client.Get(path))
	}
	requireNotFound(t, f.postComment("Mine", &f.Pin.ID))
	requireNotFound(t, f.reportFix(f.Pin.ID, "", nil))
}

func TestTradeLinkCannotReachAnotherTradesSnagOnItsOwnPhoto(t *testing.T) {
	f := newFixture(t, apptest.Fields{"trade": "Tiler", "allowFixReports": true})
	f.owner.UpdateRecord(api.EntityPinTask, f.Pin.ID, apptest.Fields{"trade": "Tiler"})
	otherPin := f.owner.CreateSnag(f.Photo.ID, apptest.Fields{"trade": "Joiner", "title": "Loose handle"})

	assert.NotContains(t, f.getHTML(f.getPhotoPath()+"?pin="+otherPin.ID.String()), "Loose handle")
	requireNotFound(t, f.postComment("Mine", &otherPin.ID))
	requireNotFound(t, f.reportFix(otherPin.ID, "", nil))
}

package report_test

import (
	"regexp"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"snaglens/server/api"
	"snaglens/server/internal/apptest"
	"snaglens/server/internal/report/pdftest"
)

func findReferences(document pdftest.Document) []string {
	return regexp.MustCompile(`S-\d+`).FindAllString(document.JoinText(), -1)
}

func TestEachSnagInTheFilterAppearsOnceInGalleryOrder(t *testing.T) {
	f := newFixture(t)
	createPinIn := func(galleryName string) api.Pin {
		return f.owner.CreatePin(f.owner.CreatePhoto(f.owner.CreateGallery(f.Project.ID, apptest.Fields{"name": galleryName}).ID).ID)
	}
	inFlat10, inFlat2 := createPinIn("Flat 10"), createPinIn("Flat 2")
	f.owner.DeleteRecord(api.EntityPin, f.owner.CreatePin(f.Photo.ID).ID)
	f.owner.CreateSite()

	assert.Equal(t, []string{"S-1", "S-3", "S-2"}, findReferences(f.readProjectPDF()))
	assert.Equal(t, []string{"S-1"}, findReferences(f.readPDF(api.ReportRequest{GalleryID: &f.Gallery.ID})))
	assert.Equal(t, []string{"S-3", "S-2"}, findReferences(f.readPDF(api.ReportRequest{PinIds: &[]uuid.UUID{inFlat10.ID, inFlat2.ID, inFlat2.ID}})))
}

func TestAnEmptyFilterGivesAReportWithNoSnags(t *testing.T) {
	f := newFixture(t)

	document := f.readPDF(api.ReportRequest{ProjectID: &f.Project.ID, PinIds: &[]uuid.UUID{}})

	assert.Contains(t, document.JoinText(), "No snags")
}

func TestAPinOfAnotherOrganisationIsLeftOut(t *testing.T) {
	f := newFixture(t)
	foreignPin := f.server.SignIn("other@example.com").CreateSite().Pin

	assert.Empty(t, findReferences(f.readPDF(api.ReportRequest{PinIds: &[]uuid.UUID{foreignPin.ID}})))
}

func TestAFilterAcrossProjectsNamesTheProjectOfEachGallery(t *testing.T) {
	f := newFixture(t)
	otherGallery := f.owner.CreateGallery(f.owner.CreateProject(apptest.Fields{"name": "Mill Lane"}).ID)
	otherPin := f.owner.CreatePin(f.owner.CreatePhoto(otherGallery.ID).ID)

	text := f.readPDF(api.ReportRequest{PinIds: &[]uuid.UUID{f.Pin.ID, otherPin.ID}}).JoinText()

	assert.Regexp(t, "2 projects.*Mill Lane · Flat 1.*Riverside Court · Flat 1", text)
}

func TestTotalsCountReadyToCheckAsOpenAndMatchTradesIgnoringCase(t *testing.T) {
	f := newFixture(t)
	f.reportFix(f.owner.CreateSnag(f.Photo.ID, apptest.Fields{"trade": "Tiler"}).ID, "")
	f.owner.CreateSnag(f.Photo.ID, apptest.Fields{"trade": "TILER", "dueDate": "2020-01-01"})
	resolvedPin := f.owner.CreateSnag(f.Photo.ID, apptest.Fields{"trade": "Joiner", "dueDate": "2020-01-01"})
	f.owner.UpdateRecord(api.EntityPin, resolvedPin.ID, apptest.Fields{"status": api.PinStatusResolved})

	cover := f.readProjectPDF()[0].JoinText()

	assert.Contains(t, cover, "4 Snags 3 Open 1 Resolved")
	assert.Regexp(t, "1 ready to check .* and 1 overdue", cover)
	assert.Contains(t, cover, "Joiner 1 0 1 Tiler 2 2 0 No trade 1 1 0")
	assert.Contains(t, cover, "Flat 1 4 3 1")
}

func TestTheCoverHasTheOrganisationItsLogoTheSiteTheAuthorAndTheFilter(t *testing.T) {
	f := newFixture(t)
	f.owner.Patch(f.owner.GetOrgPath(), apptest.Fields{"name": "Harlow Build", "logoBlobKey": f.owner.UploadFile(apptest.EncodeJPEG(t, 90, 30))})
	f.owner.UpdateRecord(api.EntityProject, f.Project.ID, apptest.Fields{"siteRef": "RC-7"})

	cover := f.readPDF(api.ReportRequest{ProjectID: &f.Project.ID, FilterDescription: new("Open snags")})[0]

	assert.Len(t, cover.Images, 1)
	assert.Regexp(t, "Harlow Build.*Riverside Court.*RC-7 Prepared by "+f.owner.User.DisplayName+".*Open snags", cover.JoinText())
}

func TestAResolvedSnagShowsWhoResolvedItAndItsFixPhoto(t *testing.T) {
	f := newFixture(t)
	f.reportFix(f.Pin.ID, "")
	f.owner.UpdateRecord(api.EntityPin, f.Pin.ID, apptest.Fields{"status": api.PinStatusResolved})

	page := f.readProjectPDF()[1]

	assert.Regexp(t, `Resolved \d+ \w+ \d+ by `+f.owner.User.DisplayName, page.JoinText())
	assert.Len(t, page.Images, 3)
}

func TestInternalNotesAndLinkCommentsArePrintedOnlyOnRequest(t *testing.T) {
	f := newFixture(t)
	f.owner.CreateNote(f.Pin.ID, apptest.Fields{"text": "Tiles ordered", "isShared": true})
	f.owner.CreateNote(f.Pin.ID, apptest.Fields{"text": "Withhold payment"})
	f.reportFix(f.Pin.ID, "Invoice to follow")

	byDefault := f.readProjectPDF().JoinText()
	onRequest := f.readPDF(api.ReportRequest{ProjectID: &f.Project.ID, IncludeInternalNotes: new(true)}).JoinText()

	assert.Contains(t, byDefault, "Tiles ordered")
	assert.NotRegexp(t, "Withhold|Invoice", byDefault)
	assert.Regexp(t, "Tiles ordered.*Withhold payment.*Invoice to follow", onRequest)
}

func TestDatesAreInTheRequestedTimeZoneOrElseUTC(t *testing.T) {
	f := newFixture(t)
	f.owner.CreatePin(f.owner.CreatePhoto(f.Gallery.ID, apptest.Fields{"takenAt": time.Date(2025, 6, 30, 23, 30, 0, 0, time.UTC)}).ID)

	for timeZone, expectedDate := range map[string]string{"Europe/London": "1 Jul 2025", "GMT+01:00": "1 Jul 2025", "Mars/Olympus": "30 Jun 2025"} {
		document := f.readPDF(api.ReportRequest{ProjectID: &f.Project.ID, TimeZone: &timeZone})

		assert.Contains(t, document.JoinText(), "Photo 1 · "+expectedDate, timeZone)
	}
}

func TestADamagedPhotoDoesNotFailTheReport(t *testing.T) {
	f := newFixture(t)
	jpeg := apptest.EncodeJPEG(t, 640, 480)
	f.owner.CreatePin(f.owner.CreatePhoto(f.Gallery.ID, apptest.Fields{"blobKey": f.owner.UploadFile(jpeg[:len(jpeg)/2])}).ID)

	assert.Len(t, f.readProjectPDF().FindPageIndexes("Photo unavailable"), 1)
}

func TestALinkReportHasOnlyWhatTheLinkShows(t *testing.T) {
	f := newFixture(t)
	f.owner.UpdateRecord(api.EntityProject, f.Project.ID, apptest.Fields{"siteRef": "RC-7"})
	pin := f.owner.CreateSnag(f.Photo.ID, apptest.Fields{"trade": "Tiler", "dueDate": "2031-03-04", "assigneeUserId": f.owner.User.ID})
	f.owner.CreateNote(pin.ID, apptest.Fields{"text": "Withhold payment"})
	f.reportFix(pin.ID, "Invoice to follow")
	link := f.owner.CreateProjectLink(f.Project.ID, apptest.Fields{"trade": "Tiler", "allowDownload": true})

	document := pdftest.Read(t, f.server.NewAnonymousClient().Download("/s/"+*link.Token+"/report.pdf"))

	assert.Equal(t, []string{"S-2"}, findReferences(document))
	assert.Len(t, document[1].Images, 3)
	assert.NotRegexp(t, "Withhold|Invoice|RC-7|2031|"+f.owner.User.DisplayName, document.JoinText())
}

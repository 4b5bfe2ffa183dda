package share_test

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/api"
	"snaglens/server/internal/apptest"
	"snaglens/server/internal/share/linkview"
)

func newTradeFixture(t *testing.T) *fixture {
	t.Helper()
	return newFixture(t, apptest.Fields{"allowFixReports": true})
}

func (f *fixture) sendFixBack() {
	f.owner.CreateNote(f.Pin.ID, apptest.Fields{"text": "Still loose", "rejectsFix": true})
}

func TestFixReportLeavesTheSnagOpenAndReadyToCheck(t *testing.T) {
	f := newTradeFixture(t)
	cursor := f.owner.PullAll().NextSince

	requireCreated(t, f.reportFix(f.Pin.ID, "", nil))

	pin := f.getFirstPin()
	assert.Equal(t, api.PinStatusOpen, pin.Status)
	assert.Equal(t, api.SnagStateReadyToCheck, pin.State)
	changes := f.owner.PullSince(cursor)
	assert.Equal(t, api.PinEventTypeFixReported, changes.PinEvents[0].Type)
	assert.Equal(t, "Dan", *changes.PinEvents[0].ClientName)
	assert.True(t, changes.PinNotes[0].ReportsFix)
}

func TestFixPhotoIsStoredAsAJPEGAndShown(t *testing.T) {
	f := newTradeFixture(t)
	var photo bytes.Buffer
	require.NoError(t, png.Encode(&photo, image.NewRGBA(image.Rect(0, 0, 90, 60))))

	requireCreated(t, f.reportFix(f.Pin.ID, "Both hinges replaced", photo.Bytes()))

	attachment := f.owner.PullAll().Attachments[0]
	assert.Equal(t, api.AttachmentPurposeFixPhoto, attachment.Purpose)
	assert.Equal(t, "image/jpeg", attachment.MimeType)
	requireImageWidth(t, f.client.Get(f.getFirstPin().FixPhotos[0].DisplayURL), 90)
}

func TestRefusedFixPhotoStoresNoReport(t *testing.T) {
	f := newTradeFixture(t)

	for expectedStatus, photo := range map[int][]byte{
		http.StatusUnsupportedMediaType:  []byte("<svg xmlns='http://www.w3.org/2000/svg'/>"),
		http.StatusRequestEntityTooLarge: make([]byte, linkview.MaxFixPhotoBytes+1),
	} {
		apptest.RequireStatus(t, f.reportFix(f.Pin.ID, "", photo), expectedStatus)
	}
	assert.Equal(t, api.SnagStateOpen, f.getFirstPin().State)
}

func TestInvalidFixReportNamesItsField(t *testing.T) {
	f := newTradeFixture(t)

	for expectedField, forms := range map[string][]map[string]string{
		"name": {{}, {"name": strings.Repeat("ż", 61)}, {"name": "\xff"}},
		"text": {{"name": "Dan", "text": strings.Repeat("🛁", 1001)}, {"name": "Dan", "text": strings.Repeat("🛁", 9000)}},
	} {
		for _, fields := range forms {
			response := f.client.PostForm(f.path+"/pins/"+f.Pin.ID.String()+"/fix-reports", fields, "photo", nil)
			assert.Contains(t, apptest.RequireError(t, response, http.StatusBadRequest, api.ErrorCodeInvalidRequest), expectedField)
		}
	}
}

func TestTruncatedFixReportStoresNothing(t *testing.T) {
	f := newTradeFixture(t)
	header := http.Header{"Content-Type": {"multipart/form-data; boundary=x"}}
	namePart := "--x\r\nContent-Disposition: form-data; name=\"name\"\r\n\r\nDan"

	for _, body := range []string{namePart, "", namePart + "\r\n--x\r\nContent-Disposition: form-data; name=\"photo\"\r\n\r\ncut"} {
		response := f.client.Send(http.MethodPost, f.path+"/pins/"+f.Pin.ID.String()+"/fix-reports", header, strings.NewReader(body))
		apptest.RequireError(t, response, http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
	assert.Equal(t, api.SnagStateOpen, f.getFirstPin().State)
}

func TestParallelFixReportsOnOneSnagStoreOne(t *testing.T) {
	f := newTradeFixture(t)

	statusCounts := apptest.CountConcurrentStatuses(5, func(int) apptest.Response { return f.reportFix(f.Pin.ID, "", nil) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 4}, statusCounts)
}

func TestResolvedSnagRefusesAFixReport(t *testing.T) {
	f := newTradeFixture(t)
	f.owner.UpdateRecord(api.EntityPin, f.Pin.ID, apptest.Fields{"status": "resolved"})

	apptest.RequireError(t, f.reportFix(f.Pin.ID, "", nil), http.StatusConflict, api.ErrorCodeConflict)
}

func TestArchivedProjectRefusesAFixReport(t *testing.T) {
	f := newTradeFixture(t)
	f.archiveProject()

	apptest.RequireError(t, f.reportFix(f.Pin.ID, "", nil), http.StatusForbidden, api.ErrorCodeCommentsClosed)
}

func TestClientLinkOffersAndAcceptsNoFixReport(t *testing.T) {
	f := newFixture(t)

	assert.NotContains(t, f.getHTML(f.getPhotoPath()), "Mark as fixed")
	requireNotFound(t, f.reportFix(f.Pin.ID, "", nil))
}

func TestEleventhFixPhotoOfASnagIsRefusedButAReportWithoutOneIsNot(t *testing.T) {
	f := newTradeFixture(t)
	photo := apptest.EncodeJPEG(t, 64, 48)
	for range 10 {
		requireCreated(t, f.reportFix(f.Pin.ID, "", photo))
		f.sendFixBack()
		f.server.Clock.Advance(time.Minute)
	}

	apptest.RequireError(t, f.reportFix(f.Pin.ID, "", photo), http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	requireCreated(t, f.reportFix(f.Pin.ID, "", nil))
}

package migrationtest

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/api"
	"snaglens/server/internal/activitymail"
	"snaglens/server/internal/apptest"
	"snaglens/server/internal/certificate"
	"snaglens/server/internal/report/pdftest"
)

func TestPullReturnsEveryStoredRecord(t *testing.T) {
	page := signInToFixture(t).PullAll()

	require.Equal(t, map[string]int{
		"projects": 1, "galleries": 1, "photos": 1, "pins": 3, "pinTasks": 3, "pinEvents": 6, "pinNotes": 3,
		"attachments": 2, "strokes": 1, "shareLinks": 1, "galleryComments": 1, "signOffs": 1, "members": 3,
	}, map[string]int{
		"projects": len(page.Projects), "galleries": len(page.Galleries), "photos": len(page.Photos),
		"pins": len(page.Pins), "pinTasks": len(page.PinTasks), "pinEvents": len(page.PinEvents), "pinNotes": len(page.PinNotes),
		"attachments": len(page.Attachments), "strokes": len(page.Strokes), "shareLinks": len(page.ShareLinks),
		"galleryComments": len(page.GalleryComments), "signOffs": len(page.SignOffs), "members": len(page.Members),
	})
	assert.Equal(t, new("RC-01"), page.Projects[0].SiteRef)
	assert.Equal(t, new(51.5), page.Photos[0].Lat)
	assert.Equal(t, api.PinStatusResolved, page.Pins[1].Status)
	assert.Equal(t, new("Chipped café tile"), page.PinTasks[0].Title)
	assert.Equal(t, "2027-02-01", page.PinTasks[0].DueDate.String())
	assert.Equal(t, page.Members[1].UserID, page.PinTasks[0].AssigneeUserID)
	assert.Equal(t, "Charge to the tiler", page.PinNotes[1].Text)
	assert.Equal(t, api.StrokePoints{{0.1, 0.1}, {0.9, 0.9}}, page.Strokes[0].Points)
}

func TestEveryStoredFileIsServedUnchanged(t *testing.T) {
	owner := signInToFixture(t)
	paths, err := filepath.Glob(filepath.Join(fixtureDirectory, "media", "blobs", "*", "*"))
	require.NoError(t, err)
	require.NotEmpty(t, paths)

	for _, path := range paths {
		expected, err := os.ReadFile(path)
		require.NoError(t, err)

		assert.Equal(t, expected, owner.Download("/media/"+filepath.Base(path)), path)
	}
}

func TestStoredLinkShowsItsPageAndImages(t *testing.T) {
	owner := signInToFixture(t)
	visitor := owner.Server.NewAnonymousClient()
	linkPath := "/s/" + *owner.PullAll().ShareLinks[0].Token

	view := apptest.Decode[api.LinkView](t, visitor.Send(http.MethodGet, linkPath, http.Header{"Accept": {"application/json"}}, nil), http.StatusOK)

	photo := view.Photos[0]
	photoPage := string(visitor.Download(linkPath + "/photos/" + photo.ID.String()))
	assert.Contains(t, string(visitor.Download(linkPath)), "Patel Homes")
	assert.Equal(t, "Keys are at reception", view.Comments[0].Text)
	assert.Contains(t, photoPage, "Replacement ordered")
	assert.NotContains(t, photoPage, "Charge to the tiler")
	assert.Equal(t, api.SnagStateReadyToCheck, photo.Pins[0].State)
	for _, url := range []string{view.LogoURL, photo.DisplayURL, photo.DownloadURL, photo.Pins[0].FixPhotos[0].ThumbnailURL} {
		assert.Equal(t, "image/jpeg", http.DetectContentType(visitor.Download(url)), url)
	}
}

func TestStoredCertificateMatchesItsSignOff(t *testing.T) {
	owner := signInToFixture(t)
	signOff := owner.PullAll().SignOffs[0]

	document := pdftest.Read(t, owner.Download("/media/"+*signOff.CertificateBlobKey))

	assert.Contains(t, document.JoinText(), signOff.SignerName)
	assert.Contains(t, document.JoinText(), *signOff.SnapshotSha256)
}

func TestNumbersContinueAfterTheStoredDeletedPin(t *testing.T) {
	owner := signInToFixture(t)

	pin := owner.CreatePin(owner.PullAll().Photos[0].ID)

	assert.Equal(t, 4, pin.Number)
	assert.Equal(t, "S-4", pin.SnagReference)
}

func TestStoredPendingMailsAreSent(t *testing.T) {
	server := signInToFixture(t).Server

	server.RunTask(certificate.TaskRequeue)
	server.RunTask(activitymail.TaskSendMails)

	server.Mail.WaitForMessage("jo@example.com", "Sign-off certificate for Flat 1")
	server.Mail.WaitForMessage("sam.taylor@example.com", "was assigned to you")
}

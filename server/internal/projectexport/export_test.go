package projectexport_test

import (
	"archive/zip"
	"bytes"
	"crypto/sha256"
	"fmt"
	"io"
	"maps"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"snaglens/server/api"
	"snaglens/server/internal/apptest"
)

func createSite(t *testing.T) (*apptest.Client, apptest.Site) {
	owner := apptest.NewServer(t).SignIn("maya@example.com")
	return owner, owner.CreateSite()
}

func getExportPath(client *apptest.Client, site apptest.Site) string {
	return client.GetOrgPath() + "/projects/" + site.Project.ID.String() + "/export"
}

// downloadExport returns the content of each entry by its path.
func downloadExport(t *testing.T, owner *apptest.Client, site apptest.Site) map[string][]byte {
	content := owner.Download(getExportPath(owner, site))
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	require.NoError(t, err)
	files := map[string][]byte{}
	for _, entry := range archive.File {
		require.NotContains(t, files, entry.Name)
		reader, err := entry.Open()
		require.NoError(t, err)
		files[entry.Name], err = io.ReadAll(reader)
		require.NoError(t, err)
	}
	return files
}

func TestTheExportHoldsTheStoredPhotosAttachmentsAndCertificates(t *testing.T) {
	owner, site := createSite(t)
	owner.CreateAttachment(site.Pin.ID)
	owner.CreateSignOff(site.Project.ID)
	signOff := owner.WaitForCertificate()

	files := downloadExport(t, owner, site)

	certificatePath := "Certificates/Riverside Court - Sign-off certificate " + signOff.CreatedAt.Format(time.DateOnly)
	assert.Len(t, files, 5)
	assert.Equal(t, owner.Download("/media/"+site.Photo.BlobKey), files["Photos/Flat 1/Photo 001.jpg"])
	assert.Equal(t, "quote", string(files["Attachments/S-1/quote.txt"]))
	assert.Equal(t, owner.Download("/media/"+*signOff.CertificateBlobKey), files[certificatePath+".pdf"])
	assert.Equal(t, *signOff.SnapshotSha256, fmt.Sprintf("%x", sha256.Sum256(files[certificatePath+".json"])))
}

func TestTheExportedSpreadsheetIncludesInternalNotes(t *testing.T) {
	owner, site := createSite(t)
	owner.CreateNote(site.Pin.ID, apptest.Fields{"text": "Withhold payment"})

	workbook, err := excelize.OpenReader(bytes.NewReader(downloadExport(t, owner, site)["Snags.xlsx"]))

	require.NoError(t, err)
	notes, _ := workbook.GetCellValue("Snags", "T2")
	assert.Contains(t, notes, "Withhold payment")
}

func TestEntryPathsAreUniqueAndStayInsideTheArchive(t *testing.T) {
	owner, site := createSite(t)
	owner.CreatePhoto(owner.CreateGallery(site.Project.ID, apptest.Fields{"name": "Flat 1"}).ID)
	owner.CreatePhoto(owner.CreateGallery(site.Project.ID, apptest.Fields{"name": ".."}).ID)
	for _, fileName := range []string{"../../run.sh", "a.txt", "A.txt"} {
		owner.CreateAttachment(site.Pin.ID, apptest.Fields{"fileName": fileName})
	}

	assert.ElementsMatch(t, []string{
		"Snags.xlsx", "Photos/Flat 1/Photo 001.jpg", "Photos/Flat 1 (2)/Photo 001.jpg", "Photos/Untitled/Photo 001.jpg",
		"Attachments/S-1/-..-run.sh", "Attachments/S-1/a.txt", "Attachments/S-1/A (2).txt",
	}, slices.Collect(maps.Keys(downloadExport(t, owner, site))))
}

func TestDeletedRecordsAndOtherProjectsAreLeftOut(t *testing.T) {
	owner, site := createSite(t)
	owner.CreateAttachment(site.Pin.ID)
	owner.CreateAttachment(owner.CreateSite().Pin.ID)
	owner.DeleteRecord(api.EntityGallery, site.Gallery.ID)

	assert.Equal(t, []string{"Snags.xlsx"}, slices.Collect(maps.Keys(downloadExport(t, owner, site))))
}

func TestAMemberCannotExport(t *testing.T) {
	owner, site := createSite(t)
	member := owner.Server.AddMember(owner, "tom@example.com", api.RoleMember)

	apptest.RequireError(t, member.Get(getExportPath(member, site)), http.StatusForbidden, api.ErrorCodeForbidden)
}

package faulttest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/api"
	"snaglens/server/internal/apptest"
	"snaglens/server/internal/report/pdftest"
)

func TestReportOfAKilledServerIsFinishedByAnother(t *testing.T) {
	server := apptest.NewServer(t)
	owner := server.SignIn(email)
	site := owner.CreateSite()
	server.Stop()
	process := startProcess(t, server.Config)
	server.URL = process.url
	// The lock blocks the build at its last step, the insert of the file's row.
	blobLock := server.DB.Begin()
	defer blobLock.Rollback()
	require.NoError(t, blobLock.Exec(`LOCK TABLE blobs IN SHARE MODE`).Error)
	reportID := owner.RequestReport(api.ReportRequest{ProjectID: &site.Project.ID, Format: api.ReportFormatPdf}).ID
	apptest.WaitUntil(t, "the report has progress", func() bool { return owner.GetReport(reportID).Progress > 0 })

	require.NoError(t, process.Process.Kill())
	_ = process.Wait()
	require.NoError(t, blobLock.Rollback().Error)
	server.Clock.Advance(time.Since(server.Clock.Now()) + time.Minute)
	server.Redis.FastForward(time.Minute)
	owner = owner.WithServer(server.StartPeer())

	report := owner.WaitForReport(reportID)
	require.Equal(t, api.ReportStatusDone, report.Status)
	assert.Contains(t, pdftest.Read(t, owner.Download("/media/"+*report.BlobKey)).JoinText(), site.Pin.SnagReference)
}

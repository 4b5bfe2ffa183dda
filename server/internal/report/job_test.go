package report_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/api"
	"snaglens/server/internal/apptest"
	"snaglens/server/internal/model"
	"snaglens/server/internal/report"
)

// insertJob stores a job that has no queue entry and no worker: as Redis losing its data leaves a
// queued one, and as a killed process leaves a running one.
func insertJob(t testing.TB, owner *apptest.Client, request api.ReportRequest, status api.ReportStatus, attemptCount int) uuid.UUID {
	now := owner.Server.Clock.Now()
	job := model.Report{
		ID: uuid.New(), OrgID: owner.OrgID, RequestedBy: owner.User.ID, Request: request, FileName: "report",
		Status: status, AttemptCount: attemptCount, HeartbeatAt: now, CreatedAt: now,
	}
	require.NoError(t, owner.Server.DB.Create(&job).Error)
	return job.ID
}

func (f *fixture) insertProjectJob(status api.ReportStatus, attemptCount int) uuid.UUID {
	return insertJob(f.t, f.owner, f.buildProjectRequest(api.ReportFormatXlsx), status, attemptCount)
}

func (f *fixture) postReport(request api.ReportRequest) apptest.Response {
	return f.owner.Post(f.owner.GetOrgPath()+"/reports", request)
}

func TestAViewerGetsAFinishedReportNamedAfterItsScope(t *testing.T) {
	f := newFixture(t)
	viewer := f.server.AddMember(f.owner, "viewer@example.com", api.RoleViewer)

	job := viewer.WaitForReport(viewer.RequestReport(api.ReportRequest{Format: api.ReportFormatPdf, GalleryID: &f.Gallery.ID}).ID)

	assert.Equal(t, api.ReportStatusDone, job.Status)
	assert.InDelta(t, 1, job.Progress, 0)
	assert.Equal(t, "Riverside Court - Flat 1 - Snag report "+f.server.Clock.Now().Format(time.DateOnly)+".pdf", job.FileName)
}

func TestOnlyItsRequesterCanReadAJob(t *testing.T) {
	f := newFixture(t)
	member := f.server.AddMember(f.owner, "member@example.com", api.RoleMember)

	response := member.Get(member.GetOrgPath() + "/reports/" + f.insertProjectJob(api.ReportStatusQueued, 0).String())

	apptest.RequireError(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestAnInvalidRequestNamesItsField(t *testing.T) {
	f := newFixture(t)
	for fieldName, request := range map[string]api.ReportRequest{
		"pinIds":    {},
		"galleryId": {ProjectID: new(f.owner.CreateProject().ID), GalleryID: &f.Gallery.ID},
	} {
		request.Format = api.ReportFormatPdf

		assert.Contains(t, apptest.RequireError(t, f.postReport(request), http.StatusBadRequest, api.ErrorCodeInvalidRequest), fieldName)
	}
}

func TestAReportOfADeletedProjectIsRefused(t *testing.T) {
	f := newFixture(t)
	f.owner.DeleteRecord(api.EntityProject, f.Project.ID)

	apptest.RequireError(t, f.postReport(f.buildProjectRequest(api.ReportFormatPdf)), http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestAPDFOfTooManyPhotosIsRefused(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.server.DB.Exec(`
		WITH copies AS (
			INSERT INTO photos
			SELECT (jsonb_populate_record(photos, jsonb_build_object('id', gen_random_uuid()))).*
			FROM photos, generate_series(1, ?) RETURNING id
		)
		INSERT INTO pins
		SELECT copy.* FROM pins, (SELECT id, row_number() OVER () AS index FROM copies) photo,
			jsonb_populate_record(pins, jsonb_build_object('id', photo.id, 'photo_id', photo.id, 'snag_number', photo.index + 1)) copy`,
		report.MaxPDFPhotoCount).Error)

	message := apptest.RequireError(t, f.postReport(f.buildProjectRequest(api.ReportFormatPdf)), http.StatusBadRequest, api.ErrorCodeInvalidRequest)

	assert.Contains(t, message, "4000 photos")
}

func TestTheSixtyFirstReportInAnHourIsRefused(t *testing.T) {
	f := newFixture(t)
	for range 60 {
		f.insertProjectJob(api.ReportStatusFailed, 1)
	}

	apptest.RequireError(t, f.postReport(f.buildProjectRequest(api.ReportFormatPdf)), http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestAJobWhoseQueueEntryIsLostIsRecoveredWithoutAPoll(t *testing.T) {
	f := newFixture(t)
	jobID := f.insertProjectJob(api.ReportStatusQueued, 0)
	f.server.Clock.Advance(time.Minute)

	f.server.RunTask(report.TaskRecover)

	apptest.WaitUntil(t, "the job is done", func() bool {
		return f.server.DB.Take(&model.Report{}, "id = ? AND status = 'done'", jobID).Error == nil
	})
}

func TestAJobWhoseWorkerIsKilledIsTakenOver(t *testing.T) {
	f := newFixture(t)
	jobID := f.insertProjectJob(api.ReportStatusRunning, 1)

	f.server.Clock.Advance(time.Minute)

	assert.Equal(t, api.ReportStatusDone, f.owner.WaitForReport(jobID).Status)
}

func TestAJobThatKillsThreeWorkersFails(t *testing.T) {
	f := newFixture(t)
	jobID := f.insertProjectJob(api.ReportStatusRunning, 3)

	f.server.Clock.Advance(time.Minute)

	assert.Equal(t, api.ReportStatusFailed, f.owner.GetReport(jobID).Status)
}

func TestAJobWithALiveWorkerIsNotBuiltAgain(t *testing.T) {
	f := newFixture(t)
	jobID := f.insertProjectJob(api.ReportStatusRunning, 1)

	require.NoError(t, f.server.Jobs.RunTask(t.Context(), report.TaskBuild, jobID.String()))

	assert.Equal(t, api.ReportStatusRunning, f.owner.GetReport(jobID).Status)
}

func TestAJobFailsIfRedisStaysDown(t *testing.T) {
	f := newFixture(t)
	f.server.RedisProxy.Disconnect()
	defer f.server.RedisProxy.Reconnect()
	job := f.owner.RequestReport(f.buildProjectRequest(api.ReportFormatPdf))

	f.server.Clock.Advance(5 * time.Minute)

	assert.Equal(t, api.ReportStatusFailed, f.owner.GetReport(job.ID).Status)
}

func TestAJobWhoseProjectIsDeletedBeforeItRunsFails(t *testing.T) {
	f := newFixture(t)
	jobID := f.insertProjectJob(api.ReportStatusQueued, 0)
	f.owner.DeleteRecord(api.EntityProject, f.Project.ID)

	require.Error(t, f.server.Jobs.RunTask(t.Context(), report.TaskBuild, jobID.String()))

	assert.Equal(t, api.ReportStatusFailed, f.owner.GetReport(jobID).Status)
}

func TestAReportFileIsKeptForADay(t *testing.T) {
	f := newFixture(t)
	job := f.owner.WaitForReport(f.owner.RequestReport(f.buildProjectRequest(api.ReportFormatXlsx)).ID)
	getStatusAfter := func(duration time.Duration) int {
		f.server.Clock.Advance(duration)
		f.server.RunTask(report.TaskPurge)
		return f.owner.Get("/media/" + *job.BlobKey).Status
	}

	assert.Equal(t, http.StatusOK, getStatusAfter(23*time.Hour))
	assert.Equal(t, http.StatusNotFound, getStatusAfter(time.Hour))
}

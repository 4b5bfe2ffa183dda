// Package report builds snag reports: as background jobs for members, and directly for share links.
package report

import (
	"context"
	"errors"
	"fmt"
	"time"
	_ "time/tzdata" // The server's image has no zone database.

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"snaglens/server/api"
	"snaglens/server/internal/apierror"
	"snaglens/server/internal/database"
	"snaglens/server/internal/filename"
	"snaglens/server/internal/jobs"
	"snaglens/server/internal/media"
	"snaglens/server/internal/model"
	"snaglens/server/internal/ratelimit"
)

// Task types. The payload of TaskBuild is the id of a model.Report.
const (
	TaskBuild   = "report:build"
	TaskRecover = "report:recover"
	TaskPurge   = "report:purge"
)

// retention is how long a report and its file are kept.
const retention = 24 * time.Hour

var requestWindow = ratelimit.Window{MaxCount: 60, Duration: time.Hour}

// Dependencies are what a Service needs.
type Dependencies struct {
	DB     *gorm.DB
	Writer *database.Writer
	Media  *media.Service
	Queue  *jobs.Queue
	Now    func() time.Time
}

// Service creates, builds and expires reports.
type Service struct {
	db     *gorm.DB
	writer *database.Writer
	media  *media.Service
	queue  *jobs.Queue
	now    func() time.Time
	// embeddedPhotos bounds the photos of all PDFs being built, which are held in memory.
	embeddedPhotos *semaphore.Weighted
}

// NewService returns a Service that enqueues TaskBuild.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		db:             dependencies.DB,
		writer:         dependencies.Writer,
		media:          dependencies.Media,
		queue:          dependencies.Queue,
		now:            dependencies.Now,
		embeddedPhotos: semaphore.NewWeighted(MaxPDFPhotoCount),
	}
}

// Create stores a report job for any member of orgID and enqueues it.
func (s *Service) Create(ctx context.Context, orgID, userID uuid.UUID, request api.ReportRequest) (api.Report, error) {
	var report model.Report
	err := s.writer.WriteAsMember(ctx, orgID, userID, func(tx *database.OrgTx, _ api.Role) error {
		ownReports := tx.Model(&report).Where("requested_by = ?", userID)
		if err := requestWindow.Check(ownReports, tx.Now, "You have made a lot of reports in the last hour. Try again later."); err != nil {
			return err
		}
		reportScope, err := resolveScope(tx.DB, orgID, request)
		if err != nil {
			return err
		}
		if err := reportScope.validateSize(tx.DB); err != nil {
			return err
		}
		name := formatFileName(reportScope, tx.Now)
		report = model.Report{
			ID: uuid.New(), OrgID: orgID, RequestedBy: userID, Request: request, FileName: name,
			Status: api.ReportStatusQueued, HeartbeatAt: tx.Now, CreatedAt: tx.Now,
		}
		return tx.Create(&report).Error
	})
	if err != nil {
		return api.Report{}, err
	}
	s.queue.Enqueue(ctx, TaskBuild, report.ID.String())
	return presentReport(report), nil
}

// Get returns a report that userID requested. It recovers a stalled one first, because no periodic
// task runs while Redis is down.
func (s *Service) Get(ctx context.Context, orgID, userID, reportID uuid.UUID) (api.Report, error) {
	if _, err := database.FindRole(ctx, s.db, orgID, userID); err != nil {
		return api.Report{}, err
	}
	ownReport := s.db.WithContext(ctx).Where("id = ? AND org_id = ? AND requested_by = ?", reportID, orgID, userID).Session(&gorm.Session{})
	if err := s.recoverStalled(ctx, ownReport); err != nil {
		return api.Report{}, err
	}
	var report model.Report
	err := ownReport.Omit("request").Take(&report).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return api.Report{}, apierror.NotFound("This report is no longer available. Make a new one.")
	}
	return presentReport(report), err
}

// PurgeExpired deletes the reports older than retention, and then their files.
func (s *Service) PurgeExpired(ctx context.Context) error {
	var blobKeys []string
	err := s.db.WithContext(ctx).Raw(`
		WITH expired AS (DELETE FROM reports WHERE created_at <= ? RETURNING blob_key)
		SELECT blob_key FROM expired WHERE blob_key IS NOT NULL`, s.now().Add(-retention)).Scan(&blobKeys).Error
	if err != nil {
		return fmt.Errorf("delete expired reports: %w", err)
	}
	// A blob that is not deleted here is left to the purge of unreferenced blobs.
	var errs []error
	for _, key := range blobKeys {
		errs = append(errs, s.media.Delete(ctx, key))
	}
	return errors.Join(errs...)
}

func formatFileName(reportScope scope, now time.Time) string {
	name := "Snag report " + now.In(reportScope.location).Format(time.DateOnly)
	if reportScope.project.Name != "" {
		name = fmt.Sprintf("%s - %s", reportScope.formatName(), name)
	}
	return filename.Sanitise(name + "." + string(reportScope.request.Format))
}

func presentReport(report model.Report) api.Report {
	return api.Report{ID: report.ID, Status: report.Status, Progress: report.Progress, FileName: report.FileName, BlobKey: report.BlobKey}
}

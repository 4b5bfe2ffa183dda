package report

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"sync"
	"sync/atomic"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"snaglens/server/api"
	"snaglens/server/internal/model"
	"snaglens/server/internal/report/pdf"
	"snaglens/server/internal/report/snaglist"
	"snaglens/server/internal/report/xlsx"
)

const (
	heartbeatInterval = 500 * time.Millisecond
	// heartbeatTimeout is the time without a heartbeat after which a report is enqueued again.
	heartbeatTimeout = 20 * time.Second
	// stallTimeout is the time without a heartbeat after which a report fails.
	stallTimeout = 5 * time.Minute
	buildTimeout = 15 * time.Minute
	// maxAttemptCount stops a report that kills its worker, such as by exhausting its memory.
	maxAttemptCount = 3
	// layoutProgress is the progress once every photo is placed. Writing the file remains.
	layoutProgress = 0.95
)

// Build builds the report with reportID, unless it is finished or has a live worker.
func (s *Service) Build(ctx context.Context, reportID string) error {
	var report model.Report
	claim := s.db.WithContext(ctx).Model(&report).Clauses(clause.Returning{}).
		Where("id = ? AND attempt_count < ?", reportID, maxAttemptCount).
		Where("status = 'queued' OR (status = 'running' AND heartbeat_at <= ?)", s.now().Add(-heartbeatTimeout)).
		Updates(map[string]any{"status": api.ReportStatusRunning, "attempt_count": gorm.Expr("attempt_count + 1"), "heartbeat_at": s.now()})
	if claim.Error != nil || claim.RowsAffected == 0 {
		return claim.Error
	}

	blobKey, err := s.buildWithHeartbeat(ctx, report)
	if err != nil {
		// At shutdown ctx is cancelled, so this update fails and another worker takes the report over.
		updateErr := s.updateAttempt(ctx, report, map[string]any{"status": api.ReportStatusFailed})
		return errors.Join(fmt.Errorf("build report %s: %w", reportID, err), updateErr)
	}
	return s.updateAttempt(ctx, report, map[string]any{"status": api.ReportStatusDone, "progress": 1, "blob_key": blobKey})
}

// RecoverStalled enqueues again, or fails, each report whose worker or queue entry was lost.
func (s *Service) RecoverStalled(ctx context.Context) error {
	return s.recoverStalled(ctx, s.db.WithContext(ctx))
}

// recoverStalled is RecoverStalled for the reports that query selects.
func (s *Service) recoverStalled(ctx context.Context, query *gorm.DB) error {
	stalled := query.Model(&model.Report{}).
		Where("status IN ('queued', 'running') AND heartbeat_at <= ?", s.now().Add(-heartbeatTimeout)).Session(&gorm.Session{})
	err := stalled.Where("attempt_count >= ? OR heartbeat_at <= ?", maxAttemptCount, s.now().Add(-stallTimeout)).
		Update("status", api.ReportStatusFailed).Error
	if err != nil {
		return fmt.Errorf("fail stalled reports: %w", err)
	}
	var reportIDs []string
	if err := stalled.Pluck("id", &reportIDs).Error; err != nil {
		return fmt.Errorf("list stalled reports: %w", err)
	}
	for _, reportID := range reportIDs {
		s.queue.Enqueue(ctx, TaskBuild, reportID)
	}
	return nil
}

// updateAttempt changes nothing if another worker has since claimed the report, or it has failed.
func (s *Service) updateAttempt(ctx context.Context, report model.Report, columns map[string]any) error {
	return s.db.WithContext(ctx).Model(&model.Report{}).
		Where("id = ? AND status = 'running' AND attempt_count = ?", report.ID, report.AttemptCount).Updates(columns).Error
}

// buildWithHeartbeat stores the report's file and returns its blob key.
func (s *Service) buildWithHeartbeat(ctx context.Context, report model.Report) (string, error) {
	var heartbeat sync.WaitGroup
	defer heartbeat.Wait()
	ctx, cancel := context.WithTimeout(ctx, buildTimeout)
	defer cancel()

	var progress progressCounter
	heartbeat.Go(func() {
		ticker := time.NewTicker(heartbeatInterval)
		defer ticker.Stop()
		for {
			select {
			case <-ctx.Done():
				return
			case <-ticker.C:
				// The next tick repeats a failed update.
				_ = s.updateAttempt(ctx, report, map[string]any{"heartbeat_at": s.now(), "progress": progress.computeFraction()})
			}
		}
	})
	return s.storeFile(ctx, report, &progress)
}

func (s *Service) storeFile(ctx context.Context, report model.Report, progress *progressCounter) (string, error) {
	list, err := s.LoadList(ctx, report.OrgID, report.RequestedBy, report.Request)
	if err != nil {
		return "", err
	}
	file, err := os.CreateTemp("", "snaglens-report-*")
	if err != nil {
		return "", err
	}
	defer os.Remove(file.Name())
	defer file.Close()

	if report.Request.Format == api.ReportFormatXlsx {
		err = xlsx.Write(file, list)
	} else {
		err = s.writePDF(ctx, file, list, progress)
	}
	if err != nil {
		return "", err
	}
	if _, err := file.Seek(0, io.SeekStart); err != nil {
		return "", err
	}
	blob, err := s.media.Save(ctx, report.OrgID, file)
	return blob.Key, err
}

func (s *Service) writePDF(ctx context.Context, output io.Writer, list *snaglist.List, progress *progressCounter) error {
	photoCount := int64(list.CountPhotos())
	if photoCount > MaxPDFPhotoCount {
		return errTooManyPhotos
	}
	if err := s.embeddedPhotos.Acquire(ctx, photoCount); err != nil {
		return err
	}
	defer s.embeddedPhotos.Release(photoCount)
	progress.totalCount.Store(photoCount)
	return pdf.WriteReport(ctx, output, list, func() { progress.placedCount.Add(1) })
}

// progressCounter counts the photos of a PDF. It is safe for concurrent use.
type progressCounter struct{ placedCount, totalCount atomic.Int64 }

func (p *progressCounter) computeFraction() float64 {
	return layoutProgress * float64(p.placedCount.Load()) / float64(max(p.totalCount.Load(), 1))
}

// Package projectexport streams a project's spreadsheet, photos, attachments and certificates as a ZIP.
package projectexport

import (
	"archive/zip"
	"context"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"snaglens/server/api"
	"snaglens/server/internal/database"
	"snaglens/server/internal/filename"
	"snaglens/server/internal/media"
	"snaglens/server/internal/policy"
	"snaglens/server/internal/report"
	"snaglens/server/internal/report/snaglist"
	"snaglens/server/internal/report/xlsx"
)

const spreadsheetPath = "Snags.xlsx"

// Service prepares exports.
type Service struct {
	db      *gorm.DB
	media   *media.Service
	reports *report.Service
}

// NewService returns a Service whose spreadsheet comes from reports.
func NewService(db *gorm.DB, mediaService *media.Service, reports *report.Service) *Service {
	return &Service{db: db, media: mediaService, reports: reports}
}

// Archive is an authorised export whose rows are loaded and whose files are not yet read.
type Archive struct {
	FileName string

	media   *media.Service
	orgID   uuid.UUID
	list    *snaglist.List
	entries []entry
}

// Prepare returns the export of a project, or a 403 unless userID is an owner.
func (s *Service) Prepare(ctx context.Context, orgID, userID, projectID uuid.UUID) (*Archive, error) {
	role, err := database.FindRole(ctx, s.db, orgID, userID)
	if err != nil {
		return nil, err
	}
	if err := policy.Authorise(policy.Request{Role: role, Action: policy.ManageProject}); err != nil {
		return nil, err
	}
	list, err := s.reports.LoadList(ctx, orgID, userID, api.ReportRequest{ProjectID: &projectID, IncludeInternalNotes: new(true)})
	if err != nil {
		return nil, err
	}
	entries, err := listEntries(s.db.WithContext(ctx), orgID, projectID)
	if err != nil {
		return nil, fmt.Errorf("list files of project %s: %w", projectID, err)
	}
	name := filename.Sanitise(fmt.Sprintf("%s - Export %s.zip", list.Title, list.CreatedAt.Format(time.DateOnly)))
	return &Archive{FileName: name, media: s.media, orgID: orgID, list: list, entries: entries}, nil
}

// Write streams the archive, one file at a time.
func (a *Archive) Write(ctx context.Context, output io.Writer) error {
	archive := zip.NewWriter(output)
	spreadsheet, err := createEntry(archive, spreadsheetPath, a.list.CreatedAt)
	if err != nil {
		return err
	}
	if err := xlsx.Write(spreadsheet, a.list); err != nil {
		return err
	}
	for _, next := range a.entries {
		if err := a.copyBlob(ctx, archive, next); err != nil {
			return fmt.Errorf("export blob %s: %w", next.blobKey, err)
		}
	}
	return archive.Close()
}

func (a *Archive) copyBlob(ctx context.Context, archive *zip.Writer, source entry) error {
	file, err := a.media.Open(ctx, a.orgID, source.blobKey)
	if err != nil {
		return err
	}
	defer file.Close()
	destination, err := createEntry(archive, source.path, source.modifiedAt)
	if err != nil {
		return err
	}
	_, err = io.Copy(destination, file)
	return err
}

// createEntry does not compress, because photos, PDFs and spreadsheets are compressed already.
func createEntry(archive *zip.Writer, path string, modifiedAt time.Time) (io.Writer, error) {
	return archive.CreateHeader(&zip.FileHeader{Name: path, Method: zip.Store, Modified: modifiedAt})
}

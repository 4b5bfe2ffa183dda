package report

import (
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"snaglens/server/api"
	"snaglens/server/internal/apierror"
	"snaglens/server/internal/model"
)

// MaxPDFPhotoCount bounds the memory of one PDF, and of all that a process builds at once.
const MaxPDFPhotoCount = 4000

var errTooManyPhotos = apierror.InvalidRequest(fmt.Sprintf(
	"A PDF holds up to %d photos. Choose one gallery or trade, or make a spreadsheet.", MaxPDFPhotoCount))

// scope is a validated request. project and gallery are zero unless the request names them.
type scope struct {
	orgID    uuid.UUID
	request  api.ReportRequest
	location *time.Location
	project  model.Project
	gallery  model.Gallery
}

// resolveScope returns a 400 for an invalid request, and a 404 for a missing project or gallery.
func resolveScope(db *gorm.DB, orgID uuid.UUID, request api.ReportRequest) (scope, error) {
	if request.ProjectID == nil && request.GalleryID == nil && request.PinIds == nil {
		return scope{}, apierror.InvalidRequest("One of projectId, galleryId and pinIds is required.")
	}
	resolved := scope{orgID: orgID, request: request, location: parseTimeZone(request.TimeZone)}
	projectID := request.ProjectID
	if request.GalleryID != nil {
		if err := findLiveRecord(db, &resolved.gallery, "gallery", *request.GalleryID, orgID); err != nil {
			return scope{}, err
		}
		if projectID != nil && *projectID != resolved.gallery.ProjectID {
			return scope{}, apierror.InvalidRequest("galleryId must name a gallery of projectId.")
		}
		projectID = &resolved.gallery.ProjectID
	}
	if projectID == nil {
		return resolved, nil
	}
	err := findLiveRecord(db, &resolved.project, "project", *projectID, orgID)
	return resolved, err
}

// parseTimeZone accepts an IANA name, or an offset such as "GMT+01:00" as Android may report. Any
// other timeZone means UTC: the phone chooses the value, so its user could not correct a refusal.
func parseTimeZone(timeZone *string) *time.Location {
	if timeZone == nil {
		return time.UTC
	}
	if location, err := time.LoadLocation(*timeZone); err == nil {
		return location
	}
	if parsed, err := time.ParseInLocation("GMT-07:00", *timeZone, time.UTC); err == nil {
		return parsed.Location()
	}
	return time.UTC
}

func findLiveRecord(db *gorm.DB, record any, entityName string, id, orgID uuid.UUID) error {
	err := db.Take(record, "id = ? AND org_id = ? AND NOT deleted", id, orgID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return apierror.NotFound(fmt.Sprintf("This %s hasn't synced yet, or has been deleted.", entityName))
	}
	return err
}

func (s scope) formatName() string {
	if s.gallery.Name == "" {
		return s.project.Name
	}
	return s.project.Name + " - " + s.gallery.Name
}

// selectPins joins pins and photos. Deleting a parent also sets pins.deleted.
func (s scope) selectPins(db *gorm.DB) *gorm.DB {
	query := db.Table("pins").
		Joins("JOIN photos ON photos.id = pins.photo_id AND photos.org_id = pins.org_id").
		Where("pins.org_id = ? AND NOT pins.deleted", s.orgID)
	if s.request.ProjectID != nil {
		query = query.Where("pins.project_id = ?", s.request.ProjectID)
	}
	if s.request.GalleryID != nil {
		query = query.Where("photos.gallery_id = ?", s.request.GalleryID)
	}
	if s.request.PinIds != nil {
		// GORM would expand a slice to one parameter an element.
		arrayLiteral := "{" + strings.Join(uuid.UUIDs(*s.request.PinIds).Strings(), ",") + "}"
		query = query.Where("pins.id = ANY(?::uuid[])", arrayLiteral)
	}
	return query
}

// validateSize returns a 400 for a PDF of more than MaxPDFPhotoCount photos.
func (s scope) validateSize(db *gorm.DB) error {
	if s.request.Format != api.ReportFormatPdf {
		return nil
	}
	var photoCount int64
	if err := s.selectPins(db).Distinct("pins.photo_id").Count(&photoCount).Error; err != nil {
		return fmt.Errorf("count photos of report: %w", err)
	}
	if photoCount > MaxPDFPhotoCount {
		return errTooManyPhotos
	}
	return nil
}

func (s scope) includesInternalNotes() bool {
	return s.request.IncludeInternalNotes != nil && *s.request.IncludeInternalNotes
}

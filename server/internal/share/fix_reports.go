package share

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"snaglens/server/api"
	"snaglens/server/internal/apierror"
	"snaglens/server/internal/database"
	"snaglens/server/internal/model"
	"snaglens/server/internal/ratelimit"
)

const (
	maxFixPhotosPerPin = 10
	fixPhotoFileName   = "Fix photo.jpg"
)

var fixPhotoWindow = ratelimit.Window{MaxCount: 200, Duration: 24 * time.Hour}

var (
	errFixReportsOff = apierror.NotFound("Fixes can't be reported through this link.")
	errFixesClosed   = apierror.New(http.StatusForbidden, api.ErrorCodeCommentsClosed, "Fixes can't be reported because this project has been archived.")
	errFixPhotoLimit = apierror.InvalidRequest(fmt.Sprintf("This snag already has %d fix photos. Send the report without a photo.", maxFixPhotosPerPin))

	errorsByClosedState = map[api.SnagState]error{
		api.SnagStateReadyToCheck: apierror.New(http.StatusConflict, api.ErrorCodeConflict, "This snag is already marked as fixed and is waiting to be checked."),
		api.SnagStateResolved:     apierror.New(http.StatusConflict, api.ErrorCodeConflict, "This snag has already been resolved."),
	}
)

// FixReport is a visitor's claim that a snag is fixed.
type FixReport struct {
	PinID uuid.UUID
	Name  string
	Text  string
	// Photo is nil if the report has none.
	Photo io.Reader
}

// ReportFix makes an open snag ready to check. The pin's status stays open.
func (s *Service) ReportFix(ctx context.Context, link Link, report FixReport) (api.LinkComment, error) {
	comment, err := parseComment(report.Name, report.Text)
	if err != nil {
		return api.LinkComment{}, err
	}
	comment.ReportsFix = true

	var photo model.Blob
	if report.Photo != nil {
		// This check spares the decoding of a refused photo. The one under the lock is decisive.
		if err := checkFixReport(s.db.WithContext(ctx), link, report, s.now()); err != nil {
			return api.LinkComment{}, err
		}
		if photo, err = s.media.SaveReencodedImage(ctx, link.OrgID, report.Photo); err != nil {
			return api.LinkComment{}, err
		}
	}

	err = s.writeThroughLink(ctx, link, func(tx *database.OrgTx, link Link) error {
		comment.CreatedAt = tx.Now
		if err := checkFixReport(tx.DB, link, report, tx.Now); err != nil {
			return err
		}
		if report.Photo != nil {
			if err := insertFixPhoto(tx, link, report.PinID, comment.ID, photo); err != nil {
				return err
			}
		}
		return insertPinNote(tx, link, report.PinID, comment)
	})
	return comment, err
}

func checkFixReport(db *gorm.DB, link Link, report FixReport, now time.Time) error {
	if !link.AllowFixReports {
		return errFixReportsOff
	}
	if link.IsArchived {
		return errFixesClosed
	}
	state, err := findSnagState(db, link, report.PinID)
	if err != nil {
		return err
	}
	if err := errorsByClosedState[state]; err != nil {
		return err
	}
	if err := checkCanComment(db, link, now); err != nil {
		return err
	}
	if report.Photo == nil {
		return nil
	}

	var fixPhotoCount int64
	if err := link.selectFixPhotos(db).Where("pins.id = ?", report.PinID).Count(&fixPhotoCount).Error; err != nil {
		return fmt.Errorf("count fix photos of pin %s: %w", report.PinID, err)
	}
	if fixPhotoCount >= maxFixPhotosPerPin {
		return errFixPhotoLimit
	}
	return fixPhotoWindow.Check(link.selectOwnRows(db, "attachments"), now,
		"This link has reached its photo limit for today. Send the report without a photo.")
}

func insertFixPhoto(tx *database.OrgTx, link Link, pinID, noteID uuid.UUID, photo model.Blob) error {
	err := tx.Create(&model.Attachment{
		Record:      buildRecord(tx, uuid.New()),
		PinID:       pinID,
		FileName:    fixPhotoFileName,
		MimeType:    photo.MimeType,
		SizeBytes:   photo.SizeBytes,
		BlobKey:     photo.Key,
		Purpose:     api.AttachmentPurposeFixPhoto,
		ShareLinkID: &link.ID,
		NoteID:      &noteID,
		CreatedAt:   tx.Now,
	}).Error
	if err != nil {
		return fmt.Errorf("insert fix photo on pin %s: %w", pinID, err)
	}
	return nil
}

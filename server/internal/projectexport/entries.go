package projectexport

import (
	"errors"
	"fmt"
	"path"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"snaglens/server/internal/certificate"
	"snaglens/server/internal/filename"
	"snaglens/server/internal/model"
	"snaglens/server/internal/report"
)

var photoExtensions = map[string]string{"image/jpeg": ".jpg", "image/png": ".png", "image/webp": ".webp"}

// entry is a stored file and its path in the archive.
type entry struct {
	path       string
	blobKey    string
	modifiedAt time.Time
}

func listEntries(db *gorm.DB, orgID, projectID uuid.UUID) ([]entry, error) {
	photos, photosErr := listPhotos(db, orgID, projectID)
	attachments, attachmentsErr := listAttachments(db, orgID, projectID)
	certificates, certificatesErr := listCertificates(db, orgID, projectID)
	return slices.Concat(photos, attachments, certificates), errors.Join(photosErr, attachmentsErr, certificatesErr)
}

// listPhotos names each photo by its number in the spreadsheet, in a directory per gallery.
func listPhotos(db *gorm.DB, orgID, projectID uuid.UUID) ([]entry, error) {
	var photos []struct {
		GalleryID                      uuid.UUID
		GalleryName, BlobKey, MimeType string
		Number                         int
		TakenAt                        time.Time
	}
	err := db.Raw(`
		SELECT photos.gallery_id, galleries.name AS gallery_name, photos.blob_key, blobs.mime_type, photos.taken_at,
			`+report.PhotoNumberSQL+` AS number
		FROM galleries
		JOIN photos ON photos.gallery_id = galleries.id AND photos.org_id = galleries.org_id AND NOT photos.deleted
		JOIN blobs ON blobs.key = photos.blob_key
		WHERE galleries.project_id = ? AND galleries.org_id = ?
		ORDER BY galleries.name, galleries.id, number`, projectID, orgID).Scan(&photos).Error

	paths := filename.Set{}
	directoriesByGalleryID := map[uuid.UUID]string{}
	entries := make([]entry, len(photos))
	for index, photo := range photos {
		if directoriesByGalleryID[photo.GalleryID] == "" {
			directoriesByGalleryID[photo.GalleryID] = paths.Allocate("Photos", photo.GalleryName)
		}
		name := fmt.Sprintf("Photo %03d%s", photo.Number, photoExtensions[photo.MimeType])
		entries[index] = entry{path.Join(directoriesByGalleryID[photo.GalleryID], name), photo.BlobKey, photo.TakenAt}
	}
	return entries, err
}

// listAttachments includes fix photos, in a directory per snag.
func listAttachments(db *gorm.DB, orgID, projectID uuid.UUID) ([]entry, error) {
	var attachments []struct {
		SnagNumber        int
		FileName, BlobKey string
		CreatedAt         time.Time
	}
	err := db.Raw(`
		SELECT pins.snag_number, a.file_name, a.blob_key, a.created_at
		FROM pins JOIN attachments a ON a.pin_id = pins.id AND a.org_id = pins.org_id AND NOT a.deleted
		WHERE pins.project_id = ? AND pins.org_id = ?
		ORDER BY pins.snag_number, a.server_changed_at`, projectID, orgID).Scan(&attachments).Error

	paths := filename.Set{}
	entries := make([]entry, len(attachments))
	for index, attachment := range attachments {
		directory := path.Join("Attachments", model.FormatSnagReference(attachment.SnagNumber))
		entries[index] = entry{paths.Allocate(directory, attachment.FileName), attachment.BlobKey, attachment.CreatedAt}
	}
	return entries, err
}

// listCertificates puts beside each certificate the snapshot whose SHA-256 it prints.
func listCertificates(db *gorm.DB, orgID, projectID uuid.UUID) ([]entry, error) {
	var signOffs []model.SignOff
	err := db.Omit("signature").Order("received_at, id").
		Find(&signOffs, "project_id = ? AND org_id = ? AND certificate_blob_key IS NOT NULL", projectID, orgID).Error

	paths := filename.Set{}
	var entries []entry
	for _, signOff := range signOffs {
		certificatePath := paths.Allocate("Certificates", certificate.FormatFileName(signOff))
		entries = append(entries,
			entry{certificatePath, *signOff.CertificateBlobKey, signOff.ReceivedAt},
			entry{strings.TrimSuffix(certificatePath, ".pdf") + ".json", signOff.SnapshotBlobKey, signOff.ReceivedAt},
		)
	}
	return entries, err
}

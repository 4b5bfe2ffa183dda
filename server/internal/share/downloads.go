package share

import (
	"archive/zip"
	"bytes"
	"context"
	"fmt"
	"io"
	"slices"
	"strings"

	"github.com/google/uuid"

	"snaglens/server/api"
	"snaglens/server/internal/apierror"
	"snaglens/server/internal/filename"
	"snaglens/server/internal/share/linkview"
)

var errDownloadsOff = apierror.NotFound("Downloads are switched off for this link.")

// Download is a file whose content is produced by Write, after its name has been sent.
type Download struct {
	FileName string
	Write    func(output io.Writer) error
}

// PreparePhotoDownload returns one photo at full size, without its metadata.
func (s *Service) PreparePhotoDownload(ctx context.Context, link Link, photoID uuid.UUID) (Download, error) {
	rows, err := s.loadDownloadableRows(ctx, link)
	if err != nil {
		return Download{}, err
	}
	index := slices.IndexFunc(rows.photos, func(photo photoRow) bool { return photo.ID == photoID })
	if index < 0 {
		return Download{}, errImageNotShown
	}
	// The photo is buffered so that a failure is still an error response.
	var content bytes.Buffer
	if err := s.media.WriteWithoutMetadata(ctx, link.OrgID, rows.photos[index].BlobKey, &content); err != nil {
		return Download{}, err
	}
	writePhoto := func(output io.Writer) error {
		_, err := content.WriteTo(output)
		return err
	}
	return Download{FileName: formatPhotoFileName(buildView(link, rows).Photos[index], index), Write: writePhoto}, nil
}

// PrepareArchive returns a ZIP of every photo, which Write streams one photo at a time.
func (s *Service) PrepareArchive(ctx context.Context, link Link) (Download, error) {
	rows, err := s.loadDownloadableRows(ctx, link)
	if err != nil {
		return Download{}, err
	}
	view := buildView(link, rows)
	writeArchive := func(output io.Writer) error {
		archive := zip.NewWriter(output)
		entryNames := filename.Set{}
		for index, photo := range view.Photos {
			entryName := entryNames.Allocate("", formatPhotoFileName(photo, index))
			entry, err := archive.CreateHeader(&zip.FileHeader{Name: entryName, Modified: photo.TakenAt})
			if err != nil {
				return fmt.Errorf("add photo %s to archive: %w", photo.ID, err)
			}
			if err := s.media.WriteWithoutMetadata(ctx, link.OrgID, rows.photos[index].BlobKey, entry); err != nil {
				return err
			}
		}
		return archive.Close()
	}
	return Download{FileName: filename.Sanitise(linkview.FormatScopeName(view) + " photos.zip"), Write: writeArchive}, nil
}

func (s *Service) loadDownloadableRows(ctx context.Context, link Link) (linkRows, error) {
	if !link.AllowDownload {
		return linkRows{}, errDownloadsOff
	}
	return loadRows(s.db.WithContext(ctx), link)
}

// formatPhotoFileName returns a name such as "Flat 1 002 Bathroom.jpg". The number is the one on the
// photo's page.
func formatPhotoFileName(photo api.LinkPhoto, index int) string {
	stem := fmt.Sprintf("%s %03d %s", photo.GalleryName, index+1, linkview.GetPhotoRoom(photo))
	return filename.Sanitise(strings.TrimSpace(stem) + ".jpg")
}

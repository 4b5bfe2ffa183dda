package share

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"

	"github.com/google/uuid"

	"snaglens/server/api"
	"snaglens/server/internal/filename"
	"snaglens/server/internal/share/linkview"
)

// maxConcurrentReportCount bounds the memory and processor time that visitors can claim.
const maxConcurrentReportCount = 2

// ErrReportsBusy reports that other link reports are being built. The request can be repeated.
var ErrReportsBusy = errors.New("share: maxConcurrentReportCount reports are being built")

// ReportView is all that a link's PDF may be built from.
type ReportView struct {
	api.LinkView
	// OpenImage returns the `report` rendition of a photo or fix photo in LinkView, by its id.
	OpenImage func(ctx context.Context, imageID uuid.UUID) (*os.File, error)
	// OpenLogo is nil if the organisation has no logo.
	OpenLogo func(ctx context.Context) (*os.File, error)
}

// ReportBuilder writes the PDF of a link.
type ReportBuilder interface {
	WriteLinkReport(ctx context.Context, output io.Writer, view ReportView) error
}

// PrepareReport builds the link's PDF, or returns ErrReportsBusy. The PDF is never stored, so it
// cannot show what the link has stopped showing. The caller must call Write, which releases it.
func (s *Service) PrepareReport(ctx context.Context, link Link) (Download, error) {
	rows, err := s.loadDownloadableRows(ctx, link)
	if err != nil {
		return Download{}, err
	}
	if !s.reportSlots.TryAcquire(1) {
		return Download{}, ErrReportsBusy
	}
	defer s.reportSlots.Release(1)
	if err := rows.loadDetails(s.db.WithContext(ctx), link); err != nil {
		return Download{}, err
	}
	view := buildView(link, rows)

	// A temporary file keeps a slow download from holding a slot or the document's memory.
	file, err := os.CreateTemp("", "snaglens-link-report-*.pdf")
	if err != nil {
		return Download{}, fmt.Errorf("create report file of link %s: %w", link.ID, err)
	}
	removeFile := func() error { return errors.Join(file.Close(), os.Remove(file.Name())) }
	if err := s.reportBuilder.WriteLinkReport(ctx, file, s.buildReportView(link, view, rows)); err != nil {
		return Download{}, errors.Join(fmt.Errorf("build report of link %s: %w", link.ID, err), removeFile())
	}
	sendFile := func(output io.Writer) error {
		_, err := file.Seek(0, io.SeekStart)
		if err == nil {
			_, err = io.Copy(output, file)
		}
		return errors.Join(err, removeFile())
	}
	return Download{FileName: filename.Sanitise(linkview.FormatScopeName(view) + " snag report.pdf"), Write: sendFile}, nil
}

func (s *Service) buildReportView(link Link, view api.LinkView, rows linkRows) ReportView {
	blobKeysByImageID := make(map[uuid.UUID]string, len(rows.photos)+len(rows.fixPhotos))
	for _, photo := range rows.photos {
		blobKeysByImageID[photo.ID] = photo.BlobKey
	}
	for _, fixPhoto := range rows.fixPhotos {
		blobKeysByImageID[fixPhoto.ID] = fixPhoto.BlobKey
	}
	reportView := ReportView{
		LinkView: view,
		OpenImage: func(ctx context.Context, imageID uuid.UUID) (*os.File, error) {
			return s.media.OpenRendition(ctx, link.OrgID, blobKeysByImageID[imageID], api.RenditionSizeReport)
		},
	}
	if link.LogoBlobKey != nil {
		reportView.OpenLogo = func(ctx context.Context) (*os.File, error) { return s.OpenLogo(ctx, link) }
	}
	return reportView
}

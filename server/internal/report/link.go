package report

import (
	"context"
	"io"
	"os"

	"github.com/google/uuid"

	"snaglens/server/api"
	"snaglens/server/internal/report/snaglist"
	"snaglens/server/internal/share"
)

// WriteLinkReport implements share.ReportBuilder. It reads nothing but view.
func (s *Service) WriteLinkReport(ctx context.Context, output io.Writer, view share.ReportView) error {
	list := &snaglist.List{
		OrganisationName: view.OrganisationName,
		Logo:             view.OpenLogo,
		Title:            view.ProjectName,
		Subtitle:         view.GalleryName,
		CreatedAt:        s.now().UTC(),
	}
	if view.Trade != "" {
		list.FilterDescription = "Snags for " + view.Trade
	}
	photoCountsByGalleryID := map[uuid.UUID]int{}
	for _, linkPhoto := range view.Photos {
		photoCountsByGalleryID[linkPhoto.GalleryID]++
		if len(linkPhoto.Pins) == 0 {
			continue
		}
		photo := snaglist.Photo{
			Number:  photoCountsByGalleryID[linkPhoto.GalleryID],
			TakenAt: linkPhoto.TakenAt,
			Image:   buildLinkImageSource(view, linkPhoto.ID),
			Strokes: linkPhoto.Strokes,
		}
		for _, pin := range linkPhoto.Pins {
			photo.Snags = append(photo.Snags, convertLinkPin(view, pin))
		}
		list.AddPhoto(snaglist.Gallery{ID: linkPhoto.GalleryID, ProjectName: view.ProjectName, Name: linkPhoto.GalleryName}, photo)
	}
	return s.writePDF(ctx, output, list, &progressCounter{})
}

func convertLinkPin(view share.ReportView, pin api.LinkPin) snaglist.Snag {
	snag := snaglist.Snag{
		Reference:      pin.SnagReference,
		PinNumber:      pin.Number,
		X:              pin.X,
		Y:              pin.Y,
		State:          pin.State,
		Title:          pin.Title,
		Room:           pin.Room,
		Trade:          pin.Trade,
		IsHighPriority: pin.Priority != nil && *pin.Priority == api.PriorityHigh,
		Notes:          pin.Comments,
	}
	if pin.DueDate != nil {
		snag.DueDate = &pin.DueDate.Time
	}
	if len(pin.FixPhotos) > 0 {
		snag.FixPhoto = buildLinkImageSource(view, pin.FixPhotos[len(pin.FixPhotos)-1].ID)
	}
	return snag
}

func buildLinkImageSource(view share.ReportView, imageID uuid.UUID) snaglist.ImageSource {
	return func(ctx context.Context) (*os.File, error) { return view.OpenImage(ctx, imageID) }
}

package share

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"

	"snaglens/server/api"
	"snaglens/server/internal/model"
)

// LoadView returns everything that link shows, with freshly signed image URLs.
func (s *Service) LoadView(ctx context.Context, link Link) (api.LinkView, error) {
	return s.loadView(ctx, link)
}

// LoadPhotoView is LoadView with the strokes, pin comments and fix photos of only photoID.
func (s *Service) LoadPhotoView(ctx context.Context, link Link, photoID uuid.UUID) (api.LinkView, error) {
	return s.loadView(ctx, link, func(query *gorm.DB) *gorm.DB { return query.Where("photos.id = ?", photoID) })
}

func (s *Service) loadView(ctx context.Context, link Link, detailScopes ...func(*gorm.DB) *gorm.DB) (api.LinkView, error) {
	db := s.db.WithContext(ctx)
	rows, err := loadRows(db, link)
	if err != nil {
		return api.LinkView{}, err
	}
	if err := rows.loadDetails(db, link, detailScopes...); err != nil {
		return api.LinkView{}, err
	}
	view := buildView(link, rows)
	if _, view.ListDigest, err = encodeSnapshot(view); err != nil {
		return api.LinkView{}, err
	}
	s.addURLs(&view, link)
	return view, nil
}

// buildView copies the allowed fields of link and rows. The photos keep the order of rows. The
// result has no URLs and no ListDigest.
func buildView(link Link, rows linkRows) api.LinkView {
	view := api.LinkView{
		OrganisationName: link.OrganisationName,
		ProjectName:      link.ProjectName,
		GalleryName:      link.GalleryName,
		AllowDownload:    link.AllowDownload,
		AllowFixReports:  link.AllowFixReports,
		AllowSignOff:     link.AllowSignOff,
		IsArchived:       link.IsArchived,
		UpdatedAt:        findLatestChange(rows),
		Photos:           make([]api.LinkPhoto, len(rows.photos)),
		Comments:         replaceNil(rows.comments),
		SignOffs:         replaceNil(rows.signOffs),
	}
	if link.Trade != nil {
		view.Trade = *link.Trade
	}

	pinsByPhotoID := buildPins(link, rows)
	strokesByPhotoID := map[uuid.UUID][]api.LinkStroke{}
	for _, stroke := range rows.strokes {
		strokesByPhotoID[stroke.PhotoID] = append(strokesByPhotoID[stroke.PhotoID],
			api.LinkStroke{Colour: stroke.Colour, Width: stroke.Width, Points: stroke.Points})
	}
	for index, photo := range rows.photos {
		view.Photos[index] = api.LinkPhoto{
			ID:          photo.ID,
			GalleryID:   photo.GalleryID,
			GalleryName: photo.GalleryName,
			Width:       photo.Width,
			Height:      photo.Height,
			TakenAt:     photo.TakenAt,
			Pins:        replaceNil(pinsByPhotoID[photo.ID]),
			Strokes:     replaceNil(strokesByPhotoID[photo.ID]),
		}
	}
	return view
}

// buildPins returns the pins by photo id.
func buildPins(link Link, rows linkRows) map[uuid.UUID][]api.LinkPin {
	commentsByPinID := map[uuid.UUID][]api.LinkComment{}
	for _, note := range rows.notes {
		commentsByPinID[note.PinID] = append(commentsByPinID[note.PinID], note.LinkComment)
	}
	fixPhotosByPinID := map[uuid.UUID][]api.LinkImage{}
	for _, fixPhoto := range rows.fixPhotos {
		fixPhotosByPinID[fixPhoto.PinID] = append(fixPhotosByPinID[fixPhoto.PinID], api.LinkImage{ID: fixPhoto.ID})
	}

	pinsByPhotoID := map[uuid.UUID][]api.LinkPin{}
	for _, row := range rows.pins {
		pin := api.LinkPin{
			ID:            row.ID,
			Number:        row.Number,
			SnagReference: model.FormatSnagReference(row.SnagNumber),
			X:             row.X,
			Y:             row.Y,
			Status:        row.Status,
			State:         row.State,
			Title:         row.Title,
			Room:          row.Room,
			Trade:         row.Trade,
			Comments:      replaceNil(commentsByPinID[row.ID]),
			FixPhotos:     replaceNil(fixPhotosByPinID[row.ID]),
		}
		if link.AllowFixReports {
			pin.Priority = &row.Priority
			if row.DueDate != nil {
				pin.DueDate = &types.Date{Time: *row.DueDate}
			}
		}
		pinsByPhotoID[row.PhotoID] = append(pinsByPhotoID[row.PhotoID], pin)
	}
	return pinsByPhotoID
}

// findLatestChange returns the time at which a photo or a pin last changed, or nil if there is none.
func findLatestChange(rows linkRows) *time.Time {
	var latest *time.Time
	keepIfLater := func(changedAt time.Time) {
		if latest == nil || changedAt.After(*latest) {
			latest = &changedAt
		}
	}
	for _, photo := range rows.photos {
		keepIfLater(photo.ChangedAt)
	}
	for _, pin := range rows.pins {
		keepIfLater(pin.ChangedAt)
	}
	return latest
}

func (s *Service) addURLs(view *api.LinkView, link Link) {
	if link.LogoBlobKey != nil {
		view.LogoURL = link.GetBasePath() + "/logo"
	}
	expiry := computeImageExpiry(s.now())
	for index := range view.Photos {
		photo := &view.Photos[index]
		image := s.buildImage(link, photo.ID, expiry)
		photo.ThumbnailURL, photo.DisplayURL = image.ThumbnailURL, image.DisplayURL
		if link.AllowDownload {
			photo.DownloadURL = link.GetBasePath() + "/photos/" + photo.ID.String() + "/download"
		}
		for _, pin := range photo.Pins {
			for fixPhotoIndex, fixPhoto := range pin.FixPhotos {
				pin.FixPhotos[fixPhotoIndex] = s.buildImage(link, fixPhoto.ID, expiry)
			}
		}
	}
}

// replaceNil makes a nil slice empty, which JSON encodes as [] and not as null.
func replaceNil[Item any](items []Item) []Item {
	if items == nil {
		return []Item{}
	}
	return items
}

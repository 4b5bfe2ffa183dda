package report

import (
	"context"
	"database/sql"
	"fmt"
	"os"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"snaglens/server/api"
	"snaglens/server/internal/model"
	"snaglens/server/internal/report/snaglist"
)

// LoadList reads the snags of request from one database snapshot. It does not authorise authorID.
func (s *Service) LoadList(ctx context.Context, orgID, authorID uuid.UUID, request api.ReportRequest) (*snaglist.List, error) {
	var reportScope scope
	var rows scopeRows
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if reportScope, err = resolveScope(tx, orgID, request); err != nil {
			return err
		}
		rows, err = loadRows(tx, reportScope, authorID)
		return err
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	if err != nil {
		return nil, err
	}

	list := &snaglist.List{
		OrganisationName: rows.organisation.Name,
		Logo:             s.buildImageSource(orgID, rows.organisation.LogoBlobKey),
		Subtitle:         reportScope.gallery.Name,
		AuthorName:       rows.author.DisplayName,
		HasInternalNotes: reportScope.includesInternalNotes(),
		CreatedAt:        s.now().In(reportScope.location),
	}
	list.Title, list.SiteReference = describeProjects(reportScope, rows.photos)
	if request.FilterDescription != nil {
		list.FilterDescription = *request.FilterDescription
	}
	s.addPhotos(list, orgID, rows)
	return list, nil
}

// buildImageSource returns the source of a blob's report rendition, or nil if blobKey is nil.
func (s *Service) buildImageSource(orgID uuid.UUID, blobKey *string) snaglist.ImageSource {
	if blobKey == nil {
		return nil
	}
	return func(ctx context.Context) (*os.File, error) {
		return s.media.OpenRendition(ctx, orgID, *blobKey, api.RenditionSizeReport)
	}
}

// describeProjects names the project of reportScope or, if it has none, those that photos are in.
func describeProjects(reportScope scope, photos []photoRow) (title, siteReference string) {
	projectIDs := map[uuid.UUID]bool{}
	for _, photo := range photos {
		projectIDs[photo.ProjectID] = true
	}
	switch {
	case len(projectIDs) > 1:
		return fmt.Sprintf("%d projects", len(projectIDs)), ""
	case len(projectIDs) == 1:
		return photos[0].ProjectName, photos[0].SiteRef
	case reportScope.project.Name == "":
		return "All projects", ""
	case reportScope.project.SiteRef == nil:
		return reportScope.project.Name, ""
	default:
		return reportScope.project.Name, *reportScope.project.SiteRef
	}
}

func (s *Service) addPhotos(list *snaglist.List, orgID uuid.UUID, rows scopeRows) {
	strokesByPhotoID := map[uuid.UUID][]api.LinkStroke{}
	for _, stroke := range rows.strokes {
		drawing := api.LinkStroke{Points: stroke.Points, Colour: stroke.Colour, Width: stroke.Width}
		strokesByPhotoID[stroke.PhotoID] = append(strokesByPhotoID[stroke.PhotoID], drawing)
	}
	snagsByPhotoID := s.buildSnags(orgID, rows)
	for _, photo := range rows.photos {
		if snags := snagsByPhotoID[photo.ID]; len(snags) > 0 {
			list.AddPhoto(snaglist.Gallery{ID: photo.GalleryID, ProjectName: photo.ProjectName, Name: photo.GalleryName}, snaglist.Photo{
				Number:  photo.Number,
				TakenAt: photo.TakenAt,
				Image:   s.buildImageSource(orgID, &photo.BlobKey),
				Strokes: strokesByPhotoID[photo.ID],
				Snags:   snags,
			})
		}
	}
}

// buildSnags returns the snags by photo id.
func (s *Service) buildSnags(orgID uuid.UUID, rows scopeRows) map[uuid.UUID][]snaglist.Snag {
	notesByPinID := map[uuid.UUID][]api.LinkComment{}
	for _, note := range rows.notes {
		notesByPinID[note.PinID] = append(notesByPinID[note.PinID], note.LinkComment)
	}
	snagsByPhotoID := map[uuid.UUID][]snaglist.Snag{}
	for _, pin := range rows.pins {
		snagsByPhotoID[pin.PhotoID] = append(snagsByPhotoID[pin.PhotoID], snaglist.Snag{
			Reference:      model.FormatSnagReference(pin.SnagNumber),
			PinNumber:      pin.Number,
			X:              pin.X,
			Y:              pin.Y,
			State:          pin.State,
			Title:          pin.Title,
			Room:           pin.Room,
			Trade:          pin.Trade,
			AssigneeName:   pin.AssigneeName,
			IsHighPriority: pin.Priority == api.PriorityHigh,
			DueDate:        pin.DueDate,
			CreatedAt:      new(pin.CreatedAt),
			CreatorName:    pin.CreatorName,
			ResolvedAt:     pin.ResolvedAt,
			ResolverName:   pin.ResolverName,
			FixPhoto:       s.buildImageSource(orgID, pin.FixPhotoKey),
			Notes:          notesByPinID[pin.ID],
		})
	}
	return snagsByPhotoID
}

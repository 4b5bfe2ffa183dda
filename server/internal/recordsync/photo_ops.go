package recordsync

import (
	"cmp"

	"snaglens/server/api"
	"snaglens/server/internal/apierror"
	"snaglens/server/internal/model"
	"snaglens/server/internal/policy"
)

func (b *batch) createPhoto(o *op) error {
	payload, err := decodePayload[api.PhotoCreate](o)
	if err != nil {
		return err
	}
	gallery, err := findParent(b, b.galleries, api.EntityGallery, payload.GalleryID, policy.EditContent)
	if err != nil {
		return err
	}
	blob, exists := b.blobsByKey[payload.BlobKey]
	if !exists {
		return errBlobMissing
	}
	if err := blob.ValidateImage(); err != nil {
		return rejectAsInvalid("%s", apierror.From(err).Message)
	}
	b.photos.insert(o.EntityID, &model.Photo{
		ProjectID: gallery.ProjectID,
		GalleryID: gallery.ID,
		BlobKey:   blob.Key,
		Width:     payload.Width,
		Height:    payload.Height,
		TakenAt:   normaliseTime(payload.TakenAt),
		Lat:       payload.Lat,
		Lng:       payload.Lng,
		CreatedBy: b.userID,
		UpdatedAt: b.capCreationTime(payload.UpdatedAt),
	})
	return nil
}

func (b *batch) updatePhoto(o *op, photo *model.Photo) error {
	payload, err := decodePayload[api.PhotoUpdate](o)
	if err != nil {
		return err
	}
	if err := b.authoriseEdit(photo); err != nil {
		return err
	}
	if payload.GalleryID != nil {
		gallery, err := findParent(b, b.galleries, api.EntityGallery, *payload.GalleryID, policy.EditContent)
		if err != nil {
			return err
		}
		if gallery.ProjectID != photo.ProjectID {
			return rejectAsInvalid("galleryId is not a gallery of the photo’s project.")
		}
	}
	if err := b.advanceUpdatedAt(&photo.UpdatedAt, payload.UpdatedAt); err != nil {
		return err
	}
	assignOptional(&photo.GalleryID, payload.GalleryID)
	photo.Lat = cmp.Or(payload.Lat, photo.Lat)
	photo.Lng = cmp.Or(payload.Lng, photo.Lng)
	b.photos.publishChange(photo.ID)
	return nil
}

func (b *batch) createStroke(o *op) error {
	payload, err := decodePayload[api.StrokeCreate](o)
	if err != nil {
		return err
	}
	photo, err := findParent(b, b.photos, api.EntityPhoto, payload.PhotoID, policy.EditContent)
	if err != nil {
		return err
	}
	b.strokes.insert(o.EntityID, &model.Stroke{
		PhotoID:      photo.ID,
		AuthorUserID: b.userID,
		Colour:       payload.Colour,
		Width:        payload.Width,
		Points:       payload.Points,
		CreatedAt:    b.capCreationTime(payload.CreatedAt),
	})
	return nil
}

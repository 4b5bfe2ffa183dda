package recordsync

import (
	"snaglens/server/api"
	"snaglens/server/internal/model"
	"snaglens/server/internal/policy"
)

func (b *batch) createProject(o *op) error {
	payload, err := decodePayload[api.ProjectCreate](o)
	if err != nil {
		return err
	}
	if err := b.authorise(policy.Request{Action: policy.EditContent}); err != nil {
		return err
	}
	b.projects.insert(o.EntityID, &model.Project{
		Name:      payload.Name,
		SiteRef:   payload.SiteRef,
		CreatedBy: b.userID,
		UpdatedAt: b.capCreationTime(payload.UpdatedAt),
	})
	return nil
}

func (b *batch) updateProject(o *op, project *model.Project) error {
	payload, err := decodePayload[api.ProjectUpdate](o)
	if err != nil {
		return err
	}
	if err := b.authoriseProjectUpdate(project, payload); err != nil {
		return err
	}
	if err := b.advanceUpdatedAt(&project.UpdatedAt, payload.UpdatedAt); err != nil {
		return err
	}
	assignOptional(&project.Name, payload.Name)
	assignNullable(&project.SiteRef, payload.SiteRef)
	if isTrue(payload.Archived) && !project.Archived {
		project.Archived, project.ArchivedAt = true, new(project.UpdatedAt)
	} else if isFalse(payload.Archived) {
		project.Archived, project.ArchivedAt = false, nil
	}
	b.projects.publishChange(project.ID)
	return nil
}

func (b *batch) authoriseProjectUpdate(project *model.Project, payload api.ProjectUpdate) error {
	if payload.Archived == nil {
		return b.authoriseEdit(project)
	}
	if err := b.authorise(policy.Request{Action: policy.ManageProject, IsArchived: project.Archived}); err != nil {
		return err
	}
	if hasOtherFields := payload.Name != nil || payload.SiteRef.IsSpecified(); hasOtherFields && *payload.Archived {
		return b.authoriseEdit(project)
	}
	return nil
}

func (b *batch) createGallery(o *op) error {
	payload, err := decodePayload[api.GalleryCreate](o)
	if err != nil {
		return err
	}
	project, err := findParent(b, b.projects, api.EntityProject, payload.ProjectID, policy.EditContent)
	if err != nil {
		return err
	}
	b.galleries.insert(o.EntityID, &model.Gallery{
		ProjectID: project.ID,
		Name:      payload.Name,
		CreatedBy: b.userID,
		UpdatedAt: b.capCreationTime(payload.UpdatedAt),
	})
	return nil
}

func (b *batch) updateGallery(o *op, gallery *model.Gallery) error {
	payload, err := decodePayload[api.GalleryUpdate](o)
	if err != nil {
		return err
	}
	if err := b.authoriseEdit(gallery); err != nil {
		return err
	}
	if coverPhotoID, hasCover := o.findID("coverPhotoId"); hasCover {
		photo, exists := b.photos.rowsByID[coverPhotoID]
		if !exists || photo.GalleryID != gallery.ID {
			return rejectAsInvalid("coverPhotoId is not a photo of this gallery.")
		}
		if photo.Deleted {
			return rejectAsGone(api.EntityPhoto)
		}
	}
	if err := b.advanceUpdatedAt(&gallery.UpdatedAt, payload.UpdatedAt); err != nil {
		return err
	}
	assignOptional(&gallery.Name, payload.Name)
	assignNullable(&gallery.CoverPhotoID, payload.CoverPhotoID)
	b.galleries.publishChange(gallery.ID)
	return nil
}

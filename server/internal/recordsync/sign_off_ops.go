package recordsync

import (
	"cmp"

	"snaglens/server/api"
	"snaglens/server/internal/mail"
	"snaglens/server/internal/model"
)

// purgedScopeName stands for the name of a deleted project or gallery whose content was purged.
const purgedScopeName = "Deleted"

// createSignOff accepts a deleted project or gallery: the signature was given before the device
// knew of the deletion, and cannot be taken again.
func (b *batch) createSignOff(o *op) error {
	payload, err := decodePayload[api.SignOffCreate](o)
	if err != nil {
		return err
	}
	project, err := findReferenced(b.projects, api.EntityProject, payload.ProjectID)
	if err != nil {
		return err
	}
	if err := b.authoriseEdit(project); err != nil {
		return err
	}
	scopeName := project.Name
	if payload.GalleryID != nil {
		gallery, exists := b.galleries.rowsByID[*payload.GalleryID]
		if !exists || gallery.ProjectID != project.ID {
			return errGalleryOutsideProject
		}
		scopeName = gallery.Name
	}
	if payload.SignerEmail != nil {
		address, isValid := mail.NormaliseAddress(*payload.SignerEmail)
		if !isValid {
			return rejectAsInvalid("signerEmail is not a valid e-mail address.")
		}
		payload.SignerEmail = &address
	}
	if _, exists := b.blobsByKey[payload.BlobKey]; !exists {
		return errBlobMissing
	}
	b.signOffs.insert(o.EntityID, &model.SignOff{
		ProjectID:        project.ID,
		GalleryID:        payload.GalleryID,
		ScopeName:        cmp.Or(scopeName, purgedScopeName),
		SignerName:       payload.SignerName,
		SignerCompany:    payload.SignerCompany,
		SignerEmail:      payload.SignerEmail,
		Signature:        payload.Signature,
		Declaration:      payload.Declaration,
		ResolvedCount:    payload.ResolvedCount,
		OutstandingCount: payload.OutstandingCount,
		Method:           api.SignOffMethodInPerson,
		CreatedBy:        &b.userID,
		SnapshotBlobKey:  payload.BlobKey,
		CreatedAt:        b.capCreationTime(payload.CreatedAt),
		ReceivedAt:       b.tx.Now,
	})
	b.newSignOffIDs = append(b.newSignOffIDs, o.EntityID)
	return nil
}

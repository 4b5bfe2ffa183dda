package recordsync

import (
	"fmt"
	"slices"

	"github.com/google/uuid"

	"snaglens/server/api"
	"snaglens/server/internal/model"
)

// referenceFields maps each payload field that holds a record id to that record's entity.
var referenceFields = map[string]api.Entity{
	"projectId":    api.EntityProject,
	"galleryId":    api.EntityGallery,
	"photoId":      api.EntityPhoto,
	"coverPhotoId": api.EntityPhoto,
	"pinId":        api.EntityPin,
}

// load reads everything that applying ops requires.
func (b *batch) load(ops []*op) error {
	if err := useCachedIndexPlans(b.tx.DB); err != nil {
		return err
	}
	for _, loadStep := range []func([]*op) error{b.loadAppliedOpIDs, b.loadChildren, b.loadRows, b.loadBlobs, b.loadAssignees} {
		if err := loadStep(ops); err != nil {
			return err
		}
	}
	return nil
}

func (b *batch) loadAppliedOpIDs(ops []*op) error {
	opIDs := make([]uuid.UUID, len(ops))
	for index, o := range ops {
		opIDs[index] = o.ID
	}
	var appliedIDs []uuid.UUID
	err := b.tx.Model(&model.AppliedOp{}).
		Where("id = ANY(?) AND org_id = ? AND user_id = ?", bindIDs(opIDs), b.tx.OrgID, b.userID).
		Pluck("id", &appliedIDs).Error
	if err != nil {
		return fmt.Errorf("load applied ops: %w", err)
	}
	for _, id := range appliedIDs {
		b.appliedOpIDs[id] = true
	}
	return nil
}

// loadChildren loads the links that a gallery's deletion revokes and the attachments that count
// towards a pin's limit.
func (b *batch) loadChildren(ops []*op) error {
	var deletedGalleryIDs, attachmentPinIDs []uuid.UUID
	for _, o := range ops {
		if o.Entity == api.EntityGallery && o.Op == api.OpTypeDelete {
			deletedGalleryIDs = append(deletedGalleryIDs, o.EntityID)
		}
		if o.Entity != api.EntityAttachment {
			continue
		}
		if pinID, ok := o.findID("pinId"); ok {
			attachmentPinIDs = append(attachmentPinIDs, pinID)
		}
	}
	if _, err := b.shareLinks.loadByColumn("gallery_id", deletedGalleryIDs); err != nil {
		return err
	}
	_, err := b.attachments.loadByColumn("pin_id", attachmentPinIDs)
	return err
}

// loadRows loads the records that ops name, and their ancestors.
func (b *batch) loadRows(ops []*op) error {
	for _, o := range ops {
		b.hasDeletes = b.hasDeletes || o.Op == api.OpTypeDelete
		b.caches[o.Entity].request(o.EntityID)
		for field, entity := range referenceFields {
			if id, ok := o.findID(field); ok {
				b.caches[entity].request(id)
			}
		}
	}
	for _, entity := range slices.Backward(parentFirstEntities) {
		rows, err := b.caches[entity].loadRequested()
		if err != nil {
			return err
		}
		for _, loaded := range rows {
			if cache, id := b.getAncestorKey(loaded); cache != nil {
				cache.request(id)
			}
		}
	}
	return nil
}

func (b *batch) loadBlobs(ops []*op) error {
	var keys []string
	for _, o := range ops {
		if key, ok := o.fields["blobKey"].(string); ok && o.parseError == nil {
			keys = append(keys, key)
		}
	}
	if len(keys) == 0 {
		return nil
	}
	var blobs []model.Blob
	if err := b.tx.Where("key = ANY(?) AND org_id = ?", bindArray(keys), b.tx.OrgID).Find(&blobs).Error; err != nil {
		return fmt.Errorf("load blobs: %w", err)
	}
	for _, blob := range blobs {
		b.blobsByKey[blob.Key] = blob
	}
	return nil
}

// loadAssignees includes former members, so that an edit made offline is not rejected because its
// assignee has left since.
func (b *batch) loadAssignees(ops []*op) error {
	if !slices.ContainsFunc(ops, func(o *op) bool { return o.fields["assigneeUserId"] != nil }) {
		return nil
	}
	err := b.tx.Model(&model.Membership{}).
		Where("org_id = ? AND user_id IS NOT NULL", b.tx.OrgID).
		Pluck("user_id", &b.assignableIDs).Error
	if err != nil {
		return fmt.Errorf("load assignees: %w", err)
	}
	return nil
}

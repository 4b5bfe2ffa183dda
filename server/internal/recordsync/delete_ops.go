package recordsync

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"snaglens/server/api"
	"snaglens/server/internal/model"
	"snaglens/server/internal/policy"
)

// deletedContentRetention is how long a deleted record keeps its content.
const deletedContentRetention = 30 * 24 * time.Hour

var deletableEntities = []api.Entity{
	api.EntityProject, api.EntityGallery, api.EntityPhoto, api.EntityPin, api.EntityAttachment, api.EntityStroke,
}

// cascadeSteps lists, parents first, the tables whose rows are deleted with their parent.
var cascadeSteps = []struct {
	parent              api.Entity
	table, parentColumn string
	// entity is set if the table's rows have children of their own.
	entity           api.Entity
	otherAssignments string
}{
	{parent: api.EntityProject, table: "galleries", parentColumn: "project_id", entity: api.EntityGallery},
	{parent: api.EntityProject, table: "share_links", parentColumn: "project_id", entity: api.EntityShareLink, otherAssignments: ", revoked = true"},
	{parent: api.EntityShareLink, table: "gallery_comments", parentColumn: "share_link_id"},
	{parent: api.EntityGallery, table: "photos", parentColumn: "gallery_id", entity: api.EntityPhoto},
	{parent: api.EntityPhoto, table: "strokes", parentColumn: "photo_id"},
	{parent: api.EntityPhoto, table: "pins", parentColumn: "photo_id", entity: api.EntityPin},
	{parent: api.EntityPin, table: "pin_tasks", parentColumn: "id"},
	{parent: api.EntityPin, table: "pin_events", parentColumn: "pin_id"},
	{parent: api.EntityPin, table: "pin_notes", parentColumn: "pin_id"},
	{parent: api.EntityPin, table: "attachments", parentColumn: "pin_id"},
}

// deleteRecord marks stored as deleted. It succeeds without a change if stored is nil or already
// deleted.
func (b *batch) deleteRecord(o *op, stored row) error {
	if !slices.Contains(deletableEntities, o.Entity) {
		return rejectAsInvalid("entity %s cannot be deleted.", o.Entity)
	}
	if stored == nil || stored.GetRecord().Deleted {
		return nil
	}
	// A row whose ancestor this batch has deleted needs no further authorisation.
	if !b.isDeleted(stored) {
		if err := b.authoriseDelete(stored); err != nil {
			return err
		}
	}
	record := stored.GetRecord()
	record.Deleted, record.PurgeAt = true, new(b.getPurgeTime())
	b.caches[o.Entity].publishChange(record.ID)
	b.deletedIDs[o.Entity] = append(b.deletedIDs[o.Entity], record.ID)
	if o.Entity == api.EntityGallery {
		b.revokeGalleryLinks(record.ID)
	}
	return nil
}

func (b *batch) authoriseDelete(stored row) error {
	request := policy.Request{Action: policy.DeleteContent, IsArchived: b.isArchived(stored)}
	switch stored := stored.(type) {
	case *model.Project:
		request.Action = policy.ManageProject
	case *model.Gallery:
		return b.authoriseContainerDelete(request, "gallery_id", stored.ID)
	case *model.Photo:
		return b.authoriseContainerDelete(request, "id", stored.ID)
	case *model.Pin:
		request.IsOwnWork = stored.CreatedBy == b.userID
	case *model.Attachment:
		request.IsOwnWork = b.isUser(stored.CreatedBy)
	case *model.Stroke:
		request.Action, request.IsOwnWork = policy.DeleteStroke, stored.AuthorUserID == b.userID
	}
	return b.authorise(request)
}

// authoriseContainerDelete queries the authors inside a gallery or photo only if the role depends
// on them.
func (b *batch) authoriseContainerDelete(request policy.Request, photoColumn string, id uuid.UUID) error {
	if b.authorise(request) == nil {
		return nil
	}
	var err error
	if request.IsOwnWork, err = b.containsOnlyOwnWork(photoColumn, id); err != nil {
		return err
	}
	return b.authorise(request)
}

// containsOnlyOwnWork reports whether the user created every live photo whose photoColumn is id,
// and every live pin on those photos.
func (b *batch) containsOnlyOwnWork(photoColumn string, id uuid.UUID) (bool, error) {
	// An earlier op of the batch may have moved a photo.
	if err := b.flushRows(); err != nil {
		return false, err
	}
	var hasOtherWork bool
	err := b.tx.Raw(`
		SELECT EXISTS (
			SELECT FROM photos
			WHERE `+photoColumn+` = ? AND `+inOrganisationSQL+` AND NOT deleted AND (created_by <> ? OR EXISTS (
				SELECT FROM pins
				WHERE pins.photo_id = photos.id AND `+inOrganisationSQL+` AND NOT pins.deleted AND pins.created_by <> ?
			))
		)`, id, b.tx.OrgID, b.userID, b.tx.OrgID, b.userID).Row().Scan(&hasOtherWork)
	if err != nil {
		return false, fmt.Errorf("check authors under %s: %w", id, err)
	}
	return !hasOtherWork, nil
}

// revokeGalleryLinks keeps the links themselves, because notes on photos that were moved out of
// the gallery still refer to them.
func (b *batch) revokeGalleryLinks(galleryID uuid.UUID) {
	for _, link := range b.shareLinks.rowsByID {
		if link.GalleryID != nil && *link.GalleryID == galleryID {
			b.revokeLink(link)
		}
	}
}

// cascadeDeletes marks the descendants of the rows that the batch deleted. They keep their
// serverChangedAt, because devices cascade locally.
func (b *batch) cascadeDeletes() error {
	for _, step := range cascadeSteps {
		parentIDs := b.deletedIDs[step.parent]
		if len(parentIDs) == 0 {
			continue
		}
		statement := fmt.Sprintf(`UPDATE %s SET deleted = true, purge_at = ?%s WHERE %s = ANY(?) AND %s AND NOT deleted RETURNING id`,
			step.table, step.otherAssignments, step.parentColumn, inOrganisationSQL)
		var childIDs []uuid.UUID
		if err := b.tx.Raw(statement, b.getPurgeTime(), bindIDs(parentIDs), b.tx.OrgID).Scan(&childIDs).Error; err != nil {
			return fmt.Errorf("cascade delete to %s: %w", step.table, err)
		}
		if step.entity != "" {
			b.deletedIDs[step.entity] = append(b.deletedIDs[step.entity], childIDs...)
		}
	}
	return nil
}

func (b *batch) getPurgeTime() time.Time {
	return b.tx.Now.Add(deletedContentRetention)
}

package recordsync

import (
	"github.com/google/uuid"

	"snaglens/server/api"
	"snaglens/server/internal/apierror"
	"snaglens/server/internal/model"
	"snaglens/server/internal/policy"
)

// getAncestorKey locates the next row on the path from child to its project. The cache is nil for
// a project and for a sign-off, which outlives its project.
func (b *batch) getAncestorKey(child row) (untypedCache, uuid.UUID) {
	switch child := child.(type) {
	case *model.Gallery:
		return b.projects, child.ProjectID
	case *model.Photo:
		return b.galleries, child.GalleryID
	case *model.Pin:
		// Earlier deletes have already marked the pin, so its photo and gallery matter only if this
		// batch may delete them.
		if b.hasDeletes {
			return b.photos, child.PhotoID
		}
		return b.projects, child.ProjectID
	case *model.PinTask:
		return b.pins, child.ID
	case *model.PinNote:
		return b.pins, child.PinID
	case *model.Attachment:
		return b.pins, child.PinID
	case *model.Stroke:
		return b.photos, child.PhotoID
	case *model.ShareLink:
		return b.projects, child.ProjectID
	default:
		return nil, uuid.Nil
	}
}

func (b *batch) findAncestor(child row) (row, bool) {
	cache, id := b.getAncestorKey(child)
	if cache == nil {
		return nil, false
	}
	return cache.find(id)
}

// isDeleted also sees the deletes of this batch, which have not cascaded yet.
func (b *batch) isDeleted(target row) bool {
	if target.GetRecord().Deleted {
		return true
	}
	ancestor, exists := b.findAncestor(target)
	return exists && b.isDeleted(ancestor)
}

func (b *batch) isArchived(target row) bool {
	if project, isProject := target.(*model.Project); isProject {
		return project.Archived
	}
	ancestor, exists := b.findAncestor(target)
	return exists && b.isArchived(ancestor)
}

// findReferenced returns the record, deleted or not, that the payload field "<entity>Id" names.
func findReferenced[Row row](cache *rowCache[Row], entity api.Entity, id uuid.UUID) (Row, error) {
	referenced, exists := cache.rowsByID[id]
	if !exists {
		return referenced, rejectAsInvalid("%sId is not a %s of this organisation.", entity, entityNouns[entity])
	}
	return referenced, nil
}

// findParent is findReferenced for a record under which the user is about to perform action. The
// record must not be deleted.
func findParent[Row row](b *batch, cache *rowCache[Row], entity api.Entity, id uuid.UUID, action policy.Action) (Row, error) {
	parent, err := findReferenced(cache, entity, id)
	if err != nil {
		return parent, err
	}
	if b.isDeleted(parent) {
		return parent, rejectAsGone(entity)
	}
	return parent, b.authorise(policy.Request{Action: action, IsArchived: b.isArchived(parent)})
}

// authorise evaluates request with the user's role.
func (b *batch) authorise(request policy.Request) error {
	request.Role = b.role
	if err := policy.Authorise(request); err != nil {
		return &rejection{api.OpStatusForbidden, apierror.From(err).Message}
	}
	return nil
}

func (b *batch) authoriseEdit(target row) error {
	return b.authorise(policy.Request{Action: policy.EditContent, IsArchived: b.isArchived(target)})
}

func (b *batch) isUser(userID *uuid.UUID) bool {
	return userID != nil && *userID == b.userID
}

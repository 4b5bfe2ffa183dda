package recordsync

import (
	"errors"
	"fmt"

	"github.com/google/uuid"

	"snaglens/server/api"
	"snaglens/server/internal/database"
	"snaglens/server/internal/model"
)

// parentFirstEntities lists each entity after the entities that its table references.
var parentFirstEntities = []api.Entity{
	api.EntityProject, api.EntityGallery, api.EntityPhoto, api.EntityPin, api.EntityPinTask,
	api.EntityPinNote, api.EntityAttachment, api.EntityStroke, api.EntityShareLink, api.EntitySignOff,
}

// batch is the unit of work of one push transaction. It loads the rows that its ops refer to,
// applies the ops to them in memory and saves the changed rows, so the number of statements does
// not depend on the number of ops, except in containsOnlyOwnWork.
type batch struct {
	tx        *database.OrgTx
	userID    uuid.UUID
	role      api.Role
	presenter presenter

	projects    *rowCache[*model.Project]
	galleries   *rowCache[*model.Gallery]
	photos      *rowCache[*model.Photo]
	pins        *rowCache[*model.Pin]
	pinTasks    *rowCache[*model.PinTask]
	pinEvents   *rowCache[*model.PinEvent]
	pinNotes    *rowCache[*model.PinNote]
	attachments *rowCache[*model.Attachment]
	strokes     *rowCache[*model.Stroke]
	shareLinks  *rowCache[*model.ShareLink]
	signOffs    *rowCache[*model.SignOff]
	caches      map[api.Entity]untypedCache

	hasDeletes      bool
	blobsByKey      map[string]model.Blob
	assignableIDs   []uuid.UUID
	appliedOpIDs    map[uuid.UUID]bool
	newAppliedOpIDs []uuid.UUID
	newSignOffIDs   []uuid.UUID
	deletedIDs      map[api.Entity][]uuid.UUID
}

func newBatch(tx *database.OrgTx, userID uuid.UUID, role api.Role, presenter presenter) *batch {
	b := &batch{
		tx: tx, userID: userID, role: role, presenter: presenter,
		projects:     newRowCache[*model.Project](tx),
		galleries:    newRowCache[*model.Gallery](tx),
		photos:       newRowCache[*model.Photo](tx),
		pins:         newRowCache[*model.Pin](tx),
		pinTasks:     newRowCache[*model.PinTask](tx),
		pinEvents:    newRowCache[*model.PinEvent](tx),
		pinNotes:     newRowCache[*model.PinNote](tx),
		attachments:  newRowCache[*model.Attachment](tx),
		strokes:      newRowCache[*model.Stroke](tx),
		shareLinks:   newRowCache[*model.ShareLink](tx),
		signOffs:     newRowCache[*model.SignOff](tx),
		blobsByKey:   map[string]model.Blob{},
		appliedOpIDs: map[uuid.UUID]bool{},
		deletedIDs:   map[api.Entity][]uuid.UUID{},
	}
	b.caches = map[api.Entity]untypedCache{
		api.EntityProject:    b.projects,
		api.EntityGallery:    b.galleries,
		api.EntityPhoto:      b.photos,
		api.EntityPin:        b.pins,
		api.EntityPinTask:    b.pinTasks,
		api.EntityPinNote:    b.pinNotes,
		api.EntityAttachment: b.attachments,
		api.EntityStroke:     b.strokes,
		api.EntityShareLink:  b.shareLinks,
		api.EntitySignOff:    b.signOffs,
	}
	return b
}

// applyOps applies ops in memory until one halts the batch.
func (b *batch) applyOps(ops []*op) (opResults, error) {
	results := opResults{items: make([]api.OpResult, 0, len(ops))}
	for _, o := range ops {
		result := api.OpResult{OpID: o.ID, Status: api.OpStatusApplied}
		err := b.applyOp(o)
		if rejected, ok := errors.AsType[*rejection](err); ok {
			result.Status, result.Message = rejected.status, new(rejected.message)
		} else if err != nil {
			return opResults{}, err
		}

		stored, exists := b.caches[o.Entity].find(o.EntityID)
		if exists && (result.Status == api.OpStatusApplied || result.Status == api.OpStatusSuperseded) {
			result.Record = b.presenter.presentRow(stored)
		}
		results.items = append(results.items, result)
		if isFailedCreate := err != nil && !exists && o.Op == api.OpTypeUpsert; isFailedCreate {
			results.isHalted = true
			break
		}
	}
	return results, nil
}

func (b *batch) applyOp(o *op) error {
	if b.appliedOpIDs[o.ID] {
		return nil
	}
	stored, exists := b.caches[o.Entity].find(o.EntityID)
	var err error
	switch {
	case o.Op == api.OpTypeDelete:
		err = b.deleteRecord(o, stored)
	case !exists:
		err = b.createRecord(o)
	case b.isDeleted(stored):
		err = rejectAsGone(o.Entity)
	default:
		err = b.updateRecord(o, stored)
	}
	if err == nil {
		b.appliedOpIDs[o.ID] = true
		b.newAppliedOpIDs = append(b.newAppliedOpIDs, o.ID)
	}
	return err
}

func (b *batch) createRecord(o *op) error {
	switch o.Entity {
	case api.EntityProject:
		return b.createProject(o)
	case api.EntityGallery:
		return b.createGallery(o)
	case api.EntityPhoto:
		return b.createPhoto(o)
	case api.EntityPin:
		return b.createPin(o)
	case api.EntityPinNote:
		return b.createPinNote(o)
	case api.EntityAttachment:
		return b.createAttachment(o)
	case api.EntityStroke:
		return b.createStroke(o)
	case api.EntityShareLink:
		return b.createShareLink(o)
	case api.EntitySignOff:
		return b.createSignOff(o)
	default:
		return rejectAsInvalid("entityId is not a %s of this organisation.", entityNouns[o.Entity])
	}
}

func (b *batch) updateRecord(o *op, stored row) error {
	switch stored := stored.(type) {
	case *model.Project:
		return b.updateProject(o, stored)
	case *model.Gallery:
		return b.updateGallery(o, stored)
	case *model.Photo:
		return b.updatePhoto(o, stored)
	case *model.Pin:
		return b.updatePin(o, stored)
	case *model.PinTask:
		return b.updatePinTask(o, stored)
	case *model.PinNote:
		return b.updatePinNote(o, stored)
	case *model.ShareLink:
		return b.updateShareLink(o, stored)
	default:
		return rejectAsInvalid("entityId is an existing %s, which cannot be edited.", entityNouns[o.Entity])
	}
}

// flushRows writes the rows changed so far.
func (b *batch) flushRows() error {
	for _, entity := range parentFirstEntities {
		if err := b.caches[entity].flush(); err != nil {
			return err
		}
	}
	return b.pinEvents.flush()
}

func (b *batch) save() error {
	if len(b.newAppliedOpIDs) == 0 {
		return nil
	}
	if err := b.flushRows(); err != nil {
		return err
	}
	if err := b.cascadeDeletes(); err != nil {
		return err
	}
	err := b.tx.Exec(`INSERT INTO applied_ops (id, org_id, user_id, applied_at) SELECT unnest(?::uuid[]), ?, ?, ?`,
		bindIDs(b.newAppliedOpIDs), b.tx.OrgID, b.userID, b.tx.Now).Error
	if err != nil {
		return fmt.Errorf("record applied ops: %w", err)
	}
	return nil
}

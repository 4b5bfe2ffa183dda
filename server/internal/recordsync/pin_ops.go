package recordsync

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"snaglens/server/api"
	"snaglens/server/internal/model"
	"snaglens/server/internal/policy"
)

func (b *batch) createPin(o *op) error {
	payload, err := decodePayload[api.PinCreate](o)
	if err != nil {
		return err
	}
	photo, err := findParent(b, b.photos, api.EntityPhoto, payload.PhotoID, policy.EditContent)
	if err != nil {
		return err
	}
	photo.LastPinNumber++
	b.photos.publishChange(photo.ID)
	project := b.projects.rowsByID[photo.ProjectID]
	project.LastSnagNumber++
	b.projects.markDirty(project.ID)

	createdAt := b.capCreationTime(payload.UpdatedAt)
	b.pins.insert(o.EntityID, &model.Pin{
		ProjectID:  project.ID,
		PhotoID:    photo.ID,
		Number:     photo.LastPinNumber,
		SnagNumber: project.LastSnagNumber,
		X:          payload.X,
		Y:          payload.Y,
		Status:     api.PinStatusOpen,
		CreatedBy:  b.userID,
		CreatedAt:  createdAt,
		UpdatedAt:  createdAt,
	})
	// The epoch loses to every edit, including details typed offline before the pin was synced.
	b.pinTasks.insert(o.EntityID, &model.PinTask{Priority: api.PriorityNormal, UpdatedAt: time.Unix(0, 0).UTC()})
	b.addPinEvent(model.PinEvent{PinID: o.EntityID, Type: api.PinEventTypeCreated, CreatedAt: createdAt})
	return nil
}

func (b *batch) updatePin(o *op, pin *model.Pin) error {
	payload, err := decodePayload[api.PinUpdate](o)
	if err != nil {
		return err
	}
	if err := b.authoriseEdit(pin); err != nil {
		return err
	}
	if err := b.advanceUpdatedAt(&pin.UpdatedAt, payload.UpdatedAt); err != nil {
		return err
	}
	assignOptional(&pin.X, payload.X)
	assignOptional(&pin.Y, payload.Y)
	if payload.Status != nil && *payload.Status != pin.Status {
		b.changePinStatus(pin, *payload.Status)
	}
	b.pins.publishChange(pin.ID)
	return nil
}

func (b *batch) changePinStatus(pin *model.Pin, status api.PinStatus) {
	eventType := api.PinEventTypeReopened
	pin.Status, pin.ResolvedBy, pin.ResolvedAt = status, nil, nil
	if status == api.PinStatusResolved {
		eventType = api.PinEventTypeResolved
		pin.ResolvedBy, pin.ResolvedAt = &b.userID, new(pin.UpdatedAt)
	}
	b.addPinEvent(model.PinEvent{PinID: pin.ID, Type: eventType, CreatedAt: pin.UpdatedAt})
}

func (b *batch) updatePinTask(o *op, task *model.PinTask) error {
	payload, err := decodePayload[api.PinTaskUpdate](o)
	if err != nil {
		return err
	}
	if err := b.authoriseEdit(task); err != nil {
		return err
	}
	if assigneeID, ok := o.findID("assigneeUserId"); ok && !slices.Contains(b.assignableIDs, assigneeID) {
		return rejectAsInvalid("assigneeUserId is not a member of this organisation.")
	}
	if err := b.advanceUpdatedAt(&task.UpdatedAt, payload.UpdatedAt); err != nil {
		return err
	}
	previous := *task
	assignNullable(&task.Title, payload.Title)
	assignNullable(&task.Room, payload.Room)
	assignNullable(&task.Trade, payload.Trade)
	task.TradeKey = model.FoldTrade(task.Trade)
	assignNullable(&task.AssigneeUserID, payload.AssigneeUserID)
	assignOptional(&task.Priority, payload.Priority)
	if payload.DueDate.IsNull() {
		task.DueDate = nil
	} else if payload.DueDate.IsSpecified() {
		task.DueDate = new(payload.DueDate.MustGet().Time)
	}
	b.pinTasks.publishChange(task.ID)
	b.recordAssignment(&previous, task)
	return nil
}

// recordAssignment adds an event if task has a new assignee or trade. Clearing one is not an
// assignment.
func (b *batch) recordAssignment(previous, task *model.PinTask) {
	event := model.PinEvent{PinID: task.ID, Type: api.PinEventTypeAssigned, CreatedAt: task.UpdatedAt}
	if isNewValue(previous.AssigneeUserID, task.AssigneeUserID) {
		event.AssigneeUserID = task.AssigneeUserID
	}
	if isNewValue(previous.TradeKey, task.TradeKey) {
		event.Trade = task.Trade
	}
	if event.AssigneeUserID != nil || event.Trade != nil {
		b.addPinEvent(event)
	}
}

func isNewValue[Value comparable](previous, current *Value) bool {
	return current != nil && (previous == nil || *previous != *current)
}

// addPinEvent stores event with the user as its actor.
func (b *batch) addPinEvent(event model.PinEvent) {
	event.ActorUserID = &b.userID
	b.pinEvents.insert(uuid.New(), &event)
}

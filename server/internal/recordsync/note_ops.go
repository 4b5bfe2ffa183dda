package recordsync

import (
	"github.com/google/uuid"

	"snaglens/server/api"
	"snaglens/server/internal/model"
	"snaglens/server/internal/policy"
)

// maxAttachmentsPerPin does not count the fix photos sent through links.
const maxAttachmentsPerPin = 10

func (b *batch) createPinNote(o *op) error {
	payload, err := decodePayload[api.PinNoteCreate](o)
	if err != nil {
		return err
	}
	action := policy.AddNote
	if isTrue(payload.RejectsFix) {
		action = policy.EditContent
	}
	pin, err := findParent(b, b.pins, api.EntityPin, payload.PinID, action)
	if err != nil {
		return err
	}
	note := &model.PinNote{
		PinID:        pin.ID,
		Text:         payload.Text,
		Source:       api.NoteSourceTeam,
		AuthorUserID: &b.userID,
		IsShared:     isTrue(payload.IsShared),
		RejectsFix:   isTrue(payload.RejectsFix),
		CreatedAt:    b.capCreationTime(payload.CreatedAt),
	}
	b.pinNotes.insert(o.EntityID, note)
	if note.RejectsFix {
		b.addPinEvent(model.PinEvent{
			PinID:     pin.ID,
			Type:      api.PinEventTypeFixRejected,
			Excerpt:   model.BuildExcerpt(note.Text),
			CreatedAt: note.CreatedAt,
		})
	}
	return nil
}

func (b *batch) updatePinNote(o *op, note *model.PinNote) error {
	payload, err := decodePayload[api.PinNoteUpdate](o)
	if err != nil {
		return err
	}
	request := policy.Request{Action: policy.UnshareNote, IsOwnWork: b.isUser(note.AuthorUserID), IsArchived: b.isArchived(note)}
	if err := b.authorise(request); err != nil {
		return err
	}
	note.IsShared = payload.IsShared
	b.pinNotes.publishChange(note.ID)
	return nil
}

func (b *batch) createAttachment(o *op) error {
	payload, err := decodePayload[api.AttachmentCreate](o)
	if err != nil {
		return err
	}
	pin, err := findParent(b, b.pins, api.EntityPin, payload.PinID, policy.EditContent)
	if err != nil {
		return err
	}
	if b.countAttachedFiles(pin.ID) >= maxAttachmentsPerPin {
		return rejectAsInvalid("A pin can have at most %d attachments.", maxAttachmentsPerPin)
	}
	blob, exists := b.blobsByKey[payload.BlobKey]
	if !exists {
		return errBlobMissing
	}
	b.attachments.insert(o.EntityID, &model.Attachment{
		PinID:     pin.ID,
		FileName:  payload.FileName,
		MimeType:  payload.MimeType,
		SizeBytes: blob.SizeBytes,
		BlobKey:   blob.Key,
		Purpose:   api.AttachmentPurposeFile,
		CreatedBy: &b.userID,
		CreatedAt: b.capCreationTime(payload.CreatedAt),
	})
	return nil
}

func (b *batch) countAttachedFiles(pinID uuid.UUID) int {
	fileCount := 0
	for _, attachment := range b.attachments.rowsByID {
		if attachment.PinID == pinID && attachment.Purpose == api.AttachmentPurposeFile && !attachment.Deleted {
			fileCount++
		}
	}
	return fileCount
}

package recordsync

import (
	"snaglens/server/api"
	"snaglens/server/internal/model"
)

func presentProject(project *model.Project, cursor api.ChangeCursor) *api.Project {
	return &api.Project{
		ID:              project.ID,
		OrgID:           project.OrgID,
		Name:            project.Name,
		SiteRef:         project.SiteRef,
		Archived:        project.Archived,
		ArchivedAt:      project.ArchivedAt,
		CreatedBy:       project.CreatedBy,
		UpdatedAt:       project.UpdatedAt,
		ServerChangedAt: cursor,
	}
}

func presentGallery(gallery *model.Gallery, cursor api.ChangeCursor) *api.Gallery {
	return &api.Gallery{
		ID:              gallery.ID,
		ProjectID:       gallery.ProjectID,
		Name:            gallery.Name,
		CoverPhotoID:    gallery.CoverPhotoID,
		CreatedBy:       gallery.CreatedBy,
		UpdatedAt:       gallery.UpdatedAt,
		ServerChangedAt: cursor,
	}
}

func presentPhoto(photo *model.Photo, cursor api.ChangeCursor) *api.Photo {
	return &api.Photo{
		ID:              photo.ID,
		GalleryID:       photo.GalleryID,
		BlobKey:         photo.BlobKey,
		Width:           photo.Width,
		Height:          photo.Height,
		TakenAt:         photo.TakenAt,
		Lat:             photo.Lat,
		Lng:             photo.Lng,
		LastPinNumber:   photo.LastPinNumber,
		CreatedBy:       photo.CreatedBy,
		UpdatedAt:       photo.UpdatedAt,
		ServerChangedAt: cursor,
	}
}

func presentPin(pin *model.Pin, cursor api.ChangeCursor) *api.Pin {
	return &api.Pin{
		ID:              pin.ID,
		PhotoID:         pin.PhotoID,
		Number:          pin.Number,
		SnagReference:   model.FormatSnagReference(pin.SnagNumber),
		X:               pin.X,
		Y:               pin.Y,
		Status:          pin.Status,
		ResolvedBy:      pin.ResolvedBy,
		ResolvedAt:      pin.ResolvedAt,
		CreatedBy:       pin.CreatedBy,
		CreatedAt:       pin.CreatedAt,
		UpdatedAt:       pin.UpdatedAt,
		ServerChangedAt: cursor,
	}
}

func presentPinTask(task *model.PinTask, cursor api.ChangeCursor) *api.PinTask {
	var dueDate *api.CalendarDate
	if task.DueDate != nil {
		dueDate = &api.CalendarDate{Time: *task.DueDate}
	}
	return &api.PinTask{
		ID:              task.ID,
		Title:           task.Title,
		Room:            task.Room,
		Trade:           task.Trade,
		AssigneeUserID:  task.AssigneeUserID,
		DueDate:         dueDate,
		Priority:        task.Priority,
		UpdatedAt:       task.UpdatedAt,
		ServerChangedAt: cursor,
	}
}

func presentPinEvent(event *model.PinEvent, cursor api.ChangeCursor) *api.PinEvent {
	return &api.PinEvent{
		ID:              event.ID,
		PinID:           event.PinID,
		Type:            event.Type,
		ActorUserID:     event.ActorUserID,
		ClientName:      event.ClientName,
		ShareLinkID:     event.ShareLinkID,
		AssigneeUserID:  event.AssigneeUserID,
		Trade:           event.Trade,
		Excerpt:         event.Excerpt,
		CreatedAt:       event.CreatedAt,
		ServerChangedAt: cursor,
	}
}

func presentPinNote(note *model.PinNote, cursor api.ChangeCursor) *api.PinNote {
	return &api.PinNote{
		ID:              note.ID,
		PinID:           note.PinID,
		Text:            note.Text,
		Source:          note.Source,
		AuthorUserID:    note.AuthorUserID,
		ClientName:      note.ClientName,
		ShareLinkID:     note.ShareLinkID,
		IsShared:        note.IsShared,
		ReportsFix:      note.ReportsFix,
		RejectsFix:      note.RejectsFix,
		CreatedAt:       note.CreatedAt,
		ServerChangedAt: cursor,
	}
}

func presentAttachment(attachment *model.Attachment, cursor api.ChangeCursor) *api.Attachment {
	return &api.Attachment{
		ID:              attachment.ID,
		PinID:           attachment.PinID,
		FileName:        attachment.FileName,
		MimeType:        attachment.MimeType,
		SizeBytes:       attachment.SizeBytes,
		BlobKey:         attachment.BlobKey,
		Purpose:         attachment.Purpose,
		CreatedBy:       attachment.CreatedBy,
		CreatedAt:       attachment.CreatedAt,
		ServerChangedAt: cursor,
	}
}

func presentStroke(stroke *model.Stroke, cursor api.ChangeCursor) *api.Stroke {
	return &api.Stroke{
		ID:              stroke.ID,
		PhotoID:         stroke.PhotoID,
		AuthorUserID:    stroke.AuthorUserID,
		Colour:          stroke.Colour,
		Width:           stroke.Width,
		Points:          stroke.Points,
		CreatedAt:       stroke.CreatedAt,
		ServerChangedAt: cursor,
	}
}

func presentGalleryComment(comment *model.GalleryComment, cursor api.ChangeCursor) *api.GalleryComment {
	return &api.GalleryComment{
		ID:              comment.ID,
		ShareLinkID:     comment.ShareLinkID,
		ClientName:      comment.ClientName,
		Text:            comment.Text,
		CreatedAt:       comment.CreatedAt,
		ServerChangedAt: cursor,
	}
}

func presentSignOff(signOff *model.SignOff, cursor api.ChangeCursor) *api.SignOff {
	return &api.SignOff{
		ID:                 signOff.ID,
		ProjectID:          signOff.ProjectID,
		GalleryID:          signOff.GalleryID,
		ScopeName:          signOff.ScopeName,
		SignerName:         signOff.SignerName,
		SignerCompany:      signOff.SignerCompany,
		Declaration:        signOff.Declaration,
		ResolvedCount:      signOff.ResolvedCount,
		OutstandingCount:   signOff.OutstandingCount,
		Method:             signOff.Method,
		CreatedBy:          signOff.CreatedBy,
		ShareLinkID:        signOff.ShareLinkID,
		SnapshotSha256:     signOff.SnapshotSHA256,
		CertificateBlobKey: signOff.CertificateBlobKey,
		CreatedAt:          signOff.CreatedAt,
		ReceivedAt:         signOff.ReceivedAt,
		ServerChangedAt:    cursor,
	}
}

package recordsync

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"snaglens/server/api"
	"snaglens/server/internal/database"
	"snaglens/server/internal/model"
	"snaglens/server/internal/organisation"
	"snaglens/server/internal/policy"
)

// presenter converts rows to the API records that one role may see, for both push and pull.
type presenter struct {
	canReadLinkTokens bool
	publicURL         string
}

func newPresenter(role api.Role, publicURL string) presenter {
	err := policy.Authorise(policy.Request{Role: role, Action: policy.ReadLinkToken})
	return presenter{canReadLinkTokens: err == nil, publicURL: publicURL}
}

// presentRow returns the API record of stored, or its tombstone.
func (p presenter) presentRow(stored row) any {
	record := stored.GetRecord()
	if record.Deleted {
		return presentTombstone(record.ID, record.ServerChangedAt)
	}
	cursor := database.FormatChangeCursor(record.ServerChangedAt)
	switch stored := stored.(type) {
	case *model.Project:
		return presentProject(stored, cursor)
	case *model.Gallery:
		return presentGallery(stored, cursor)
	case *model.Photo:
		return presentPhoto(stored, cursor)
	case *model.Pin:
		return presentPin(stored, cursor)
	case *model.PinTask:
		return presentPinTask(stored, cursor)
	case *model.PinEvent:
		return presentPinEvent(stored, cursor)
	case *model.PinNote:
		return presentPinNote(stored, cursor)
	case *model.Attachment:
		return presentAttachment(stored, cursor)
	case *model.Stroke:
		return presentStroke(stored, cursor)
	case *model.ShareLink:
		return p.presentShareLink(stored, cursor)
	case *model.GalleryComment:
		return presentGalleryComment(stored, cursor)
	case *model.SignOff:
		return presentSignOff(stored, cursor)
	default:
		panic(fmt.Sprintf("row type %T has no API record", stored))
	}
}

func (presenter) presentMembership(membership *model.Membership) any {
	if membership.Deleted {
		return presentTombstone(membership.ID, membership.ServerChangedAt)
	}
	return organisation.ToAPIMember(*membership)
}

func presentTombstone(id uuid.UUID, changedAt time.Time) *api.Tombstone {
	return &api.Tombstone{ID: id, Deleted: true, ServerChangedAt: database.FormatChangeCursor(changedAt)}
}

func (p presenter) presentShareLink(link *model.ShareLink, cursor api.ChangeCursor) *api.ShareLink {
	record := &api.ShareLink{
		ID:              link.ID,
		ProjectID:       link.ProjectID,
		GalleryID:       link.GalleryID,
		Label:           link.Label,
		Trade:           link.Trade,
		AllowDownload:   link.AllowDownload,
		AllowFixReports: link.AllowFixReports,
		AllowSignOff:    link.AllowSignOff,
		Revoked:         link.Revoked,
		ExpiresAt:       link.ExpiresAt,
		LastViewedAt:    link.LastViewedAt,
		CommentCount:    link.CommentCount,
		CreatedBy:       link.CreatedBy,
		CreatedAt:       link.CreatedAt,
		UpdatedAt:       link.UpdatedAt,
		ServerChangedAt: cursor,
	}
	if p.canReadLinkTokens {
		record.Token, record.URL = new(link.Token), new(p.publicURL+"/s/"+link.Token)
	}
	return record
}

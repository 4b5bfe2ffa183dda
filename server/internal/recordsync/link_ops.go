package recordsync

import (
	"crypto/rand"
	"encoding/base64"

	"github.com/google/uuid"

	"snaglens/server/api"
	"snaglens/server/internal/model"
	"snaglens/server/internal/policy"
)

// linkTokenByteCount encodes to 32 URL-safe characters.
const linkTokenByteCount = 24

func (b *batch) createShareLink(o *op) error {
	payload, err := decodePayload[api.ShareLinkCreate](o)
	if err != nil {
		return err
	}
	projectID, err := b.findLinkProjectID(payload)
	if err != nil {
		return err
	}
	createdAt := b.capCreationTime(payload.UpdatedAt)
	link := &model.ShareLink{
		ProjectID:       projectID,
		GalleryID:       payload.GalleryID,
		Token:           generateLinkToken(),
		Label:           payload.Label,
		Trade:           payload.Trade,
		TradeKey:        model.FoldTrade(payload.Trade),
		AllowDownload:   isTrue(payload.AllowDownload),
		AllowFixReports: isTrue(payload.AllowFixReports),
		AllowSignOff:    isTrue(payload.AllowSignOff),
		CreatedBy:       b.userID,
		CreatedAt:       createdAt,
		UpdatedAt:       createdAt,
	}
	if payload.ExpiresAt != nil {
		link.ExpiresAt = new(normaliseTime(*payload.ExpiresAt))
	}
	b.shareLinks.insert(o.EntityID, link)
	return nil
}

// findLinkProjectID validates and authorises the scope of a new link.
func (b *batch) findLinkProjectID(payload api.ShareLinkCreate) (uuid.UUID, error) {
	if payload.GalleryID != nil {
		gallery, err := findParent(b, b.galleries, api.EntityGallery, *payload.GalleryID, policy.EditContent)
		if err != nil {
			return uuid.Nil, err
		}
		if payload.ProjectID != nil && *payload.ProjectID != gallery.ProjectID {
			return uuid.Nil, errGalleryOutsideProject
		}
		return gallery.ProjectID, nil
	}
	if payload.ProjectID == nil {
		return uuid.Nil, rejectAsInvalid("payload needs galleryId or projectId.")
	}
	_, err := findParent(b, b.projects, api.EntityProject, *payload.ProjectID, policy.EditContent)
	return *payload.ProjectID, err
}

func (b *batch) updateShareLink(o *op, link *model.ShareLink) error {
	payload, err := decodePayload[api.ShareLinkUpdate](o)
	if err != nil {
		return err
	}
	request := policy.Request{Action: getLinkAction(payload), IsOwnWork: link.CreatedBy == b.userID, IsArchived: b.isArchived(link)}
	if err := b.authorise(request); err != nil {
		return err
	}
	if isTrue(payload.Revoked) {
		b.revokeLink(link)
		return nil
	}
	if link.Revoked {
		return errLinkRevoked
	}
	if err := b.advanceUpdatedAt(&link.UpdatedAt, payload.UpdatedAt); err != nil {
		return err
	}
	assignOptional(&link.Label, payload.Label)
	assignOptional(&link.AllowDownload, payload.AllowDownload)
	assignOptional(&link.AllowFixReports, payload.AllowFixReports)
	assignOptional(&link.AllowSignOff, payload.AllowSignOff)
	assignNullable(&link.ExpiresAt, payload.ExpiresAt)
	if link.ExpiresAt != nil {
		link.ExpiresAt = new(normaliseTime(*link.ExpiresAt))
	}
	b.shareLinks.publishChange(link.ID)
	return nil
}

func getLinkAction(payload api.ShareLinkUpdate) policy.Action {
	hasOtherFields := payload.Label != nil || payload.AllowFixReports != nil || payload.AllowSignOff != nil || payload.ExpiresAt.IsSpecified()
	if isTrue(payload.Revoked) || (isFalse(payload.AllowDownload) && !hasOtherFields) {
		return policy.RestrictLink
	}
	return policy.ChangeLink
}

// revokeLink is terminal, so it takes no part in conflict resolution.
func (b *batch) revokeLink(link *model.ShareLink) {
	if !link.Revoked {
		link.Revoked = true
		b.shareLinks.publishChange(link.ID)
	}
}

func generateLinkToken() string {
	token := make([]byte, linkTokenByteCount)
	rand.Read(token)
	return base64.RawURLEncoding.EncodeToString(token)
}

package share

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"regexp"
	"time"

	"gorm.io/gorm"

	"snaglens/server/api"
	"snaglens/server/internal/apierror"
	"snaglens/server/internal/database"
	"snaglens/server/internal/model"
)

// viewRecordingInterval is the precision of LastViewedAt. Each update makes every phone pull.
const viewRecordingInterval = 10 * time.Minute

// ErrLinkUnavailable is the one answer for a revoked, expired, deleted or unknown link.
var ErrLinkUnavailable = apierror.New(http.StatusNotFound, api.ErrorCodeLinkUnavailable, "This link is no longer available")

var tokenPattern = regexp.MustCompile(`^[A-Za-z0-9_-]{32}$`)

// Link is a live link with the names of what it covers.
type Link struct {
	model.ShareLink
	OrganisationName string
	LogoBlobKey      *string
	ProjectName      string
	// GalleryName is empty on a project-wide link.
	GalleryName string
	IsArchived  bool
}

// GetBasePath returns the path of the link's page.
func (l Link) GetBasePath() string {
	return "/s/" + l.Token
}

// FindLink returns the live link with token, or ErrLinkUnavailable.
func (s *Service) FindLink(ctx context.Context, token string) (Link, error) {
	if !tokenPattern.MatchString(token) {
		return Link{}, ErrLinkUnavailable
	}
	return findLink(s.db.WithContext(ctx), token, s.now())
}

func findLink(db *gorm.DB, token string, now time.Time) (Link, error) {
	var link Link
	result := db.Raw(`
		SELECT links.*, organisations.name AS organisation_name, organisations.logo_blob_key,
			projects.name AS project_name, projects.archived AS is_archived,
			COALESCE(galleries.name, '') AS gallery_name
		FROM share_links links
		JOIN organisations ON organisations.id = links.org_id
		JOIN projects ON projects.id = links.project_id AND projects.org_id = links.org_id
		LEFT JOIN galleries ON galleries.id = links.gallery_id AND galleries.org_id = links.org_id
		WHERE links.token = ? AND NOT links.revoked AND (links.expires_at IS NULL OR links.expires_at > ?)`,
		token, now).Scan(&link)
	if result.Error != nil {
		return Link{}, fmt.Errorf("find link: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return Link{}, ErrLinkUnavailable
	}
	return link, nil
}

// writeThroughLink runs write under the organisation's lock with the link as it is inside that
// lock, so that nothing is stored after a revoke or an archive has committed.
func (s *Service) writeThroughLink(ctx context.Context, link Link, write func(tx *database.OrgTx, link Link) error) error {
	err := s.writer.Write(ctx, link.OrgID, func(tx *database.OrgTx) error {
		currentLink, err := findLink(tx.DB, link.Token, tx.Now)
		if err != nil {
			return err
		}
		return write(tx, currentLink)
	})
	if errors.Is(err, database.ErrOrganisationNotFound) {
		return ErrLinkUnavailable
	}
	return err
}

// RecordView sets LastViewedAt, unless it was set within viewRecordingInterval.
func (s *Service) RecordView(ctx context.Context, link Link) error {
	if link.hasRecentView(s.now()) {
		return nil
	}
	return s.writeThroughLink(ctx, link, func(tx *database.OrgTx, link Link) error {
		if link.hasRecentView(tx.Now) {
			return nil
		}
		return updateLink(tx, link, "last_viewed_at", tx.Now)
	})
}

func (l Link) hasRecentView(now time.Time) bool {
	return l.LastViewedAt != nil && now.Sub(*l.LastViewedAt) < viewRecordingInterval
}

// updateLink sets a column that the server owns. It leaves updated_at, which decides conflicts.
func updateLink(tx *database.OrgTx, link Link, column string, value any) error {
	err := tx.Model(&link.ShareLink).Updates(map[string]any{column: value, "server_changed_at": tx.NextChangedAt()}).Error
	if err != nil {
		return fmt.Errorf("update %s of link %s: %w", column, link.ID, err)
	}
	return nil
}

package recordsync

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"snaglens/server/api"
	"snaglens/server/internal/apierror"
	"snaglens/server/internal/database"
	"snaglens/server/internal/model"
)

const defaultPageSize = 2000

// pullSource is a table and the array of the page that its rows go to.
type pullSource struct {
	table    string
	getArray func(page *api.SyncPage) *[]any
	read     func(query *gorm.DB, p presenter) ([]any, error)
}

var pullSources = []pullSource{
	{"projects", func(page *api.SyncPage) *[]any { return &page.Projects }, readRecords[*model.Project]},
	{"galleries", func(page *api.SyncPage) *[]any { return &page.Galleries }, readRecords[*model.Gallery]},
	{"photos", func(page *api.SyncPage) *[]any { return &page.Photos }, readRecords[*model.Photo]},
	{"pins", func(page *api.SyncPage) *[]any { return &page.Pins }, readRecords[*model.Pin]},
	{"pin_tasks", func(page *api.SyncPage) *[]any { return &page.PinTasks }, readRecords[*model.PinTask]},
	{"pin_events", func(page *api.SyncPage) *[]any { return &page.PinEvents }, readRecords[*model.PinEvent]},
	{"pin_notes", func(page *api.SyncPage) *[]any { return &page.PinNotes }, readRecords[*model.PinNote]},
	{"attachments", func(page *api.SyncPage) *[]any { return &page.Attachments }, readRecords[*model.Attachment]},
	{"strokes", func(page *api.SyncPage) *[]any { return &page.Strokes }, readRecords[*model.Stroke]},
	{"share_links", func(page *api.SyncPage) *[]any { return &page.ShareLinks }, readRecords[*model.ShareLink]},
	{"gallery_comments", func(page *api.SyncPage) *[]any { return &page.GalleryComments }, readRecords[*model.GalleryComment]},
	{"sign_offs", func(page *api.SyncPage) *[]any { return &page.SignOffs }, readRecords[*model.SignOff]},
	{"memberships", func(page *api.SyncPage) *[]any { return &page.Members }, readMembers},
}

// pageOutlineSQL applies the limit to all tables together, and summarises the page per table.
var pageOutlineSQL = buildPageOutlineSQL()

// tableOutline summarises the rows that one pullSource contributes to a page.
type tableOutline struct {
	SourceIndex   int
	RowCount      int
	LastChangedAt time.Time
}

// Pull returns one page of the records changed after params.Since. It returns
// apierror.ErrNotMember unless userID is an active member of the organisation.
func (s *Service) Pull(ctx context.Context, userID uuid.UUID, params api.PullChangesParams) (api.SyncPage, error) {
	var since time.Time
	if params.Since != nil {
		var err error
		if since, err = database.ParseChangeCursor(*params.Since); err != nil {
			return api.SyncPage{}, apierror.InvalidRequest("since must be an ISO 8601 timestamp.")
		}
	}
	limit := defaultPageSize
	assignOptional(&limit, params.Limit)

	page := api.SyncPage{NextSince: params.Since, ServerTime: s.dependencies.Now().UTC()}
	for _, source := range pullSources {
		*source.getArray(&page) = []any{}
	}
	// All statements share one snapshot. Otherwise a page could hold a gallery's tombstone without the
	// photo that had moved out of it, and the device would delete that photo's pins.
	err := s.dependencies.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var lastChangedAt time.Time
		err := tx.Raw(`
			SELECT m.role, o.last_changed_at
			FROM memberships m JOIN organisations o ON o.id = m.org_id
			WHERE m.user_id = ? AND m.org_id = ? AND NOT m.deleted`, userID, params.OrgID).Row().Scan(&page.Role, &lastChangedAt)
		if errors.Is(err, sql.ErrNoRows) {
			return apierror.ErrNotMember
		}
		if err != nil || !lastChangedAt.After(since) {
			return err
		}
		return s.fillPage(tx, &page, pageRange{orgID: params.OrgID, since: since, orgChangedAt: lastChangedAt, limit: limit})
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	return page, err
}

type pageRange struct {
	orgID        uuid.UUID
	since        time.Time
	orgChangedAt time.Time
	limit        int
}

func (s *Service) fillPage(tx *gorm.DB, page *api.SyncPage, bounds pageRange) error {
	if err := useCachedIndexPlans(tx); err != nil {
		return err
	}
	var outlines []tableOutline
	if err := tx.Raw(pageOutlineSQL, bounds.orgID, bounds.since, bounds.limit).Scan(&outlines).Error; err != nil {
		return fmt.Errorf("outline page: %w", err)
	}
	presenter := newPresenter(page.Role, s.dependencies.PublicURL)
	rowCount, pageEnd := 0, bounds.since
	for _, outline := range outlines {
		source := pullSources[outline.SourceIndex]
		query := tx.
			Where("org_id = ? AND server_changed_at > ? AND server_changed_at <= ?", bounds.orgID, bounds.since, outline.LastChangedAt).
			Order("server_changed_at")
		records, err := source.read(query, presenter)
		if err != nil {
			return fmt.Errorf("read changes of %s: %w", source.table, err)
		}
		*source.getArray(page) = records
		rowCount += outline.RowCount
		if outline.LastChangedAt.After(pageEnd) {
			pageEnd = outline.LastChangedAt
			page.NextSince = new(database.FormatChangeCursor(pageEnd))
		}
	}
	page.HasMore = rowCount == bounds.limit && bounds.orgChangedAt.After(pageEnd)
	return nil
}

func buildPageOutlineSQL() string {
	selects := make([]string, len(pullSources))
	for index, source := range pullSources {
		selects[index] = fmt.Sprintf("SELECT %d AS source_index, org_id, server_changed_at FROM %s", index, source.table)
	}
	return `
		SELECT source_index, count(*) AS row_count, max(server_changed_at) AS last_changed_at
		FROM (
			SELECT source_index, server_changed_at FROM (` + strings.Join(selects, " UNION ALL ") + `) changes
			WHERE org_id = ? AND server_changed_at > ?
			ORDER BY server_changed_at LIMIT ?
		) page
		GROUP BY source_index`
}

func readRecords[Row row](query *gorm.DB, p presenter) ([]any, error) {
	return readAndPresent(query, func(stored Row) any { return p.presentRow(stored) })
}

func readMembers(query *gorm.DB, p presenter) ([]any, error) {
	return readAndPresent(query, p.presentMembership)
}

func readAndPresent[Row any](query *gorm.DB, present func(Row) any) ([]any, error) {
	rows, err := readRows[Row](query)
	if err != nil {
		return nil, err
	}
	records := make([]any, len(rows))
	for index, stored := range rows {
		records[index] = present(stored)
	}
	return records, nil
}

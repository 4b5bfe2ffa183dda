package report

import (
	"cmp"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"snaglens/server/api"
	"snaglens/server/internal/model"
)

// PhotoNumberSQL is an SQL expression for snaglist.Photo.Number, in a query that selects all live
// photos of each gallery.
const PhotoNumberSQL = "row_number() OVER (PARTITION BY photos.gallery_id ORDER BY photos.taken_at, photos.id)"

type photoRow struct {
	ID          uuid.UUID
	ProjectID   uuid.UUID
	ProjectName string
	SiteRef     string
	GalleryID   uuid.UUID
	GalleryName string
	Number      int
	BlobKey     string
	TakenAt     time.Time
}

type pinRow struct {
	ID           uuid.UUID
	PhotoID      uuid.UUID
	Number       int
	SnagNumber   int
	X            float64
	Y            float64
	State        api.SnagState
	Title        string
	Room         string
	Trade        string
	Priority     api.Priority
	DueDate      *time.Time
	AssigneeName string
	CreatedAt    time.Time
	CreatorName  string
	ResolvedAt   *time.Time
	ResolverName string
	FixPhotoKey  *string
}

type noteRow struct {
	api.LinkComment
	PinID uuid.UUID
}

// scopeRows holds the rows of a scope, each list in display order. photos includes the photos of
// the same galleries that have none of pins.
type scopeRows struct {
	organisation model.Organisation
	author       model.User
	photos       []photoRow
	pins         []pinRow
	strokes      []model.Stroke
	notes        []noteRow
}

func loadRows(db *gorm.DB, reportScope scope, authorID uuid.UUID) (scopeRows, error) {
	var rows scopeRows
	err := errors.Join(
		db.Take(&rows.organisation, "id = ?", reportScope.orgID).Error,
		db.Take(&rows.author, "id = ?", authorID).Error,
		selectPhotoRows(db, reportScope).Find(&rows.photos).Error,
		selectPinRows(db, reportScope).Find(&rows.pins).Error,
		selectNoteRows(db, reportScope).Find(&rows.notes).Error,
		db.Where("photo_id IN (?) AND org_id = ? AND NOT deleted", reportScope.selectPins(db).Select("pins.photo_id"), reportScope.orgID).
			Order("created_at, server_changed_at").Find(&rows.strokes).Error,
	)
	if err != nil {
		return scopeRows{}, fmt.Errorf("load report rows: %w", err)
	}
	collator := model.NewNameCollator()
	slices.SortStableFunc(rows.photos, func(left, right photoRow) int {
		if left.GalleryID == right.GalleryID {
			return 0
		}
		return cmp.Or(collator.CompareString(left.ProjectName, right.ProjectName), collator.CompareString(left.GalleryName, right.GalleryName))
	})
	return rows, nil
}

func selectPhotoRows(db *gorm.DB, reportScope scope) *gorm.DB {
	galleryIDs := reportScope.selectPins(db).Select("photos.gallery_id")
	return db.Table("photos").
		Joins("JOIN galleries ON galleries.id = photos.gallery_id AND galleries.org_id = photos.org_id").
		Joins("JOIN projects ON projects.id = photos.project_id AND projects.org_id = photos.org_id").
		Where("photos.gallery_id IN (?) AND photos.org_id = ? AND NOT photos.deleted", galleryIDs, reportScope.orgID).
		Select(`photos.id, photos.project_id, projects.name AS project_name, projects.site_ref, photos.gallery_id,
			galleries.name AS gallery_name, photos.blob_key, photos.taken_at, ` + PhotoNumberSQL + " AS number").
		Order("photos.gallery_id, number")
}

func selectPinRows(db *gorm.DB, reportScope scope) *gorm.DB {
	return reportScope.selectPins(db).
		Joins("JOIN pin_tasks ON pin_tasks.id = pins.id AND pin_tasks.org_id = pins.org_id").
		Joins("LEFT JOIN users creator ON creator.id = pins.created_by").
		Joins("LEFT JOIN users resolver ON resolver.id = pins.resolved_by").
		Joins("LEFT JOIN users assignee ON assignee.id = pin_tasks.assignee_user_id").
		Select(`pins.id, pins.photo_id, pins.number, pins.snag_number, pins.x, pins.y, pins.created_at, pins.resolved_at,
			pin_tasks.title, pin_tasks.room, pin_tasks.trade, pin_tasks.priority, pin_tasks.due_date,
			creator.display_name AS creator_name, resolver.display_name AS resolver_name, assignee.display_name AS assignee_name,
			(
				SELECT blob_key FROM attachments
				WHERE pin_id = pins.id AND org_id = pins.org_id AND purpose = 'fixPhoto' AND NOT deleted
				ORDER BY server_changed_at DESC LIMIT 1
			) AS fix_photo_key, ` + model.SnagStateSQL + " AS state").
		Order("pins.number")
}

// selectNoteRows treats a comment through a link as internal, since no other link shows it.
func selectNoteRows(db *gorm.DB, reportScope scope) *gorm.DB {
	query := reportScope.selectPins(db).
		Joins("JOIN pin_notes ON pin_notes.pin_id = pins.id AND pin_notes.org_id = pins.org_id AND NOT pin_notes.deleted").
		Joins("LEFT JOIN users author ON author.id = pin_notes.author_user_id").
		Select(`pin_notes.pin_id, pin_notes.text, pin_notes.created_at, pin_notes.reports_fix, pin_notes.rejects_fix,
			COALESCE(pin_notes.client_name, author.display_name) AS name`).
		Order("pin_notes.created_at, pin_notes.server_changed_at")
	if reportScope.includesInternalNotes() {
		return query
	}
	return query.Where("pin_notes.source = ? AND pin_notes.is_shared", api.NoteSourceTeam)
}

package share

import (
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"snaglens/server/api"
	"snaglens/server/internal/model"
)

type photoRow struct {
	ID          uuid.UUID
	GalleryID   uuid.UUID
	GalleryName string
	BlobKey     string
	Width       int
	Height      int
	TakenAt     time.Time
	ChangedAt   time.Time
}

type pinRow struct {
	ID         uuid.UUID
	PhotoID    uuid.UUID
	Number     int
	SnagNumber int
	X          float64
	Y          float64
	Status     api.PinStatus
	State      api.SnagState
	Title      string
	Room       string
	Trade      string
	DueDate    *time.Time
	Priority   api.Priority
	ChangedAt  time.Time
}

type noteRow struct {
	api.LinkComment
	PinID uuid.UUID
}

type fixPhotoRow struct {
	ID      uuid.UUID
	PinID   uuid.UUID
	BlobKey string
}

// linkRows holds the rows that a link reaches, each list in display order.
type linkRows struct {
	photos    []photoRow
	pins      []pinRow
	strokes   []model.Stroke
	notes     []noteRow
	fixPhotos []fixPhotoRow
	comments  []api.LinkComment
	signOffs  []api.LinkSignOff
}

// loadRows reads all but the details of the photos, which loadDetails adds.
func loadRows(db *gorm.DB, link Link) (linkRows, error) {
	var rows linkRows
	err := errors.Join(
		link.selectPhotos(db).Select(`photos.id, photos.gallery_id, galleries.name AS gallery_name, photos.blob_key,
			photos.width, photos.height, photos.taken_at, photos.server_changed_at AS changed_at`).
			Order("photos.gallery_id, photos.taken_at, photos.id").Find(&rows.photos).Error,
		link.selectPins(db).Select(`pins.id, pins.photo_id, pins.number, pins.snag_number, pins.x, pins.y, pins.status,
			pin_tasks.title, pin_tasks.room, pin_tasks.trade, pin_tasks.due_date, pin_tasks.priority,
			GREATEST(pins.server_changed_at, pin_tasks.server_changed_at) AS changed_at, `+model.SnagStateSQL+" AS state").
			Order("pins.number").Find(&rows.pins).Error,
		link.selectOwnRows(db, "gallery_comments").Where("NOT deleted").
			Select("id, client_name AS name, text, 'client' AS source, created_at").
			Order("server_changed_at").Find(&rows.comments).Error,
		link.selectOwnRows(db, "sign_offs").Select("signer_name, resolved_count, outstanding_count, created_at").
			Order("received_at").Find(&rows.signOffs).Error,
	)
	if err != nil {
		return linkRows{}, fmt.Errorf("load rows of link %s: %w", link.ID, err)
	}
	sortByGalleryName(rows.photos)
	return rows, nil
}

// loadDetails reads the strokes, notes and fix photos of the photos that scopes leave.
func (rows *linkRows) loadDetails(db *gorm.DB, link Link, scopes ...func(*gorm.DB) *gorm.DB) error {
	err := errors.Join(
		link.selectStrokes(db).Scopes(scopes...).Select("strokes.photo_id, strokes.colour, strokes.width, strokes.points").
			Order("strokes.created_at, strokes.server_changed_at").Find(&rows.strokes).Error,
		link.selectNotes(db).Scopes(scopes...).Joins("LEFT JOIN users ON users.id = pin_notes.author_user_id").
			Select(`pin_notes.id, pin_notes.pin_id, COALESCE(pin_notes.client_name, users.display_name) AS name,
			pin_notes.text, pin_notes.source, pin_notes.reports_fix, pin_notes.rejects_fix, pin_notes.created_at`).
			Order("pin_notes.created_at, pin_notes.server_changed_at").Find(&rows.notes).Error,
		link.selectFixPhotos(db).Scopes(scopes...).Select("attachments.id, attachments.pin_id, attachments.blob_key").
			Order("attachments.server_changed_at").Find(&rows.fixPhotos).Error,
	)
	if err != nil {
		return fmt.Errorf("load photo details of link %s: %w", link.ID, err)
	}
	return nil
}

// sortByGalleryName puts "Flat 2" before "Flat 10" and keeps the order within each gallery.
func sortByGalleryName(photos []photoRow) {
	collator := model.NewNameCollator()
	slices.SortStableFunc(photos, func(left, right photoRow) int {
		if left.GalleryID == right.GalleryID {
			return 0
		}
		return collator.CompareString(left.GalleryName, right.GalleryName)
	})
}

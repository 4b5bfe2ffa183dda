package share

import (
	"gorm.io/gorm"

	"snaglens/server/api"
)

// The queries in this file define which rows a link can reach. Each is built on the one above it.

func (l Link) selectGalleries(db *gorm.DB) *gorm.DB {
	query := db.Table("galleries").
		Where("galleries.project_id = ? AND galleries.org_id = ? AND NOT galleries.deleted", l.ProjectID, l.OrgID)
	if l.GalleryID != nil {
		query = query.Where("galleries.id = ?", l.GalleryID)
	}
	return query
}

func (l Link) selectGalleryPhotos(db *gorm.DB) *gorm.DB {
	return l.selectGalleries(db).
		Joins("JOIN photos ON photos.gallery_id = galleries.id AND photos.org_id = galleries.org_id AND NOT photos.deleted")
}

// selectPins joins pins and pin_tasks. A trade link reaches only the pins now assigned to its trade.
func (l Link) selectPins(db *gorm.DB) *gorm.DB {
	query := l.selectGalleryPhotos(db).
		Joins("JOIN pins ON pins.photo_id = photos.id AND pins.org_id = photos.org_id AND NOT pins.deleted").
		Joins("JOIN pin_tasks ON pin_tasks.id = pins.id AND pin_tasks.org_id = pins.org_id")
	if l.TradeKey != nil {
		query = query.Where("pin_tasks.trade_key = ?", l.TradeKey)
	}
	return query
}

// selectPhotos joins photos. A trade link reaches only the photos that have one of its pins.
func (l Link) selectPhotos(db *gorm.DB) *gorm.DB {
	if l.TradeKey == nil {
		return l.selectGalleryPhotos(db)
	}
	return l.selectGalleryPhotos(db).Where(`EXISTS (
		SELECT FROM pins JOIN pin_tasks ON pin_tasks.id = pins.id AND pin_tasks.org_id = pins.org_id
		WHERE pins.photo_id = photos.id AND pins.org_id = photos.org_id AND NOT pins.deleted
			AND pin_tasks.trade_key = ?)`, l.TradeKey)
}

func (l Link) selectStrokes(db *gorm.DB) *gorm.DB {
	return l.selectPhotos(db).
		Joins("JOIN strokes ON strokes.photo_id = photos.id AND strokes.org_id = photos.org_id AND NOT strokes.deleted")
}

// selectNotes joins the notes posted through this link, those that the team marked as shared and,
// with AllowFixReports, the reasons for sending a fix back.
func (l Link) selectNotes(db *gorm.DB) *gorm.DB {
	return l.selectPins(db).
		Joins("JOIN pin_notes ON pin_notes.pin_id = pins.id AND pin_notes.org_id = pins.org_id AND NOT pin_notes.deleted").
		Where("pin_notes.share_link_id = ? OR (pin_notes.source = ? AND (pin_notes.is_shared OR (pin_notes.rejects_fix AND ?)))",
			l.ID, api.NoteSourceTeam, l.AllowFixReports)
}

func (l Link) selectFixPhotos(db *gorm.DB) *gorm.DB {
	return l.selectPins(db).
		Joins("JOIN attachments ON attachments.pin_id = pins.id AND attachments.org_id = pins.org_id AND NOT attachments.deleted").
		Where("attachments.purpose = ?", api.AttachmentPurposeFixPhoto)
}

// selectOwnRows selects the rows of table that were written through this link.
func (l Link) selectOwnRows(db *gorm.DB, table string) *gorm.DB {
	return db.Table(table).Where("share_link_id = ? AND org_id = ?", l.ID, l.OrgID)
}

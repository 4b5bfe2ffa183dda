package share

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"snaglens/server/api"
	"snaglens/server/internal/apierror"
	"snaglens/server/internal/database"
	"snaglens/server/internal/model"
	"snaglens/server/internal/ratelimit"
)

// commentWindow covers a link's comments and fix reports together.
var commentWindow = ratelimit.Window{MaxCount: 10, Duration: time.Minute}

var (
	errCommentsClosed = apierror.New(http.StatusForbidden, api.ErrorCodeCommentsClosed, "Comments are closed because this project has been archived.")
	errPinNotShown    = apierror.NotFound("This snag is no longer on this link.")
)

// PostComment stores a note on the pin that input names, or else a gallery comment.
func (s *Service) PostComment(ctx context.Context, link Link, input api.LinkCommentCreate) (api.LinkComment, error) {
	comment, err := parseComment(input.Name, input.Text)
	if err != nil {
		return api.LinkComment{}, err
	}
	if comment.Text == "" {
		return api.LinkComment{}, apierror.InvalidRequest("text must not be blank. HTML tags are removed.")
	}
	err = s.writeThroughLink(ctx, link, func(tx *database.OrgTx, link Link) error {
		comment.CreatedAt = tx.Now
		if err := checkCanComment(tx.DB, link, tx.Now); err != nil {
			return err
		}
		if input.PinID == nil {
			return insertGalleryComment(tx, link, comment)
		}
		if _, err := findSnagState(tx.DB, link, *input.PinID); err != nil {
			return err
		}
		return insertPinNote(tx, link, *input.PinID, comment)
	})
	return comment, err
}

func parseComment(nameInput, textInput string) (api.LinkComment, error) {
	name, err := parseName("name", nameInput)
	if err != nil {
		return api.LinkComment{}, err
	}
	text, err := parseText(textInput)
	return api.LinkComment{ID: uuid.New(), Name: name, Text: text, Source: api.NoteSourceClient}, err
}

func checkCanComment(db *gorm.DB, link Link, now time.Time) error {
	if link.IsArchived {
		return errCommentsClosed
	}
	comments := db.Table("(? UNION ALL ?) AS comments",
		link.selectOwnRows(db, "pin_notes").Select("created_at"),
		link.selectOwnRows(db, "gallery_comments").Select("created_at"))
	return commentWindow.Check(comments, now, "That's a lot of comments at once. Wait a minute and send it again.")
}

// findSnagState returns the state of a pin that link reaches, or errPinNotShown.
func findSnagState(db *gorm.DB, link Link, pinID uuid.UUID) (api.SnagState, error) {
	var states []api.SnagState
	if err := link.selectPins(db).Select(model.SnagStateSQL).Where("pins.id = ?", pinID).Scan(&states).Error; err != nil {
		return "", fmt.Errorf("find pin %s of link %s: %w", pinID, link.ID, err)
	}
	if len(states) == 0 {
		return "", errPinNotShown
	}
	return states[0], nil
}

func insertGalleryComment(tx *database.OrgTx, link Link, comment api.LinkComment) error {
	err := tx.Create(&model.GalleryComment{
		Record:      buildRecord(tx, comment.ID),
		ShareLinkID: link.ID,
		ClientName:  comment.Name,
		Text:        comment.Text,
		CreatedAt:   comment.CreatedAt,
	}).Error
	if err != nil {
		return fmt.Errorf("insert comment of link %s: %w", link.ID, err)
	}
	return updateLink(tx, link, "comment_count", link.CommentCount+1)
}

// insertPinNote stores comment as a note with its history event.
func insertPinNote(tx *database.OrgTx, link Link, pinID uuid.UUID, comment api.LinkComment) error {
	err := tx.Create(&model.PinNote{
		Record:      buildRecord(tx, comment.ID),
		PinID:       pinID,
		Text:        comment.Text,
		Source:      api.NoteSourceClient,
		ClientName:  &comment.Name,
		ShareLinkID: &link.ID,
		ReportsFix:  comment.ReportsFix,
		CreatedAt:   comment.CreatedAt,
	}).Error
	if err != nil {
		return fmt.Errorf("insert note on pin %s: %w", pinID, err)
	}

	eventType := api.PinEventTypeCommented
	if comment.ReportsFix {
		eventType = api.PinEventTypeFixReported
	}
	err = tx.Create(&model.PinEvent{
		Record:      buildRecord(tx, uuid.New()),
		PinID:       pinID,
		Type:        eventType,
		ClientName:  &comment.Name,
		ShareLinkID: &link.ID,
		Excerpt:     model.BuildExcerpt(comment.Text),
		CreatedAt:   comment.CreatedAt,
	}).Error
	if err != nil {
		return fmt.Errorf("insert %s event on pin %s: %w", eventType, pinID, err)
	}
	return updateLink(tx, link, "comment_count", link.CommentCount+1)
}

func buildRecord(tx *database.OrgTx, id uuid.UUID) model.Record {
	return model.Record{ID: id, OrgID: tx.OrgID, ServerChangedAt: tx.NextChangedAt()}
}

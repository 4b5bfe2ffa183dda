package share

import (
	"bytes"
	"context"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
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
	"snaglens/server/internal/share/linkview"
	"snaglens/server/internal/userinput"
)

// signOffWindow is small because each sign-off mails an address that the visitor chooses.
var signOffWindow = ratelimit.Window{MaxCount: 5, Duration: 24 * time.Hour}

// ErrSignOffNotAllowed answers both sign-off routes of a link without AllowSignOff.
var ErrSignOffNotAllowed = apierror.NotFound("The work can't be signed off through this link.")

var (
	errSignOffClosed = apierror.Forbidden("Sign-off is closed because this project has been archived.")
	errListChanged   = apierror.New(http.StatusConflict, api.ErrorCodeListChanged,
		"The snag list changed after you opened this page, so your signature wasn't saved. Check the list and sign again.")
)

// SignOff records a signature on the list that input.ListDigest identifies.
func (s *Service) SignOff(ctx context.Context, link Link, input api.LinkSignOffCreate) (api.LinkSignOff, error) {
	signOff, err := parseSigner(input)
	if err != nil {
		return api.LinkSignOff{}, err
	}
	// No file may be written under the lock, so the snapshot is stored first and checked again there.
	_, snapshot, err := loadSignableList(s.db.WithContext(ctx), link, input.ListDigest, s.now())
	if err != nil {
		return api.LinkSignOff{}, err
	}
	snapshotBlob, err := s.media.Save(ctx, link.OrgID, bytes.NewReader(snapshot))
	if err != nil {
		return api.LinkSignOff{}, err
	}

	err = s.writeThroughLink(ctx, link, func(tx *database.OrgTx, link Link) error {
		view, _, err := loadSignableList(tx.DB, link, input.ListDigest, tx.Now)
		if err != nil {
			return err
		}
		totals := linkview.CountSnags(view.Photos...)
		signOff.Record = buildRecord(tx, uuid.New())
		signOff.ProjectID, signOff.GalleryID, signOff.ShareLinkID = link.ProjectID, link.GalleryID, &link.ID
		signOff.ScopeName, signOff.Declaration = linkview.FormatScopeName(view), linkview.FormatDeclaration(view)
		signOff.ResolvedCount, signOff.OutstandingCount = totals.ResolvedCount, totals.OpenCount
		signOff.SnapshotBlobKey = snapshotBlob.Key
		signOff.CreatedAt, signOff.ReceivedAt = tx.Now, tx.Now
		if err := tx.Create(&signOff).Error; err != nil {
			return fmt.Errorf("insert sign-off of link %s: %w", link.ID, err)
		}
		return nil
	})
	if err != nil {
		return api.LinkSignOff{}, err
	}
	s.requestCertificate(ctx, link.OrgID, signOff.ID)
	return api.LinkSignOff{
		SignerName:       signOff.SignerName,
		ResolvedCount:    signOff.ResolvedCount,
		OutstandingCount: signOff.OutstandingCount,
		CreatedAt:        signOff.CreatedAt,
	}, nil
}

// parseSigner returns a sign-off that holds only what the visitor entered.
func parseSigner(input api.LinkSignOffCreate) (model.SignOff, error) {
	name, err := parseName("signerName", input.SignerName)
	if err != nil {
		return model.SignOff{}, err
	}
	signOff := model.SignOff{SignerName: name, Signature: input.Signature, Method: api.SignOffMethodLink}
	if input.SignerCompany != nil {
		company, err := userinput.ParseName("signerCompany", stripTags(*input.SignerCompany))
		if err != nil {
			return model.SignOff{}, err
		}
		signOff.SignerCompany = &company
	}
	if input.SignerEmail != nil {
		email, err := userinput.ParseEmail(*input.SignerEmail)
		if err != nil {
			return model.SignOff{}, err
		}
		signOff.SignerEmail = &email
	}
	return signOff, nil
}

// loadSignableList returns the view and its snapshot, if link accepts a signature on listDigest now.
func loadSignableList(db *gorm.DB, link Link, listDigest string, now time.Time) (api.LinkView, []byte, error) {
	if !link.AllowSignOff {
		return api.LinkView{}, nil, ErrSignOffNotAllowed
	}
	if link.IsArchived {
		return api.LinkView{}, nil, errSignOffClosed
	}
	err := signOffWindow.Check(link.selectOwnRows(db, "sign_offs"), now, "This link has been signed too many times today. Try again tomorrow.")
	if err != nil {
		return api.LinkView{}, nil, err
	}
	rows, err := loadRows(db, link)
	if err != nil {
		return api.LinkView{}, nil, err
	}
	view := buildView(link, rows)
	snapshot, currentDigest, err := encodeSnapshot(view)
	if err != nil {
		return api.LinkView{}, nil, err
	}
	if currentDigest != listDigest {
		return api.LinkView{}, nil, errListChanged
	}
	return view, snapshot, nil
}

// encodeSnapshot returns the snags of view as an api.SignOffSnapshot in JSON, and its SHA-256. The
// encoder sorts map keys, so equal lists have equal digests.
func encodeSnapshot(view api.LinkView) (snapshot []byte, digest string, err error) {
	snagsByPinID := map[string]api.SignOffSnag{}
	for _, photo := range view.Photos {
		for _, pin := range photo.Pins {
			snagsByPinID[pin.ID.String()] = api.SignOffSnag{
				SnagReference: &pin.SnagReference,
				Number:        pin.Number,
				GalleryName:   photo.GalleryName,
				Title:         omitIfEmpty(pin.Title),
				Room:          omitIfEmpty(pin.Room),
				Trade:         omitIfEmpty(pin.Trade),
				DueDate:       pin.DueDate,
				State:         pin.State,
			}
		}
	}
	if snapshot, err = json.Marshal(api.SignOffSnapshot{Snags: snagsByPinID}); err != nil {
		return nil, "", fmt.Errorf("encode sign-off snapshot: %w", err)
	}
	sum := sha256.Sum256(snapshot)
	return snapshot, hex.EncodeToString(sum[:]), nil
}

func omitIfEmpty(text string) *string {
	if text == "" {
		return nil
	}
	return &text
}

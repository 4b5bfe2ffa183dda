package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"snaglens/server/api"
	"snaglens/server/internal/apierror"
)

// ErrOrganisationNotFound reports that the organisation to lock does not exist.
var ErrOrganisationNotFound = apierror.NotFound("This organisation no longer exists.")

// ChangeNotifier is told of each committed change. NotifyChange must not block.
type ChangeNotifier interface {
	NotifyChange(orgID uuid.UUID)
}

// Writer runs the transactions that write synced rows. Each locks its organisation's row before it
// takes serverChangedAt values, so commit order equals serverChangedAt order and a pull cursor
// cannot skip a slow transaction. Callbacks must do no file or network I/O.
type Writer struct {
	db       *gorm.DB
	now      func() time.Time
	notifier ChangeNotifier
}

// NewWriter returns a Writer that calls notifier after each commit that changed a synced row.
func NewWriter(db *gorm.DB, now func() time.Time, notifier ChangeNotifier) *Writer {
	return &Writer{db: db, now: now, notifier: notifier}
}

// Tx is a transaction that may lock several organisations.
type Tx struct {
	*gorm.DB
	now    func() time.Time
	orgTxs []*OrgTx
}

// OrgTx is a transaction that holds one organisation's lock.
type OrgTx struct {
	*gorm.DB
	OrgID uuid.UUID
	// Now is the time at which the lock was acquired, in UTC at PostgreSQL's precision.
	Now time.Time

	lastChangedAt time.Time
	hasChanges    bool
}

// NextChangedAt returns the serverChangedAt for one row: unique, and later than every earlier one.
func (tx *OrgTx) NextChangedAt() time.Time {
	tx.lastChangedAt = tx.lastChangedAt.Add(time.Microsecond)
	if tx.Now.After(tx.lastChangedAt) {
		tx.lastChangedAt = tx.Now
	}
	tx.hasChanges = true
	return tx.lastChangedAt
}

// Write runs write under the lock of orgID, for a caller that is not a member (a link or a job).
func (w *Writer) Write(ctx context.Context, orgID uuid.UUID, write func(tx *OrgTx) error) error {
	return w.Transact(ctx, func(tx *Tx) error {
		orgTx, err := tx.LockOrganisation(orgID)
		if err != nil {
			return err
		}
		return write(orgTx)
	})
}

// WriteAsMember runs write under the lock of orgID with the role that userID has inside that lock.
// It returns apierror.ErrNotMember if there is none.
func (w *Writer) WriteAsMember(ctx context.Context, orgID, userID uuid.UUID, write func(tx *OrgTx, role api.Role) error) error {
	return w.Transact(ctx, func(tx *Tx) error {
		var lastChangedAt time.Time
		var role api.Role
		// Locking the membership too makes PostgreSQL re-read it after waiting for the organisation.
		// Otherwise the role would come from the snapshot taken before the wait.
		err := tx.Raw(`
			SELECT o.last_changed_at, m.role
			FROM organisations o JOIN memberships m ON m.org_id = o.id
			WHERE o.id = ? AND m.user_id = ? AND NOT m.deleted
			FOR NO KEY UPDATE OF o, m`, orgID, userID).Row().Scan(&lastChangedAt, &role)
		if errors.Is(err, sql.ErrNoRows) {
			return apierror.ErrNotMember
		}
		if err != nil {
			return fmt.Errorf("lock organisation %s: %w", orgID, err)
		}
		return write(tx.addOrgTx(orgID, lastChangedAt), role)
	})
}

// Transact runs write in one transaction. A caller that locks several organisations locks each
// once and in id order, which prevents deadlocks.
func (w *Writer) Transact(ctx context.Context, write func(tx *Tx) error) error {
	tx := &Tx{now: w.now}
	err := w.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		tx.DB = db
		if err := write(tx); err != nil {
			return err
		}
		return tx.saveCounters()
	})
	if err != nil {
		return err
	}
	for _, orgTx := range tx.orgTxs {
		if orgTx.hasChanges {
			w.notifier.NotifyChange(orgTx.OrgID)
		}
	}
	return nil
}

// LockOrganisation waits for the lock of orgID, or returns ErrOrganisationNotFound.
func (tx *Tx) LockOrganisation(orgID uuid.UUID) (*OrgTx, error) {
	var lastChangedAt time.Time
	err := tx.Raw(`SELECT last_changed_at FROM organisations WHERE id = ? FOR NO KEY UPDATE`, orgID).Row().Scan(&lastChangedAt)
	if errors.Is(err, sql.ErrNoRows) {
		return nil, ErrOrganisationNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("lock organisation %s: %w", orgID, err)
	}
	return tx.addOrgTx(orgID, lastChangedAt), nil
}

func (tx *Tx) addOrgTx(orgID uuid.UUID, lastChangedAt time.Time) *OrgTx {
	orgTx := &OrgTx{DB: tx.DB, OrgID: orgID, Now: tx.now().UTC().Truncate(time.Microsecond), lastChangedAt: lastChangedAt}
	tx.orgTxs = append(tx.orgTxs, orgTx)
	return orgTx
}

func (tx *Tx) saveCounters() error {
	for _, orgTx := range tx.orgTxs {
		if !orgTx.hasChanges {
			continue
		}
		err := tx.Exec(`UPDATE organisations SET last_changed_at = ? WHERE id = ?`, orgTx.lastChangedAt, orgTx.OrgID).Error
		if err != nil {
			return fmt.Errorf("save change counter of organisation %s: %w", orgTx.OrgID, err)
		}
	}
	return nil
}

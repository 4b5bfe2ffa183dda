package recordsync

import (
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"

	"snaglens/server/internal/database"
	"snaglens/server/internal/model"
)

// row is a pointer to one of the synced models.
type row interface {
	GetRecord() *model.Record
}

// untypedCache is the part of a rowCache that does not depend on its row type.
type untypedCache interface {
	request(id uuid.UUID)
	loadRequested() ([]row, error)
	find(id uuid.UUID) (row, bool)
	publishChange(id uuid.UUID)
	flush() error
}

// rowCache holds the rows of one table that a batch uses. It reads them with one statement and
// writes the changed ones with one more.
type rowCache[Row row] struct {
	tx           *database.OrgTx
	rowsByID     map[uuid.UUID]Row
	requestedIDs map[uuid.UUID]bool
	dirtyIDs     map[uuid.UUID]bool
	dirtyRows    []Row
	hasUpdates   bool
}

func newRowCache[Row row](tx *database.OrgTx) *rowCache[Row] {
	return &rowCache[Row]{
		tx:           tx,
		rowsByID:     map[uuid.UUID]Row{},
		requestedIDs: map[uuid.UUID]bool{},
		dirtyIDs:     map[uuid.UUID]bool{},
	}
}

func (c *rowCache[Row]) request(id uuid.UUID) { c.requestedIDs[id] = true }

func (c *rowCache[Row]) loadRequested() ([]row, error) {
	return c.loadByColumn("id", slices.Collect(maps.Keys(c.requestedIDs)))
}

// loadByColumn caches and returns the rows whose column holds one of ids. It must precede changes.
func (c *rowCache[Row]) loadByColumn(column string, ids []uuid.UUID) ([]row, error) {
	if len(ids) == 0 {
		return nil, nil
	}
	typedRows, err := readRows[Row](c.tx.Where(column+" = ANY(?) AND "+inOrganisationSQL, bindIDs(ids), c.tx.OrgID))
	if err != nil {
		return nil, fmt.Errorf("load %T by %s: %w", typedRows, column, err)
	}
	rows := make([]row, len(typedRows))
	for index, typedRow := range typedRows {
		c.rowsByID[typedRow.GetRecord().ID] = typedRow
		rows[index] = typedRow
	}
	return rows, nil
}

func (c *rowCache[Row]) find(id uuid.UUID) (row, bool) {
	cached, exists := c.rowsByID[id]
	if !exists {
		return nil, false
	}
	return cached, true
}

// insert adds newRow and fills in its model.Record.
func (c *rowCache[Row]) insert(id uuid.UUID, newRow Row) {
	*newRow.GetRecord() = model.Record{ID: id, OrgID: c.tx.OrgID, ServerChangedAt: c.tx.NextChangedAt()}
	c.rowsByID[id] = newRow
	c.dirtyIDs[id] = true
	c.dirtyRows = append(c.dirtyRows, newRow)
}

// publishChange schedules a changed row for writing, with a new serverChangedAt.
func (c *rowCache[Row]) publishChange(id uuid.UUID) {
	c.rowsByID[id].GetRecord().ServerChangedAt = c.tx.NextChangedAt()
	c.markDirty(id)
}

// markDirty schedules a changed row for writing. Devices do not pull it again.
func (c *rowCache[Row]) markDirty(id uuid.UUID) {
	if !c.dirtyIDs[id] {
		c.dirtyIDs[id], c.hasUpdates = true, true
		c.dirtyRows = append(c.dirtyRows, c.rowsByID[id])
	}
}

func (c *rowCache[Row]) flush() error {
	if len(c.dirtyRows) == 0 {
		return nil
	}
	if err := writeRows(c.tx.DB, c.dirtyRows, c.hasUpdates); err != nil {
		return fmt.Errorf("write %T: %w", c.dirtyRows, err)
	}
	clear(c.dirtyIDs)
	c.dirtyRows, c.hasUpdates = nil, false
	return nil
}

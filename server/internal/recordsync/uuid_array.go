package recordsync

import (
	"database/sql/driver"
	"strings"

	"github.com/google/uuid"
)

// uuidArray binds ids as one uuid[] parameter. GORM would bind a slice as one parameter per id.
type uuidArray []uuid.UUID

func (ids uuidArray) Value() (driver.Value, error) {
	return "{" + strings.Join(uuid.UUIDs(ids).Strings(), ",") + "}", nil
}

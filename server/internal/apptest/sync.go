package apptest

import (
	"encoding/json"
	"maps"
	"net/http"
	"net/url"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"snaglens/server/api"
)

// Fields is an op payload, by JSON field name.
type Fields map[string]any

// Page is api.SyncPage with typed records. A tombstone has only ID, Deleted and ServerChangedAt.
type Page struct {
	Projects        []api.Project
	Galleries       []api.Gallery
	Photos          []api.Photo
	Pins            []api.Pin
	PinTasks        []api.PinTask
	PinEvents       []api.PinEvent
	PinNotes        []api.PinNote
	Attachments     []api.Attachment
	Strokes         []api.Stroke
	ShareLinks      []api.ShareLink
	GalleryComments []api.GalleryComment
	SignOffs        []api.SignOff
	Members         []api.Member
	NextSince       string
	HasMore         bool
	Role            api.Role
}

// BuildUpsert returns an upsert with a new op id. Later fieldSets override earlier ones.
func (c *Client) BuildUpsert(entity api.Entity, entityID uuid.UUID, fieldSets ...Fields) api.SyncOp {
	fields := Fields{}
	for _, fieldSet := range fieldSets {
		maps.Copy(fields, fieldSet)
	}
	payload, err := json.Marshal(fields)
	require.NoError(c.Server.t, err)
	return api.SyncOp{ID: uuid.New(), Entity: entity, EntityID: entityID, Op: api.OpTypeUpsert, Payload: payload}
}

// BuildUpdate returns an update that wins every conflict, unless fields has its own updatedAt.
func (c *Client) BuildUpdate(entity api.Entity, entityID uuid.UUID, fields Fields) api.SyncOp {
	return c.BuildUpsert(entity, entityID, Fields{"updatedAt": c.Server.Clock.Now().Add(time.Hour)}, fields)
}

// BuildDelete returns a delete with a new op id.
func BuildDelete(entity api.Entity, entityID uuid.UUID) api.SyncOp {
	return api.SyncOp{ID: uuid.New(), Entity: entity, EntityID: entityID, Op: api.OpTypeDelete}
}

// Push sends ops to the client's organisation in one request.
func (c *Client) Push(ops ...api.SyncOp) []api.OpResult {
	c.Server.t.Helper()
	response := c.Post("/sync/ops", api.PushRequest{OrgID: c.OrgID, Ops: ops})
	return Decode[api.PushResult](c.Server.t, response, http.StatusOK).Results
}

// Apply pushes ops and requires that each is applied.
func (c *Client) Apply(ops ...api.SyncOp) []api.OpResult {
	c.Server.t.Helper()
	results := c.Push(ops...)
	for index, result := range results {
		if result.Status != api.OpStatusApplied {
			c.Server.t.Fatalf("op %d (%s) is %s: %s", index, ops[index].Entity, result.Status, *result.Message)
		}
	}
	return results
}

// UpdateRecord changes the given fields of a record.
func (c *Client) UpdateRecord(entity api.Entity, entityID uuid.UUID, fields Fields) {
	c.Server.t.Helper()
	c.Apply(c.BuildUpdate(entity, entityID, fields))
}

// DeleteRecord deletes a record.
func (c *Client) DeleteRecord(entity api.Entity, entityID uuid.UUID) {
	c.Server.t.Helper()
	c.Apply(BuildDelete(entity, entityID))
}

// DecodeRecord returns the record of result.
func DecodeRecord[Record any](c *Client, result api.OpResult) Record {
	c.Server.t.Helper()
	encoded, err := json.Marshal(result.Record)
	require.NoError(c.Server.t, err)
	var record Record
	require.NoError(c.Server.t, json.Unmarshal(encoded, &record))
	return record
}

// GetPullPath returns the path of a pull. An empty since starts from the beginning.
func (c *Client) GetPullPath(since string, limit int) string {
	query := url.Values{"orgId": {c.OrgID.String()}, "limit": {strconv.Itoa(limit)}}
	if since != "" {
		query.Set("since", since)
	}
	return "/sync?" + query.Encode()
}

// PullPage returns at most limit records changed after since.
func (c *Client) PullPage(since string, limit int) Page {
	c.Server.t.Helper()
	return Decode[Page](c.Server.t, c.Get(c.GetPullPath(since, limit)), http.StatusOK)
}

// PullSince returns every record changed after since, which must fit in one page.
func (c *Client) PullSince(since string) Page {
	c.Server.t.Helper()
	page := c.PullPage(since, 10000)
	require.False(c.Server.t, page.HasMore, "the changes exceed one page")
	return page
}

// PullAll returns every record of the client's organisation.
func (c *Client) PullAll() Page {
	c.Server.t.Helper()
	return c.PullSince("")
}

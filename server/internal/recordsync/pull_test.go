package recordsync_test

import (
	"fmt"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/api"
	"snaglens/server/internal/apptest"
)

// changeLog keeps the latest serverChangedAt of each pulled record, as a device does.
type changeLog struct {
	since   string
	cursors map[string]string
}

// pullPage pulls one page into the log and returns its record count and hasMore.
func (l *changeLog) pullPage(t *testing.T, client *apptest.Client, limit int) (int, bool) {
	t.Helper()
	page := apptest.Decode[map[string]any](t, client.Get(client.GetPullPath(l.since, limit)), http.StatusOK)
	recordCount := 0
	for arrayName, value := range page {
		records, _ := value.([]any)
		for _, record := range records {
			record := record.(map[string]any)
			l.cursors[fmt.Sprint(arrayName, "/", record["id"])] = record["serverChangedAt"].(string)
			recordCount++
		}
	}
	l.since = page["nextSince"].(string)
	return recordCount, page["hasMore"].(bool)
}

// pullToEnd returns the record count of each page.
func (l *changeLog) pullToEnd(t *testing.T, client *apptest.Client, limit int) []int {
	t.Helper()
	var recordCounts []int
	for {
		recordCount, hasMore := l.pullPage(t, client, limit)
		recordCounts = append(recordCounts, recordCount)
		if !hasMore {
			return recordCounts
		}
	}
}

func pullChangeLog(t *testing.T, client *apptest.Client) *changeLog {
	t.Helper()
	log := &changeLog{cursors: map[string]string{}}
	log.pullToEnd(t, client, 10000)
	return log
}

func TestTheLimitAppliesToAllEntitiesTogether(t *testing.T) {
	owner := newOwner(t)
	owner.CreateSite()
	owner.CreateSite()
	paged := &changeLog{cursors: map[string]string{}}

	recordCounts := paged.pullToEnd(t, owner, 5)

	assert.Equal(t, []int{5, 5, 3}, recordCounts)
	assert.Equal(t, pullChangeLog(t, owner), paged)
}

func TestAFullLastPageHasNoMore(t *testing.T) {
	owner := newOwner(t)
	owner.CreateProject()

	assert.False(t, owner.PullPage("", 2).HasMore)
}

func TestAPullWithNoChangesKeepsTheCursor(t *testing.T) {
	owner := newOwner(t)
	cursor := owner.PullAll().NextSince

	page := owner.PullSince(cursor)

	assert.Equal(t, cursor, page.NextSince)
	assert.Equal(t, []api.Member{}, page.Members)
}

func TestAChangeIsPulledEvenIfTheServerClockWentBack(t *testing.T) {
	owner := newOwner(t)
	cursor := owner.PullAll().NextSince
	owner.Server.Clock.Advance(-time.Minute)

	project := owner.CreateProject()

	assert.Equal(t, []api.Project{project}, owner.PullSince(cursor).Projects)
}

func TestJoiningAnOrganisationBringsItsWholeHistory(t *testing.T) {
	owner := newOwner(t)
	createWork(owner)

	viewer := addMember(owner, api.RoleViewer)

	assert.Equal(t, pullChangeLog(t, owner), pullChangeLog(t, viewer))
	assert.Equal(t, api.RoleViewer, viewer.PullAll().Role)
}

func TestARemovedMemberIsPulledAsATombstone(t *testing.T) {
	owner := newOwner(t)
	member := addMember(owner, api.RoleMember)
	cursor := owner.PullAll().NextSince
	apptest.RequireStatus(t, owner.Delete(member.GetMembershipPath()), http.StatusNoContent)

	page := owner.PullSince(cursor)

	assert.Equal(t, []api.Member{{ID: member.MembershipID, Deleted: true, ServerChangedAt: page.NextSince}}, page.Members)
}

func TestAMalformedPullNamesItsParameter(t *testing.T) {
	owner := newOwner(t)
	for path, parameter := range map[string]string{
		owner.GetPullPath("yesterday", 10): "since",
		owner.GetPullPath("", 0):           "limit",
		"/sync?orgId=1":                    "orgId",
	} {
		assert.Contains(t, apptest.RequireError(t, owner.Get(path), http.StatusBadRequest, api.ErrorCodeInvalidRequest), parameter)
	}
}

func TestAPullDuring16ConcurrentWritersSkipsNoRow(t *testing.T) {
	const writerCount, batchCount = 16, 10
	owner := newOwner(t)
	site := owner.CreateSite()
	servers := []*apptest.Server{owner.Server, owner.Server.StartPeer()}
	var writers sync.WaitGroup
	var finishedCount atomic.Int32
	for index := range writerCount {
		writer := owner.WithServer(servers[index%len(servers)])
		writers.Go(func() {
			defer finishedCount.Add(1)
			for range batchCount {
				pin := writer.BuildCreate(api.EntityPin, fields{"photoId": site.Photo.ID})
				writer.Apply(pin,
					writer.BuildCreate(api.EntityPinNote, fields{"pinId": pin.EntityID}),
					writer.BuildUpdate(api.EntityPinTask, site.Pin.ID, fields{"title": pin.ID.String()}))
			}
		})
	}
	reader := &changeLog{cursors: map[string]string{}}

	for pageIndex := 0; finishedCount.Load() < writerCount; pageIndex++ {
		reader.pullPage(t, owner, []int{7, 2000}[pageIndex%2])
	}
	writers.Wait()
	reader.pullToEnd(t, owner, 2000)

	assert.Equal(t, pullChangeLog(t, owner), reader)
	pins := owner.PullAll().Pins
	require.Len(t, pins, 1+writerCount*batchCount)
	for index, pin := range pins {
		assert.Equal(t, index+1, pin.Number)
	}
}

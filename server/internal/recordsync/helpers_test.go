package recordsync_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/api"
	"snaglens/server/internal/apptest"
)

type fields = apptest.Fields

// newOwner starts a server for a parallel test and signs in the owner of one organisation.
func newOwner(t *testing.T) *apptest.Client {
	t.Helper()
	t.Parallel()
	return apptest.NewServer(t).SignIn("owner@example.com")
}

func addMember(owner *apptest.Client, role api.Role) *apptest.Client {
	return owner.Server.AddMember(owner, uuid.NewString()+"@example.com", role)
}

func pushOne(client *apptest.Client, op api.SyncOp) api.OpResult {
	return client.Push(op)[0]
}

func getStatuses(results []api.OpResult) []api.OpStatus {
	statuses := make([]api.OpStatus, len(results))
	for index, result := range results {
		statuses[index] = result.Status
	}
	return statuses
}

func getEventTypes(events []api.PinEvent) []api.PinEventType {
	types := make([]api.PinEventType, len(events))
	for index, event := range events {
		types[index] = event.Type
	}
	return types
}

func assertInvalid(t *testing.T, result api.OpResult, expectedMessagePart string) {
	t.Helper()
	require.Equal(t, api.OpStatusInvalid, result.Status)
	assert.Contains(t, *result.Message, expectedMessagePart)
}

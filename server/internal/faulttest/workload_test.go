package faulttest

import (
	"bytes"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/api"
	"snaglens/server/internal/apptest"
)

const (
	workerCountPerType = 3
	notesPerPush       = 5
	uploadSizeBytes    = 256 << 10
	retryDelay         = 20 * time.Millisecond
	// drainTimeout bounds the retries of the requests that are in progress when a workload stops.
	drainTimeout = time.Minute
)

// workload pushes notes and uploads files continuously. Like a device, it repeats a request until
// the server acknowledges it, and never repeats an acknowledged one.
type workload struct {
	t          *testing.T
	client     *apptest.Client
	pinID      uuid.UUID
	httpClient http.Client
	serverURL  atomic.Pointer[string]
	isStopping atomic.Bool
	workers    sync.WaitGroup
	cancel     context.CancelFunc

	pushCount, uploadCount, failureCount atomic.Int64

	mutex        sync.Mutex
	noteIDs      []uuid.UUID
	digestsByKey map[string][sha256.Size]byte
}

func startWorkload(t *testing.T, client *apptest.Client, serverURL string) *workload {
	t.Helper()
	load := &workload{t: t, client: client, pinID: client.CreateSite().Pin.ID, digestsByKey: map[string][sha256.Size]byte{}}
	load.httpClient.Transport = &http.Transport{MaxIdleConnsPerHost: 2 * workerCountPerType}
	load.serverURL.Store(&serverURL)
	ctx, cancel := context.WithCancel(t.Context())
	load.cancel = cancel
	for range workerCountPerType {
		for _, sendRequest := range []func(context.Context){load.pushNotes, load.uploadFile} {
			load.workers.Go(func() {
				for !load.isStopping.Load() && ctx.Err() == nil {
					sendRequest(ctx)
				}
			})
		}
	}
	t.Cleanup(func() {
		load.workers.Wait()
		load.httpClient.CloseIdleConnections()
	})
	return load
}

// waitForProgress returns once more pushes and uploads are acknowledged than can have been in flight.
func (w *workload) waitForProgress() {
	w.t.Helper()
	pushCount, uploadCount := w.pushCount.Load(), w.uploadCount.Load()
	apptest.WaitUntil(w.t, "pushes and uploads are acknowledged", func() bool {
		return w.pushCount.Load() > pushCount+workerCountPerType && w.uploadCount.Load() > uploadCount+workerCountPerType
	})
}

func (w *workload) waitForFailures() {
	w.t.Helper()
	failureCount := w.failureCount.Load()
	apptest.WaitUntil(w.t, "requests fail", func() bool { return w.failureCount.Load() > failureCount+2*workerCountPerType })
}

// stopAndVerify requires that the server holds each acknowledged note once and each file whole.
func (w *workload) stopAndVerify() {
	w.t.Helper()
	w.isStopping.Store(true)
	defer time.AfterFunc(drainTimeout, w.cancel).Stop()
	w.workers.Wait()

	var storedNoteIDs []uuid.UUID
	for page := (apptest.Page{HasMore: true}); page.HasMore; {
		page = w.client.PullPage(page.NextSince, 2000)
		for _, note := range page.PinNotes {
			storedNoteIDs = append(storedNoteIDs, note.ID)
		}
	}
	assert.ElementsMatch(w.t, w.noteIDs, storedNoteIDs)
	for blobKey, expectedDigest := range w.digestsByKey {
		assert.Equal(w.t, expectedDigest, sha256.Sum256(w.client.Get("/media/"+blobKey).Body), "blob %s", blobKey)
	}

	// An upload whose response was lost may have been stored too, but never in part.
	var blobKeys []string
	require.NoError(w.t, w.client.Server.DB.Table("blobs").Where("NOT is_image").Pluck("key", &blobKeys).Error)
	for _, blobKey := range blobKeys {
		sizeBytes := len(w.client.Get("/media/" + blobKey).Body)
		assert.Equal(w.t, uploadSizeBytes, sizeBytes, "blob %s", blobKey)
	}
}

func (w *workload) pushNotes(ctx context.Context) {
	ops := make([]api.SyncOp, notesPerPush)
	for index := range ops {
		ops[index] = w.client.BuildCreate(api.EntityPinNote, apptest.Fields{"pinId": w.pinID})
	}
	for len(ops) > 0 {
		var response api.PushResult
		body, err := json.Marshal(api.PushRequest{OrgID: w.client.OrgID, Ops: ops})
		if err != nil {
			w.t.Errorf("encode push request: %v", err)
			return
		}
		if !w.postUntilAccepted(ctx, "/sync/ops", "application/json", body, &response) {
			return
		}
		ops = w.recordResults(ops, response.Results)
	}
	w.pushCount.Add(1)
}

// recordResults returns the ops to send again. A fault must never make the server reject an op.
func (w *workload) recordResults(ops []api.SyncOp, results []api.OpResult) (remainingOps []api.SyncOp) {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	for index, result := range results {
		switch result.Status {
		case api.OpStatusApplied:
			w.noteIDs = append(w.noteIDs, ops[index].EntityID)
		case api.OpStatusError, api.OpStatusSkipped:
			remainingOps = append(remainingOps, ops[index])
		default:
			w.t.Errorf("op was rejected with status %s", result.Status)
		}
	}
	return remainingOps
}

func (w *workload) uploadFile(ctx context.Context) {
	content := bytes.Repeat([]byte(rand.Text()[:16]), uploadSizeBytes/16)
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	// Writes to a bytes.Buffer cannot fail.
	_ = form.WriteField("orgId", w.client.OrgID.String())
	filePart, _ := form.CreateFormFile("file", "file.txt")
	_, _ = filePart.Write(content)
	_ = form.Close()

	var stored api.StoredMedia
	if !w.postUntilAccepted(ctx, "/media", form.FormDataContentType(), body.Bytes(), &stored) {
		return
	}
	w.mutex.Lock()
	defer w.mutex.Unlock()
	w.digestsByKey[stored.BlobKey] = sha256.Sum256(content)
	w.uploadCount.Add(1)
}

// postUntilAccepted retries after a connection error, a 429 or a 5xx. Any other 4xx fails the test,
// because a device would discard its change or sign out.
func (w *workload) postUntilAccepted(ctx context.Context, path, contentType string, body []byte, result any) bool {
	for ; ctx.Err() == nil; time.Sleep(retryDelay) {
		status, responseBody, err := w.post(ctx, path, contentType, body)
		if err != nil || status == http.StatusTooManyRequests || status >= http.StatusInternalServerError {
			w.failureCount.Add(1)
			continue
		}
		return assert.Less(w.t, status, http.StatusBadRequest, "%s: %s", path, responseBody) &&
			assert.NoError(w.t, json.Unmarshal(responseBody, result))
	}
	w.t.Errorf("POST %s was never acknowledged", path)
	return false
}

func (w *workload) post(ctx context.Context, path, contentType string, body []byte) (int, []byte, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, *w.serverURL.Load()+path, bytes.NewReader(body))
	if err != nil {
		return 0, nil, err
	}
	request.Header = http.Header{"Authorization": {"Bearer " + w.client.Token}, "Content-Type": {contentType}}
	response, err := w.httpClient.Do(request)
	if err != nil {
		return 0, nil, err
	}
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	return response.StatusCode, responseBody, err
}

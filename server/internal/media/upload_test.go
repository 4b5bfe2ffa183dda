package media_test

import (
	"bytes"
	"net/http"
	"os"
	"path/filepath"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/api"
	"snaglens/server/internal/apptest"
	"snaglens/server/internal/media"
)

func signInOwner(t testing.TB) *apptest.Client {
	return apptest.NewServer(t).SignIn("owner@example.com")
}

func postPart(client *apptest.Client, uploadID uuid.UUID, offset, totalSize int, content string) apptest.Response {
	return client.PostMedia([]byte(content), map[string]string{
		"uploadId":  uploadID.String(),
		"offset":    strconv.Itoa(offset),
		"totalSize": strconv.Itoa(totalSize),
	})
}

func findMediaFiles(t *testing.T, client *apptest.Client, pattern string) []string {
	paths, err := filepath.Glob(filepath.Join(client.Server.Config.MediaDir, pattern))
	require.NoError(t, err)
	return paths
}

func TestUploadAcceptsAFileAtTheLimit(t *testing.T) {
	t.Parallel()
	owner := signInOwner(t)

	key := owner.UploadFile(make([]byte, media.MaxUploadBytes))

	assert.Len(t, owner.Get("/media/"+key).Body, media.MaxUploadBytes)
}

func TestUploadOverTheLimitStoresNothing(t *testing.T) {
	t.Parallel()
	owner := signInOwner(t)

	response := owner.PostMedia(make([]byte, media.MaxUploadBytes+1), nil)

	message := apptest.RequireError(t, response, http.StatusRequestEntityTooLarge, api.ErrorCodeTooLarge)
	assert.Equal(t, "File too large (max 25 MB)", message)
	assert.Empty(t, findMediaFiles(t, owner, "*/*"))
}

func TestUploadRefusesAViewer(t *testing.T) {
	t.Parallel()
	owner := signInOwner(t)
	viewer := owner.Server.AddMember(owner, "viewer@example.com", api.RoleViewer)

	apptest.RequireError(t, viewer.PostMedia([]byte("text"), nil), http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestUploadRefusesAnotherOrganisation(t *testing.T) {
	t.Parallel()
	owner := signInOwner(t)
	outsider := owner.Server.SignIn("outsider@example.com")

	response := outsider.PostMedia([]byte("text"), map[string]string{"orgId": owner.OrgID.String()})

	apptest.RequireError(t, response, http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestUploadNamesTheInvalidField(t *testing.T) {
	t.Parallel()
	owner := signInOwner(t)
	responses := map[string]apptest.Response{
		"orgId":     owner.PostMedia([]byte("text"), map[string]string{"orgId": "x"}),
		"file":      owner.PostMedia(nil, nil),
		"uploadId":  owner.PostMedia([]byte("text"), map[string]string{"offset": "0"}),
		"offset":    postPart(owner, uuid.New(), -1, 4, "text"),
		"totalSize": postPart(owner, uuid.New(), 0, 3, "text"),
	}

	for field, response := range responses {
		assert.Contains(t, apptest.RequireError(t, response, http.StatusBadRequest, api.ErrorCodeInvalidRequest), field)
	}
}

func TestTruncatedUploadStoresNothing(t *testing.T) {
	t.Parallel()
	owner := signInOwner(t)
	body := "--b\r\nContent-Disposition: form-data; name=\"orgId\"\r\n\r\n" + owner.OrgID.String() +
		"\r\n--b\r\nContent-Disposition: form-data; name=\"file\"; filename=\"a\"\r\n\r\nfirst half"

	response := owner.Send(http.MethodPost, "/media", http.Header{"Content-Type": {"multipart/form-data; boundary=b"}}, bytes.NewBufferString(body))

	apptest.RequireError(t, response, http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	assert.Empty(t, findMediaFiles(t, owner, "*/*"))
}

func TestPartsSentToTwoProcessesFormOneFile(t *testing.T) {
	t.Parallel()
	owner, uploadID := signInOwner(t), uuid.New()
	apptest.RequireStatus(t, postPart(owner, uploadID, 0, 6, "abc"), http.StatusAccepted)

	response := postPart(owner.WithServer(owner.Server.StartPeer()), uploadID, 3, 6, "def")

	stored := apptest.Decode[api.StoredMedia](t, response, http.StatusCreated)
	assert.Equal(t, "abcdef", string(owner.Get("/media/"+stored.BlobKey).Body))
}

func TestPartAtAnotherOffsetReportsWhereToContinue(t *testing.T) {
	t.Parallel()
	owner, uploadID := signInOwner(t), uuid.New()
	postPart(owner, uploadID, 0, 8, "abcd")

	for offset, content := range map[int]string{0: "ab", 6: "gh"} {
		progress := apptest.Decode[api.UploadProgress](t, postPart(owner, uploadID, offset, 8, content), http.StatusAccepted)
		assert.EqualValues(t, 4, progress.ReceivedBytes)
	}
}

func TestRepeatedLastPartReturnsTheSameKey(t *testing.T) {
	t.Parallel()
	owner, uploadID := signInOwner(t), uuid.New()
	postPart(owner, uploadID, 0, 6, "abc")
	first := apptest.Decode[api.StoredMedia](t, postPart(owner, uploadID, 3, 6, "def"), http.StatusCreated)

	repeated := apptest.Decode[api.StoredMedia](t, postPart(owner, uploadID, 3, 6, "def"), http.StatusCreated)

	assert.Equal(t, first, repeated)
}

func TestFirstPartOfAFileOverTheLimitIsRefused(t *testing.T) {
	t.Parallel()

	response := postPart(signInOwner(t), uuid.New(), 0, media.MaxUploadBytes+1, "abc")

	apptest.RequireError(t, response, http.StatusRequestEntityTooLarge, api.ErrorCodeTooLarge)
}

func TestPurgeRemovesOnlyAbandonedParts(t *testing.T) {
	t.Parallel()
	owner := signInOwner(t)
	postPart(owner, uuid.New(), 0, 6, "old")
	postPart(owner, uuid.New(), 0, 6, "new")
	paths := findMediaFiles(t, owner, "parts/*")
	eightDaysAgo := owner.Server.Clock.Now().Add(-8 * 24 * time.Hour)
	require.NoError(t, os.Chtimes(paths[0], eightDaysAgo, eightDaysAgo))

	owner.Server.RunTask(media.TaskPurgeIncompleteFiles)

	assert.Equal(t, paths[1:], findMediaFiles(t, owner, "parts/*"))
}

func TestBlobOfAnotherOrganisationIsNotFound(t *testing.T) {
	t.Parallel()
	owner := signInOwner(t)
	key := owner.UploadFile([]byte("text"))

	response := owner.Server.SignIn("outsider@example.com").Get("/media/" + key)

	apptest.RequireError(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestUploadedHTMLIsServedAsASandboxedAttachment(t *testing.T) {
	t.Parallel()
	owner := signInOwner(t)

	response := owner.Get("/media/" + owner.UploadFile([]byte("<html><script>alert(1)</script></html>")))

	assert.Equal(t, "attachment", response.Header.Get("Content-Disposition"))
	assert.Contains(t, response.Header.Get("Content-Security-Policy"), "sandbox")
}

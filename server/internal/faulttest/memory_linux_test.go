package faulttest

import (
	"fmt"
	"net/http"
	"os"
	"regexp"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/api"
	"snaglens/server/internal/apptest"
)

const maxPeakMemoryBytes = 512_000_000

var peakMemoryPattern = regexp.MustCompile(`VmHWM:\s+(\d+) kB`)

// startMeasuredProcess returns a client of a new server process, and fails the test at its end if
// the peak resident memory of that process reached maxPeakMemoryBytes.
func startMeasuredProcess(t *testing.T) *apptest.Client {
	t.Helper()
	server := apptest.NewServer(t)
	client := server.SignIn(email)
	// Without Redis no job runs, so an image is decoded once, by the request for its rendition.
	server.Redis.Close()
	process := startProcess(t, server.Config)
	t.Cleanup(func() {
		peakBytes := readPeakMemoryBytes(t, process.Process.Pid)
		t.Logf("peak memory: %d MB", peakBytes/1_000_000)
		assert.Less(t, peakBytes, maxPeakMemoryBytes)
	})
	server.URL = process.url
	return client
}

func readPeakMemoryBytes(t *testing.T, processID int) int {
	t.Helper()
	status, err := os.ReadFile(fmt.Sprintf("/proc/%d/status", processID))
	require.NoError(t, err)
	match := peakMemoryPattern.FindSubmatch(status)
	require.NotNil(t, match, "process %d has exited", processID)
	kibibyteCount, err := strconv.Atoi(string(match[1]))
	require.NoError(t, err)
	return kibibyteCount << 10
}

func requestDisplayRendition(client *apptest.Client, content []byte) apptest.Response {
	return client.Get("/media/" + client.UploadFile(content) + "?size=display")
}

func TestLargestImagesAreRenderedWithinTheMemoryLimit(t *testing.T) {
	client := startMeasuredProcess(t)
	files := [][]byte{
		buildPNG(8, 7070, 7070),
		buildPNG(16, 5000, 5000),
		buildJPEG(baselineFrameMarker, 7070, 7070),
		buildJPEG(progressiveFrameMarker, 3640, 3640),
	}

	statusCounts := apptest.CountConcurrentStatuses(len(files), func(index int) apptest.Response {
		return requestDisplayRendition(client, files[index])
	})

	assert.Equal(t, map[int]int{http.StatusOK: len(files)}, statusCounts)
}

func TestBadInputIsAnsweredWithinTheMemoryLimit(t *testing.T) {
	client := startMeasuredProcess(t)
	pin := client.CreateSite().Pin

	for name, file := range map[string]struct {
		content         []byte
		expectedMessage string
	}{
		"100-megapixel PNG":             {buildPNG(8, 10_000, 10_000), "The limit is 50 megapixels"},
		"49-megapixel 16-bit PNG":       {buildPNG(16, 7000, 7000), "too large for its format"},
		"49-megapixel progressive JPEG": {buildJPEG(progressiveFrameMarker, 7000, 7000), "too large for its format"},
		"PNG of one long column":        {buildPNG(8, 1, 10_000_000), "The longest side"},
		"PNG with a 300 MB ICC profile": {buildPNG(8, 8, 8, buildPNGChunk("iCCP", []byte("sRGB\x00\x00"), compressZeros(300<<20))), "can't be used as a photo"},
	} {
		response := requestDisplayRendition(client, file.content)

		require.Equal(t, http.StatusUnsupportedMediaType, response.Status, name)
		assert.Contains(t, string(response.Body), file.expectedMessage, name)
	}

	note := client.BuildCreate(api.EntityPinNote, apptest.Fields{"pinId": pin.ID, "text": "a\x00b"})
	assert.Equal(t, "text must not contain a NUL character.", *client.Push(note)[0].Message)

	attachment := client.CreateAttachment(pin.ID, apptest.Fields{"fileName": "../../x.html", "blobKey": client.UploadFile([]byte("<html></html>"))})
	assert.Equal(t, "attachment", client.Get("/media/"+attachment.BlobKey).Header.Get("Content-Disposition"))
}

package media

import (
	"io"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/internal/apierror"
)

// openFullStorage returns a Storage whose writes fail after two bytes.
func openFullStorage(t *testing.T) *Storage {
	storage, err := OpenStorage(t.TempDir())
	require.NoError(t, err)
	storage.copyBytes = func(output io.Writer, content io.Reader) (int64, error) {
		byteCount, _ := io.CopyN(output, content, 2)
		return byteCount, syscall.ENOSPC
	}
	return storage
}

func TestFullDiskIsReportedAndLeavesNoTruncatedBlob(t *testing.T) {
	storage := openFullStorage(t)

	_, err := (&Service{storage: storage, now: time.Now}).Save(t.Context(), uuid.New(), strings.NewReader("abcdef"))

	assert.Equal(t, http.StatusInsufficientStorage, apierror.From(err).Status)
	paths, err := filepath.Glob(filepath.Join(storage.rootDirectory, "*", "*"))
	require.NoError(t, err)
	assert.Empty(t, paths)
}

func TestPartInterruptedByAFullDiskCanBeRepeated(t *testing.T) {
	storage := openFullStorage(t)
	path := storage.getPartPath("upload")
	_, err := storage.writePart(path, 0, strings.NewReader("abcdef"))
	require.ErrorIs(t, err, syscall.ENOSPC)
	storage.copyBytes = io.Copy

	_, err = storage.writePart(path, 0, strings.NewReader("abcdef"))

	require.NoError(t, err)
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	assert.Equal(t, "abcdef", string(content))
}

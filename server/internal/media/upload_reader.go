package media

import (
	"errors"
	"io"
	"net/http"

	"snaglens/server/internal/apierror"
)

// uploadReader turns faults of the client's content into API errors at their source. Further up, a
// truncated body could not be told from a cut database connection, which the client must retry.
type uploadReader struct {
	content      io.Reader
	errOverLimit error
}

func newUploadReader(content io.Reader, maxBytes int64, errOverLimit error) uploadReader {
	return uploadReader{http.MaxBytesReader(nil, io.NopCloser(content), maxBytes), errOverLimit}
}

func (r uploadReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.content.Read(buffer)
	if _, isOverLimit := errors.AsType[*http.MaxBytesError](err); isOverLimit {
		return byteCount, r.errOverLimit
	}
	if errors.Is(err, io.ErrUnexpectedEOF) {
		return byteCount, apierror.InvalidRequest("The file ended before its closing boundary.").WithCause(err)
	}
	return byteCount, err
}

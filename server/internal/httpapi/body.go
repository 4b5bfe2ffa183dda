package httpapi

import (
	"errors"
	"io"

	"snaglens/server/internal/apierror"
)

// requestBody marks the failures of the connection. Further up, a body that was cut off could not
// be told from a malformed one, which the client must not send again.
type requestBody struct{ io.ReadCloser }

func (b requestBody) Read(buffer []byte) (int, error) {
	byteCount, err := b.ReadCloser.Read(buffer)
	if err != nil && !errors.Is(err, io.EOF) {
		return byteCount, apierror.ErrBodyInterrupted
	}
	return byteCount, err
}

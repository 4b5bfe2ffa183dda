package httpapi

import (
	"context"
	"errors"
	"io"
	"mime"
	"net/http"
	"time"
)

// sendDownload streams the output of write as an attachment. If that fails part-way it breaks the
// connection, so that the client reports a failed download and does not keep a truncated file.
func sendDownload(ctx context.Context, contentType, fileName string, write func(output io.Writer) error) error {
	c := getGinContext(ctx)
	c.Header("Content-Type", contentType)
	c.Header("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": fileName}))
	err := write(c.Writer)
	if err == nil {
		return nil
	}
	if c.Writer.Written() {
		// An expired deadline stops the final chunk. Unlike a panic, it lets the request be logged.
		return errors.Join(err, http.NewResponseController(c.Writer).SetWriteDeadline(time.Now()))
	}
	c.Header("Content-Type", "")
	c.Header("Content-Disposition", "")
	return err
}

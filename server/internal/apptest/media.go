package apptest

import (
	"bytes"
	"image"
	"image/jpeg"
	"maps"
	"mime/multipart"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"snaglens/server/api"
)

// PostForm sends fields and then, unless content is nil, a file part named fileField.
func (c *Client) PostForm(path string, fields map[string]string, fileField string, content []byte) Response {
	t := c.Server.t
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for name, value := range fields {
		require.NoError(t, form.WriteField(name, value))
	}
	if content != nil {
		// The server must ignore the client's file name.
		file, err := form.CreateFormFile(fileField, "../../x.html")
		require.NoError(t, err)
		_, err = file.Write(content)
		require.NoError(t, err)
	}
	require.NoError(t, form.Close())
	return c.Send(http.MethodPost, path, http.Header{"Content-Type": {form.FormDataContentType()}}, &body)
}

// PostMedia uploads content to the client's organisation. fields add to or replace orgId.
func (c *Client) PostMedia(content []byte, fields map[string]string) Response {
	allFields := map[string]string{"orgId": c.OrgID.String()}
	maps.Copy(allFields, fields)
	return c.PostForm("/media", allFields, "file", content)
}

// UploadFile uploads content whole and returns its blob key.
func (c *Client) UploadFile(content []byte) string {
	c.Server.t.Helper()
	return Decode[api.StoredMedia](c.Server.t, c.PostMedia(content, nil), http.StatusCreated).BlobKey
}

// EncodeJPEG returns a plain JPEG of the given size.
func EncodeJPEG(t testing.TB, width, height int) []byte {
	t.Helper()
	var buffer bytes.Buffer
	require.NoError(t, jpeg.Encode(&buffer, image.NewRGBA(image.Rect(0, 0, width, height)), nil))
	return buffer.Bytes()
}

// ReadPhotoFixture returns a file of PHOTO_FIXTURES_DIR, or skips the test if that is unset.
func ReadPhotoFixture(t testing.TB, name string) []byte {
	t.Helper()
	directory := os.Getenv("PHOTO_FIXTURES_DIR")
	if directory == "" {
		t.Skip("PHOTO_FIXTURES_DIR is unset")
	}
	content, err := os.ReadFile(filepath.Join(directory, name))
	require.NoError(t, err)
	return content
}

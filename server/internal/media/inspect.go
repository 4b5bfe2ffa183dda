package media

import (
	"fmt"
	"image"
	"io"
	"os"

	"github.com/gabriel-vasile/mimetype"
	"github.com/kovidgoyal/imaging/prism/meta/autometa"

	"snaglens/server/internal/model"
)

// inspectFile sets the type and dimensions of blob from the headers of the file at path.
func inspectFile(path string, blob *model.Blob) error {
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	defer file.Close()

	mimeType, err := mimetype.DetectReader(file)
	if err != nil {
		return fmt.Errorf("detect file type: %w", err)
	}
	blob.MimeType = mimeType.String()
	if mimetype.EqualsAny(blob.MimeType, "image/jpeg", "image/png", "image/webp") {
		blob.Width, blob.Height = readStillImageSize(file, blob.SizeBytes)
	}
	blob.IsImage = blob.GetPixelCount() > 0 && blob.GetPixelCount() <= model.MaxImagePixelCount
	return nil
}

// readStillImageSize returns 0, 0 for damaged headers, and for an animation, whose decoded size
// the pixel limit would not bound.
func readStillImageSize(file io.ReaderAt, sizeBytes int64) (width, height int) {
	config, _, err := image.DecodeConfig(io.NewSectionReader(file, 0, sizeBytes))
	if err != nil {
		return 0, 0
	}
	metadata, _, err := autometa.Load(io.NewSectionReader(file, 0, sizeBytes))
	if err != nil || metadata == nil || metadata.HasFrames {
		return 0, 0
	}
	return config.Width, config.Height
}

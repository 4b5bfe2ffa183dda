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

// inspectFile sets the type, dimensions and decoded size of blob from the headers of the file at path.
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
	inspectStillImage(file, blob)
	blob.IsImage = blob.GetPixelCount() > 0 && blob.DescribeExceededLimit() == ""
	return nil
}

// inspectStillImage leaves blob unchanged for an unsupported format, for damaged headers, and for an
// animation, whose decoded size its dimensions would not bound.
func inspectStillImage(file io.ReaderAt, blob *model.Blob) {
	openReader := func() *io.SectionReader { return io.NewSectionReader(file, 0, blob.SizeBytes) }
	estimateBytesPerPixel, isSupported := bytesPerPixelEstimators[blob.MimeType]
	if !isSupported {
		return
	}
	config, _, err := image.DecodeConfig(openReader())
	if err != nil {
		return
	}
	bytesPerPixel, isSafe := estimateBytesPerPixel(openReader(), config)
	if !isSafe {
		return
	}
	metadata, _, err := autometa.Load(openReader())
	if err != nil || metadata == nil || metadata.HasFrames {
		return
	}
	blob.Width, blob.Height = config.Width, config.Height
	blob.DecodedSizeBytes = int64(float64(min(blob.GetPixelCount(), model.MaxImagePixelCount)) * bytesPerPixel)
}

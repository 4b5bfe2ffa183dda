package media

import (
	"bytes"
	"context"
	"errors"
	"io"
	"io/fs"
	"net/http"
	"os"
	"runtime"
	"runtime/debug"

	"github.com/google/uuid"
	"github.com/kovidgoyal/imaging"
	"github.com/kovidgoyal/imaging/prism/meta/autometa"

	"snaglens/server/api"
	"snaglens/server/internal/apierror"
	"snaglens/server/internal/model"
)

// largeImageBytes is above the decoded size of any photo that the app has compressed.
const largeImageBytes = 50_000_000

// Size names a rendition.
type Size = api.RenditionSize

var allSizes = []Size{api.RenditionSizeThumbnail, api.RenditionSizeDisplay, api.RenditionSizeReport}

var renditionEncodings = map[Size]encoding{
	api.RenditionSizeThumbnail: {maxEdge: 480, filter: imaging.Box, qualities: []int{78}},
	api.RenditionSizeReport:    {maxEdge: 900, filter: imaging.Linear, qualities: []int{75, 60, 45, 30}, targetBytes: 75_000},
	api.RenditionSizeDisplay:   {maxEdge: 1600, filter: imaging.CatmullRom, qualities: []int{80}},
}

// photoEncoding matches what the app produces when it compresses a photo.
var photoEncoding = encoding{maxEdge: 2560, filter: imaging.CatmullRom, qualities: []int{80}}

var errDamagedImage = apierror.New(http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedMedia, "This image is damaged and can't be shown.")

// OpenRendition returns an upright JPEG with no metadata, and builds it first if it is missing. It
// never falls back to the stored file. The caller closes it.
func (s *Service) OpenRendition(ctx context.Context, orgID uuid.UUID, key string, size Size) (*os.File, error) {
	blob, err := s.Find(ctx, orgID, key)
	if err != nil {
		return nil, err
	}
	return s.OpenBlobRendition(ctx, blob, size)
}

// OpenBlobRendition is OpenRendition for a blob that the caller has already found.
func (s *Service) OpenBlobRendition(ctx context.Context, blob model.Blob, size Size) (*os.File, error) {
	path := s.storage.getRenditionPath(blob.Key, size)
	file, err := os.Open(path)
	if !errors.Is(err, fs.ErrNotExist) {
		return file, err
	}
	if err := s.buildRendition(ctx, blob, size); err != nil {
		return nil, err
	}
	return os.Open(path)
}

// WriteWithoutMetadata writes a photo as an upright JPEG with no EXIF. An upright JPEG, which is
// what the app uploads, keeps its pixels; any other image is re-encoded.
func (s *Service) WriteWithoutMetadata(ctx context.Context, orgID uuid.UUID, key string, output io.Writer) error {
	blob, err := s.Find(ctx, orgID, key)
	if err != nil {
		return err
	}
	data, err := os.ReadFile(s.storage.getBlobPath(blob.Key))
	if err != nil {
		return err
	}
	if isUprightJPEG(data) {
		data = stripJPEGMetadata(data)
	} else if data, err = s.render(ctx, blob, s.storage.getBlobPath(blob.Key), photoEncoding); err != nil {
		return err
	}
	_, err = output.Write(data)
	return err
}

// SaveReencodedImage stores an image from outside the team as a JPEG with none of its original
// bytes. It returns a 413 or 415 *apierror.Error for a file that is too large or not an image.
func (s *Service) SaveReencodedImage(ctx context.Context, orgID uuid.UUID, content io.Reader) (model.Blob, error) {
	path := s.storage.getPartPath(uuid.NewString())
	defer os.Remove(path)

	var original model.Blob
	var err error
	if original.SizeBytes, err = s.storage.writePart(path, 0, newUploadReader(content, MaxUploadBytes, errFileTooLarge)); err != nil {
		return model.Blob{}, wrapStorageError(err)
	}
	if err := inspectFile(path, &original); err != nil {
		return model.Blob{}, err
	}
	data, err := s.render(ctx, original, path, photoEncoding)
	if err != nil {
		return model.Blob{}, err
	}
	return s.Save(ctx, orgID, bytes.NewReader(data))
}

// BuildRenditions writes each missing rendition of the blob with key. A damaged image is not an
// error, because no retry would repair it.
func (s *Service) BuildRenditions(ctx context.Context, key string) error {
	blob, err := s.findBlob(ctx, "key = ?", key)
	if err != nil {
		return err
	}
	for _, size := range allSizes {
		if err := s.buildRendition(ctx, blob, size); err != nil {
			if apierror.From(err).Code == api.ErrorCodeUnsupportedMedia {
				return nil
			}
			return err
		}
	}
	return nil
}

// buildRendition writes the rendition unless it exists. Concurrent calls share one build, which
// therefore does not stop when the first caller disconnects.
func (s *Service) buildRendition(ctx context.Context, blob model.Blob, size Size) error {
	path := s.storage.getRenditionPath(blob.Key, size)
	_, err, _ := s.renditionBuilds.Do(path, func() (any, error) {
		if _, err := os.Stat(path); !errors.Is(err, fs.ErrNotExist) {
			return nil, err
		}
		data, err := s.render(context.WithoutCancel(ctx), blob, s.storage.getBlobPath(blob.Key), renditionEncodings[size])
		if err != nil {
			return nil, err
		}
		if _, err := s.storage.writeFile(path, bytes.NewReader(data)); err != nil {
			return nil, wrapStorageError(err)
		}
		return nil, nil
	})
	return err
}

// render decodes the file at path, which blob describes, within the process's memory budget.
func (s *Service) render(ctx context.Context, blob model.Blob, path string, target encoding) ([]byte, error) {
	if err := blob.ValidateImage(); err != nil {
		return nil, err
	}
	// The minimum weight limits small images to one decode per processor.
	weight := max(blob.DecodedSizeBytes, model.MaxDecodedImageBytes/int64(runtime.GOMAXPROCS(0)))
	if err := s.decodedBytes.Acquire(ctx, weight); err != nil {
		return nil, err
	}
	defer s.decodedBytes.Release(weight)
	if blob.DecodedSizeBytes > largeImageBytes {
		// Otherwise the next decode allocates its buffers before the collector has freed these.
		defer debug.FreeOSMemory()
	}

	source, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	data, err := renderJPEG(bytes.NewReader(source), target)
	if err != nil {
		return nil, errDamagedImage.WithCause(err)
	}
	return data, nil
}

func isUprightJPEG(data []byte) bool {
	metadata, _, err := autometa.Load(bytes.NewReader(data))
	if err != nil || metadata == nil || metadata.Format != imaging.JPEG {
		return false
	}
	_, isRotated := uprightTransforms[getOrientation(metadata)]
	return !isRotated
}

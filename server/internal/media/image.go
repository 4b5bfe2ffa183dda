package media

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"io"

	"github.com/kovidgoyal/imaging"
)

// encoding describes a JPEG derived from a stored image.
type encoding struct {
	maxEdge int
	filter  imaging.ResampleFilter
	// qualities are tried in order until the file is within targetBytes.
	qualities   []int
	targetBytes int
}

// uprightTransforms maps each EXIF orientation but 1 to the transform that corrects it.
var uprightTransforms = map[int]func(image.Image) image.Image{
	2: imaging.FlipH,
	3: imaging.Rotate180,
	4: imaging.FlipV,
	5: imaging.Transpose,
	6: imaging.Rotate270,
	7: imaging.Transverse,
	8: imaging.Rotate90,
}

// renderJPEG returns source as an upright, opaque sRGB JPEG with no metadata. It resizes first,
// because colour conversion and rotation cost several times as much at full size.
func renderJPEG(source io.Reader, target encoding) ([]byte, error) {
	decoded, _, err := imaging.DecodeAll(source,
		imaging.Backends(imaging.GO_IMAGE),
		imaging.AutoOrientation(false),
		imaging.ColorSpace(imaging.NO_CHANGE_OF_COLORSPACE),
	)
	if err != nil {
		return nil, fmt.Errorf("decode image: %w", err)
	}
	picture := imaging.Fit(halveForResize(decoded.SingleFrame(), target.maxEdge), target.maxEdge, target.maxEdge, target.filter)
	picture = convertToSRGB(picture, decoded.Metadata)
	if !imaging.IsOpaque(picture) {
		picture = imaging.PasteOntoBackground(picture, color.White)
	}
	if transform, isRotated := uprightTransforms[getOrientation(decoded.Metadata)]; isRotated {
		picture = transform(picture)
	}
	return encodeJPEG(imaging.AsNRGBA(picture), target)
}

func encodeJPEG(picture image.Image, target encoding) ([]byte, error) {
	var buffer bytes.Buffer
	for _, quality := range target.qualities {
		buffer.Reset()
		if err := imaging.Encode(&buffer, picture, imaging.JPEG, imaging.JPEGQuality(quality)); err != nil {
			return nil, fmt.Errorf("encode JPEG at quality %d: %w", quality, err)
		}
		if buffer.Len() <= target.targetBytes {
			break
		}
	}
	return buffer.Bytes(), nil
}

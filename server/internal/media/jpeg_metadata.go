package media

import (
	"bytes"
	"encoding/binary"
)

const (
	markerPrefix       = 0xFF
	markerFirstRestart = 0xD0
	markerEndOfImage   = 0xD9
	markerFirstApp     = 0xE0
	markerColourApp    = 0xE2
	markerAdobeApp     = 0xEE
	markerLastApp      = 0xEF
	markerComment      = 0xFE
)

// stripJPEGMetadata returns data without its metadata segments and without anything after the end
// of the image, where phones append further images that have their own EXIF. It decodes no pixels.
func stripJPEGMetadata(data []byte) []byte {
	stripped := make([]byte, 0, len(data))
	for {
		prefixIndex := bytes.IndexByte(data, markerPrefix)
		if prefixIndex < 0 || prefixIndex+1 == len(data) {
			return append(stripped, data...)
		}
		stripped = append(stripped, data[:prefixIndex]...)
		data = data[prefixIndex:]

		segment := data[:min(len(data), getDeclaredSegmentLength(data))]
		data = data[len(segment):]
		if !isMetadataSegment(segment) {
			stripped = append(stripped, segment...)
		}
		if len(segment) == 2 && segment[1] == markerEndOfImage {
			return stripped
		}
	}
}

// getDeclaredSegmentLength returns the length, marker included, of the segment at the start of data.
func getDeclaredSegmentLength(data []byte) int {
	marker := data[1]
	switch {
	case marker == markerPrefix: // A fill byte.
		return 1
	case marker == 0, marker >= markerFirstRestart && marker <= markerEndOfImage: // No payload.
		return 2
	case len(data) < 4:
		return len(data)
	default:
		return 2 + int(binary.BigEndian.Uint16(data[2:]))
	}
}

// isMetadataSegment reports whether segment is a comment or an application segment that has no
// effect on the image's colours.
func isMetadataSegment(segment []byte) bool {
	if len(segment) < 4 {
		return false
	}
	switch marker := segment[1]; marker {
	case markerAdobeApp:
		return false
	case markerColourApp:
		return !bytes.HasPrefix(segment[4:], []byte("ICC_PROFILE\x00"))
	default:
		return marker == markerComment || (marker >= markerFirstApp && marker <= markerLastApp)
	}
}

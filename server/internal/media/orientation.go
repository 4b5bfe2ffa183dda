package media

import (
	"bytes"
	"encoding/binary"

	"github.com/kovidgoyal/imaging/prism/meta"
)

const (
	uprightOrientation = 1
	orientationTagID   = 0x0112
	tiffLongTypeID     = 4
	tiffHeaderLength   = 8
	tiffEntryLength    = 12
)

// getOrientation returns the EXIF orientation, or uprightOrientation if the EXIF is absent or
// damaged. It reads only the first directory. metadata.Exif follows the links between directories,
// and never returns if they form a cycle.
func getOrientation(metadata *meta.Data) int {
	tiff := bytes.TrimPrefix(metadata.ExifData(), []byte("Exif\x00\x00"))
	if len(tiff) < tiffHeaderLength {
		return uprightOrientation
	}
	var byteOrder binary.ByteOrder = binary.BigEndian
	if string(tiff[:2]) == "II" {
		byteOrder = binary.LittleEndian
	}
	directory := tiff[min(int64(byteOrder.Uint32(tiff[4:])), int64(len(tiff))):]
	if len(directory) < 2 {
		return uprightOrientation
	}

	entries := directory[2:]
	for range min(int(byteOrder.Uint16(directory)), len(entries)/tiffEntryLength) {
		// An entry holds a tag id, a type id, a value count and the value.
		if byteOrder.Uint16(entries) == orientationTagID {
			if byteOrder.Uint16(entries[2:]) == tiffLongTypeID {
				return int(byteOrder.Uint32(entries[8:]))
			}
			return int(byteOrder.Uint16(entries[8:]))
		}
		entries = entries[tiffEntryLength:]
	}
	return uprightOrientation
}

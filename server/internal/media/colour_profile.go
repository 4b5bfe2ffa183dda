package media

import (
	"encoding/binary"
	"image"

	"github.com/kovidgoyal/imaging"
	"github.com/kovidgoyal/imaging/prism/meta"
)

const (
	// maxColourProfileBytes admits an image with the largest common CMYK profiles.
	maxColourProfileBytes = 4 << 20
	profileTagCountOffset = 128
	profileTagTableOffset = 132
	profileTagEntryLength = 12
	tagHeaderLength       = 12
	localisedTextLength   = 12
)

// convertToSRGB applies the image's colour profile, if it has a usable one.
func convertToSRGB(picture image.Image, metadata *meta.Data) image.Image {
	if data, err := metadata.ICCProfileData(); err != nil || !isSafeProfile(data) {
		return picture
	}
	profile, err := metadata.ICCProfile()
	if err != nil {
		return picture
	}
	converted, err := imaging.ConvertToSRGB(profile, imaging.Relative, true, picture)
	if err != nil {
		return picture
	}
	return converted
}

// isSafeProfile reports whether every length that profile declares fits in it. The parser allocates
// those lengths before it reads them.
func isSafeProfile(profile []byte) bool {
	size := int64(len(profile))
	if size < profileTagTableOffset || size > maxColourProfileBytes {
		return false
	}
	readUint32 := func(offset int64) int64 { return int64(binary.BigEndian.Uint32(profile[offset:])) }
	tableEnd := profileTagTableOffset + readUint32(profileTagCountOffset)*profileTagEntryLength
	if tableEnd > size {
		return false
	}
	for entryOffset := int64(profileTagTableOffset); entryOffset < tableEnd; entryOffset += profileTagEntryLength {
		tagOffset, tagLength := readUint32(entryOffset+4), readUint32(entryOffset+8)
		if tagOffset+tagLength > size || !isSafeTag(profile[tagOffset:tagOffset+tagLength]) {
			return false
		}
	}
	return true
}

// isSafeTag reports false for every lookup table, because it nests curves with lengths of their own.
// Camera profiles use a matrix and tone curves.
func isSafeTag(tag []byte) bool {
	if len(tag) < tagHeaderLength {
		return true
	}
	itemCount := int64(binary.BigEndian.Uint32(tag[8:]))
	switch string(tag[:4]) {
	case "mft1", "mft2", "mAB ", "mBA ":
		return false
	case "curv":
		return 2*itemCount <= int64(len(tag))
	case "mluc":
		return localisedTextLength*itemCount <= int64(len(tag))
	default:
		return true
	}
}

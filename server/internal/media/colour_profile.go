package media

import (
	"encoding/binary"
	"image"

	"github.com/kovidgoyal/imaging"
	"github.com/kovidgoyal/imaging/prism/meta"
)

const (
	// maxColourProfileBytes admits the largest common CMYK profiles.
	maxColourProfileBytes = 4 << 20
	profileTagCountOffset = 128
	profileTagTableOffset = 132
	profileTagEntryLength = 12
	curveHeaderLength     = 12
)

// convertToSRGB applies the image's colour profile, if it has a usable one.
func convertToSRGB(picture image.Image, metadata *meta.Data) image.Image {
	if data, err := metadata.ICCProfileData(); err != nil || !hasConsistentLengths(data) {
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

// hasConsistentLengths reports whether the tag table, each tag and each tone curve fit in profile.
// The parser allocates their declared lengths before it reads them.
func hasConsistentLengths(profile []byte) bool {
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
		if tagOffset+tagLength > size {
			return false
		}
		isCurve := tagLength >= curveHeaderLength && string(profile[tagOffset:tagOffset+4]) == "curv"
		if isCurve && 2*readUint32(tagOffset+8) > tagLength {
			return false
		}
	}
	return true
}

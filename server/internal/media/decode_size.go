package media

import (
	"bufio"
	"compress/zlib"
	"encoding/binary"
	"image"
	"image/color"
	"io"
)

// This file estimates a decoder's memory from a file's headers. The decoders allocate whatever a
// header declares, so each function also reports false for a file that they must not be given.

const (
	pngSignatureLength     = 8
	pngBitDepthOffset      = 24
	pngInterlaceOffset     = 28
	webPHeaderLength       = 12
	chunkHeaderLength      = 8
	pngChecksumLength      = 4
	jpegCoefficientBytes   = 4
	markerBaselineFrame    = 0xC0
	markerProgressiveFrame = 0xC2
	// webPBytesPerPixel covers the worst case: lossless pixels and one transformed copy.
	webPBytesPerPixel = 8
)

// bytesPerPixelEstimators has an entry for each format that has renditions.
var bytesPerPixelEstimators = map[string]func(file *io.SectionReader, config image.Config) (float64, bool){
	"image/jpeg": estimateJPEGBytesPerPixel,
	"image/png":  estimatePNGBytesPerPixel,
	"image/webp": estimateWebPBytesPerPixel,
}

func estimateJPEGBytesPerPixel(file *io.SectionReader, config image.Config) (float64, bool) {
	marker, frame, isFound := findJPEGFrameHeader(bufio.NewReader(file))
	// The header has 6 bytes, and then 3 for each component. The second holds its sampling factors.
	if !isFound || len(frame) < 9 {
		return 0, false
	}
	components := frame[6:]
	blockCount, maxBlockCount := 0, 1
	for index := 1; index < len(components); index += 3 {
		componentBlockCount := int(components[index]>>4) * int(components[index]&0x0F)
		blockCount, maxBlockCount = blockCount+componentBlockCount, max(maxBlockCount, componentBlockCount)
	}
	bytesPerPixel := float64(blockCount) / float64(maxBlockCount)
	if marker == markerProgressiveFrame {
		bytesPerPixel *= 1 + jpegCoefficientBytes
	}
	// The decoder converts a CMYK or an RGB image into a second buffer.
	if config.ColorModel == color.CMYKModel || config.ColorModel == color.RGBAModel {
		bytesPerPixel += 4
	}
	return bytesPerPixel, true
}

// findJPEGFrameHeader returns the marker and the payload of the start-of-frame segment.
func findJPEGFrameHeader(reader *bufio.Reader) (marker byte, payload []byte, isFound bool) {
	for {
		start, err := reader.Peek(4)
		if err != nil {
			return 0, nil, false
		}
		length := 1
		if start[0] == markerPrefix {
			length = getDeclaredSegmentLength(start)
		}
		if length > 4 && start[1] >= markerBaselineFrame && start[1] <= markerProgressiveFrame {
			segment, err := reader.Peek(length)
			if err != nil {
				return 0, nil, false
			}
			return segment[1], segment[4:], true
		}
		// The next Peek reports a short read.
		_, _ = reader.Discard(length)
	}
}

func estimatePNGBytesPerPixel(file *io.SectionReader, _ image.Config) (float64, bool) {
	var header [pngInterlaceOffset + 1]byte
	if _, err := file.ReadAt(header[:], 0); err != nil || !hasSafePNGChunks(file) {
		return 0, false
	}
	bytesPerPixel := 4.0
	if header[pngBitDepthOffset] == 16 {
		bytesPerPixel *= 2
	}
	// Each pass of an interlaced image is decoded into a buffer of its own.
	if header[pngInterlaceOffset] != 0 {
		bytesPerPixel *= 2
	}
	return bytesPerPixel, true
}

// hasSafePNGChunks reports false for a truncated file, an animation and an oversized colour profile.
func hasSafePNGChunks(file *io.SectionReader) bool {
	var header [chunkHeaderLength]byte
	hasProfile := false
	for offset := int64(pngSignatureLength); ; {
		if _, err := file.ReadAt(header[:], offset); err != nil {
			return false
		}
		data := io.NewSectionReader(file, offset+chunkHeaderLength, int64(binary.BigEndian.Uint32(header[:4])))
		switch string(header[4:]) {
		case "IEND":
			return true
		case "acTL", "fcTL", "fdAT":
			return false
		case "iCCP":
			if hasProfile || isPNGProfileOversized(data) {
				return false
			}
			hasProfile = true
		}
		offset += chunkHeaderLength + data.Size() + pngChecksumLength
	}
}

// isPNGProfileOversized reads a name, a NUL, a compression method and then the compressed profile.
func isPNGProfileOversized(data io.Reader) bool {
	reader := bufio.NewReader(data)
	_, _ = reader.ReadSlice(0)
	_, _ = reader.Discard(1)
	profile, err := zlib.NewReader(reader)
	if err != nil {
		return false
	}
	byteCount, _ := io.CopyN(io.Discard, profile, maxColourProfileBytes+1)
	return byteCount > maxColourProfileBytes
}

// estimateWebPBytesPerPixel reports false if a chunk extends past the end of the file.
func estimateWebPBytesPerPixel(file *io.SectionReader, _ image.Config) (float64, bool) {
	var header [chunkHeaderLength]byte
	for offset := int64(webPHeaderLength); ; {
		if _, err := file.ReadAt(header[:], offset); err != nil {
			return webPBytesPerPixel, true
		}
		length := int64(binary.LittleEndian.Uint32(header[4:]))
		if offset += chunkHeaderLength + length; offset > file.Size() {
			return 0, false
		}
		offset += length % 2
	}
}

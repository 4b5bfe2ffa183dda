package faulttest

import (
	"bytes"
	"compress/zlib"
	"encoding/binary"
	"hash/crc32"
	"slices"
)

// These builders write uniform images in variants that the standard library cannot encode, without
// holding the pixels in memory.

const (
	baselineFrameMarker    = 0xC0
	progressiveFrameMarker = 0xC2
)

// buildJPEG returns a grey image with three components and no subsampling.
func buildJPEG(frameMarker byte, width, height int) []byte {
	// A Huffman table whose only code, one 0 bit, means a zero DC difference or the end of a block.
	huffmanTable := append([]byte{1}, make([]byte, 16)...)
	lastCoefficient, bitsPerBlock := byte(63), 2
	if frameMarker == progressiveFrameMarker {
		lastCoefficient, bitsPerBlock = 0, 1
	}
	blockCount := 3 * ((width + 7) / 8) * ((height + 7) / 8)
	return slices.Concat(
		[]byte{0xFF, 0xD8},
		buildJPEGSegment(0xDB, []byte{0}, bytes.Repeat([]byte{1}, 64)),
		buildJPEGSegment(frameMarker, []byte{8}, encodeUint16(height), encodeUint16(width), []byte{3, 1, 0x11, 0, 2, 0x11, 0, 3, 0x11, 0}),
		buildJPEGSegment(0xC4, []byte{0x00}, huffmanTable, []byte{0x10}, huffmanTable),
		buildJPEGSegment(0xDA, []byte{3, 1, 0, 2, 0, 3, 0, 0, lastCoefficient, 0}),
		make([]byte, (blockCount*bitsPerBlock+7)/8),
		[]byte{0xFF, 0xD9},
	)
}

func buildJPEGSegment(marker byte, parts ...[]byte) []byte {
	payload := slices.Concat(parts...)
	return slices.Concat([]byte{0xFF, marker}, encodeUint16(2+len(payload)), payload)
}

// buildPNG returns a transparent RGBA image with metadataChunks before its pixels.
func buildPNG(bitDepth, width, height int, metadataChunks ...[]byte) []byte {
	rowSizeBytes := 1 + width*4*bitDepth/8
	return slices.Concat(
		[]byte("\x89PNG\r\n\x1a\n"),
		buildPNGChunk("IHDR", encodeUint32(width), encodeUint32(height), []byte{byte(bitDepth), 6, 0, 0, 0}),
		slices.Concat(metadataChunks...),
		buildPNGChunk("IDAT", compressZeros(rowSizeBytes*height)),
		buildPNGChunk("IEND"),
	)
}

func buildPNGChunk(chunkType string, parts ...[]byte) []byte {
	content := append([]byte(chunkType), slices.Concat(parts...)...)
	return slices.Concat(encodeUint32(len(content)-len(chunkType)), content, binary.BigEndian.AppendUint32(nil, crc32.ChecksumIEEE(content)))
}

func compressZeros(byteCount int) []byte {
	var compressed bytes.Buffer
	// The level is valid, and writes to a bytes.Buffer cannot fail.
	writer, _ := zlib.NewWriterLevel(&compressed, zlib.BestSpeed)
	for zeros := make([]byte, 1<<20); byteCount > 0; byteCount -= len(zeros) {
		_, _ = writer.Write(zeros[:min(byteCount, len(zeros))])
	}
	_ = writer.Close()
	return compressed.Bytes()
}

func encodeUint16(value int) []byte { return binary.BigEndian.AppendUint16(nil, uint16(value)) }

func encodeUint32(value int) []byte { return binary.BigEndian.AppendUint32(nil, uint32(value)) }

package media

import (
	"image"
	"image/color"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestHalvingAveragesEachBlockOfFourPixels(t *testing.T) {
	t.Parallel()
	source := image.NewYCbCr(image.Rect(0, 0, 3, 5), image.YCbCrSubsampleRatio420)
	copy(source.Y, []uint8{
		10, 20, 255,
		30, 40, 255,
		0, 100, 255,
		100, 200, 255,
		255, 255, 255,
	})
	source.Cb[source.COffset(0, 2)], source.Cr[source.COffset(0, 2)] = 7, 9

	halved := halveForResize(source, 2)

	assert.Equal(t, image.Pt(1, 2), halved.Bounds().Size())
	assert.Equal(t, color.YCbCr{Y: 25}, halved.At(0, 0))
	assert.Equal(t, color.YCbCr{Y: 100, Cb: 7, Cr: 9}, halved.At(0, 1))
}

func TestAnImageThatHalvingWouldDamageIsUnchanged(t *testing.T) {
	t.Parallel()
	for name, source := range map[string]*image.YCbCr{
		"below twice minEdge": image.NewYCbCr(image.Rect(0, 0, 7, 7), image.YCbCrSubsampleRatio420),
		"one row":             image.NewYCbCr(image.Rect(0, 0, 16, 1), image.YCbCrSubsampleRatio420),
		"other subsampling":   image.NewYCbCr(image.Rect(0, 0, 16, 16), image.YCbCrSubsampleRatio422),
	} {
		assert.Same(t, source, halveForResize(source, 4), name)
	}
}

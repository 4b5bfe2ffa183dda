package media

import "image"

// halveForResize returns source at half size if it is a 4:2:0 image, as most photos are, and its
// long edge would still be at least minEdge. Otherwise it returns source. The chroma planes are
// already at half size, so averaging the luma plane saves three quarters of the resize that follows.
func halveForResize(source image.Image, minEdge int) image.Image {
	full, isYCbCr := source.(*image.YCbCr)
	size := source.Bounds().Size().Div(2)
	if !isYCbCr || full.SubsampleRatio != image.YCbCrSubsampleRatio420 || max(size.X, size.Y) < minEdge || min(size.X, size.Y) == 0 {
		return source
	}
	luma := make([]uint8, 0, size.X*size.Y)
	for y := range size.Y {
		upper, lower := full.Y[2*y*full.YStride:], full.Y[(2*y+1)*full.YStride:]
		for x := range size.X {
			sum := int(upper[2*x]) + int(upper[2*x+1]) + int(lower[2*x]) + int(lower[2*x+1])
			luma = append(luma, uint8((sum+2)/4))
		}
	}
	return &image.YCbCr{
		Y: luma, YStride: size.X,
		Cb: full.Cb, Cr: full.Cr, CStride: full.CStride,
		SubsampleRatio: image.YCbCrSubsampleRatio444,
		Rect:           image.Rectangle{Max: size},
	}
}

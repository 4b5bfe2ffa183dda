package page

import (
	"fmt"
	"math"
	"strconv"
	"strings"

	"snaglens/server/api"
)

const (
	// drawingLongEdge makes one SVG unit a thousandth of the long edge, the unit of stroke widths.
	drawingLongEdge = 1000

	// cropScale and cropStepCount match `.crop` in the stylesheet.
	cropScale     = 2
	cropStepCount = 4
)

type size struct {
	Width  int
	Height int
}

// scalePhoto returns the size of photo with a long edge of longEdge.
func scalePhoto(photo api.LinkPhoto, longEdge int) size {
	scale := float64(longEdge) / float64(max(photo.Width, photo.Height))
	return size{
		Width:  max(int(math.Round(float64(photo.Width)*scale)), 1),
		Height: max(int(math.Round(float64(photo.Height)*scale)), 1),
	}
}

func formatViewBox(photo api.LinkPhoto) string {
	drawing := scalePhoto(photo, drawingLongEdge)
	return fmt.Sprintf("0 0 %d %d", drawing.Width, drawing.Height)
}

// formatStrokePath returns SVG path data in relative steps, which compress several times better
// than absolute points. The initial zero step draws a stroke of one point as a dot.
func formatStrokePath(photo api.LinkPhoto, stroke api.LinkStroke) string {
	drawing := scalePhoto(photo, drawingLongEdge)
	var path strings.Builder
	var previousX, previousY int
	for index, point := range stroke.Points {
		x, y := int(math.Round(point[0]*float64(drawing.Width))), int(math.Round(point[1]*float64(drawing.Height)))
		if index == 0 {
			fmt.Fprintf(&path, "M%d %dl0 0", x, y)
		} else if x != previousX || y != previousY {
			fmt.Fprintf(&path, " %d %d", x-previousX, y-previousY)
		}
		previousX, previousY = x, y
	}
	return path.String()
}

func formatPercentage(fraction float64) string {
	return strconv.FormatFloat(math.Round(fraction*10000)/100, 'f', -1, 64) + "%"
}

// formatCropClasses returns the classes that position a square, enlarged thumbnail on the pin. The
// position is one of a few steps because the content security policy forbids style attributes.
func formatCropClasses(snag snagItem) string {
	cropEdge := float64(min(snag.Photo.Width, snag.Photo.Height)) / cropScale
	findStep := func(fraction float64, photoEdge int) int {
		position := (fraction*float64(photoEdge) - cropEdge/2) / (float64(photoEdge) - cropEdge)
		return int(math.Round(min(max(position, 0), 1) * cropStepCount))
	}
	return fmt.Sprintf("crop-x%d crop-y%d", findStep(snag.X, snag.Photo.Width), findStep(snag.Y, snag.Photo.Height))
}

package pdf

import (
	"strconv"

	"snaglens/server/api"
)

// The pin marker of the app, at half its size.
const (
	markerRadius = 8.0
	// markerTipDistance is from the centre of the head to the tip.
	markerTipDistance = 13.2
	// markerTangentDegrees is the angle below the horizontal at which the head meets the tip's edges.
	markerTangentDegrees = 48.5
	markerHeight         = markerRadius + markerTipDistance
)

// frame is a rectangle on the page.
type frame struct{ x, y, width, height float64 }

// locatePoint returns the page position of a point given in fractions of the frame.
func (f frame) locatePoint(fractionX, fractionY float64) (x, y float64) {
	return f.x + fractionX*f.width, f.y + fractionY*f.height
}

func (c *canvas) setPen(penColour colour, width float64) {
	c.pdf.SetDrawColor(penColour.splitChannels())
	c.pdf.SetLineWidth(width)
}

func (c *canvas) drawRule(x, y, width float64) {
	c.setPen(colourTrack, 0.5)
	c.pdf.Line(x, y, x+width, y)
}

func (c *canvas) fillRoundedFrame(area frame, radius float64, fill colour) {
	c.pdf.SetFillColor(fill.splitChannels())
	c.pdf.RoundedRect(area.x, area.y, area.width, area.height, radius, "1234", "F")
}

func (c *canvas) fillCircle(x, y, radius float64, fill colour) {
	c.pdf.SetFillColor(fill.splitChannels())
	c.pdf.Circle(x, y, radius, "F")
}

// drawPolyline strokes points, which are fractions of area. The first segment has no length, so a
// single point is drawn as a dot.
func (c *canvas) drawPolyline(area frame, points [][]float64) {
	for index, point := range points {
		x, y := area.locatePoint(point[0], point[1])
		if index == 0 {
			c.pdf.MoveTo(x, y)
		}
		c.pdf.LineTo(x, y)
	}
	c.pdf.DrawPath("D")
}

// traceMarker starts a path at the tip. The head is at headY, above or below it.
func (c *canvas) traceMarker(tipX, tipY, headY, radius float64) {
	startDegrees := -markerTangentDegrees
	if headY > tipY {
		startDegrees += 180
	}
	c.pdf.MoveTo(tipX, tipY)
	c.pdf.ArcTo(tipX, headY, radius, radius, 0, startDegrees, startDegrees+180+2*markerTangentDegrees)
	c.pdf.ClosePath()
}

// drawMarker draws a pin that points at (tipX, tipY), from below if it would reach above minY.
func (c *canvas) drawMarker(tipX, tipY, minY float64, number int, state api.SnagState) {
	headY := tipY - markerTipDistance
	if tipY-markerHeight < minY {
		headY = tipY + markerTipDistance
	}
	c.pdf.SetFillColor(stateStyles[state].marker.splitChannels())
	c.setPen(colourWhite, 1.2)
	c.traceMarker(tipX, tipY, headY, markerRadius)
	c.pdf.DrawPath("DF")
	c.drawStateBadge(tipX+7, headY-6, state)

	style := styleLabel.withColour(stateStyles[state].number)
	if number > 99 {
		style.size = 6
	}
	c.drawCentredText(tipX, headY-style.lineHeight/2, strconv.Itoa(number), style)
}

// drawStateBadge adds a tick or clock hands to a marker, so that its state shows in monochrome.
func (c *canvas) drawStateBadge(centreX, centreY float64, state api.SnagState) {
	const radius = 3.8
	if state == api.SnagStateOpen {
		return
	}
	c.pdf.SetFillColor(colourWhite.splitChannels())
	c.setPen(colourTextSecondary, 0.3)
	c.pdf.Circle(centreX, centreY, radius, "DF")
	area := frame{centreX - radius, centreY - radius, 2 * radius, 2 * radius}
	if state == api.SnagStateResolved {
		c.setPen(colourSuccess, 1)
		c.drawPolyline(area, [][]float64{{0.27, 0.51}, {0.43, 0.67}, {0.73, 0.35}})
	} else {
		c.setPen(colourText, 1)
		c.drawPolyline(area, [][]float64{{0.47, 0.27}, {0.47, 0.52}, {0.64, 0.63}})
	}
}

// drawAppMark draws the app's icon in a square of size.
func (c *canvas) drawAppMark(x, y, size float64) {
	c.fillRoundedFrame(frame{x, y, size, size}, size/4, colourAccent)
	centreX, headY := x+size/2, y+size*0.43
	c.pdf.SetFillColor(colourWhite.splitChannels())
	c.traceMarker(centreX, y+size*0.85, headY, size*0.265)
	c.pdf.DrawPath("F")
	c.fillCircle(centreX, headY, size*0.14, colourAccent)
}

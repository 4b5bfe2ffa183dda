package pdf

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"strconv"
	"strings"

	"codeberg.org/go-pdf/fpdf"

	"snaglens/server/api"
	"snaglens/server/internal/apierror"
	"snaglens/server/internal/report/snaglist"
)

const placeholderAspectRatio = 4.0 / 3

var jpegOptions = fpdf.ImageOptions{ImageType: "jpg", AllowNegativePosition: true}

// picture is a JPEG that is embedded once and can be drawn many times. A placeholder has no name.
type picture struct {
	name        string
	aspectRatio float64
}

// embedPicture embeds the bytes of source unchanged. A damaged or lost file becomes a placeholder,
// so that one photo cannot block a report.
func (c *canvas) embedPicture(ctx context.Context, source snaglist.ImageSource) (picture, error) {
	file, err := source(ctx)
	if err != nil {
		if errors.Is(err, fs.ErrNotExist) || apierror.From(err).Code == api.ErrorCodeUnsupportedMedia {
			return picture{aspectRatio: placeholderAspectRatio}, nil
		}
		return picture{}, fmt.Errorf("open image: %w", err)
	}
	defer file.Close()

	c.imageCount++
	name := strconv.Itoa(c.imageCount)
	info := c.pdf.RegisterImageOptionsReader(name, jpegOptions, file)
	if err := c.pdf.Error(); err != nil {
		return picture{}, fmt.Errorf("embed image: %w", err)
	}
	return picture{name, info.Width() / info.Height()}, nil
}

// fitWithin returns the largest size of the picture within the limits.
func (p picture) fitWithin(maxWidth, maxHeight float64) (width, height float64) {
	width = min(maxWidth, maxHeight*p.aspectRatio)
	return width, width / p.aspectRatio
}

func (c *canvas) drawPicture(image picture, area frame) {
	c.pdf.ImageOptions(image.name, area.x, area.y, area.width, area.height, false, jpegOptions, 0, "")
}

// buildPhoto returns image with strokes and the pins of snags drawn over it as vectors.
func (c *canvas) buildPhoto(image picture, maxWidth, maxHeight float64, strokes []api.LinkStroke, snags []snaglist.Snag) block {
	width, height := image.fitWithin(maxWidth, maxHeight)
	return block{height, func(x, y float64) {
		area := frame{x, y, width, height}
		if image.name == "" {
			c.fillRoundedFrame(area, imageRadius, colourSurface)
			c.drawCentredText(x+width/2, y+height-2*styleCaption.lineHeight, "Photo unavailable", styleCaption)
		} else {
			c.pdf.ClipRoundedRect(x, y, width, height, min(imageRadius, width/2, height/2), false)
			c.drawPicture(image, area)
			for _, stroke := range strokes {
				c.drawStroke(area, stroke)
			}
			c.pdf.ClipEnd()
		}
		for _, snag := range snags {
			tipX, tipY := area.locatePoint(snag.X, snag.Y)
			c.drawMarker(tipX, tipY, y, snag.PinNumber, snag.State)
		}
	}}
}

func (c *canvas) drawStroke(area frame, stroke api.LinkStroke) {
	// The contract admits only #RRGGBB, and a width in thousandths of the long edge.
	strokeColour, _ := strconv.ParseInt(strings.TrimPrefix(stroke.Colour, "#"), 16, 32)
	c.setPen(colour(strokeColour), float64(stroke.Width)*max(area.width, area.height)/1000)
	c.drawPolyline(area, stroke.Points)
}

package pdf

import (
	"context"
	"strconv"

	"snaglens/server/internal/report/snaglist"
)

// placeLetterhead places the organisation's name and, unless it is nil, its logo.
func (c *canvas) placeLetterhead(ctx context.Context, organisationName string, logo snaglist.ImageSource) error {
	const maxLogoWidth, height = 150.0, 44.0
	name := c.buildText(organisationName, styleHeading, contentWidth-maxLogoWidth-columnGap)
	name.draw(pageMargin, c.cursorY+(height-name.height)/2)
	if logo != nil {
		image, err := c.embedPicture(ctx, logo)
		if err != nil {
			return err
		}
		if width, logoHeight := image.fitWithin(maxLogoWidth, height); image.name != "" {
			c.drawPicture(image, frame{pageWidth - pageMargin - width, c.cursorY + (height-logoHeight)/2, width, logoHeight})
		}
	}
	c.addGap(height + 10)
	c.drawRule(pageMargin, c.cursorY, contentWidth)
	return nil
}

func (c *canvas) buildTitle(documentType, title, subtitle string) block {
	return stackBlocks(
		c.buildText(documentType, styleHeading.withColour(colourAccentText), contentWidth),
		buildGap(4),
		c.buildText(title, styleTitle, contentWidth),
		buildGap(2),
		c.buildText(subtitle, styleSubtitle, contentWidth),
	)
}

type field struct{ label, value string }

// buildFields returns a labelled row for each field that has a value.
func (c *canvas) buildFields(fields ...field) block {
	const labelWidth = 92.0
	var rows []block
	for _, next := range fields {
		if next.value != "" {
			rows = append(rows, buildGap(4), overlayBlocks(
				c.buildText(next.label, styleBody.withColour(colourTextSecondary), labelWidth),
				indentBlock(labelWidth, c.buildText(next.value, styleBody, contentWidth-labelWidth)),
			))
		}
	}
	return stackBlocks(rows...)
}

type figure struct {
	label  string
	count  int
	colour colour
}

// buildFigures returns a card with figures side by side.
func (c *canvas) buildFigures(figures ...figure) block {
	const height, padding = 72.0, 14.0
	return block{height, func(x, y float64) {
		c.fillRoundedFrame(frame{x, y, contentWidth, height}, cardRadius, colourSurface)
		cellWidth := contentWidth / float64(len(figures))
		for index, next := range figures {
			left := x + float64(index)*cellWidth
			if index > 0 {
				c.setPen(colourTrack, 0.75)
				c.pdf.Line(left, y+padding, left, y+height-padding)
			}
			c.drawCentredText(left+cellWidth/2, y+padding, strconv.Itoa(next.count), styleFigure.withColour(next.colour))
			c.drawCentredText(left+cellWidth/2, y+padding+styleFigure.lineHeight, next.label, styleBody.withColour(colourTextSecondary))
		}
	}}
}

type tag struct {
	text string
	tone tone
}

// buildTags returns the tags that have a text, wrapped within width.
func (c *canvas) buildTags(width float64, tags ...tag) block {
	const height, padding, gap = 14.0, 5.0, 4.0
	var blocks []block
	left, top := 0.0, 0.0
	for _, next := range tags {
		if next.text == "" {
			continue
		}
		label := c.buildText(next.text, styleLabel.withColour(next.tone.text), width-2*padding)
		tagWidth := min(c.measureText(next.text, styleLabel)+2*padding, width)
		if left > 0 && left+tagWidth > width {
			left, top = 0, overlayBlocks(blocks...).height+gap
		}
		tagHeight := label.height + height - styleLabel.lineHeight
		blocks = append(blocks, stackBlocks(buildGap(top), indentBlock(left, block{tagHeight, func(x, y float64) {
			c.fillRoundedFrame(frame{x, y, tagWidth, tagHeight}, 4, next.tone.surface)
			label.draw(x+padding, y+(tagHeight-label.height)/2)
		}})))
		left += tagWidth + gap
	}
	return overlayBlocks(blocks...)
}

// buildRule returns a horizontal line with padding above and below it.
func (c *canvas) buildRule(width, padding float64) block {
	return block{2 * padding, func(x, y float64) { c.drawRule(x, y+padding, width) }}
}

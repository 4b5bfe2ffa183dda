package pdf

import (
	"slices"
	"strings"
)

// capHeight is the height of a capital letter as a fraction of the font size.
const capHeight = 0.71

func (c *canvas) selectFont(style textStyle) {
	if style.font != c.selectedFont.font || style.size != c.selectedFont.size {
		c.pdf.SetFont(style.font, "", style.size)
		c.selectedFont = style
	}
}

func (c *canvas) measureText(text string, style textStyle) float64 {
	c.selectFont(style)
	return c.pdf.GetStringWidth(replaceUnprintable(text))
}

// drawText draws one line. y is the top of its line box.
func (c *canvas) drawText(x, y float64, text string, style textStyle) {
	c.selectFont(style)
	c.pdf.SetTextColor(style.colour.splitChannels())
	c.pdf.Text(x, y+(style.lineHeight+style.size*capHeight)/2, replaceUnprintable(text))
}

func (c *canvas) drawCentredText(centreX, y float64, text string, style textStyle) {
	c.drawText(centreX-c.measureText(text, style)/2, y, text, style)
}

func (c *canvas) drawRightAlignedText(rightX, y float64, text string, style textStyle) {
	c.drawText(rightX-c.measureText(text, style), y, text, style)
}

// truncateText returns text, ended with an ellipsis if it is wider than width.
func (c *canvas) truncateText(text string, style textStyle, width float64) string {
	if c.measureText(text, style) <= width {
		return text
	}
	head, _ := c.splitAtWidth(text, style, width-c.measureText("…", style))
	return strings.TrimSpace(head) + "…"
}

// splitAtWidth returns the longest prefix of text within width, of one character at least, and the rest.
func (c *canvas) splitAtWidth(text string, style textStyle, width float64) (head, tail string) {
	for index, character := range text {
		width -= c.measureText(string(character), style)
		if width < 0 && index > 0 {
			return text[:index], text[index:]
		}
	}
	return text, ""
}

// wrapText breaks text at line feeds, at spaces, and inside a word that is wider than width.
// fpdf's SplitText is not used because it drops the CJK character at which it breaks.
func (c *canvas) wrapText(text string, style textStyle, width float64) []string {
	var lines []string
	spaceWidth := c.measureText(" ", style)
	for paragraph := range strings.Lines(text) {
		var words []string
		lineWidth := 0.0
		for word := range strings.FieldsSeq(replaceUnprintable(paragraph)) {
			wordWidth := c.measureText(word, style)
			if len(words) > 0 && lineWidth+wordWidth > width {
				lines = append(lines, strings.Join(words, " "))
				words, lineWidth = nil, 0
			}
			for ; wordWidth > width; wordWidth = c.measureText(word, style) {
				var head string
				head, word = c.splitAtWidth(word, style, width)
				lines = append(lines, head)
			}
			words = append(words, word)
			lineWidth += wordWidth + spaceWidth
		}
		if len(words) > 0 {
			lines = append(lines, strings.Join(words, " "))
		}
	}
	return lines
}

// buildLines returns a block for each line of text, so that a page can break between them.
func (c *canvas) buildLines(text string, style textStyle, width float64) []block {
	var blocks []block
	for _, line := range c.wrapText(text, style, width) {
		blocks = append(blocks, block{style.lineHeight, func(x, y float64) { c.drawText(x, y, line, style) }})
	}
	return blocks
}

// buildText returns text as one paragraph. An empty text has no height.
func (c *canvas) buildText(text string, style textStyle, width float64) block {
	return stackBlocks(c.buildLines(replaceUnprintable(text), style, width)...)
}

// joinDetails separates the non-empty details with middle dots.
func joinDetails(details ...string) string {
	return strings.Join(slices.DeleteFunc(details, func(detail string) bool { return detail == "" }), " · ")
}

// Package pdf lays out snag reports and sign-off certificates on A4 pages.
package pdf

import (
	"fmt"
	"io"
	"time"

	"codeberg.org/go-pdf/fpdf"
)

const appName = "Snaglens"

// canvas is a document with a cursor. Content is measured as blocks first and then placed, so a
// page never breaks inside a block.
type canvas struct {
	pdf *fpdf.Fpdf
	// cursorY is the top of the next block on the last page.
	cursorY      float64
	selectedFont textStyle
	imageCount   int
}

// block is measured content that can be drawn with its top left corner at any point.
type block struct {
	height float64
	draw   func(x, y float64)
}

func newCanvas(title, authorName string, createdAt time.Time) *canvas {
	document := fpdf.New("P", "pt", "A4", "")
	document.SetAutoPageBreak(false, 0)
	document.SetTitle(replaceUnprintable(title), true)
	document.SetAuthor(replaceUnprintable(authorName), true)
	document.SetCreator(appName, true)
	document.SetLang("en-GB")
	document.SetCreationDate(createdAt)
	document.SetModificationDate(createdAt)
	document.AddUTF8FontFromBytes(fontRegular, "", []byte(regularFontData))
	document.AddUTF8FontFromBytes(fontSemiBold, "", []byte(semiBoldFontData))
	document.SetLineCapStyle("round")
	document.SetLineJoinStyle("round")
	document.AddPage()
	return &canvas{pdf: document, cursorY: pageMargin}
}

func (c *canvas) addPage() {
	c.pdf.AddPage()
	c.cursorY = contentTop
}

func (c *canvas) hasSpaceFor(height float64) bool {
	return c.cursorY+height <= contentBottom
}

// place draws each block below the previous one, on a new page if it does not fit.
func (c *canvas) place(blocks ...block) {
	for _, next := range blocks {
		if !c.hasSpaceFor(next.height) {
			c.addPage()
		}
		next.draw(pageMargin, c.cursorY)
		c.cursorY += next.height
	}
}

// addGap moves the cursor down. Unlike a placed block, it never starts a page.
func (c *canvas) addGap(height float64) {
	c.cursorY += height
}

// writeTo adds the header to every page but the first and the footer to all, and writes the file.
func (c *canvas) writeTo(output io.Writer, headerTitle, organisationName, footerText string) error {
	const headerY, footerY, markSize = 30.0, pageHeight - 40, 12.0
	pageCount := c.pdf.PageCount()
	for pageNumber := 1; pageNumber <= pageCount; pageNumber++ {
		c.pdf.SetPage(pageNumber)
		// Each page's content stream has its own current font.
		c.selectedFont = textStyle{}
		if pageNumber > 1 {
			c.drawText(pageMargin, headerY, c.truncateText(headerTitle, styleCaption, columnWidth), styleCaption)
			c.drawRightAlignedText(pageWidth-pageMargin, headerY, c.truncateText(organisationName, styleCaption, columnWidth), styleCaption)
		}
		c.drawRule(pageMargin, footerY-8, contentWidth)
		c.drawAppMark(pageMargin, footerY, markSize)
		c.drawText(pageMargin+markSize+5, footerY, appName, styleLabel)
		c.drawCentredText(pageWidth/2, footerY, footerText, styleCaption)
		c.drawRightAlignedText(pageWidth-pageMargin, footerY, fmt.Sprintf("Page %d of %d", pageNumber, pageCount), styleCaption)
	}
	if err := c.pdf.Output(output); err != nil {
		return fmt.Errorf("write PDF: %w", err)
	}
	return nil
}

func buildGap(height float64) block {
	return block{height, func(float64, float64) {}}
}

// stackBlocks joins blocks vertically into one.
func stackBlocks(blocks ...block) block {
	height := 0.0
	for _, next := range blocks {
		height += next.height
	}
	return block{height, func(x, y float64) {
		for _, next := range blocks {
			next.draw(x, y)
			y += next.height
		}
	}}
}

// overlayBlocks joins blocks at one origin. With indentBlock, it sets them side by side.
func overlayBlocks(blocks ...block) block {
	height := 0.0
	for _, next := range blocks {
		height = max(height, next.height)
	}
	return block{height, func(x, y float64) {
		for _, next := range blocks {
			next.draw(x, y)
		}
	}}
}

func indentBlock(indent float64, content block) block {
	return block{content.height, func(x, y float64) { content.draw(x+indent, y) }}
}

// joinColumns sets left and right in the page's two columns.
func joinColumns(left, right block) block {
	return overlayBlocks(left, indentBlock(columnWidth+columnGap, right))
}

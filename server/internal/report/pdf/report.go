package pdf

import (
	"context"
	"fmt"
	"io"
	"slices"

	"snaglens/server/internal/report/snaglist"
)

const (
	reportName = "Snag report"

	// Two portrait photos beside their snags fill a page.
	maxSidePhotoHeight = 290.0
	maxWidePhotoHeight = contentWidth * 3 / 4
	// A photo takes the full width, with its snags below, beyond either of these.
	maxSideAspectRatio = 1.9
	maxSideSnagCount   = 5

	maxBlankHeight = contentHeight * 0.4

	captionGap = 6.0
	snagGap    = 14.0
	photoGap   = 18.0
)

type reportLayout struct {
	*canvas
	list *snaglist.List
}

// WriteReport writes list as a PDF. It calls onPhotoPlaced after each photo.
func WriteReport(ctx context.Context, output io.Writer, list *snaglist.List, onPhotoPlaced func()) error {
	scopeName := joinDetails(list.Title, list.Subtitle)
	layout := &reportLayout{newCanvas(joinDetails(scopeName, reportName), list.OrganisationName, list.CreatedAt), list}
	summary := list.Summarise()
	if err := layout.placeCover(ctx, summary); err != nil {
		return err
	}
	// Totals that have run past the cover share their last page with the first photos.
	if len(list.Galleries) > 0 && layout.pdf.PageCount() == 1 {
		layout.addPage()
	}
	for index, gallery := range list.Galleries {
		heading := layout.buildGalleryHeading(summary.ByGallery[index])
		for _, photo := range gallery.Photos {
			if err := layout.placePhoto(ctx, heading, gallery, photo); err != nil {
				return fmt.Errorf("place photo %d of gallery %s: %w", photo.Number, gallery.ID, err)
			}
			heading = buildGap(0)
			onPhotoPlaced()
		}
		layout.addGap(photoGap / 2)
	}
	return layout.writeTo(output, scopeName, list.OrganisationName, joinDetails(reportName, list.CreatedAt.Format(longDateLayout)))
}

// buildGalleryHeading also adds the gallery to the document's outline where it is drawn.
func (r *reportLayout) buildGalleryHeading(totals snaglist.Totals) block {
	const countsWidth = 130.0
	name := r.buildText(totals.Name, styleSection, contentWidth-countsWidth)
	return block{name.height + 8, func(x, y float64) {
		name.draw(x, y)
		r.pdf.Bookmark(replaceUnprintable(totals.Name), 0, y)
		counts := fmt.Sprintf("%d open · %d resolved", totals.OpenCount, totals.ResolvedCount)
		r.drawRightAlignedText(x+contentWidth, y+7, counts, styleBody.withColour(colourTextSecondary))
	}}
}

// placePhoto places heading, photo and its snags. Snags that do not fit continue on the next page,
// where the photo is repeated.
func (r *reportLayout) placePhoto(ctx context.Context, heading block, gallery snaglist.Gallery, photo snaglist.Photo) error {
	image, err := r.embedPicture(ctx, photo.Image)
	if err != nil {
		return err
	}
	caption := joinDetails(r.list.FormatGalleryName(gallery), fmt.Sprintf("Photo %d", photo.Number), r.formatDate(photo.TakenAt))
	top := stackBlocks(heading, r.buildCaption(caption))
	continuedTop := r.buildCaption(joinDetails(caption, "continued"))
	maxBodyHeight := contentHeight - max(top.height, continuedTop.height)

	var snags []block
	for _, snag := range photo.Snags {
		parts, err := r.buildSnag(ctx, snag, image, maxBodyHeight)
		if err != nil {
			return err
		}
		snags = append(snags, parts...)
	}
	rows, attachPhoto := r.arrangePhoto(image, photo, snags, maxBodyHeight)

	// A photo's snags move to the next page together, unless that leaves maxBlankHeight unused.
	wholeHeight := top.height + attachPhoto(stackRows(rows)).height
	firstRowHeight := top.height + attachPhoto(rows[0]).height
	if !r.hasSpaceFor(max(firstRowHeight, min(wholeHeight, maxBlankHeight))) {
		r.addPage()
	}
	for {
		rowCount := 1
		for rowCount < len(rows) && r.hasSpaceFor(top.height+attachPhoto(stackRows(rows[:rowCount+1])).height) {
			rowCount++
		}
		r.place(stackBlocks(top, attachPhoto(stackRows(rows[:rowCount]))))
		if rows = rows[rowCount:]; len(rows) == 0 {
			r.addGap(photoGap)
			return nil
		}
		top = continuedTop
		r.addPage()
	}
}

// arrangePhoto returns the rows of snags, and a function that joins some of them to the photo:
// below a full-width photo in pairs, or else beside it.
func (r *reportLayout) arrangePhoto(image picture, photo snaglist.Photo, snags []block, maxHeight float64) ([]block, func(block) block) {
	widePhoto := stackBlocks(r.buildPhoto(image, contentWidth, maxWidePhotoHeight, photo.Strokes, photo.Snags), buildGap(snagGap))
	needsFullWidth := image.aspectRatio > maxSideAspectRatio || (len(photo.Snags) > maxSideSnagCount && image.aspectRatio > 1)
	if !needsFullWidth || widePhoto.height+overlayBlocks(snags...).height > maxHeight {
		sidePhoto := r.buildPhoto(image, columnWidth, maxSidePhotoHeight, photo.Strokes, photo.Snags)
		return snags, func(rows block) block { return joinColumns(sidePhoto, rows) }
	}
	var pairs []block
	for pair := range slices.Chunk(snags, 2) {
		pairs = append(pairs, joinColumns(pair[0], stackBlocks(pair[1:]...)))
	}
	return pairs, func(rows block) block { return stackBlocks(widePhoto, rows) }
}

func (r *reportLayout) buildCaption(caption string) block {
	return stackBlocks(r.buildRule(contentWidth, 0), buildGap(captionGap), r.buildText(caption, styleCaption, contentWidth), buildGap(captionGap))
}

// stackRows stacks rows, of which there is at least one, with snagGap between them.
func stackRows(rows []block) block {
	blocks := []block{rows[0]}
	for _, row := range rows[1:] {
		blocks = append(blocks, buildGap(snagGap), row)
	}
	return stackBlocks(blocks...)
}

package pdf

import (
	"context"
	"time"

	"snaglens/server/api"
	"snaglens/server/internal/model"
	"snaglens/server/internal/report/snaglist"
)

const (
	snagIndent    = 26.0
	snagTextWidth = columnWidth - snagIndent
	noteIndent    = 8.0
)

// buildSnag returns snag as one block of a column's width. Only if its notes make it taller than
// maxHeight does it return several, which break between lines of the notes.
func (r *reportLayout) buildSnag(ctx context.Context, snag snaglist.Snag, original picture, maxHeight float64) ([]block, error) {
	part := []block{r.buildSnagDetails(snag)}
	// The fix of an open snag was sent back, so its photo is not an "after".
	if snag.FixPhoto != nil && snag.State != api.SnagStateOpen {
		fixPhoto, err := r.embedPicture(ctx, snag.FixPhoto)
		if err != nil {
			return nil, err
		}
		part = append(part, buildGap(6), indentBlock(snagIndent, r.buildComparison(snag, original, fixPhoto)))
	}

	var parts []block
	partHeight := stackBlocks(part...).height
	for _, line := range r.buildNoteLines(snag.Notes) {
		if partHeight+line.height > maxHeight {
			parts = append(parts, stackBlocks(part...))
			part = []block{indentBlock(snagIndent, r.buildText(snag.Reference+", continued", styleCaption, snagTextWidth))}
			partHeight = part[0].height
		}
		part = append(part, indentBlock(snagIndent, line))
		partHeight += line.height
	}
	return append(parts, stackBlocks(part...)), nil
}

func (r *reportLayout) buildSnagDetails(snag snaglist.Snag) block {
	marker := block{markerHeight, func(x, y float64) {
		r.drawMarker(x+markerRadius, y+markerHeight+1, y, snag.PinNumber, snag.State)
	}}
	assignee := ""
	if snag.AssigneeName != "" && snag.State != api.SnagStateResolved {
		assignee = "Assigned to " + snag.AssigneeName
	}
	return overlayBlocks(marker, indentBlock(snagIndent, stackBlocks(
		r.buildReference(snag),
		r.buildText(snaglist.FormatTitle(snag.Title), styleSnagTitle, snagTextWidth),
		buildGap(4),
		r.buildTags(snagTextWidth, r.listTags(snag)...),
		buildGap(4),
		r.buildText(r.formatEvent("Raised", snag.CreatedAt, snag.CreatorName), styleCaption, snagTextWidth),
		r.buildText(assignee, styleCaption, snagTextWidth),
		r.buildText(r.formatEvent("Resolved", snag.ResolvedAt, snag.ResolverName), styleCaption, snagTextWidth),
	)))
}

func (r *reportLayout) buildReference(snag snaglist.Snag) block {
	reference := r.buildText(snag.Reference, styleStrong, snagTextWidth)
	if snag.Room == "" {
		return reference
	}
	roomIndent := r.measureText(snag.Reference+" ", styleStrong)
	room := r.buildText("· "+snag.Room, styleBody.withColour(colourTextSecondary), snagTextWidth-roomIndent)
	return overlayBlocks(reference, indentBlock(roomIndent, room))
}

func (r *reportLayout) listTags(snag snaglist.Snag) []tag {
	tags := []tag{{model.FormatSnagState(snag.State), stateStyles[snag.State].tag}, {snag.Trade, toneNeutral}}
	if r.list.IsOverdue(snag) {
		tags = append(tags, tag{"Overdue, due " + snag.DueDate.Format(shortDateLayout), toneDanger})
	} else if snag.DueDate != nil {
		tags = append(tags, tag{"Due " + snag.DueDate.Format(shortDateLayout), toneNeutral})
	}
	if snag.IsHighPriority {
		tags = append(tags, tag{"High priority", toneAccent})
	}
	return tags
}

// buildComparison returns the two photos side by side, uncropped and at one height.
func (r *reportLayout) buildComparison(snag snaglist.Snag, original, fixPhoto picture) block {
	const gap, maxHeight, minWidth = 6.0, 130.0, 30.0
	height := min(maxHeight, (snagTextWidth-gap)/(original.aspectRatio+fixPhoto.aspectRatio))
	buildSide := func(label string, image picture, snags ...snaglist.Snag) block {
		return stackBlocks(r.buildText(label, styleLabel, snagTextWidth), buildGap(2), r.buildPhoto(image, snagTextWidth, height, nil, snags))
	}
	afterIndent := max(height*original.aspectRatio, minWidth) + gap
	return overlayBlocks(buildSide("Before", original, snag), indentBlock(afterIndent, buildSide("After", fixPhoto)))
}

// buildNoteLines returns a block for each line of notes. A note's byline is joined to its first line.
func (r *reportLayout) buildNoteLines(notes []api.LinkComment) []block {
	const width = snagTextWidth - noteIndent
	var lines []block
	for _, note := range notes {
		textLines := r.buildLines(snaglist.FormatNoteText(note), styleBody, width)
		if len(textLines) == 0 {
			continue
		}
		textLines[0] = stackBlocks(r.buildText(joinDetails(note.Name, r.formatDate(note.CreatedAt)), styleCaption, width), textLines[0])
		firstIndex := len(lines)
		for _, line := range textLines {
			lines = append(lines, block{line.height, func(x, y float64) {
				r.setPen(colourTrack, 1.5)
				r.pdf.Line(x+1, y, x+1, y+line.height)
				line.draw(x+noteIndent, y)
			}})
		}
		lines[firstIndex] = stackBlocks(buildGap(7), lines[firstIndex])
	}
	return lines
}

func (r *reportLayout) formatDate(instant time.Time) string {
	return r.list.ConvertToDate(instant).Format(shortDateLayout)
}

// formatEvent returns a text such as "Raised 3 Jan 2027 by Sam", or an empty one if instant is nil.
func (r *reportLayout) formatEvent(verb string, instant *time.Time, actorName string) string {
	if instant == nil {
		return ""
	}
	text := verb + " " + r.formatDate(*instant)
	if actorName != "" {
		text += " by " + actorName
	}
	return text
}

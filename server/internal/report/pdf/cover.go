package pdf

import (
	"context"
	"fmt"
	"strconv"

	"snaglens/server/internal/report/snaglist"
)

const progressColumnWidth = 84.0

func (r *reportLayout) placeCover(ctx context.Context, summary snaglist.Summary) error {
	list, totals := r.list, summary.Overall
	if err := r.placeLetterhead(ctx, list.OrganisationName, list.Logo); err != nil {
		return err
	}
	notesDescription := ""
	if list.HasInternalNotes {
		notesDescription = "Includes the team’s internal notes"
	}
	r.place(buildGap(32), r.buildTitle(reportName, list.Title, list.Subtitle), buildGap(16), r.buildFields(
		field{"Site reference", list.SiteReference},
		field{"Prepared by", list.AuthorName},
		field{"Date", list.CreatedAt.Format(longDateLayout)},
		field{"Showing", list.FilterDescription},
		field{"Notes", notesDescription},
	), buildGap(24))

	if totals.SnagCount == 0 {
		r.place(r.buildEmptyNotice())
		return nil
	}
	r.place(r.buildFigures(
		figure{"Snags", totals.SnagCount, colourText},
		figure{"Open", totals.OpenCount, colourAccent},
		figure{"Resolved", totals.ResolvedCount, colourSuccess},
	), buildGap(8), r.buildText(describeOpenSnags(totals), styleBody.withColour(colourTextSecondary), contentWidth))
	r.addGap(24)
	r.placeTotals("By trade", "Trade", summary.ByTrade)
	if list.Subtitle == "" {
		r.placeTotals("By gallery", "Gallery", summary.ByGallery)
	}
	return nil
}

func (r *reportLayout) buildEmptyNotice() block {
	const height = 96.0
	return block{height, func(x, y float64) {
		r.fillRoundedFrame(frame{x, y, contentWidth, height}, cardRadius, colourSurface)
		r.drawCentredText(pageWidth/2, y+29, "No snags", styleSection)
		r.drawCentredText(pageWidth/2, y+53, "There were no snags to list on the date of this report.", styleBody.withColour(colourTextSecondary))
	}}
}

func describeOpenSnags(totals snaglist.Totals) string {
	if totals.ReadyToCheckCount == 0 && totals.OverdueCount == 0 {
		return ""
	}
	description := "Open includes "
	if totals.ReadyToCheckCount > 0 {
		description += fmt.Sprintf("%d ready to check (reported as fixed, not yet inspected)", totals.ReadyToCheckCount)
	}
	if totals.ReadyToCheckCount > 0 && totals.OverdueCount > 0 {
		description += " and "
	}
	if totals.OverdueCount > 0 {
		description += fmt.Sprintf("%d overdue", totals.OverdueCount)
	}
	return description + "."
}

func (r *reportLayout) placeTotals(title, nameHeading string, groups []snaglist.Totals) {
	const countWidth = 58.0
	columns := []column{
		{nameHeading, contentWidth - 3*countWidth - progressColumnWidth - cellGap*2, false},
		{"Snags", countWidth, true},
		{"Open", countWidth, true},
		{"Resolved", countWidth, true},
	}
	rows := make([]block, len(groups))
	for index, totals := range groups {
		rows[index] = overlayBlocks(
			r.buildRow(columns, styleBody, totals.Name, strconv.Itoa(totals.SnagCount), strconv.Itoa(totals.OpenCount), strconv.Itoa(totals.ResolvedCount)),
			indentBlock(contentWidth-progressColumnWidth, r.buildProgressBar(totals)),
		)
	}
	r.placeTable(title, columns, rows)
}

// buildProgressBar shows the resolved share of totals, level with the first line of a table row.
func (r *reportLayout) buildProgressBar(totals snaglist.Totals) block {
	const thickness = 4.0
	return block{0, func(x, y float64) {
		bar := frame{x, y + cellPadding + (styleBody.lineHeight-thickness)/2, progressColumnWidth, thickness}
		r.fillRoundedFrame(bar, thickness/2, colourTrack)
		if totals.ResolvedCount > 0 {
			bar.width = max(thickness, bar.width*float64(totals.ResolvedCount)/float64(totals.SnagCount))
			r.fillRoundedFrame(bar, thickness/2, colourSuccess)
		}
	}}
}

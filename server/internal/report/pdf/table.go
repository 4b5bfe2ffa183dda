package pdf

const (
	cellPadding = 3.5
	// minLeadingRowCount rows stay with the title, so a short table is not split.
	minLeadingRowCount = 5
	cellGap            = 8.0
)

type column struct {
	heading string
	width   float64
	// isNumeric aligns the column to the right.
	isNumeric bool
}

// buildRow returns a table row with a cell for each of columns and a rule below it.
func (c *canvas) buildRow(columns []column, style textStyle, cells ...string) block {
	var blocks []block
	left := 0.0
	for index, cell := range cells {
		width := columns[index].width
		indent := left
		if columns[index].isNumeric {
			indent += width - cellGap - c.measureText(cell, style)
		}
		blocks = append(blocks, indentBlock(indent, c.buildText(cell, style, width-cellGap)))
		left += width
	}
	return stackBlocks(buildGap(cellPadding), overlayBlocks(blocks...), buildGap(cellPadding), c.buildRule(contentWidth, 0))
}

// placeTable places title and rows, unless there are none. The headings repeat on each page.
func (c *canvas) placeTable(title string, columns []column, rows []block) {
	if len(rows) == 0 {
		return
	}
	headings := make([]string, len(columns))
	for index, next := range columns {
		headings[index] = next.heading
	}
	header := c.buildRow(columns, styleCaption, headings...)
	leadingRowCount := min(len(rows), minLeadingRowCount)
	// Rows that wrap to many lines could make the leading rows taller than a page.
	if stackBlocks(rows[:leadingRowCount]...).height > contentHeight/2 {
		leadingRowCount = 1
	}
	c.place(stackBlocks(c.buildText(title, styleHeading, contentWidth), buildGap(2), header, stackBlocks(rows[:leadingRowCount]...)))
	for _, row := range rows[leadingRowCount:] {
		if !c.hasSpaceFor(row.height) {
			row = stackBlocks(header, row)
		}
		c.place(row)
	}
	c.addGap(22)
}

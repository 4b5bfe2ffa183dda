// Package xlsx writes a snag list as a spreadsheet with one row a snag.
package xlsx

import (
	"errors"
	"fmt"
	"io"

	"github.com/xuri/excelize/v2"

	"snaglens/server/internal/report/snaglist"
)

const (
	sheetName = "Snags"
	// textFormatID and percentFormatID are built-in number formats: "@" and "0%".
	textFormatID    = 49
	percentFormatID = 9
)

var cellAlignment = &excelize.Alignment{Horizontal: "left", Vertical: "top", WrapText: true}

// Text has the text format, so that it does not become a formula when someone edits the cell.
var cellStyles = map[cellType]*excelize.Style{
	cellTypeText:    {Alignment: cellAlignment, NumFmt: textFormatID},
	cellTypeNotes:   {Alignment: cellAlignment},
	cellTypeNumber:  {Alignment: cellAlignment},
	cellTypePercent: {Alignment: cellAlignment, NumFmt: percentFormatID},
	cellTypeDate:    {Alignment: cellAlignment, CustomNumFmt: new("d mmm yyyy")},
	cellTypeHeading: {
		Font: &excelize.Font{Bold: true, Color: "FFFFFF"},
		Fill: excelize.Fill{Type: "pattern", Pattern: 1, Color: []string{"111111"}},
	},
}

// Write writes list with a frozen header that has filters.
func Write(output io.Writer, list *snaglist.List) error {
	workbook := excelize.NewFile()
	defer workbook.Close()
	err := errors.Join(
		workbook.SetSheetName(workbook.GetSheetName(0), sheetName),
		workbook.SetDocProps(&excelize.DocProperties{Title: list.Title, Creator: "Snaglens"}),
		workbook.SetPageLayout(sheetName, &excelize.PageLayoutOptions{Orientation: new("landscape")}),
		workbook.SetHeaderFooter(sheetName, &excelize.HeaderFooterOptions{OddFooter: "&LSnaglens&RPage &P of &N"}),
	)
	if err != nil {
		return fmt.Errorf("create workbook: %w", err)
	}
	if err := writeSheet(workbook, list); err != nil {
		return fmt.Errorf("write sheet: %w", err)
	}
	return workbook.Write(output)
}

func writeSheet(workbook *excelize.File, list *snaglist.List) error {
	styleIDs := map[cellType]int{}
	for styleType, style := range cellStyles {
		styleID, err := workbook.NewStyle(style)
		if err != nil {
			return err
		}
		styleIDs[styleType] = styleID
	}
	sheet, err := workbook.NewStreamWriter(sheetName)
	if err != nil {
		return err
	}
	if err := writeHeader(sheet, styleIDs[cellTypeHeading]); err != nil {
		return err
	}

	rowCount := 1
	for _, gallery := range list.Galleries {
		for _, photo := range gallery.Photos {
			for _, snag := range photo.Snags {
				rowCount++
				if err := sheet.SetRow(fmt.Sprintf("A%d", rowCount), buildCells(row{list, gallery, photo, snag}, styleIDs)); err != nil {
					return err
				}
			}
		}
	}
	// A table has at least one row below its header.
	lastCell, err := excelize.CoordinatesToCellName(len(columns), max(rowCount, 2))
	if err != nil {
		return err
	}
	if err := sheet.AddTable(&excelize.Table{Range: "A1:" + lastCell, Name: sheetName, StyleName: "TableStyleLight1"}); err != nil {
		return err
	}
	return sheet.Flush()
}

func writeHeader(sheet *excelize.StreamWriter, styleID int) error {
	errs := []error{sheet.SetPanes(&excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"})}
	headings := make([]any, len(columns))
	for index, next := range columns {
		errs = append(errs, sheet.SetColWidth(index+1, index+1, next.width))
		headings[index] = excelize.Cell{StyleID: styleID, Value: next.heading}
	}
	return errors.Join(append(errs, sheet.SetRow("A1", headings))...)
}

func buildCells(source row, styleIDs map[cellType]int) []any {
	cells := make([]any, len(columns))
	for index, next := range columns {
		cell := excelize.Cell{StyleID: styleIDs[next.cellType]}
		// A cell with an empty string would not count as blank in filters and formulas.
		if value := next.readValue(source); value != "" {
			cell.Value = value
		}
		cells[index] = cell
	}
	return cells
}

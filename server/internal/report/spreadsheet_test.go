package report_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"snaglens/server/api"
	"snaglens/server/internal/apptest"
)

const sheetName = "Snags"

func TestTheSpreadsheetHasOneRowASnag(t *testing.T) {
	f := newFixture(t)
	f.owner.CreateSnag(f.Photo.ID, apptest.Fields{"title": "Pęknięta płytka 💧", "room": "Bathroom", "trade": "Tiler"})

	rows, err := f.readWorkbook(api.ReportRequest{ProjectID: &f.Project.ID}).GetRows(sheetName)

	require.NoError(t, err)
	require.Len(t, rows, 3)
	assert.Equal(t, []string{"Reference", "Project", "Gallery", "Room", "Title", "Status", "Trade"}, rows[0][:7])
	assert.Equal(t, []string{"S-2", "Riverside Court", "Flat 1", "Bathroom", "Pęknięta płytka 💧", "Open", "Tiler"}, rows[2][:7])
}

func TestATitleThatLooksLikeAFormulaIsATextCell(t *testing.T) {
	f := newFixture(t)
	f.owner.UpdateRecord(api.EntityPinTask, f.Pin.ID, apptest.Fields{"title": `=HYPERLINK("x")`})

	workbook := f.readWorkbook(api.ReportRequest{ProjectID: &f.Project.ID})

	cellType, _ := workbook.GetCellType(sheetName, "E2")
	value, _ := workbook.GetCellValue(sheetName, "E2")
	formula, _ := workbook.GetCellFormula(sheetName, "E2")
	assert.Equal(t, excelize.CellTypeInlineString, cellType)
	assert.Equal(t, `=HYPERLINK("x")`, value)
	assert.Empty(t, formula)
}

func TestADueDateIsASerialDateInEveryTimeZone(t *testing.T) {
	f := newFixture(t)
	f.owner.UpdateRecord(api.EntityPinTask, f.Pin.ID, apptest.Fields{"dueDate": "2027-01-15"})

	workbook := f.readWorkbook(api.ReportRequest{ProjectID: &f.Project.ID, TimeZone: new("America/Los_Angeles")})

	rawValue, _ := workbook.GetCellValue(sheetName, "J2", excelize.Options{RawCellValue: true})
	formattedValue, _ := workbook.GetCellValue(sheetName, "J2")
	assert.Equal(t, "46402", rawValue)
	assert.Equal(t, "15 Jan 2027", formattedValue)
}

func TestTheHeaderIsFrozenAndHasFiltersEvenWithNoSnags(t *testing.T) {
	workbook := newFixture(t).readWorkbook(api.ReportRequest{PinIds: &[]uuid.UUID{}})

	panes, _ := workbook.GetPanes(sheetName)
	tables, _ := workbook.GetTables(sheetName)
	assert.True(t, panes.Freeze)
	assert.Equal(t, 1, panes.YSplit)
	require.Len(t, tables, 1)
	assert.Equal(t, "A1:T2", tables[0].Range)
}

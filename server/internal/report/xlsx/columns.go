package xlsx

import (
	"fmt"
	"strings"
	"time"

	"snaglens/server/internal/model"
	"snaglens/server/internal/report/snaglist"
)

type cellType int

const (
	cellTypeText cellType = iota
	// cellTypeNotes is text with no number format: Excel shows a long value in the text format as ###.
	cellTypeNotes
	cellTypeNumber
	cellTypePercent
	cellTypeDate
	cellTypeHeading
)

type row struct {
	list    *snaglist.List
	gallery snaglist.Gallery
	photo   snaglist.Photo
	snag    snaglist.Snag
}

var columns = []struct {
	heading   string
	width     float64
	cellType  cellType
	readValue func(row) any
}{
	{"Reference", 13, cellTypeText, func(r row) any { return r.snag.Reference }},
	{"Project", 22, cellTypeText, func(r row) any { return r.gallery.ProjectName }},
	{"Gallery", 16, cellTypeText, func(r row) any { return r.gallery.Name }},
	{"Room", 16, cellTypeText, func(r row) any { return r.snag.Room }},
	{"Title", 46, cellTypeText, func(r row) any { return r.snag.Title }},
	{"Status", 16, cellTypeText, func(r row) any { return model.FormatSnagState(r.snag.State) }},
	{"Trade", 18, cellTypeText, func(r row) any { return r.snag.Trade }},
	{"Assigned to", 18, cellTypeText, func(r row) any { return r.snag.AssigneeName }},
	{"Priority", 11, cellTypeText, func(r row) any { return formatFlag(r.snag.IsHighPriority, "High", "Normal") }},
	{"Due", 13, cellTypeDate, row.readDueDate},
	{"Overdue", 12, cellTypeText, func(r row) any { return formatFlag(r.list.IsOverdue(r.snag), "Yes", "No") }},
	{"Raised", 13, cellTypeDate, func(r row) any { return r.convertToDate(r.snag.CreatedAt) }},
	{"Raised by", 18, cellTypeText, func(r row) any { return r.snag.CreatorName }},
	{"Resolved", 13, cellTypeDate, func(r row) any { return r.convertToDate(r.snag.ResolvedAt) }},
	{"Resolved by", 18, cellTypeText, func(r row) any { return r.snag.ResolverName }},
	{"Photo", 9, cellTypeNumber, func(r row) any { return r.photo.Number }},
	{"Pin", 7, cellTypeNumber, func(r row) any { return r.snag.PinNumber }},
	{"From left", 12, cellTypePercent, func(r row) any { return r.snag.X }},
	{"From top", 12, cellTypePercent, func(r row) any { return r.snag.Y }},
	{"Notes", 70, cellTypeNotes, row.formatNotes},
}

func (r row) readDueDate() any {
	if r.snag.DueDate == nil {
		return nil
	}
	return *r.snag.DueDate
}

func (r row) convertToDate(instant *time.Time) any {
	if instant == nil {
		return nil
	}
	return r.list.ConvertToDate(*instant)
}

// formatNotes starts each note with its date, so the cell never starts with a formula character.
func (r row) formatNotes() any {
	lines := make([]string, len(r.snag.Notes))
	for index, note := range r.snag.Notes {
		date := r.list.ConvertToDate(note.CreatedAt).Format("2 Jan 2006")
		lines[index] = fmt.Sprintf("%s, %s: %s", date, note.Name, snaglist.FormatNoteText(note))
	}
	return strings.Join(lines, "\n")
}

func formatFlag(isSet bool, setText, unsetText string) string {
	if isSet {
		return setText
	}
	return unsetText
}

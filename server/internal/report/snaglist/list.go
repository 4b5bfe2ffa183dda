// Package snaglist defines the content of a report, independent of its source and file format.
package snaglist

import (
	"cmp"
	"context"
	"os"
	"time"

	"github.com/google/uuid"

	"snaglens/server/api"
)

// ImageSource opens a JPEG rendition. The caller closes it.
type ImageSource func(ctx context.Context) (*os.File, error)

// List is everything that a report shows. An empty string is a value that is not shown.
type List struct {
	OrganisationName string
	// Logo is nil if the organisation has none.
	Logo ImageSource
	// Title names the project, and Subtitle the gallery if the report covers only one.
	Title             string
	Subtitle          string
	SiteReference     string
	AuthorName        string
	FilterDescription string
	HasInternalNotes  bool
	// CreatedAt has the location in which every time is printed.
	CreatedAt time.Time
	// Galleries and their photos are in display order, and each holds at least one snag.
	Galleries []Gallery
}

type Gallery struct {
	ID          uuid.UUID
	ProjectName string
	Name        string
	Photos      []Photo
}

type Photo struct {
	// Number is the 1-based index of the photo in its gallery, photos with no snag included.
	Number  int
	TakenAt time.Time
	Image   ImageSource
	Strokes []api.LinkStroke
	Snags   []Snag
}

type Snag struct {
	Reference string
	PinNumber int
	// X and Y are fractions of the photo's size.
	X, Y           float64
	State          api.SnagState
	Title          string
	Room           string
	Trade          string
	AssigneeName   string
	IsHighPriority bool
	// DueDate is midnight UTC of the day.
	DueDate      *time.Time
	CreatedAt    *time.Time
	CreatorName  string
	ResolvedAt   *time.Time
	ResolverName string
	// FixPhoto is the latest photo of the fix, or nil.
	FixPhoto ImageSource
	Notes    []api.LinkComment
}

// AddPhoto appends photo to gallery, which it appends first unless it is the last one.
func (l *List) AddPhoto(gallery Gallery, photo Photo) {
	if len(l.Galleries) == 0 || l.Galleries[len(l.Galleries)-1].ID != gallery.ID {
		l.Galleries = append(l.Galleries, gallery)
	}
	lastGallery := &l.Galleries[len(l.Galleries)-1]
	lastGallery.Photos = append(lastGallery.Photos, photo)
}

// CountPhotos returns the number of photos, fix photos excluded.
func (l *List) CountPhotos() int {
	photoCount := 0
	for _, gallery := range l.Galleries {
		photoCount += len(gallery.Photos)
	}
	return photoCount
}

// FormatGalleryName returns the name of gallery, after its project's if the list has several.
func (l *List) FormatGalleryName(gallery Gallery) string {
	if gallery.ProjectName == l.Title {
		return gallery.Name
	}
	return gallery.ProjectName + " · " + gallery.Name
}

// ConvertToDate returns the calendar day of instant in the list's location, as midnight UTC.
func (l *List) ConvertToDate(instant time.Time) time.Time {
	year, month, day := instant.In(l.CreatedAt.Location()).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// IsOverdue reports whether snag is unresolved and was due before the day of the report.
func (l *List) IsOverdue(snag Snag) bool {
	return snag.State != api.SnagStateResolved && snag.DueDate != nil && snag.DueDate.Before(l.ConvertToDate(l.CreatedAt))
}

// FormatTitle returns title, or the text that stands for an empty one.
func FormatTitle(title string) string {
	return cmp.Or(title, "No title")
}

// FormatNoteText returns the text of note, after what the note did to the snag.
func FormatNoteText(note api.LinkComment) string {
	switch {
	case note.ReportsFix:
		return "Marked as fixed. " + note.Text
	case note.RejectsFix:
		return "Sent back. " + note.Text
	default:
		return note.Text
	}
}

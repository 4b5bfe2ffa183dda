package pdf_test

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"math"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/api"
	"snaglens/server/internal/apptest"
	"snaglens/server/internal/report/pdf"
	"snaglens/server/internal/report/pdftest"
	"snaglens/server/internal/report/snaglist"
)

// photoSizes are a landscape, a portrait and a panorama.
var photoSizes = [][2]int{{80, 60}, {60, 80}, {240, 60}}

func buildImageSource(t *testing.T, content []byte) snaglist.ImageSource {
	path := filepath.Join(t.TempDir(), "photo.jpg")
	require.NoError(t, os.WriteFile(path, content, 0o600))
	return func(context.Context) (*os.File, error) { return os.Open(path) }
}

func buildPhoto(t *testing.T, size [2]int, snags ...snaglist.Snag) snaglist.Photo {
	for index := range snags {
		snags[index].Reference, snags[index].PinNumber = fmt.Sprintf("S-%d", index+1), index+1
		if snags[index].State == "" {
			snags[index].State = api.SnagStateOpen
		}
	}
	return snaglist.Photo{Number: 1, Image: buildImageSource(t, apptest.EncodeJPEG(t, size[0], size[1])), Snags: snags}
}

func buildList(photos ...snaglist.Photo) *snaglist.List {
	list := &snaglist.List{OrganisationName: "Harlow Build", Title: "Riverside Court", CreatedAt: time.Date(2027, 1, 11, 9, 0, 0, 0, time.UTC)}
	for _, photo := range photos {
		list.AddPhoto(snaglist.Gallery{ProjectName: list.Title, Name: "Flat 1"}, photo)
	}
	return list
}

func writeReport(t *testing.T, photos ...snaglist.Photo) []byte {
	var content bytes.Buffer
	require.NoError(t, pdf.WriteReport(t.Context(), &content, buildList(photos...), func() {}))
	return content.Bytes()
}

func renderReport(t *testing.T, photos ...snaglist.Photo) pdftest.Document {
	return pdftest.Read(t, writeReport(t, photos...))
}

func assertPathStartsAt(t *testing.T, page pdftest.Page, fractionX, fractionY float64) {
	t.Helper()
	image := page.Images[0]
	hasPath := slices.ContainsFunc(page.PathStarts, func(start pdftest.Point) bool {
		return math.Hypot(start.X-image.X-fractionX*image.Width, start.Y-image.Y-fractionY*image.Height) < 0.05
	})
	assert.True(t, hasPath, "no path starts at (%v, %v) of %+v: %v", fractionX, fractionY, image, page.PathStarts)
}

func TestEachPinPointsAtItsCoordinates(t *testing.T) {
	for _, size := range photoSizes {
		photo := buildPhoto(t, size, snaglist.Snag{X: 0.25, Y: 0.8}, snaglist.Snag{X: 0, Y: 0}, snaglist.Snag{X: 1, Y: 1})

		page := renderReport(t, photo)[1]

		for _, snag := range photo.Snags {
			assertPathStartsAt(t, page, snag.X, snag.Y)
		}
	}
}

func TestAPhotoKeepsItsAspectRatio(t *testing.T) {
	for _, size := range photoSizes {
		image := renderReport(t, buildPhoto(t, size, snaglist.Snag{}))[1].Images[0]

		assert.InDelta(t, float64(size[0])/float64(size[1]), image.Width/image.Height, 0.001)
	}
}

func TestADrawingIsAPathOverThePhoto(t *testing.T) {
	photo := buildPhoto(t, photoSizes[0], snaglist.Snag{})
	photo.Strokes = []api.LinkStroke{{Colour: "#FF3B30", Width: 6, Points: [][]float64{{0.3, 0.6}, {0.9, 0.9}}}}

	assertPathStartsAt(t, renderReport(t, photo)[1], 0.3, 0.6)
}

func TestAPhotoIsEmbeddedOnceAndUnchanged(t *testing.T) {
	content := writeReport(t, buildPhoto(t, [2]int{80, 60}, make([]snaglist.Snag, 30)...))

	assert.Equal(t, 1, bytes.Count(content, apptest.EncodeJPEG(t, 80, 60)))
}

func TestEachOfThirtySnagsIsWholeOnOnePageWithItsPhoto(t *testing.T) {
	for _, size := range photoSizes {
		snags := make([]snaglist.Snag, 30)
		for index := range snags {
			snags[index] = snaglist.Snag{Title: strings.Repeat("W", 120), Notes: []api.LinkComment{{Text: fmt.Sprintf("Last line of S-%d", index+1)}}}
		}

		document := renderReport(t, buildPhoto(t, size, snags...))

		for _, snag := range snags {
			pageIndexes := document.FindPageIndexes(snag.Reference)
			require.Len(t, pageIndexes, 1)
			assert.Equal(t, pageIndexes, document.FindPageIndexes("Last line of "+snag.Reference))
			assert.Len(t, document[pageIndexes[0]].Images, 1)
		}
	}
}

func TestNotesTallerThanAPageContinueAboveTheFooterWithNoTextLost(t *testing.T) {
	note := api.LinkComment{Name: "Sam", Text: strings.Repeat("grout ", 333)}

	document := renderReport(t, buildPhoto(t, photoSizes[2], snaglist.Snag{Notes: []api.LinkComment{note, note, note}}))

	assert.Equal(t, 999, strings.Count(document.JoinText(), "grout"))
	assert.NotEmpty(t, document.FindPageIndexes("S-1, continued"))
	for _, page := range document {
		footerY := page.Lines[len(page.Lines)-1].Y
		for _, line := range page.Lines {
			assert.False(t, strings.Contains(line.Text, "grout") && line.Y > footerY-20, "%+v overlaps the footer", line)
		}
	}
}

func TestEveryPageHasTheAppNameAndItsNumber(t *testing.T) {
	document := renderReport(t, buildPhoto(t, photoSizes[1], make([]snaglist.Snag, 30)...))

	require.Greater(t, len(document), 2)
	for index, page := range document {
		assert.Contains(t, page.JoinText(), "Snaglens")
		assert.Contains(t, page.JoinText(), fmt.Sprintf("Page %d of %d", index+1, len(document)))
	}
}

func TestTextIsPrintedAsTyped(t *testing.T) {
	titles := []string{"Zażółć gęślą jaźń", "Țeavă spartă în încăpere", "Тріщина, ґанок і їдальня є", `Gap (≤3mm) \ {nb}`}
	var snags []snaglist.Snag
	for _, title := range titles {
		snags = append(snags, snaglist.Snag{Title: title})
	}

	document := renderReport(t, buildPhoto(t, photoSizes[0], snags...))

	for _, title := range titles {
		assert.Len(t, document.FindPageIndexes(title), 1, title)
	}
}

func TestCharactersThatTheFontLacksAreReplaced(t *testing.T) {
	document := renderReport(t, buildPhoto(t, photoSizes[0], snaglist.Snag{Title: "Leak 💧\uFE0F ماء\x00 cafe\u0301"}))

	assert.Contains(t, document.JoinText(), "Leak □ □□□ café")
}

func TestAReportWithNoSnagsIsOnePageThatSaysSo(t *testing.T) {
	document := renderReport(t)

	require.Len(t, document, 1)
	assert.Contains(t, document.JoinText(), "No snags")
}

func TestAFixPhotoIsBesideTheOriginal(t *testing.T) {
	snag := snaglist.Snag{State: api.SnagStateResolved, FixPhoto: buildImageSource(t, apptest.EncodeJPEG(t, 30, 60))}

	images := renderReport(t, buildPhoto(t, photoSizes[0], snag))[1].Images

	require.Len(t, images, 3)
	before, after := images[1], images[2]
	assert.InDelta(t, before.Y, after.Y, 0.01)
	assert.Greater(t, after.X, before.X+before.Width)
}

func TestAFixThatWasSentBackHasNoAfterPhoto(t *testing.T) {
	snag := snaglist.Snag{State: api.SnagStateOpen, FixPhoto: buildImageSource(t, apptest.EncodeJPEG(t, 30, 60))}

	assert.Len(t, renderReport(t, buildPhoto(t, photoSizes[0], snag))[1].Images, 1)
}

func TestALostPhotoBecomesAPlaceholder(t *testing.T) {
	photo := buildPhoto(t, photoSizes[0], snaglist.Snag{})
	photo.Image = func(context.Context) (*os.File, error) { return nil, fs.ErrNotExist }

	assert.Contains(t, renderReport(t, photo)[1].JoinText(), "Photo unavailable")
}

func TestATransientImageErrorFailsTheReport(t *testing.T) {
	errConnection := errors.New("connection reset")
	photo := buildPhoto(t, photoSizes[0], snaglist.Snag{})
	photo.Image = func(context.Context) (*os.File, error) { return nil, errConnection }

	assert.ErrorIs(t, pdf.WriteReport(t.Context(), io.Discard, buildList(photo), func() {}), errConnection)
}

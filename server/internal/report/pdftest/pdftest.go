// Package pdftest reads back the text, images and paths of a PDF that fpdf wrote.
package pdftest

import (
	"bytes"
	"compress/zlib"
	"io"
	"regexp"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"
)

const pageHeight = 841.89

var (
	pageStreamPattern = regexp.MustCompile(`/Contents \d+ 0 R>>\nendobj\n\d+ 0 obj\n<</Filter /FlateDecode /Length \d+>>\nstream\n`)
	textPattern       = regexp.MustCompile(`(?s)BT (\S+) (\S+) Td \(((?:\\.|[^\\)])*)\) Tj`)
	imagePattern      = regexp.MustCompile(`q (\S+) 0 0 (\S+) (\S+) (\S+) cm /I\w+ Do Q`)
	pathStartPattern  = regexp.MustCompile(`(?m)^(\S+) (\S+) m$`)
	stringUnescaper   = strings.NewReplacer(`\\`, `\`, `\(`, `(`, `\)`, `)`, `\r`, "\r")
)

// Point is in points from the top left corner of the page.
type Point struct{ X, Y float64 }

// Line is a run of text that starts at Point, on its baseline.
type Line struct {
	Point
	Text string
}

// Image is a drawn image whose top left corner is Point.
type Image struct {
	Point
	Width, Height float64
}

// Page holds a page's content in drawing order.
type Page struct {
	Lines      []Line
	Images     []Image
	PathStarts []Point
}

// Document is the pages of a PDF.
type Document []Page

// Read parses content, and fails the test if it is not a complete PDF.
func Read(t testing.TB, content []byte) Document {
	t.Helper()
	require.True(t, bytes.HasPrefix(content, []byte("%PDF-")) && bytes.HasSuffix(content, []byte("%%EOF\n")), "content is not a complete PDF")
	var document Document
	for _, match := range pageStreamPattern.FindAllIndex(content, -1) {
		reader, err := zlib.NewReader(bytes.NewReader(content[match[1]:]))
		require.NoError(t, err)
		stream, err := io.ReadAll(reader)
		require.NoError(t, err)
		document = append(document, parsePage(t, string(stream)))
	}
	return document
}

// JoinText returns the page's lines separated by spaces, which undoes word wrapping.
func (p Page) JoinText() string {
	texts := make([]string, len(p.Lines))
	for index, line := range p.Lines {
		texts[index] = line.Text
	}
	return strings.Join(texts, " ")
}

// JoinText returns the text of every page.
func (d Document) JoinText() string {
	texts := make([]string, len(d))
	for index, page := range d {
		texts[index] = page.JoinText()
	}
	return strings.Join(texts, " ")
}

// FindPageIndexes returns the page index of each line that equals text.
func (d Document) FindPageIndexes(text string) []int {
	var pageIndexes []int
	for pageIndex, page := range d {
		for _, line := range page.Lines {
			if line.Text == text {
				pageIndexes = append(pageIndexes, pageIndex)
			}
		}
	}
	return pageIndexes
}

func parsePage(t testing.TB, stream string) Page {
	parseNumber := func(text string) float64 {
		number, err := strconv.ParseFloat(text, 64)
		require.NoError(t, err)
		return number
	}
	parsePoint := func(x, y string) Point { return Point{parseNumber(x), pageHeight - parseNumber(y)} }

	var page Page
	decoder := unicode.UTF16(unicode.BigEndian, unicode.IgnoreBOM).NewDecoder()
	for _, match := range textPattern.FindAllStringSubmatch(stream, -1) {
		text, err := decoder.String(stringUnescaper.Replace(match[3]))
		require.NoError(t, err)
		page.Lines = append(page.Lines, Line{parsePoint(match[1], match[2]), text})
	}
	for _, match := range imagePattern.FindAllStringSubmatch(stream, -1) {
		image := Image{parsePoint(match[3], match[4]), parseNumber(match[1]), parseNumber(match[2])}
		image.Y -= image.Height
		page.Images = append(page.Images, image)
	}
	for _, match := range pathStartPattern.FindAllStringSubmatch(stream, -1) {
		page.PathStarts = append(page.PathStarts, parsePoint(match[1], match[2]))
	}
	return page
}

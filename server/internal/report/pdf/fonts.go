package pdf

import (
	_ "embed"
	"strings"
	"sync"
	"unicode"

	"golang.org/x/image/font/sfnt"
	"golang.org/x/text/unicode/norm"
)

const (
	fontRegular  = "Pretendard-Regular"
	fontSemiBold = "Pretendard-SemiBold"

	// replacementCharacter stands for a character that the font lacks.
	replacementCharacter = '□'
	// maxPrintableCharacter is fpdf's limit. A higher code point corrupts the document.
	maxPrintableCharacter = 0xFFFF
)

// The fonts are strings so that each document converts its own copy, which fpdf may write to.
var (
	//go:embed fonts/Pretendard-Regular.ttf
	regularFontData string
	//go:embed fonts/Pretendard-SemiBold.ttf
	semiBoldFontData string
)

// loadGlyphCoverage returns, by code point, whether the font has a glyph. Both weights have the same.
var loadGlyphCoverage = sync.OnceValue(func() []bool {
	font, err := sfnt.Parse([]byte(regularFontData))
	if err != nil {
		panic("pdf: parse embedded font: " + err.Error())
	}
	hasGlyph := make([]bool, maxPrintableCharacter+1)
	var buffer sfnt.Buffer
	for codePoint := range hasGlyph {
		glyphIndex, err := font.GlyphIndex(&buffer, rune(codePoint))
		hasGlyph[codePoint] = err == nil && glyphIndex != 0
	}
	return hasGlyph
})

// replaceUnprintable returns text as one line that the font can print. It composes accents first,
// because fpdf does not position combining marks.
func replaceUnprintable(text string) string {
	hasGlyph := loadGlyphCoverage()
	return strings.Map(func(character rune) rune {
		switch {
		case character >= ' ' && character < unicode.MaxASCII:
			return character
		case unicode.IsSpace(character):
			return ' '
		case unicode.In(character, unicode.Cc, unicode.Cf, unicode.Variation_Selector):
			return -1
		case character <= maxPrintableCharacter && hasGlyph[character]:
			return character
		default:
			return replacementCharacter
		}
	}, norm.NFC.String(text))
}

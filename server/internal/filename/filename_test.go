package filename_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"snaglens/server/internal/filename"
)

func TestSanitiseReturnsOneSafePathSegment(t *testing.T) {
	for name, expected := range map[string]string{
		"Łazienka.pdf":     "Łazienka.pdf",
		"../../etc/passwd": "-..-etc-passwd",
		`C:\quote?.txt`:    "C-quote-.txt",
		"line\nbreak.":     "line-break",
		"..":               "Untitled",
		"nul.txt":          "_nul.txt",
	} {
		assert.Equal(t, expected, filename.Sanitise(name))
	}
}

func TestSanitiseShortensALongNameAtACharacterAndKeepsItsExtension(t *testing.T) {
	assert.Equal(t, strings.Repeat("漏", 66)+".pdf", filename.Sanitise(strings.Repeat("漏", 250)+".pdf"))
}

func TestAllocateNumbersANameThatDiffersOnlyInCase(t *testing.T) {
	paths := filename.Set{}
	paths.Allocate("Files", "Quote.pdf")

	assert.Equal(t, "Files/QUOTE (2).pdf", paths.Allocate("Files", "QUOTE.pdf"))
}

package account

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestDisplayNameIsSuggestedFromAddress(t *testing.T) {
	for email, expected := range map[string]string{
		"sam.taylor+site@example.com":            "Sam Taylor",
		"łukasz_nowak@example.com":               "Łukasz Nowak",
		"_@example.com":                          "New member",
		strings.Repeat("a", 64) + "@example.com": "A" + strings.Repeat("a", 59),
	} {
		assert.Equal(t, expected, suggestDisplayName(email))
	}
}

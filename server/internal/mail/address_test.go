package mail

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestPastedAddressEqualsTypedAddress(t *testing.T) {
	for name, input := range map[string]string{
		"case and spaces":   " Zoë@Example.com\u00a0",
		"direction marks":   "\u202azoë@example.com\u202c",
		"zero-width space":  "zoë@example.com \u200b",
		"decomposed accent": "zoe\u0308@example.com",
	} {
		address, isValid := NormaliseAddress(input)

		assert.True(t, isValid, name)
		assert.Equal(t, "zoë@example.com", address, name)
	}
}

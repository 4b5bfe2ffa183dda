package mail

import (
	"net/mail"
	"regexp"
	"strings"

	"golang.org/x/text/unicode/norm"
)

// formatCharacters are invisible. Contacts apps and web pages put them around a copied address.
var formatCharacters = regexp.MustCompile(`\p{Cf}`)

// NormaliseAddress returns input trimmed, in lower case, in NFC and without format characters. It
// reports false unless the result is a bare address with a dotted domain.
func NormaliseAddress(input string) (string, bool) {
	address := norm.NFC.String(strings.ToLower(strings.TrimSpace(formatCharacters.ReplaceAllString(input, ""))))
	parsed, err := mail.ParseAddress(address)
	if err != nil || parsed.Address != address {
		return "", false
	}
	_, domain, _ := strings.Cut(address, "@")
	return address, strings.Contains(domain, ".") && !strings.HasPrefix(domain, "[")
}

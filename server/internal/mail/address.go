package mail

import (
	"net/mail"
	"strings"
)

// NormaliseAddress trims and lower-cases input. It reports false unless the result is a bare
// address with a dotted domain.
func NormaliseAddress(input string) (string, bool) {
	address := strings.ToLower(strings.TrimSpace(input))
	parsed, err := mail.ParseAddress(address)
	if err != nil || parsed.Address != address {
		return "", false
	}
	_, domain, _ := strings.Cut(address, "@")
	return address, strings.Contains(domain, ".") && !strings.HasPrefix(domain, "[")
}

package share

import (
	"fmt"
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"snaglens/server/internal/apierror"
	"snaglens/server/internal/share/linkview"
	"snaglens/server/internal/userinput"
)

// tagPattern matches only complete tags, so that "gap <3mm" and "a < b > c" stay as typed.
var tagPattern = regexp.MustCompile(`</?[A-Za-z][A-Za-z0-9]*(?:[\s/][^<>]*)?>`)

// stripTags repeats until no tag remains, because removing one can join the halves of another.
// Safety does not depend on it: all text is escaped on output.
func stripTags(text string) string {
	for tagPattern.MatchString(text) {
		text = tagPattern.ReplaceAllString(text, "")
	}
	return text
}

// parseName returns a visitor's name without tags or extra whitespace.
func parseName(fieldName, input string) (string, error) {
	if err := validateLength(fieldName, input, linkview.MaxNameLength); err != nil {
		return "", err
	}
	return userinput.ParseName(fieldName, stripTags(input))
}

// parseText returns a comment without tags or outer whitespace. The result may be empty.
func parseText(input string) (string, error) {
	// Browsers send a line break in a multipart form as CRLF.
	text := strings.ReplaceAll(input, "\r\n", "\n")
	if err := validateLength("text", text, linkview.MaxTextLength); err != nil {
		return "", err
	}
	if strings.ContainsFunc(text, func(character rune) bool { return unicode.IsControl(character) && !unicode.IsSpace(character) }) {
		return "", apierror.InvalidRequest("text must not contain control characters.")
	}
	return strings.TrimSpace(stripTags(text)), nil
}

// validateLength repeats the contract's rule for multipart fields, which the validator never sees.
func validateLength(fieldName, input string, maxLength int) error {
	if utf8.RuneCountInString(input) > maxLength {
		return apierror.InvalidRequest(fmt.Sprintf("%s must be at most %d characters.", fieldName, maxLength))
	}
	if !utf8.ValidString(input) {
		return apierror.InvalidRequest(fieldName + " must be UTF-8 text.")
	}
	return nil
}

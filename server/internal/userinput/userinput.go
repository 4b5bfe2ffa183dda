// Package userinput normalises what users type into account and organisation forms.
package userinput

import (
	"strings"
	"unicode"

	"snaglens/server/internal/apierror"
	"snaglens/server/internal/mail"
)

// ParseName trims input and collapses its whitespace. A blank result or a control character is a
// 400 that names fieldName.
func ParseName(fieldName, input string) (string, error) {
	name := strings.Join(strings.Fields(input), " ")
	if name == "" {
		return "", apierror.InvalidRequest(fieldName + " must not be blank.")
	}
	if strings.ContainsFunc(name, unicode.IsControl) {
		return "", apierror.InvalidRequest(fieldName + " must not contain control characters.")
	}
	return name, nil
}

// ParseEmail returns the normalised address, or a 400 that names the email field.
func ParseEmail(input string) (string, error) {
	email, isValid := mail.NormaliseAddress(input)
	if !isValid {
		return "", apierror.InvalidRequest("email must be an address such as name@example.com.")
	}
	return email, nil
}

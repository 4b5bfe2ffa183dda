// Package filename turns users' text into names that are safe on common file systems.
package filename

import (
	"cmp"
	"fmt"
	"path"
	"regexp"
	"strings"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
)

// The limits leave space for a counter within the 255 bytes that file systems allow.
const (
	maxStemBytes      = 200
	maxExtensionBytes = 16
)

var (
	// unsafeCharacters are those that a common file system refuses or reads as a path.
	unsafeCharacters   = regexp.MustCompile(`[\p{Cc}\p{Cf}/\\:*?"<>|]+`)
	windowsDeviceNames = regexp.MustCompile(`(?i)^(con|prn|aux|nul|com\d|lpt\d) *(\.|$)`)
)

// Sanitise returns name as one path segment. It keeps the extension of a name that it shortens.
func Sanitise(name string) string {
	name = strings.Trim(unsafeCharacters.ReplaceAllString(norm.NFC.String(name), "-"), ". ")
	if windowsDeviceNames.MatchString(name) {
		name = "_" + name
	}
	stem, extension := splitExtension(name)
	if len(stem) > maxStemBytes {
		stem = strings.TrimRight(strings.ToValidUTF8(stem[:maxStemBytes], ""), ". ")
	}
	return cmp.Or(stem, "Untitled") + extension
}

// Set allocates paths that differ on a file system that ignores case.
type Set map[string]bool

// Allocate returns the path of the sanitised name in directory, numbered if that path is taken.
func (s Set) Allocate(directory, name string) string {
	stem, extension := splitExtension(Sanitise(name))
	candidate := path.Join(directory, stem+extension)
	for counter := 2; s[cases.Fold().String(candidate)]; counter++ {
		candidate = path.Join(directory, fmt.Sprintf("%s (%d)%s", stem, counter, extension))
	}
	s[cases.Fold().String(candidate)] = true
	return candidate
}

func splitExtension(name string) (stem, extension string) {
	extension = path.Ext(name)
	if len(extension) > maxExtensionBytes {
		return name, ""
	}
	return strings.TrimSuffix(name, extension), extension
}

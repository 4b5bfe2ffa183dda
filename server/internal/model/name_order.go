package model

import (
	"golang.org/x/text/collate"
	"golang.org/x/text/language"
)

// NewNameCollator returns the order of names in the app, in which "Flat 2" precedes "Flat 10".
func NewNameCollator() *collate.Collator {
	return collate.New(language.BritishEnglish, collate.Numeric)
}

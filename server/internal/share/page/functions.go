package page

import (
	"fmt"
	"hash/crc32"
	"html/template"
	"strings"
	"time"
	"unicode"

	"snaglens/server/api"
	"snaglens/server/internal/model"
	"snaglens/server/internal/share/linkview"
)

// avatarColourCount matches `.avatar-N` in the stylesheet.
const avatarColourCount = 4

var limitsByName = map[string]int{
	"name":          linkview.MaxNameLength,
	"text":          linkview.MaxTextLength,
	"company":       linkview.MaxCompanyLength,
	"email":         linkview.MaxEmailLength,
	"fixPhotoBytes": linkview.MaxFixPhotoBytes,
}

func buildTemplateFunctions(loadedAssets assets) template.FuncMap {
	return template.FuncMap{
		"buildArguments":    buildArguments,
		"buildAssetURL":     loadedAssets.buildURL,
		"formatCount":       linkview.FormatCount,
		"formatCropClasses": formatCropClasses,
		"formatInitials":    formatInitials,
		"formatPercentage":  formatPercentage,
		"formatState":       model.FormatSnagState,
		"formatStrokePath":  formatStrokePath,
		"formatTimestamp":   func(value time.Time) string { return value.UTC().Format(time.RFC3339) },
		"formatViewBox":     formatViewBox,
		"getAvatarIndex":    func(name string) uint32 { return crc32.ChecksumIEEE([]byte(name)) % avatarColourCount },
		"getLimit":          func(name string) int { return limitsByName[name] },
		"isHighPriority":    func(priority *api.Priority) bool { return priority != nil && *priority == api.PriorityHigh },
		"scalePhoto":        scalePhoto,
	}
}

// buildArguments turns alternating names and values into the single argument of a template.
func buildArguments(namesAndValues ...any) map[string]any {
	arguments := make(map[string]any, len(namesAndValues)/2)
	for index := 0; index+1 < len(namesAndValues); index += 2 {
		arguments[fmt.Sprint(namesAndValues[index])] = namesAndValues[index+1]
	}
	return arguments
}

// formatInitials returns the first letters of the first two words of name.
func formatInitials(name string) string {
	words := strings.FieldsFunc(name, func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsMark(character) && character != '\''
	})
	var initials []rune
	for _, word := range words[:min(len(words), 2)] {
		initials = append(initials, unicode.ToUpper([]rune(word)[0]))
	}
	return string(initials)
}

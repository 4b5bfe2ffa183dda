package page

import (
	"encoding/json"
	"os"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/api"
)

func TestStylesheetColoursEqualTheAppTokens(t *testing.T) {
	tokensJSON, err := os.ReadFile("../../../../src/constants/tokens.json")
	require.NoError(t, err)
	var tokens struct{ Colors map[string]string }
	require.NoError(t, json.Unmarshal(tokensJSON, &tokens))
	coloursByName := map[string]string{}
	for name, colour := range tokens.Colors {
		coloursByName[strings.ToLower(name)] = strings.ToLower(colour)
	}
	loadedAssets, err := loadAssets()
	require.NoError(t, err)

	declarations := regexp.MustCompile(`--([a-z-]+): (#[0-9a-f]{6});`).
		FindAllStringSubmatch(string(loadedAssets.contentsByName[stylesheetName]), -1)

	require.NotEmpty(t, declarations)
	for _, declaration := range declarations {
		assert.Equal(t, coloursByName[strings.ReplaceAll(declaration[1], "-", "")], declaration[2], declaration[1])
	}
}

func TestFormLimitsEqualTheContract(t *testing.T) {
	spec, err := api.GetSpec()
	require.NoError(t, err)
	schemas := spec.Components.Schemas

	for limitName, schemaName := range map[string]string{
		"name": "DisplayName", "text": "CommentText", "company": "CompanyName", "email": "Email",
	} {
		assert.EqualValues(t, *schemas[schemaName].Value.MaxLength, limitsByName[limitName], limitName)
	}
	assert.Equal(t, int(*schemas["FileSize"].Value.Max), limitsByName["fixPhotoBytes"])
}

func TestStrokePathIsInThousandthsOfTheLongEdge(t *testing.T) {
	portrait := api.LinkPhoto{Width: 1200, Height: 1600}
	stroke := api.LinkStroke{Points: api.StrokePoints{{0.2, 0.1}, {1, 0.5}, {0, 1}}}

	assert.Equal(t, "0 0 750 1000", formatViewBox(portrait))
	assert.Equal(t, "M150 100l0 0 600 400 -750 500", formatStrokePath(portrait, stroke))
}

func TestCropStaysInsideThePhotoForAPinInACorner(t *testing.T) {
	snag := snagItem{LinkPin: api.LinkPin{X: 1, Y: 0}, Photo: api.LinkPhoto{Width: 1600, Height: 1200}}

	assert.Equal(t, "crop-x4 crop-y0", formatCropClasses(snag))
}

func TestInitialsAreTheFirstLettersOfTwoWords(t *testing.T) {
	for name, expectedInitials := range map[string]string{
		"Jo Okafor": "JO", "łukasz": "Ł", "Dan, DK Kitchens": "DD", "Pat O'Neill": "PO", "🏠": "",
	} {
		assert.Equal(t, expectedInitials, formatInitials(name), name)
	}
}

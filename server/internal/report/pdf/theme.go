package pdf

import "snaglens/server/api"

// Page geometry, in points from the top left corner of an A4 sheet.
const (
	pageWidth     = 595.28
	pageHeight    = 841.89
	pageMargin    = 40.0
	contentWidth  = pageWidth - 2*pageMargin
	contentTop    = 60.0
	contentBottom = pageHeight - 56
	contentHeight = contentBottom - contentTop
	columnGap     = 20.0
	columnWidth   = (contentWidth - columnGap) / 2
	cardRadius    = 10.0
	imageRadius   = 7.0
)

// colour is 0xRRGGBB. The values are those of the app's src/constants/tokens.json.
type colour int

const (
	colourWhite          colour = 0xFFFFFF
	colourSurface        colour = 0xF5F5F7
	colourSurfaceStrong  colour = 0xEAEAED
	colourTrack          colour = 0xDEDEE2
	colourText           colour = 0x111111
	colourTextSecondary  colour = 0x636369
	colourAccent         colour = 0xD63A09
	colourAccentText     colour = 0xB93005
	colourAccentSurface  colour = 0xFBEBE6
	colourSuccess        colour = 0x12805C
	colourSuccessText    colour = 0x0E6B4C
	colourSuccessSurface colour = 0xE3F3EC
	colourWarning        colour = 0xFFB81F
	colourWarningText    colour = 0x7A4E00
	colourWarningSurface colour = 0xFFF2D6
	colourDanger         colour = 0xB3162B
	colourDangerSurface  colour = 0xFBE7EA
)

func (c colour) splitChannels() (red, green, blue int) {
	return int(c >> 16 & 0xFF), int(c >> 8 & 0xFF), int(c & 0xFF)
}

type textStyle struct {
	font       string
	size       float64
	lineHeight float64
	colour     colour
}

var (
	styleTitle     = textStyle{fontSemiBold, 28, 33, colourText}
	styleSubtitle  = textStyle{fontRegular, 17, 23, colourTextSecondary}
	styleFigure    = textStyle{fontSemiBold, 24, 29, colourText}
	styleSection   = textStyle{fontSemiBold, 17, 22, colourText}
	styleHeading   = textStyle{fontSemiBold, 12.5, 17, colourText}
	styleSnagTitle = textStyle{fontSemiBold, 11, 14.5, colourText}
	styleLead      = textStyle{fontRegular, 11.5, 16.5, colourText}
	styleBody      = textStyle{fontRegular, 9.5, 13.5, colourText}
	styleStrong    = textStyle{fontSemiBold, 9.5, 13.5, colourText}
	styleCaption   = textStyle{fontRegular, 8.5, 12, colourTextSecondary}
	styleLabel     = textStyle{fontSemiBold, 8, 12, colourText}
)

func (s textStyle) withColour(textColour colour) textStyle {
	s.colour = textColour
	return s
}

// tone is the pair of colours of a tag or a banner.
type tone struct{ surface, text colour }

var (
	toneNeutral = tone{colourSurfaceStrong, colourText}
	toneAccent  = tone{colourAccentSurface, colourAccentText}
	toneSuccess = tone{colourSuccessSurface, colourSuccessText}
	toneWarning = tone{colourWarningSurface, colourWarningText}
	toneDanger  = tone{colourDangerSurface, colourDanger}
)

var stateStyles = map[api.SnagState]struct {
	tag            tone
	marker, number colour
}{
	api.SnagStateOpen:         {toneAccent, colourAccent, colourWhite},
	api.SnagStateReadyToCheck: {toneWarning, colourWarning, colourText},
	api.SnagStateResolved:     {toneSuccess, colourSuccess, colourWhite},
}

const (
	shortDateLayout = "2 Jan 2006"
	longDateLayout  = "2 January 2006"
	dateTimeLayout  = "2 January 2006, 15:04 MST"
)

package page

import (
	"cmp"
	"fmt"
	"slices"

	"snaglens/server/api"
	"snaglens/server/internal/share/linkview"
)

// photoItem is a photo as a tile, a filmstrip frame or the subject of the viewer.
type photoItem struct {
	api.LinkPhoto
	// Number counts from 1 over the whole link, whatever the filter.
	Number int
	Label  string
	URL    string
	Totals linkview.Totals
	Snags  []snagItem
	// IsFirst marks the one tile whose image is not loaded lazily.
	IsFirst bool
}

// snagItem is a pin with what a row or a panel shows of its photo.
type snagItem struct {
	api.LinkPin
	Photo api.LinkPhoto
	Label string
	URL   string
	// Location is the room, after the gallery on a project-wide link.
	Location []string
}

func buildPhotoItems(view api.LinkView, navigation Navigation) []photoItem {
	items := make([]photoItem, len(view.Photos))
	for index, photo := range view.Photos {
		items[index] = photoItem{
			LinkPhoto: photo,
			Number:    index + 1,
			Label:     cmp.Or(linkview.GetPhotoRoom(photo), fmt.Sprintf("Photo %d", index+1)),
			URL:       navigation.BuildPhotoURL(photo.ID),
			Totals:    linkview.CountSnags(photo),
			Snags:     buildSnagItems(view, photo, navigation),
		}
	}
	return items
}

func buildSnagItems(view api.LinkView, photo api.LinkPhoto, navigation Navigation) []snagItem {
	items := make([]snagItem, len(photo.Pins))
	for index, pin := range photo.Pins {
		var location []string
		if view.GalleryName == "" {
			location = append(location, photo.GalleryName)
		}
		if pin.Room != "" {
			location = append(location, pin.Room)
		}
		if view.Trade != "" {
			// The page's heading names the trade once.
			pin.Trade = ""
		}
		items[index] = snagItem{
			LinkPin:  pin,
			Photo:    photo,
			Label:    cmp.Or(pin.Title, fmt.Sprintf("Pin %d", pin.Number)),
			URL:      navigation.buildPinURL(photo.ID, pin.ID),
			Location: location,
		}
	}
	return items
}

// filterPhotoItems returns the photos that have a snag in the filter, each with only those snags.
// Only the unfiltered Photos tab also shows the photos that have none.
func filterPhotoItems(photos []photoItem, navigation Navigation) []photoItem {
	if navigation.Filter == "" && navigation.Tab == api.LinkPageTabPhotos {
		return photos
	}
	var matches []photoItem
	for _, photo := range photos {
		photo.Snags = slices.DeleteFunc(slices.Clone(photo.Snags), func(snag snagItem) bool {
			return !navigation.matchesFilter(snag.LinkPin)
		})
		if len(photo.Snags) > 0 {
			matches = append(matches, photo)
		}
	}
	return matches
}

func collectSnags(photos []photoItem) []snagItem {
	var snags []snagItem
	for _, photo := range photos {
		snags = append(snags, photo.Snags...)
	}
	return snags
}

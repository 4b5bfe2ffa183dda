package page

import (
	"slices"

	"github.com/google/uuid"

	"snaglens/server/api"
	"snaglens/server/internal/apierror"
)

// filmstripRadius is the number of photos shown on each side of the current one.
const filmstripRadius = 8

var errPhotoNotShown = apierror.NotFound("This photo is no longer on this link.")

type photoPage struct {
	layout
	Photo         photoItem
	SelectedPinID uuid.UUID
	Filmstrip     []photoItem
	// Previous and Next are nil at the ends.
	Previous *photoItem
	Next     *photoItem
}

// RenderPhoto returns the page of one photo with pinID selected. If that is not on the photo, the
// first pin in the filter is.
func (r *Renderer) RenderPhoto(view api.LinkView, navigation Navigation, photoID, pinID uuid.UUID) ([]byte, error) {
	// The current photo stays in the sequence after its last snag has left the filter.
	sequence := slices.DeleteFunc(buildPhotoItems(view, navigation), func(photo photoItem) bool {
		return photo.ID != photoID && navigation.Filter != "" && !slices.ContainsFunc(photo.Pins, navigation.matchesFilter)
	})
	index := slices.IndexFunc(sequence, func(photo photoItem) bool { return photo.ID == photoID })
	if index < 0 {
		return nil, errPhotoNotShown
	}

	data := photoPage{
		layout:        buildLayout(view, navigation, "photoPage.js"),
		Photo:         sequence[index],
		SelectedPinID: selectPin(sequence[index].Pins, pinID, navigation),
		Filmstrip:     sequence[max(index-filmstripRadius, 0):min(index+filmstripRadius+1, len(sequence))],
	}
	data.Photo.Snags = moveToFront(data.Photo.Snags, data.SelectedPinID)
	data.PhotoDownloadURL = data.Photo.DownloadURL
	data.Head.Title = data.Photo.Label + " · " + data.Head.Title
	if index > 0 {
		data.Previous = &sequence[index-1]
	}
	if index < len(sequence)-1 {
		data.Next = &sequence[index+1]
	}
	return r.render("photo.html", data)
}

func selectPin(pins []api.LinkPin, requestedID uuid.UUID, navigation Navigation) uuid.UUID {
	if slices.ContainsFunc(pins, func(pin api.LinkPin) bool { return pin.ID == requestedID }) {
		return requestedID
	}
	if index := slices.IndexFunc(pins, navigation.matchesFilter); index >= 0 {
		return pins[index].ID
	}
	return uuid.Nil
}

// moveToFront puts the selected snag directly under the photo, where a phone shows both at once.
func moveToFront(snags []snagItem, pinID uuid.UUID) []snagItem {
	index := slices.IndexFunc(snags, func(snag snagItem) bool { return snag.ID == pinID })
	if index < 0 {
		return snags
	}
	return slices.Concat(snags[index:index+1], snags[:index], snags[index+1:])
}

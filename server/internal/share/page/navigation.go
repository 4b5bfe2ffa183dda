package page

import (
	"net/url"

	"github.com/google/uuid"

	"snaglens/server/api"
)

// Navigation is the visitor's position in a link. Its URLs keep the tab and the filter, so that
// closing a photo returns to the list that opened it.
type Navigation struct {
	// BasePath is the link's path, "/s/<token>".
	BasePath string
	Tab      api.LinkPageTab
	// Filter is empty when every snag is shown.
	Filter api.PinStatus
}

// BuildListURL returns the URL of tab with filter.
func (n Navigation) BuildListURL(tab api.LinkPageTab, filter api.PinStatus) string {
	return Navigation{Tab: tab, Filter: filter}.buildURL(n.BasePath, url.Values{})
}

// BuildPhotoURL returns the URL of a photo's page.
func (n Navigation) BuildPhotoURL(photoID uuid.UUID) string {
	return n.buildURL(n.BasePath+"/photos/"+photoID.String(), url.Values{})
}

func (n Navigation) buildPinURL(photoID, pinID uuid.UUID) string {
	return n.buildURL(n.BasePath+"/photos/"+photoID.String(), url.Values{"pin": {pinID.String()}})
}

func (n Navigation) buildURL(path string, query url.Values) string {
	if n.Tab != api.LinkPageTabPhotos {
		query.Set("view", string(n.Tab))
	}
	if n.Filter != "" {
		query.Set("filter", string(n.Filter))
	}
	return (&url.URL{Path: path, RawQuery: query.Encode()}).String()
}

func (n Navigation) matchesFilter(pin api.LinkPin) bool {
	return n.Filter == "" || pin.Status == n.Filter
}

package page

import (
	"github.com/google/uuid"

	"snaglens/server/api"
)

type galleryPage struct {
	layout
	// Sections hold the photos in the filter, one section a gallery.
	Sections       []gallerySection
	CommentCount   int
	CommentedSnags []snagItem
}

type gallerySection struct {
	ID     uuid.UUID
	Name   string
	Photos []photoItem
}

// RenderGallery returns the link's main page, on the tab that navigation names.
func (r *Renderer) RenderGallery(view api.LinkView, navigation Navigation) ([]byte, error) {
	photos := buildPhotoItems(view, navigation)
	listedPhotos := filterPhotoItems(photos, navigation)
	if len(listedPhotos) > 0 {
		listedPhotos[0].IsFirst = true
	}
	data := galleryPage{
		layout:       buildLayout(view, navigation, "galleryPage.js"),
		Sections:     groupByGallery(listedPhotos),
		CommentCount: len(view.Comments),
	}
	for _, snag := range collectSnags(photos) {
		if len(snag.Comments) > 0 {
			data.CommentCount += len(snag.Comments)
			data.CommentedSnags = append(data.CommentedSnags, snag)
		}
	}
	return r.render("gallery.html", data)
}

// groupByGallery expects the photos of each gallery to be adjacent.
func groupByGallery(photos []photoItem) []gallerySection {
	var sections []gallerySection
	for _, photo := range photos {
		if len(sections) == 0 || sections[len(sections)-1].ID != photo.GalleryID {
			sections = append(sections, gallerySection{ID: photo.GalleryID, Name: photo.GalleryName})
		}
		section := &sections[len(sections)-1]
		section.Photos = append(section.Photos, photo)
	}
	return sections
}

package apptest

import (
	"github.com/google/uuid"

	"snaglens/server/api"
)

// Site is a project with one gallery, one photo and one pin.
type Site struct {
	Project api.Project
	Gallery api.Gallery
	Photo   api.Photo
	Pin     api.Pin
}

// BuildCreate returns a valid create of a new record. fieldSets give the parent id and any blobKey,
// and override the defaults.
func (c *Client) BuildCreate(entity api.Entity, fieldSets ...Fields) api.SyncOp {
	now := c.Server.Clock.Now()
	var defaults Fields
	switch entity {
	case api.EntityProject:
		defaults = Fields{"name": "Riverside Court", "updatedAt": now}
	case api.EntityGallery:
		defaults = Fields{"name": "Flat 1", "updatedAt": now}
	case api.EntityPhoto:
		defaults = Fields{"width": 64, "height": 48, "takenAt": now, "updatedAt": now}
	case api.EntityPin:
		defaults = Fields{"x": 0.5, "y": 0.5, "updatedAt": now}
	case api.EntityPinNote:
		defaults = Fields{"text": "Cracked tile", "createdAt": now}
	case api.EntityAttachment:
		defaults = Fields{"fileName": "quote.txt", "mimeType": "text/plain", "sizeBytes": 5, "createdAt": now}
	case api.EntityStroke:
		defaults = Fields{"colour": "#FF0000", "width": 4, "points": [][]float64{{0.1, 0.1}, {0.9, 0.9}}, "createdAt": now}
	case api.EntityShareLink:
		defaults = Fields{"label": "Client", "updatedAt": now}
	case api.EntitySignOff:
		defaults = Fields{
			"signerName": "Priya Shah", "signature": [][][]float64{{{0.1, 0.5}, {0.9, 0.5}}},
			"declaration": "I have inspected the work.", "resolvedCount": 0, "outstandingCount": 0, "createdAt": now,
		}
	default:
		c.Server.t.Fatalf("entity %s has no create op", entity)
	}
	return c.BuildUpsert(entity, uuid.New(), append([]Fields{defaults}, fieldSets...)...)
}

// CreateSite creates a Site with default values.
func (c *Client) CreateSite() Site {
	c.Server.t.Helper()
	project := c.CreateProject()
	gallery := c.CreateGallery(project.ID)
	photo := c.CreatePhoto(gallery.ID)
	return Site{Project: project, Gallery: gallery, Photo: photo, Pin: c.CreatePin(photo.ID)}
}

// CreateProject creates a project. In every Create method, overrides replace the default fields.
func (c *Client) CreateProject(overrides ...Fields) api.Project {
	c.Server.t.Helper()
	return createRecord[api.Project](c, api.EntityProject, nil, overrides)
}

func (c *Client) CreateGallery(projectID uuid.UUID, overrides ...Fields) api.Gallery {
	c.Server.t.Helper()
	return createRecord[api.Gallery](c, api.EntityGallery, Fields{"projectId": projectID}, overrides)
}

// CreatePhoto uploads a 64 × 48 JPEG and creates its photo.
func (c *Client) CreatePhoto(galleryID uuid.UUID, overrides ...Fields) api.Photo {
	c.Server.t.Helper()
	fields := Fields{"galleryId": galleryID, "blobKey": c.UploadFile(EncodeJPEG(c.Server.t, 64, 48))}
	return createRecord[api.Photo](c, api.EntityPhoto, fields, overrides)
}

func (c *Client) CreatePin(photoID uuid.UUID, overrides ...Fields) api.Pin {
	c.Server.t.Helper()
	return createRecord[api.Pin](c, api.EntityPin, Fields{"photoId": photoID}, overrides)
}

// CreateSnag creates a pin and gives its task the fields in details, such as title and trade.
func (c *Client) CreateSnag(photoID uuid.UUID, details Fields) api.Pin {
	c.Server.t.Helper()
	pin := c.CreatePin(photoID)
	c.UpdateRecord(api.EntityPinTask, pin.ID, details)
	return pin
}

func (c *Client) CreateNote(pinID uuid.UUID, overrides ...Fields) api.PinNote {
	c.Server.t.Helper()
	return createRecord[api.PinNote](c, api.EntityPinNote, Fields{"pinId": pinID}, overrides)
}

// CreateAttachment uploads a text file and attaches it.
func (c *Client) CreateAttachment(pinID uuid.UUID, overrides ...Fields) api.Attachment {
	c.Server.t.Helper()
	fields := Fields{"pinId": pinID, "blobKey": c.UploadFile([]byte("quote"))}
	return createRecord[api.Attachment](c, api.EntityAttachment, fields, overrides)
}

func (c *Client) CreateStroke(photoID uuid.UUID, overrides ...Fields) api.Stroke {
	c.Server.t.Helper()
	return createRecord[api.Stroke](c, api.EntityStroke, Fields{"photoId": photoID}, overrides)
}

func (c *Client) CreateGalleryLink(galleryID uuid.UUID, overrides ...Fields) api.ShareLink {
	c.Server.t.Helper()
	return createRecord[api.ShareLink](c, api.EntityShareLink, Fields{"galleryId": galleryID}, overrides)
}

func (c *Client) CreateProjectLink(projectID uuid.UUID, overrides ...Fields) api.ShareLink {
	c.Server.t.Helper()
	return createRecord[api.ShareLink](c, api.EntityShareLink, Fields{"projectId": projectID}, overrides)
}

// CreateSignOff uploads an empty snapshot and creates a sign-off in person.
func (c *Client) CreateSignOff(projectID uuid.UUID, overrides ...Fields) api.SignOff {
	c.Server.t.Helper()
	fields := Fields{"projectId": projectID, "blobKey": c.UploadFile([]byte(`{"snags":{}}`))}
	return createRecord[api.SignOff](c, api.EntitySignOff, fields, overrides)
}

func createRecord[Record any](c *Client, entity api.Entity, fields Fields, overrides []Fields) Record {
	c.Server.t.Helper()
	createOp := c.BuildCreate(entity, append([]Fields{fields}, overrides...)...)
	return DecodeRecord[Record](c, c.Apply(createOp)[0])
}

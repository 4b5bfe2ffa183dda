package recordsync

import (
	"fmt"

	"snaglens/server/api"
)

// rejection is the outcome of an op that was evaluated and not applied. Any other error fails the
// transaction. A function that returns a rejection must not have changed any row.
type rejection struct {
	status  api.OpStatus
	message string
}

var (
	errSuperseded  = &rejection{api.OpStatusSuperseded, "Someone else changed this more recently."}
	errBlobMissing = &rejection{api.OpStatusBlobMissing, "blobKey is not a file of this organisation."}
	errLinkRevoked = &rejection{api.OpStatusGone, "This link was revoked."}

	errGalleryOutsideProject = &rejection{api.OpStatusInvalid, "galleryId is not a gallery of this project."}
)

var entityNouns = map[api.Entity]string{
	api.EntityProject:    "project",
	api.EntityGallery:    "gallery",
	api.EntityPhoto:      "photo",
	api.EntityPin:        "pin",
	api.EntityPinTask:    "pin",
	api.EntityPinNote:    "note",
	api.EntityAttachment: "attachment",
	api.EntityStroke:     "drawing",
	api.EntityShareLink:  "link",
	api.EntitySignOff:    "sign-off",
}

func (r *rejection) Error() string { return fmt.Sprintf("%s: %s", r.status, r.message) }

func rejectAsInvalid(format string, arguments ...any) error {
	return &rejection{api.OpStatusInvalid, fmt.Sprintf(format, arguments...)}
}

func rejectAsGone(entity api.Entity) error {
	return &rejection{api.OpStatusGone, fmt.Sprintf("The %s was deleted.", entityNouns[entity])}
}

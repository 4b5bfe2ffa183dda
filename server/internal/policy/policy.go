// Package policy decides what each role may do. Every member may read, and export a report.
package policy

import (
	"snaglens/server/api"
	"snaglens/server/internal/apierror"
)

// Action is a row of the role table.
type Action int

const (
	AddNote Action = iota
	// UnshareNote removes a note from links.
	UnshareNote
	// EditContent creates or changes projects, galleries, photos, pins, strokes, attachments, links
	// and sign-offs, unless a more specific action applies.
	EditContent
	// DeleteContent deletes a gallery, photo, pin or attachment.
	DeleteContent
	DeleteStroke
	ReadLinkToken
	ChangeLink
	// RestrictLink revokes a link or switches its downloads off.
	RestrictLink
	// ManageProject archives, unarchives, deletes or exports a project.
	ManageProject
	// ManageOrganisation changes an organisation's members, name or logo.
	ManageOrganisation
)

// Request describes one attempted action.
type Request struct {
	Role   api.Role
	Action Action
	// IsOwnWork reports that the user created the target and, for a photo or gallery, every photo
	// and pin in it.
	IsOwnWork bool
	// IsArchived reports that the target belongs to an archived project.
	IsArchived bool
}

type scope int

const (
	noRecords scope = iota
	ownRecords
	allRecords
)

type rule struct {
	owner, member, viewer scope
	isAllowedWhenArchived bool
	// ownWorkMessage explains a refusal to a role whose scope is ownRecords.
	ownWorkMessage string
}

const (
	noteMessage   = "Only the note’s author or an owner can take it off links."
	deleteMessage = "Only an owner can delete other people’s work."
	strokeMessage = "You can only remove your own drawings."
	linkMessage   = "Only the link’s creator or an owner can change it."
)

var roleTable = map[Action]rule{
	AddNote:            {owner: allRecords, member: allRecords, viewer: allRecords},
	UnshareNote:        {owner: allRecords, member: ownRecords, viewer: ownRecords, ownWorkMessage: noteMessage},
	EditContent:        {owner: allRecords, member: allRecords},
	DeleteContent:      {owner: allRecords, member: ownRecords, ownWorkMessage: deleteMessage},
	DeleteStroke:       {owner: ownRecords, member: ownRecords, ownWorkMessage: strokeMessage},
	ReadLinkToken:      {owner: allRecords, member: allRecords, isAllowedWhenArchived: true},
	ChangeLink:         {owner: allRecords, member: ownRecords, ownWorkMessage: linkMessage},
	RestrictLink:       {owner: allRecords, member: ownRecords, ownWorkMessage: linkMessage, isAllowedWhenArchived: true},
	ManageProject:      {owner: allRecords, isAllowedWhenArchived: true},
	ManageOrganisation: {owner: allRecords, isAllowedWhenArchived: true},
}

// Authorise returns nil if request is allowed, and otherwise a 403 whose message gives the reason.
func Authorise(request Request) error {
	rule := roleTable[request.Action]
	scope := rule.getScope(request.Role)
	switch {
	case scope == noRecords && rule.member == noRecords:
		return apierror.Forbidden("Only an owner can do this.")
	case scope == noRecords:
		return apierror.Forbidden("Viewers can only read and add notes.")
	case scope == ownRecords && !request.IsOwnWork:
		return apierror.Forbidden(rule.ownWorkMessage)
	case request.IsArchived && !rule.isAllowedWhenArchived:
		return apierror.Forbidden("This project is archived, so it is read-only.")
	default:
		return nil
	}
}

func (r rule) getScope(role api.Role) scope {
	switch role {
	case api.RoleOwner:
		return r.owner
	case api.RoleMember:
		return r.member
	case api.RoleViewer:
		return r.viewer
	default:
		return noRecords
	}
}

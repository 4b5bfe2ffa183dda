package recordsync_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"snaglens/server/api"
	"snaglens/server/internal/apptest"
)

// work is a site with one record of each kind, all by the same author.
type work struct {
	apptest.Site
	noteID, attachmentID, strokeID, linkID uuid.UUID
}

func createWork(author *apptest.Client) work {
	site := author.CreateSite()
	blob := fields{"pinId": site.Pin.ID, "blobKey": site.Photo.BlobKey}
	ops := []api.SyncOp{
		author.BuildCreate(api.EntityPinNote, fields{"pinId": site.Pin.ID, "isShared": true}),
		author.BuildCreate(api.EntityAttachment, blob),
		author.BuildCreate(api.EntityStroke, fields{"photoId": site.Photo.ID}),
		author.BuildCreate(api.EntityShareLink, fields{"galleryId": site.Gallery.ID, "allowDownload": true}),
	}
	author.Apply(ops...)
	return work{site, ops[0].EntityID, ops[1].EntityID, ops[2].EntityID, ops[3].EntityID}
}

// access says whose work a role may apply an action to.
type access string

const (
	anyWork access = "any"
	ownWork access = "own"
	noWork  access = "none"
)

// grants is one row of the role table.
type grants struct {
	owner, member, viewer access
	isAllowedWhenArchived bool
}

var (
	everyone       = grants{owner: anyWork, member: anyWork, viewer: anyWork}
	editors        = grants{owner: anyWork, member: anyWork, viewer: noWork}
	ownerOrCreator = grants{owner: anyWork, member: ownWork, viewer: noWork}
	linkClosers    = grants{owner: anyWork, member: ownWork, viewer: noWork, isAllowedWhenArchived: true}
	owners         = grants{owner: anyWork, member: noWork, viewer: noWork, isAllowedWhenArchived: true}
)

type roleCase struct {
	name   string
	grants grants
	op     api.SyncOp
}

// listRoleCases returns every action on target, in an order in which each can follow the others.
func listRoleCases(c *apptest.Client, target work) []roleCase {
	projectID, galleryID, photoID, pinID := target.Project.ID, target.Gallery.ID, target.Photo.ID, target.Pin.ID
	blob := fields{"blobKey": target.Photo.BlobKey}
	return []roleCase{
		{"add a note", everyone, c.BuildCreate(api.EntityPinNote, fields{"pinId": pinID})},
		{"unshare a note", grants{owner: anyWork, member: ownWork, viewer: ownWork}, c.BuildUpdate(api.EntityPinNote, target.noteID, fields{"isShared": false})},
		{"send a fix back", editors, c.BuildCreate(api.EntityPinNote, fields{"pinId": pinID, "rejectsFix": true})},
		{"rename a project", editors, c.BuildUpdate(api.EntityProject, projectID, fields{"name": "Renamed"})},
		{"create a gallery", editors, c.BuildCreate(api.EntityGallery, fields{"projectId": projectID})},
		{"rename a gallery", editors, c.BuildUpdate(api.EntityGallery, galleryID, fields{"name": "Renamed", "coverPhotoId": photoID})},
		{"add a photo", editors, c.BuildCreate(api.EntityPhoto, blob, fields{"galleryId": galleryID})},
		{"move a photo", editors, c.BuildUpdate(api.EntityPhoto, photoID, fields{"galleryId": galleryID})},
		{"add a pin", editors, c.BuildCreate(api.EntityPin, fields{"photoId": photoID})},
		{"add a stroke", editors, c.BuildCreate(api.EntityStroke, fields{"photoId": photoID})},
		{"add an attachment", editors, c.BuildCreate(api.EntityAttachment, blob, fields{"pinId": pinID})},
		{"move a pin", editors, c.BuildUpdate(api.EntityPin, pinID, fields{"x": 0.1})},
		{"assign a pin", editors, c.BuildUpdate(api.EntityPinTask, pinID, fields{"trade": "Tiler"})},
		{"resolve a pin", editors, c.BuildUpdate(api.EntityPin, pinID, fields{"status": "resolved"})},
		{"reopen a pin", editors, c.BuildUpdate(api.EntityPin, pinID, fields{"status": "open"})},
		{"take a sign-off", editors, c.BuildCreate(api.EntitySignOff, blob, fields{"projectId": projectID})},
		{"create a gallery link", editors, c.BuildCreate(api.EntityShareLink, fields{"galleryId": galleryID})},
		{"create a project link", editors, c.BuildCreate(api.EntityShareLink, fields{"projectId": projectID})},
		{"relabel a link", ownerOrCreator, c.BuildUpdate(api.EntityShareLink, target.linkID, fields{"label": "New", "allowDownload": false})},
		{"allow downloads", ownerOrCreator, c.BuildUpdate(api.EntityShareLink, target.linkID, fields{"allowDownload": true})},
		{"block downloads", linkClosers, c.BuildUpdate(api.EntityShareLink, target.linkID, fields{"allowDownload": false})},
		{"revoke a link", linkClosers, c.BuildUpdate(api.EntityShareLink, target.linkID, fields{"revoked": true})},
		{"delete a stroke", grants{owner: ownWork, member: ownWork, viewer: noWork}, apptest.BuildDelete(api.EntityStroke, target.strokeID)},
		{"delete an attachment", ownerOrCreator, apptest.BuildDelete(api.EntityAttachment, target.attachmentID)},
		{"delete a pin", ownerOrCreator, apptest.BuildDelete(api.EntityPin, pinID)},
		{"delete a photo", ownerOrCreator, apptest.BuildDelete(api.EntityPhoto, photoID)},
		{"delete a gallery", ownerOrCreator, apptest.BuildDelete(api.EntityGallery, galleryID)},
		{"archive a project", owners, c.BuildUpdate(api.EntityProject, projectID, fields{"archived": true})},
		{"unarchive a project", owners, c.BuildUpdate(api.EntityProject, projectID, fields{"archived": false})},
		{"delete a project", owners, apptest.BuildDelete(api.EntityProject, projectID)},
	}
}

func (g grants) getExpectedStatus(role api.Role, isOwnWork, isArchived bool) api.OpStatus {
	granted := map[api.Role]access{api.RoleOwner: g.owner, api.RoleMember: g.member, api.RoleViewer: g.viewer}[role]
	if granted == noWork || (granted == ownWork && !isOwnWork) || (isArchived && !g.isAllowedWhenArchived) {
		return api.OpStatusForbidden
	}
	return api.OpStatusApplied
}

func TestRoleTable(t *testing.T) {
	owner := newOwner(t)
	for _, role := range []api.Role{api.RoleOwner, api.RoleMember, api.RoleViewer} {
		for _, isOwnWork := range []bool{true, false} {
			for _, isArchived := range []bool{false, true} {
				t.Run(fmt.Sprintf("%s isOwnWork=%t isArchived=%t", role, isOwnWork, isArchived), func(t *testing.T) {
					// The actor starts as a member, so that a viewer can have work of their own too.
					actor := addMember(owner, api.RoleMember)
					author := owner
					if isOwnWork {
						author = actor
					}
					target := createWork(author)
					apptest.RequireStatus(t, owner.Patch(actor.GetMembershipPath(), api.MemberUpdate{Role: role}), http.StatusOK)
					owner.UpdateRecord(api.EntityProject, target.Project.ID, fields{"archived": isArchived})

					for _, testCase := range listRoleCases(actor, target) {
						expected := testCase.grants.getExpectedStatus(role, isOwnWork, isArchived)
						assert.Equal(t, expected, pushOne(actor, testCase.op).Status, testCase.name)
					}
				})
			}
		}
	}
}

func TestOnlyEditorsCreateProjects(t *testing.T) {
	owner := newOwner(t)
	for _, role := range []api.Role{api.RoleOwner, api.RoleMember, api.RoleViewer} {
		actor := addMember(owner, role)

		result := pushOne(actor, actor.BuildCreate(api.EntityProject))

		assert.Equal(t, editors.getExpectedStatus(role, false, false), result.Status, role)
	}
}

func TestAMemberCannotDeleteTheirPhotoOrGalleryWhileItHoldsAnotherUsersPin(t *testing.T) {
	owner := newOwner(t)
	member := addMember(owner, api.RoleMember)
	site := member.CreateSite()
	otherPin := owner.CreatePin(site.Photo.ID)
	deletes := []api.SyncOp{apptest.BuildDelete(api.EntityPhoto, site.Photo.ID), apptest.BuildDelete(api.EntityGallery, site.Gallery.ID)}

	assert.Equal(t, []api.OpStatus{api.OpStatusForbidden, api.OpStatusForbidden}, getStatuses(member.Push(deletes...)))

	owner.DeleteRecord(api.EntityPin, otherPin.ID)
	member.Apply(deletes...)
}

func TestArchivingAppliesToLaterOpsOfItsBatch(t *testing.T) {
	owner := newOwner(t)
	site := owner.CreateSite()

	results := owner.Push(
		owner.BuildUpdate(api.EntityProject, site.Project.ID, fields{"archived": true}),
		owner.BuildCreate(api.EntityPinNote, fields{"pinId": site.Pin.ID}))

	assert.Equal(t, api.OpStatusForbidden, results[1].Status)
	assert.Contains(t, *results[1].Message, "archived")
}

package recordsync_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"snaglens/server/api"
	"snaglens/server/internal/apptest"
)

func TestANonMemberCanNeitherPushNorPull(t *testing.T) {
	owner := newOwner(t)
	outsider := owner.Server.SignIn("outsider@example.com")
	outsider.OrgID = owner.OrgID
	owner.Invite(outsider.User.Email, api.RoleOwner)

	push := outsider.Post("/sync/ops", api.PushRequest{OrgID: owner.OrgID, Ops: []api.SyncOp{outsider.BuildCreate(api.EntityProject)}})
	pull := outsider.Get(outsider.GetPullPath("", 100))

	apptest.RequireError(t, push, http.StatusForbidden, api.ErrorCodeForbidden)
	apptest.RequireError(t, pull, http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestARemovedMemberCannotReadARecordByReplayingAnOp(t *testing.T) {
	owner := newOwner(t)
	member := addMember(owner, api.RoleMember)
	create := member.BuildCreate(api.EntityProject)
	member.Apply(create)
	apptest.RequireStatus(t, owner.Delete(member.GetMembershipPath()), http.StatusNoContent)

	response := member.Post("/sync/ops", api.PushRequest{OrgID: owner.OrgID, Ops: []api.SyncOp{create}})

	apptest.RequireError(t, response, http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestIDsOfAnotherOrganisationAreUnknown(t *testing.T) {
	owner := newOwner(t)
	site := owner.CreateSite()
	before := owner.PullAll()
	outsider := owner.Server.SignIn("outsider@example.com")
	ownSite := outsider.CreateSite()
	cases := map[string]struct {
		op             api.SyncOp
		expectedStatus api.OpStatus
	}{
		"update":   {outsider.BuildUpdate(api.EntityPin, site.Pin.ID, fields{"x": 0.1}), api.OpStatusInvalid},
		"task":     {outsider.BuildUpdate(api.EntityPinTask, site.Pin.ID, fields{"title": "Gap"}), api.OpStatusInvalid},
		"delete":   {apptest.BuildDelete(api.EntityProject, site.Project.ID), api.OpStatusApplied},
		"parent":   {outsider.BuildCreate(api.EntityPinNote, fields{"pinId": site.Pin.ID}), api.OpStatusInvalid},
		"link":     {outsider.BuildCreate(api.EntityShareLink, fields{"galleryId": site.Gallery.ID}), api.OpStatusInvalid},
		"move":     {outsider.BuildUpdate(api.EntityPhoto, ownSite.Photo.ID, fields{"galleryId": site.Gallery.ID}), api.OpStatusInvalid},
		"assignee": {outsider.BuildUpdate(api.EntityPinTask, ownSite.Pin.ID, fields{"assigneeUserId": owner.User.ID}), api.OpStatusInvalid},
		"blob": {
			outsider.BuildCreate(api.EntityAttachment, fields{"pinId": ownSite.Pin.ID, "blobKey": site.Photo.BlobKey}),
			api.OpStatusBlobMissing,
		},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			result := pushOne(outsider, testCase.op)

			assert.Equal(t, testCase.expectedStatus, result.Status)
			assert.Nil(t, result.Record)
			assert.Equal(t, before, owner.PullAll())
		})
	}
}

func TestTwoOrganisationsCanUseTheSameID(t *testing.T) {
	owner := newOwner(t)
	site := owner.CreateSite()
	before := owner.PullAll()
	outsider := owner.Server.SignIn("outsider@example.com")
	create := outsider.BuildCreate(api.EntityProject)
	create.EntityID = site.Project.ID

	outsider.Apply(create, apptest.BuildDelete(api.EntityProject, site.Project.ID))

	assert.Equal(t, before, owner.PullAll())
	assert.Empty(t, outsider.PullAll().Galleries)
}

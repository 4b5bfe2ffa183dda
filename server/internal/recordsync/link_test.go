package recordsync_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/api"
	"snaglens/server/internal/apptest"
)

func TestALinkGetsARandomTokenAndItsURL(t *testing.T) {
	owner := newOwner(t)
	site := owner.CreateSite()

	link, otherLink := owner.CreateGalleryLink(site.Gallery.ID), owner.CreateGalleryLink(site.Gallery.ID)

	assert.Regexp(t, `^[A-Za-z0-9_-]{32}$`, *link.Token)
	assert.NotEqual(t, link.Token, otherLink.Token)
	assert.Equal(t, owner.Server.URL+"/s/"+*link.Token, *link.URL)
	assert.Equal(t, site.Project.ID, link.ProjectID)
}

func TestAViewerPullsALinkWithoutItsToken(t *testing.T) {
	owner := newOwner(t)
	viewer := addMember(owner, api.RoleViewer)
	link := owner.CreateProjectLink(owner.CreateProject().ID)

	body := string(viewer.Get(viewer.GetPullPath("", 100)).Body)

	assert.Contains(t, body, link.ID.String())
	assert.NotContains(t, body, *link.Token)
}

func TestAReplayAfterDemotionToViewerOmitsTheToken(t *testing.T) {
	owner := newOwner(t)
	member := addMember(owner, api.RoleMember)
	create := member.BuildCreate(api.EntityShareLink, fields{"projectId": owner.CreateProject().ID})
	member.Apply(create)
	apptest.RequireStatus(t, owner.Patch(member.GetMembershipPath(), api.MemberUpdate{Role: api.RoleViewer}), http.StatusOK)

	link := apptest.DecodeRecord[api.ShareLink](member, member.Apply(create)[0])

	assert.Nil(t, link.Token)
	assert.Nil(t, link.URL)
}

func TestARevokeAppliesWhateverItsTime(t *testing.T) {
	owner := newOwner(t)
	link := owner.CreateProjectLink(owner.CreateProject().ID)

	owner.UpdateRecord(api.EntityShareLink, link.ID, fields{"revoked": true, "updatedAt": link.UpdatedAt.Add(-time.Hour)})

	assert.True(t, owner.PullAll().ShareLinks[0].Revoked)
}

func TestARevokedLinkCannotBeRestored(t *testing.T) {
	owner := newOwner(t)
	link := owner.CreateProjectLink(owner.CreateProject().ID)
	owner.UpdateRecord(api.EntityShareLink, link.ID, fields{"revoked": true})

	result := pushOne(owner, owner.BuildUpdate(api.EntityShareLink, link.ID, fields{"revoked": false}))

	assert.Equal(t, api.OpStatusGone, result.Status)
	assert.True(t, owner.PullAll().ShareLinks[0].Revoked)
}

func TestDeletingAGalleryRevokesOnlyItsLinks(t *testing.T) {
	owner := newOwner(t)
	site := owner.CreateSite()
	galleryLink := owner.CreateGalleryLink(site.Gallery.ID)
	owner.CreateProjectLink(site.Project.ID)
	cursor := owner.PullAll().NextSince

	owner.DeleteRecord(api.EntityGallery, site.Gallery.ID)

	changedLinks := owner.PullSince(cursor).ShareLinks
	require.Len(t, changedLinks, 1)
	assert.Equal(t, galleryLink.ID, changedLinks[0].ID)
	assert.True(t, changedLinks[0].Revoked)
}

func TestALinksOptionsCanBeSwitchedOff(t *testing.T) {
	owner := newOwner(t)
	link := owner.CreateProjectLink(owner.CreateProject().ID,
		fields{"allowDownload": true, "allowFixReports": true, "allowSignOff": true, "expiresAt": "2030-01-01T00:00:00Z"})

	owner.UpdateRecord(api.EntityShareLink, link.ID, fields{"allowDownload": false, "allowFixReports": false, "allowSignOff": false, "expiresAt": nil})

	changed := owner.PullAll().ShareLinks[0]
	assert.NotContains(t, []bool{changed.AllowDownload, changed.AllowFixReports, changed.AllowSignOff}, true)
	assert.Nil(t, changed.ExpiresAt)
}

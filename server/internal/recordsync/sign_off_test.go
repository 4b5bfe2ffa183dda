package recordsync_test

import (
	"context"
	"log/slog"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/api"
	"snaglens/server/internal/model"
	"snaglens/server/internal/recordsync"
)

func TestASignOffRecordsItsScopeAndWhoTookIt(t *testing.T) {
	owner := newOwner(t)
	site := owner.CreateSite()

	signOff := owner.CreateSignOff(site.Project.ID, fields{"galleryId": site.Gallery.ID})

	assert.Equal(t, site.Gallery.Name, signOff.ScopeName)
	assert.Equal(t, api.SignOffMethodInPerson, signOff.Method)
	assert.Equal(t, &owner.User.ID, signOff.CreatedBy)
}

func TestASignOffOutlivesItsProject(t *testing.T) {
	owner := newOwner(t)
	project := owner.CreateProject()
	signOff := owner.CreateSignOff(project.ID)

	owner.DeleteRecord(api.EntityProject, project.ID)

	assert.Equal(t, signOff.SignerName, owner.PullAll().SignOffs[0].SignerName)
}

func TestASignOffOfADeletedGalleryIsAccepted(t *testing.T) {
	owner := newOwner(t)
	site := owner.CreateSite()
	owner.DeleteRecord(api.EntityGallery, site.Gallery.ID)

	signOff := owner.CreateSignOff(site.Project.ID, fields{"galleryId": site.Gallery.ID})

	assert.Equal(t, site.Gallery.Name, signOff.ScopeName)
}

func TestACertificateIsRequestedOnceAfterTheSignOffIsCommitted(t *testing.T) {
	owner := newOwner(t)
	server := owner.Server
	var signerEmails []*string
	service, err := recordsync.NewService(recordsync.Dependencies{
		DB: server.DB, Writer: server.Writer, Now: server.Clock.Now, Logger: slog.New(slog.DiscardHandler),
		RequestCertificate: func(_ context.Context, orgID, signOffID uuid.UUID) {
			var signOff model.SignOff
			require.NoError(t, server.DB.Take(&signOff, "id = ? AND org_id = ?", signOffID, orgID).Error)
			signerEmails = append(signerEmails, signOff.SignerEmail)
		},
	})
	require.NoError(t, err)
	create := owner.BuildCreate(api.EntitySignOff,
		fields{"projectId": owner.CreateProject().ID, "blobKey": owner.UploadFile([]byte(`{"snags":{}}`)), "signerEmail": " Priya@Example.com"})

	for range 2 {
		_, err := service.Push(t.Context(), owner.User.ID, api.PushRequest{OrgID: owner.OrgID, Ops: []api.SyncOp{create}})
		require.NoError(t, err)
	}

	assert.Equal(t, []*string{new("priya@example.com")}, signerEmails)
}

package certificate_test

import (
	"crypto/sha256"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/api"
	"snaglens/server/internal/apptest"
	"snaglens/server/internal/certificate"
	"snaglens/server/internal/model"
	"snaglens/server/internal/purge"
	"snaglens/server/internal/report/pdftest"
)

const (
	ownerEmail  = "maya@example.com"
	signerEmail = "jo@example.com"
	mailSubject = "Sign-off certificate"
)

type fixture struct {
	apptest.Site
	t      *testing.T
	server *apptest.Server
	owner  *apptest.Client
}

func newFixture(t *testing.T) *fixture {
	server := apptest.NewServer(t)
	owner := server.SignIn(ownerEmail)
	return &fixture{t: t, server: server, owner: owner, Site: owner.CreateSite()}
}

// signInPerson signs the gallery, with one outstanding snag that had no reference on the phone.
func (f *fixture) signInPerson(overrides ...apptest.Fields) api.SignOff {
	snapshot, err := json.Marshal(api.SignOffSnapshot{Snags: map[string]api.SignOffSnag{
		f.Pin.ID.String(): {Number: 1, GalleryName: "Flat 1", Title: new("Cracked tile"), State: api.SnagStateOpen},
		uuid.NewString():  {Number: 2, GalleryName: "Flat 1", Title: new("Loose hinge"), State: api.SnagStateResolved},
	}})
	require.NoError(f.t, err)
	fields := apptest.Fields{"galleryId": f.Gallery.ID, "blobKey": f.owner.UploadFile(snapshot), "outstandingCount": 1, "resolvedCount": 1}
	return f.owner.CreateSignOff(f.Project.ID, append([]apptest.Fields{fields}, overrides...)...)
}

// signWithoutQueueEntry signs while Redis is down, so that no worker issues the certificate.
func (f *fixture) signWithoutQueueEntry(overrides ...apptest.Fields) api.SignOff {
	f.server.RedisProxy.Disconnect()
	defer f.server.RedisProxy.Reconnect()
	return f.signInPerson(overrides...)
}

func (f *fixture) issue(signOff api.SignOff) error {
	return f.server.Jobs.RunTask(f.t.Context(), certificate.TaskIssue, f.owner.OrgID.String()+"/"+signOff.ID.String())
}

func (f *fixture) downloadCertificate() []byte {
	return f.owner.Download("/media/" + *f.owner.WaitForCertificate().CertificateBlobKey)
}

func (f *fixture) readCertificate() string {
	return pdftest.Read(f.t, f.downloadCertificate()).JoinText()
}

func TestTheCertificateRecordsWhatWasSigned(t *testing.T) {
	f := newFixture(t)
	f.signInPerson(apptest.Fields{"signerName": "Олена Żak", "signerCompany": "Żak Ltd"})

	text := f.readCertificate()

	assert.Regexp(t, "Flat 1 Riverside Court Accepted with 1 outstanding.*In person.*Outstanding snags.*Cracked tile"+
		".*I have inspected the work.*Олена Żak Żak Ltd.*not a contractual completion certificate.*Resolved snags.*Loose hinge.*Snaglens", text)
}

func TestAMissingReferenceIsFilledInIfTheServerHasThePin(t *testing.T) {
	f := newFixture(t)
	f.signInPerson()

	assert.Regexp(t, "S-1 Cracked tile.*New Loose hinge", f.readCertificate())
}

func TestThePrintedDigestIsThatOfTheStoredSnapshotWithItsReferences(t *testing.T) {
	f := newFixture(t)
	f.signInPerson()
	digest := *f.owner.WaitForCertificate().SnapshotSha256

	var stored model.SignOff
	require.NoError(t, f.server.DB.Take(&stored).Error)
	snapshot := f.owner.Download("/media/" + stored.SnapshotBlobKey)

	assert.Contains(t, string(snapshot), `"snagReference":"S-1"`)
	assert.Equal(t, fmt.Sprintf("%x", sha256.Sum256(snapshot)), digest)
	assert.Contains(t, f.readCertificate(), digest)
}

func TestDevicesPullTheSignOffAgainOnceItHasACertificate(t *testing.T) {
	f := newFixture(t)
	signOff := f.signInPerson()

	assert.Greater(t, f.owner.WaitForCertificate().ServerChangedAt, signOff.ServerChangedAt)
}

func TestTheCertificateIsUnchangedAfterItsSnagsAreEditedAndItsGalleryIsPurged(t *testing.T) {
	f := newFixture(t)
	f.signInPerson()
	signOff, content := f.owner.WaitForCertificate(), f.downloadCertificate()

	f.owner.UpdateRecord(api.EntityPinTask, f.Pin.ID, apptest.Fields{"title": "Edited"})
	f.owner.DeleteRecord(api.EntityGallery, f.Gallery.ID)
	f.server.Clock.Advance(100 * 24 * time.Hour)
	f.server.RunTask(purge.TaskPurgeRecords)
	require.NoError(t, f.issue(signOff))
	f.owner = f.server.SignIn(ownerEmail)

	assert.Equal(t, signOff, f.owner.WaitForCertificate())
	assert.Equal(t, content, f.downloadCertificate())
}

func TestALostTaskIsRequeuedEvenAfterTheProjectIsDeleted(t *testing.T) {
	f := newFixture(t)
	f.signWithoutQueueEntry()
	f.owner.DeleteRecord(api.EntityProject, f.Project.ID)

	apptest.WaitUntil(t, "the certificate is mailed", func() bool {
		f.server.RunTask(certificate.TaskRequeue)
		return len(f.server.Mail.FindMessages(ownerEmail, mailSubject)) > 0
	})

	assert.Contains(t, f.readCertificate(), "S-1 Cracked tile")
}

func TestConcurrentWorkersMailEachRecipientTheStoredCertificateOnce(t *testing.T) {
	f := newFixture(t)
	signOff := f.signWithoutQueueEntry(apptest.Fields{"signerEmail": signerEmail})

	var workers sync.WaitGroup
	for range 3 {
		workers.Go(func() { assert.NoError(t, f.issue(signOff)) })
	}
	workers.Wait()

	for _, recipient := range []string{ownerEmail, signerEmail} {
		messages := f.server.Mail.FindMessages(recipient, mailSubject)
		require.Len(t, messages, 1)
		assert.Equal(t, f.downloadCertificate(), messages[0].Attachments[0].Content)
	}
}

func TestAMemberWhoGivesTheirOwnAddressGetsOneMail(t *testing.T) {
	f := newFixture(t)

	require.NoError(t, f.issue(f.signWithoutQueueEntry(apptest.Fields{"signerEmail": "Maya@example.com"})))

	assert.Len(t, f.server.Mail.FindMessages(ownerEmail, mailSubject), 1)
}

func TestARefusedMailIsSentByALaterAttempt(t *testing.T) {
	f := newFixture(t)
	signOff := f.signWithoutQueueEntry()
	f.server.Mail.SetFailure(errors.New("connection refused"))
	require.Error(t, f.issue(signOff))

	f.server.Mail.SetFailure(nil)
	require.NoError(t, f.issue(signOff))

	assert.Len(t, f.server.Mail.FindMessages(ownerEmail, mailSubject), 1)
}

func TestAMalformedSnapshotGivesACertificateThatSaysSo(t *testing.T) {
	for name, snapshot := range map[string]string{
		"not JSON":      "{",
		"no snags":      "null",
		"unknown state": `{"snags":{"a":{"state":"lost"}}}`,
		"long title":    `{"snags":{"a":{"state":"open","title":"` + strings.Repeat("x", 121) + `"}}}`,
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.signInPerson(apptest.Fields{"blobKey": f.owner.UploadFile([]byte(snapshot))})

			assert.Contains(t, f.readCertificate(), "could not be read")
		})
	}
}

func TestALinkSignOffIsMailedToTheLinkCreatorAndHasOnlyWhatTheLinkShows(t *testing.T) {
	f := newFixture(t)
	f.owner.UpdateRecord(api.EntityProject, f.Project.ID, apptest.Fields{"siteRef": "RC-7"})
	member := f.server.AddMember(f.owner, "tom@example.com", api.RoleMember)
	linkPath := "/s/" + *member.CreateGalleryLink(f.Gallery.ID, apptest.Fields{"allowSignOff": true}).Token
	visitor := f.server.NewAnonymousClient()
	view := apptest.Decode[api.LinkView](t, visitor.Send(http.MethodGet, linkPath, http.Header{"Accept": {"application/json"}}, nil), http.StatusOK)

	apptest.RequireStatus(t, visitor.Post(linkPath+"/sign-off", api.LinkSignOffCreate{
		SignerName: "Jo Okafor", SignerEmail: new(signerEmail), Signature: api.Signature{{{0.5, 0.5}}}, ListDigest: view.ListDigest,
	}), http.StatusCreated)

	f.server.Mail.WaitForMessage("tom@example.com", mailSubject)
	text := pdftest.Read(t, f.server.Mail.WaitForMessage(signerEmail, mailSubject).Attachments[0].Content).JoinText()
	assert.Regexp(t, "through a share link.*S-1.*"+view.ListDigest, text)
	assert.NotContains(t, text, "RC-7")
}

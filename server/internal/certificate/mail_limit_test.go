package certificate_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/internal/apptest"
	"snaglens/server/internal/model"
)

// signAndIssue takes a sign-off with the signer's address a second after the previous one.
func (f *fixture) signAndIssue() {
	f.server.Clock.Advance(time.Second)
	require.NoError(f.t, f.issue(f.signWithoutQueueEntry(apptest.Fields{"signerEmail": signerEmail})))
}

func TestAMemberCanMail300SignersADay(t *testing.T) {
	f := newFixture(t)
	f.signAndIssue()
	var first model.SignOff
	require.NoError(t, f.server.DB.Take(&first).Error)
	copies := make([]model.SignOff, 298)
	for index := range copies {
		copies[index] = first
		copies[index].ID = uuid.New()
	}
	require.NoError(t, f.server.DB.Create(&copies).Error)

	f.signAndIssue()
	f.signAndIssue()
	assert.Len(t, f.server.Mail.FindMessages(signerEmail, mailSubject), 2)
	assert.Len(t, f.server.Mail.FindMessages(ownerEmail, mailSubject), 3)

	f.server.Clock.Advance(24 * time.Hour)
	f.signAndIssue()
	assert.Len(t, f.server.Mail.FindMessages(signerEmail, mailSubject), 3)
}

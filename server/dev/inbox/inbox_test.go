package inbox_test

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/dev/inbox"
	"snaglens/server/internal/mail"
)

const recipient = "mia@example.com"

// deliverMessages sends messages with the production sender and returns what recipient received.
func deliverMessages(t *testing.T, messages ...mail.Message) []inbox.Message {
	t.Helper()
	mailInbox, err := inbox.Start()
	require.NoError(t, err)
	t.Cleanup(mailInbox.Stop)
	sender, err := mail.NewSMTPSender(mailInbox.SMTPURL, "Snaglens <no-reply@example.com>")
	require.NoError(t, err)
	for _, message := range messages {
		require.NoError(t, sender.Send(t.Context(), message))
	}

	response := httptest.NewRecorder()
	mailInbox.NewHandler().ServeHTTP(response, httptest.NewRequest(http.MethodGet, "/messages?to="+recipient, nil))
	var received []inbox.Message
	require.NoError(t, json.Unmarshal(response.Body.Bytes(), &received))
	require.NotEmpty(t, received)
	return received
}

func TestMessagesOfRecipientAreListedNewestFirst(t *testing.T) {
	received := deliverMessages(t,
		mail.Message{To: recipient, Subject: "First"},
		mail.Message{To: "other@example.com", Subject: "Other"},
		mail.Message{To: recipient, Subject: "Second"},
	)

	require.Len(t, received, 2)
	assert.Equal(t, []string{"Second", "First"}, []string{received[0].Subject, received[1].Subject})
}

func TestLongLinkArrivesUnbroken(t *testing.T) {
	link := "https://example.com/auth/link?token=" + strings.Repeat("A", 100)

	received := deliverMessages(t, mail.Message{To: recipient, Action: &mail.Action{Label: "Open", URL: link}})[0]

	assert.Contains(t, received.Text, link)
	assert.Contains(t, received.HTML, `href="`+link+`"`)
}

func TestUserTextStaysText(t *testing.T) {
	received := deliverMessages(t, mail.Message{To: recipient, Subject: "Łazienka\r\nBcc: a@example.com", Heading: "<b>gap</b> & more"})[0]

	assert.Equal(t, "Łazienka Bcc: a@example.com", received.Subject)
	assert.Contains(t, received.Text, "<b>gap</b> & more")
	assert.Contains(t, received.HTML, "&lt;b&gt;gap&lt;/b&gt; &amp; more")
}

func TestAttachmentArrivesIntact(t *testing.T) {
	content := []byte("%PDF\x00\xff\r\n")

	received := deliverMessages(t, mail.Message{
		To:          recipient,
		Attachments: []mail.Attachment{{FileName: "Certificate.pdf", ContentType: "application/pdf", Content: content}},
	})[0]

	assert.Equal(t, []inbox.Attachment{{FileName: "Certificate.pdf", Content: content}}, received.Attachments)
}

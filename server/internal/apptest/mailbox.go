package apptest

import (
	"context"
	"slices"
	"strings"
	"sync"
	"testing"

	"snaglens/server/internal/mail"
)

// Mailbox is a mail.Sender that keeps what it is sent.
type Mailbox struct {
	t testing.TB

	mutex    sync.Mutex
	messages []mail.Message
	failure  error
}

// Send stores message, or returns the error given to SetFailure.
func (m *Mailbox) Send(_ context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if m.failure != nil {
		return m.failure
	}
	m.messages = append(m.messages, message)
	return nil
}

// SetFailure makes every later Send return failure. Nil restores delivery.
func (m *Mailbox) SetFailure(failure error) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.failure = failure
}

// FindMessages returns the messages to recipient whose subject contains subjectPart, oldest first.
func (m *Mailbox) FindMessages(recipient, subjectPart string) []mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return slices.DeleteFunc(slices.Clone(m.messages), func(message mail.Message) bool {
		return message.To != recipient || !strings.Contains(message.Subject, subjectPart)
	})
}

// WaitForMessage waits until FindMessages has a result, and returns the newest.
func (m *Mailbox) WaitForMessage(recipient, subjectPart string) mail.Message {
	m.t.Helper()
	var messages []mail.Message
	WaitUntil(m.t, recipient+" has a mail with the subject "+subjectPart, func() bool {
		messages = m.FindMessages(recipient, subjectPart)
		return len(messages) > 0
	})
	return messages[len(messages)-1]
}

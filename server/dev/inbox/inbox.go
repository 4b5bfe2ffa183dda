// Package inbox is a loopback SMTP server that keeps what it receives in memory and shows it.
package inbox

import (
	"fmt"
	"io"
	"net"
	"slices"
	"strings"
	"sync"

	"github.com/emersion/go-smtp"
)

const maxMessageCount = 2000

// Inbox holds the most recent messages.
type Inbox struct {
	SMTPURL string
	server  *smtp.Server

	mutex    sync.Mutex
	messages []Message
}

// Start starts an Inbox on a free loopback port.
func Start() (*Inbox, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, fmt.Errorf("listen for SMTP: %w", err)
	}
	inbox := &Inbox{SMTPURL: "smtp://" + listener.Addr().String()}
	inbox.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return session{inbox}, nil }))
	inbox.server.EnableSMTPUTF8 = true
	go func() { _ = inbox.server.Serve(listener) }()
	return inbox, nil
}

// Stop closes the SMTP server.
func (i *Inbox) Stop() {
	_ = i.server.Close()
}

// ListMessages returns the messages to recipient, or all if recipient is empty, newest first.
func (i *Inbox) ListMessages(recipient string) []Message {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	matches := []Message{}
	for _, message := range slices.Backward(i.messages) {
		if recipient == "" || strings.EqualFold(message.To, strings.TrimSpace(recipient)) {
			matches = append(matches, message)
		}
	}
	return matches
}

func (i *Inbox) addMessage(message Message) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.messages = append(i.messages[max(0, len(i.messages)-maxMessageCount+1):], message)
}

// session implements smtp.Session. It accepts any envelope and reads the recipient from the header.
type session struct{ inbox *Inbox }

func (session) Mail(string, *smtp.MailOptions) error { return nil }
func (session) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (session) Reset()                               {}
func (session) Logout() error                        { return nil }

func (s session) Data(content io.Reader) error {
	message, err := parseMessage(content)
	if err == nil {
		s.inbox.addMessage(message)
	}
	return err
}

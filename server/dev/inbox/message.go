package inbox

import (
	"encoding/base64"
	"errors"
	"io"
	"mime"
	"mime/multipart"
	"net/mail"
	"strings"
	"time"
)

// Message is a decoded mail.
type Message struct {
	To          string       `json:"to"`
	Subject     string       `json:"subject"`
	Text        string       `json:"text"`
	HTML        string       `json:"html"`
	Attachments []Attachment `json:"attachments"`
	ReceivedAt  time.Time    `json:"receivedAt"`
}

// Attachment is a decoded file. Its JSON form holds Content in base64.
type Attachment struct {
	FileName string `json:"fileName"`
	Content  []byte `json:"content"`
}

func parseMessage(content io.Reader) (Message, error) {
	raw, err := mail.ReadMessage(content)
	if err != nil {
		return Message{}, err
	}
	recipient, err := mail.ParseAddress(raw.Header.Get("To"))
	if err != nil {
		return Message{}, err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(raw.Header.Get("Subject"))
	if err != nil {
		return Message{}, err
	}
	message := Message{To: recipient.Address, Subject: subject, Attachments: []Attachment{}, ReceivedAt: time.Now()}
	err = message.readMultipart(raw.Header.Get("Content-Type"), raw.Body)
	return message, err
}

func (m *Message) readMultipart(contentType string, body io.Reader) error {
	_, parameters, err := mime.ParseMediaType(contentType)
	if err != nil {
		return err
	}
	parts := multipart.NewReader(body, parameters["boundary"])
	for {
		part, err := parts.NextPart()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return err
		}
		if err := m.readPart(part); err != nil {
			return err
		}
	}
}

func (m *Message) readPart(part *multipart.Part) error {
	contentType := part.Header.Get("Content-Type")
	if strings.HasPrefix(contentType, "multipart/") {
		return m.readMultipart(contentType, part)
	}
	// multipart.Reader decodes quoted-printable itself, but not base64.
	var decoded io.Reader = part
	if part.Header.Get("Content-Transfer-Encoding") == "base64" {
		decoded = base64.NewDecoder(base64.StdEncoding, part)
	}
	content, err := io.ReadAll(decoded)
	switch {
	case part.FileName() != "":
		m.Attachments = append(m.Attachments, Attachment{FileName: part.FileName(), Content: content})
	case strings.HasPrefix(contentType, "text/html"):
		m.HTML = string(content)
	default:
		m.Text = strings.ReplaceAll(string(content), "\r\n", "\n")
	}
	return err
}

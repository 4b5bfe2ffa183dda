// Package mail renders messages in the Snaglens layout and sends them over SMTP.
package mail

import (
	"context"
	"embed"
	htmltemplate "html/template"
	texttemplate "text/template"
)

//go:embed templates
var templateFiles embed.FS

var (
	textLayout = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/layout.txt"))
	htmlLayout = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/layout.html"))
)

// Sender delivers a message, or returns an error if it was not accepted.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// Message is the content of one mail. Every string is plain text, and the layout shows the fields
// that are set in the order below.
type Message struct {
	To          string
	Subject     string
	Heading     string
	Paragraphs  []string
	Code        string
	Items       []Item
	Action      *Action
	Footer      string
	Attachments []Attachment
}

// Item is one row of a list.
type Item struct {
	Title  string
	Detail string
}

// Action is a button that opens an http or https URL.
type Action struct {
	Label string
	URL   string
}

// Attachment is a file sent with a message.
type Attachment struct {
	FileName    string
	ContentType string
	Content     []byte
}

package mail

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/url"
	"strconv"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"
)

// sendTimeout is below the app's 15 s request timeout, because sign-in mail is sent in the request.
const sendTimeout = 10 * time.Second

// SMTPSender sends each message over a new SMTP connection.
type SMTPSender struct {
	host    string
	options []gomail.Option
	from    string
}

// NewSMTPSender parses smtpURL: smtp:// (STARTTLS) or smtps:// (implicit TLS), with optional
// credentials. Only smtp:// to a loopback host is unencrypted.
func NewSMTPSender(smtpURL, from string) (*SMTPSender, error) {
	if _, err := netmail.ParseAddress(from); err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM: %w", err)
	}
	parsed, err := url.Parse(smtpURL)
	if err != nil || parsed.Hostname() == "" || (parsed.Scheme != "smtp" && parsed.Scheme != "smtps") {
		// The parse error quotes the URL, password included, so it is not wrapped.
		return nil, errors.New("SMTP_URL must have the form smtp://user:password@host:port or smtps://user:password@host:port")
	}
	return &SMTPSender{host: parsed.Hostname(), options: buildClientOptions(parsed), from: from}, nil
}

// Send renders message as text and HTML and delivers it.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	mimeMessage, err := s.buildMIMEMessage(message)
	if err != nil {
		return fmt.Errorf("build mail: %w", err)
	}
	client, err := gomail.NewClient(s.host, s.options...)
	if err != nil {
		return fmt.Errorf("configure SMTP client: %w", err)
	}
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	if err := client.DialAndSendWithContext(ctx, mimeMessage); err != nil {
		return fmt.Errorf("send mail: %w", err)
	}
	return nil
}

func (s *SMTPSender) buildMIMEMessage(message Message) (*gomail.Msg, error) {
	mimeMessage := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	// A subject can quote users' text, which may contain line breaks.
	mimeMessage.Subject(strings.Join(strings.Fields(message.Subject), " "))
	errs := []error{
		mimeMessage.From(s.from),
		mimeMessage.To(message.To),
		mimeMessage.SetBodyTextTemplate(textLayout, message),
		mimeMessage.AddAlternativeHTMLTemplate(htmlLayout, message),
	}
	for _, attachment := range message.Attachments {
		contentType := gomail.WithFileContentType(gomail.ContentType(attachment.ContentType))
		errs = append(errs, mimeMessage.AttachReader(attachment.FileName, bytes.NewReader(attachment.Content), contentType))
	}
	return mimeMessage, errors.Join(errs...)
}

func buildClientOptions(smtpURL *url.URL) []gomail.Option {
	options := []gomail.Option{gomail.WithTimeout(sendTimeout)}
	authType := gomail.SMTPAuthAutoDiscover
	switch host := smtpURL.Hostname(); {
	case smtpURL.Scheme == "smtps":
		options = append(options, gomail.WithSSL(), gomail.WithPort(gomail.DefaultPortSSL))
	case host == "localhost" || net.ParseIP(host).IsLoopback():
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
		authType = gomail.SMTPAuthPlain
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory), gomail.WithPort(gomail.DefaultPortTLS))
	}
	if port, err := strconv.Atoi(smtpURL.Port()); err == nil {
		options = append(options, gomail.WithPort(port))
	}
	if password, hasPassword := smtpURL.User.Password(); hasPassword {
		options = append(options, gomail.WithSMTPAuth(authType), gomail.WithUsername(smtpURL.User.Username()), gomail.WithPassword(password))
	}
	return options
}

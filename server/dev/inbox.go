package main

import (
	"fmt"
	"net"
	"net/http"

	"snaglens/server/dev/inbox"
)

// startInbox serves an inbox's web page on pageAddress and its SMTP server on a free loopback port.
// It returns the SMTP URL and a function that stops both.
func startInbox(pageAddress string) (string, func(), error) {
	pageListener, err := net.Listen("tcp", pageAddress)
	if err != nil {
		return "", nil, fmt.Errorf("listen on INBOX_ADDR: %w", err)
	}
	mailInbox, err := inbox.Start()
	if err != nil {
		_ = pageListener.Close()
		return "", nil, err
	}
	pageServer := &http.Server{Handler: mailInbox.NewHandler()}
	go func() { _ = pageServer.Serve(pageListener) }()
	return mailInbox.SMTPURL, func() { _ = pageServer.Close(); mailInbox.Stop() }, nil
}

// Package mailbox is a loopback SMTP server that keeps the latest message for each recipient.
package mailbox

import (
	"errors"
	"fmt"
	"io"
	"net"
	"net/mail"
	"regexp"
	"sync"

	"github.com/emersion/go-smtp"

	"laydown/server/internal/auth"
)

var codePattern = regexp.MustCompile(`\b[0-9]{6}\b`)

// Message is a received sign-in mail.
type Message struct {
	Header mail.Header
	Body   string
	Code   string
}

// Server accepts any mail without authentication.
type Server struct {
	smtpServer *smtp.Server
	address    *net.TCPAddr
	output     io.Writer

	mutex              sync.Mutex
	messageByRecipient map[string]Message
}

// Start listens on a free loopback port and prints each received code to output.
func Start(output io.Writer) (*Server, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, fmt.Errorf("listen for SMTP: %w", err)
	}
	server := &Server{address: listener.Addr().(*net.TCPAddr), output: output, messageByRecipient: map[string]Message{}}
	server.smtpServer = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{server: server}, nil
	}))
	server.smtpServer.EnableSMTPUTF8 = true
	go func() { _ = server.smtpServer.Serve(listener) }()
	return server, nil
}

// Close stops the server.
func (s *Server) Close() error { return s.smtpServer.Close() }

// Config returns the settings with which the production mailer reaches this server.
func (s *Server) Config() auth.SMTPConfig {
	return auth.SMTPConfig{Host: s.address.IP.String(), Port: s.address.Port, TLSMode: "none", From: "Laydown <sign-in@example.com>"}
}

// GetLatestMessage returns the last message sent to recipient, if any.
func (s *Server) GetLatestMessage(recipient string) (Message, bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	message, ok := s.messageByRecipient[recipient]
	return message, ok
}

// session implements smtp.Session.
type session struct {
	server     *Server
	recipients []string
}

func (s *session) Mail(string, *smtp.MailOptions) error { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipients = append(s.recipients, recipient)
	return nil
}

func (s *session) Data(reader io.Reader) error {
	parsed, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	body, err := io.ReadAll(parsed.Body)
	if err != nil {
		return err
	}
	message := Message{Header: parsed.Header, Body: string(body), Code: string(codePattern.Find(body))}
	if message.Code == "" {
		return errors.New("the message body has no six-digit code")
	}

	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	for _, recipient := range s.recipients {
		s.server.messageByRecipient[recipient] = message
		fmt.Fprintf(s.server.output, "Sign-in code for %s: %s\n", recipient, message.Code)
	}
	return nil
}

func (s *session) Reset() { s.recipients = nil }

func (s *session) Logout() error { return nil }

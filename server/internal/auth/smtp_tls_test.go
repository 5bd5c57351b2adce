package auth

import (
	"crypto/tls"
	"crypto/x509"
	"io"
	"net"
	"net/http/httptest"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

const (
	smtpUsername = "laydown"
	smtpPassword = "correct password"
)

// authenticatedSession is an smtp.AuthSession that accepts mail only after AUTH PLAIN.
type authenticatedSession struct{ isAuthenticated bool }

func (*authenticatedSession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *authenticatedSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if username != smtpUsername || password != smtpPassword {
			return smtp.ErrAuthFailed
		}
		s.isAuthenticated = true
		return nil
	}), nil
}

func (s *authenticatedSession) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (*authenticatedSession) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (*authenticatedSession) Data(io.Reader) error                 { return nil }
func (*authenticatedSession) Reset()                               {}
func (*authenticatedSession) Logout() error                        { return nil }

// newTLSConfigs returns both sides of a connection, with httptest's certificate for 127.0.0.1.
func newTLSConfigs() (serverConfig, clientConfig *tls.Config) {
	httpsServer := httptest.NewTLSServer(nil)
	defer httpsServer.Close()
	roots := x509.NewCertPool()
	roots.AddCert(httpsServer.Certificate())
	return &tls.Config{Certificates: httpsServer.TLS.Certificates}, &tls.Config{RootCAs: roots, ServerName: "127.0.0.1"}
}

// startTLSServer runs an SMTP server that offers AUTH only over TLS, and returns a mailer for it.
func startTLSServer(t *testing.T, tlsMode string, tlsConfig *tls.Config) *SMTPMailer {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	if tlsMode == "implicit" {
		listener = tls.NewListener(listener, tlsConfig)
	}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &authenticatedSession{}, nil }))
	server.TLSConfig = tlsConfig
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { require.NoError(t, server.Close()) })

	mailer, err := NewSMTPMailer(SMTPConfig{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, TLSMode: tlsMode,
		Username: smtpUsername, Password: smtpPassword, From: "sign-in@example.com",
	})
	require.NoError(t, err)
	return mailer
}

func TestMailerAuthenticatesOverTLS(t *testing.T) {
	for _, tlsMode := range []string{"starttls", "implicit"} {
		t.Run(tlsMode, func(t *testing.T) {
			serverConfig, clientConfig := newTLSConfigs()
			mailer := startTLSServer(t, tlsMode, serverConfig)
			require.NoError(t, mailer.client.SetTLSConfig(clientConfig))

			require.NoError(t, mailer.SendSignInCode(t.Context(), "angler@example.com", "012345"))
		})
	}
}

func TestMailerRefusesUntrustedCertificate(t *testing.T) {
	serverConfig, _ := newTLSConfigs()
	mailer := startTLSServer(t, "starttls", serverConfig)

	require.ErrorContains(t, mailer.SendSignInCode(t.Context(), "angler@example.com", "012345"), "failed to verify certificate")
}

package auth

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"strings"
	"time"

	"github.com/wneessen/go-mail"

	"laydown/server/internal/api"
	"laydown/server/internal/apierror"
)

const (
	smtpTimeout = 10 * time.Second

	mailSubjectFormat = "%s is your Laydown code"
	mailBodyFormat    = `Your Laydown sign-in code is %s.

It works once and expires in %.0f minutes.

If you didn't ask for it, you can ignore this email.
`
)

// SMTPConfig holds the settings of the outgoing mail server.
type SMTPConfig struct {
	Host string `env:"SMTP_HOST,notEmpty"`
	Port int    `env:"SMTP_PORT" envDefault:"587"`
	// TLSMode is starttls, implicit or none.
	TLSMode  string `env:"SMTP_TLS" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"SMTP_FROM,notEmpty"`
}

// SMTPMailer is the production Mailer.
type SMTPMailer struct {
	client *mail.Client
	from   *netmail.Address
}

// NewSMTPMailer validates config. It opens no connection.
func NewSMTPMailer(config SMTPConfig) (*SMTPMailer, error) {
	from, err := netmail.ParseAddress(config.From)
	if err != nil {
		return nil, fmt.Errorf("SMTP_FROM must be an email address, got %q", config.From)
	}

	options := []mail.Option{mail.WithPort(config.Port), mail.WithTimeout(smtpTimeout)}
	switch config.TLSMode {
	case "starttls":
		options = append(options, mail.WithTLSPolicy(mail.TLSMandatory))
	case "implicit":
		options = append(options, mail.WithSSL())
	case "none":
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_TLS must be starttls, implicit or none, got %q", config.TLSMode)
	}
	if config.Username != "" {
		options = append(options, mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover),
			mail.WithUsername(config.Username), mail.WithPassword(config.Password))
	}

	client, err := mail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create a client for SMTP_HOST=%s and SMTP_PORT=%d: %w", config.Host, config.Port, err)
	}
	return &SMTPMailer{client: client, from: from}, nil
}

// SendSignInCode implements Mailer over a new SMTP connection.
func (m *SMTPMailer) SendSignInCode(ctx context.Context, email, code string) error {
	message := mail.NewMsg(mail.WithNoDefaultUserAgent())
	message.FromMailAddress(m.from)
	message.ToMailAddress(&netmail.Address{Address: email})
	message.Subject(fmt.Sprintf(mailSubjectFormat, code))
	message.SetBodyString(mail.TypeTextPlain, fmt.Sprintf(mailBodyFormat, code, codeLifetime.Minutes()))

	err := m.client.DialAndSendWithContext(ctx, message)
	if err == nil {
		return nil
	}
	// A mail server's rejection can quote the subject, which holds the code.
	cause := errors.New("send sign-in mail: " + strings.ReplaceAll(err.Error(), code, "[redacted]"))
	return apierror.Wrap(cause, api.ErrorCodeUnavailable, "the sign-in mail could not be sent")
}

// Package mail sends plain-text email through the operator's SMTP server.
package mail

import (
	"context"
	"fmt"

	gomail "github.com/wneessen/go-mail"

	"homespawn/internal/config"
)

// Message is one plain-text email.
type Message struct {
	To      string
	Subject string
	Body    string
}

// Sender delivers email. A nil Sender means that the operator has configured none.
type Sender interface {
	SendMail(ctx context.Context, message Message) error
}

type smtpSender struct {
	settings config.SMTP
}

// NewSender returns the Sender that settings describe, or nil without a host.
func NewSender(settings config.SMTP) Sender {
	if settings.Host == "" {
		return nil
	}
	return smtpSender{settings: settings}
}

func (s smtpSender) SendMail(ctx context.Context, message Message) error {
	email := gomail.NewMsg()
	if err := email.From(s.settings.From); err != nil {
		return fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	if err := email.To(message.To); err != nil {
		return fmt.Errorf("parse recipient address: %w", err)
	}
	email.Subject(message.Subject)
	email.SetBodyString(gomail.TypeTextPlain, message.Body)
	client, err := gomail.NewClient(s.settings.Host, s.buildClientOptions()...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	return client.DialAndSendWithContext(ctx, email)
}

// buildClientOptions leaves go-mail's default, mandatory STARTTLS, in place for the "starttls" setting.
func (s smtpSender) buildClientOptions() []gomail.Option {
	options := []gomail.Option{gomail.WithPort(s.settings.Port)}
	switch s.settings.Security {
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if s.settings.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(s.settings.Username), gomail.WithPassword(s.settings.Password))
	}
	return options
}

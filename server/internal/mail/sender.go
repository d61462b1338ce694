// Package mail renders and sends the server's messages.
package mail

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"net/url"
	"strconv"
	"time"

	gomail "github.com/wneessen/go-mail"

	"ropeline/server/internal/config"
)

const smtpTimeout = 15 * time.Second

// errRecipientRejected reports a permanent refusal of the recipient, which a retry cannot fix.
var errRecipientRejected = errors.New("recipient address was rejected")

// Sender sends messages through one SMTP server.
type Sender struct {
	host        string
	options     []gomail.Option
	fromAddress *netmail.Address
}

// NewSender parses the settings. It does not connect. The URL scheme selects the transport:
// smtp requires STARTTLS, smtps uses implicit TLS, and smtp+insecure uses no encryption.
func NewSender(settings config.Mail) (*Sender, error) {
	fromAddress, err := netmail.ParseAddress(settings.FromAddress)
	if err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM: %w", err)
	}
	address, err := url.Parse(settings.URL)
	if err != nil {
		return nil, errors.New("SMTP_URL is not a valid URL")
	}
	port, err := strconv.Atoi(address.Port())
	if err != nil {
		return nil, errors.New("SMTP_URL has no port")
	}

	options := []gomail.Option{gomail.WithPort(port), gomail.WithTimeout(smtpTimeout)}
	switch address.Scheme {
	case "smtp":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "smtps":
		options = append(options, gomail.WithSSL())
	case "smtp+insecure":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_URL has scheme %q, expected smtp, smtps or smtp+insecure", address.Scheme)
	}
	if password, hasPassword := address.User.Password(); hasPassword {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(address.User.Username()), gomail.WithPassword(password))
	}
	return &Sender{host: address.Hostname(), options: options, fromAddress: fromAddress}, nil
}

// SendMessage delivers one message on a connection of its own.
func (s *Sender) SendMessage(ctx context.Context, message Message) error {
	connection, err := s.Connect(ctx)
	if err != nil {
		return err
	}
	defer connection.Close()
	return connection.SendMessage(message)
}

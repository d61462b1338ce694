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

// ErrRecipientRejected reports a permanent refusal of the recipient, which a retry cannot fix.
var ErrRecipientRejected = errors.New("recipient address was rejected")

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

// SendMessage delivers one message. The error never includes the recipient, so it is safe to log.
func (s *Sender) SendMessage(ctx context.Context, message Message) error {
	mimeMessage, err := buildMIMEMessage(s.fromAddress, message)
	if err != nil {
		return err
	}
	client, err := gomail.NewClient(s.host, s.options...)
	if err != nil {
		return err
	}

	err = client.DialAndSendWithContext(ctx, mimeMessage)
	sendError, isSendError := errors.AsType[*gomail.SendError](err)
	switch {
	case mimeMessage.IsDelivered():
		return nil
	case !isSendError:
		return err
	case sendError.Reason == gomail.ErrSMTPRcptTo && sendError.ErrorCode() >= 500:
		return ErrRecipientRejected
	default:
		return fmt.Errorf("SMTP failure while %s: reply code %d", sendError.Reason, sendError.ErrorCode())
	}
}

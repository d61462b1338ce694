package mail

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"strings"

	gomail "github.com/wneessen/go-mail"
)

// Connection is one SMTP session, which sends any number of messages in sequence.
type Connection struct {
	client      *gomail.Client
	fromAddress *netmail.Address
}

// Connect opens an SMTP session. The caller must close it.
func (s *Sender) Connect(ctx context.Context) (*Connection, error) {
	client, err := gomail.NewClient(s.host, s.options...)
	if err != nil {
		return nil, err
	}
	if err := client.DialWithContext(ctx); err != nil {
		return nil, fmt.Errorf("connect to SMTP_URL: %w", err)
	}
	return &Connection{client: client, fromAddress: s.fromAddress}, nil
}

// SendMessage delivers one message. The error never includes the recipient, so it is safe to log.
func (c *Connection) SendMessage(message Message) error {
	mimeMessage, err := buildMIMEMessage(c.fromAddress, message)
	if err != nil {
		return err
	}

	err = c.client.Send(mimeMessage)
	sendError, isSendError := errors.AsType[*gomail.SendError](err)
	switch {
	case mimeMessage.IsDelivered():
		return nil
	case !isSendError:
		return err
	case isAddressRejection(sendError):
		return errRecipientRejected
	default:
		return fmt.Errorf("SMTP failure while %s: reply code %d", sendError.Reason, sendError.ErrorCode())
	}
}

// Close ends the session. A failed QUIT does not affect the messages that the server accepted.
func (c *Connection) Close() {
	_ = c.client.Close()
}

// isAddressRejection excludes the status class 5.7, with which a server refuses the sender, as in
// "relay access denied". That ends when the settings are corrected, whatever the recipient.
func isAddressRejection(sendError *gomail.SendError) bool {
	return sendError.Reason == gomail.ErrSMTPRcptTo && sendError.ErrorCode() >= 500 &&
		!strings.HasPrefix(sendError.EnhancedStatusCode(), "5.7.")
}

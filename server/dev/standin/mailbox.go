package standin

import (
	"io"
	"net"
	"slices"
	"strings"
	"sync"
	"sync/atomic"

	"github.com/emersion/go-smtp"
	"github.com/jhillyerd/enmime/v2"
)

// ReceivedMail is one message that the Mailbox accepted.
type ReceivedMail struct {
	Recipient string
	*enmime.Envelope
}

// Mailbox is an SMTP server that keeps messages in memory. It rejects addresses in the .invalid
// top-level domain, so that failed deliveries can be tried.
type Mailbox struct {
	Address string
	// IsUnavailable makes the server answer every session with a temporary failure.
	IsUnavailable atomic.Bool
	// IsRelayDenied makes the server refuse every recipient, as it would for a sender without credentials.
	IsRelayDenied atomic.Bool
	// SessionCount is the number of accepted sessions.
	SessionCount atomic.Int64

	server   *smtp.Server
	mutex    sync.Mutex
	messages []ReceivedMail
}

// StartMailbox listens on a free loopback port.
func StartMailbox() (*Mailbox, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	mailbox := &Mailbox{Address: listener.Addr().String()}
	mailbox.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		if mailbox.IsUnavailable.Load() {
			return nil, &smtp.SMTPError{Code: 421, Message: "service unavailable"}
		}
		mailbox.SessionCount.Add(1)
		return &mailSession{mailbox: mailbox}, nil
	}))
	go func() { _ = mailbox.server.Serve(listener) }()
	return mailbox, nil
}

// ListMessages returns the messages for recipient, oldest first. An empty recipient matches all.
func (m *Mailbox) ListMessages(recipient string) []ReceivedMail {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return slices.DeleteFunc(slices.Clone(m.messages), func(message ReceivedMail) bool {
		return recipient != "" && !strings.EqualFold(message.Recipient, recipient)
	})
}

// Close stops the server.
func (m *Mailbox) Close() error {
	return m.server.Close()
}

type mailSession struct {
	mailbox    *Mailbox
	recipients []string
}

func (s *mailSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *mailSession) Reset()                               { s.recipients = nil }
func (s *mailSession) Logout() error                        { return nil }

func (s *mailSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if s.mailbox.IsRelayDenied.Load() {
		return &smtp.SMTPError{Code: 554, EnhancedCode: smtp.EnhancedCode{5, 7, 1}, Message: "relay access denied"}
	}
	if strings.HasSuffix(strings.ToLower(recipient), ".invalid") {
		return &smtp.SMTPError{Code: 550, Message: "mailbox does not exist"}
	}
	s.recipients = append(s.recipients, recipient)
	return nil
}

func (s *mailSession) Data(content io.Reader) error {
	envelope, err := enmime.ReadEnvelope(content)
	if err != nil {
		return err
	}
	s.mailbox.mutex.Lock()
	defer s.mailbox.mutex.Unlock()
	for _, recipient := range s.recipients {
		s.mailbox.messages = append(s.mailbox.messages, ReceivedMail{Recipient: recipient, Envelope: envelope})
	}
	return nil
}

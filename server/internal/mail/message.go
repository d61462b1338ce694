package mail

import (
	"bytes"
	"embed"
	"errors"
	htmltemplate "html/template"
	netmail "net/mail"
	"strings"
	texttemplate "text/template"

	gomail "github.com/wneessen/go-mail"
)

var (
	//go:embed templates
	templateFiles embed.FS

	htmlTemplate = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/message.html"))
	textTemplate = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/message.txt"))
)

// Message is the content of one mail, as plain text. One layout renders it as HTML and as text.
type Message struct {
	ToAddress  string
	Subject    string
	Heading    string
	Paragraphs []string
	Details    []Detail
	// QRImage is an optional PNG, shown above Code.
	QRImage   []byte
	CodeLabel string
	Code      string
	// LinkLabel and LinkURL form an optional button.
	LinkLabel string
	LinkURL   string
	Footnote  string
}

// Detail is one labelled line of a Message.
type Detail struct {
	Label string
	Value string
}

func buildMIMEMessage(fromAddress *netmail.Address, message Message) (*gomail.Msg, error) {
	mimeMessage := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	mimeMessage.FromMailAddress(fromAddress)
	if mimeMessage.To(message.ToAddress) != nil {
		return nil, errRecipientRejected
	}
	mimeMessage.Subject(strings.Join(strings.Fields(message.Subject), " "))

	// Images are MIME parts, because mail clients hide data: URLs.
	err := errors.Join(
		mimeMessage.SetBodyTextTemplate(textTemplate, message),
		mimeMessage.AddAlternativeHTMLTemplate(htmlTemplate, message),
		mimeMessage.EmbedFromIOFS("templates/logo.png", templateFiles),
	)
	if err == nil && message.QRImage != nil {
		err = mimeMessage.EmbedReader("qr.png", bytes.NewReader(message.QRImage))
	}
	return mimeMessage, err
}

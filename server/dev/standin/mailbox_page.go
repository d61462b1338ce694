package standin

import (
	"encoding/base64"
	"html/template"
	"slices"
	"strings"

	"github.com/gofiber/fiber/v2"
)

const maxListedMessages = 50

var mailboxPage = template.Must(template.New("mailbox").Parse(`<!doctype html>
<meta charset="utf-8"><title>Ropeline development mail</title>
<body style="font-family:sans-serif;max-width:640px;margin:32px auto">
<h1>Development mail</h1>
{{range .}}<details><summary><b>{{.Subject}}</b> to {{.Recipient}}</summary>
<iframe srcdoc="{{.HTML}}" style="width:100%;height:760px;border:0"></iframe></details>
{{else}}<p>No mail yet.</p>{{end}}`))

type mailPreview struct {
	Recipient string `json:"recipient"`
	Subject   string `json:"subject"`
	Text      string `json:"text"`
	// HTML has its images inlined as data: URLs.
	HTML string `json:"html"`
	// Images maps each content id to its base64 content.
	Images map[string]string `json:"images"`
}

// ServeMessages lists the newest messages, newest first, as HTML or JSON according to the Accept
// header. The query parameter "to" filters by recipient.
func (m *Mailbox) ServeMessages(c *fiber.Ctx) error {
	messages := m.ListMessages(c.Query("to"))
	previews := []mailPreview{}
	for _, message := range slices.Backward(messages[max(0, len(messages)-maxListedMessages):]) {
		previews = append(previews, buildPreview(message))
	}
	if c.Accepts(fiber.MIMEApplicationJSON, fiber.MIMETextHTML) == fiber.MIMEApplicationJSON {
		return c.JSON(previews)
	}
	return mailboxPage.Execute(c.Type("html"), previews)
}

func buildPreview(message ReceivedMail) mailPreview {
	preview := mailPreview{
		Recipient: message.Recipient,
		Subject:   message.GetHeader("Subject"),
		Text:      message.Text,
		HTML:      message.HTML,
		Images:    map[string]string{},
	}
	for _, image := range message.Inlines {
		content := base64.StdEncoding.EncodeToString(image.Content)
		preview.Images[image.ContentID] = content
		preview.HTML = strings.ReplaceAll(preview.HTML, "cid:"+image.ContentID, "data:"+image.ContentType+";base64,"+content)
	}
	return preview
}

package invitation

import (
	"context"
	"embed"
	"encoding/base64"
	"errors"
	"html/template"
	"io"
	"net/http"
)

var (
	// Assets holds the page's static files, in the directory "assets".
	//go:embed assets
	Assets embed.FS

	//go:embed templates
	templateFiles embed.FS

	pageTemplates = template.Must(template.ParseFS(templateFiles, "templates/*"))
)

// Page is one state of the guest's page: a pass, a notice, or a notice under the event's cover.
type Page struct {
	Status int
	Pass   *pass
	Notice *notice
}

type pass struct {
	invitation
	Schedule   string
	Palette    coverPalette
	QRImageURL template.URL
}

type notice struct {
	Icon, Title, Message string
}

var (
	wrongLinkNotice = notice{"unlink", "We can’t find this invitation",
		"Check that you opened the whole link, or ask the person who invited you to send it again."}
	deletedGuestNotice = notice{"ticket-x", "This invitation is no longer valid",
		"If you think that’s a mistake, ask the person who invited you."}
	deletedEventNotice = notice{"calendar-x", "This event is no longer on",
		"The organiser has removed it. Ask the person who invited you for details."}
	pastEventNotice = notice{"calendar-check", "This event has ended",
		"There’s nothing left to answer or show. See you at the next one."}
	rateLimitedNotice = notice{"clock", "Your answer wasn’t saved",
		"It was changed many times in a row. Wait a minute, then go back and try again."}
	failureNotice = notice{"circle-alert", "Something went wrong",
		"Open your link again in a moment."}
)

// GetPage returns the page for a link. It changes nothing, because mail scanners open links too.
func (s Service) GetPage(ctx context.Context, linkToken string) (Page, error) {
	invited, err := findInvitation(s.DB.AsSystem(ctx), linkToken)
	switch {
	case err != nil:
		return Page{}, err
	case invited.IsEventDeleted:
		return Page{Status: http.StatusGone, Notice: &deletedEventNotice}, nil
	case invited.IsGuestDeleted:
		return Page{Status: http.StatusGone, Notice: &deletedGuestNotice}, nil
	}

	schedule, scheduleError := invited.formatSchedule()
	qrImage, qrError := invited.encodeQRImage()
	page := Page{Status: http.StatusOK, Pass: &pass{
		invitation: invited,
		Schedule:   schedule,
		Palette:    getCoverPalette(invited.EventID),
		// Inline, so that the code shows after a single request on a weak connection.
		QRImageURL: template.URL("data:image/png;base64," + base64.StdEncoding.EncodeToString(qrImage)),
	}}
	if invited.hasEventEnded() {
		page.Notice = &pastEventNotice
	}
	return page, errors.Join(scheduleError, qrError)
}

// GetErrorPage returns the page for a request that failed with the HTTP status.
func GetErrorPage(status int) Page {
	switch status {
	case http.StatusNotFound:
		return Page{Status: status, Notice: &wrongLinkNotice}
	case http.StatusTooManyRequests:
		return Page{Status: status, Notice: &rateLimitedNotice}
	default:
		return Page{Status: status, Notice: &failureNotice}
	}
}

// WriteHTML renders the page.
func (p Page) WriteHTML(writer io.Writer) error {
	return pageTemplates.ExecuteTemplate(writer, "page.html", p)
}

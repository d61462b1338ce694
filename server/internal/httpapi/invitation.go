package httpapi

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/filesystem"

	"ropeline/server/internal/invitation"
	"ropeline/server/internal/openapi"
)

const (
	invitationAssetMaxAge = 7 * 24 * time.Hour
	invitationPagePolicy  = "default-src 'none'; style-src 'unsafe-inline'; img-src 'self' data:; font-src 'self'; " +
		"form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
)

type invitationPageResponse invitation.Page

func (r invitationPageResponse) VisitGetInvitationPageResponse(c *fiber.Ctx) error {
	return sendInvitationPage(c, invitation.Page(r))
}

type calendarResponse string

func (r calendarResponse) VisitGetInvitationCalendarResponse(c *fiber.Ctx) error {
	c.Set(fiber.HeaderContentType, "text/calendar; charset=utf-8")
	return c.SendString(string(r))
}

func (h *handlers) MailInvitations(ctx context.Context, request openapi.MailInvitationsRequestObject) (openapi.MailInvitationsResponseObject, error) {
	queuedCount, err := h.invitations.MailInvitations(ctx, getActor(ctx), request.EventID, *request.Body)
	return openapi.MailInvitations202JSONResponse{QueuedCount: queuedCount}, err
}

func (h *handlers) GetInvitationPage(ctx context.Context, request openapi.GetInvitationPageRequestObject) (openapi.GetInvitationPageResponseObject, error) {
	page, err := h.invitations.GetPage(ctx, request.LinkToken)
	return invitationPageResponse(page), err
}

func (h *handlers) AnswerInvitation(ctx context.Context, request openapi.AnswerInvitationRequestObject) (openapi.AnswerInvitationResponseObject, error) {
	headers := openapi.AnswerInvitation303ResponseHeaders{Location: invitation.PathPrefix + request.LinkToken}
	return openapi.AnswerInvitation303Response{Headers: headers}, h.invitations.RecordAnswer(ctx, request.LinkToken, openapi.Rsvp(request.Body.Rsvp))
}

func (h *handlers) GetInvitationCalendar(ctx context.Context, request openapi.GetInvitationCalendarRequestObject) (openapi.GetInvitationCalendarResponseObject, error) {
	calendar, err := h.invitations.BuildCalendar(ctx, request.LinkToken)
	return calendarResponse(calendar), err
}

// registerInvitationMiddleware must run before the generated routes are registered.
func registerInvitationMiddleware(app *fiber.App) {
	app.Use(invitation.PathPrefix+"assets/", filesystem.New(filesystem.Config{
		Root:       http.FS(invitation.Assets),
		PathPrefix: "assets",
		MaxAge:     int(invitationAssetMaxAge.Seconds()),
	}))
	app.Use(invitation.PathPrefix, setPrivatePageHeaders, renderErrorAsPage)
}

// setPrivatePageHeaders exists because the URL of a guest's page is a credential.
func setPrivatePageHeaders(c *fiber.Ctx) error {
	c.Set(fiber.HeaderCacheControl, "no-store")
	c.Set(fiber.HeaderReferrerPolicy, "no-referrer")
	c.Set(fiber.HeaderXRobotsTag, "noindex, nofollow")
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	c.Set(fiber.HeaderContentSecurityPolicy, invitationPagePolicy)
	return c.Next()
}

// renderErrorAsPage keeps the status and the logging of renderError, and replaces its JSON body.
func renderErrorAsPage(c *fiber.Ctx) error {
	if err := c.Next(); err != nil {
		return errors.Join(renderError(c, err), sendInvitationPage(c, invitation.GetErrorPage(c.Response().StatusCode())))
	}
	return nil
}

func sendInvitationPage(c *fiber.Ctx, page invitation.Page) error {
	c.Response().ResetBody()
	return page.WriteHTML(c.Status(page.Status).Type("html", "utf-8"))
}

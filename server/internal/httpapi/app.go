// Package httpapi serves the generated OpenAPI interface. A handler calls one function of a
// feature package; middleware authenticates, validates and renders errors.
package httpapi

import (
	"time"

	"github.com/gofiber/contrib/websocket"
	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/compress"
	"github.com/gofiber/fiber/v2/middleware/recover"

	"ropeline/server/internal/openapi"
	"ropeline/server/internal/plan"
	"ropeline/server/internal/platform"
	"ropeline/server/internal/realtime"
)

// maxBodyBytes is the 20 MB upload limit plus room for multipart framing.
const maxBodyBytes = 21 << 20

// Options holds what an entry point provides.
type Options struct {
	ReceiptVerifier plan.ReceiptVerifier
	// ConfigureApp, if set, adds middleware and routes that run before authentication.
	ConfigureApp func(app *fiber.App)
}

// NewApp returns the Fiber application with every route.
func NewApp(dependencies *platform.Dependencies, hub *realtime.Hub, options Options) *fiber.App {
	app := fiber.New(fiber.Config{
		ErrorHandler: renderError,
		// Otherwise strings from the context change after the handler returns.
		Immutable:                    true,
		BodyLimit:                    maxBodyBytes,
		DisablePreParseMultipartForm: true,
		DisableStartupMessage:        true,
		ReadTimeout:                  2 * time.Minute,
		WriteTimeout:                 2 * time.Minute,
		IdleTimeout:                  2 * time.Minute,
	})
	app.Use(recover.New(recover.Config{EnableStackTrace: true}))
	if options.ConfigureApp != nil {
		options.ConfigureApp(app)
	}
	app.Use(rejectEncodedBody, setRequestDeadline, newAuthenticationMiddleware(dependencies.Tokens))
	app.Use("/auth", newClientMiddleware(dependencies.Config.TrustedProxies))
	app.Get("/socket", websocket.New(hub.ServeSocket))
	app.Use(compress.New(compress.Config{Level: compress.LevelBestSpeed}))
	registerInvitationMiddleware(app)

	routeHandlers := newHandlers(dependencies, options)
	openapi.RegisterHandlers(app, openapi.NewStrictHandler(routeHandlers, []openapi.StrictMiddlewareFunc{validateRequest}))
	return app
}

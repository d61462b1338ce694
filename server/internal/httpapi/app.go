// Package httpapi serves the generated OpenAPI interface. A handler calls one function of a
// feature package; middleware authenticates, validates and renders errors.
package httpapi

import (
	"time"

	"github.com/gofiber/contrib/websocket"
	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/compress"
	"github.com/gofiber/fiber/v2/middleware/recover"

	"ropeline/server/internal/metrics"
	"ropeline/server/internal/openapi"
	"ropeline/server/internal/plan"
	"ropeline/server/internal/platform"
	"ropeline/server/internal/ratelimit"
	"ropeline/server/internal/realtime"
)

// maxHeaderBytes leaves room for a browser's cookies and a proxy's headers on the guest's page.
const maxHeaderBytes = 16 << 10

// Options holds what an entry point provides.
type Options struct {
	ReceiptVerifier plan.ReceiptVerifier
	// ConfigureApp, if set, adds middleware and routes that run before authentication.
	ConfigureApp func(app *fiber.App)
}

// NewApp returns the Fiber application with every route.
func NewApp(dependencies *platform.Dependencies, hub *realtime.Hub, serverMetrics *metrics.Metrics, options Options) *fiber.App {
	app := fiber.New(fiber.Config{
		ErrorHandler: renderError,
		JSONDecoder:  decodeJSON,
		// Otherwise strings from the context change after the handler returns.
		Immutable: true,
		// Otherwise fasthttp buffers the whole body before any middleware can refuse it.
		StreamRequestBody:            true,
		ReadBufferSize:               maxHeaderBytes,
		DisablePreParseMultipartForm: true,
		DisableStartupMessage:        true,
		ReadTimeout:                  30 * time.Second,
		WriteTimeout:                 2 * time.Minute,
		IdleTimeout:                  2 * time.Minute,
	})
	app.Server().CloseOnShutdown = true

	app.Use(newTelemetryMiddleware(serverMetrics), recover.New(recover.Config{EnableStackTrace: true, StackTraceHandler: logPanicStack}))
	if options.ConfigureApp != nil {
		options.ConfigureApp(app)
	}
	userLimiter := ratelimit.NewUserLimiter(dependencies.Config.UserRequestsPerMinute)
	app.Use(newAuthenticationMiddleware(dependencies.Tokens, userLimiter), newUploadMiddleware(), readBody, checkBodyFormat)
	app.Use("/auth", newClientMiddleware(dependencies.Config.TrustedProxies))
	app.Get("/socket", websocket.New(hub.ServeSocket))
	app.Use(compress.New(compress.Config{Level: compress.LevelBestSpeed}))
	registerInvitationMiddleware(app)

	routeHandlers := newHandlers(dependencies, options)
	openapi.RegisterHandlers(app, openapi.NewStrictHandler(routeHandlers, []openapi.StrictMiddlewareFunc{validateRequest, setRequestDeadline}))
	return app
}

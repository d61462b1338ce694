package httpapi

import (
	"fmt"
	"log/slog"
	"math/rand/v2"
	"runtime/debug"
	"time"

	"github.com/gofiber/fiber/v2"

	"ropeline/server/internal/logging"
	"ropeline/server/internal/metrics"
)

// newTelemetryMiddleware assigns a request id, then measures and logs the response. It records the
// route's pattern and never the path, which can hold a link token.
func newTelemetryMiddleware(serverMetrics *metrics.Metrics) fiber.Handler {
	return func(c *fiber.Ctx) error {
		startedAt := time.Now()
		requestID := fmt.Sprintf("%016x", rand.Uint64())
		ctx := logging.WithRequestID(c.UserContext(), requestID)
		c.SetUserContext(ctx)
		c.Set(fiber.HeaderXRequestID, requestID)

		err := c.Next()
		if err != nil {
			// Fiber would render it after this middleware, too late to read the status.
			err = renderError(c, err)
		}

		method, route, status, duration := c.Method(), c.Route().Path, c.Response().StatusCode(), time.Since(startedAt)
		serverMetrics.RecordRequest(method, route, status, duration)
		level := slog.LevelDebug
		if status >= fiber.StatusBadRequest {
			level = slog.LevelInfo
		}
		slog.LogAttrs(ctx, level, "request", slog.String("method", method), slog.String("route", route),
			slog.Int("status", status), slog.Int64("duration_ms", duration.Milliseconds()))
		return err
	}
}

// logPanicStack omits the panic's value, which renderError logs.
func logPanicStack(c *fiber.Ctx, _ any) {
	slog.ErrorContext(c.UserContext(), "request panicked", "stack", string(debug.Stack()))
}

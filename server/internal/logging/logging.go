// Package logging writes JSON log records that carry the id of their request.
package logging

import (
	"context"
	"io"
	"log/slog"
)

type requestIDKey struct{}

// NewLogger returns a logger that writes one JSON object per line.
func NewLogger(output io.Writer, level slog.Level) *slog.Logger {
	return slog.New(requestIDHandler{slog.NewJSONHandler(output, &slog.HandlerOptions{Level: level})})
}

// WithRequestID returns a context whose log records have the attribute request_id.
func WithRequestID(ctx context.Context, requestID string) context.Context {
	return context.WithValue(ctx, requestIDKey{}, requestID)
}

type requestIDHandler struct {
	slog.Handler
}

func (h requestIDHandler) Handle(ctx context.Context, record slog.Record) error {
	if requestID, hasRequestID := ctx.Value(requestIDKey{}).(string); hasRequestID {
		record.AddAttrs(slog.String("request_id", requestID))
	}
	return h.Handler.Handle(ctx, record)
}

func (h requestIDHandler) WithAttrs(attributes []slog.Attr) slog.Handler {
	return requestIDHandler{h.Handler.WithAttrs(attributes)}
}

func (h requestIDHandler) WithGroup(name string) slog.Handler {
	return requestIDHandler{h.Handler.WithGroup(name)}
}

// RedisLogger replaces the logger of go-redis, which writes plain text to standard error.
type RedisLogger struct{}

// Printf omits the arguments, which can hold a published alert. Callers log their failed commands.
func (RedisLogger) Printf(ctx context.Context, format string, _ ...any) {
	slog.DebugContext(ctx, "Redis client message", "format", format)
}

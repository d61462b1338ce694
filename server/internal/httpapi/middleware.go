package httpapi

import (
	"context"
	"time"

	"github.com/gofiber/fiber/v2"

	"ropeline/server/internal/openapi"
	"ropeline/server/internal/validation"
)

const (
	requestTimeout = 30 * time.Second
	// spreadsheetTimeout covers the wait for a conversion slot, and 100,000 rows on a busy server.
	spreadsheetTimeout = 2 * time.Minute
)

// setRequestDeadline exists because Fiber never cancels a request's context.
func setRequestDeadline(next openapi.StrictHandlerFunc, operationName string) openapi.StrictHandlerFunc {
	timeout := requestTimeout
	if operationName == "ParseSpreadsheet" || operationName == "ExportGuests" {
		timeout = spreadsheetTimeout
	}
	return func(c *fiber.Ctx, request any) (any, error) {
		ctx, cancel := context.WithTimeout(c.UserContext(), timeout)
		defer cancel()
		c.SetUserContext(ctx)
		return next(c, request)
	}
}

// validateRequest checks the decoded parameters and body before the handler runs.
func validateRequest(next openapi.StrictHandlerFunc, _ string) openapi.StrictHandlerFunc {
	return func(c *fiber.Ctx, request any) (any, error) {
		if err := validation.ValidateStruct(request); err != nil {
			return nil, err
		}
		return next(c, request)
	}
}

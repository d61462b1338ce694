package httpapi

import (
	"context"
	"time"

	"github.com/gofiber/fiber/v2"

	"ropeline/server/internal/openapi"
	"ropeline/server/internal/validation"
)

const requestTimeout = 30 * time.Second

// setRequestDeadline exists because Fiber never cancels a request's context.
func setRequestDeadline(c *fiber.Ctx) error {
	ctx, cancel := context.WithTimeout(c.UserContext(), requestTimeout)
	defer cancel()
	c.SetUserContext(ctx)
	return c.Next()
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

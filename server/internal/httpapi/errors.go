package httpapi

import (
	"errors"
	"log/slog"

	"github.com/gofiber/fiber/v2"

	"ropeline/server/internal/apierror"
	"ropeline/server/internal/database"
	"ropeline/server/internal/openapi"
)

// renderError gives every failure the same JSON shape.
func renderError(c *fiber.Ctx, err error) error {
	if fiberError, isFiberError := errors.AsType[*fiber.Error](err); isFiberError {
		detail := openapi.ErrorDetail{Code: getFiberErrorCode(fiberError.Code), Message: fiberError.Message}
		return c.Status(fiberError.Code).JSON(openapi.ErrorReply{Error: detail})
	}

	failure := database.ConvertError(err)
	if failure == nil {
		slog.ErrorContext(c.UserContext(), "request failed", "method", c.Method(), "route", c.Route().Path, "error", err)
		failure = apierror.New(openapi.ErrorCodeInternalError, "internal server error")
	}
	return c.Status(failure.Status()).JSON(openapi.ErrorReply{Error: failure.ErrorDetail})
}

func getFiberErrorCode(status int) openapi.ErrorCode {
	switch status {
	case fiber.StatusNotFound:
		return openapi.ErrorCodeNotFound
	case fiber.StatusRequestEntityTooLarge:
		return openapi.ErrorCodeRequestTooLarge
	default:
		return openapi.ErrorCodeMalformedRequest
	}
}

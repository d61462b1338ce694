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
		// A decoding error quotes the input, which can be as long as the body.
		failure := apierror.New(getFiberErrorCode(fiberError.Code), "%.300s", fiberError.Message)
		return c.Status(fiberError.Code).JSON(openapi.ErrorReply{Error: failure.ErrorDetail})
	}

	failure := database.ConvertError(err)
	if failure == nil {
		slog.ErrorContext(c.UserContext(), "request failed", "method", c.Method(), "route", c.Route().Path, "error", err)
		failure = apierror.New(openapi.ErrorCodeInternalError, "internal server error")
		if database.IsUnavailable(err) {
			failure = apierror.New(openapi.ErrorCodeUnavailable, "a backing service is unreachable or timed out; retry later")
		}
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

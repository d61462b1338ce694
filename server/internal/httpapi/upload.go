package httpapi

import (
	"io"
	"mime/multipart"
	"time"

	"github.com/gofiber/fiber/v2"

	"ropeline/server/internal/apierror"
	"ropeline/server/internal/openapi"
	"ropeline/server/internal/ratelimit"
)

const (
	maxUploadBytes    = 20 << 20
	uploadReadTimeout = 5 * time.Minute
)

// newUploadMiddleware makes a request to a route with a large body limit hold an upload slot.
func newUploadMiddleware() fiber.Handler {
	limiter := ratelimit.NewUploadLimiter()
	return func(c *fiber.Ctx) error {
		if getBodyRule(c.Path()).maxByteCount == defaultBodyLimit {
			return c.Next()
		}
		return limiter.RunUpload(c.UserContext(), getActor(c.UserContext()).UserID, func() error {
			if err := c.Context().SetReadDeadline(time.Now().Add(uploadReadTimeout)); err != nil {
				return err
			}
			return c.Next()
		})
	}
}

// readUploadedFile returns the content of the multipart part named "file".
func readUploadedFile(body *multipart.Reader) ([]byte, error) {
	for {
		part, err := body.NextPart()
		if err != nil {
			return nil, apierror.New(openapi.ErrorCodeMalformedRequest, `multipart body has no part named "file"`)
		}
		if part.FormName() != "file" {
			continue
		}
		content, err := io.ReadAll(io.LimitReader(part, maxUploadBytes+1))
		if err != nil {
			return nil, apierror.New(openapi.ErrorCodeMalformedRequest, `multipart part "file" is incomplete`)
		}
		if len(content) > maxUploadBytes {
			return nil, apierror.New(openapi.ErrorCodeFileTooLarge, "file exceeds the limit of %d MB", maxUploadBytes>>20)
		}
		return content, nil
	}
}

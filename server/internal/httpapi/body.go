package httpapi

import (
	"encoding/json"
	"errors"
	"io"
	"strings"
	"unicode/utf8"

	"github.com/gofiber/fiber/v2"

	"ropeline/server/internal/apierror"
	"ropeline/server/internal/invitation"
	"ropeline/server/internal/openapi"
)

const (
	// defaultBodyLimit holds a /sync batch whose every field has its maximum length.
	defaultBodyLimit = 256 << 10
	importBodyLimit  = 6 << 20
	// uploadBodyLimit leaves room for multipart framing.
	uploadBodyLimit = maxUploadBytes + 1<<20
)

type bodyRule struct {
	mediaType    string
	maxByteCount int
}

func getBodyRule(path string) bodyRule {
	isEventPath := strings.HasPrefix(path, "/events/")
	switch {
	case strings.HasPrefix(path, invitation.PathPrefix):
		return bodyRule{fiber.MIMEApplicationForm, defaultBodyLimit}
	case isEventPath && (strings.HasSuffix(path, "/cover") || strings.HasSuffix(path, "/spreadsheets/parse")):
		return bodyRule{fiber.MIMEMultipartForm, uploadBodyLimit}
	case isEventPath && strings.HasSuffix(path, "/guest-imports"):
		return bodyRule{fiber.MIMEApplicationJSON, importBodyLimit}
	default:
		return bodyRule{fiber.MIMEApplicationJSON, defaultBodyLimit}
	}
}

// readBody buffers the body stream up to the route's limit. fasthttp applies no limit to a stream.
func readBody(c *fiber.Ctx) error {
	request := c.Request()
	if !request.IsBodyStream() {
		return c.Next()
	}
	limit, declaredLength := getBodyRule(c.Path()).maxByteCount, request.Header.ContentLength()
	if declaredLength > limit {
		return newBodyLimitError(limit)
	}
	content, err := io.ReadAll(io.LimitReader(request.BodyStream(), int64(limit)+1))
	if len(content) > limit {
		return newBodyLimitError(limit)
	}
	if err != nil || len(content) < declaredLength {
		// Devices retry a 408. Any other 4xx would reject their queued check-ins.
		return fiber.NewError(fiber.StatusRequestTimeout, "request body is incomplete")
	}
	request.SetBodyRaw(content)
	return c.Next()
}

func newBodyLimitError(limit int) error {
	return apierror.New(openapi.ErrorCodeRequestTooLarge, "request body exceeds the limit of %d bytes", limit)
}

// checkBodyFormat exists because Fiber inflates a compressed body without any limit, and
// decodes XML and forms on JSON routes.
func checkBodyFormat(c *fiber.Ctx) error {
	if len(c.Request().Header.PeekAll(fiber.HeaderContentEncoding)) > 0 {
		return apierror.New(openapi.ErrorCodeUnsupportedMediaType, "Content-Encoding is not supported on requests")
	}
	expectedType := getBodyRule(c.Path()).mediaType
	if len(c.Request().Body()) == 0 {
		// Clients give an empty body any type. A route that needs a body fails to decode it.
		c.Request().Header.SetContentType(expectedType)
		return c.Next()
	}
	if mediaType, _, _ := strings.Cut(c.Get(fiber.HeaderContentType), ";"); !strings.EqualFold(mediaType, expectedType) {
		return apierror.New(openapi.ErrorCodeUnsupportedMediaType, "Content-Type is %.64q, expected %s", mediaType, expectedType)
	}
	return c.Next()
}

// decodeJSON refuses invalid UTF-8, which encoding/json would replace with U+FFFD.
func decodeJSON(content []byte, target any) error {
	if !utf8.Valid(content) {
		return errors.New("request body is not valid UTF-8")
	}
	return json.Unmarshal(content, target)
}

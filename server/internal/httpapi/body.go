package httpapi

import (
	"encoding/json"
	"errors"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/gofiber/fiber/v2"
	"github.com/valyala/fasthttp"

	"ropeline/server/internal/apierror"
	"ropeline/server/internal/invitation"
	"ropeline/server/internal/openapi"
	"ropeline/server/internal/token"
)

const (
	// defaultBodyLimit holds a /sync batch whose every field has its maximum length.
	defaultBodyLimit = 256 << 10
	importBodyLimit  = 6 << 20
	// uploadBodyLimit leaves room for multipart framing.
	uploadBodyLimit = maxUploadBytes + 1<<20

	largeBodyReadTimeout = 5 * time.Minute
)

type bodyRule struct {
	mediaType    string
	maxByteCount int
}

func getBodyRule(path string) bodyRule {
	switch {
	case strings.HasPrefix(path, invitation.PathPrefix):
		return bodyRule{fiber.MIMEApplicationForm, defaultBodyLimit}
	case strings.HasSuffix(path, "/cover"), strings.HasSuffix(path, "/spreadsheets/parse"):
		return bodyRule{fiber.MIMEMultipartForm, uploadBodyLimit}
	case strings.HasSuffix(path, "/guest-imports"):
		return bodyRule{fiber.MIMEApplicationJSON, importBodyLimit}
	default:
		return bodyRule{fiber.MIMEApplicationJSON, defaultBodyLimit}
	}
}

// newBodyLimitHook raises the body limit for a valid token on a route that takes large bodies.
// Middleware cannot do this, because fasthttp buffers the whole body before any of it runs.
func newBodyLimitHook(tokens token.Signer) func(*fasthttp.RequestHeader) fasthttp.RequestConfig {
	return func(header *fasthttp.RequestHeader) fasthttp.RequestConfig {
		path, _, _ := strings.Cut(string(header.RequestURI()), "?")
		limit := getBodyRule(path).maxByteCount
		if limit == defaultBodyLimit {
			return fasthttp.RequestConfig{}
		}
		if _, err := verifyBearerToken(tokens, header); err != nil {
			return fasthttp.RequestConfig{}
		}
		return fasthttp.RequestConfig{MaxRequestBodySize: limit, ReadTimeout: largeBodyReadTimeout}
	}
}

// checkBodyFormat exists because Fiber inflates a compressed body without applying BodyLimit, and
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

package httpapi

import (
	"testing"
	"testing/synctest"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/valyala/fasthttp"

	"ropeline/server/internal/openapi"
)

// measureRouteTimeout returns the time that the route's handler has until its deadline.
func measureRouteTimeout(t *testing.T, method, path string) (timeout time.Duration) {
	recordTimeout := func(openapi.StrictHandlerFunc, string) openapi.StrictHandlerFunc {
		return func(c *fiber.Ctx, _ any) (any, error) {
			deadline, _ := c.UserContext().Deadline()
			timeout = time.Until(deadline)
			return nil, nil
		}
	}
	app := fiber.New()
	openapi.RegisterHandlers(app, openapi.NewStrictHandler(nil, []openapi.StrictMiddlewareFunc{recordTimeout, setRequestDeadline}))
	var request fasthttp.RequestCtx
	request.Request.Header.SetMethod(method)
	request.Request.SetRequestURI(path)
	serveRequest := app.Handler()
	synctest.Test(t, func(*testing.T) { serveRequest(&request) })
	return timeout
}

func TestOnlySpreadsheetRoutesHaveTheLongerTimeout(t *testing.T) {
	eventPath := "/events/" + uuid.NewString()

	assert.Equal(t, 2*time.Minute, measureRouteTimeout(t, fiber.MethodPost, eventPath+"/spreadsheets/parse"))
	assert.Equal(t, 2*time.Minute, measureRouteTimeout(t, fiber.MethodGet, eventPath+"/export?format=xlsx"))
	assert.Equal(t, 30*time.Second, measureRouteTimeout(t, fiber.MethodGet, eventPath+"/changes"))
}

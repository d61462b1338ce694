package httpapi

import (
	"bytes"
	"context"
	"net/netip"

	"github.com/gofiber/fiber/v2"

	"ropeline/server/internal/ratelimit"
)

type clientKey struct{}

// newClientMiddleware exists because Fiber's ProxyHeader reads the leftmost entry, which a client can set.
func newClientMiddleware(trustedProxies []netip.Prefix) fiber.Handler {
	return func(c *fiber.Ctx) error {
		peer, _ := netip.AddrFromSlice(c.Context().RemoteIP())
		forwardedFor := bytes.Join(c.Request().Header.PeekAll(fiber.HeaderXForwardedFor), []byte(","))
		client := ratelimit.ResolveClient(peer, string(forwardedFor), trustedProxies)
		c.SetUserContext(context.WithValue(c.UserContext(), clientKey{}, client))
		return c.Next()
	}
}

// getClient returns the caller's network on the /auth routes.
func getClient(ctx context.Context) netip.Prefix {
	client, _ := ctx.Value(clientKey{}).(netip.Prefix)
	return client
}

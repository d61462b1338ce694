package httpapi

import (
	"context"
	"slices"
	"strings"

	"github.com/gofiber/fiber/v2"

	"ropeline/server/internal/access"
	"ropeline/server/internal/ratelimit"
	"ropeline/server/internal/token"
)

type actorKey struct{}

var (
	publicPaths = []string{
		"/healthz", "/readyz", "/socket",
		"/auth/sign-up", "/auth/sign-in", "/auth/forgot-password", "/auth/reset-password",
	}
	publicPathPrefixes = []string{"/covers/", "/invitations/"}
)

// newAuthenticationMiddleware requires a bearer token on every path that is not listed as public,
// and limits the request rate of the token's user.
func newAuthenticationMiddleware(tokens token.Signer, userLimiter *ratelimit.UserLimiter) fiber.Handler {
	return func(c *fiber.Ctx) error {
		if isPublicPath(c.Path()) {
			return c.Next()
		}
		actor, _, err := tokens.VerifyToken(strings.TrimPrefix(c.Get(fiber.HeaderAuthorization), "Bearer "))
		if err != nil {
			return err
		}
		if err := userLimiter.ConsumeRequest(actor.UserID); err != nil {
			return err
		}
		c.SetUserContext(context.WithValue(c.UserContext(), actorKey{}, actor))
		return c.Next()
	}
}

func isPublicPath(path string) bool {
	return slices.Contains(publicPaths, path) ||
		slices.ContainsFunc(publicPathPrefixes, func(prefix string) bool { return strings.HasPrefix(path, prefix) })
}

// getActor returns the zero Actor on a public path, which the database refuses as unauthorized.
func getActor(ctx context.Context) access.Actor {
	actor, _ := ctx.Value(actorKey{}).(access.Actor)
	return actor
}

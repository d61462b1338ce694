package httpapi

import (
	"context"

	"github.com/gofiber/fiber/v2"

	"ropeline/server/internal/changefeed"
	"ropeline/server/internal/openapi"
)

// A smaller page, such as that of one check-in, fits one packet without compression.
const minCompressedPageBytes = 1200

type changesResponse changefeed.Page

func (r changesResponse) VisitGetChangesResponse(c *fiber.Ctx) error {
	content, err := changefeed.Page(r).EncodeJSON()
	if err != nil {
		return err
	}
	if len(content) < minCompressedPageBytes {
		c.Request().Header.Del(fiber.HeaderAcceptEncoding)
	}
	return c.Type("json").Send(content)
}

func (h *handlers) GetChanges(ctx context.Context, request openapi.GetChangesRequestObject) (openapi.GetChangesResponseObject, error) {
	page, err := h.changes.GetChanges(ctx, getActor(ctx), request.EventID, request.Params)
	return changesResponse(page), err
}

package httpapi

import (
	"context"

	"ropeline/server/internal/openapi"
)

func (h *handlers) CreateTier(ctx context.Context, request openapi.CreateTierRequestObject) (openapi.CreateTierResponseObject, error) {
	tier, err := h.events.CreateTier(ctx, getActor(ctx), request.EventID, *request.Body)
	return openapi.CreateTier201JSONResponse(tier), err
}

func (h *handlers) UpdateTier(ctx context.Context, request openapi.UpdateTierRequestObject) (openapi.UpdateTierResponseObject, error) {
	tier, err := h.events.UpdateTier(ctx, getActor(ctx), request.EventID, request.TierID, *request.Body)
	return openapi.UpdateTier200JSONResponse(tier), err
}

func (h *handlers) DeleteTier(ctx context.Context, request openapi.DeleteTierRequestObject) (openapi.DeleteTierResponseObject, error) {
	err := h.events.DeleteTier(ctx, getActor(ctx), request.EventID, request.TierID, request.Params.ReplacementID)
	return openapi.DeleteTier204Response{}, err
}

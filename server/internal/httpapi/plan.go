package httpapi

import (
	"context"

	"ropeline/server/internal/openapi"
)

func (h *handlers) GetPlan(ctx context.Context, request openapi.GetPlanRequestObject) (openapi.GetPlanResponseObject, error) {
	offer, err := h.plans.GetOffer(ctx, getActor(ctx), request.EventID)
	return openapi.GetPlan200JSONResponse(offer), err
}

func (h *handlers) RequestUpgrade(ctx context.Context, request openapi.RequestUpgradeRequestObject) (openapi.RequestUpgradeResponseObject, error) {
	offer, err := h.plans.RequestUpgrade(ctx, getActor(ctx), request.EventID)
	return openapi.RequestUpgrade200JSONResponse(offer), err
}

func (h *handlers) CancelUpgrade(ctx context.Context, request openapi.CancelUpgradeRequestObject) (openapi.CancelUpgradeResponseObject, error) {
	offer, err := h.plans.CancelUpgrade(ctx, getActor(ctx), request.EventID)
	return openapi.CancelUpgrade200JSONResponse(offer), err
}

func (h *handlers) RedeemReceipt(ctx context.Context, request openapi.RedeemReceiptRequestObject) (openapi.RedeemReceiptResponseObject, error) {
	offer, err := h.plans.RedeemReceipt(ctx, getActor(ctx), request.EventID, request.Body.Receipt)
	return openapi.RedeemReceipt200JSONResponse(offer), err
}

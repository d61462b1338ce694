package httpapi

import (
	"context"

	"ropeline/server/internal/openapi"
)

func (h *handlers) ListAlerts(ctx context.Context, request openapi.ListAlertsRequestObject) (openapi.ListAlertsResponseObject, error) {
	page, err := h.alerts.ListAlerts(ctx, getActor(ctx), request.Params.Before)
	return openapi.ListAlerts200JSONResponse(page), err
}

func (h *handlers) MarkAlertsRead(ctx context.Context, request openapi.MarkAlertsReadRequestObject) (openapi.MarkAlertsReadResponseObject, error) {
	return openapi.MarkAlertsRead204Response{}, h.alerts.MarkAlertsRead(ctx, getActor(ctx), request.Body.NewestAlertID)
}

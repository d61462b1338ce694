package httpapi

import (
	"context"

	"ropeline/server/internal/openapi"
)

func (h *handlers) ListEvents(ctx context.Context, _ openapi.ListEventsRequestObject) (openapi.ListEventsResponseObject, error) {
	summaries, err := h.events.ListEvents(ctx, getActor(ctx))
	return openapi.ListEvents200JSONResponse{Events: summaries}, err
}

func (h *handlers) CreateEvent(ctx context.Context, request openapi.CreateEventRequestObject) (openapi.CreateEventResponseObject, error) {
	event, err := h.events.CreateEvent(ctx, getActor(ctx), *request.Body)
	return openapi.CreateEvent201JSONResponse(event), err
}

func (h *handlers) GetEvent(ctx context.Context, request openapi.GetEventRequestObject) (openapi.GetEventResponseObject, error) {
	event, err := h.events.GetEvent(ctx, getActor(ctx), request.EventID)
	return openapi.GetEvent200JSONResponse(event), err
}

func (h *handlers) UpdateEvent(ctx context.Context, request openapi.UpdateEventRequestObject) (openapi.UpdateEventResponseObject, error) {
	event, err := h.events.UpdateEvent(ctx, getActor(ctx), request.EventID, *request.Body)
	return openapi.UpdateEvent200JSONResponse(event), err
}

func (h *handlers) DeleteEvent(ctx context.Context, request openapi.DeleteEventRequestObject) (openapi.DeleteEventResponseObject, error) {
	return openapi.DeleteEvent204Response{}, h.events.DeleteEvent(ctx, getActor(ctx), request.EventID)
}

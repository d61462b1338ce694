package httpapi

import (
	"context"

	"ropeline/server/internal/openapi"
)

func (h *handlers) CreateList(ctx context.Context, request openapi.CreateListRequestObject) (openapi.CreateListResponseObject, error) {
	list, err := h.events.CreateList(ctx, getActor(ctx), request.EventID, *request.Body)
	return openapi.CreateList201JSONResponse(list), err
}

func (h *handlers) UpdateList(ctx context.Context, request openapi.UpdateListRequestObject) (openapi.UpdateListResponseObject, error) {
	list, err := h.events.UpdateList(ctx, getActor(ctx), request.EventID, request.ListID, *request.Body)
	return openapi.UpdateList200JSONResponse(list), err
}

func (h *handlers) DeleteList(ctx context.Context, request openapi.DeleteListRequestObject) (openapi.DeleteListResponseObject, error) {
	err := h.events.DeleteList(ctx, getActor(ctx), request.EventID, request.ListID, request.Params.ReplacementID)
	return openapi.DeleteList204Response{}, err
}

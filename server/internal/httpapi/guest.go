package httpapi

import (
	"context"

	"ropeline/server/internal/openapi"
)

func (h *handlers) CreateGuest(ctx context.Context, request openapi.CreateGuestRequestObject) (openapi.CreateGuestResponseObject, error) {
	guest, err := h.guests.CreateGuest(ctx, getActor(ctx), request.EventID, *request.Body)
	return openapi.CreateGuest201JSONResponse(guest), err
}

func (h *handlers) GetGuest(ctx context.Context, request openapi.GetGuestRequestObject) (openapi.GetGuestResponseObject, error) {
	guest, err := h.guests.GetGuest(ctx, getActor(ctx), request.EventID, request.GuestID)
	return openapi.GetGuest200JSONResponse(guest), err
}

func (h *handlers) UpdateGuest(ctx context.Context, request openapi.UpdateGuestRequestObject) (openapi.UpdateGuestResponseObject, error) {
	guest, err := h.guests.UpdateGuest(ctx, getActor(ctx), request.EventID, request.GuestID, *request.Body)
	return openapi.UpdateGuest200JSONResponse(guest), err
}

func (h *handlers) DeleteGuest(ctx context.Context, request openapi.DeleteGuestRequestObject) (openapi.DeleteGuestResponseObject, error) {
	return openapi.DeleteGuest204Response{}, h.guests.DeleteGuest(ctx, getActor(ctx), request.EventID, request.GuestID)
}

func (h *handlers) CreateCheckIn(ctx context.Context, request openapi.CreateCheckInRequestObject) (openapi.CreateCheckInResponseObject, error) {
	guest, err := h.guests.CreateCheckIn(ctx, getActor(ctx), request.EventID, *request.Body)
	return openapi.CreateCheckIn201JSONResponse(guest), err
}

func (h *handlers) UndoCheckIn(ctx context.Context, request openapi.UndoCheckInRequestObject) (openapi.UndoCheckInResponseObject, error) {
	return openapi.UndoCheckIn204Response{}, h.guests.UndoCheckIn(ctx, getActor(ctx), request.EventID, request.CheckInID)
}

func (h *handlers) SyncOperations(ctx context.Context, request openapi.SyncOperationsRequestObject) (openapi.SyncOperationsResponseObject, error) {
	reply, err := h.guests.SyncOperations(ctx, getActor(ctx), *request.Body)
	return openapi.SyncOperations200JSONResponse(reply), err
}

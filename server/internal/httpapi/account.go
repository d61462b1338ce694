package httpapi

import (
	"context"

	"ropeline/server/internal/openapi"
)

func (h *handlers) SignUp(ctx context.Context, request openapi.SignUpRequestObject) (openapi.SignUpResponseObject, error) {
	session, err := h.accounts.SignUp(ctx, *request.Body)
	return openapi.SignUp201JSONResponse(session), err
}

func (h *handlers) SignIn(ctx context.Context, request openapi.SignInRequestObject) (openapi.SignInResponseObject, error) {
	session, err := h.accounts.SignIn(ctx, *request.Body)
	return openapi.SignIn200JSONResponse(session), err
}

func (h *handlers) GetProfile(ctx context.Context, _ openapi.GetProfileRequestObject) (openapi.GetProfileResponseObject, error) {
	profile, err := h.accounts.GetProfile(ctx, getActor(ctx))
	return openapi.GetProfile200JSONResponse(profile), err
}

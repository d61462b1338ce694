package httpapi

import (
	"context"

	"ropeline/server/internal/openapi"
)

func (h *handlers) SignUp(ctx context.Context, request openapi.SignUpRequestObject) (openapi.SignUpResponseObject, error) {
	session, err := h.accounts.SignUp(ctx, getClient(ctx), *request.Body)
	return openapi.SignUp201JSONResponse(session), err
}

func (h *handlers) SignIn(ctx context.Context, request openapi.SignInRequestObject) (openapi.SignInResponseObject, error) {
	session, err := h.accounts.SignIn(ctx, getClient(ctx), *request.Body)
	return openapi.SignIn200JSONResponse(session), err
}

func (h *handlers) RefreshSession(ctx context.Context, _ openapi.RefreshSessionRequestObject) (openapi.RefreshSessionResponseObject, error) {
	session, err := h.accounts.RefreshSession(ctx, getActor(ctx))
	return openapi.RefreshSession200JSONResponse(session), err
}

func (h *handlers) ChangePassword(ctx context.Context, request openapi.ChangePasswordRequestObject) (openapi.ChangePasswordResponseObject, error) {
	session, err := h.accounts.ChangePassword(ctx, getActor(ctx), *request.Body)
	return openapi.ChangePassword200JSONResponse(session), err
}

func (h *handlers) RequestPasswordReset(ctx context.Context, request openapi.RequestPasswordResetRequestObject) (openapi.RequestPasswordResetResponseObject, error) {
	return openapi.RequestPasswordReset204Response{}, h.accounts.RequestPasswordReset(ctx, getClient(ctx), *request.Body)
}

func (h *handlers) ResetPassword(ctx context.Context, request openapi.ResetPasswordRequestObject) (openapi.ResetPasswordResponseObject, error) {
	session, err := h.accounts.ResetPassword(ctx, getClient(ctx), *request.Body)
	return openapi.ResetPassword200JSONResponse(session), err
}

func (h *handlers) DeleteAccount(ctx context.Context, request openapi.DeleteAccountRequestObject) (openapi.DeleteAccountResponseObject, error) {
	return openapi.DeleteAccount204Response{}, h.accounts.DeleteAccount(ctx, getActor(ctx), request.Body.Password)
}

func (h *handlers) GetProfile(ctx context.Context, _ openapi.GetProfileRequestObject) (openapi.GetProfileResponseObject, error) {
	profile, err := h.accounts.GetProfile(ctx, getActor(ctx))
	return openapi.GetProfile200JSONResponse(profile), err
}

func (h *handlers) UpdateProfile(ctx context.Context, request openapi.UpdateProfileRequestObject) (openapi.UpdateProfileResponseObject, error) {
	profile, err := h.accounts.UpdateProfile(ctx, getActor(ctx), *request.Body)
	return openapi.UpdateProfile200JSONResponse(profile), err
}

package httpapi

import (
	"context"

	"shiftmark/server/internal/account"
	"shiftmark/server/internal/attempt"
	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/device"
	"shiftmark/server/internal/onetimecode"
	"shiftmark/server/internal/password"
)

type accountHandlers struct {
	accounts *account.Service
	devices  *device.Service
}

func newAccountHandlers(deps Dependencies) accountHandlers {
	codes := onetimecode.NewStore(deps.DB, deps.Clock, deps.Config.TokenSecret)
	limiter := attempt.NewLimiter(deps.DB, deps.Clock)
	return accountHandlers{
		accounts: &account.Service{
			DB: deps.DB, Auth: deps.Auth, Codes: codes, Limiter: limiter, Hashers: password.NewPool(deps.BcryptCost), Outbox: deps.Outbox,
		},
		devices: device.NewService(deps.DB, codes, limiter),
	}
}

func (h accountHandlers) Register(ctx context.Context, request RegisterRequestObject) (RegisterResponseObject, error) {
	session, err := h.accounts.Register(ctx, *request.Body, getClientAddress(ctx))
	return Register201JSONResponse(session), err
}

func (h accountHandlers) Login(ctx context.Context, request LoginRequestObject) (LoginResponseObject, error) {
	session, err := h.accounts.Login(ctx, *request.Body, getClientAddress(ctx))
	return Login200JSONResponse(session), err
}

func (h accountHandlers) Logout(ctx context.Context, _ LogoutRequestObject) (LogoutResponseObject, error) {
	return Logout204Response{}, h.accounts.Logout(ctx, auth.GetPrincipal(ctx))
}

func (h accountHandlers) RequestPasswordReset(
	ctx context.Context,
	request RequestPasswordResetRequestObject,
) (RequestPasswordResetResponseObject, error) {
	receipt, err := h.accounts.RequestPasswordReset(ctx, request.Body.Email, getClientAddress(ctx))
	return RequestPasswordReset202JSONResponse(receipt), err
}

func (h accountHandlers) ConfirmPasswordReset(
	ctx context.Context,
	request ConfirmPasswordResetRequestObject,
) (ConfirmPasswordResetResponseObject, error) {
	return ConfirmPasswordReset204Response{}, h.accounts.ConfirmPasswordReset(ctx, *request.Body, getClientAddress(ctx))
}

func (h accountHandlers) GetMe(ctx context.Context, _ GetMeRequestObject) (GetMeResponseObject, error) {
	me, err := h.accounts.GetMe(ctx, auth.GetPrincipal(ctx))
	return GetMe200JSONResponse(me), err
}

func (h accountHandlers) SetLanguage(ctx context.Context, request SetLanguageRequestObject) (SetLanguageResponseObject, error) {
	return SetLanguage204Response{}, h.accounts.SetLanguage(ctx, auth.GetPrincipal(ctx), request.Body.Language)
}

func (h accountHandlers) SetPushToken(ctx context.Context, request SetPushTokenRequestObject) (SetPushTokenResponseObject, error) {
	return SetPushToken204Response{}, h.accounts.SetPushToken(ctx, auth.GetPrincipal(ctx), request.Body.Token)
}

func (h accountHandlers) ChangePassword(ctx context.Context, request ChangePasswordRequestObject) (ChangePasswordResponseObject, error) {
	return ChangePassword204Response{}, h.accounts.ChangePassword(ctx, auth.GetPrincipal(ctx), *request.Body)
}

func (h accountHandlers) RequestDeletion(ctx context.Context, _ RequestDeletionRequestObject) (RequestDeletionResponseObject, error) {
	me, err := h.accounts.RequestDeletion(ctx, auth.GetPrincipal(ctx))
	return RequestDeletion200JSONResponse(me), err
}

func (h accountHandlers) WithdrawDeletionRequest(
	ctx context.Context,
	_ WithdrawDeletionRequestRequestObject,
) (WithdrawDeletionRequestResponseObject, error) {
	me, err := h.accounts.WithdrawDeletionRequest(ctx, auth.GetPrincipal(ctx))
	return WithdrawDeletionRequest200JSONResponse(me), err
}

func (h accountHandlers) RegisterFirstDevice(
	ctx context.Context,
	request RegisterFirstDeviceRequestObject,
) (RegisterFirstDeviceResponseObject, error) {
	principal := auth.GetPrincipal(ctx)
	if err := h.devices.RegisterFirst(ctx, principal, *request.Body); err != nil {
		return nil, err
	}
	me, err := h.accounts.GetMe(ctx, principal)
	return RegisterFirstDevice200JSONResponse(me), err
}

func (h accountHandlers) TransferDevice(ctx context.Context, request TransferDeviceRequestObject) (TransferDeviceResponseObject, error) {
	principal := auth.GetPrincipal(ctx)
	if err := h.devices.Transfer(ctx, principal, *request.Body); err != nil {
		return nil, err
	}
	me, err := h.accounts.GetMe(ctx, principal)
	return TransferDevice200JSONResponse(me), err
}

package auth

import (
	"context"

	"awning/internal/access"
	"awning/internal/api"
)

// Handler serves the /auth routes.
type Handler struct {
	Service *Service
}

func (h Handler) RequestSignInCode(ctx context.Context, request api.RequestSignInCodeRequestObject) (api.RequestSignInCodeResponseObject, error) {
	return api.RequestSignInCode204Response{}, h.Service.SendCode(ctx, request.Body.Email, access.GetRequest(ctx).ClientIP)
}

func (h Handler) VerifySignInCode(ctx context.Context, request api.VerifySignInCodeRequestObject) (api.VerifySignInCodeResponseObject, error) {
	token, err := h.Service.VerifyCode(ctx, request.Body.Email, request.Body.Code)
	return api.VerifySignInCode200JSONResponse{Token: token}, err
}

func (h Handler) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, h.Service.RevokeSession(ctx, access.GetPrincipal(ctx))
}

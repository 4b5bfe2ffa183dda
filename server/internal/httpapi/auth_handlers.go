package httpapi

import (
	"context"

	"snaglens/server/api"
	"snaglens/server/internal/apierror"
)

func (s *server) RequestSignIn(ctx context.Context, request api.RequestSignInRequestObject) (api.RequestSignInResponseObject, error) {
	return api.RequestSignIn204Response{}, s.Auth.RequestSignIn(ctx, request.Body.Email, getGinContext(ctx).ClientIP())
}

func (s *server) VerifySignIn(ctx context.Context, request api.VerifySignInRequestObject) (api.VerifySignInResponseObject, error) {
	var result api.SignInResult
	var err error
	switch body := request.Body; {
	case body.Token != nil:
		result, err = s.Auth.VerifyLink(ctx, *body.Token)
	case body.Email != nil && body.Code != nil:
		result, err = s.Auth.VerifyCode(ctx, *body.Email, *body.Code)
	default:
		err = apierror.InvalidRequest("Send either email and code, or token.")
	}
	return api.VerifySignIn200JSONResponse(result), err
}

func (s *server) RefreshSession(ctx context.Context, _ api.RefreshSessionRequestObject) (api.RefreshSessionResponseObject, error) {
	token, err := s.Auth.RefreshSession(ctx, getIdentity(ctx))
	return api.RefreshSession200JSONResponse{Token: token}, err
}

func (s *server) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, s.Auth.SignOut(ctx, getIdentity(ctx))
}

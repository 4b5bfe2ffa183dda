package httpapi

import (
	"context"

	"snaglens/server/api"
)

func (s *server) GetMe(ctx context.Context, _ api.GetMeRequestObject) (api.GetMeResponseObject, error) {
	me, err := s.Accounts.GetMe(ctx, getUserID(ctx))
	return api.GetMe200JSONResponse(me), err
}

func (s *server) UpdateMe(ctx context.Context, request api.UpdateMeRequestObject) (api.UpdateMeResponseObject, error) {
	user, err := s.Accounts.Update(ctx, getUserID(ctx), *request.Body)
	return api.UpdateMe200JSONResponse(user), err
}

func (s *server) DeleteMe(ctx context.Context, _ api.DeleteMeRequestObject) (api.DeleteMeResponseObject, error) {
	return api.DeleteMe204Response{}, s.Accounts.Delete(ctx, getUserID(ctx))
}

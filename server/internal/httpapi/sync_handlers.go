package httpapi

import (
	"context"

	"snaglens/server/api"
)

func (s *server) PullChanges(ctx context.Context, request api.PullChangesRequestObject) (api.PullChangesResponseObject, error) {
	page, err := s.Sync.Pull(ctx, getUserID(ctx), request.Params)
	return api.PullChanges200JSONResponse(page), err
}

func (s *server) PushOps(ctx context.Context, request api.PushOpsRequestObject) (api.PushOpsResponseObject, error) {
	results, err := s.Sync.Push(ctx, getUserID(ctx), *request.Body)
	return api.PushOps200JSONResponse{Results: results}, err
}

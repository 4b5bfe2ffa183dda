package httpapi

import (
	"context"

	"snaglens/server/api"
)

const serviceName = "snaglens"

func (s *server) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200JSONResponse{Service: serviceName, ServerTime: s.now().UTC()}, nil
}

func (s *server) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	err := s.Health.CheckReadiness(ctx)
	return api.GetReadiness200JSONResponse{Service: serviceName, ServerTime: s.now().UTC()}, err
}

package httpapi

import (
	"context"

	"snaglens/server/api"
	"snaglens/server/internal/changefeed"
)

// SubscribeToChanges returns no response object, because the upgrade takes over the connection.
func (s *server) SubscribeToChanges(ctx context.Context, _ api.SubscribeToChangesRequestObject) (api.SubscribeToChangesResponseObject, error) {
	c := getGinContext(ctx)
	identity, err := s.Auth.Authenticate(ctx, changefeed.GetOfferedToken(c.Request))
	if err != nil {
		return nil, err
	}
	return nil, s.Changes.ServeWebSocket(c.Writer, c.Request, identity.SessionID)
}

package httpapi

import (
	"context"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"snaglens/server/internal/apierror"
	"snaglens/server/internal/auth"
)

const identityKey = "identity"

func authenticateRequest(c *gin.Context, authService *auth.Service) error {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return apierror.ErrUnauthorised
	}
	identity, err := authService.Authenticate(c.Request.Context(), token)
	if err != nil {
		return err
	}
	c.Set(identityKey, identity)
	return nil
}

// getGinContext returns the Gin context that the generated server passes to a handler as ctx.
func getGinContext(ctx context.Context) *gin.Context {
	return ctx.Value(gin.ContextKey).(*gin.Context)
}

// getIdentity returns the caller. It panics on a route that the contract marks as public.
func getIdentity(ctx context.Context) auth.Identity {
	return getGinContext(ctx).MustGet(identityKey).(auth.Identity)
}

func getUserID(ctx context.Context) uuid.UUID {
	return getIdentity(ctx).UserID
}

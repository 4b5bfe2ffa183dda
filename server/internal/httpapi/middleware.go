package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"slices"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"snaglens/server/internal/apierror"
	"snaglens/server/internal/ratelimit"
)

const requestIDHeader = "X-Request-Id"

// logRequests logs the route pattern and never the URL, which can hold a token or a signature. The
// cause of a 4xx is left out too, because it can quote the request.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt := time.Now()
		requestID := uuid.NewString()
		c.Header(requestIDHeader, requestID)

		c.Next()

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("requestId", requestID),
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Int64("durationMs", time.Since(startedAt).Milliseconds()),
		}
		if lastError := c.Errors.Last(); lastError != nil {
			apiError := apierror.From(lastError.Err)
			attributes = append(attributes, slog.String("code", string(apiError.Code)))
			isClientConnected := c.Request.Context().Err() == nil
			if apiError.Status >= http.StatusInternalServerError && isClientConnected {
				level = slog.LevelError
				attributes = append(attributes, slog.String("error", lastError.Error()))
			}
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

// recoverPanics replaces gin.Recovery, which logs the request's URL and headers.
func recoverPanics(c *gin.Context) {
	defer func() {
		if recovered := recover(); recovered != nil {
			apierror.Abort(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
		}
	}()
	c.Next()
}

// setDefaultHeaders sets safe values. A handler replaces those that its content needs otherwise.
func setDefaultHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}

// allowOrigins adds CORS headers for the listed origins. Any other request passes without them: the
// browser then enforces the same-origin policy, and native clients that send an Origin still work.
func allowOrigins(origins []string) gin.HandlerFunc {
	addCORSHeaders := cors.New(cors.Config{
		AllowOriginFunc: func(string) bool { return true },
		AllowMethods:    []string{http.MethodGet, http.MethodPost, http.MethodPatch, http.MethodDelete},
		AllowHeaders:    []string{"Authorization", "Content-Type"},
		ExposeHeaders:   []string{"Retry-After", "Content-Disposition", "Date", requestIDHeader},
		MaxAge:          time.Hour,
	})
	return func(c *gin.Context) {
		if slices.Contains(origins, c.GetHeader("Origin")) {
			addCORSHeaders(c)
		}
	}
}

func limitRequestRate(buckets *ratelimit.Buckets, now func() time.Time) gin.HandlerFunc {
	return func(c *gin.Context) {
		if !buckets.Allow(ratelimit.GetNetworkKey(c.ClientIP()), now()) {
			apierror.Abort(c, apierror.RateLimited("Too many requests. Try again in a moment.", time.Second))
		}
	}
}

package httpapi

import (
	"compress/gzip"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzhttp"

	"snaglens/server/api"
	"snaglens/server/internal/apierror"
	"snaglens/server/internal/ratelimit"
)

// Options are the router's settings.
type Options struct {
	TrustedProxies []string
	CORSOrigins    []string
	// RequestRate is allowed to each client network, in this process.
	RequestRate ratelimit.Rate
	Now         func() time.Time
	Logger      *slog.Logger
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewHandler returns the handler of every route.
func NewHandler(services Services, options Options) (http.Handler, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	engine := gin.New()
	engine.ContextWithFallback = true
	engine.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := engine.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	engine.Use(
		logRequests(options.Logger),
		recoverPanics,
		setDefaultHeaders,
		allowOrigins(options.CORSOrigins),
		limitRequestRate(ratelimit.NewBuckets(options.RequestRate), options.Now),
		enforceContract(operations, services.Auth),
	)
	engine.NoRoute(func(c *gin.Context) { apierror.Abort(c, apierror.NotFound("There is no such route.")) })
	(&server{Services: services, now: options.Now}).registerRoutes(engine)
	return compressText(engine)
}

// compressText gzips by the response's Content-Type, at the fastest level. Images, PDFs and archives
// are compressed already.
func compressText(handler http.Handler) (http.Handler, error) {
	wrap, err := gzhttp.NewWrapper(
		gzhttp.CompressionLevel(gzip.BestSpeed),
		gzhttp.EnableZstd(false),
		gzhttp.ContentTypes([]string{"application/json", "text/html", "text/css", "text/javascript", "image/svg+xml"}),
	)
	if err != nil {
		return nil, fmt.Errorf("configure compression: %w", err)
	}
	return wrap(handler), nil
}

func registerContractRoutes(engine *gin.Engine, handlers api.StrictServerInterface) {
	strictHandler := api.NewStrictHandlerWithOptions(handlers, []api.StrictMiddlewareFunc{detachFromContextPool}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  abortUndecodableRequest,
		HandlerErrorFunc:         apierror.Abort,
		ResponseErrorHandlerFunc: apierror.Abort,
	})
	api.RegisterHandlersWithOptions(engine, strictHandler, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { abortUndecodableRequest(c, err) },
	})
}

func abortUndecodableRequest(c *gin.Context, err error) {
	apierror.Abort(c, apierror.InvalidRequest(err.Error()).WithCause(err))
}

// detachFromContextPool gives the handler a copy of the Gin context. Gin reuses the original for
// the next request, while goroutines of database/sql may still read it as their context.Context.
func detachFromContextPool(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		detached := c.Copy()
		detached.Writer = c.Writer
		return next(detached, request)
	}
}

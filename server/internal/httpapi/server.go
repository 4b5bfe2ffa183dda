// Package httpapi translates HTTP requests into calls to the subject packages.
package httpapi

import (
	"time"

	"github.com/gin-gonic/gin"

	"snaglens/server/api"
	"snaglens/server/internal/account"
	"snaglens/server/internal/auth"
	"snaglens/server/internal/changefeed"
	"snaglens/server/internal/health"
	"snaglens/server/internal/media"
	"snaglens/server/internal/organisation"
	"snaglens/server/internal/projectexport"
	"snaglens/server/internal/recordsync"
	"snaglens/server/internal/report"
	"snaglens/server/internal/share"
	"snaglens/server/internal/share/page"
)

// Services holds one field per subject.
type Services struct {
	Accounts      *account.Service
	Auth          *auth.Service
	Changes       *changefeed.Hub
	Exports       *projectexport.Service
	Health        *health.Service
	LinkPages     *page.Renderer
	Links         *share.Service
	Media         *media.Service
	Organisations *organisation.Service
	Reports       *report.Service
	Sync          *recordsync.Service
}

// server implements api.StrictServerInterface, with one *_handlers.go file per subject.
type server struct {
	api.StrictServerInterface
	Services
	now func() time.Time
}

// registerRoutes adds every route. A route outside the contract is public and is not validated.
func (s *server) registerRoutes(engine *gin.Engine) {
	engine.Use(s.resolveLink)
	registerContractRoutes(engine, s)
}

// Package httpapi translates HTTP requests into calls to the subject packages.
package httpapi

import (
	"time"

	"github.com/gin-gonic/gin"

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
	Services
	now func() time.Time
}

// registerRoutes adds the routes of the contract. Only those have a body limit, so add no other.
func (s *server) registerRoutes(engine *gin.Engine) {
	engine.Use(s.resolveLink, s.limitLinkTransfers())
	registerContractRoutes(engine, s)
}

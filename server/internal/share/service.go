// Package share serves what a link shows and records what its visitors send. Every read goes
// through the scope queries of Link, and every response is built from api.LinkView.
package share

import (
	"context"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"snaglens/server/internal/database"
	"snaglens/server/internal/media"
	"snaglens/server/internal/secrets"
)

// Dependencies are the inputs of a Service.
type Dependencies struct {
	DB            *gorm.DB
	Writer        *database.Writer
	Media         *media.Service
	Now           func() time.Time
	SecretKey     string
	ReportBuilder ReportBuilder
	// RequestCertificate is called after each new sign-off is committed.
	RequestCertificate func(ctx context.Context, orgID, signOffID uuid.UUID)
}

// Service holds the rules of share links.
type Service struct {
	db                 *gorm.DB
	writer             *database.Writer
	media              *media.Service
	now                func() time.Time
	imageKey           secrets.Key
	reportBuilder      ReportBuilder
	reportSlots        *semaphore.Weighted
	requestCertificate func(ctx context.Context, orgID, signOffID uuid.UUID)
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		db:                 dependencies.DB,
		writer:             dependencies.Writer,
		media:              dependencies.Media,
		now:                dependencies.Now,
		imageKey:           secrets.DeriveKey(dependencies.SecretKey, "link-image"),
		reportBuilder:      dependencies.ReportBuilder,
		reportSlots:        semaphore.NewWeighted(maxConcurrentReportCount),
		requestCertificate: dependencies.RequestCertificate,
	}
}

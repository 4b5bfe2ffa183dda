// Package recordsync applies the ops that devices push and serves the changes that they pull.
package recordsync

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"snaglens/server/api"
	"snaglens/server/internal/database"
)

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	DB     *gorm.DB
	Writer *database.Writer
	Now    func() time.Time
	Logger *slog.Logger
	// PublicURL is the origin of share link URLs, without a trailing slash.
	PublicURL string
	// RequestCertificate is called after each new sign-off is committed.
	RequestCertificate func(ctx context.Context, orgID, signOffID uuid.UUID)
}

// Service implements push and pull.
type Service struct {
	dependencies Dependencies
	schemas      openapi3.Schemas
}

// NewService returns a Service that validates op payloads against the embedded OpenAPI document.
func NewService(dependencies Dependencies) (*Service, error) {
	document, err := api.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load op payload schemas: %w", err)
	}
	return &Service{dependencies: dependencies, schemas: document.Components.Schemas}, nil
}

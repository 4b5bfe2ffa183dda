// Package auth signs users in with a mailed code or link and manages their sessions.
package auth

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"snaglens/server/internal/database"
	"snaglens/server/internal/mail"
	"snaglens/server/internal/model"
	"snaglens/server/internal/ratelimit"
	"snaglens/server/internal/secrets"
)

// signInCodeRetention covers the longest rate limit window, which counts these rows.
const signInCodeRetention = 24 * time.Hour

// Limits bounds how many sign-in mails may be requested.
type Limits struct {
	PerAddress      ratelimit.Window
	PerAddressDaily ratelimit.Window
	PerNetwork      ratelimit.Window
}

// DefaultLimits returns the production limits. PerNetwork lets a whole site sign in from one IP.
func DefaultLimits() Limits {
	return Limits{
		PerAddress:      ratelimit.Window{MaxCount: 5, Duration: 15 * time.Minute},
		PerAddressDaily: ratelimit.Window{MaxCount: 20, Duration: signInCodeRetention},
		PerNetwork:      ratelimit.Window{MaxCount: 500, Duration: time.Hour},
	}
}

// Dependencies are the inputs of NewService.
type Dependencies struct {
	DB        *gorm.DB
	Writer    *database.Writer
	Mailer    mail.Sender
	Now       func() time.Time
	SecretKey string
	PublicURL string
	Limits    Limits
}

// Service implements sign-in and sessions.
type Service struct {
	db        *gorm.DB
	writer    *database.Writer
	mailer    mail.Sender
	now       func() time.Time
	publicURL string
	limits    Limits
	codeKey   secrets.Key
	jwtKey    secrets.Key
}

// NewService returns a Service.
func NewService(deps Dependencies) *Service {
	return &Service{
		db:        deps.DB,
		writer:    deps.Writer,
		mailer:    deps.Mailer,
		now:       deps.Now,
		publicURL: deps.PublicURL,
		limits:    deps.Limits,
		codeKey:   secrets.DeriveKey(deps.SecretKey, "sign-in-code"),
		jwtKey:    secrets.DeriveKey(deps.SecretKey, "session-jwt"),
	}
}

// PurgeExpired deletes expired sessions and the sign-in codes that no rate limit counts any more.
func (s *Service) PurgeExpired(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	if err := db.Delete(&model.Session{}, "expires_at <= ?", s.now()).Error; err != nil {
		return fmt.Errorf("purge sessions: %w", err)
	}
	if err := db.Delete(&model.SignInCode{}, "created_at <= ?", s.now().Add(-signInCodeRetention)).Error; err != nil {
		return fmt.Errorf("purge sign-in codes: %w", err)
	}
	return nil
}

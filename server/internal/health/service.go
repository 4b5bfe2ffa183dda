// Package health checks the dependencies without which the server cannot serve requests.
package health

import (
	"context"
	"errors"
	"net/http"
	"os"
	"time"

	"gorm.io/gorm"

	"snaglens/server/api"
	"snaglens/server/internal/apierror"
)

const databaseTimeout = 3 * time.Second

// Service checks readiness. Redis and SMTP are left out, because sync and links work without them.
type Service struct {
	db       *gorm.DB
	mediaDir string
}

// NewService returns a Service.
func NewService(db *gorm.DB, mediaDir string) *Service {
	return &Service{db: db, mediaDir: mediaDir}
}

// CheckReadiness returns a 503 that names the first unusable dependency.
func (s *Service) CheckReadiness(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, databaseTimeout)
	defer cancel()
	if err := s.db.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return newUnavailableError("PostgreSQL is unreachable.", err)
	}
	if err := writeProbeFile(s.mediaDir); err != nil {
		return newUnavailableError("The media directory is not writable.", err)
	}
	return nil
}

func writeProbeFile(directory string) error {
	file, err := os.CreateTemp(directory, ".readiness-*")
	if err != nil {
		return err
	}
	_, err = file.WriteString("ok")
	return errors.Join(err, file.Close(), os.Remove(file.Name()))
}

func newUnavailableError(message string, cause error) error {
	return apierror.New(http.StatusServiceUnavailable, api.ErrorCodeUnavailable, message).WithCause(cause)
}

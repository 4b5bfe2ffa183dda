// Package organisation manages organisations, their members and their invitations.
package organisation

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"snaglens/server/api"
	"snaglens/server/internal/database"
	"snaglens/server/internal/mail"
	"snaglens/server/internal/policy"
)

// Notifier announces the changes that database.Writer does not: a rename or a new logo, which writes
// no synced row, and a removal, whose subject is no longer a member.
type Notifier interface {
	NotifyChange(orgID uuid.UUID)
	NotifyUser(orgID, userID uuid.UUID)
}

// TaskQueue submits background tasks.
type TaskQueue interface {
	Enqueue(ctx context.Context, taskType, payload string)
}

// Dependencies are the inputs of NewService.
type Dependencies struct {
	DB       *gorm.DB
	Writer   *database.Writer
	Notifier Notifier
	Queue    TaskQueue
	Mailer   mail.Sender
	Now      func() time.Time
}

// Service implements the organisation, member and invitation routes.
type Service struct {
	db       *gorm.DB
	writer   *database.Writer
	notifier Notifier
	queue    TaskQueue
	mailer   mail.Sender
	now      func() time.Time
}

// NewService returns a Service.
func NewService(deps Dependencies) *Service {
	return &Service{db: deps.DB, writer: deps.Writer, notifier: deps.Notifier, queue: deps.Queue, mailer: deps.Mailer, now: deps.Now}
}

func (s *Service) writeAsOwner(ctx context.Context, orgID, userID uuid.UUID, write func(tx *database.OrgTx) error) error {
	return s.writer.WriteAsMember(ctx, orgID, userID, func(tx *database.OrgTx, role api.Role) error {
		if err := authoriseManagement(role); err != nil {
			return err
		}
		return write(tx)
	})
}

func authoriseManagement(role api.Role) error {
	return policy.Authorise(policy.Request{Role: role, Action: policy.ManageOrganisation})
}

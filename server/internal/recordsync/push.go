package recordsync

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"snaglens/server/api"
	"snaglens/server/internal/apierror"
	"snaglens/server/internal/database"
)

// Push applies the ops in order and returns one result per op. It returns apierror.ErrNotMember
// unless userID is an active member of the organisation.
func (s *Service) Push(ctx context.Context, userID uuid.UUID, request api.PushRequest) ([]api.OpResult, error) {
	ops := make([]*op, len(request.Ops))
	for index, syncOp := range request.Ops {
		ops[index] = parseOp(syncOp, s.schemas)
	}

	results, err := s.applyBatch(ctx, request.OrgID, userID, ops)
	if isServerFault(ctx, err) {
		s.dependencies.Logger.WarnContext(ctx, "batch failed; applying its ops singly", "opCount", len(ops), "error", err)
		results, err = s.applySingly(ctx, request.OrgID, userID, ops)
	}
	if err != nil {
		return nil, err
	}
	for _, skippedOp := range ops[len(results.items):] {
		results.items = append(results.items, api.OpResult{OpID: skippedOp.ID, Status: api.OpStatusSkipped})
	}
	return results.items, nil
}

// opResults holds the results of a prefix of a request's ops.
type opResults struct {
	items []api.OpResult
	// isHalted reports that later ops may depend on the last one, which failed, and must be skipped.
	isHalted bool
}

// applyBatch applies ops in one transaction.
func (s *Service) applyBatch(ctx context.Context, orgID, userID uuid.UUID, ops []*op) (opResults, error) {
	var results opResults
	var signOffIDs []uuid.UUID
	err := s.dependencies.Writer.WriteAsMember(ctx, orgID, userID, func(tx *database.OrgTx, role api.Role) error {
		b := newBatch(tx, userID, role, newPresenter(role, s.dependencies.PublicURL))
		if err := b.load(ops); err != nil {
			return err
		}
		var err error
		if results, err = b.applyOps(ops); err != nil {
			return err
		}
		signOffIDs = b.newSignOffIDs
		return b.save()
	})
	if err != nil {
		return opResults{}, err
	}
	for _, signOffID := range signOffIDs {
		s.dependencies.RequestCertificate(ctx, orgID, signOffID)
	}
	return results, nil
}

// applySingly applies each op in its own transaction, so that a faulty op cannot fail those
// before it.
func (s *Service) applySingly(ctx context.Context, orgID, userID uuid.UUID, ops []*op) (opResults, error) {
	results := opResults{items: make([]api.OpResult, 0, len(ops))}
	for index := 0; index < len(ops) && !results.isHalted; index++ {
		single, err := s.applyBatch(ctx, orgID, userID, ops[index:index+1])
		if isServerFault(ctx, err) {
			s.dependencies.Logger.ErrorContext(ctx, "op failed", "opId", ops[index].ID, "entity", ops[index].Entity, "error", err)
			result := api.OpResult{OpID: ops[index].ID, Status: api.OpStatusError, Message: new("The server could not save this change.")}
			single = opResults{items: []api.OpResult{result}, isHalted: true}
		} else if err != nil {
			return opResults{}, err
		}
		results = opResults{items: append(results.items, single.items...), isHalted: single.isHalted}
	}
	return results, nil
}

func isServerFault(ctx context.Context, err error) bool {
	return err != nil && ctx.Err() == nil && !errors.Is(err, apierror.ErrNotMember)
}

// Package correction implements requests to change a person's time, and administrators' decisions and direct changes.
package correction

import (
	"context"
	"errors"
	"reflect"
	"strings"

	"gorm.io/gorm"

	"shiftmark/server/api"
	"shiftmark/server/internal/apperror"
	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/clock"
	"shiftmark/server/internal/database"
	"shiftmark/server/internal/event"
	"shiftmark/server/internal/ledger"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/paging"
	"shiftmark/server/internal/record"
)

const maxOpenRequestCount = 50

// Service implements the operations on corrections.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *gorm.DB, timeSource clock.Clock) *Service {
	return &Service{db: db, clock: timeSource}
}

// Preview returns the days that changes would alter, before and after.
func (s *Service) Preview(
	ctx context.Context,
	principal auth.Principal,
	userID *string,
	changes []api.Change,
) (api.CorrectionPreview, error) {
	db := s.db.WithContext(ctx)
	subjectID, err := auth.ResolveUserID(db, principal, userID)
	if err != nil {
		return api.CorrectionPreview{}, err
	}
	result, err := s.newEditor(principal, subjectID, nil).simulateChanges(db, changes)
	return api.CorrectionPreview{Days: result.days}, err
}

// Request stores a request about the caller's own time, if its changes can be applied now.
func (s *Service) Request(ctx context.Context, principal auth.Principal, request api.CorrectionRequest) (api.Correction, error) {
	draft := model.Correction{ID: request.ID, UserID: principal.UserID, Reason: request.Reason}
	return s.createOnce(ctx, principal, draft, request.Changes, func(tx *gorm.DB, row *model.Correction) error {
		if err := checkOpenRequestCount(tx, principal.UserID); err != nil {
			return err
		}
		result, err := s.newEditor(principal, principal.UserID, nil).simulateChanges(tx, request.Changes)
		if err != nil {
			return err
		}
		row.Status, row.Changes, row.WorkDate = api.CorrectionStatusOpen, result.summaries, result.workDate
		return event.PublishToAdmins(tx, principal.OrgID, api.EventTypeTimeChanged)
	})
}

// Apply changes a person's time, without a request or instead of the one that input.ReplacesID names.
func (s *Service) Apply(ctx context.Context, admin auth.Principal, userID string, input api.DirectCorrection) (api.Correction, error) {
	if _, err := auth.FindAccessibleUser(s.db.WithContext(ctx), admin, userID); err != nil {
		return api.Correction{}, err
	}
	if input.ReplacesID != nil {
		return s.amendRequest(ctx, admin, userID, input)
	}
	draft := model.Correction{ID: input.ID, UserID: userID, Reason: input.Reason, IsDirect: true}
	return s.createOnce(ctx, admin, draft, input.Changes, func(tx *gorm.DB, row *model.Correction) error {
		if err := record.LockTimeForAdmin(tx, admin, userID); err != nil {
			return err
		}
		result, err := s.newEditor(admin, userID, &row.Reason).applyAudited(tx, input.Changes, api.AuditActionCorrectionApplied)
		if err != nil {
			return err
		}
		row.Status, row.Changes, row.WorkDate = api.CorrectionStatusApproved, result.summaries, result.workDate
		row.DecidedBy, row.DecidedAt = &admin.UserID, &row.CreatedAt
		return nil
	})
}

// createOnce stores row after populateRow has filled it in, or returns the stored correction if this is a retry.
func (s *Service) createOnce(ctx context.Context, principal auth.Principal, row model.Correction, changes []api.Change,
	populateRow func(*gorm.DB, *model.Correction) error,
) (api.Correction, error) {
	row.OrgID, row.Reason, row.CreatedAt = principal.OrgID, strings.TrimSpace(row.Reason), s.clock.Now()
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := ledger.LockUser(tx, row.UserID); err != nil {
			return err
		}
		var stored model.Correction
		err := tx.Where("id = ? AND user_id = ?", row.ID, row.UserID).Take(&stored).Error
		if err == nil && (stored.IsDirect != row.IsDirect || !hasChanges(stored, changes)) {
			return newIDConflictError(row.ID)
		}
		if !errors.Is(err, gorm.ErrRecordNotFound) {
			return err
		}
		if err := populateRow(tx, &row); err != nil {
			return err
		}
		return tx.Create(&row).Error
	})
	if database.IsUniqueViolation(err, "corrections_pkey") {
		return api.Correction{}, newIDConflictError(row.ID)
	}
	if err != nil {
		return api.Correction{}, err
	}
	return s.Get(ctx, principal, row.ID)
}

func (s *Service) newEditor(actor auth.Principal, userID string, note *string) editor {
	return editor{
		orgID:    actor.OrgID,
		userID:   userID,
		approval: record.Approval{AdminID: actor.UserID, DecidedAt: s.clock.Now(), Note: note},
	}
}

func checkOpenRequestCount(tx *gorm.DB, userID string) error {
	var openCount int64
	if err := tx.Model(&model.Correction{}).Where("user_id = ? AND status = 'open'", userID).Count(&openCount).Error; err != nil {
		return err
	}
	if openCount >= maxOpenRequestCount {
		return apperror.New(api.ErrorCodeLimitReached, "a person can have at most %d open requests", maxOpenRequestCount)
	}
	return nil
}

func listChanges(row model.Correction) []api.Change {
	return paging.MapRows(row.Changes, func(summary api.ChangeSummary) api.Change { return summary.Change })
}

func hasChanges(row model.Correction, changes []api.Change) bool {
	return reflect.DeepEqual(listChanges(row), changes)
}

func newIDConflictError(id string) error {
	return apperror.New(api.ErrorCodeRecordConflict, "correction %s is stored with other changes or for another user", id).WithField("id")
}

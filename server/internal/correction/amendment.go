package correction

import (
	"context"
	"strings"

	"gorm.io/gorm"

	"shiftmark/server/api"
	"shiftmark/server/internal/apperror"
	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/event"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/record"
)

// amendRequest approves the request input.ReplacesID with input.Changes instead of the changes that it asked for.
func (s *Service) amendRequest(
	ctx context.Context,
	admin auth.Principal,
	userID string,
	input api.DirectCorrection,
) (api.Correction, error) {
	id, note := *input.ReplacesID, strings.TrimSpace(input.Reason)
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := record.LockTimeForAdmin(tx, admin, userID); err != nil {
			return err
		}
		var request model.Correction
		if err := tx.Where("id = ? AND user_id = ?", id, userID).Take(&request).Error; err != nil {
			return apperror.ConvertNotFound(err, "correction")
		}
		if isRetry := request.RequestedChanges != nil && *request.DecidedBy == admin.UserID && hasChanges(request, input.Changes); isRetry {
			return nil
		}
		err := closeRequest(tx, id, model.Correction{
			Status: api.CorrectionStatusApproved, DecidedBy: &admin.UserID, DecidedAt: new(s.clock.Now()), Note: &note,
			RequestedChanges: request.Changes,
		})
		if err != nil {
			return err
		}
		result, err := s.newEditor(admin, userID, &note).applyAudited(tx, input.Changes, api.AuditActionCorrectionApproved)
		if err != nil {
			return err
		}
		if err := tx.Updates(&model.Correction{ID: id, Changes: result.summaries, WorkDate: result.workDate}).Error; err != nil {
			return err
		}
		return event.PublishToUsers(tx, api.EventTypeCorrectionDecided, userID)
	})
	if err != nil {
		return api.Correction{}, err
	}
	return s.Get(ctx, admin, id)
}

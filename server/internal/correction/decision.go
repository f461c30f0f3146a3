package correction

import (
	"context"

	"gorm.io/gorm"

	"shiftmark/server/api"
	"shiftmark/server/internal/apperror"
	"shiftmark/server/internal/audit"
	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/event"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/record"
)

// Decide approves a request, which applies its changes, or declines it.
func (s *Service) Decide(ctx context.Context, admin auth.Principal, id string, decision api.CorrectionDecision) (api.Correction, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		request, err := findCorrection(tx, admin, id)
		if err != nil {
			return err
		}
		if err := record.LockTimeForAdmin(tx, admin, request.UserID); err != nil {
			return err
		}
		applyDecision, status := s.approveRequest, api.CorrectionStatusApproved
		if decision.Decision == api.DecisionReject {
			applyDecision, status = declineRequest, api.CorrectionStatusDeclined
		}
		columns := model.Correction{Status: status, DecidedBy: &admin.UserID, DecidedAt: new(s.clock.Now()), Note: decision.Note}
		if err := closeRequest(tx, id, columns); err != nil {
			return err
		}
		if err := applyDecision(tx, admin, request.Correction, decision.Note); err != nil {
			return err
		}
		return event.PublishToUsers(tx, api.EventTypeCorrectionDecided, request.UserID)
	})
	if err != nil {
		return api.Correction{}, err
	}
	return s.Get(ctx, admin, id)
}

// Withdraw closes the caller's own open request.
func (s *Service) Withdraw(ctx context.Context, principal auth.Principal, id string) (api.Correction, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		request, err := findCorrection(tx, principal, id)
		if err != nil {
			return err
		}
		if request.UserID != principal.UserID {
			return apperror.New(api.ErrorCodeForbidden, "only its author can withdraw a request")
		}
		if err := closeRequest(tx, id, model.Correction{Status: api.CorrectionStatusWithdrawn, DecidedAt: new(s.clock.Now())}); err != nil {
			return err
		}
		return event.PublishToAdmins(tx, principal.OrgID, api.EventTypeTimeChanged)
	})
	if err != nil {
		return api.Correction{}, err
	}
	return s.Get(ctx, principal, id)
}

// closeRequest writes the non-zero fields of columns to an open request. Of concurrent callers, all but one get
// already_decided.
func closeRequest(tx *gorm.DB, id string, columns model.Correction) error {
	result := tx.Model(&model.Correction{}).Where("id = ? AND status = 'open'", id).Updates(columns)
	if result.Error == nil && result.RowsAffected == 0 {
		return apperror.New(api.ErrorCodeAlreadyDecided, "correction %s is not open", id)
	}
	return result.Error
}

func (s *Service) approveRequest(tx *gorm.DB, admin auth.Principal, request model.Correction, note *string) error {
	if note == nil || *note == "" {
		note = &request.Reason
	}
	_, err := s.newEditor(admin, request.UserID, note).applyAudited(tx, listChanges(request), api.AuditActionCorrectionApproved)
	return err
}

func declineRequest(tx *gorm.DB, admin auth.Principal, request model.Correction, note *string) error {
	var recordIDs []string
	for _, change := range listChanges(request) {
		if change.RecordID != nil {
			recordIDs = append(recordIDs, *change.RecordID)
		}
	}
	rows, err := loadRecords(tx, request.UserID, recordIDs)
	if err != nil {
		return err
	}
	entry := audit.NewEntry(admin, api.AuditActionCorrectionDeclined)
	entry.SubjectID, entry.Note = request.UserID, note
	return record.AuditAndPublish(tx, entry, rows, rows)
}

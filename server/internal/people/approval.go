package people

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"shiftmark/server/api"
	"shiftmark/server/internal/audit"
	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/database"
	"shiftmark/server/internal/event"
	"shiftmark/server/internal/mail"
	"shiftmark/server/internal/mailtext"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/organisation"
	"shiftmark/server/internal/paging"
)

type approvalOutcome struct {
	status    api.UserStatus
	action    api.AuditAction
	eventType api.EventType
}

var outcomesByDecision = map[api.Decision]approvalOutcome{
	api.DecisionAccept: {api.UserStatusActive, api.AuditActionRegistrationApproved, api.EventTypeApproved},
	api.DecisionReject: {api.UserStatusRejected, api.AuditActionRegistrationRejected, api.EventTypeAccountChanged},
}

// Incrementing record_version is ledger.LockUser for all of them in one statement.
const decideRegistrationsStatement = `
	UPDATE users SET status = ?, record_version = record_version + 1
	WHERE org_id = ? AND id = ANY(?::text[]) AND status = 'pending'
	RETURNING *`

// DecideApprovals approves or rejects those of the named users who are still pending, and returns their ids.
func (s *Service) DecideApprovals(ctx context.Context, principal auth.Principal, request api.ApprovalDecision) (api.ApprovalResult, error) {
	outcome := outcomesByDecision[request.Decision]
	var result api.ApprovalResult
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		employer, err := organisation.Lock(tx, principal.OrgID)
		if err != nil {
			return err
		}
		var users []model.User
		err = tx.Raw(decideRegistrationsStatement, outcome.status, employer.ID, database.Array[string](request.UserIds)).Scan(&users).Error
		if err != nil {
			return fmt.Errorf("decide registrations: %w", err)
		}
		result.DecidedIds = paging.MapRows(users, func(user model.User) string { return user.ID })
		if len(users) == 0 {
			return nil
		}

		entries := paging.MapRows(users, func(user model.User) audit.Entry {
			pendingUser := user
			pendingUser.Status = api.UserStatusPending
			return buildAuditEntry(principal, outcome.action, pendingUser, user, nil)
		})
		if err := audit.Append(tx, entries...); err != nil {
			return err
		}
		if request.Decision == api.DecisionAccept {
			if err := s.mailApprovals(tx, employer.Name, users); err != nil {
				return err
			}
		}
		return event.PublishAccountChange(tx, employer.ID, outcome.eventType, result.DecidedIds...)
	})
	return result, err
}

// mailApprovals complements the event, which cannot reach an app that is closed.
func (s *Service) mailApprovals(tx *gorm.DB, orgName string, users []model.User) error {
	messages := make([]mail.Message, len(users))
	for index, user := range users {
		text, err := mailtext.RenderApproval(user.Language, user.FullName, orgName)
		if err != nil {
			return err
		}
		messages[index] = mail.Message{To: *user.Email, Subject: text.Subject, Body: text.Body}
	}
	return s.outbox.Enqueue(tx, messages...)
}

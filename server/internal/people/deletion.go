package people

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"shiftmark/server/api"
	"shiftmark/server/internal/apperror"
	"shiftmark/server/internal/audit"
	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/event"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/organisation"
)

// erasureStatements remove everything but the name, the employee number and the times, which an employer must keep.
// Open correction requests stay too, because they can change the person's last pay. Sessions precede the devices
// that they refer to.
var erasureStatements = []string{
	`DELETE FROM sessions WHERE user_id = @userID`,
	`DELETE FROM devices WHERE user_id = @userID`,
	`DELETE FROM one_time_codes WHERE user_id = @userID`,
	`DELETE FROM outbox_messages WHERE recipient = @email`,
	`DELETE FROM roster_entries WHERE org_id = @orgID AND (email = @email OR (employee_no = @employeeNo AND sort_name = @sortName))`,
	`UPDATE records SET claimed_device_id = NULL, lat = NULL, lng = NULL, signature = NULL WHERE user_id = @userID`,
	`UPDATE users
	SET status = 'deleted', role = 'employee', email = NULL, password_hash = NULL, deletion_requested_at = NULL, deleted_at = @now
	WHERE id = @userID`,
}

// DecideDeletion completes or declines a person's request to delete their account. A disabled or rejected person cannot
// make that request, so their account can be deleted without one.
func (s *Service) DecideDeletion(
	ctx context.Context, principal auth.Principal, userID string, request api.DeletionDecision,
) (api.PersonDetail, error) {
	return s.changePerson(ctx, principal, userID, func(tx *gorm.DB, user model.User) error {
		isAccepted := request.Decision == api.DecisionAccept
		isBlocked := user.Status == api.UserStatusDisabled || user.Status == api.UserStatusRejected
		if user.DeletionRequestedAt == nil && (!isAccepted || !isBlocked) {
			return apperror.New(api.ErrorCodeAlreadyDecided, "the person has no open deletion request")
		}
		decide := declineDeletion
		if isAccepted {
			decide = completeDeletion
		}
		if err := decide(tx, principal, user, request.Note); err != nil {
			return err
		}
		return event.PublishAccountChange(tx, user.OrgID, api.EventTypeAccountChanged, user.ID)
	})
}

func declineDeletion(tx *gorm.DB, principal auth.Principal, user model.User, note *string) error {
	if err := tx.Exec("UPDATE users SET deletion_requested_at = NULL WHERE id = ?", user.ID).Error; err != nil {
		return fmt.Errorf("clear deletion request: %w", err)
	}
	return audit.Append(tx, buildAuditEntry(principal, api.AuditActionDeletionDeclined, user, user, note))
}

func completeDeletion(tx *gorm.DB, principal auth.Principal, user model.User, note *string) error {
	if err := organisation.RefuseLastAdmin(tx, user); err != nil {
		return err
	}
	arguments := map[string]any{
		"userID": user.ID, "orgID": user.OrgID, "email": user.Email, "employeeNo": user.EmployeeNo, "sortName": user.SortName,
		"now": tx.NowFunc(),
	}
	for _, statement := range erasureStatements {
		if err := tx.Exec(statement, arguments).Error; err != nil {
			return fmt.Errorf("erase account: %w", err)
		}
	}
	deletedUser := user
	deletedUser.Status, deletedUser.Role = api.UserStatusDeleted, api.RoleEmployee
	return audit.Append(tx, buildAuditEntry(principal, api.AuditActionDeletionCompleted, user, deletedUser, note))
}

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
	"shiftmark/server/internal/search"
	"shiftmark/server/internal/textinput"
)

// Update changes a person's name, employee number, role or status.
func (s *Service) Update(ctx context.Context, principal auth.Principal, userID string, update api.PersonUpdate) (api.PersonDetail, error) {
	return s.changePerson(ctx, principal, userID, func(tx *gorm.DB, before model.User) error {
		after, err := applyUpdate(before, update)
		if err != nil {
			return err
		}
		if err := validateTransition(before, after); err != nil {
			return err
		}
		if after == before {
			return nil
		}
		if after.Role != api.RoleAdmin || after.Status != api.UserStatusActive {
			if err := organisation.RefuseLastAdmin(tx, before); err != nil {
				return err
			}
		}
		err = tx.Model(&after).Select("full_name", "sort_name", "employee_no", "role", "status").Updates(&after).Error
		if err != nil {
			return fmt.Errorf("update person: %w", err)
		}
		if err := audit.Append(tx, buildAuditEntry(principal, api.AuditActionPersonUpdated, before, after, update.Note)); err != nil {
			return err
		}
		return event.PublishAccountChange(tx, before.OrgID, api.EventTypeAccountChanged, before.ID)
	})
}

func applyUpdate(user model.User, update api.PersonUpdate) (model.User, error) {
	var err error
	if update.FullName != nil {
		if user.FullName, err = textinput.ParseLine("fullName", *update.FullName); err != nil {
			return user, err
		}
		user.SortName = search.Fold(user.FullName)
	}
	if update.EmployeeNo != nil {
		if user.EmployeeNo, err = textinput.ParseLine("employeeNo", *update.EmployeeNo); err != nil {
			return user, err
		}
	}
	if update.Role != nil {
		user.Role = *update.Role
	}
	if update.Status != nil {
		user.Status = api.UserStatus(*update.Status)
	}
	return user, nil
}

// validateTransition lets a rejected person become active: their e-mail address is taken, so they cannot register
// again after a mistaken rejection.
func validateTransition(before, after model.User) error {
	switch {
	case before.Status == api.UserStatusDeleted:
		return apperror.New(api.ErrorCodeInvalidState, "a deleted person cannot be changed")
	case before.Status == api.UserStatusPending && after.Status != before.Status:
		return apperror.New(api.ErrorCodeInvalidState, "a pending registration must be approved or rejected").WithField("status")
	case before.Status == api.UserStatusRejected && after.Status == api.UserStatusDisabled:
		return apperror.New(api.ErrorCodeInvalidState, "a rejected person cannot be disabled").WithField("status")
	case before.Role != after.Role && after.Role == api.RoleAdmin && after.Status != api.UserStatusActive:
		return apperror.New(api.ErrorCodeInvalidState, "only an active person can be promoted").WithField("role")
	default:
		return nil
	}
}

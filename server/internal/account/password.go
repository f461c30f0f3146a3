package account

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"shiftmark/server/api"
	"shiftmark/server/internal/apperror"
	"shiftmark/server/internal/attempt"
	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/onetimecode"
	"shiftmark/server/internal/password"
)

// ChangePassword replaces the caller's password and ends their other sessions.
func (s *Service) ChangePassword(ctx context.Context, principal auth.Principal, request api.PasswordChangeRequest) error {
	if err := password.Validate("newPassword", request.NewPassword); err != nil {
		return err
	}
	return s.runAttempt(ctx, []attempt.Counter{passwordLimit.NewCounter(principal.UserID)}, func(hasher password.Hasher) error {
		stored, err := findCredentials(s.DB.WithContext(ctx).Where("id = ?", principal.UserID))
		if err != nil {
			return err
		}
		refusal := apperror.New(api.ErrorCodeWrongPassword, "currentPassword is wrong").WithField("currentPassword")
		if !hasher.Verify(stored.PasswordHash, request.CurrentPassword) {
			return refusal
		}
		passwordHash, err := hasher.Hash(request.NewPassword)
		if err != nil {
			return err
		}
		return s.runIfUnchanged(ctx, stored, refusal, func(tx *gorm.DB) error {
			return ReplacePassword(tx, principal.UserID, passwordHash, principal.SessionID)
		})
	})
}

// ReplacePassword stores passwordHash, invalidates the user's reset codes, ends a sign-in lockout and ends every
// session but keptSessionID, which may be empty. The device stays. The caller holds the user's row lock.
func ReplacePassword(tx *gorm.DB, userID, passwordHash, keptSessionID string) error {
	var email string
	err := tx.Raw("UPDATE users SET password_hash = ? WHERE id = ? RETURNING email", passwordHash, userID).Scan(&email).Error
	if err != nil {
		return fmt.Errorf("update password: %w", err)
	}
	if err := onetimecode.DeleteResetCodes(tx, userID); err != nil {
		return err
	}
	if err := attempt.Reset(tx, passwordLimit.NewCounter(email)); err != nil {
		return err
	}
	return auth.EndOtherSessions(tx, userID, keptSessionID)
}

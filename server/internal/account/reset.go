package account

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"shiftmark/server/api"
	"shiftmark/server/internal/apperror"
	"shiftmark/server/internal/attempt"
	"shiftmark/server/internal/mail"
	"shiftmark/server/internal/mailtext"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/onetimecode"
	"shiftmark/server/internal/password"
	"shiftmark/server/internal/textinput"
)

// minResetResponseTime hides the few milliseconds of writes that only an existing address causes.
const minResetResponseTime = 200 * time.Millisecond

// RequestPasswordReset mails a reset code if an account has the address. Neither the result nor its duration shows
// whether one does.
func (s *Service) RequestPasswordReset(ctx context.Context, typedEmail, clientAddress string) (api.PasswordResetReceipt, error) {
	receipt := api.PasswordResetReceipt{IsMailEnabled: s.Outbox.IsEnabled()}
	if !receipt.IsMailEnabled {
		return receipt, nil
	}
	if err := s.Limiter.Consume(ctx, resetRequestLimit.NewAddressCounter(clientAddress)); err != nil {
		return receipt, err
	}
	email := textinput.NormaliseEmail(typedEmail)
	err := s.Limiter.Consume(ctx, resetMailLimit.NewCounter(email))
	if apperror.HasCode(err, api.ErrorCodeTooManyAttempts) {
		// The mailbox holds a code that is still valid, so the user can go on to enter it.
		return receipt, nil
	}
	if err != nil {
		return receipt, err
	}

	responseTimer := time.After(minResetResponseTime)
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return s.mailResetCode(tx, email) })
	<-responseTimer
	return receipt, err
}

// ConfirmPasswordReset uses a reset code to set a new password, and ends every session of the user.
func (s *Service) ConfirmPasswordReset(ctx context.Context, request api.PasswordResetConfirmation, clientAddress string) error {
	if err := password.Validate("newPassword", request.NewPassword); err != nil {
		return err
	}
	email := textinput.NormaliseEmail(request.Email)
	counters := []attempt.Counter{addressLimit.NewAddressCounter(clientAddress), resetCodeLimit.NewCounter(email)}
	return s.runAttempt(ctx, counters, func(hasher password.Hasher) error {
		passwordHash, err := hasher.Hash(request.NewPassword)
		if err != nil {
			return err
		}
		return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
			// An unknown address yields an empty user id, and so runs the same statements as a wrong code.
			user, _, err := LockUserByEmail(tx, email)
			if err != nil {
				return err
			}
			isConsumed, err := s.Codes.Consume(tx, user.ID, request.Code, onetimecode.PurposeMailedReset, onetimecode.PurposeIssuedReset)
			if err != nil {
				return err
			}
			if !isConsumed {
				return apperror.New(api.ErrorCodeInvalidCode, "the reset code is wrong, used or expired").WithField("code")
			}
			return ReplacePassword(tx, user.ID, passwordHash, "")
		})
	})
}

// LockUserByEmail returns the user with a normalised address, and keeps their row from changing until tx ends.
func LockUserByEmail(tx *gorm.DB, email string) (user model.User, isFound bool, err error) {
	result := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Where("email = ?", email).Find(&user)
	if result.Error != nil {
		return user, false, fmt.Errorf("lock user by e-mail address: %w", result.Error)
	}
	return user, result.RowsAffected == 1, nil
}

func (s *Service) mailResetCode(tx *gorm.DB, email string) error {
	user, isFound, err := LockUserByEmail(tx, email)
	if err != nil || !isFound {
		return err
	}
	issued, err := s.Codes.Issue(tx, user.ID, onetimecode.PurposeMailedReset)
	if err != nil {
		return err
	}
	text, err := mailtext.RenderResetCode(user.Language, issued.Code, onetimecode.PurposeMailedReset.GetLifetime())
	if err != nil {
		return err
	}
	return s.Outbox.Enqueue(tx, mail.Message{To: email, Subject: text.Subject, Body: text.Body})
}

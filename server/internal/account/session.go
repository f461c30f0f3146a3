package account

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"shiftmark/server/api"
	"shiftmark/server/internal/apperror"
	"shiftmark/server/internal/attempt"
	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/device"
	"shiftmark/server/internal/password"
	"shiftmark/server/internal/textinput"
)

// credentials is the zero value for an unknown account, which then takes the same path as a wrong password.
type credentials struct {
	UserID       string
	PasswordHash string
}

// Login checks an e-mail address and password and starts a session.
func (s *Service) Login(ctx context.Context, request api.LoginRequest, clientAddress string) (api.Session, error) {
	email := textinput.NormaliseEmail(request.Email)
	counters := []attempt.Counter{addressLimit.NewAddressCounter(clientAddress), passwordLimit.NewCounter(email)}
	var session api.Session
	err := s.runAttempt(ctx, counters, func(hasher password.Hasher) error {
		stored, err := findCredentials(s.DB.WithContext(ctx).Where("email = ?", email))
		if err != nil {
			return err
		}
		refusal := apperror.New(api.ErrorCodeInvalidCredentials, "the e-mail address or the password is wrong")
		if !hasher.Verify(stored.PasswordHash, request.Password) {
			return refusal
		}
		return s.runIfUnchanged(ctx, stored, refusal, func(tx *gorm.DB) error {
			deviceID, err := findInstalledDeviceID(tx, stored.UserID, request.InstallationID)
			if err != nil {
				return err
			}
			session, err = s.startSession(tx, stored.UserID, deviceID)
			return err
		})
	})
	return session, err
}

// Logout ends the calling session. The device stays bound, so the same phone can sign in again.
func (s *Service) Logout(ctx context.Context, principal auth.Principal) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return auth.EndSession(tx, principal) })
}

// SetPushToken records the push token of the calling session.
func (s *Service) SetPushToken(ctx context.Context, principal auth.Principal, token string) error {
	return s.DB.WithContext(ctx).Exec("UPDATE sessions SET push_token = ? WHERE id = ?", token, principal.SessionID).Error
}

func (s *Service) startSession(tx *gorm.DB, userID string, deviceID *string) (api.Session, error) {
	sessionID, token, err := s.Auth.StartSession(tx, userID, deviceID)
	if err != nil {
		return api.Session{}, err
	}
	me, err := readMe(tx, sessionID)
	return api.Session{Token: token, Me: me}, err
}

// runIfUnchanged runs work in a transaction that holds the user's row. It returns refusal instead if the password
// was changed or erased while bcrypt compared it, so that an old password cannot start a session that outlives it.
func (s *Service) runIfUnchanged(ctx context.Context, verified credentials, refusal error, work func(tx *gorm.DB) error) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Exec("SELECT FROM users WHERE id = ? AND password_hash = ? FOR NO KEY UPDATE", verified.UserID, verified.PasswordHash)
		if result.Error != nil {
			return fmt.Errorf("lock user: %w", result.Error)
		}
		if result.RowsAffected == 0 {
			return refusal
		}
		return work(tx)
	})
}

// findCredentials reads the user that the conditions of query select.
func findCredentials(query *gorm.DB) (credentials, error) {
	var stored credentials
	if err := query.Table("users").Select("id AS user_id, password_hash").Scan(&stored).Error; err != nil {
		return stored, fmt.Errorf("read credentials: %w", err)
	}
	return stored, nil
}

// findInstalledDeviceID returns the id of the user's active device if that is the phone with installationID.
func findInstalledDeviceID(tx *gorm.DB, userID string, installationID *string) (*string, error) {
	activeDevice, err := device.FindActive(tx, userID)
	if err != nil {
		return nil, err
	}
	if activeDevice == nil || installationID == nil || activeDevice.InstallationID != *installationID {
		return nil, nil
	}
	return &activeDevice.ID, nil
}

package account

import (
	"context"
	"encoding/base64"
	"fmt"

	"gorm.io/gorm"

	"shiftmark/server/api"
	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/device"
	"shiftmark/server/internal/event"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/organisation"
)

type sessionUser struct {
	model.User
	SessionDeviceID *string
}

// GetMe returns the caller's account, organisation and device.
func (s *Service) GetMe(ctx context.Context, principal auth.Principal) (api.Me, error) {
	return readMe(s.DB.WithContext(ctx), principal.SessionID)
}

// SetLanguage sets the language of mail to the caller.
func (s *Service) SetLanguage(ctx context.Context, principal auth.Principal, language api.Language) error {
	return s.DB.WithContext(ctx).Exec("UPDATE users SET language = ? WHERE id = ?", language, principal.UserID).Error
}

// RequestDeletion asks the administrators to delete the caller's account. A repeated request keeps the first one's time.
func (s *Service) RequestDeletion(ctx context.Context, principal auth.Principal) (api.Me, error) {
	caller := model.User{ID: principal.UserID, OrgID: principal.OrgID, Role: principal.Role, Status: principal.Status}
	if err := organisation.RefuseLastAdmin(s.DB.WithContext(ctx), caller); err != nil {
		return api.Me{}, err
	}
	return s.setDeletionRequestedAt(ctx, principal, gorm.Expr("coalesce(deletion_requested_at, ?)", s.DB.NowFunc()))
}

// WithdrawDeletionRequest cancels the caller's deletion request, if there is one.
func (s *Service) WithdrawDeletionRequest(ctx context.Context, principal auth.Principal) (api.Me, error) {
	return s.setDeletionRequestedAt(ctx, principal, nil)
}

func (s *Service) setDeletionRequestedAt(ctx context.Context, principal auth.Principal, value any) (me api.Me, err error) {
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("UPDATE users SET deletion_requested_at = ? WHERE id = ?", value, principal.UserID).Error; err != nil {
			return fmt.Errorf("update deletion request: %w", err)
		}
		if me, err = readMe(tx, principal.SessionID); err != nil {
			return err
		}
		return event.PublishToAdmins(tx, principal.OrgID, api.EventTypePeopleChanged)
	})
	return me, err
}

func readMe(db *gorm.DB, sessionID string) (api.Me, error) {
	user, err := findSessionUser(db, sessionID)
	if err != nil {
		return api.Me{}, err
	}
	employer, err := organisation.Find(db, user.OrgID)
	if err != nil {
		return api.Me{}, err
	}
	activeDevice, err := device.FindActive(db, user.ID)
	if err != nil {
		return api.Me{}, err
	}
	transferLockedUntil, err := device.FindTransferLockoutEnd(db, user.ID)
	if err != nil {
		return api.Me{}, err
	}

	me := api.Me{
		ID: user.ID, FullName: user.FullName, Email: *user.Email, EmployeeNo: user.EmployeeNo, Role: user.Role,
		Status: user.Status, Language: user.Language, DeletionRequestedAt: user.DeletionRequestedAt,
		OrgID: employer.ID, OrgName: employer.Name, Settings: organisation.GetSettings(employer),
		DeviceState: getDeviceState(activeDevice, user.SessionDeviceID), TransferLockedUntil: transferLockedUntil,
	}
	if employer.LockedThrough != nil {
		me.LockedThrough = &api.Date{Time: *employer.LockedThrough}
	}
	if activeDevice != nil {
		me.ActiveDeviceID = &activeDevice.ID
	}
	if me.DeviceState == api.DeviceStateBound {
		me.ActivePublicKey = new(base64.StdEncoding.EncodeToString(activeDevice.PublicKey))
	}
	return me, nil
}

func findSessionUser(db *gorm.DB, sessionID string) (sessionUser, error) {
	var user sessionUser
	result := db.Raw(`
		SELECT users.*, sessions.device_id AS session_device_id
		FROM sessions JOIN users ON users.id = sessions.user_id
		WHERE sessions.id = ?`, sessionID).Scan(&user)
	if result.Error != nil {
		return user, fmt.Errorf("read session's user: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return user, auth.NewUnauthenticatedError()
	}
	return user, nil
}

func getDeviceState(activeDevice *model.Device, sessionDeviceID *string) api.DeviceState {
	switch {
	case activeDevice == nil:
		return api.DeviceStateNone
	case sessionDeviceID == nil:
		return api.DeviceStateOther
	case *sessionDeviceID == activeDevice.ID:
		return api.DeviceStateBound
	default:
		return api.DeviceStateRevoked
	}
}

package device

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"shiftmark/server/api"
	"shiftmark/server/internal/apperror"
	"shiftmark/server/internal/attempt"
	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/event"
	"shiftmark/server/internal/ledger"
	"shiftmark/server/internal/onetimecode"
)

var transferLimit = attempt.Limit{
	Name: "transfer", MaxFailures: 5, Window: onetimecode.PurposeTransfer.GetLifetime(), Lockout: 15 * time.Minute,
}

// Service implements the operations by which users bind their own phone.
type Service struct {
	db      *gorm.DB
	codes   *onetimecode.Store
	limiter *attempt.Limiter
}

// NewService returns a service on db.
func NewService(db *gorm.DB, codes *onetimecode.Store, limiter *attempt.Limiter) *Service {
	return &Service{db: db, codes: codes, limiter: limiter}
}

// FindTransferLockoutEnd returns the time until which the user may enter no transfer code, or nil.
func FindTransferLockoutEnd(db *gorm.DB, userID string) (*time.Time, error) {
	return attempt.FindLockoutEnd(db, transferLimit.NewCounter(userID), db.NowFunc())
}

// RegisterFirst makes the calling phone the device of an account that has never had one.
func (s *Service) RegisterFirst(ctx context.Context, principal auth.Principal, registration api.DeviceRegistration) error {
	phone, err := ParsePhone(registration, "publicKey")
	if err != nil {
		return err
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := ledger.LockUser(tx, principal.UserID); err != nil {
			return err
		}
		activeDevice, err := FindActive(tx, principal.UserID)
		switch {
		case err != nil:
			return err
		case activeDevice == nil:
			return replaceDevice(tx, principal, phone)
		case phone.matchesDevice(activeDevice):
			return bindSession(tx, principal, activeDevice.ID)
		default:
			return apperror.New(api.ErrorCodeTransferRequired, "the account has a device; changing it needs a transfer code")
		}
	})
}

// Transfer uses a one-time code to replace the account's device with the calling phone.
func (s *Service) Transfer(ctx context.Context, principal auth.Principal, request api.TransferRequest) error {
	phone, err := ParsePhone(request.Device, "device.publicKey")
	if err != nil {
		return err
	}
	counter := transferLimit.NewCounter(principal.UserID)
	return s.limiter.Guard(ctx, []attempt.Counter{counter}, func() error {
		return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
			if err := ledger.LockUser(tx, principal.UserID); err != nil {
				return err
			}
			isConsumed, err := s.codes.Consume(tx, principal.UserID, request.Code, onetimecode.PurposeTransfer)
			if err != nil {
				return err
			}
			if !isConsumed {
				return s.repeatTransfer(tx, principal, request.Code, phone)
			}
			if err := attempt.Reset(tx, counter); err != nil {
				return err
			}
			return replaceDevice(tx, principal, phone)
		})
	})
}

// repeatTransfer accepts a used code from the phone that used it, whose first response may have been lost.
func (s *Service) repeatTransfer(tx *gorm.DB, principal auth.Principal, typedCode string, phone Phone) error {
	isUsed, err := s.codes.IsUsed(tx, principal.UserID, typedCode, onetimecode.PurposeTransfer)
	if err != nil {
		return err
	}
	activeDevice, err := FindActive(tx, principal.UserID)
	if err != nil {
		return err
	}
	if !isUsed || !phone.matchesDevice(activeDevice) {
		return apperror.New(api.ErrorCodeInvalidCode, "the transfer code is wrong, used or expired").WithField("code")
	}
	return bindSession(tx, principal, activeDevice.ID)
}

// replaceDevice keeps the sessions of the old device, so that it can still upload the records in its queue.
func replaceDevice(tx *gorm.DB, principal auth.Principal, phone Phone) error {
	err := tx.Exec("UPDATE devices SET revoked_at = ? WHERE user_id = ? AND revoked_at IS NULL", tx.NowFunc(), principal.UserID).Error
	if err != nil {
		return fmt.Errorf("revoke device: %w", err)
	}
	deviceID, err := Insert(tx, principal.UserID, phone)
	if err != nil {
		return err
	}
	if err := bindSession(tx, principal, deviceID); err != nil {
		return err
	}
	return event.PublishAccountChange(tx, principal.OrgID, api.EventTypeAccountChanged, principal.UserID)
}

func bindSession(tx *gorm.DB, principal auth.Principal, deviceID string) error {
	result := tx.Exec("UPDATE sessions SET device_id = ? WHERE id = ?", deviceID, principal.SessionID)
	if result.Error == nil && result.RowsAffected == 0 {
		// A password change or a deletion ended the session while this request waited for the user's lock.
		return auth.NewUnauthenticatedError()
	}
	return result.Error
}

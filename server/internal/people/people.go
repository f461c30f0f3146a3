// Package people implements what administrators do with the accounts of their organisation.
package people

import (
	"context"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"shiftmark/server/api"
	"shiftmark/server/internal/apperror"
	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/ledger"
	"shiftmark/server/internal/mail"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/onetimecode"
	"shiftmark/server/internal/organisation"
	"shiftmark/server/internal/paging"
)

const maxListedDevices = 20

// Service implements the operations on people.
type Service struct {
	db     *gorm.DB
	codes  *onetimecode.Store
	outbox *mail.Outbox
}

// NewService returns a service on db.
func NewService(db *gorm.DB, codes *onetimecode.Store, outbox *mail.Outbox) *Service {
	return &Service{db: db, codes: codes, outbox: outbox}
}

// Get returns a person and their latest devices.
func (s *Service) Get(ctx context.Context, principal auth.Principal, userID string) (api.PersonDetail, error) {
	return readDetail(s.db.WithContext(ctx), principal.OrgID, userID)
}

// changePerson runs change in a transaction that excludes the organisation's other administrative changes, and
// returns the person as they are afterwards.
func (s *Service) changePerson(
	ctx context.Context, principal auth.Principal, userID string, change func(*gorm.DB, model.User) error,
) (detail api.PersonDetail, err error) {
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := lockPerson(tx, principal.OrgID, userID)
		if err != nil {
			return err
		}
		if err := change(tx, user); err != nil {
			return err
		}
		detail, err = readDetail(tx, principal.OrgID, userID)
		return err
	})
	return detail, err
}

func lockPerson(tx *gorm.DB, orgID, userID string) (model.User, error) {
	if _, err := organisation.Lock(tx, orgID); err != nil {
		return model.User{}, err
	}
	user, err := findPerson(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), orgID, userID)
	if err != nil {
		return model.User{}, err
	}
	return user, ledger.LockUser(tx, user.ID)
}

func findPerson(db *gorm.DB, orgID, userID string) (model.User, error) {
	var user model.User
	err := db.Where("org_id = ? AND id = ? AND purged_at IS NULL", orgID, userID).Take(&user).Error
	return user, apperror.ConvertNotFound(err, "person")
}

func readDetail(db *gorm.DB, orgID, userID string) (api.PersonDetail, error) {
	user, err := findPerson(db, orgID, userID)
	if err != nil {
		return api.PersonDetail{}, err
	}
	var devices []model.Device
	err = db.Where("user_id = ?", user.ID).Order("registered_at DESC, revoked_at DESC NULLS FIRST").
		Limit(maxListedDevices).Find(&devices).Error
	if err != nil {
		return api.PersonDetail{}, fmt.Errorf("list devices: %w", err)
	}
	return api.PersonDetail{Person: convertPerson(user), Devices: paging.MapRows(devices, convertDevice)}, nil
}

func convertPerson(user model.User) api.Person {
	return api.Person{
		ID: user.ID, FullName: user.FullName, Email: user.Email, EmployeeNo: user.EmployeeNo, Role: user.Role,
		Status: user.Status, CreatedAt: user.CreatedAt, DeletionRequestedAt: user.DeletionRequestedAt,
	}
}

func convertDevice(row model.Device) api.Device {
	status := api.DeviceStatusActive
	if row.RevokedAt != nil {
		status = api.DeviceStatusRevoked
	}
	return api.Device{ID: row.ID, Platform: row.Platform, Status: status, RegisteredAt: row.RegisteredAt, RevokedAt: row.RevokedAt}
}

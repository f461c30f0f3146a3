// Package organisation manages an organisation's name, settings and code, and keeps it from losing its last administrator.
package organisation

import (
	"crypto/rand"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"shiftmark/server/api"
	"shiftmark/server/internal/apperror"
	"shiftmark/server/internal/identifier"
	"shiftmark/server/internal/model"
)

const (
	codeLength    = 6
	qrSecretBytes = 32
)

// Insert stores a new organisation with the default settings, a code and a QR secret.
func Insert(tx *gorm.DB, name string) (model.Organisation, error) {
	code, err := generateUnusedCode(tx)
	if err != nil {
		return model.Organisation{}, err
	}
	row := model.Organisation{ID: identifier.NewID(), Name: name, Code: code, QRSecret: make([]byte, qrSecretBytes)}
	_, _ = rand.Read(row.QRSecret) // crypto/rand.Read never returns an error.
	err = tx.Create(&row).Error
	return row, err
}

// Find returns the organisation with this id.
func Find(db *gorm.DB, orgID string) (model.Organisation, error) {
	var row model.Organisation
	err := db.Where("id = ?", orgID).Take(&row).Error
	return row, err
}

// FindByCode returns the organisation with the typed code, or an invalid_org_code error.
func FindByCode(db *gorm.DB, typedCode string) (model.Organisation, error) {
	var row model.Organisation
	result := db.Where("code = ?", identifier.NormaliseCode(typedCode)).Find(&row)
	if result.Error == nil && result.RowsAffected == 0 {
		return row, apperror.New(api.ErrorCodeInvalidOrgCode, "no organisation has this code").WithField("orgCode")
	}
	return row, result.Error
}

// Lock returns the organisation, and makes its other administrative transactions wait until tx ends. Take this lock
// before that of any user. It does not block scans.
func Lock(tx *gorm.DB, orgID string) (model.Organisation, error) {
	return Find(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), orgID)
}

// RefuseLastAdmin returns a last_admin error if user is the organisation's only active administrator. The answer
// stays true while the caller holds Lock.
func RefuseLastAdmin(tx *gorm.DB, user model.User) error {
	if user.Role != api.RoleAdmin || user.Status != api.UserStatusActive {
		return nil
	}
	hasOtherAdmin, err := HasOtherAdmin(tx, user.OrgID, user.ID)
	if err != nil || hasOtherAdmin {
		return err
	}
	return apperror.New(api.ErrorCodeLastAdmin, "the organisation must keep one active administrator")
}

// HasOtherAdmin reports whether the organisation has an active administrator other than userID.
func HasOtherAdmin(db *gorm.DB, orgID, userID string) (bool, error) {
	var hasOtherAdmin bool
	err := db.Raw("SELECT EXISTS (SELECT FROM users WHERE org_id = ? AND id <> ? AND role = 'admin' AND status = 'active')",
		orgID, userID).Scan(&hasOtherAdmin).Error
	return hasOtherAdmin, err
}

// GetSettings returns the organisation's settings in the API's shape.
func GetSettings(row model.Organisation) api.OrganisationSettings {
	return api.OrganisationSettings{
		WeekStart:             row.WeekStart,
		MaxShiftHours:         row.MaxShiftHours,
		WeeklyOvertimeMinutes: row.WeeklyOvertimeMinutes,
		DailyOvertimeMinutes:  row.DailyOvertimeMinutes,
		RetentionMonths:       row.RetentionMonths,
	}
}

func generateUnusedCode(tx *gorm.DB) (string, error) {
	for {
		code := identifier.NewCode(codeLength)
		var isUsed bool
		if err := tx.Raw("SELECT EXISTS (SELECT FROM organisations WHERE code = ?)", code).Scan(&isUsed).Error; err != nil {
			return "", fmt.Errorf("check organisation code: %w", err)
		}
		if !isUsed {
			return code, nil
		}
	}
}

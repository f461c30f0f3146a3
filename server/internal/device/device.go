// Package device binds an account to one phone and moves it to another with a one-time code.
package device

import (
	"bytes"
	"encoding/base64"
	"fmt"

	"gorm.io/gorm"

	"shiftmark/server/api"
	"shiftmark/server/internal/apperror"
	"shiftmark/server/internal/identifier"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/signature"
)

// Phone is a validated device registration.
type Phone struct {
	publicKey      []byte
	installationID string
	platform       api.Platform
}

// ParsePhone validates registration. publicKeyField is the path of its public key in the request body.
func ParsePhone(registration api.DeviceRegistration, publicKeyField string) (Phone, error) {
	publicKey, err := base64.StdEncoding.DecodeString(registration.PublicKey)
	if err == nil {
		_, err = signature.ParsePublicKey(publicKey)
	}
	if err != nil {
		return Phone{}, apperror.NewInvalid(publicKeyField, "must be the base64 of an uncompressed P-256 point")
	}
	return Phone{publicKey: publicKey, installationID: registration.InstallationID, platform: registration.Platform}, nil
}

// Insert stores phone as the active device of a user who has none, and returns the device's id.
func Insert(tx *gorm.DB, userID string, phone Phone) (string, error) {
	row := model.Device{
		ID: identifier.NewID(), UserID: userID, PublicKey: phone.publicKey, InstallationID: phone.installationID,
		Platform: phone.platform, RegisteredAt: tx.NowFunc(),
	}
	if err := tx.Create(&row).Error; err != nil {
		return "", fmt.Errorf("insert device: %w", err)
	}
	return row.ID, nil
}

// FindActive returns the user's active device. A device is revoked only when another replaces it, so nil means that
// the account has never had one.
func FindActive(db *gorm.DB, userID string) (*model.Device, error) {
	var rows []model.Device
	if err := db.Where("user_id = ? AND revoked_at IS NULL", userID).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("read active device: %w", err)
	}
	if len(rows) == 0 {
		return nil, nil
	}
	return &rows[0], nil
}

func (p Phone) matchesDevice(row *model.Device) bool {
	return row != nil && row.InstallationID == p.installationID && bytes.Equal(row.PublicKey, p.publicKey)
}

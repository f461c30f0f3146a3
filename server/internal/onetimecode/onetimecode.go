// Package onetimecode issues and consumes the codes that move an account to a new phone or reset its password.
package onetimecode

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"shiftmark/server/api"
	"shiftmark/server/internal/clock"
	"shiftmark/server/internal/identifier"
	"shiftmark/server/internal/model"
)

const codeLength = 8

// Purpose is what a code is for. A user has at most one code per purpose.
type Purpose string

// The two reset purposes are separate so that a request for mail, which anyone can make, cannot replace the code
// that an administrator issued.
const (
	PurposeTransfer    Purpose = "transfer"
	PurposeMailedReset Purpose = "mailed_reset"
	PurposeIssuedReset Purpose = "issued_reset"
)

// GetLifetime returns how long a code with this purpose is valid.
func (p Purpose) GetLifetime() time.Duration {
	if p == PurposeMailedReset {
		return time.Hour
	}
	return 24 * time.Hour
}

// Store keeps codes as keyed hashes. A code has only 40 bits, so a plain hash in a leaked backup could be reversed.
type Store struct {
	db     *gorm.DB
	clock  clock.Clock
	secret []byte
}

// NewStore returns a store that keys its hashes with secret.
func NewStore(db *gorm.DB, timeSource clock.Clock, secret string) *Store {
	return &Store{db: db, clock: timeSource, secret: []byte(secret)}
}

// Issue returns a new code, which replaces the user's earlier one with that purpose.
func (s *Store) Issue(tx *gorm.DB, userID string, purpose Purpose) (api.OneTimeCode, error) {
	code, now := identifier.NewCode(codeLength), s.clock.Now()
	row := model.OneTimeCode{
		ID: identifier.NewID(), UserID: userID, Purpose: string(purpose), CodeHash: s.hashCode(code),
		CreatedAt: now, ExpiresAt: now.Add(purpose.GetLifetime()),
	}
	err := tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "user_id"}, {Name: "purpose"}},
		DoUpdates: clause.AssignmentColumns([]string{"code_hash", "created_at", "expires_at", "used_at"}),
	}).Create(&row).Error
	if err != nil {
		return api.OneTimeCode{}, fmt.Errorf("store %s code: %w", purpose, err)
	}
	return api.OneTimeCode{Code: code, ExpiresAt: row.ExpiresAt}, nil
}

// Consume marks the typed code as used, and reports whether it was the user's unused, unexpired code for one of purposes.
func (s *Store) Consume(tx *gorm.DB, userID, typedCode string, purposes ...Purpose) (bool, error) {
	result := s.selectCode(tx, userID, typedCode, purposes).Where("used_at IS NULL").Update("used_at", s.clock.Now())
	return result.RowsAffected > 0, result.Error
}

// IsUsed reports whether the typed code is the user's unexpired code for purpose and has been consumed.
func (s *Store) IsUsed(tx *gorm.DB, userID, typedCode string, purpose Purpose) (bool, error) {
	var count int64
	err := s.selectCode(tx, userID, typedCode, []Purpose{purpose}).Where("used_at IS NOT NULL").Count(&count).Error
	return count > 0, err
}

// DeleteExpired removes the codes that can no longer be used.
func (s *Store) DeleteExpired(ctx context.Context) error {
	return s.db.WithContext(ctx).Exec("DELETE FROM one_time_codes WHERE expires_at <= ?", s.clock.Now()).Error
}

// DeleteResetCodes invalidates the user's password reset codes.
func DeleteResetCodes(tx *gorm.DB, userID string) error {
	return tx.Exec("DELETE FROM one_time_codes WHERE user_id = ? AND purpose IN (?, ?)",
		userID, PurposeMailedReset, PurposeIssuedReset).Error
}

func (s *Store) selectCode(tx *gorm.DB, userID, typedCode string, purposes []Purpose) *gorm.DB {
	return tx.Model(&model.OneTimeCode{}).Where("user_id = ? AND purpose IN ? AND code_hash = ? AND expires_at > ?",
		userID, purposes, s.hashCode(identifier.NormaliseCode(typedCode)), s.clock.Now())
}

// The prefix separates these hashes from the token signatures that the same secret makes.
func (s *Store) hashCode(code string) []byte {
	mac := hmac.New(sha256.New, s.secret)
	mac.Write([]byte("one-time code|" + code))
	return mac.Sum(nil)
}

// Package retention purges what remains of deleted accounts once the organisation's retention period has ended.
package retention

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"shiftmark/server/internal/clock"
)

// anonymiseNextUserStatement keeps the row, because audit entries and reviews of other people can name it as their actor.
const anonymiseNextUserStatement = `
	UPDATE users SET full_name = '', sort_name = '', employee_no = '', purged_at = @now, record_version = record_version + 1
	WHERE id = (
		SELECT users.id FROM users JOIN organisations ON organisations.id = users.org_id
		WHERE users.status = 'deleted' AND users.purged_at IS NULL
			AND users.deleted_at + make_interval(months => organisations.retention_months) <= @now
		LIMIT 1
	)
	RETURNING id`

// purgeStatements run after purged_at is set, without which the audit log refuses the deletion.
var purgeStatements = []string{
	"DELETE FROM shifts WHERE user_id = ?",
	"DELETE FROM records WHERE user_id = ?",
	"DELETE FROM corrections WHERE user_id = ?",
	"DELETE FROM audit_entries WHERE subject_id = ?",
}

// Service implements the retention job.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a service on db.
func NewService(db *gorm.DB, timeSource clock.Clock) *Service {
	return &Service{db: db, clock: timeSource}
}

// PurgeDueUsers purges everyone who was deleted at least retentionMonths ago, each in a transaction of their own.
func (s *Service) PurgeDueUsers(ctx context.Context) error {
	for {
		isPurged, err := s.purgeNextUser(ctx)
		if err != nil || !isPurged {
			return err
		}
	}
}

func (s *Service) purgeNextUser(ctx context.Context) (isPurged bool, err error) {
	var userID string
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Raw(anonymiseNextUserStatement, map[string]any{"now": s.clock.Now()}).Scan(&userID).Error; err != nil {
			return fmt.Errorf("select user to purge: %w", err)
		}
		if userID == "" {
			return nil
		}
		for _, statement := range purgeStatements {
			if err := tx.Exec(statement, userID).Error; err != nil {
				return fmt.Errorf("purge user %s: %w", userID, err)
			}
		}
		return nil
	})
	return userID != "", err
}

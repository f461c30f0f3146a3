package ledger

import (
	"time"

	"gorm.io/gorm"
)

// Settings are the organisation's settings that deriving depends on.
type Settings struct {
	MaxShiftHours int
	LockedThrough *time.Time
}

// IsLocked reports whether date lies in the locked period.
func (s Settings) IsLocked(date time.Time) bool {
	return s.LockedThrough != nil && !date.After(*s.LockedThrough)
}

// ApplyMaxShiftHours re-derives the users with an unlocked shift that a new max_shift_hours makes long or no longer long.
// The caller has updated the organisation's row in tx.
func ApplyMaxShiftHours(tx *gorm.DB, orgID string) error {
	if err := LockAllUsers(tx, orgID); err != nil {
		return err
	}
	var affectedUsers []struct {
		UserID      string
		ChangedFrom time.Time
	}
	err := tx.Raw(`
		SELECT shifts.user_id, min(shifts.started_at) AS changed_from
		FROM organisations
		JOIN users ON users.org_id = organisations.id
		JOIN shifts ON shifts.user_id = users.id AND shifts.work_date > coalesce(organisations.locked_through, '-infinity')
		CROSS JOIN LATERAL (
			SELECT shifts.exit_at - shifts.entry_at > make_interval(hours => organisations.max_shift_hours) AS is_over_limit
		) AS length
		WHERE organisations.id = ? AND (shifts.is_pending OR is_over_limit) AND EXISTS (
			SELECT FROM records
			WHERE records.user_id = shifts.user_id AND scanned_at = shifts.exit_at AND `+CountedCondition+`
				AND is_long_shift <> (is_over_limit AND NOT long_shift_approved)
			OFFSET 0
		)
		GROUP BY shifts.user_id`, orgID).Scan(&affectedUsers).Error
	if err != nil {
		return err
	}
	for _, user := range affectedUsers {
		if err := Rederive(tx, user.UserID, user.ChangedFrom); err != nil {
			return err
		}
	}
	return nil
}

// Package periodlock closes days against changes, and reopens them.
package periodlock

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"shiftmark/server/api"
	"shiftmark/server/internal/apperror"
	"shiftmark/server/internal/audit"
	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/clock"
	"shiftmark/server/internal/event"
	"shiftmark/server/internal/ledger"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/organisation"
	"shiftmark/server/internal/timesheet"
	"shiftmark/server/internal/timezone"
)

// earliestYear is the first year that the API's dates can express.
const earliestYear = 2000

// Service locks and reopens periods.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *gorm.DB, timeSource clock.Clock) *Service {
	return &Service{db: db, clock: timeSource}
}

// Get returns the last locked date.
func (s *Service) Get(ctx context.Context, principal auth.Principal) (api.PeriodLock, error) {
	current, err := organisation.Find(s.db.WithContext(ctx), principal.OrgID)
	return toPeriodLock(current.LockedThrough), err
}

// Lock locks every day through request.Through, and stores the overtime settings that apply to those days from now on.
func (s *Service) Lock(ctx context.Context, principal auth.Principal, request api.LockRequest) (api.PeriodLock, error) {
	through := request.Through.Time
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		current, err := organisation.Lock(tx, principal.OrgID)
		if err != nil {
			return err
		}
		if isLocked(current, through) {
			return apperror.New(api.ErrorCodeInvalidState, "through is already locked").WithField("through")
		}
		if err := checkDateHasEnded(tx, current.ID, through, s.clock.Now()); err != nil {
			return err
		}
		// Scans and corrections in flight finish first, so none can add a blocker after the check.
		if err := ledger.LockAllUsers(tx, current.ID); err != nil {
			return err
		}
		if err := checkNoBlockers(tx, current.ID, through, s.clock.Now()); err != nil {
			return err
		}
		err = tx.Create(&model.PeriodLock{
			OrgID:                 current.ID,
			ThroughDate:           through,
			WeekStart:             current.WeekStart,
			WeeklyOvertimeMinutes: current.WeeklyOvertimeMinutes,
			DailyOvertimeMinutes:  current.DailyOvertimeMinutes,
		}).Error
		if err != nil {
			return err
		}
		entry := audit.NewEntry(principal, api.AuditActionPeriodLocked)
		entry.Note = request.Note
		return setLockedThrough(tx, current, &through, entry)
	})
	return toPeriodLock(&through), err
}

// Reopen unlocks every day from request.From on. Those days follow the current settings again.
func (s *Service) Reopen(ctx context.Context, principal auth.Principal, request api.ReopenRequest) (api.PeriodLock, error) {
	lockedThrough := new(request.From.AddDate(0, 0, -1))
	if lockedThrough.Year() < earliestYear {
		lockedThrough = nil
	}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		current, err := organisation.Lock(tx, principal.OrgID)
		if err != nil {
			return err
		}
		if !isLocked(current, request.From.Time) {
			return apperror.New(api.ErrorCodeInvalidState, "from is not locked").WithField("from")
		}
		if err := truncatePeriods(tx, current.ID, request.From.Time); err != nil {
			return err
		}
		entry := audit.NewEntry(principal, api.AuditActionPeriodReopened)
		entry.Note = &request.Note
		if err := setLockedThrough(tx, current, lockedThrough, entry); err != nil {
			return err
		}
		// maxShiftHours may have changed while the days were locked. This call also makes scans in flight start again.
		return ledger.ApplyMaxShiftHours(tx, current.ID)
	})
	return toPeriodLock(lockedThrough), err
}

func isLocked(current model.Organisation, date time.Time) bool {
	return ledger.Settings{LockedThrough: current.LockedThrough}.IsLocked(date)
}

// checkDateHasEnded refuses a date that has not ended at every site, or in UTC when there is no site.
func checkDateHasEnded(tx *gorm.DB, orgID string, date, now time.Time) error {
	var zoneNames []string
	err := tx.Model(&model.Site{}).Where("org_id = ? AND deleted_at IS NULL", orgID).Distinct().Pluck("time_zone", &zoneNames).Error
	if err != nil {
		return err
	}
	if len(zoneNames) == 0 {
		zoneNames = []string{"UTC"}
	}
	for _, zoneName := range zoneNames {
		location, err := timezone.Load(zoneName)
		if err != nil {
			return fmt.Errorf("load the time zone of a site: %w", err)
		}
		if !date.Before(timesheet.GetLocalDate(now.In(location))) {
			return apperror.New(api.ErrorCodePeriodNotEnded, "through has not ended in the time zone %s", zoneName).WithField("through")
		}
	}
	return nil
}

// truncatePeriods deletes the stored settings of from and later days. A period that from divides keeps its first part.
func truncatePeriods(tx *gorm.DB, orgID string, from time.Time) error {
	err := tx.Exec(`
		INSERT INTO period_locks (org_id, through_date, week_start, weekly_overtime_minutes, daily_overtime_minutes)
		SELECT org_id, ?::date - 1, week_start, weekly_overtime_minutes, daily_overtime_minutes
		FROM period_locks WHERE org_id = ? AND through_date >= ? ORDER BY through_date LIMIT 1
		ON CONFLICT DO NOTHING`, from, orgID, from).Error
	if err != nil {
		return err
	}
	return tx.Where("org_id = ? AND through_date >= ?", orgID, from).Delete(&model.PeriodLock{}).Error
}

func setLockedThrough(tx *gorm.DB, current model.Organisation, lockedThrough *time.Time, entry audit.Entry) error {
	if err := tx.Exec("UPDATE organisations SET locked_through = ? WHERE id = ?", lockedThrough, current.ID).Error; err != nil {
		return err
	}
	entry.Before, entry.After = toPeriodLock(current.LockedThrough), toPeriodLock(lockedThrough)
	if err := audit.Append(tx, entry); err != nil {
		return err
	}
	return event.PublishToOrganisation(tx, current.ID, api.EventTypeOrganisationChanged)
}

func toPeriodLock(lockedThrough *time.Time) api.PeriodLock {
	if lockedThrough == nil {
		return api.PeriodLock{}
	}
	return api.PeriodLock{LockedThrough: &api.Date{Time: *lockedThrough}}
}

// Package report computes timesheets from the shifts table.
package report

import (
	"context"
	"database/sql"

	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"shiftmark/server/api"
	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/clock"
	"shiftmark/server/internal/daterange"
	"shiftmark/server/internal/paging"
	"shiftmark/server/internal/timesheet"
)

// connectionsPerBulkRead limits the bulk reads of a Service to an eighth of the pool, so that scans get connections.
const connectionsPerBulkRead = 8

// Service reads timesheets.
type Service struct {
	db        *gorm.DB
	clock     clock.Clock
	bulkReads *semaphore.Weighted
}

// Query selects the time that a report covers.
type Query struct {
	From   api.Date
	To     api.Date
	SiteID *string
	// UserID is nil for the whole organisation, which only an administrator may read.
	UserID *string
}

// NewService returns a Service. poolSize is the connection limit of db.
func NewService(db *gorm.DB, timeSource clock.Clock, poolSize int) *Service {
	return &Service{db: db, clock: timeSource, bulkReads: semaphore.NewWeighted(int64(max(1, poolSize/connectionsPerBulkRead)))}
}

// GetTimesheet returns one person's days.
func (s *Service) GetTimesheet(
	ctx context.Context,
	principal auth.Principal,
	userID string,
	params api.GetTimesheetParams,
) (api.Timesheet, error) {
	var result api.Timesheet
	query := Query{From: params.From, To: params.To, SiteID: params.SiteID, UserID: &userID}
	err := s.read(ctx, principal, query, func(snapshot *Snapshot) error {
		return snapshot.ForEachTimesheet(func(sheet Timesheet) error {
			result = api.Timesheet{
				Person: sheet.Person.ToReference(),
				Totals: timesheet.SumDays(sheet.Days...),
				Days:   paging.MapRows(sheet.Days, toTimesheetDay),
			}
			return nil
		})
	})
	return result, err
}

// GetTotals sums the time of the whole organisation.
func (s *Service) GetTotals(ctx context.Context, principal auth.Principal, params api.GetTimesheetTotalsParams) (api.TimeTotals, error) {
	var totals api.TimeTotals
	err := s.ReadInBulk(ctx, principal, Query{From: params.From, To: params.To, SiteID: params.SiteID}, func(snapshot *Snapshot) error {
		return snapshot.ForEachTimesheet(func(sheet Timesheet) error {
			for _, day := range sheet.Days {
				day.AddTo(&totals)
			}
			return nil
		})
	})
	return totals, err
}

// ReadInBulk calls consume with a snapshot, once fewer than the permitted number of bulk reads are running. consume
// holds a connection, so it must not wait for a client.
func (s *Service) ReadInBulk(ctx context.Context, principal auth.Principal, query Query, consume func(*Snapshot) error) error {
	if err := s.bulkReads.Acquire(ctx, 1); err != nil {
		return err
	}
	defer s.bulkReads.Release(1)
	return s.read(ctx, principal, query, func(snapshot *Snapshot) error {
		// Compressing a large workbook can leave the transaction idle for longer than the pool allows. It locks no row.
		if err := snapshot.DB.Exec("SET LOCAL idle_in_transaction_session_timeout = '10min'").Error; err != nil {
			return err
		}
		return consume(snapshot)
	})
}

func (s *Service) read(ctx context.Context, principal auth.Principal, query Query, consume func(*Snapshot) error) error {
	if _, err := daterange.New(query.From, query.To); err != nil {
		return err
	}
	if !principal.IsAdmin() && query.UserID == nil {
		query.UserID = &principal.UserID
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		snapshot, err := openSnapshot(tx, principal, query, s.clock.Now())
		if err != nil {
			return err
		}
		return consume(snapshot)
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
}

func toTimesheetDay(day timesheet.PayrollDay) api.TimesheetDay {
	return api.TimesheetDay{
		Date:            api.Date{Time: day.Date},
		Summary:         day.ToSummary(),
		RegularMinutes:  day.RegularMinutes,
		OvertimeMinutes: day.OvertimeMinutes,
		IsLocked:        day.IsLocked,
	}
}

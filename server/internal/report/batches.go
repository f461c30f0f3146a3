package report

import (
	"cmp"
	"context"
	"slices"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"shiftmark/server/internal/paging"
	"shiftmark/server/internal/timesheet"
	"shiftmark/server/internal/timezone"
)

// batchPersonDayCount bounds the memory of a report: a batch holds as many people as have this many days together.
const batchPersonDayCount = 4000

// With OFFSET 0, PostgreSQL reads one range of the primary key per person and sends it at once, at any table size.
// NULL becomes Go's zero value here, because database/sql scans a nullable column by reflection, with an allocation.
const selectShiftsOfPeople = `
	SELECT person.position, work_date, coalesce(site_id, ''), is_pending, is_superseded,
		coalesce(entry_at, '0001-01-01Z'), coalesce(entry_offset_sec, 0), coalesce(exit_at, '0001-01-01Z'), coalesce(exit_offset_sec, 0)
	FROM unnest(?::text[]) WITH ORDINALITY AS person (id, position)
	CROSS JOIN LATERAL (SELECT * FROM shifts WHERE user_id = person.id AND work_date BETWEEN ? AND ? OFFSET 0) AS shifts`

// Timesheet is one person's days in the selection.
type Timesheet struct {
	Person Person
	Days   []timesheet.PayrollDay
}

// personShifts is one person's shifts from the lookback date on, in no particular order.
type personShifts struct {
	person Person
	shifts []timesheet.Shift
}

// ForEachTimesheet calls visit, in name order, for everyone whom the timesheet list shows, or for the one named user.
// The next batch is read meanwhile, so visit must not use the snapshot's DB.
func (s *Snapshot) ForEachTimesheet(visit func(Timesheet) error) (err error) {
	ctx, cancel := context.WithCancel(s.DB.Statement.Context)
	var loader errgroup.Group
	batches := make(chan []personShifts)
	loader.Go(func() error {
		defer close(batches)
		return s.forEachBatch(s.keepListedPeople, func(people []Person) error {
			batch, err := s.loadShifts(people)
			if err != nil {
				return err
			}
			select {
			case batches <- batch:
				return nil
			case <-ctx.Done():
				return ctx.Err()
			}
		})
	})
	// The loader must have stopped before the transaction ends.
	defer func() {
		cancel()
		err = cmp.Or(err, loader.Wait())
	}()

	for batch := range batches {
		for _, loaded := range batch {
			if err := visit(s.computeTimesheet(loaded)); err != nil {
				return err
			}
		}
	}
	return nil
}

// ForEachBatch calls visit with every user of the organisation in name order, or with the one named user.
func (s *Snapshot) ForEachBatch(visit func([]Person) error) error {
	return s.forEachBatch(func(query *gorm.DB) *gorm.DB { return query }, visit)
}

func (s *Snapshot) forEachBatch(filter func(*gorm.DB) *gorm.DB, visit func([]Person) error) error {
	if s.person != nil {
		return visit([]Person{*s.person})
	}
	batchSize := max(1, batchPersonDayCount/s.countLoadedDays())
	var after *personKey
	for {
		people, err := s.findPeople(after, batchSize, filter)
		if err != nil {
			return err
		}
		if err := visit(people); err != nil || len(people) < batchSize {
			return err
		}
		after = new(people[len(people)-1].getKey())
	}
}

// loadShifts also reads the shifts of other sites and of the days before the range, because overtime depends on them.
func (s *Snapshot) loadShifts(people []Person) ([]personShifts, error) {
	rows, err := s.DB.Raw(selectShiftsOfPeople, CollectIDs(people), s.lookbackDate, s.Selection.To).Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()

	batch := paging.MapRows(people, func(person Person) personShifts {
		return personShifts{person: person, shifts: make([]timesheet.Shift, 0, s.countLoadedDays())}
	})
	var shift timesheet.Shift
	var position, entryOffsetSec, exitOffsetSec int64
	for rows.Next() {
		err := rows.Scan(&position, &shift.WorkDate, &shift.SiteID, &shift.IsPending, &shift.IsSuperseded,
			&shift.EntryAt, &entryOffsetSec, &shift.ExitAt, &exitOffsetSec)
		if err != nil {
			return nil, err
		}
		shift.EntryAt = timezone.ApplyOffset(shift.EntryAt, int(entryOffsetSec))
		shift.ExitAt = timezone.ApplyOffset(shift.ExitAt, int(exitOffsetSec))
		batch[position-1].shifts = append(batch[position-1].shifts, shift)
	}
	return batch, rows.Err()
}

func (s *Snapshot) computeTimesheet(loaded personShifts) Timesheet {
	// The shifts usually arrive in this order, which makes sorting here much cheaper than an ORDER BY.
	slices.SortFunc(loaded.shifts, func(a, b timesheet.Shift) int {
		return cmp.Or(a.WorkDate.Compare(b.WorkDate), a.GetStart().Compare(b.GetStart()))
	})
	return Timesheet{Person: loaded.person, Days: timesheet.ComputePayrollDays(loaded.shifts, s.policy, s.Selection, s.now)}
}

func (s *Snapshot) countLoadedDays() int {
	return int(s.Selection.To.Sub(s.lookbackDate).Hours()/24) + 1
}

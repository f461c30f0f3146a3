package report

import (
	"cmp"
	"context"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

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
	CROSS JOIN LATERAL (SELECT * FROM shifts WHERE user_id = person.id AND work_date BETWEEN ? AND ? OFFSET 0) AS shifts
	ORDER BY person.position, work_date, started_at`

// Timesheet is one person's days in the selection.
type Timesheet struct {
	Person Person
	Days   []timesheet.PayrollDay
}

// ForEachTimesheet calls visit, in name order, for everyone whom the timesheet list shows, or for the one named user.
// The next batch is read meanwhile, so visit must not use the snapshot's DB.
func (s *Snapshot) ForEachTimesheet(visit func(Timesheet) error) (err error) {
	ctx, cancel := context.WithCancel(s.DB.Statement.Context)
	var loader errgroup.Group
	batches := make(chan []Timesheet)
	loader.Go(func() error {
		defer close(batches)
		return s.forEachBatch(s.keepListedPeople, func(people []Person) error {
			batch, err := s.loadTimesheets(people)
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
		for _, sheet := range batch {
			if err := visit(sheet); err != nil {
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

// loadTimesheets also reads the shifts of other sites and of the days before the range, because overtime depends on them.
func (s *Snapshot) loadTimesheets(people []Person) ([]Timesheet, error) {
	rows, err := s.DB.Raw(selectShiftsOfPeople, CollectIDs(people), s.lookbackDate, s.Selection.To).Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()

	shiftsByPerson := make([][]timesheet.Shift, len(people))
	for index := range shiftsByPerson {
		shiftsByPerson[index] = make([]timesheet.Shift, 0, s.countLoadedDays())
	}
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
		shiftsByPerson[position-1] = append(shiftsByPerson[position-1], shift)
	}

	sheets := make([]Timesheet, len(people))
	for index, person := range people {
		sheets[index] = Timesheet{Person: person, Days: timesheet.ComputePayrollDays(shiftsByPerson[index], s.policy, s.Selection, s.now)}
	}
	return sheets, rows.Err()
}

func (s *Snapshot) countLoadedDays() int {
	return int(s.Selection.To.Sub(s.lookbackDate).Hours()/24) + 1
}

package report

import (
	"cmp"
	"context"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"shiftmark/server/internal/ledger"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/timesheet"
)

// batchPersonDayCount bounds the memory of a report: a batch holds as many people as have this many days together.
const batchPersonDayCount = 4000

// With OFFSET 0, PostgreSQL reads one range of the primary key per person and sends it at once, at any table size.
const selectShiftsOfPeople = `
	SELECT person.position, work_date, site_id, entry_at, entry_offset_sec, exit_at, exit_offset_sec, is_pending, is_superseded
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
	dayCount := int(s.Selection.To.Sub(s.policy.GetLookbackDate(s.Selection.From)).Hours()/24) + 1
	batchSize := max(1, batchPersonDayCount/dayCount)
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
	rows, err := s.DB.Raw(selectShiftsOfPeople, CollectIDs(people), s.policy.GetLookbackDate(s.Selection.From), s.Selection.To).Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()

	shiftsByPerson := make([][]timesheet.Shift, len(people))
	var position int64
	var row model.Shift
	for rows.Next() {
		err := rows.Scan(&position, &row.WorkDate, &row.SiteID, &row.EntryAt, &row.EntryOffsetSec, &row.ExitAt,
			&row.ExitOffsetSec, &row.IsPending, &row.IsSuperseded)
		if err != nil {
			return nil, err
		}
		shiftsByPerson[position-1] = append(shiftsByPerson[position-1], ledger.ToShift(row))
	}

	sheets := make([]Timesheet, len(people))
	for index, person := range people {
		sheets[index] = Timesheet{Person: person, Days: timesheet.ComputePayrollDays(shiftsByPerson[index], s.policy, s.Selection, s.now)}
	}
	return sheets, rows.Err()
}

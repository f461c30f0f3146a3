package report

import (
	"context"

	"gorm.io/gorm"

	"shiftmark/server/api"
	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/paging"
	"shiftmark/server/internal/search"
	"shiftmark/server/internal/timesheet"
)

// listKey is a position in the list, which has two sections in name order: people with problems, then the others.
type listKey struct {
	HasProblems bool
	Person      personKey
}

type listRow struct {
	person      Person
	hasProblems bool
}

// ListTimesheets returns a page of totals per person. Only the shifts of the people on the page are summed.
func (s *Service) ListTimesheets(
	ctx context.Context,
	principal auth.Principal,
	params api.ListTimesheetsParams,
) (api.TimesheetPage, error) {
	var page api.TimesheetPage
	after, err := paging.DecodeCursor[listKey](params.Cursor)
	if err != nil {
		return page, err
	}
	limit, searchTerm := paging.GetLimit(params.Limit), ""
	if params.Search != nil {
		searchTerm = *params.Search
	}

	err = s.read(ctx, principal, Query{From: params.From, To: params.To, SiteID: params.SiteID}, func(snapshot *Snapshot) error {
		rows, err := snapshot.findListRows(after, limit+1, search.MatchPerson("users", searchTerm))
		if err != nil {
			return err
		}
		rows, page.NextCursor = paging.Cut(rows, limit, func(row listRow) listKey {
			return listKey{HasProblems: row.hasProblems, Person: row.person.getKey()}
		})
		batch, err := snapshot.loadShifts(paging.MapRows(rows, func(row listRow) Person { return row.person }))
		page.Items = paging.MapRows(batch, func(loaded personShifts) api.TimesheetRow {
			sheet := snapshot.computeTimesheet(loaded)
			return api.TimesheetRow{Person: sheet.Person.ToReference(), Totals: timesheet.SumDays(sheet.Days...)}
		})
		return err
	})
	return page, err
}

func (s *Snapshot) findListRows(after *listKey, limit int, matchSearch func(*gorm.DB) *gorm.DB) ([]listRow, error) {
	var rows []listRow
	var afterPerson *personKey
	if after != nil {
		afterPerson = &after.Person
	}
	if after == nil || after.HasProblems {
		people, err := s.findPeople(afterPerson, limit, matchSearch, s.keepPeopleWithProblems)
		if err != nil {
			return nil, err
		}
		rows = paging.MapRows(people, func(person Person) listRow { return listRow{person: person, hasProblems: true} })
		if len(rows) == limit {
			return rows, nil
		}
		afterPerson = nil
	}
	people, err := s.findPeople(afterPerson, limit-len(rows), matchSearch, s.keepPeopleWithoutProblems)
	return append(rows, paging.MapRows(people, func(person Person) listRow { return listRow{person: person} })...), err
}

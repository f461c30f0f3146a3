package report

import (
	"database/sql"

	"gorm.io/gorm"

	"shiftmark/server/api"
	"shiftmark/server/internal/database"
	"shiftmark/server/internal/ledger"
	"shiftmark/server/internal/paging"
	"shiftmark/server/internal/timesheet"
)

// Person is the part of a user that reports show.
type Person struct {
	ID         string
	FullName   string
	EmployeeNo string
	SortName   string
}

type personKey struct {
	SortName string
	ID       string
}

// ToReference returns the fields by which the API names a person.
func (p Person) ToReference() api.PersonReference {
	return api.PersonReference{ID: p.ID, FullName: p.FullName, EmployeeNo: p.EmployeeNo}
}

func (p Person) getKey() personKey {
	return personKey{SortName: p.SortName, ID: p.ID}
}

// CollectIDs returns the ids of people as one array parameter.
func CollectIDs(people []Person) database.Array[string] {
	return paging.MapRows(people, func(person Person) string { return person.ID })
}

func (s *Snapshot) findPeople(after *personKey, limit int, filters ...func(*gorm.DB) *gorm.DB) ([]Person, error) {
	query := s.DB.Table("users").Select("id, full_name, employee_no, sort_name").Where("users.org_id = ?", s.orgID)
	if after != nil {
		query = query.Where("(users.sort_name, users.id) > (?, ?)", after.SortName, after.ID)
	}
	var people []Person
	err := query.Scopes(filters...).Order("users.sort_name, users.id").Limit(limit).Scan(&people).Error
	return people, err
}

// keepListedPeople keeps people with time in the selection, leavers included, and without a site all active people.
func (s *Snapshot) keepListedPeople(query *gorm.DB) *gorm.DB {
	// With OFFSET 0, PostgreSQL probes the primary key for each user instead of hashing every shift of the range.
	shifts := s.selectShifts().Select("1").Where("shifts.user_id = users.id")
	if s.Selection.SiteID != "" {
		return query.Where("EXISTS (? OFFSET 0)", shifts)
	}
	return query.Where("(users.status = 'active' OR EXISTS (? OFFSET 0))", shifts)
}

func (s *Snapshot) keepPeopleWithProblems(query *gorm.DB) *gorm.DB {
	// With IS TRUE, PostgreSQL hashes the ids and reads users in name order until the page is full, instead of sorting them all.
	return query.Where("(users.id IN (?)) IS TRUE", s.selectProblemUserIDs())
}

func (s *Snapshot) keepPeopleWithoutProblems(query *gorm.DB) *gorm.DB {
	return s.keepListedPeople(query).Where("users.id NOT IN (?)", s.selectProblemUserIDs())
}

// selectProblemUserIDs selects the user of each shift that counts in ProblemDayCount. A shift that is merely open does not.
func (s *Snapshot) selectProblemUserIDs() *gorm.DB {
	return s.selectShifts().Select("user_id").
		Where("shifts.org_id = ?", s.orgID).
		Where(ledger.UnsettledCondition).
		Where("(is_pending OR NOT "+ledger.OpenCondition+")", sql.Named("earliestOpenEntry", s.now.Add(-timesheet.OpenEntryLimit)))
}

func (s *Snapshot) selectShifts() *gorm.DB {
	query := s.DB.Table("shifts").Where("work_date BETWEEN ? AND ?", s.Selection.From, s.Selection.To)
	if s.Selection.SiteID != "" {
		query = query.Where("site_id = ?", s.Selection.SiteID)
	}
	return query
}

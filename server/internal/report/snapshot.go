package report

import (
	"time"

	"gorm.io/gorm"

	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/site"
	"shiftmark/server/internal/timesheet"
)

// Snapshot reads the time that a Query selects, from one consistent state of the database.
type Snapshot struct {
	// DB is a read-only transaction.
	DB        *gorm.DB
	Selection timesheet.Selection

	orgID string
	// person is set when the query names one user.
	person *Person
	policy timesheet.OvertimePolicy
	// lookbackDate is the first date whose shifts can change a figure in the selection.
	lookbackDate time.Time
	now          time.Time
}

func openSnapshot(tx *gorm.DB, principal auth.Principal, query Query, now time.Time) (*Snapshot, error) {
	snapshot := &Snapshot{
		DB:        tx,
		Selection: timesheet.Selection{From: query.From.Time, To: query.To.Time},
		orgID:     principal.OrgID,
		now:       now,
	}
	if query.UserID != nil {
		user, err := auth.FindAccessibleUser(tx, principal, *query.UserID)
		if err != nil {
			return nil, err
		}
		snapshot.person = &Person{ID: user.ID, FullName: user.FullName, EmployeeNo: user.EmployeeNo}
	}
	if query.SiteID != nil {
		if err := site.CheckOwnership(tx, principal.OrgID, *query.SiteID); err != nil {
			return nil, err
		}
		snapshot.Selection.SiteID = *query.SiteID
	}
	var err error
	snapshot.policy, err = loadOvertimePolicy(tx, principal.OrgID)
	snapshot.lookbackDate = snapshot.policy.GetLookbackDate(query.From.Time)
	return snapshot, err
}

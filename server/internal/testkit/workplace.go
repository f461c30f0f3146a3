package testkit

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"shiftmark/server/api"
	"shiftmark/server/internal/ledger"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/timesheet"
)

// Workplace is a server with one organisation, one site, one administrator and one employee.
type Workplace struct {
	*Server
	Organisation    model.Organisation
	Site            model.Site
	Admin, Employee *User
}

// StartWorkplace starts a Workplace, after applying siteEdits.
func StartWorkplace(t testing.TB, siteEdits ...func(*model.Site)) Workplace {
	t.Helper()
	server := StartServer(t)
	organisation := server.CreateOrganisation()
	return Workplace{
		Server: server, Organisation: organisation, Site: server.CreateSite(organisation, siteEdits...),
		Admin: server.CreateAdmin(organisation), Employee: server.CreateUser(organisation),
	}
}

// GetJanuaryTime returns a full hour, in UTC, of a day in January 2027. The 11th is a Monday.
func GetJanuaryTime(day, hour int) time.Time {
	return time.Date(2027, time.January, day, hour, 0, 0, 0, time.UTC)
}

// Scan uploads a scan of the employee at the site, at the moment it is made.
func (w Workplace) Scan(scannedAt time.Time, edits ...func(*api.RecordUpload)) api.Record {
	w.t.Helper()
	return w.Employee.Scan(w.Site, scannedAt, edits...)
}

// ListJanuaryRecords returns the user's records of January 2027.
func (u *User) ListJanuaryRecords() []api.Record {
	u.server.t.Helper()
	return Decode[api.RecordPage](u.Get("/records?from=2027-01-01&to=2027-01-31"), http.StatusOK).Items
}

// LoadDays returns the days of the user's stored shifts.
func (u *User) LoadDays() []timesheet.Day {
	u.server.t.Helper()
	shifts, err := ledger.LoadShifts(u.server.DB, u.ID, time.Time{})
	require.NoError(u.server.t, err)
	return timesheet.SummariseDays(shifts, u.server.Clock.Now())
}

package testkit

import (
	"net/http"
	"time"

	"github.com/stretchr/testify/require"

	"shiftmark/server/api"
	"shiftmark/server/internal/model"
)

// WorkShift uploads an entry at entryAt and an exit after duration. edits apply to the exit.
func (u *User) WorkShift(site model.Site, entryAt time.Time, duration time.Duration, edits ...func(*api.RecordUpload)) {
	t := u.server.t
	t.Helper()
	require.NotEqual(t, api.ServerStatusRejected, u.Scan(site, entryAt).ServerStatus)
	require.NotEqual(t, api.ServerStatusRejected, u.Scan(site, entryAt.Add(duration), edits...).ServerStatus)
}

// WorkDays uploads the same shift of the employee on dayCount consecutive days.
func (w Workplace) WorkDays(firstEntryAt time.Time, duration time.Duration, dayCount int) {
	w.t.Helper()
	for index := range dayCount {
		w.Employee.WorkShift(w.Site, firstEntryAt.AddDate(0, 0, index), duration)
	}
}

// CreateNamedUser inserts an active employee with this name.
func (w Workplace) CreateNamedUser(fullName string, edits ...func(*model.User)) *User {
	w.t.Helper()
	return w.CreateUser(w.Organisation, append(edits, func(user *model.User) { user.FullName = fullName })...)
}

// UpdateSettings changes the organisation's settings through the API.
func (w Workplace) UpdateSettings(edit func(*api.OrganisationSettings)) {
	w.t.Helper()
	current := Decode[api.Organisation](w.Admin.Get("/organisation"), http.StatusOK)
	edit(&current.Settings)
	w.Admin.Put("/organisation", api.OrganisationInput{Name: current.Name, Settings: current.Settings}).RequireStatus(http.StatusOK)
}

// LockThrough asks to lock every day through date, given as yyyy-mm-dd.
func (w Workplace) LockThrough(date string) *Response {
	return w.Admin.Post("/period-lock", map[string]string{"through": date})
}

// ReopenFrom asks to reopen every day from date, given as yyyy-mm-dd.
func (w Workplace) ReopenFrom(date string) *Response {
	return w.Admin.Post("/period-lock/reopen", map[string]string{"from": date, "note": "Late records"})
}

// GetTimesheet returns the user's own timesheet. query holds from, to and any other parameters.
func (u *User) GetTimesheet(query string) api.Timesheet {
	u.server.t.Helper()
	return Decode[api.Timesheet](u.Get("/timesheets/"+u.ID+"?"+query), http.StatusOK)
}

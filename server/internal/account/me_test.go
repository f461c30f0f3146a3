package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"shiftmark/server/api"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/testkit"
)

func TestMeHasTheOrganisationsSettingsAndLockDate(t *testing.T) {
	server := testkit.StartServer(t)
	lockedThrough := time.Date(2026, time.December, 31, 0, 0, 0, 0, time.UTC)
	organisation := server.CreateOrganisation(func(row *model.Organisation) { row.LockedThrough = &lockedThrough })

	me := server.CreateUser(organisation).GetMe()

	expected := api.OrganisationSettings{WeekStart: api.WeekdayMonday, MaxShiftHours: 13, WeeklyOvertimeMinutes: 2400, RetentionMonths: 48}
	assert.Equal(t, expected, me.Settings)
	assert.Equal(t, &api.Date{Time: lockedThrough}, me.LockedThrough)
}

func TestSetLanguageChangesTheCallersLanguage(t *testing.T) {
	employee := testkit.StartWorkplace(t).Employee

	employee.Put("/me/language", api.LanguageRequest{Language: api.LanguageDe}).RequireStatus(http.StatusNoContent)

	assert.Equal(t, api.LanguageDe, employee.GetMe().Language)
}

func TestRepeatedDeletionRequestKeepsTheFirstTime(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	workplace.Employee.Post("/me/deletion-request", nil).RequireStatus(http.StatusOK)
	workplace.Clock.Advance(time.Hour)

	me := testkit.Decode[api.Me](workplace.Employee.Post("/me/deletion-request", nil), http.StatusOK)

	assert.Equal(t, &testkit.StartTime, me.DeletionRequestedAt)
}

func TestDeletionRequestCanBeWithdrawn(t *testing.T) {
	employee := testkit.StartWorkplace(t).Employee
	employee.Post("/me/deletion-request", nil).RequireStatus(http.StatusOK)

	me := testkit.Decode[api.Me](employee.Delete("/me/deletion-request"), http.StatusOK)

	assert.Nil(t, me.DeletionRequestedAt)
}

func TestLastAdministratorCannotRequestDeletion(t *testing.T) {
	testkit.StartWorkplace(t).Admin.Post("/me/deletion-request", nil).RequireError(api.ErrorCodeLastAdmin)
}

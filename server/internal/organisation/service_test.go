package organisation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftmark/server/api"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/testkit"
)

var defaultSettings = api.OrganisationSettings{
	WeekStart: api.WeekdayMonday, MaxShiftHours: 13, WeeklyOvertimeMinutes: 2400, RetentionMonths: 48,
}

func getOrganisation(admin *testkit.User) api.Organisation {
	return testkit.Decode[api.Organisation](admin.Get("/organisation"), http.StatusOK)
}

func TestGetReturnsTheCodeAndTheDefaultSettings(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	row := workplace.Organisation

	assert.Equal(
		t,
		api.Organisation{ID: row.ID, Name: row.Name, Code: row.Code, Settings: defaultSettings},
		getOrganisation(workplace.Admin),
	)
}

func TestUpdateStoresTheNameAndEverySetting(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	settings := api.OrganisationSettings{
		WeekStart: api.WeekdaySunday, MaxShiftHours: 10, WeeklyOvertimeMinutes: 2700, DailyOvertimeMinutes: new(480), RetentionMonths: 12,
	}

	response := workplace.Admin.Put("/organisation", api.OrganisationInput{Name: " Güneş Ltd ", Settings: settings})

	expected := api.Organisation{ID: workplace.Organisation.ID, Name: "Güneş Ltd", Code: workplace.Organisation.Code, Settings: settings}
	assert.Equal(t, expected, testkit.Decode[api.Organisation](response, http.StatusOK))
	assert.Equal(t, expected, getOrganisation(workplace.Admin))
}

func TestUpdateLeavesOtherOrganisationsUnchanged(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	otherAdmin := workplace.CreateAdmin(workplace.CreateOrganisation())

	workplace.UpdateSettings(func(settings *api.OrganisationSettings) { settings.RetentionMonths = 1 })

	assert.Equal(t, defaultSettings, getOrganisation(otherAdmin).Settings)
}

func TestUpdateWithoutADailyThresholdRemovesIt(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	workplace.UpdateSettings(func(settings *api.OrganisationSettings) { settings.DailyOvertimeMinutes = new(480) })

	workplace.UpdateSettings(func(settings *api.OrganisationSettings) { settings.DailyOvertimeMinutes = nil })

	assert.Nil(t, getOrganisation(workplace.Admin).Settings.DailyOvertimeMinutes)
}

func TestLoweringMaxShiftHoursMakesALongerShiftPending(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	workplace.Scan(testkit.GetJanuaryTime(13, 8))
	workplace.Scan(testkit.GetJanuaryTime(13, 20))

	workplace.UpdateSettings(func(settings *api.OrganisationSettings) { settings.MaxShiftHours = 10 })

	assert.Equal(t, 720, workplace.Employee.LoadDays()[0].PendingMinutes)
}

func TestUpdateNotifiesEmployees(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	socket := workplace.Employee.OpenSocket()

	workplace.UpdateSettings(func(settings *api.OrganisationSettings) { settings.WeekStart = api.WeekdaySunday })

	assert.Equal(t, api.EventTypeOrganisationChanged, socket.ReadEvent())
}

func TestRepeatedUpdateIsAuditedOnce(t *testing.T) {
	workplace := testkit.StartWorkplace(t)

	for range 2 {
		workplace.UpdateSettings(func(settings *api.OrganisationSettings) { settings.DailyOvertimeMinutes = new(480) })
	}

	entries := workplace.Admin.ListAuditEntries()
	require.Len(t, entries, 1)
	values := map[string]any{
		"name": "Northwind", "weekStart": "monday", "maxShiftHours": 13.0, "weeklyOvertimeMinutes": 2400.0, "retentionMonths": 48.0,
	}
	assert.Equal(t, &values, entries[0].Before)
	values["dailyOvertimeMinutes"] = 480.0
	assert.Equal(t, &values, entries[0].After)
}

func TestOnlyTheNewCodeAdmitsRegistrations(t *testing.T) {
	workplace := testkit.StartWorkplace(t)

	newCode := testkit.Decode[api.Organisation](workplace.Admin.Post("/organisation/code", nil), http.StatusOK).Code

	workplace.Register(workplace.NewRegistration(workplace.Organisation)).RequireError(api.ErrorCodeInvalidOrgCode)
	workplace.Register(workplace.NewRegistration(model.Organisation{Code: newCode})).RequireStatus(http.StatusCreated)
}

func TestReplacingTheCodeIsAuditedWithoutEitherCode(t *testing.T) {
	admin := testkit.StartWorkplace(t).Admin

	admin.Post("/organisation/code", nil).RequireStatus(http.StatusOK)

	entry := admin.ListAuditEntries()[0]
	assert.Equal(t, api.AuditEntry{
		ID: entry.ID, Action: api.AuditActionOrganisationCodeReplaced, ActorName: &admin.FullName, CreatedAt: testkit.StartTime,
	}, entry)
}

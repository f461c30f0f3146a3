package retention_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftmark/server/api"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/testkit"
)

var tablesWithHistory = []string{
	"records WHERE user_id = ?", "shifts WHERE user_id = ?", "corrections WHERE user_id = ?", "audit_entries WHERE subject_id = ?",
}

// addHistory gives user one row in each of tablesWithHistory.
func addHistory(workplace testkit.Workplace, user *testkit.User) {
	user.Scan(workplace.Site, testkit.StartTime)
	workplace.InsertOpenCorrection(user)
	workplace.Admin.IssueCode("transfer", user.ID)
}

// runPurgeAt runs the job and signs the administrator in again, since their token has expired by then.
func runPurgeAt(workplace testkit.Workplace, now time.Time) {
	workplace.Clock.Set(now)
	workplace.RunJob("purge_deleted_users")
	workplace.Admin.Client = workplace.SignIn(workplace.Admin, nil)
}

func TestPurgeRemovesTheHistoryOfEveryDuePerson(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	users := []*testkit.User{workplace.Employee, workplace.CreateUser(workplace.Organisation)}
	for _, user := range users {
		addHistory(workplace, user)
		workplace.Admin.DeleteAccount(user)
	}

	runPurgeAt(workplace, testkit.StartTime.AddDate(0, 48, 0))

	for _, user := range users {
		for _, source := range tablesWithHistory {
			assert.Zero(t, workplace.CountRows(source, user.ID), source)
		}
		assert.Equal(t, 1, workplace.CountRows("users WHERE id = ? AND full_name || sort_name || employee_no = ''", user.ID))
	}
}

func TestPurgeWaitsForTheEndOfTheRetentionPeriod(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	workplace.Admin.DeleteAccount(workplace.Employee)

	runPurgeAt(workplace, testkit.StartTime.AddDate(0, 48, 0).Add(-time.Second))

	workplace.Admin.Get("/people/" + workplace.Employee.ID).RequireStatus(http.StatusOK)
}

func TestPurgeFollowsEachOrganisationsRetentionPeriod(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	workplace.Admin.DeleteAccount(workplace.Employee)
	otherOrganisation := workplace.CreateOrganisation(func(row *model.Organisation) { row.RetentionMonths = 1 })
	workplace.CreateAdmin(otherOrganisation).DeleteAccount(workplace.CreateUser(otherOrganisation))

	runPurgeAt(workplace, testkit.StartTime.AddDate(0, 1, 0))

	assert.Equal(t, 1, workplace.CountRows("users WHERE purged_at IS NOT NULL AND org_id = ?", otherOrganisation.ID))
	assert.Zero(t, workplace.CountRows("users WHERE purged_at IS NOT NULL AND org_id = ?", workplace.Organisation.ID))
}

func TestPurgeKeepsTheHistoryOfCurrentStaff(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	addHistory(workplace, workplace.Employee)
	workplace.Admin.DeleteAccount(workplace.CreateUser(workplace.Organisation))

	runPurgeAt(workplace, testkit.StartTime.AddDate(10, 0, 0))

	for _, source := range tablesWithHistory {
		assert.Equal(t, 1, workplace.CountRows(source, workplace.Employee.ID), source)
	}
}

func TestPurgeKeepsAuditEntriesThatThePersonMadeAboutOthers(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	formerAdmin := workplace.CreateAdmin(workplace.Organisation)
	formerAdmin.IssueCode("transfer", workplace.Employee.ID)
	workplace.Admin.DeleteAccount(formerAdmin)

	runPurgeAt(workplace, testkit.StartTime.AddDate(0, 48, 0))

	entries := workplace.Admin.ListAuditEntries()
	require.Len(t, entries, 1)
	assert.Equal(t, api.AuditActionTransferCodeIssued, entries[0].Action)
}

func TestPurgedPersonIsNeitherListedNorFound(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	workplace.Admin.DeleteAccount(workplace.Employee)

	runPurgeAt(workplace, testkit.StartTime.AddDate(0, 48, 0))

	assert.Empty(t, testkit.Decode[api.PersonPage](workplace.Admin.Get("/people?filter=inactive"), http.StatusOK).Items)
	workplace.Admin.Get("/people/" + workplace.Employee.ID).RequireError(api.ErrorCodeNotFound)
}

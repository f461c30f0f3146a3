package periodlock_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftmark/server/api"
	"shiftmark/server/internal/testkit"
)

// listBlockers returns the date and kind of each blocker, read in pages of one.
func listBlockers(admin *testkit.User, through string) []string {
	var blockers []string
	for cursor := new(""); cursor != nil; {
		page := testkit.Decode[api.LockBlockerPage](
			admin.Get("/period-lock/blockers?limit=1&through="+through+"&cursor="+*cursor),
			http.StatusOK,
		)
		for _, blocker := range page.Items {
			blockers = append(blockers, blocker.Date.String()+" "+string(blocker.Kind))
		}
		cursor = page.NextCursor
	}
	return blockers
}

func newExitRequest(w testkit.Workplace, localTime string) api.CorrectionRequest {
	return testkit.NewCorrectionRequest(w.NewAddition(api.RecordTypeExit, localTime))
}

func TestEveryKindOfBlockerIsListedOldestFirst(t *testing.T) {
	w := testkit.StartWorkplace(t)
	w.Employee.WorkShift(w.Site, testkit.GetJanuaryTime(4, 8), time.Hour, testkit.WeakenLocation)
	w.Employee.WorkShift(w.Site, testkit.GetJanuaryTime(4, 12), time.Hour, testkit.WeakenLocation)
	w.Scan(testkit.GetJanuaryTime(5, 8))
	w.Employee.WorkShift(w.Site, testkit.GetJanuaryTime(6, 8), time.Hour)
	w.Scan(testkit.GetJanuaryTime(12, 22))
	w.Clock.Set(testkit.GetJanuaryTime(13, 1))
	w.Admin.Post("/people/"+w.Employee.ID+"/corrections", newExitRequest(w, "2027-01-08T17:00")).RequireStatus(http.StatusCreated)
	w.Employee.Post("/corrections", newExitRequest(w, "2027-01-05T17:00")).RequireStatus(http.StatusCreated)

	assert.Equal(t, []string{
		"2027-01-04 pending_time",
		"2027-01-05 missing_exit",
		"2027-01-05 open_request",
		"2027-01-08 missing_entry",
		"2027-01-12 open_entry",
	}, listBlockers(w.Admin, "2027-01-12"))
}

func TestRefusalCarriesTheBlockersAndLocksNothing(t *testing.T) {
	w := testkit.StartWorkplace(t)
	request := newExitRequest(w, "2027-01-05T17:00")
	w.Employee.Post("/corrections", request).RequireStatus(http.StatusCreated)

	actual := w.LockThrough("2027-01-05").RequireError(api.ErrorCodeLockBlocked).Blockers

	require.NotNil(t, actual)
	assert.Equal(t, []api.LockBlocker{{
		Kind: api.LockBlockerKindOpenRequest, Person: w.Employee.ToReference(),
		Date: api.Date{Time: testkit.GetJanuaryTime(5, 0)}, CorrectionID: &request.ID,
	}}, actual.Items)
	assert.Empty(t, getLockedThrough(w.Admin))
}

func TestLaterDaysDoNotBlock(t *testing.T) {
	w := testkit.StartWorkplace(t)
	w.Scan(testkit.GetJanuaryTime(6, 8))

	w.LockThrough("2027-01-05").RequireStatus(http.StatusOK)
}

func TestAnotherOrganisationHasNoBlockers(t *testing.T) {
	w := testkit.StartWorkplace(t)
	w.Scan(monday)

	assert.Empty(t, listBlockers(w.CreateAdmin(w.CreateOrganisation()), "2027-01-12"))
}

func TestMissingExitOfADeletedPersonAtADeletedSiteCanBeSettled(t *testing.T) {
	w := testkit.StartWorkplace(t)
	w.Scan(monday)
	w.Clock.Set(testkit.StartTime)
	w.Admin.DeleteAccount(w.Employee)
	w.Admin.Delete("/sites/" + w.Site.ID).RequireStatus(http.StatusNoContent)
	require.Equal(t, []string{"2027-01-04 missing_exit"}, listBlockers(w.Admin, "2027-01-05"))

	w.PostDirectChanges(w.NewAddition(api.RecordTypeExit, "2027-01-04T17:00")).RequireStatus(http.StatusCreated)

	w.LockThrough("2027-01-05").RequireStatus(http.StatusOK)
}

package report_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"shiftmark/server/api"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/testkit"
)

// startEmptyList returns a workplace whose list contains only "Zz Admin".
func startEmptyList(t *testing.T) testkit.Workplace {
	server := testkit.StartServer(t)
	organisation := server.CreateOrganisation()
	admin := server.CreateAdmin(organisation, func(user *model.User) { user.FullName = "Zz Admin" })
	return testkit.Workplace{Server: server, Organisation: organisation, Site: server.CreateSite(organisation), Admin: admin}
}

// listNames returns the names of every page.
func listNames(w testkit.Workplace, query string) []string {
	var names []string
	for cursor := new(""); cursor != nil; {
		page := testkit.Decode[api.TimesheetPage](w.Admin.Get("/timesheets?"+query+"&cursor="+*cursor), http.StatusOK)
		for _, row := range page.Items {
			names = append(names, row.Person.FullName)
		}
		cursor = page.NextCursor
	}
	return names
}

func TestPeopleWithProblemsComeFirstAtEveryPageSize(t *testing.T) {
	w := startEmptyList(t)
	w.CreateNamedUser("Çağla").WorkShift(w.Site, monday, time.Hour)
	w.CreateNamedUser("ana")
	w.CreateNamedUser("Pending").WorkShift(w.Site, monday, time.Hour, testkit.WeakenLocation)
	w.CreateNamedUser("Missing exit").Scan(w.Site, monday)
	w.CreateNamedUser("Still at work").Scan(w.Site, monday.AddDate(0, 0, 1))

	for _, limit := range []string{"1", "2", "3", "50"} {
		actual := listNames(w, january+"&limit="+limit)
		assert.Equal(t, []string{"Missing exit", "Pending", "ana", "Çağla", "Still at work", "Zz Admin"}, actual, limit)
	}
}

func TestOpenEntryBecomesAProblemAfter16Hours(t *testing.T) {
	w := startEmptyList(t)
	w.CreateNamedUser("Zzz Worker").Scan(w.Site, monday)
	getFirstRow := func() api.TimesheetRow {
		return testkit.Decode[api.TimesheetPage](w.Admin.Get("/timesheets?"+january), http.StatusOK).Items[0]
	}

	w.Clock.Advance(16 * time.Hour)
	assert.Equal(t, "Zz Admin", getFirstRow().Person.FullName)

	w.Clock.Advance(time.Millisecond)
	assert.Equal(t, 1, getFirstRow().Totals.ProblemDayCount)
}

func TestProblemOutsideTheRangeDoesNotMoveAPerson(t *testing.T) {
	w := startEmptyList(t)
	w.CreateNamedUser("Zzz Worker").WorkShift(w.Site, monday, time.Hour, testkit.WeakenLocation)

	assert.Equal(t, []string{"Zz Admin", "Zzz Worker"}, listNames(w, "from=2027-01-12&to=2027-01-31"))
}

func TestLeaverIsListedOnlyForRangesWithTheirTime(t *testing.T) {
	w := startEmptyList(t)
	leaver := w.CreateNamedUser("Leaver")
	leaver.WorkShift(w.Site, monday, time.Hour)

	w.Admin.Patch("/people/"+leaver.ID, map[string]string{"status": "disabled"}).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Leaver", "Zz Admin"}, listNames(w, january))
	assert.Equal(t, []string{"Zz Admin"}, listNames(w, "from=2027-01-12&to=2027-01-31"))
}

func TestApplicantsAndOtherOrganisationsAreNotListed(t *testing.T) {
	w := startEmptyList(t)
	w.CreateNamedUser("Applicant", func(user *model.User) { user.Status = api.UserStatusPending })
	w.CreateUser(w.CreateOrganisation())

	assert.Equal(t, []string{"Zz Admin"}, listNames(w, january))
}

func TestSiteListsOnlyPeopleWithTimeThere(t *testing.T) {
	w := startEmptyList(t)
	w.CreateNamedUser("Here").WorkShift(w.Site, monday, time.Hour)
	w.CreateNamedUser("Elsewhere").WorkShift(w.CreateSite(w.Organisation), monday, time.Hour, testkit.WeakenLocation)

	assert.Equal(t, []string{"Here"}, listNames(w, january+"&siteId="+w.Site.ID))
}

func TestSearchFiltersBothSections(t *testing.T) {
	w := startEmptyList(t)
	w.CreateNamedUser("Ayşe Işık")
	w.CreateNamedUser("Zeynep Işık").WorkShift(w.Site, monday, time.Hour, testkit.WeakenLocation)
	w.CreateNamedUser("Ben King").WorkShift(w.Site, monday, time.Hour, testkit.WeakenLocation)

	assert.Equal(t, []string{"Zeynep Işık", "Ayşe Işık"}, listNames(w, january+"&search=i%C5%9Fik"))
}

func TestStatementCountDoesNotGrowWithThePage(t *testing.T) {
	w := startEmptyList(t)
	countStatements := func() int64 {
		countBefore := w.Pool.GetStatementCount()
		listNames(w, january)
		return w.Pool.GetStatementCount() - countBefore
	}
	expected := countStatements()
	for range 5 {
		w.CreateNamedUser("Worker")
	}

	assert.Equal(t, expected, countStatements())
}

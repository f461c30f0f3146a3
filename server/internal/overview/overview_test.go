package overview_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftmark/server/api"
	"shiftmark/server/internal/identifier"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/paging"
	"shiftmark/server/internal/testkit"
)

var morning = testkit.GetJanuaryTime(13, 8)

func getOverview(admin *testkit.User) api.Overview {
	return testkit.Decode[api.Overview](admin.Get("/overview"), http.StatusOK)
}

func listPresence(admin *testkit.User, query string) api.PresencePage {
	return testkit.Decode[api.PresencePage](admin.Get("/presence"+query), http.StatusOK)
}

func listNames(admin *testkit.User, query string) []string {
	return paging.MapRows(listPresence(admin, query).Items, func(presence api.Presence) string { return presence.Person.FullName })
}

func TestOverviewShowsNothingOfAnotherOrganisation(t *testing.T) {
	w := testkit.StartWorkplace(t)
	w.Scan(morning, testkit.WeakenLocation)
	otherAdmin := w.CreateAdmin(w.CreateOrganisation())

	assert.Equal(t, api.Overview{ActiveCount: 1, Sites: []api.SiteOverview{}}, getOverview(otherAdmin))
	assert.Empty(t, listNames(otherAdmin, ""))
	otherAdmin.Get("/presence?siteId=" + w.Site.ID).RequireError(api.ErrorCodeNotFound)
}

func TestOverviewCountsOpenEntriesPerSite(t *testing.T) {
	w := testkit.StartWorkplace(t)
	annex := w.CreateSite(w.Organisation, func(site *model.Site) { site.Name = "annex" })
	w.Admin.WorkShift(annex, morning, time.Hour)
	w.Scan(morning.Add(time.Hour))

	actual := getOverview(w.Admin)

	assert.Equal(t, 1, actual.AtWorkCount)
	assert.Equal(t, []api.SiteOverview{{ID: annex.ID, Name: "annex"}, {ID: w.Site.ID, Name: w.Site.Name, AtWorkCount: 1}}, actual.Sites)
}

func TestPersonAtADeletedSiteStillCounts(t *testing.T) {
	w := testkit.StartWorkplace(t)
	w.Scan(morning)

	w.Admin.Delete("/sites/" + w.Site.ID).RequireStatus(http.StatusNoContent)

	assert.Equal(t, api.Overview{AtWorkCount: 1, ActiveCount: 2, Sites: []api.SiteOverview{}}, getOverview(w.Admin))
}

func TestLastContactIsThatOfTheDisplaySilentLongest(t *testing.T) {
	w := testkit.StartWorkplace(t)
	w.Insert(&[]model.Display{
		{ID: identifier.NewID(), SiteID: w.Site.ID, LastContactAt: morning},
		{ID: identifier.NewID(), SiteID: w.Site.ID, LastContactAt: morning.Add(-time.Hour)},
		{ID: identifier.NewID(), SiteID: w.Site.ID, LastContactAt: morning.Add(-2 * time.Hour), RevokedAt: &morning},
	})

	actual := getOverview(w.Admin).Sites[0]

	assert.Equal(t, 2, actual.DisplayCount)
	assert.Equal(t, new(morning.Add(-time.Hour)), actual.LastContactAt)
}

func TestOverviewCountsWhatNeedsAttention(t *testing.T) {
	w := testkit.StartWorkplace(t)
	w.Scan(morning, testkit.WeakenLocation)
	w.Scan(morning.Add(time.Hour), testkit.WeakenLocation)
	for range 3 {
		w.CreateUser(w.Organisation, func(user *model.User) { user.Status = api.UserStatusPending })
	}
	for _, status := range []api.CorrectionStatus{api.CorrectionStatusOpen, api.CorrectionStatusDeclined} {
		w.Insert(&model.Correction{
			ID: uuid.NewString(), OrgID: w.Organisation.ID, UserID: w.Employee.ID, Status: status, Changes: []api.ChangeSummary{},
		})
	}
	w.Employee.Post("/me/deletion-request", nil).RequireStatus(http.StatusOK)

	actual := getOverview(w.Admin)

	actual.Sites = nil
	assert.Equal(t, api.Overview{ActiveCount: 2, ApprovalCount: 3, ReviewCount: 2, CorrectionCount: 1, DeletionRequestCount: 1}, actual)
}

func TestPresenceShowsTheEntryInTheSitesOffset(t *testing.T) {
	w := testkit.StartWorkplace(t, func(site *model.Site) { site.TimeZone = "Europe/Istanbul" })
	w.Scan(morning)

	actual := listPresence(w.Admin, "").Items[0]

	assert.Equal(t, w.Employee.ToReference(), actual.Person)
	assert.Equal(t, &w.Site.Name, actual.SiteName)
	assert.Equal(t, "2027-01-13T11:00:00+03:00", actual.EnteredAt.Format(time.RFC3339))
}

func TestPresenceEndsAfter16Hours(t *testing.T) {
	// The entry's local date is two days before the UTC date at which it expires.
	w := testkit.StartWorkplace(t, func(site *model.Site) { site.TimeZone = "Pacific/Honolulu" })
	w.Scan(testkit.GetJanuaryTime(13, 9))

	w.Clock.Advance(16 * time.Hour)
	assert.Len(t, listNames(w.Admin, ""), 1)

	w.Clock.Advance(time.Millisecond)
	assert.Empty(t, listNames(w.Admin, ""))
}

func TestPresenceIncludesAnEntryUnderReview(t *testing.T) {
	w := testkit.StartWorkplace(t)
	w.Scan(morning, testkit.WeakenLocation)

	assert.Equal(t, []string{w.Employee.FullName}, listNames(w.Admin, ""))
}

func TestPresenceIsFilteredBySite(t *testing.T) {
	w := testkit.StartWorkplace(t)
	w.Scan(morning)
	w.Admin.Scan(w.CreateSite(w.Organisation), morning)

	assert.Equal(t, []string{w.Employee.FullName}, listNames(w.Admin, "?siteId="+w.Site.ID))
}

func TestPresenceIsPagedByName(t *testing.T) {
	w := testkit.StartWorkplace(t)
	for _, name := range []string{"Zoe", "Çağla", "ana"} {
		w.CreateNamedUser(name).Scan(w.Site, morning)
	}

	cursor := listPresence(w.Admin, "?limit=1").NextCursor

	require.NotNil(t, cursor)
	assert.Equal(t, []string{"Çağla", "Zoe"}, listNames(w.Admin, "?cursor="+*cursor))
}

func TestPresenceOfManyPeopleIsPagedByName(t *testing.T) {
	w := testkit.StartWorkplace(t)
	w.Exec(`
		WITH people AS (
			INSERT INTO users (id, org_id, full_name, sort_name, employee_no, role, status, created_at)
			SELECT left(md5(name), 12), @orgID, name, name, name, 'employee', 'active', @now
			FROM generate_series(1000, 1999) AS number, concat(number) AS name
			RETURNING id, full_name
		)
		INSERT INTO shifts (org_id, user_id, work_date, started_at, site_id, entry_at, entry_offset_sec, is_pending, is_superseded)
		SELECT @orgID, id, '2027-01-13', @now, @siteID, @now, 0, false, false FROM people WHERE full_name::integer % 2 = 1`,
		map[string]any{"orgID": w.Organisation.ID, "siteID": w.Site.ID, "now": morning})

	cursor := listPresence(w.Admin, "?limit=2").NextCursor

	require.NotNil(t, cursor)
	assert.Equal(t, []string{"1005", "1007"}, listNames(w.Admin, "?limit=2&cursor="+*cursor))
}

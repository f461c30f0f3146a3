package site_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"shiftmark/server/api"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/testkit"
)

func newInput() api.SiteInput {
	return api.SiteInput{Name: "Depot", Lat: 41.008235, Lng: 28.978401, RadiusM: 150, RotationSec: 20, TimeZone: "Europe/Istanbul"}
}

func startWithAdmin(t *testing.T) (*testkit.Server, model.Organisation, *testkit.User) {
	server := testkit.StartServer(t)
	organisation := server.CreateOrganisation()
	return server, organisation, server.CreateAdmin(organisation)
}

func createSite(admin *testkit.User) api.Site {
	return testkit.Decode[api.Site](admin.Post("/sites", newInput()), http.StatusCreated)
}

func listVersions(t *testing.T, server *testkit.Server) []model.SiteVersion {
	var versions []model.SiteVersion
	require.NoError(t, server.DB.Order("id").Find(&versions).Error)
	return versions
}

func TestCreatedSiteIsReadableByAnEmployee(t *testing.T) {
	server, organisation, admin := startWithAdmin(t)
	input := newInput()
	input.Name = "  Depot "

	created := testkit.Decode[api.Site](admin.Post("/sites", input), http.StatusCreated)

	expected := api.Site{
		ID: created.ID, OrgID: organisation.ID, Name: "Depot", Lat: 41.008235, Lng: 28.978401,
		RadiusM: 150, RotationSec: 20, TimeZone: "Europe/Istanbul",
	}
	require.Equal(t, expected, testkit.Decode[api.Site](server.CreateUser(organisation).Get("/sites/"+created.ID), http.StatusOK))
}

func TestTimeZoneMustBeAnIANAName(t *testing.T) {
	_, _, admin := startWithAdmin(t)
	input := newInput()
	for _, input.TimeZone = range []string{"", "Local", "localtime", "Europe/Atlantis", "Europe", "Europe//Berlin", "right/UTC", "+03:00"} {
		admin.Post("/sites", input).RequireInvalidField("timeZone")
	}
	for _, input.TimeZone = range []string{"UTC", "Etc/GMT+3", "America/Argentina/Buenos_Aires", "America/Port-au-Prince", "Asia/Calcutta"} {
		admin.Post("/sites", input).RequireStatus(http.StatusCreated)
	}
}

func TestNameOfUnicodeSpacesIsRefused(t *testing.T) {
	_, _, admin := startWithAdmin(t)
	input := newInput()
	input.Name = "\u00a0\u2003"

	admin.Post("/sites", input).RequireInvalidField("name")
}

func TestListIsPagedByNameIgnoringCaseAndDiacritics(t *testing.T) {
	server, organisation, admin := startWithAdmin(t)
	for _, name := range []string{"Yard", "annex", "Depot", "Depot", "Çorlu"} {
		server.CreateSite(organisation, func(site *model.Site) { site.Name = name })
	}
	server.CreateSite(server.CreateOrganisation())

	var actual []string
	for cursor := new(""); cursor != nil; {
		page := testkit.Decode[api.SitePage](admin.Get("/sites?limit=1&cursor="+*cursor), http.StatusOK)
		actual, cursor = append(actual, page.Items[0].Name), page.NextCursor
	}

	require.Equal(t, []string{"annex", "Çorlu", "Depot", "Depot", "Yard"}, actual)
}

func TestUpdateKeepsThePreviousValuesAsAVersion(t *testing.T) {
	server, _, admin := startWithAdmin(t)
	site := createSite(admin)
	server.Clock.Advance(time.Hour)
	input := newInput()
	input.RadiusM, input.RotationSec = 400, 60

	admin.Put("/sites/"+site.ID, input).RequireStatus(http.StatusOK)

	expected := model.SiteVersion{
		ID: 1, SiteID: site.ID, Lat: site.Lat, Lng: site.Lng, RadiusM: 150, RotationSec: 20, ReplacedAt: server.Clock.Now(),
	}
	require.Equal(t, []model.SiteVersion{expected}, listVersions(t, server))
}

func TestUpdateStoresZeroCoordinates(t *testing.T) {
	_, _, admin := startWithAdmin(t)
	expected := createSite(admin)
	input := newInput()
	input.Lat, input.Lng, expected.Lat, expected.Lng = 0, 0, 0, 0

	admin.Put("/sites/"+expected.ID, input).RequireStatus(http.StatusOK)

	require.Equal(t, expected, testkit.Decode[api.Site](admin.Get("/sites/"+expected.ID), http.StatusOK))
}

func TestRenamedSiteIsSortedByItsNewName(t *testing.T) {
	server, organisation, admin := startWithAdmin(t)
	server.CreateSite(organisation, func(site *model.Site) { site.Name = "Berlin" })
	input := newInput()
	input.Name = "Ávila"

	admin.Put("/sites/"+createSite(admin).ID, input).RequireStatus(http.StatusOK)

	require.Equal(t, "Ávila", testkit.Decode[api.SitePage](admin.Get("/sites"), http.StatusOK).Items[0].Name)
}

func TestRenamingAddsNoVersion(t *testing.T) {
	server, _, admin := startWithAdmin(t)
	input := newInput()
	input.Name = "North depot"

	updated := testkit.Decode[api.Site](admin.Put("/sites/"+createSite(admin).ID, input), http.StatusOK)

	require.Equal(t, "North depot", updated.Name)
	require.Empty(t, listVersions(t, server))
}

func TestDeletedSiteIsHiddenButKeepsItsRow(t *testing.T) {
	server, _, admin := startWithAdmin(t)
	site := createSite(admin)

	admin.Delete("/sites/" + site.ID).RequireStatus(http.StatusNoContent)

	admin.Get("/sites/" + site.ID).RequireError(api.ErrorCodeNotFound)
	require.Empty(t, testkit.Decode[api.SitePage](admin.Get("/sites"), http.StatusOK).Items)
	var row model.Site
	require.NoError(t, server.DB.Take(&row, "id = ?", site.ID).Error)
	require.Equal(t, &testkit.StartTime, row.DeletedAt)
}

func TestSiteOfAnotherOrganisationIsNotFound(t *testing.T) {
	server, _, admin := startWithAdmin(t)
	path := "/sites/" + server.CreateSite(server.CreateOrganisation()).ID

	admin.Get(path).RequireError(api.ErrorCodeNotFound)
	admin.Put(path, newInput()).RequireError(api.ErrorCodeNotFound)
	admin.Delete(path).RequireError(api.ErrorCodeNotFound)
}

func TestEveryEffectiveChangeIsAudited(t *testing.T) {
	_, _, admin := startWithAdmin(t)
	path := "/sites/" + createSite(admin).ID
	input := newInput()
	admin.Put(path, input).RequireStatus(http.StatusOK)
	input.RadiusM = 400
	admin.Put(path, input).RequireStatus(http.StatusOK)
	admin.Delete(path).RequireStatus(http.StatusNoContent)

	entries := testkit.Decode[api.AuditPage](admin.Get("/audit"), http.StatusOK).Items

	require.Len(t, entries, 3)
	require.Equal(t,
		[]api.AuditAction{api.AuditActionSiteDeleted, api.AuditActionSiteUpdated, api.AuditActionSiteCreated},
		[]api.AuditAction{entries[0].Action, entries[1].Action, entries[2].Action})
	require.EqualValues(t, 150, (*entries[1].Before)["radiusM"])
	require.EqualValues(t, 400, (*entries[1].After)["radiusM"])
}

func TestChangeIsAnnouncedToEmployees(t *testing.T) {
	server, organisation, admin := startWithAdmin(t)
	socket := server.CreateUser(organisation).OpenSocket()

	createSite(admin)

	require.Equal(t, api.EventTypeSitesChanged, socket.ReadEvent())
}

func TestConcurrentRequestsCannotPassTheSiteLimit(t *testing.T) {
	server, organisation, admin := startWithAdmin(t)
	server.Exec(`INSERT INTO sites (id, org_id, name, sort_name, lat, lng, radius_m, rotation_sec, time_zone, created_at)
		SELECT lpad(number::text, 12, '0'), ?, 'Site', 'site', 0, 0, 100, 30, 'UTC', ? FROM generate_series(1, 499) AS number`,
		organisation.ID, testkit.StartTime)

	actual := testkit.CountOutcomes(3, func(int) *testkit.Response { return admin.Post("/sites", newInput()) })

	require.Equal(t, map[string]int{"ok": 1, "limit_reached": 2}, actual)
}

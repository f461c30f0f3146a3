package display_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"shiftmark/server/api"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/testkit"
)

type fixture struct {
	*testkit.Server
	organisation model.Organisation
	site         model.Site
	admin        *testkit.User
}

func newFixture(t *testing.T, siteEdits ...func(*model.Site)) fixture {
	server := testkit.StartServer(t)
	organisation := server.CreateOrganisation()
	return fixture{server, organisation, server.CreateSite(organisation, siteEdits...), server.CreateAdmin(organisation)}
}

// startDisplay signs the administrator in on a tablet and turns that into a display.
func (f fixture) startDisplay(name string) (api.DisplaySession, *testkit.Client) {
	response := f.SignIn(f.admin, nil).Post("/sites/"+f.site.ID+"/displays", api.DisplayRequest{Name: name})
	session := testkit.Decode[api.DisplaySession](response, http.StatusCreated)
	return session, f.NewClient(session.Token)
}

func (f fixture) listDisplays(query string) api.DisplayPage {
	return testkit.Decode[api.DisplayPage](f.admin.Get("/sites/"+f.site.ID+"/displays"+query), http.StatusOK)
}

func TestStartEndsOnlyTheCallingSession(t *testing.T) {
	f := newFixture(t)
	tablet := f.SignIn(f.admin, nil)

	tablet.Post("/sites/"+f.site.ID+"/displays", api.DisplayRequest{Name: "Gate"}).RequireStatus(http.StatusCreated)

	tablet.Get("/sites").RequireError(api.ErrorCodeUnauthenticated)
	f.admin.Get("/sites").RequireStatus(http.StatusOK)
}

func TestRefusedStartKeepsTheSession(t *testing.T) {
	f := newFixture(t)
	foreignSite := f.CreateSite(f.CreateOrganisation())

	f.admin.Post("/sites/"+foreignSite.ID+"/displays", api.DisplayRequest{Name: "Gate"}).RequireError(api.ErrorCodeNotFound)

	f.admin.Get("/sites").RequireStatus(http.StatusOK)
}

func TestDisplayTokenReadsOnlyCodes(t *testing.T) {
	_, display := newFixture(t).startDisplay("Gate")

	display.Get("/display/codes").RequireStatus(http.StatusOK)
	display.Get("/sites").RequireError(api.ErrorCodeForbidden)
	display.Post("/records", nil).RequireError(api.ErrorCodeForbidden)
}

func TestReadingCodesUpdatesTheLastContact(t *testing.T) {
	f := newFixture(t)
	_, display := f.startDisplay("Gate")
	f.Clock.Advance(time.Minute)

	display.Get("/display/codes").RequireStatus(http.StatusOK)

	require.Equal(t, f.Clock.Now(), f.listDisplays("").Items[0].LastContactAt)
}

func TestListIsPagedNewestFirst(t *testing.T) {
	f := newFixture(t)
	older, _ := f.startDisplay("Gate")
	f.Clock.Advance(time.Minute)
	newer, _ := f.startDisplay("Canteen")

	firstPage := f.listDisplays("?limit=1")
	secondPage := f.listDisplays("?limit=1&cursor=" + *firstPage.NextCursor)

	require.Equal(t, []api.Display{newer.Display}, firstPage.Items)
	require.Equal(t, api.DisplayPage{Items: []api.Display{older.Display}}, secondPage)
}

func TestRevokeAffectsOnlyThatDisplay(t *testing.T) {
	f := newFixture(t)
	revokedSession, revoked := f.startDisplay("Gate")
	keptSession, kept := f.startDisplay("Canteen")

	f.admin.Delete("/displays/" + revokedSession.Display.ID).RequireStatus(http.StatusNoContent)

	revoked.Get("/display/codes").RequireError(api.ErrorCodeUnauthenticated)
	kept.Get("/display/codes").RequireStatus(http.StatusOK)
	require.Equal(t, []api.Display{keptSession.Display}, f.listDisplays("").Items)
}

func TestDeletingTheSiteRevokesItsDisplays(t *testing.T) {
	f := newFixture(t)
	_, display := f.startDisplay("Gate")

	f.admin.Delete("/sites/" + f.site.ID).RequireStatus(http.StatusNoContent)

	display.Get("/display/codes").RequireError(api.ErrorCodeUnauthenticated)
}

func TestDisplaysOfAnotherOrganisationAreNotFound(t *testing.T) {
	f := newFixture(t)
	session, _ := f.startDisplay("Gate")
	foreignAdmin := f.CreateAdmin(f.CreateOrganisation())

	foreignAdmin.Get("/sites/" + f.site.ID + "/displays").RequireError(api.ErrorCodeNotFound)
	foreignAdmin.Delete("/displays/" + session.Display.ID).RequireError(api.ErrorCodeNotFound)
}

func TestStartAndRevokeAreAudited(t *testing.T) {
	f := newFixture(t)
	session, _ := f.startDisplay("Gate")
	f.admin.Delete("/displays/" + session.Display.ID).RequireStatus(http.StatusNoContent)

	actual := testkit.Decode[api.AuditPage](f.admin.Get("/audit"), http.StatusOK).Items

	values := &map[string]any{"name": "Gate", "siteName": f.site.Name}
	require.Equal(t, []api.AuditEntry{
		{ID: 2, Action: api.AuditActionDisplayRevoked, ActorName: &f.admin.FullName, Before: values, CreatedAt: testkit.StartTime},
		{ID: 1, Action: api.AuditActionDisplayStarted, ActorName: &f.admin.FullName, After: values, CreatedAt: testkit.StartTime},
	}, actual)
}

package people_test

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"shiftmark/server/api"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/paging"
	"shiftmark/server/internal/testkit"
)

func listPeople(admin *testkit.User, query url.Values) api.PersonPage {
	return testkit.Decode[api.PersonPage](admin.Get("/people?"+query.Encode()), http.StatusOK)
}

func listNames(admin *testkit.User, query url.Values) []string {
	return paging.MapRows(listPeople(admin, query).Items, func(person api.Person) string { return person.FullName })
}

// startWithPeople returns the administrator, who is named Zoe, of an organisation with these employees.
func startWithPeople(t *testing.T, fullNames ...string) (*testkit.Server, model.Organisation, *testkit.User) {
	server := testkit.StartServer(t)
	organisation := server.CreateOrganisation()
	for index, fullName := range fullNames {
		server.CreateUser(organisation, func(user *model.User) {
			user.FullName, user.Email, user.EmployeeNo = fullName, new(fmt.Sprintf("%d@example.com", index)), fmt.Sprintf("E-%04d", index)
		})
	}
	return server, organisation, server.CreateAdmin(organisation, func(user *model.User) {
		user.FullName, user.Email, user.EmployeeNo = "Zoe", new("zoë@example.com"), "Z"
	})
}

func TestPeopleAreSortedWithoutCaseOrDiacritics(t *testing.T) {
	_, _, admin := startWithPeople(t, "Ömer", "de la Cruz", "Çağla", "İpek", "Pia", "Ben")

	assert.Equal(t, []string{"Ben", "Çağla", "de la Cruz", "İpek", "Ömer", "Pia", "Zoe"}, listNames(admin, nil))
}

func TestPagesCoverPeopleWithEqualNamesOnce(t *testing.T) {
	_, _, admin := startWithPeople(t, "Ali", "Ali", "Ali", "Ali")

	var actual []api.Person
	for cursor := new(""); cursor != nil; {
		page := listPeople(admin, url.Values{"limit": {"2"}, "cursor": {*cursor}})
		actual, cursor = append(actual, page.Items...), page.NextCursor
	}

	assert.Len(t, actual, 5)
	assert.Equal(t, listPeople(admin, nil).Items, actual)
}

func TestSearchMatchesPartOfANameAddressOrNumber(t *testing.T) {
	_, _, admin := startWithPeople(t, "Işıl Yılmaz", "İpek Muñoz")
	for term, expected := range map[string]string{
		"isil": "Işıl Yılmaz", "YILMAZ": "Işıl Yılmaz", "ıpek": "İpek Muñoz", " MUNOZ ": "İpek Muñoz",
		"1@Example": "İpek Muñoz", "e-0000": "Işıl Yılmaz", "zoë@": "Zoe",
	} {
		assert.Equal(t, []string{expected}, listNames(admin, url.Values{"search": {term}}), term)
	}
}

func TestSearchTreatsWildcardsAsText(t *testing.T) {
	_, _, admin := startWithPeople(t, "100% Ann", "Bo_b", `Cy\d`, "Di? O'Neil")
	for term, expected := range map[string]string{"%": "100% Ann", "_": "Bo_b", `\`: `Cy\d`, "? O'": "Di? O'Neil"} {
		assert.Equal(t, []string{expected}, listNames(admin, url.Values{"search": {term}}), term)
	}
}

func TestSearchStaysWithinTheOrganisation(t *testing.T) {
	server, _, admin := startWithPeople(t, "Ali Own")
	server.CreateUser(server.CreateOrganisation(), testkit.WithName("Ali Foreign"))

	assert.Equal(t, []string{"Ali Own"}, listNames(admin, url.Values{"search": {"ali "}}))
}

func TestFiltersSelectByStatusRoleAndDeletionRequest(t *testing.T) {
	server, organisation, admin := startWithPeople(t, "active")
	for _, status := range []api.UserStatus{api.UserStatusPending, api.UserStatusRejected, api.UserStatusDisabled} {
		server.CreateUser(organisation, testkit.WithStatus(status), testkit.WithName(string(status)))
	}
	server.CreateUser(organisation, testkit.WithName("leaving")).Post("/me/deletion-request", nil).RequireStatus(http.StatusOK)
	admin.DeleteAccount(server.CreateAdmin(organisation, testkit.WithName("deleted")))

	for filter, expected := range map[string][]string{
		"current":            {"active", "disabled", "leaving", "Zoe"},
		"admins":             {"Zoe"},
		"inactive":           {"deleted", "disabled", "rejected"},
		"deletion_requested": {"leaving"},
	} {
		assert.Equal(t, expected, listNames(admin, url.Values{"filter": {filter}}), filter)
	}
}

func TestListsRefuseAMalformedCursor(t *testing.T) {
	admin := testkit.StartWorkplace(t).Admin

	admin.Get("/people?cursor=abc").RequireInvalidField("cursor")
	admin.Get("/approvals?cursor=abc").RequireInvalidField("cursor")
}

func TestPersonOfAnotherOrganisationIsNotFound(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	path := "/people/" + workplace.CreateUser(workplace.CreateOrganisation()).ID

	for _, response := range []*testkit.Response{
		workplace.Admin.Get(path),
		workplace.Admin.Patch(path, disabling),
		workplace.Admin.Post(path+"/transfer-code", nil),
		workplace.Admin.Post(path+"/reset-code", nil),
		workplace.Admin.Post(path+"/deletion", api.DeletionDecision{Decision: api.DecisionAccept}),
	} {
		response.RequireError(api.ErrorCodeNotFound)
	}
}

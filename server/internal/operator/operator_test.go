package operator_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftmark/server/api"
	"shiftmark/server/internal/account"
	"shiftmark/server/internal/operator"
	"shiftmark/server/internal/testkit"
)

var adminProfile = account.Profile{FullName: "Ada Acar", Email: "Ada@Example.com", EmployeeNo: "0001", Password: testkit.Password}

func createOrganisation(t *testing.T, server *testkit.Server, profile account.Profile) (operator.CreatedOrganisation, error) {
	return operator.NewService(server.DB, server.BcryptCost).CreateOrganisation(t.Context(), "Northwind", profile)
}

func TestFirstAdministratorBindsAPhoneAndApprovesStaff(t *testing.T) {
	server := testkit.StartServer(t)
	created, err := createOrganisation(t, server, adminProfile)
	require.NoError(t, err)
	admin := server.NewClient(testkit.Decode[api.Session](server.Login("ada@example.com", testkit.Password), http.StatusOK).Token)
	admin.Post("/devices", server.NewPhone()).RequireStatus(http.StatusOK)
	applicant := testkit.Decode[api.Session](server.Register(server.NewRegistration(created.Organisation)), http.StatusCreated)
	approvals := testkit.Decode[api.ApprovalPage](admin.Get("/approvals"), http.StatusOK)

	admin.Post("/approvals", api.ApprovalDecision{UserIds: []string{approvals.Items[0].Person.ID}, Decision: api.DecisionAccept}).
		RequireStatus(http.StatusOK)

	assert.Equal(t, api.DeviceStateBound, admin.GetMe().DeviceState)
	assert.Equal(t, api.UserStatusActive, server.NewClient(applicant.Token).GetMe().Status)
}

func TestCreateOrganisationWithATakenAddressStoresNothing(t *testing.T) {
	server := testkit.StartServer(t)
	_, err := createOrganisation(t, server, adminProfile)
	require.NoError(t, err)

	_, err = createOrganisation(t, server, adminProfile)

	assert.ErrorContains(t, err, "email_taken")
	assert.Equal(t, 1, server.CountRows("organisations"))
}

func TestCreateOrganisationAppliesTheLimitsOfTheAPI(t *testing.T) {
	server := testkit.StartServer(t)
	for field, edit := range map[string]func(*account.Profile){
		"fullName":   func(profile *account.Profile) { profile.FullName = strings.Repeat("a", 101) },
		"email":      func(profile *account.Profile) { profile.Email = "ada@localhost" },
		"employeeNo": func(profile *account.Profile) { profile.EmployeeNo = " " },
		"password":   func(profile *account.Profile) { profile.Password = "short" },
	} {
		profile := adminProfile
		edit(&profile)

		_, err := createOrganisation(t, server, profile)

		assert.ErrorContains(t, err, "invalid_request: "+field)
	}
}

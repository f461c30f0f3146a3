package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"shiftmark/server/api"
	"shiftmark/server/internal/config"
	"shiftmark/server/internal/testkit"
)

func failLogins(server *testkit.Server, email string, attemptCount int) map[string]int {
	return testkit.CountOutcomes(attemptCount, func(int) *testkit.Response { return server.Login(email, wrongPassword) })
}

func TestLoginLockoutRefusesTheRightPasswordFor15Minutes(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	email := *workplace.Employee.Email
	failLogins(workplace.Server, email, 10)

	workplace.Clock.Advance(14 * time.Minute)
	detail := workplace.Login(email, testkit.Password).RequireError(api.ErrorCodeTooManyAttempts)
	workplace.Clock.Advance(time.Minute)

	assert.Equal(t, new(60), detail.RetryAfterSec)
	workplace.Login(email, testkit.Password).RequireStatus(http.StatusOK)
}

func TestLoginLockoutDoesNotRevealWhetherAnAddressExists(t *testing.T) {
	workplace := testkit.StartWorkplace(t)

	assert.Equal(t, failLogins(workplace.Server, *workplace.Employee.Email, 12), failLogins(workplace.Server, unknownEmail, 12))
}

func TestLoginLockoutAffectsOneAccount(t *testing.T) {
	workplace := testkit.StartWorkplace(t)

	failLogins(workplace.Server, *workplace.Employee.Email, 10)

	workplace.Login(*workplace.Admin.Email, testkit.Password).RequireStatus(http.StatusOK)
}

func TestLoginLockoutHoldsAcrossInstances(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	instances := []*testkit.Server{workplace.Server, workplace.StartInstance()}

	actual := testkit.CountOutcomes(40, func(index int) *testkit.Response {
		return instances[index%2].Login(*workplace.Employee.Email, wrongPassword)
	})

	assert.Equal(t, map[string]int{"invalid_credentials": 9, "too_many_attempts": 31}, actual)
}

func TestSuccessfulLoginsAreNotCounted(t *testing.T) {
	workplace := testkit.StartWorkplace(t)

	for range 12 {
		workplace.Login(*workplace.Employee.Email, testkit.Password).RequireStatus(http.StatusOK)
	}
}

func TestFiveHundredPeopleOnOneAddressRegisterAndSignInWithTypingErrors(t *testing.T) {
	const peopleCount = 500
	workplace := testkit.StartWorkplace(t)
	requests := make([]api.RegisterRequest, peopleCount)
	for index := range requests {
		requests[index] = workplace.NewRegistration(workplace.Organisation)
	}
	sendAll := func(send func(api.RegisterRequest) *testkit.Response) map[string]int {
		return testkit.CountOutcomes(peopleCount, func(index int) *testkit.Response { return send(requests[index]) })
	}

	assert.Equal(t, map[string]int{"invalid_org_code": peopleCount}, sendAll(func(request api.RegisterRequest) *testkit.Response {
		request.OrgCode = wrongCode
		return workplace.Register(request)
	}))
	assert.Equal(t, map[string]int{"ok": peopleCount}, sendAll(workplace.Register))
	assert.Equal(t, map[string]int{"invalid_credentials": peopleCount}, sendAll(func(request api.RegisterRequest) *testkit.Response {
		return workplace.Login(request.Email, wrongPassword)
	}))
	assert.Equal(t, map[string]int{"ok": peopleCount}, sendAll(func(request api.RegisterRequest) *testkit.Response {
		return workplace.Login(request.Email, request.Password)
	}))
}

func TestAddressLockoutAffectsOneClientAddress(t *testing.T) {
	server := testkit.StartServer(t, func(cfg *config.Config) { cfg.TrustedProxies = []string{"127.0.0.1"} })
	organisation := server.CreateOrganisation()
	registerFrom := func(clientAddress, orgCode string) *testkit.Response {
		client := server.NewClient("")
		client.Header = http.Header{"X-Forwarded-For": {clientAddress}}
		return client.Post(
			"/auth/register",
			server.NewRegistration(organisation, func(request *api.RegisterRequest) { request.OrgCode = orgCode }),
		)
	}
	registerFrom("192.0.2.1", wrongCode).RequireError(api.ErrorCodeInvalidOrgCode)
	server.Exec("UPDATE attempt_counters SET failure_count = 1999")

	registerFrom("192.0.2.1", wrongCode).RequireError(api.ErrorCodeTooManyAttempts)

	registerFrom("192.0.2.1", organisation.Code).RequireError(api.ErrorCodeTooManyAttempts)
	registerFrom("192.0.2.2", organisation.Code).RequireStatus(http.StatusCreated)
}

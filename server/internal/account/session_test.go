package account_test

import (
	"encoding/base64"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftmark/server/api"
	"shiftmark/server/internal/testkit"
)

const (
	wrongPassword = "not the password"
	newPassword   = "a different password"
	unknownEmail  = "nobody@example.com"
	// wrongCode has characters that no generated code has.
	wrongCode = "00000000"
)

func loginFrom(user *testkit.User, installationID string) api.Me {
	request := api.LoginRequest{Email: *user.Email, Password: testkit.Password, InstallationID: &installationID}
	return testkit.Decode[api.Session](user.Post("/auth/login", request), http.StatusOK).Me
}

func TestLoginOnTheUsersPhoneBindsTheSession(t *testing.T) {
	employee := testkit.StartWorkplace(t).Employee

	me := loginFrom(employee, employee.Device.InstallationID)

	assert.Equal(t, api.DeviceStateBound, me.DeviceState)
	assert.Equal(t, new(base64.StdEncoding.EncodeToString(employee.Device.PublicKey)), me.ActivePublicKey)
}

func TestLoginOnAnotherPhoneLeavesTheSessionUnbound(t *testing.T) {
	workplace := testkit.StartWorkplace(t)

	me := loginFrom(workplace.Employee, workplace.Admin.Device.InstallationID)

	assert.Equal(t, api.DeviceStateOther, me.DeviceState)
	assert.Equal(t, &workplace.Employee.Device.ID, me.ActiveDeviceID)
	assert.Nil(t, me.ActivePublicKey)
}

func TestLoginIgnoresCaseAndSpacesInTheAddress(t *testing.T) {
	workplace := testkit.StartWorkplace(t)

	workplace.Login(" "+strings.ToUpper(*workplace.Employee.Email)+" ", testkit.Password).RequireStatus(http.StatusOK)
}

func TestLoginReportsTheStatusOfAnInactiveAccount(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	for _, expected := range []api.UserStatus{api.UserStatusPending, api.UserStatusRejected, api.UserStatusDisabled} {
		user := workplace.CreateUser(workplace.Organisation, testkit.WithStatus(expected))

		assert.Equal(t, expected, loginFrom(user, user.Device.InstallationID).Status)
	}
}

func TestLoginAnswersAnUnknownAddressLikeAWrongPassword(t *testing.T) {
	workplace := testkit.StartWorkplace(t)

	expected := workplace.Login(*workplace.Employee.Email, wrongPassword).RequireError(api.ErrorCodeInvalidCredentials)
	actual := workplace.Login(unknownEmail, wrongPassword).RequireError(api.ErrorCodeInvalidCredentials)

	assert.Equal(t, expected, actual)
}

func TestLoginRefusesAPasswordThatMatchesInItsFirst72Bytes(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	request := workplace.NewRegistration(workplace.Organisation)
	request.Password = strings.Repeat("ş", 36)
	workplace.Register(request).RequireStatus(http.StatusCreated)

	workplace.Login(request.Email, request.Password).RequireStatus(http.StatusOK)
	workplace.Login(request.Email, request.Password+"x").RequireError(api.ErrorCodeInvalidCredentials)
}

func TestLoginFailsIfThePasswordChangesWhileItIsVerified(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	passwordChange := workplace.DB.Begin()
	defer passwordChange.Rollback()
	require.NoError(t, passwordChange.Exec("UPDATE users SET password_hash = 'other' WHERE id = ?", workplace.Employee.ID).Error)
	responses := make(chan *testkit.Response, 1)
	go func() { responses <- workplace.Login(*workplace.Employee.Email, testkit.Password) }()
	testkit.WaitUntil(t, func() bool {
		return workplace.CountRows("pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'") == 1
	})

	require.NoError(t, passwordChange.Commit().Error)

	(<-responses).RequireError(api.ErrorCodeInvalidCredentials)
}

func TestLogoutEndsOnlyTheCallingSession(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	otherSession := workplace.SignIn(workplace.Employee, nil)

	workplace.Employee.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	workplace.Employee.Get("/me").RequireError(api.ErrorCodeUnauthenticated)
	otherSession.Get("/me").RequireStatus(http.StatusOK)
}

func TestLogoutKeepsTheDevice(t *testing.T) {
	employee := testkit.StartWorkplace(t).Employee

	employee.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, api.DeviceStateBound, loginFrom(employee, employee.Device.InstallationID).DeviceState)
}

func TestPushTokenIsStoredOnTheCallingSession(t *testing.T) {
	workplace := testkit.StartWorkplace(t)

	workplace.Employee.Put("/me/push-token", api.PushTokenRequest{Token: "channel-1"}).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 1, workplace.CountRows("sessions WHERE push_token = 'channel-1' AND id = ?", workplace.Employee.SessionID))
}

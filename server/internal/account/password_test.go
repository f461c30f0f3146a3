package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"shiftmark/server/api"
	"shiftmark/server/internal/testkit"
)

func changePassword(user *testkit.User, currentPassword, replacement string) *testkit.Response {
	return user.Post("/me/password", api.PasswordChangeRequest{CurrentPassword: currentPassword, NewPassword: replacement})
}

func TestChangePasswordReplacesThePassword(t *testing.T) {
	workplace := testkit.StartWorkplace(t)

	changePassword(workplace.Employee, testkit.Password, newPassword).RequireStatus(http.StatusNoContent)

	workplace.Login(*workplace.Employee.Email, testkit.Password).RequireError(api.ErrorCodeInvalidCredentials)
	workplace.Login(*workplace.Employee.Email, newPassword).RequireStatus(http.StatusOK)
}

func TestChangePasswordKeepsTheCallingSessionAndDevice(t *testing.T) {
	employee := testkit.StartWorkplace(t).Employee

	changePassword(employee, testkit.Password, newPassword).RequireStatus(http.StatusNoContent)

	assert.Equal(t, api.DeviceStateBound, employee.GetMe().DeviceState)
}

func TestChangePasswordEndsOtherSessionsOnEveryInstance(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	otherSession := workplace.StartInstance().SignIn(workplace.Employee, nil)
	socket := otherSession.OpenSocket()

	changePassword(workplace.Employee, testkit.Password, newPassword).RequireStatus(http.StatusNoContent)

	socket.RequireClosed()
	otherSession.Get("/me").RequireError(api.ErrorCodeUnauthenticated)
}

func TestChangePasswordInvalidatesResetCodes(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	code := workplace.Admin.IssueCode("reset", workplace.Employee.ID)

	changePassword(workplace.Employee, testkit.Password, newPassword).RequireStatus(http.StatusNoContent)

	confirmReset(workplace.Server, *workplace.Employee.Email, code).RequireError(api.ErrorCodeInvalidCode)
}

func TestChangePasswordLocksOutAfterTenWrongPasswords(t *testing.T) {
	employee := testkit.StartWorkplace(t).Employee

	actual := testkit.CountOutcomes(10, func(int) *testkit.Response { return changePassword(employee, wrongPassword, newPassword) })

	assert.Equal(t, map[string]int{"wrong_password": 9, "too_many_attempts": 1}, actual)
	changePassword(employee, testkit.Password, newPassword).RequireError(api.ErrorCodeTooManyAttempts)
}

func TestChangePasswordRefusesMoreThan72Bytes(t *testing.T) {
	changePassword(testkit.StartWorkplace(t).Employee, testkit.Password, strings.Repeat("ş", 37)).RequireInvalidField("newPassword")
}

package account_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"shiftmark/server/api"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/testkit"
)

var mailedCodePattern = regexp.MustCompile(`(?m)^[A-Z2-9]{8}$`)

func startWithMailEnabled(t *testing.T) (*testkit.Server, *testkit.User) {
	server := testkit.StartServer(t, testkit.EnableMail)
	return server, server.CreateUser(server.CreateOrganisation())
}

func requestReset(server *testkit.Server, email string) *testkit.Response {
	return server.NewClient("").Post("/auth/password-reset", api.PasswordResetRequest{Email: email})
}

func confirmReset(server *testkit.Server, email, code string) *testkit.Response {
	request := api.PasswordResetConfirmation{Email: email, Code: code, NewPassword: newPassword}
	return server.NewClient("").Post("/auth/password-reset/confirm", request)
}

// requestMailedCode requests a reset and returns the code in the newest mail.
func requestMailedCode(server *testkit.Server, email string) string {
	requestReset(server, email).RequireStatus(http.StatusAccepted)
	messages := server.ListMail()
	return mailedCodePattern.FindString(messages[len(messages)-1].Body)
}

func TestMailedCodeSetsANewPassword(t *testing.T) {
	server, user := startWithMailEnabled(t)
	code := requestMailedCode(server, strings.ToUpper(*user.Email))

	confirmReset(server, *user.Email, code).RequireStatus(http.StatusNoContent)

	server.Login(*user.Email, newPassword).RequireStatus(http.StatusOK)
}

func TestResetMailGoesToTheUserInTheirLanguage(t *testing.T) {
	server, user := startWithMailEnabled(t)
	user.Put("/me/language", api.LanguageRequest{Language: api.LanguageTr}).RequireStatus(http.StatusNoContent)

	requestReset(server, *user.Email).RequireStatus(http.StatusAccepted)

	message := server.ListMail()[0]
	assert.Equal(t, *user.Email, message.Recipient)
	assert.Equal(t, "Shiftmark şifre sıfırlama kodunuz", message.Subject)
}

func TestResetEndsEverySession(t *testing.T) {
	server, user := startWithMailEnabled(t)
	socket := user.OpenSocket()

	confirmReset(server, *user.Email, requestMailedCode(server, *user.Email)).RequireStatus(http.StatusNoContent)

	socket.RequireClosed()
	user.Get("/me").RequireError(api.ErrorCodeUnauthenticated)
}

func TestResetKeepsTheDevice(t *testing.T) {
	server, user := startWithMailEnabled(t)

	confirmReset(server, *user.Email, requestMailedCode(server, *user.Email)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, &user.Device.ID, server.SignIn(user, nil).GetMe().ActiveDeviceID)
}

func TestResetEndsASignInLockout(t *testing.T) {
	server, user := startWithMailEnabled(t)
	failLogins(server, *user.Email, 10)

	confirmReset(server, *user.Email, requestMailedCode(server, *user.Email)).RequireStatus(http.StatusNoContent)

	server.Login(*user.Email, newPassword).RequireStatus(http.StatusOK)
}

func TestResetRequestAnswersAnUnknownAddressLikeAKnownOne(t *testing.T) {
	server, user := startWithMailEnabled(t)

	expected := requestReset(server, *user.Email).RequireStatus(http.StatusAccepted)
	actual := requestReset(server, unknownEmail).RequireStatus(http.StatusAccepted)

	assert.Equal(t, expected.Body, actual.Body)
	assert.Len(t, server.ListMail(), 1)
}

func TestResetConfirmationAnswersAnUnknownAddressLikeAWrongCode(t *testing.T) {
	server, user := startWithMailEnabled(t)

	expected := confirmReset(server, *user.Email, wrongCode).RequireError(api.ErrorCodeInvalidCode)
	actual := confirmReset(server, unknownEmail, wrongCode).RequireError(api.ErrorCodeInvalidCode)

	assert.Equal(t, expected, actual)
}

func TestResetRequestsSendAtMostThreeMailsAnHour(t *testing.T) {
	server, user := startWithMailEnabled(t)
	instances := []*testkit.Server{server, server.StartInstance()}

	actual := testkit.CountOutcomes(20, func(index int) *testkit.Response { return requestReset(instances[index%2], *user.Email) })

	assert.Equal(t, map[string]int{"ok": 20}, actual)
	assert.Len(t, server.ListMail(), 3)
}

func TestLastMailedCodeStaysValidWhileMailIsSuppressed(t *testing.T) {
	server, user := startWithMailEnabled(t)
	testkit.CountOutcomes(3, func(int) *testkit.Response { return requestReset(server, *user.Email) })
	server.Clock.Advance(59 * time.Minute)

	confirmReset(server, *user.Email, requestMailedCode(server, *user.Email)).RequireStatus(http.StatusNoContent)
}

func TestResetRequestReportsThatMailIsNotConfigured(t *testing.T) {
	workplace := testkit.StartWorkplace(t)

	receipt := testkit.Decode[api.PasswordResetReceipt](requestReset(workplace.Server, *workplace.Employee.Email), http.StatusAccepted)

	assert.False(t, receipt.IsMailEnabled)
}

func TestMailedCodeExpiresAfterAnHour(t *testing.T) {
	server, user := startWithMailEnabled(t)
	code := requestMailedCode(server, *user.Email)

	server.Clock.Advance(time.Hour)

	confirmReset(server, *user.Email, code).RequireError(api.ErrorCodeInvalidCode)
}

func TestIssuedCodeSurvivesARequestForMail(t *testing.T) {
	server, user := startWithMailEnabled(t)
	code := server.CreateAdmin(model.Organisation{ID: user.OrgID}).IssueCode("reset", user.ID)

	requestReset(server, *user.Email).RequireStatus(http.StatusAccepted)

	confirmReset(server, *user.Email, code).RequireStatus(http.StatusNoContent)
}

func TestResetCodeWorksOnceAcrossInstances(t *testing.T) {
	server, user := startWithMailEnabled(t)
	instances := []*testkit.Server{server, server.StartInstance()}
	code := requestMailedCode(server, *user.Email)

	actual := testkit.CountOutcomes(4, func(index int) *testkit.Response { return confirmReset(instances[index%2], *user.Email, code) })

	assert.Equal(t, map[string]int{"ok": 1, "invalid_code": 3}, actual)
}

func TestResetRefusesAnotherPersonsCode(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	code := workplace.Admin.IssueCode("reset", workplace.Employee.ID)

	confirmReset(workplace.Server, *workplace.Admin.Email, code).RequireError(api.ErrorCodeInvalidCode)
}

func TestResetRefusesATransferCode(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	code := workplace.Admin.IssueCode("transfer", workplace.Employee.ID)

	confirmReset(workplace.Server, *workplace.Employee.Email, code).RequireError(api.ErrorCodeInvalidCode)
}

func TestResetLocksOutAfterFiveWrongCodes(t *testing.T) {
	server, user := startWithMailEnabled(t)
	instances := []*testkit.Server{server, server.StartInstance()}
	code := requestMailedCode(server, *user.Email)

	actual := testkit.CountOutcomes(
		20,
		func(index int) *testkit.Response { return confirmReset(instances[index%2], *user.Email, wrongCode) },
	)

	assert.Equal(t, map[string]int{"invalid_code": 4, "too_many_attempts": 16}, actual)
	confirmReset(server, *user.Email, code).RequireError(api.ErrorCodeTooManyAttempts)
}

func TestResetWithAnOverlongPasswordKeepsTheCode(t *testing.T) {
	server, user := startWithMailEnabled(t)
	request := api.PasswordResetConfirmation{
		Email:       *user.Email,
		Code:        requestMailedCode(server, *user.Email),
		NewPassword: strings.Repeat("ş", 37),
	}

	server.NewClient("").Post("/auth/password-reset/confirm", request).RequireInvalidField("newPassword")

	confirmReset(server, request.Email, request.Code).RequireStatus(http.StatusNoContent)
}

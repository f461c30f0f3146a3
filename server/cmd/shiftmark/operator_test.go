package main

import (
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftmark/server/api"
	"shiftmark/server/internal/testkit"
)

var createOrgArguments = []string{"create-org", "--name", "Northwind", "--admin-name", "Ada Acar", "--admin-email", "ada@example.com"}

// startOperatorWorkplace starts a server on the system clock, which commands use, and points the environment at it.
func startOperatorWorkplace(t *testing.T) testkit.Workplace {
	workplace := testkit.StartWorkplace(t)
	workplace.Clock.Reset()
	workplace.Admin.Client = workplace.SignIn(workplace.Admin, nil)
	workplace.Employee.Client = workplace.SignIn(workplace.Employee, nil)
	t.Setenv("DATABASE_URL", workplace.Config.Database.URL)
	t.Setenv("TOKEN_SECRET", workplace.Config.TokenSecret)
	return workplace
}

// runOperatorCommand returns the values of the command's "label: value" lines.
func runOperatorCommand(t *testing.T, arguments ...string) map[string]string {
	var output strings.Builder
	require.NoError(t, runCommand(t.Context(), arguments, &output))
	valuesByLabel := map[string]string{}
	for line := range strings.SplitSeq(output.String(), "\n") {
		label, value, _ := strings.Cut(line, ": ")
		valuesByLabel[label] = value
	}
	return valuesByLabel
}

func setStdin(t *testing.T, content string) {
	path := filepath.Join(t.TempDir(), "stdin")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	file, err := os.Open(path)
	require.NoError(t, err)
	originalStdin := os.Stdin
	os.Stdin = file
	t.Cleanup(func() {
		os.Stdin = originalStdin
		assert.NoError(t, file.Close())
	})
}

func TestCreateOrgPrintsAWorkingPasswordAndCode(t *testing.T) {
	workplace := startOperatorWorkplace(t)

	printed := runOperatorCommand(t, createOrgArguments...)

	admin := workplace.NewClient(testkit.Decode[api.Session](workplace.Login("ada@example.com", printed["Password"]), http.StatusOK).Token)
	assert.Equal(t, printed["Organisation code"], testkit.Decode[api.Organisation](admin.Get("/organisation"), http.StatusOK).Code)
}

func TestCreateOrgReadsThePasswordFromStandardInput(t *testing.T) {
	workplace := startOperatorWorkplace(t)
	setStdin(t, " chosen password\r\n")

	printed := runOperatorCommand(t, append(createOrgArguments, "--password-stdin")...)

	assert.NotContains(t, printed, "Password")
	workplace.Login("ada@example.com", " chosen password").RequireStatus(http.StatusOK)
}

func TestCreateOrgNamesAMissingFlag(t *testing.T) {
	err := runCommand(t.Context(), []string{"create-org", "--name", "Northwind"}, t.Output())

	assert.EqualError(t, err, "create-org: --admin-name is required")
}

func TestResetPasswordPrintsAWorkingPassword(t *testing.T) {
	workplace := startOperatorWorkplace(t)

	printed := runOperatorCommand(t, "reset-password", "--email", strings.ToUpper(*workplace.Employee.Email))

	workplace.Login(*workplace.Employee.Email, printed["Password"]).RequireStatus(http.StatusOK)
}

func TestResetPasswordEndsTheAccountsSessions(t *testing.T) {
	employee := startOperatorWorkplace(t).Employee
	socket := employee.OpenSocket()

	runOperatorCommand(t, "reset-password", "--email", *employee.Email)

	socket.RequireClosed()
	employee.Get("/me").RequireError(api.ErrorCodeUnauthenticated)
}

func TestResetPasswordIsAuditedWithoutAnActor(t *testing.T) {
	workplace := startOperatorWorkplace(t)

	runOperatorCommand(t, "reset-password", "--email", *workplace.Employee.Email)

	entry := workplace.Admin.ListAuditEntries()[0]
	assert.Equal(t, api.AuditActionPasswordResetByOperator, entry.Action)
	assert.Nil(t, entry.ActorName)
}

func TestResetPasswordRefusesEmptyStandardInput(t *testing.T) {
	employee := startOperatorWorkplace(t).Employee
	setStdin(t, "")

	err := runCommand(t.Context(), []string{"reset-password", "--email", *employee.Email, "--password-stdin"}, t.Output())

	assert.ErrorContains(t, err, "password must have at least 8 characters")
}

func TestResetPasswordNamesAnUnknownAddress(t *testing.T) {
	startOperatorWorkplace(t)

	err := runCommand(t.Context(), []string{"reset-password", "--email", "nobody@example.com"}, t.Output())

	assert.EqualError(t, err, `no account has the e-mail address "nobody@example.com"`)
}

func TestIssueTransferCodePrintsAWorkingCode(t *testing.T) {
	workplace := startOperatorWorkplace(t)

	printed := runOperatorCommand(t, "issue-transfer-code", "--email", *workplace.Admin.Email)

	request := api.TransferRequest{Code: printed["Transfer code"], Device: workplace.NewPhone()}
	workplace.Admin.Post("/devices/transfer", request).RequireStatus(http.StatusOK)
}

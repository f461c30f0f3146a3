package device_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"shiftmark/server/api"
	"shiftmark/server/internal/testkit"
)

// wrongCode has characters that no generated code has.
const wrongCode = "00000000"

// transferFixture is an employee who has signed in on a new phone and been issued a code.
type transferFixture struct {
	testkit.Workplace
	newSession *testkit.Client
	newPhone   api.DeviceRegistration
	code       string
}

func startTransfer(t *testing.T) transferFixture {
	workplace := testkit.StartWorkplace(t)
	return transferFixture{
		Workplace: workplace, newSession: workplace.SignIn(workplace.Employee, nil), newPhone: workplace.NewPhone(),
		code: workplace.Admin.IssueCode("transfer", workplace.Employee.ID),
	}
}

func (f transferFixture) submitCode(code string) *testkit.Response {
	return f.newSession.Post("/devices/transfer", api.TransferRequest{Code: code, Device: f.newPhone})
}

func (f transferFixture) submitWrongCodes(count int) {
	testkit.CountOutcomes(count, func(int) *testkit.Response { return f.submitCode(wrongCode) })
}

// transferConcurrently submits code from phoneCount different phones, alternating between two instances.
func (f transferFixture) transferConcurrently(phoneCount int, code string) map[string]int {
	instances := []*testkit.Server{f.Server, f.StartInstance()}
	return testkit.CountOutcomes(phoneCount, func(index int) *testkit.Response {
		return instances[index%2].SignIn(f.Employee, nil).Post("/devices/transfer", api.TransferRequest{Code: code, Device: f.NewPhone()})
	})
}

func TestTransferBindsTheNewPhone(t *testing.T) {
	f := startTransfer(t)

	me := testkit.Decode[api.Me](f.submitCode(f.code), http.StatusOK)

	assert.Equal(t, api.DeviceStateBound, me.DeviceState)
	assert.Equal(t, &f.newPhone.PublicKey, me.ActivePublicKey)
}

func TestTransferRevokesTheOldPhone(t *testing.T) {
	f := startTransfer(t)
	socket := f.Employee.OpenSocket()

	f.submitCode(f.code).RequireStatus(http.StatusOK)

	socket.RequireEvent(api.EventTypeAccountChanged)
	socket.RequireClosed()
	assert.Equal(t, api.DeviceStateRevoked, f.Employee.GetMe().DeviceState)
	f.Employee.Get("/sites").RequireError(api.ErrorCodeDeviceRevoked)
}

func TestUploadOfTheOldPhoneIsStoredAsRejected(t *testing.T) {
	f := startTransfer(t)
	f.submitCode(f.code).RequireStatus(http.StatusOK)

	record := f.Scan(testkit.StartTime)

	assert.Equal(t, api.ServerStatusRejected, record.ServerStatus)
	assert.Equal(t, new(api.RecordReasonDeviceRevoked), record.Reason)
}

func TestPersonListsBothDevicesNewestFirst(t *testing.T) {
	f := startTransfer(t)
	f.Clock.Advance(time.Hour)
	f.submitCode(f.code).RequireStatus(http.StatusOK)

	devices := testkit.Decode[api.PersonDetail](f.Admin.Get("/people/"+f.Employee.ID), http.StatusOK).Devices

	now := f.Clock.Now()
	assert.Equal(t, []api.Device{
		{ID: *f.newSession.GetMe().ActiveDeviceID, Platform: api.PlatformAndroid, Status: api.DeviceStatusActive, RegisteredAt: now},
		{
			ID:           f.Employee.Device.ID,
			Platform:     api.PlatformIos,
			Status:       api.DeviceStatusRevoked,
			RegisteredAt: testkit.StartTime,
			RevokedAt:    &now,
		},
	}, devices)
}

func TestTransferReplacesALostKeyOnTheSamePhone(t *testing.T) {
	f := startTransfer(t)
	f.newSession, f.newPhone.InstallationID = f.Employee.Client, f.Employee.Device.InstallationID

	me := testkit.Decode[api.Me](f.submitCode(f.code), http.StatusOK)

	assert.Equal(t, &f.newPhone.PublicKey, me.ActivePublicKey)
}

func TestTransferCodeIgnoresCaseSpacesAndHyphens(t *testing.T) {
	f := startTransfer(t)

	f.submitCode(" " + strings.ToLower(f.code[:4]+"-"+f.code[4:])).RequireStatus(http.StatusOK)
}

func TestTransferIsSafeToRetry(t *testing.T) {
	f := startTransfer(t)
	expected := testkit.Decode[api.Me](f.submitCode(f.code), http.StatusOK)

	assert.Equal(t, expected, testkit.Decode[api.Me](f.submitCode(f.code), http.StatusOK))
}

func TestTransferCodeWorksOnceAcrossInstances(t *testing.T) {
	f := startTransfer(t)

	assert.Equal(t, map[string]int{"ok": 1, "invalid_code": 3}, f.transferConcurrently(4, f.code))
	assert.Equal(t, 2, f.CountRows("devices WHERE user_id = ?", f.Employee.ID))
}

func TestTransferCodeIsValidUntil24HoursHavePassed(t *testing.T) {
	f := startTransfer(t)

	f.Clock.Advance(24 * time.Hour)
	f.submitCode(f.code).RequireError(api.ErrorCodeInvalidCode)
	f.Clock.Advance(-time.Second)
	f.submitCode(f.code).RequireStatus(http.StatusOK)
}

func TestNewTransferCodeReplacesTheEarlierOne(t *testing.T) {
	f := startTransfer(t)

	newCode := f.Admin.IssueCode("transfer", f.Employee.ID)

	f.submitCode(f.code).RequireError(api.ErrorCodeInvalidCode)
	f.submitCode(newCode).RequireStatus(http.StatusOK)
}

func TestTransferCodeCanBeIssuedAfterAUsedOne(t *testing.T) {
	f := startTransfer(t)
	f.submitCode(f.code).RequireStatus(http.StatusOK)
	f.newPhone = f.NewPhone()

	f.submitCode(f.Admin.IssueCode("transfer", f.Employee.ID)).RequireStatus(http.StatusOK)
}

func TestTransferRefusesAnotherPersonsCode(t *testing.T) {
	f := startTransfer(t)

	f.submitCode(f.Admin.IssueCode("transfer", f.Admin.ID)).RequireError(api.ErrorCodeInvalidCode)
}

func TestTransferRefusesAResetCode(t *testing.T) {
	f := startTransfer(t)

	f.submitCode(f.Admin.IssueCode("reset", f.Employee.ID)).RequireError(api.ErrorCodeInvalidCode)
}

func TestFifthWrongCodeStartsA15MinuteLockout(t *testing.T) {
	f := startTransfer(t)
	for range 4 {
		f.submitCode(wrongCode).RequireError(api.ErrorCodeInvalidCode)
		f.Clock.Advance(time.Hour)
	}

	response := f.submitCode(wrongCode)

	assert.Equal(t, new(900), response.RequireError(api.ErrorCodeTooManyAttempts).RetryAfterSec)
	assert.Equal(t, "900", response.Header.Get("Retry-After"))
	assert.Equal(t, new(f.Clock.Now().Add(15*time.Minute)), f.newSession.GetMe().TransferLockedUntil)
}

func TestLockoutRefusesTheRightCodeUntilItEnds(t *testing.T) {
	f := startTransfer(t)
	f.submitWrongCodes(5)

	f.Clock.Advance(15*time.Minute - time.Second)
	f.submitCode(f.code).RequireError(api.ErrorCodeTooManyAttempts)
	f.Clock.Advance(time.Second)
	f.submitCode(f.code).RequireStatus(http.StatusOK)
}

func TestRightCodeOnTheFifthAttemptClearsTheFailures(t *testing.T) {
	f := startTransfer(t)
	f.submitWrongCodes(4)

	f.submitCode(f.code).RequireStatus(http.StatusOK)

	f.submitCode(wrongCode).RequireError(api.ErrorCodeInvalidCode)
}

func TestTransferLockoutHoldsAcrossInstances(t *testing.T) {
	assert.Equal(t, map[string]int{"invalid_code": 4, "too_many_attempts": 26}, startTransfer(t).transferConcurrently(30, wrongCode))
}

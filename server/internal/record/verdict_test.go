package record_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"shiftmark/server/api"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/testkit"
)

var scanTime = getJanuaryTime(11, 8)

func TestValidScanIsAccepted(t *testing.T) {
	workplace := testkit.StartWorkplace(t)

	actual := workplace.Scan(scanTime)

	assert.Equal(t, api.ServerStatusAccepted, actual.ServerStatus)
	assert.Nil(t, actual.Reason)
}

func TestVerdictOfUploadedValues(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	otherUser := workplace.CreateUser(workplace.Organisation)
	const rejected, flagged = api.ServerStatusRejected, api.ServerStatusFlagged
	testCases := []struct {
		name           string
		edit           func(*api.RecordUpload)
		expectedStatus api.ServerStatus
		expectedReason api.RecordReason
	}{
		{"unknown device", func(u *api.RecordUpload) { u.DeviceID = "000000000000" }, rejected, api.RecordReasonInvalidSignature},
		{
			"another user's device",
			func(u *api.RecordUpload) { u.DeviceID = otherUser.Device.ID },
			rejected,
			api.RecordReasonInvalidSignature,
		},
		{"another user's id", func(u *api.RecordUpload) { u.UserID = otherUser.ID }, rejected, api.RecordReasonInvalidSignature},
		{"wrong MAC", func(u *api.RecordUpload) { u.QrMac = "0000000000000000" }, rejected, api.RecordReasonInvalidCode},
		{"unknown site", func(u *api.RecordUpload) { u.SiteID = "000000000000" }, rejected, api.RecordReasonInvalidCode},
		{"two kilometres away", func(u *api.RecordUpload) { u.Lat += 0.018 }, rejected, api.RecordReasonOutsideArea},
		{"mocked location", func(u *api.RecordUpload) { u.Mocked = new(true) }, flagged, api.RecordReasonMockedLocation},
		{"clock rollback", func(u *api.RecordUpload) { u.ClockRollback = new(true) }, flagged, api.RecordReasonClockRollback},
		{"accuracy over 150 m", func(u *api.RecordUpload) { u.AccuracyM = 150.1 }, flagged, api.RecordReasonLowAccuracy},
		{"rejection before flag", func(u *api.RecordUpload) { u.Mocked, u.Lat = new(true), 0 }, rejected, api.RecordReasonOutsideArea},
	}
	for _, testCase := range testCases {
		actual := workplace.CreateUser(workplace.Organisation).Scan(workplace.Site, scanTime, testCase.edit)

		t.Run(testCase.name, func(t *testing.T) { assertVerdict(t, actual, testCase.expectedStatus, testCase.expectedReason) })
	}
}

func TestFieldChangedAfterSigningIsRejected(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	upload := workplace.Employee.NewScan(workplace.Site, workplace.Clock.Now())
	upload.Type = api.RecordTypeExit

	assertVerdict(t, workplace.Employee.Upload(upload), api.ServerStatusRejected, api.RecordReasonInvalidSignature)
}

func TestScanOfRevokedDeviceIsRejected(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	workplace.Exec("UPDATE devices SET revoked_at = ? WHERE id = ?", scanTime, workplace.Employee.Device.ID)

	assertVerdict(t, workplace.Scan(scanTime), api.ServerStatusRejected, api.RecordReasonDeviceRevoked)
}

func TestScanOfDisabledUserIsRejected(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	workplace.Exec("UPDATE users SET status = 'disabled' WHERE id = ?", workplace.Employee.ID)

	assertVerdict(t, workplace.Scan(scanTime), api.ServerStatusRejected, api.RecordReasonAccountInactive)
}

func TestCodeOfAnotherOrganisationNamesNoSite(t *testing.T) {
	workplace := testkit.StartWorkplace(t)

	actual := workplace.Employee.Scan(workplace.CreateSite(workplace.CreateOrganisation()), scanTime)

	assertVerdict(t, actual, api.ServerStatusRejected, api.RecordReasonInvalidCode)
	assert.Nil(t, actual.SiteName)
}

func TestVerdictOfUploadDelay(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	expectedReasons := map[time.Duration]*api.RecordReason{
		-5*time.Minute - time.Millisecond: new(api.RecordReasonFutureTime),
		-5 * time.Minute:                  nil,
		72 * time.Hour:                    nil,
		72*time.Hour + time.Millisecond:   new(api.RecordReasonLateUpload),
	}
	for delay, expected := range expectedReasons {
		workplace.Employee = workplace.CreateUser(workplace.Organisation)

		assert.Equal(t, expected, uploadAfter(workplace, scanTime, delay).Reason, "delay %s", delay)
	}
}

func TestCodeIsFreshWithinOneWindow(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	expired := new(api.RecordReasonExpiredCode)
	for windowCount, expected := range map[int]*api.RecordReason{-2: expired, -1: nil, 1: nil, 2: expired} {
		workplace.Employee = workplace.CreateUser(workplace.Organisation)
		moveScan := func(upload *api.RecordUpload) {
			upload.ScannedAt = scanTime.Add(time.Duration(windowCount*workplace.Site.RotationSec) * time.Second)
		}

		assert.Equal(t, expected, workplace.Scan(scanTime, moveScan).Reason, "%d windows", windowCount)
	}
}

func TestDuplicateIsWithin60SecondsBeforeOrAfter(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	duplicate := new(api.RecordReasonDuplicate)
	expectedReasons := map[time.Duration]*api.RecordReason{
		-time.Minute - time.Millisecond: nil, -time.Minute: duplicate, time.Minute: duplicate, time.Minute + time.Millisecond: nil,
	}
	for interval, expected := range expectedReasons {
		workplace.Employee = workplace.CreateUser(workplace.Organisation)
		workplace.Scan(scanTime)

		assert.Equal(t, expected, workplace.Scan(scanTime.Add(interval)).Reason, "interval %s", interval)
	}
}

func TestScanAfterRejectedRecordIsNoDuplicate(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	workplace.Scan(scanTime, func(upload *api.RecordUpload) { upload.Lat = 0 })

	assert.Equal(t, api.ServerStatusAccepted, workplace.Scan(scanTime.Add(10*time.Second)).ServerStatus)
}

func TestPhoneIsSharedOnlyWithAnActiveAccount(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	expectedReasons := map[api.UserStatus]*api.RecordReason{
		api.UserStatusActive: new(api.RecordReasonSharedDevice), api.UserStatusPending: nil, api.UserStatusDisabled: nil,
	}
	for status, expected := range expectedReasons {
		workplace.Employee = workplace.CreateUser(workplace.Organisation)
		other := workplace.CreateUser(workplace.Organisation, func(user *model.User) { user.Status = status })
		workplace.Exec("UPDATE devices SET installation_id = ? WHERE id = ?", workplace.Employee.Device.InstallationID, other.Device.ID)

		assert.Equal(t, expected, workplace.Scan(scanTime).Reason, "other account is %s", status)
	}
}

func TestScanThatChangesALockedDayIsRejected(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	workplace.Scan(getJanuaryTime(11, 22))
	workplace.Scan(getJanuaryTime(12, 6))
	workplace.Exec("UPDATE organisations SET locked_through = '2027-01-11'")

	// The scan's own date is not locked, but it would end the night shift of the locked day early.
	actual := uploadAfter(workplace, getJanuaryTime(12, 2), 6*time.Hour, testkit.WeakenLocation)

	assertVerdict(t, actual, api.ServerStatusRejected, api.RecordReasonPeriodLocked)
	assert.Equal(t, 480, workplace.Employee.LoadDays()[0].WorkedMinutes)
}

func TestFirstScanOnALockedDayIsRejected(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	workplace.Exec("UPDATE organisations SET locked_through = '2027-01-11'")

	assertVerdict(t, uploadAfter(workplace, scanTime, 24*time.Hour), api.ServerStatusRejected, api.RecordReasonPeriodLocked)
}

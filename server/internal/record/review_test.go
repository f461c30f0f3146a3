package record_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftmark/server/api"
	"shiftmark/server/internal/testkit"
)

var (
	acceptance = api.ReviewRequest{Decision: api.DecisionAccept}
	rejection  = api.ReviewRequest{Decision: api.DecisionReject}
)

func postReview(admin *testkit.User, record api.Record, request api.ReviewRequest) *testkit.Response {
	return admin.Post("/records/"+record.ID+"/review", request)
}

func review(workplace testkit.Workplace, record api.Record, request api.ReviewRequest) api.Record {
	return testkit.Decode[api.Record](postReview(workplace.Admin, record, request), http.StatusOK)
}

func TestReviewListHoldsFlaggedRejectedAndLongShiftRecords(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	flagged := workplace.Scan(getJanuaryTime(11, 8), testkit.WeakenLocation)
	workplace.Scan(getJanuaryTime(11, 17))
	rejected := workplace.Scan(getJanuaryTime(11, 17))
	workplace.Scan(getJanuaryTime(12, 6))
	longShiftExit := workplace.Scan(getJanuaryTime(12, 20))

	actual := listReviews(workplace)

	require.Len(t, actual, 3)
	assert.Equal(t, []api.Record{longShiftExit, rejected, flagged}, []api.Record{actual[0].Record, actual[1].Record, actual[2].Record})
	assert.Equal(t, new(getJanuaryTime(12, 6)), actual[0].ShiftStartedAt)
}

func TestReviewListIsPaged(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	older := workplace.Scan(getJanuaryTime(11, 8), testkit.WeakenLocation)
	workplace.Scan(getJanuaryTime(11, 17), testkit.WeakenLocation)
	firstPage := testkit.Decode[api.ReviewPage](workplace.Admin.Get("/reviews?limit=1"), http.StatusOK)

	secondPage := testkit.Decode[api.ReviewPage](workplace.Admin.Get("/reviews?limit=1&cursor="+*firstPage.NextCursor), http.StatusOK)

	assert.Equal(t, older.ID, secondPage.Items[0].Record.ID)
	assert.Nil(t, secondPage.NextCursor)
}

func TestAcceptingAFlaggedRecordPaysItsShift(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	flagged := workplace.Scan(getJanuaryTime(11, 8), testkit.WeakenLocation)
	workplace.Scan(getJanuaryTime(11, 17))
	require.Equal(t, 540, workplace.Employee.LoadDays()[0].PendingMinutes)

	review(workplace, flagged, acceptance)

	assert.Equal(t, 540, workplace.Employee.LoadDays()[0].WorkedMinutes)
	assert.Empty(t, listReviews(workplace))
}

func TestReviewRecordsWhoDecidedAndWhy(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	flagged := workplace.Scan(scanTime, testkit.WeakenLocation)

	actual := review(workplace, flagged, api.ReviewRequest{Decision: api.DecisionAccept, Note: new("Seen at the gate")})

	assert.Equal(t, &workplace.Admin.FullName, actual.ReviewedBy)
	assert.Equal(t, new("Seen at the gate"), actual.Note)
}

func TestReviewIsAudited(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	flagged := workplace.Scan(scanTime, testkit.WeakenLocation)

	review(workplace, flagged, rejection)

	entries := testkit.Decode[api.AuditPage](workplace.Employee.Get("/audit?recordId="+flagged.ID), http.StatusOK).Items
	require.Len(t, entries, 1)
	assert.Equal(t, api.AuditActionRecordRejected, entries[0].Action)
}

func TestAcceptingALongShiftPaysIt(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	workplace.Scan(getJanuaryTime(11, 6))

	review(workplace, workplace.Scan(getJanuaryTime(11, 20)), acceptance)

	assert.Equal(t, 840, workplace.Employee.LoadDays()[0].WorkedMinutes)
}

func TestRejectingALongShiftLeavesAMissingExit(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	workplace.Scan(getJanuaryTime(11, 6))
	exit := workplace.Scan(getJanuaryTime(11, 20))
	workplace.Clock.Set(getJanuaryTime(12, 8))

	assertVerdict(t, review(workplace, exit, rejection), api.ServerStatusRejected, api.RecordReasonLongShift)
	assert.True(t, workplace.Employee.LoadDays()[0].MissingExit)
}

func TestAcceptingALateUploadCountsIt(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	workplace.Scan(getJanuaryTime(11, 8))

	review(workplace, uploadAfter(workplace, getJanuaryTime(11, 17), 80*time.Hour), acceptance)

	assert.Equal(t, 540, workplace.Employee.LoadDays()[0].WorkedMinutes)
}

func TestInvalidSignatureCannotBeAccepted(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	unsigned := workplace.Scan(scanTime, func(upload *api.RecordUpload) { upload.DeviceID = "000000000000" })

	postReview(workplace.Admin, unsigned, acceptance).RequireError(api.ErrorCodeInvalidSignature)
}

func TestSecondDecisionIsRefused(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	flagged := workplace.Scan(scanTime, testkit.WeakenLocation)
	review(workplace, flagged, rejection)

	postReview(workplace.CreateAdmin(workplace.Organisation), flagged, acceptance).RequireError(api.ErrorCodeAlreadyDecided)
}

func TestRejectionCanBeOverruled(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	flagged := workplace.Scan(scanTime, testkit.WeakenLocation)
	review(workplace, flagged, rejection)

	actual := review(workplace, flagged, api.ReviewRequest{Decision: api.DecisionAccept, IsOverruling: new(true)})

	assert.Equal(t, api.ServerStatusAccepted, actual.ServerStatus)
}

func TestRecordOfALockedDayCannotBeAccepted(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	workplace.Exec("UPDATE organisations SET locked_through = '2027-01-11'")

	postReview(workplace.Admin, uploadAfter(workplace, scanTime, 24*time.Hour), acceptance).RequireError(api.ErrorCodePeriodLocked)
}

func TestOnlyAdministratorReviewsTheirOwnTime(t *testing.T) {
	workplace := testkit.StartWorkplace(t)

	postReview(
		workplace.Admin,
		workplace.Admin.Scan(workplace.Site, scanTime, testkit.WeakenLocation),
		acceptance,
	).RequireStatus(http.StatusOK)
}

func TestOwnTimeIsRefusedWhileThereIsAnotherAdministrator(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	workplace.CreateAdmin(workplace.Organisation)
	flagged := workplace.Admin.Scan(workplace.Site, scanTime, testkit.WeakenLocation)

	postReview(workplace.Admin, flagged, acceptance).RequireError(api.ErrorCodeOwnTime)
}

package record_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftmark/server/api"
	"shiftmark/server/internal/testkit"
)

// uploadConcurrently sends the uploads at once, alternating between two instances.
func uploadConcurrently(workplace testkit.Workplace, secondInstance *testkit.Server, uploads ...api.RecordUpload) []api.Record {
	clients := []*testkit.Client{workplace.Employee.Client, secondInstance.NewClient(workplace.Employee.Token)}
	responses := make([]*testkit.Response, len(uploads))
	var group sync.WaitGroup
	for index, upload := range uploads {
		group.Go(func() { responses[index] = clients[index%2].Post("/records", upload) })
	}
	group.Wait()
	records := make([]api.Record, len(uploads))
	for index, response := range responses {
		records[index] = testkit.Decode[api.Record](response, http.StatusOK)
	}
	return records
}

func TestServerOverridesTheClaimedType(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	workplace.Scan(getJanuaryTime(11, 8))

	actual := workplace.Scan(getJanuaryTime(11, 17))

	assert.Equal(t, api.RecordTypeExit, actual.Type)
	assert.Equal(t, new(api.RecordTypeEntry), actual.ClaimedType)
}

func TestScanAfter16HoursLeavesAMissingExit(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	workplace.Scan(getJanuaryTime(11, 8))

	actual := workplace.Scan(getJanuaryTime(12, 8))

	assert.Equal(t, api.RecordTypeEntry, actual.Type)
	assert.True(t, workplace.Employee.LoadDays()[0].MissingExit)
}

func TestLateUploadRederivesLaterRecords(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	workplace.Scan(getJanuaryTime(11, 17))

	uploadAfter(workplace, getJanuaryTime(11, 8), 10*time.Hour)

	assert.Equal(t, []api.RecordType{api.RecordTypeEntry, api.RecordTypeExit}, listTypes(workplace.Employee.ListJanuaryRecords()))
	assert.Equal(t, 540, workplace.Employee.LoadDays()[0].WorkedMinutes)
}

func TestScanInOrderCostsTwoStatements(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	// A running hub would add its coalesced NOTIFY to the count.
	workplace.Events.Close()
	workplace.Scan(getJanuaryTime(11, 8))
	workplace.Clock.Set(getJanuaryTime(11, 17))
	upload := workplace.Employee.NewScan(workplace.Site, getJanuaryTime(11, 17))
	countBefore := workplace.Pool.GetStatementCount()

	workplace.Employee.Upload(upload)

	assert.EqualValues(t, 2, workplace.Pool.GetStatementCount()-countBefore)
}

func TestReplayReturnsTheStoredVerdict(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	upload := workplace.Employee.NewScan(workplace.Site, workplace.Clock.Now())
	expected := workplace.Employee.Upload(upload)
	workplace.Clock.Advance(100 * time.Hour)

	assert.Equal(t, expected, workplace.Employee.Upload(upload))
}

func TestReplayOfARejectedScanIsNotJudgedAgain(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	upload := workplace.Employee.NewScan(workplace.Site, workplace.Clock.Now().Add(time.Hour))
	expected := workplace.Employee.Upload(upload)
	workplace.Clock.Advance(time.Hour)

	assert.Equal(t, api.ServerStatusRejected, expected.ServerStatus)
	assert.Equal(t, expected, workplace.Employee.Upload(upload))
}

func TestSameIDWithOtherContentIsAConflict(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	upload := workplace.Employee.NewScan(workplace.Site, workplace.Clock.Now())
	workplace.Employee.Upload(upload)
	upload.AccuracyM++

	workplace.Employee.Post("/records", upload).RequireError(api.ErrorCodeRecordConflict)
}

func TestSameIDFromAnotherUserIsAConflict(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	upload := workplace.Employee.NewScan(workplace.Site, workplace.Clock.Now())
	workplace.Employee.Upload(upload)

	workplace.Admin.Post("/records", upload).RequireError(api.ErrorCodeRecordConflict)
}

func TestSameUploadThreeTimesAtOnceMakesOneRow(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	secondInstance := workplace.StartInstance()
	for range 10 {
		workplace.Employee = workplace.CreateUser(workplace.Organisation)
		upload := workplace.Employee.NewScan(workplace.Site, workplace.Clock.Now())

		responses := uploadConcurrently(workplace, secondInstance, upload, upload, upload)

		stored := workplace.Employee.ListJanuaryRecords()
		require.Len(t, stored, 1)
		assert.Equal(t, []api.Record{stored[0], stored[0], stored[0]}, responses)
	}
}

func TestTwoScansAtOnceMakeOneAcceptedRecord(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	secondInstance := workplace.StartInstance()
	for range 10 {
		workplace.Employee = workplace.CreateUser(workplace.Organisation)
		first := workplace.Employee.NewScan(workplace.Site, workplace.Clock.Now())
		second := workplace.Employee.NewScan(workplace.Site, workplace.Clock.Now().Add(600*time.Millisecond))

		responses := uploadConcurrently(workplace, secondInstance, first, second)

		assert.ElementsMatch(
			t,
			[]*api.RecordReason{nil, new(api.RecordReasonDuplicate)},
			[]*api.RecordReason{responses[0].Reason, responses[1].Reason},
		)
	}
}

func TestUploadOfAnEndedSessionIsUnauthenticated(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	upload := workplace.Employee.NewScan(workplace.Site, workplace.Clock.Now())
	workplace.Exec("DELETE FROM sessions")

	workplace.Employee.Post("/records", upload).RequireError(api.ErrorCodeUnauthenticated)
}

func TestScanTimeOutsideTheSupportedYearsIsRefused(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	upload := workplace.Employee.NewScan(workplace.Site, workplace.Clock.Now())
	upload.ScannedAt = time.Date(9999, time.December, 31, 23, 0, 0, 0, time.UTC)

	workplace.Employee.Post("/records", upload).RequireInvalidField("scannedAt")
}

func TestScanTellsAdministratorsToReload(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	socket := workplace.Admin.OpenSocket()

	workplace.Scan(workplace.Clock.Now())

	socket.RequireEvent(api.EventTypeTimeChanged)
}

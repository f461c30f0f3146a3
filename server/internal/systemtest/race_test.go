package systemtest_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftmark/server/api"
	"shiftmark/server/internal/testkit"
)

type sendFunc func() *testkit.Response

// raceRequests holds the employee's row until both requests have made their first reads and wait for it. They then
// write in the order given.
func raceRequests(t *testing.T, workplace testkit.Workplace, first, second sendFunc) (firstResponse, secondResponse *testkit.Response) {
	tx := workplace.DB.Begin()
	defer tx.Rollback()
	require.NoError(t, tx.Exec("SELECT FROM users WHERE id = ? FOR NO KEY UPDATE", workplace.Employee.ID).Error)
	waitForBlockedCount := func(expected int) {
		testkit.WaitUntil(t, func() bool {
			return workplace.CountRows("pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'") == expected
		})
	}

	var group sync.WaitGroup
	group.Go(func() { firstResponse = first() })
	waitForBlockedCount(1)
	group.Go(func() { secondResponse = second() })
	waitForBlockedCount(2)
	require.NoError(t, tx.Rollback().Error)
	group.Wait()
	return firstResponse, secondResponse
}

func prepareScan(workplace testkit.Workplace) sendFunc {
	upload := workplace.Employee.NewScan(workplace.Site, testkit.GetJanuaryTime(12, 8))
	return func() *testkit.Response { return workplace.Employee.Post("/records", upload) }
}

func preparePeriodLock(workplace testkit.Workplace) sendFunc {
	return func() *testkit.Response { return workplace.LockThrough("2027-01-12") }
}

func prepareTransfer(workplace testkit.Workplace) sendFunc {
	newSession := workplace.SignIn(workplace.Employee, nil)
	transfer := api.TransferRequest{Code: workplace.Admin.IssueCode("transfer", workplace.Employee.ID), Device: workplace.NewPhone()}
	return func() *testkit.Response { return newSession.Post("/devices/transfer", transfer) }
}

func TestScanJudgedBeforeAPeriodLockCommitsIsRejected(t *testing.T) {
	workplace := testkit.StartWorkplace(t)

	lock, scan := raceRequests(t, workplace, preparePeriodLock(workplace), prepareScan(workplace))

	lock.RequireStatus(http.StatusOK)
	assert.Equal(t, new(api.RecordReasonPeriodLocked), testkit.Decode[api.Record](scan, http.StatusOK).Reason)
	assert.Empty(t, workplace.Employee.LoadDays())
}

func TestScanThatCommitsDuringAPeriodLockBlocksIt(t *testing.T) {
	workplace := testkit.StartWorkplace(t)

	scan, lock := raceRequests(t, workplace, prepareScan(workplace), preparePeriodLock(workplace))

	assert.Equal(t, api.ServerStatusAccepted, testkit.Decode[api.Record](scan, http.StatusOK).ServerStatus)
	lock.RequireError(api.ErrorCodeLockBlocked)
}

func TestScanJudgedBeforeATransferCommitsIsRejected(t *testing.T) {
	workplace := testkit.StartWorkplace(t)

	transfer, scan := raceRequests(t, workplace, prepareTransfer(workplace), prepareScan(workplace))

	transfer.RequireStatus(http.StatusOK)
	assert.Equal(t, new(api.RecordReasonDeviceRevoked), testkit.Decode[api.Record](scan, http.StatusOK).Reason)
}

func TestScanThatCommitsDuringATransferIsAccepted(t *testing.T) {
	workplace := testkit.StartWorkplace(t)

	scan, transfer := raceRequests(t, workplace, prepareScan(workplace), prepareTransfer(workplace))

	assert.Equal(t, api.ServerStatusAccepted, testkit.Decode[api.Record](scan, http.StatusOK).ServerStatus)
	transfer.RequireStatus(http.StatusOK)
}

func TestScanThatWaitsForADeletionStoresNoCoordinates(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	workplace.Employee.Post("/me/deletion-request", nil).RequireStatus(http.StatusOK)
	deleteAccount := func() *testkit.Response {
		return workplace.Admin.Post("/people/"+workplace.Employee.ID+"/deletion", api.DeletionDecision{Decision: api.DecisionAccept})
	}

	deletion, scan := raceRequests(t, workplace, deleteAccount, prepareScan(workplace))

	deletion.RequireStatus(http.StatusOK)
	scan.RequireError(api.ErrorCodeUnauthenticated)
	assert.Zero(t, workplace.CountRows("records"))
}

package record_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"shiftmark/server/api"
	"shiftmark/server/internal/testkit"
)

var getJanuaryTime = testkit.GetJanuaryTime

func assertVerdict(t *testing.T, actual api.Record, expectedStatus api.ServerStatus, expectedReason api.RecordReason) {
	t.Helper()
	assert.Equal(t, expectedStatus, actual.ServerStatus)
	assert.Equal(t, &expectedReason, actual.Reason)
}

func listTypes(records []api.Record) []api.RecordType {
	types := make([]api.RecordType, len(records))
	for index, record := range records {
		types[index] = record.Type
	}
	return types
}

func listReviews(workplace testkit.Workplace) []api.Review {
	return testkit.Decode[api.ReviewPage](workplace.Admin.Get("/reviews"), http.StatusOK).Items
}

// uploadAfter uploads a scan that reaches the server after delay.
func uploadAfter(workplace testkit.Workplace, scannedAt time.Time, delay time.Duration, edits ...func(*api.RecordUpload)) api.Record {
	workplace.Clock.Set(scannedAt.Add(delay))
	return workplace.Employee.Upload(workplace.Employee.NewScan(workplace.Site, scannedAt, edits...))
}

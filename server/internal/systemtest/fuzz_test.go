package systemtest_test

import (
	"bytes"
	"encoding/json"
	"math"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"shiftmark/server/api"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/testkit"
)

// delegatingTB lets a server that started with a testing.F report to the testing.T of each input, because the methods
// of testing.F must not be called inside the fuzz target.
type delegatingTB struct{ testing.TB }

func (d *delegatingTB) delegateTo(t *testing.T) {
	parent := d.TB
	d.TB = t
	t.Cleanup(func() { d.TB = parent })
}

func startFuzzWorkplace(f *testing.F) (testkit.Workplace, *delegatingTB) {
	reporter := &delegatingTB{TB: f}
	return testkit.StartWorkplace(reporter, func(site *model.Site) { site.TimeZone = "Europe/Berlin" }), reporter
}

// checkUpload requires that body is refused with a cause, or is stored once and gets the same answer when replayed.
func checkUpload(t *testing.T, workplace testkit.Workplace, body []byte) {
	sendBody := func() *testkit.Response {
		return workplace.Employee.Send(http.MethodPost, "/records", "application/json", bytes.NewReader(body))
	}
	switch response := sendBody(); response.Status {
	case http.StatusBadRequest:
		require.NotEmpty(t, findRefusedField(response), "%s", response.Body)
	case http.StatusConflict, http.StatusRequestEntityTooLarge:
	default:
		stored := testkit.Decode[api.Record](response, http.StatusOK)
		require.Equal(t, 1, workplace.CountRows("records WHERE id = ?", stored.ID))
		require.JSONEq(t, string(response.Body), string(sendBody().Body))
	}
}

// FuzzUploadBody mutates the bytes of the request, which exercises validation and decoding.
func FuzzUploadBody(f *testing.F) {
	workplace, reporter := startFuzzWorkplace(f)
	validBody, err := json.Marshal(workplace.Employee.NewScan(workplace.Site, testkit.StartTime))
	require.NoError(f, err)
	f.Add(validBody)
	f.Add(bytes.Replace(validBody, []byte("08:00:00Z"), []byte("08:00:00.123456789-00:30"), 1))
	f.Add(bytes.Replace(validBody, []byte(`"accuracyM":10`), []byte(`"accuracyM":-0,"mocked":true,"LAT":1e999`), 1))

	f.Fuzz(func(t *testing.T, body []byte) {
		reporter.delegateTo(t)
		checkUpload(t, workplace, body)
	})
}

// FuzzSignedUpload signs the mutated values, which exercises the rules after the signature check, and pairing.
func FuzzSignedUpload(f *testing.F) {
	workplace, reporter := startFuzzWorkplace(f)
	f.Add(int64(0), int16(60), int8(0), 0.0, 0.0, 10.0, false)
	f.Add(int64(-16*3600_000), int16(-1080), int8(1), 0.0004, -0.0004, 151.0, true)
	f.Add(int64(-60_000), int16(0), int8(-2), -82.0164, -180.0, 4e7, false)
	f.Add(int64(math.MaxInt64), int16(math.MaxInt16), int8(0), math.SmallestNonzeroFloat64, math.NaN(), -1.0, false)

	f.Fuzz(func(t *testing.T, leadMs int64, utcOffsetMin int16, windowShift int8, latShift, lngShift, accuracyM float64, isMocked bool) {
		reporter.delegateTo(t)
		scannedAt := time.UnixMilli(testkit.StartTime.UnixMilli() + leadMs)
		codeTime := scannedAt.Add(time.Duration(int(windowShift)*workplace.Site.RotationSec) * time.Second)
		upload := workplace.Employee.NewScan(workplace.Site, codeTime, func(upload *api.RecordUpload) {
			upload.ScannedAt = scannedAt.In(time.FixedZone("", int(utcOffsetMin)*60))
			upload.Lat, upload.Lng, upload.AccuracyM, upload.Mocked = upload.Lat+latShift, upload.Lng+lngShift, accuracyM, &isMocked
		})
		// JSON cannot represent NaN, an infinity or a year above 9999, so no client can send them.
		if body, err := json.Marshal(upload); err == nil {
			checkUpload(t, workplace, body)
		}
	})
}

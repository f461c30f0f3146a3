package ledger_test

import (
	"flag"
	"fmt"
	"net/http"
	"os"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"shiftmark/server/api"
	"shiftmark/server/internal/ledger"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/paging"
	"shiftmark/server/internal/testkit"
	"shiftmark/server/internal/timesheet"
)

// TestMain makes the properties seeded and quick. Flags on the command line override these values.
func TestMain(m *testing.M) {
	for name, value := range map[string]string{"rapid.seed": "1", "rapid.checks": "25", "rapid.nofailfile": "true"} {
		if err := flag.Set(name, value); err != nil {
			panic(err)
		}
	}
	os.Exit(m.Run())
}

var firstScanTime = testkit.GetJanuaryTime(11, 0)

// uploadTime lies after every drawn scan, and within 72 hours of the first.
var uploadTime = firstScanTime.Add(72 * time.Hour)

// drawScanTimes returns ascending times more than 60 s apart, with gaps around each limit of the pairing rules.
func drawScanTimes(t *rapid.T) []time.Time {
	gaps := []time.Duration{
		61 * time.Second,
		30 * time.Minute,
		9 * time.Hour,
		13 * time.Hour,
		15 * time.Hour,
		16 * time.Hour,
		16*time.Hour + time.Millisecond,
		25 * time.Hour,
	}
	times := []time.Time{firstScanTime}
	for _, gap := range rapid.SliceOfN(rapid.SampledFrom(gaps), 2, 9).Draw(t, "gaps") {
		if next := times[len(times)-1].Add(gap); next.Before(uploadTime) {
			times = append(times, next)
		}
	}
	return times
}

// requireStoredStateMatchesPairing compares what the ledger maintained step by step with one pairing of all records.
func requireStoredStateMatchesPairing(t *rapid.T, workplace testkit.Workplace, user *testkit.User) {
	stored := user.ListJanuaryRecords()
	records := paging.MapRows(stored, testkit.ToPairingRecord)
	expectedShifts, expectedDerivations := timesheet.PairRecords(records, workplace.Organisation.MaxShiftHours)

	actualShifts, err := ledger.LoadShifts(workplace.DB, user.ID, time.Time{})
	require.NoError(t, err)
	require.True(
		t,
		slices.EqualFunc(expectedShifts, actualShifts, timesheet.Shift.Equal),
		"expected %v, actual %v",
		expectedShifts,
		actualShifts,
	)
	for index, record := range stored {
		if records[index].IsCounted() {
			actual := timesheet.Derivation{Type: record.Type, WorkDate: record.WorkDate.Time, IsLongShift: record.IsLongShift}
			require.Equal(t, expectedDerivations[index], actual)
		}
	}
}

func TestArrivalOrderAndRepeatsDoNotMatter(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	workplace.Clock.Set(uploadTime)
	rapid.Check(t, func(t *rapid.T) {
		user := workplace.CreateUser(workplace.Organisation)
		var uploads []api.RecordUpload
		for _, scannedAt := range drawScanTimes(t) {
			uploads = append(uploads, user.NewScan(workplace.Site, scannedAt))
		}
		repeats := rapid.SliceOfN(rapid.SampledFrom(uploads), 0, 4).Draw(t, "repeats")

		for _, upload := range rapid.Permutation(slices.Concat(uploads, repeats)).Draw(t, "arrivals") {
			require.Equal(t, api.ServerStatusAccepted, user.Upload(upload).ServerStatus)
		}

		require.Len(t, user.ListJanuaryRecords(), len(uploads))
		requireStoredStateMatchesPairing(t, workplace, user)
	})
}

func TestRejectionChangesNoOtherTypeWheneverTheLaterScansArrive(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	workplace.Clock.Set(uploadTime)
	rapid.Check(t, func(t *rapid.T) {
		user := workplace.CreateUser(workplace.Organisation)
		scanTimes := drawScanTimes(t)
		flaggedIndex := rapid.IntRange(0, len(scanTimes)-1).Draw(t, "flaggedIndex")
		for _, scannedAt := range scanTimes[:flaggedIndex] {
			user.Upload(user.NewScan(workplace.Site, scannedAt))
		}
		flagged := user.Upload(user.NewScan(workplace.Site, scanTimes[flaggedIndex], testkit.WeakenLocation))
		workplace.Admin.PostReview(flagged.ID, api.DecisionReject).RequireStatus(http.StatusOK)

		for _, scannedAt := range rapid.Permutation(scanTimes[flaggedIndex+1:]).Draw(t, "arrivals") {
			user.Upload(user.NewScan(workplace.Site, scannedAt))
		}

		unreviewed := paging.MapRows(
			scanTimes,
			func(scannedAt time.Time) timesheet.Record { return timesheet.Record{ScannedAt: scannedAt} },
		)
		_, expectedDerivations := timesheet.PairRecords(unreviewed, workplace.Organisation.MaxShiftHours)
		for index, actual := range user.ListJanuaryRecords() {
			require.Equal(t, expectedDerivations[index].Type, actual.Type, "record %d", index)
		}
		requireStoredStateMatchesPairing(t, workplace, user)
	})
}

func TestShiftsFollowAnySequenceOfScansReviewsAndCorrections(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	sites := createSitesAcrossTheDateLine(workplace)
	workplace.Clock.Set(uploadTime)
	rapid.Check(t, func(t *rapid.T) {
		user := workplace.CreateUser(workplace.Organisation)
		for _, scannedAt := range rapid.Permutation(drawScanTimes(t)).Draw(t, "arrivals") {
			uploadAndChange(t, workplace.Admin, user, sites, scannedAt)

			requireStoredStateMatchesPairing(t, workplace, user)
		}
	})
}

// createSitesAcrossTheDateLine returns two sites whose local dates always differ.
func createSitesAcrossTheDateLine(workplace testkit.Workplace) []model.Site {
	return paging.MapRows([]string{"Pacific/Kiritimati", "Pacific/Honolulu"}, func(timeZone string) model.Site {
		return workplace.CreateSite(workplace.Organisation, func(site *model.Site) { site.TimeZone = timeZone })
	})
}

// uploadAndChange uploads a scan, which may be flagged, and then reviews or corrects one of the user's records.
func uploadAndChange(t *rapid.T, admin, user *testkit.User, sites []model.Site, scannedAt time.Time) {
	accuracyM := rapid.SampledFrom([]float64{10, 10, 210}).Draw(t, "accuracyM")
	site := rapid.SampledFrom(sites).Draw(t, "site")
	user.Upload(user.NewScan(site, scannedAt, func(upload *api.RecordUpload) { upload.AccuracyM = accuracyM }))

	target := rapid.SampledFrom(user.ListJanuaryRecords()).Draw(t, "target")
	require.Less(t, sendDrawnChange(t, admin, target).Status, http.StatusInternalServerError)
}

// sendDrawnChange sends a review or a correction of target, which the server may refuse.
func sendDrawnChange(t *rapid.T, admin *testkit.User, target api.Record) *testkit.Response {
	if rapid.Bool().Draw(t, "isReview") {
		decision := rapid.SampledFrom([]api.Decision{api.DecisionAccept, api.DecisionReject}).Draw(t, "decision")
		return admin.Post("/records/"+target.ID+"/review", api.ReviewRequest{Decision: decision, IsOverruling: new(true)})
	}
	kinds := []api.ChangeKind{
		api.ChangeKindAdd,
		api.ChangeKindChangeTime,
		api.ChangeKindChangeType,
		api.ChangeKindVoid,
		api.ChangeKindAccept,
	}
	change := api.Change{
		Kind: rapid.SampledFrom(kinds).Draw(t, "kind"), RecordID: &target.ID, SiteID: target.SiteID,
		Type:      new(rapid.SampledFrom([]api.RecordType{api.RecordTypeEntry, api.RecordTypeExit}).Draw(t, "type")),
		LocalTime: new(fmt.Sprintf("2027-01-%dT%02d:15", rapid.IntRange(10, 13).Draw(t, "day"), rapid.IntRange(0, 23).Draw(t, "hour"))),
	}
	return admin.Post("/people/"+target.UserID+"/corrections", testkit.NewCorrectionRequest(change))
}

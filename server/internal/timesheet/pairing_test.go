package timesheet_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"shiftmark/server/api"
	"shiftmark/server/internal/timesheet"
	"shiftmark/server/internal/vectortest"
)

type vectorDay struct {
	Date                                 string
	WorkedMinutes, PendingMinutes        int
	OpenEntry, MissingExit, MissingEntry bool
}

type pairingVector struct {
	Name          string
	Now           time.Time
	MaxShiftHours int
	Records       []timesheet.Record
	Expected      struct {
		// A null type decodes to the empty string, which is the type of a record that is not counted.
		Types []api.RecordType
		Days  []vectorDay
	}
}

func TestVectors(t *testing.T) {
	for _, testCase := range vectortest.LoadCases[pairingVector](t, "timesheet.json") {
		t.Run(testCase.Name, func(t *testing.T) {
			shifts, derivations := timesheet.PairRecords(testCase.Records, testCase.MaxShiftHours)

			actualTypes := []api.RecordType{}
			for _, derivation := range derivations {
				actualTypes = append(actualTypes, derivation.Type)
			}
			actualDays := []vectorDay{}
			for _, day := range timesheet.SummariseDays(shifts, testCase.Now) {
				actualDays = append(actualDays, vectorDay{
					day.Date.Format(time.DateOnly), day.WorkedMinutes, day.PendingMinutes, day.OpenEntry, day.MissingExit, day.MissingEntry,
				})
			}
			assert.Equal(t, testCase.Expected.Types, actualTypes)
			assert.Equal(t, testCase.Expected.Days, actualDays)
		})
	}
}

func TestVoidedRecordIsNotCounted(t *testing.T) {
	shifts, _ := timesheet.PairRecords([]timesheet.Record{{ScannedAt: time.Unix(0, 0), IsVoided: true}}, 13)

	assert.Empty(t, shifts)
}

func TestFixedExitDoesNotReachPast24Hours(t *testing.T) {
	entryAt := time.Date(2027, 1, 11, 8, 0, 0, 0, time.UTC)
	exitAt := entryAt.Add(24*time.Hour + time.Second)

	shifts, _ := timesheet.PairRecords([]timesheet.Record{{ScannedAt: entryAt}, {ScannedAt: exitAt, FixedType: api.RecordTypeExit}}, 13)

	days := timesheet.SummariseDays(shifts, exitAt)
	assert.True(t, days[0].MissingExit)
	assert.True(t, days[1].MissingEntry)
}

func TestHalfAMinuteRoundsUp(t *testing.T) {
	assert.Equal(t, 1, timesheet.RoundToMinutes(30*time.Second))
	assert.Equal(t, 0, timesheet.RoundToMinutes(30*time.Second-time.Millisecond))
}

func TestShiftsAcrossTimeZonesAreSortedByWorkDate(t *testing.T) {
	eastEntryAt := time.Date(2027, 1, 12, 0, 10, 0, 0, time.FixedZone("", 2*3600))
	westEntryAt := time.Date(2027, 1, 11, 23, 40, 0, 0, time.FixedZone("", 3600))
	records := []timesheet.Record{{ScannedAt: eastEntryAt}, {ScannedAt: eastEntryAt.Add(10 * time.Minute)}, {ScannedAt: westEntryAt}}

	shifts, _ := timesheet.PairRecords(records, 13)

	assert.Equal(t, []int{11, 12}, []int{shifts[0].WorkDate.Day(), shifts[1].WorkDate.Day()})
}

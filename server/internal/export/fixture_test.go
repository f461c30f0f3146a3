package export_test

import (
	"bytes"
	"encoding/csv"
	"fmt"
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"shiftmark/server/api"
	"shiftmark/server/internal/paging"
	"shiftmark/server/internal/testkit"
	"shiftmark/server/internal/timesheet"
)

const january = "from=2027-01-01&to=2027-01-31"

var (
	formats = []api.ExportFormat{api.ExportFormatCsv, api.ExportFormatXlsx}
	monday  = testkit.GetJanuaryTime(11, 8)
)

// exportRow maps column titles to the displayed values.
type exportRow map[string]string

func readTable(t *testing.T, format api.ExportFormat, content []byte) [][]string {
	t.Helper()
	if format == api.ExportFormatCsv {
		rows, err := csv.NewReader(bytes.NewReader(bytes.TrimPrefix(content, []byte("\uFEFF")))).ReadAll()
		require.NoError(t, err)
		return rows
	}
	workbook, err := excelize.OpenReader(bytes.NewReader(content))
	require.NoError(t, err)
	defer workbook.Close()
	rows, err := workbook.GetRows(workbook.GetSheetName(0))
	require.NoError(t, err)
	return rows
}

// downloadRows returns the rows of an export in English, without their empty cells.
func downloadRows(t *testing.T, caller *testkit.User, report api.ExportReportKind, format api.ExportFormat, query string) []exportRow {
	t.Helper()
	response := caller.Get(fmt.Sprintf("/exports?report=%s&format=%s&%s", report, format, query)).RequireStatus(http.StatusOK)
	table := readTable(t, format, response.Body)
	return paging.MapRows(table[1:], func(cells []string) exportRow {
		row := exportRow{}
		for index, cell := range cells {
			if cell != "" {
				row[table[0][index]] = cell
			}
		}
		return row
	})
}

func collectColumn(rows []exportRow, title string) []string {
	return paging.MapRows(rows, func(row exportRow) string { return row[title] })
}

// minutes holds the figures that every view must agree on.
type minutes struct {
	regular, overtime, pending int
}

// assertEverywhere checks the employee's time in dateRange through every operation and file that reports it.
func assertEverywhere(t *testing.T, w testkit.Workplace, dateRange string, expected minutes) {
	t.Helper()
	ownQuery := dateRange + "&userId=" + w.Employee.ID
	// Records carry no overtime.
	expectedOfRecords := minutes{regular: expected.regular + expected.overtime, pending: expected.pending}

	records := testkit.Decode[api.RecordPage](w.Employee.Get("/records?"+dateRange), http.StatusOK).Items
	assert.Equal(t, expectedOfRecords, pairRecords(records, w.Clock.Now()), "records")
	assert.Equal(t, expected, toMinutes(t, w.Employee.GetTimesheet(dateRange).Totals), "timesheet")
	page := testkit.Decode[api.TimesheetPage](w.Admin.Get("/timesheets?"+dateRange+"&search="+w.Employee.EmployeeNo), http.StatusOK)
	assert.Equal(t, expected, toMinutes(t, page.Items[0].Totals), "timesheet list")
	totals := testkit.Decode[api.TimeTotals](w.Admin.Get("/timesheet-totals?"+dateRange), http.StatusOK)
	assert.Equal(t, expected, toMinutes(t, totals), "organisation totals")

	for _, format := range formats {
		assert.Equal(t, expected, sumTimeRows(t, downloadRows(t, w.Admin, "totals", format, ownQuery)), "totals as %s", format)
		assert.Equal(t, expected, sumTimeRows(t, downloadRows(t, w.Admin, "days", format, dateRange)), "days as %s", format)
		recordRows := downloadRows(t, w.Admin, "records", format, dateRange)
		assert.Len(t, recordRows, len(records), "records as %s", format)
		assert.Equal(t, expectedOfRecords, sumRecordRows(t, recordRows), "records as %s", format)
	}
}

func toMinutes(t *testing.T, totals api.TimeTotals) minutes {
	assert.Equal(t, totals.RegularMinutes+totals.OvertimeMinutes, totals.WorkedMinutes)
	return minutes{regular: totals.RegularMinutes, overtime: totals.OvertimeMinutes, pending: totals.PendingMinutes}
}

// pairRecords computes the time as History does, with the default maxShiftHours.
func pairRecords(records []api.Record, now time.Time) minutes {
	shifts, _ := timesheet.PairRecords(paging.MapRows(records, testkit.ToPairingRecord), 13)
	var sum minutes
	for _, day := range timesheet.SummariseDays(shifts, now) {
		sum.regular += day.WorkedMinutes
		sum.pending += day.PendingMinutes
	}
	return sum
}

func sumTimeRows(t *testing.T, rows []exportRow) minutes {
	var sum api.TimeTotals
	for _, row := range rows {
		parseMinutes := func(kind string) int {
			value, err := strconv.Atoi(row[kind+" minutes"])
			require.NoError(t, err)
			assert.Equal(t, fmt.Sprintf("%.2f", float64(value)/60), row[kind+" hours"])
			return value
		}
		sum.WorkedMinutes += parseMinutes("Worked")
		sum.RegularMinutes += parseMinutes("Regular")
		sum.OvertimeMinutes += parseMinutes("Overtime")
		sum.PendingMinutes += parseMinutes("Pending")
	}
	return toMinutes(t, sum)
}

// sumRecordRows computes the time as a reader of the file would, from each entry to the next exit.
func sumRecordRows(t *testing.T, rows []exportRow) minutes {
	var sum minutes
	var entryAt time.Time
	for _, row := range rows {
		instant, err := time.Parse(time.DateTime+"UTC-07:00", row["Time"]+row["Time zone"])
		require.NoError(t, err)
		switch {
		case row["Status"] == "Rejected" || row["Status"] == "Voided":
		case row["Type"] == "Entry":
			entryAt = instant
		case row["Status"] == "Under review":
			sum.pending += int(instant.Sub(entryAt).Minutes())
		default:
			sum.regular += int(instant.Sub(entryAt).Minutes())
		}
	}
	return sum
}

package export

import (
	"slices"
	"strings"

	"shiftmark/server/api"
	"shiftmark/server/internal/report"
	"shiftmark/server/internal/spreadsheet"
	"shiftmark/server/internal/timesheet"
)

// timeRow is a row of the totals report or, with day set, of the days report.
type timeRow struct {
	person report.Person
	totals api.TimeTotals
	day    timesheet.PayrollDay
}

var personColumns = []column[timeRow]{
	{titleEmployeeNo, 0, func(row *timeRow) spreadsheet.Cell { return spreadsheet.NewIdentifier(row.person.EmployeeNo) }},
	{titleName, nameWidth, func(row *timeRow) spreadsheet.Cell { return spreadsheet.NewText(row.person.FullName) }},
}

var durationColumns = slices.Concat(
	buildDurationColumns(titleWorkedMinutes, titleWorkedHours, func(row *timeRow) int { return row.totals.WorkedMinutes }),
	buildDurationColumns(titleRegularMinutes, titleRegularHours, func(row *timeRow) int { return row.totals.RegularMinutes }),
	buildDurationColumns(titleOvertimeMinutes, titleOvertimeHours, func(row *timeRow) int { return row.totals.OvertimeMinutes }),
	buildDurationColumns(titlePendingMinutes, titlePendingHours, func(row *timeRow) int { return row.totals.PendingMinutes }),
)

func buildDurationColumns(minutesTitle, hoursTitle phrase, getMinutes func(*timeRow) int) []column[timeRow] {
	return []column[timeRow]{
		{minutesTitle, 0, func(row *timeRow) spreadsheet.Cell { return spreadsheet.NewInteger(getMinutes(row)) }},
		{hoursTitle, 0, func(row *timeRow) spreadsheet.Cell { return spreadsheet.NewHours(getMinutes(row)) }},
	}
}

func writeTotals(snapshot *report.Snapshot, target document) error {
	columns := slices.Concat(personColumns, []column[timeRow]{
		{titleFrom, dateWidth, func(*timeRow) spreadsheet.Cell { return spreadsheet.NewDate(snapshot.Selection.From) }},
		{titleTo, dateWidth, func(*timeRow) spreadsheet.Cell { return spreadsheet.NewDate(snapshot.Selection.To) }},
	}, durationColumns, []column[timeRow]{
		{titleProblemDays, 0, func(row *timeRow) spreadsheet.Cell { return spreadsheet.NewInteger(row.totals.ProblemDayCount) }},
	})
	return writeTable(target, sheetTotals, columns, func(writeRow func(*timeRow) error) error {
		return snapshot.ForEachTimesheet(func(sheet report.Timesheet) error {
			return writeRow(&timeRow{person: sheet.Person, totals: timesheet.SumDays(sheet.Days...)})
		})
	})
}

func writeDays(snapshot *report.Snapshot, target document) error {
	columns := slices.Concat(personColumns, []column[timeRow]{
		{titleDate, dateWidth, func(row *timeRow) spreadsheet.Cell { return spreadsheet.NewDate(row.day.Date) }},
	}, durationColumns, []column[timeRow]{
		{titleRemarks, nameWidth, func(row *timeRow) spreadsheet.Cell { return formatRemarks(row.day, target.language) }},
		{titleLocked, 0, func(row *timeRow) spreadsheet.Cell { return target.formatBoolean(row.day.IsLocked) }},
	})
	return writeTable(target, sheetDays, columns, func(writeRow func(*timeRow) error) error {
		return snapshot.ForEachTimesheet(func(sheet report.Timesheet) error {
			row := &timeRow{person: sheet.Person}
			for _, day := range sheet.Days {
				row.day, row.totals = day, timesheet.SumDays(day)
				if err := writeRow(row); err != nil {
					return err
				}
			}
			return nil
		})
	})
}

func formatRemarks(day timesheet.PayrollDay, language api.Language) spreadsheet.Cell {
	var remarks []string
	addRemark := func(isApplicable bool, remark phrase) {
		if isApplicable {
			remarks = append(remarks, remark.translate(language))
		}
	}
	addRemark(day.HasPendingShift(), wordUnderReview)
	addRemark(day.MissingEntry, wordMissingEntry)
	addRemark(day.MissingExit, wordMissingExit)
	addRemark(day.OpenEntry, wordOpenEntry)
	return spreadsheet.NewText(strings.Join(remarks, ", "))
}

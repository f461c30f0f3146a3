package export

import (
	"time"

	"shiftmark/server/api"
	"shiftmark/server/internal/ledger"
	"shiftmark/server/internal/report"
	"shiftmark/server/internal/spreadsheet"
	"shiftmark/server/internal/timesheet"
	"shiftmark/server/internal/timezone"
)

// A record belongs to the site where its shift began, so that the records and the hours of a site agree. A record that
// is in no shift belongs to its own site. The bounds on scanned_at only select a range of the index records_by_user.
const selectRecords = `
	SELECT person.position, records.work_date, records.scanned_at, records.utc_offset_sec, records.received_at, records.type,
		coalesce(sites.name, ''), records.server_status, coalesce(records.reason, ''), records.is_manual,
		records.voided_at IS NOT NULL, records.is_long_shift, coalesce(reviewers.full_name, ''), coalesce(records.note, '')
	FROM unnest(CAST(@userIDs AS text[])) WITH ORDINALITY AS person (id, position)
	CROSS JOIN LATERAL (
		SELECT * FROM records
		WHERE user_id = person.id AND work_date BETWEEN @from AND @to
			AND scanned_at >= @earliestScan AND scanned_at < @latestScan
			AND (@siteID = '' OR @siteID = coalesce((
				SELECT site_id FROM shifts
				WHERE user_id = records.user_id AND work_date = records.work_date AND exit_at = records.scanned_at
					AND ` + ledger.CountedCondition + `
				LIMIT 1
			), site_id))
		OFFSET 0
	) AS records
	LEFT JOIN sites ON sites.id = records.site_id
	LEFT JOIN users AS reviewers ON reviewers.id = records.reviewed_by
	ORDER BY person.position, records.scanned_at, records.id`

type recordRow struct {
	person       report.Person
	workDate     time.Time
	scannedAt    time.Time
	receivedAt   time.Time
	recordType   api.RecordType
	siteName     string
	status       api.ServerStatus
	reason       api.RecordReason
	isManual     bool
	isVoided     bool
	isLongShift  bool
	reviewerName string
	note         string
}

func writeRecords(snapshot *report.Snapshot, target document) error {
	columns := []column[recordRow]{
		{titleEmployeeNo, 0, func(row *recordRow) spreadsheet.Cell { return spreadsheet.NewIdentifier(row.person.EmployeeNo) }},
		{titleName, nameWidth, func(row *recordRow) spreadsheet.Cell { return spreadsheet.NewText(row.person.FullName) }},
		{titleDate, dateWidth, func(row *recordRow) spreadsheet.Cell { return spreadsheet.NewDate(row.workDate) }},
		{titleTime, dateTimeWidth, func(row *recordRow) spreadsheet.Cell { return spreadsheet.NewDateTime(row.scannedAt) }},
		{titleTimeZone, dateWidth, func(row *recordRow) spreadsheet.Cell { return spreadsheet.NewText(row.scannedAt.Format("UTC-07:00")) }},
		{titleType, wordWidth, func(row *recordRow) spreadsheet.Cell { return target.formatPhrase(recordTypes[row.recordType]) }},
		{titleSite, nameWidth, func(row *recordRow) spreadsheet.Cell { return spreadsheet.NewText(row.siteName) }},
		{titleStatus, wordWidth, func(row *recordRow) spreadsheet.Cell { return target.formatPhrase(row.getStatus()) }},
		{titleReason, nameWidth, func(row *recordRow) spreadsheet.Cell { return target.formatPhrase(row.getReason()) }},
		{titleManual, 0, func(row *recordRow) spreadsheet.Cell { return target.formatBoolean(row.isManual) }},
		{titleReceivedAt, dateTimeWidth, func(row *recordRow) spreadsheet.Cell { return spreadsheet.NewDateTime(row.receivedAt) }},
		{titleUploadDelay, 0, (*recordRow).formatUploadDelay},
		{titleReviewedBy, nameWidth, func(row *recordRow) spreadsheet.Cell { return spreadsheet.NewText(row.reviewerName) }},
		{titleNote, nameWidth, func(row *recordRow) spreadsheet.Cell { return spreadsheet.NewText(row.note) }},
	}
	return writeTable(target, sheetRecords, columns, func(writeRow func(*recordRow) error) error {
		return snapshot.ForEachBatch(func(people []report.Person) error { return readRecords(snapshot, people, writeRow) })
	})
}

func readRecords(snapshot *report.Snapshot, people []report.Person, visit func(*recordRow) error) error {
	selection := snapshot.Selection
	earliestScan, latestScan := ledger.GetScanTimeBounds(selection.From, selection.To)
	rows, err := snapshot.DB.Raw(selectRecords, map[string]any{
		"userIDs": report.CollectIDs(people), "siteID": selection.SiteID, "from": selection.From, "to": selection.To,
		"earliestScan": earliestScan, "latestScan": latestScan,
	}).Rows()
	if err != nil {
		return err
	}
	defer rows.Close()

	var row recordRow
	var position, utcOffsetSec int
	for rows.Next() {
		err := rows.Scan(&position, &row.workDate, &row.scannedAt, &utcOffsetSec, &row.receivedAt, &row.recordType, &row.siteName,
			&row.status, &row.reason, &row.isManual, &row.isVoided, &row.isLongShift, &row.reviewerName, &row.note)
		if err != nil {
			return err
		}
		row.person = people[position-1]
		row.scannedAt = timezone.ApplyOffset(row.scannedAt, utcOffsetSec)
		row.receivedAt = timezone.ApplyOffset(row.receivedAt, utcOffsetSec)
		if err := visit(&row); err != nil {
			return err
		}
	}
	return rows.Err()
}

func (r *recordRow) getStatus() phrase {
	switch {
	case r.isVoided:
		return wordVoided
	case r.isLongShift:
		return wordUnderReview
	default:
		return serverStatuses[r.status]
	}
}

func (r *recordRow) getReason() phrase {
	if r.isLongShift && r.status == api.ServerStatusAccepted {
		return recordReasons[api.RecordReasonLongShift]
	}
	return recordReasons[r.reason]
}

// formatUploadDelay leaves the cell empty for a manual record, which was not uploaded. The delay is negative when the
// phone's clock was ahead.
func (r *recordRow) formatUploadDelay() spreadsheet.Cell {
	if r.isManual {
		return spreadsheet.Cell{}
	}
	return spreadsheet.NewInteger(timesheet.RoundToMinutes(r.receivedAt.Sub(r.scannedAt)))
}

package testkit

import (
	"github.com/google/uuid"

	"shiftmark/server/api"
	"shiftmark/server/internal/timesheet"
)

// NewAddition returns a change that adds a record at the workplace's site.
func (w Workplace) NewAddition(recordType api.RecordType, localTime string) api.Change {
	return api.Change{Kind: api.ChangeKindAdd, SiteID: &w.Site.ID, Type: &recordType, LocalTime: &localTime}
}

// NewCorrectionRequest returns a request for changes, with a new id.
func NewCorrectionRequest(changes ...api.Change) api.CorrectionRequest {
	return api.CorrectionRequest{ID: uuid.NewString(), Changes: changes, Reason: "Forgot to scan"}
}

// PostDirectChanges has the administrator change the employee's time without a request.
func (w Workplace) PostDirectChanges(changes ...api.Change) *Response {
	return w.Admin.Post("/people/"+w.Employee.ID+"/corrections", NewCorrectionRequest(changes...))
}

// PostReview accepts or rejects a record.
func (c *Client) PostReview(recordID string, decision api.Decision) *Response {
	return c.Post("/records/"+recordID+"/review", api.ReviewRequest{Decision: decision})
}

// ToPairingRecord returns the input that a phone gives the pairing function for record.
func ToPairingRecord(record api.Record) timesheet.Record {
	input := timesheet.Record{
		ScannedAt: record.ScannedAt, SiteID: *record.SiteID, ServerStatus: record.ServerStatus, IsVoided: record.IsVoided,
		LongShiftApproved: record.LongShiftApproved,
	}
	if record.FixedType != nil {
		input.FixedType = *record.FixedType
	}
	return input
}

// Package audit appends to and reads the log of administrative changes.
package audit

import (
	"encoding/json"
	"fmt"

	"gorm.io/gorm"

	"shiftmark/server/api"
	"shiftmark/server/internal/auth"
)

// Entry is one administrative change.
type Entry struct {
	OrgID string `json:"org_id"`
	// ActorID is empty for an operator command.
	ActorID string `json:"actor_id,omitempty"`
	// SubjectID is the user whom the change concerns, if any.
	SubjectID string          `json:"subject_id,omitempty"`
	RecordIDs []string        `json:"record_ids"`
	Action    api.AuditAction `json:"action"`
	// Before and After are nil or encode to JSON objects.
	Before any     `json:"before"`
	After  any     `json:"after"`
	Note   *string `json:"note"`
}

// NewEntry returns an entry for an action of principal.
func NewEntry(principal auth.Principal, action api.AuditAction) Entry {
	return Entry{OrgID: principal.OrgID, ActorID: principal.UserID, Action: action}
}

// Append inserts entries with one statement. tx is the transaction of the change that they describe.
func Append(tx *gorm.DB, entries ...Entry) error {
	if len(entries) == 0 {
		return nil
	}
	encodedEntries, err := json.Marshal(entries)
	if err != nil {
		return fmt.Errorf("encode audit entries: %w", err)
	}
	return tx.Exec(`
		INSERT INTO audit_entries (org_id, actor_id, subject_id, record_ids, action, before, after, note, created_at)
		SELECT org_id, actor_id, subject_id, coalesce(record_ids, '{}'), action, before, after, nullif(note, ''), ?
		FROM jsonb_populate_recordset(NULL::audit_entries, ?::jsonb)`,
		tx.NowFunc(), string(encodedEntries)).Error
}

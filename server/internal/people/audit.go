package people

import (
	"shiftmark/server/api"
	"shiftmark/server/internal/audit"
	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/model"
)

// auditedValues lists everything that the audit log may hold of a person. The log outlives a deletion, so it has no
// e-mail address.
type auditedValues struct {
	FullName   string         `json:"fullName,omitempty"`
	EmployeeNo string         `json:"employeeNo,omitempty"`
	Role       api.Role       `json:"role,omitempty"`
	Status     api.UserStatus `json:"status,omitempty"`
}

// buildAuditEntry returns an entry with the values that differ between before and after.
func buildAuditEntry(principal auth.Principal, action api.AuditAction, before, after model.User, note *string) audit.Entry {
	entry := audit.NewEntry(principal, action)
	entry.SubjectID, entry.Note = before.ID, note
	entry.Before, entry.After = getChangedValues(before, after), getChangedValues(after, before)
	return entry
}

// getChangedValues returns the values of user that differ from those of other.
func getChangedValues(user, other model.User) auditedValues {
	var values auditedValues
	if user.FullName != other.FullName {
		values.FullName = user.FullName
	}
	if user.EmployeeNo != other.EmployeeNo {
		values.EmployeeNo = user.EmployeeNo
	}
	if user.Role != other.Role {
		values.Role = user.Role
	}
	if user.Status != other.Status {
		values.Status = user.Status
	}
	return values
}

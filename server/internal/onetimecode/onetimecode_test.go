package onetimecode_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"shiftmark/server/api"
	"shiftmark/server/internal/testkit"
)

func TestCodeIsNotStored(t *testing.T) {
	workplace := testkit.StartWorkplace(t)

	code := workplace.Admin.IssueCode("transfer", workplace.Employee.ID)

	assert.Equal(t, 1, workplace.CountRows("one_time_codes WHERE position(convert_to(?, 'UTF8') IN code_hash) = 0", code))
	assert.Zero(t, workplace.CountRows("audit_entries WHERE strpos(audit_entries::text, ?) > 0", code))
	assert.NotContains(t, workplace.ReadLog(), code)
}

func TestCodeHashDependsOnTheSecret(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	code := workplace.Admin.IssueCode("transfer", workplace.Employee.ID)
	workplace.Config.TokenSecret += "-rotated"

	newPhone := workplace.StartInstance().SignIn(workplace.Employee, nil)

	newPhone.Post("/devices/transfer", api.TransferRequest{Code: code, Device: workplace.NewPhone()}).RequireError(api.ErrorCodeInvalidCode)
}

func TestJobDeletesOnlyExpiredCodes(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	workplace.Admin.IssueCode("transfer", workplace.Employee.ID)
	workplace.Clock.Advance(time.Hour)
	workplace.Admin.IssueCode("reset", workplace.Employee.ID)
	workplace.Clock.Advance(23 * time.Hour)

	workplace.RunJob("delete_expired_codes")

	assert.Zero(t, workplace.CountRows("one_time_codes WHERE purpose = 'transfer'"))
	assert.Equal(t, 1, workplace.CountRows("one_time_codes"))
}

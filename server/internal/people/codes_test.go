package people_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"shiftmark/server/api"
	"shiftmark/server/internal/testkit"
)

var auditActionsByCodeKind = map[string]api.AuditAction{
	"transfer": api.AuditActionTransferCodeIssued,
	"reset":    api.AuditActionResetCodeIssued,
}

func TestIssuedCodeHasEightUnambiguousCharactersAndLastsADay(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	for kind := range auditActionsByCodeKind {
		response := workplace.Admin.Post("/people/"+workplace.Employee.ID+"/"+kind+"-code", nil)

		issued := testkit.Decode[api.OneTimeCode](response, http.StatusCreated)
		assert.Regexp(t, `^[A-HJKMNP-Z2-9]{8}$`, issued.Code)
		assert.Equal(t, testkit.StartTime.Add(24*time.Hour), issued.ExpiresAt)
	}
}

func TestIssuingACodeIsAudited(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	for kind, action := range auditActionsByCodeKind {
		workplace.Admin.IssueCode(kind, workplace.Employee.ID)

		entry := workplace.Admin.ListAuditEntries()[0]
		assert.Equal(t, api.AuditEntry{
			ID: entry.ID, Action: action, CreatedAt: testkit.StartTime,
			ActorName: &workplace.Admin.FullName, Subject: new(workplace.Employee.ToReference()),
		}, entry)
	}
}

func TestDisabledPersonGetsNoCode(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	person := workplace.CreateUser(workplace.Organisation, testkit.WithStatus(api.UserStatusDisabled))
	for kind := range auditActionsByCodeKind {
		workplace.Admin.Post("/people/"+person.ID+"/"+kind+"-code", nil).RequireError(api.ErrorCodeInvalidState)
	}
}

func TestPendingPersonGetsOnlyAResetCode(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	path := "/people/" + workplace.CreateUser(workplace.Organisation, asPending).ID

	workplace.Admin.Post(path+"/reset-code", nil).RequireStatus(http.StatusCreated)
	workplace.Admin.Post(path+"/transfer-code", nil).RequireError(api.ErrorCodeInvalidState)
}

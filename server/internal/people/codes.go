package people

import (
	"context"
	"slices"

	"gorm.io/gorm"

	"shiftmark/server/api"
	"shiftmark/server/internal/apperror"
	"shiftmark/server/internal/audit"
	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/onetimecode"
)

// CodeKind is a kind of one-time code that an administrator can issue.
type CodeKind struct {
	purpose          onetimecode.Purpose
	action           api.AuditAction
	eligibleStatuses []api.UserStatus
}

// The kinds of code.
var (
	TransferCode = CodeKind{
		onetimecode.PurposeTransfer, api.AuditActionTransferCodeIssued, []api.UserStatus{api.UserStatusActive},
	}
	ResetCode = CodeKind{
		onetimecode.PurposeIssuedReset, api.AuditActionResetCodeIssued, []api.UserStatus{api.UserStatusActive, api.UserStatusPending},
	}
)

// IssueCode issues a one-time code for a person, and replaces their earlier one of that kind.
func (s *Service) IssueCode(ctx context.Context, principal auth.Principal, userID string, kind CodeKind) (code api.OneTimeCode, err error) {
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := lockPerson(tx, principal.OrgID, userID)
		if err != nil {
			return err
		}
		code, err = kind.Issue(tx, s.codes, principal.UserID, user)
		return err
	})
	return code, err
}

// Issue issues and audits a code for user, whose row lock the caller holds. actorID is empty for an operator command.
func (k CodeKind) Issue(tx *gorm.DB, codes *onetimecode.Store, actorID string, user model.User) (api.OneTimeCode, error) {
	if !slices.Contains(k.eligibleStatuses, user.Status) {
		return api.OneTimeCode{}, apperror.New(api.ErrorCodeInvalidState, "the person's status is %s", user.Status)
	}
	code, err := codes.Issue(tx, user.ID, k.purpose)
	if err != nil {
		return api.OneTimeCode{}, err
	}
	return code, audit.Append(tx, audit.Entry{OrgID: user.OrgID, ActorID: actorID, SubjectID: user.ID, Action: k.action})
}

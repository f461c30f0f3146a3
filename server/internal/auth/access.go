package auth

import (
	"shiftmark/server/api"
	"shiftmark/server/internal/apperror"
)

// Access is the value of an operation's x-access in openapi.yaml, which describes each level.
type Access string

// The access levels.
const (
	AccessPublic    Access = "public"
	AccessSession   Access = "session"
	AccessApplicant Access = "applicant"
	AccessActive    Access = "active"
	AccessMember    Access = "member"
	AccessAdmin     Access = "admin"
	AccessDisplay   Access = "display"
)

// Authorise returns an error unless principal may call an operation with this access. An unknown access denies all.
func Authorise(principal Principal, access Access) error {
	isUser := principal.SessionID != ""
	switch {
	case access == AccessDisplay && principal.DisplayID != "", access == AccessSession && isUser:
		return nil
	case !isUser:
		return newForbiddenError(access)
	case access == AccessApplicant, access == AccessActive, access == AccessMember, access == AccessAdmin:
		return authoriseUser(principal, access)
	default:
		return newForbiddenError(access)
	}
}

func authoriseUser(principal Principal, access Access) error {
	isPermittedApplicant := access == AccessApplicant && principal.Status == api.UserStatusPending
	switch {
	case principal.Status != api.UserStatusActive && !isPermittedApplicant:
		return apperror.New(api.ErrorCodeAccountInactive, "the account's status is %s", principal.Status)
	case principal.IsDeviceRevoked:
		return apperror.New(api.ErrorCodeDeviceRevoked, "the session's device is revoked")
	case access == AccessAdmin && !principal.IsAdmin():
		return newForbiddenError(access)
	case access == AccessMember && principal.DeviceID == nil && !principal.IsAdmin():
		return apperror.New(api.ErrorCodeDeviceUnbound, "the session is not bound to the user's device")
	default:
		return nil
	}
}

func newForbiddenError(access Access) error {
	return apperror.New(api.ErrorCodeForbidden, "the operation requires %s access", access)
}

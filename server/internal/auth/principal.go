// Package auth issues tokens, identifies the caller of a request and decides which operations they may call.
package auth

import (
	"context"

	"gorm.io/gorm"

	"shiftmark/server/api"
	"shiftmark/server/internal/apperror"
	"shiftmark/server/internal/model"
)

// Principal is the caller of a request: a user's session or a display.
type Principal struct {
	OrgID string

	SessionID string
	UserID    string
	Role      api.Role
	Status    api.UserStatus
	// DeviceID is the device that the session is bound to. It is nil on a phone that is not the user's.
	DeviceID        *string
	IsDeviceRevoked bool

	DisplayID string
	SiteID    string
}

type principalKey struct{}

// IsAdmin reports whether the principal has the administrator role.
func (p Principal) IsAdmin() bool {
	return p.Role == api.RoleAdmin
}

// WithPrincipal returns a context that carries principal.
func WithPrincipal(ctx context.Context, principal Principal) context.Context {
	return context.WithValue(ctx, principalKey{}, principal)
}

// GetPrincipal returns the caller of the request. It panics in a public operation, which has none.
func GetPrincipal(ctx context.Context) Principal {
	return ctx.Value(principalKey{}).(Principal)
}

// FindAccessibleUser returns the user whose data principal asks for. An employee may name only themselves, and an
// administrator anyone in their organisation.
func FindAccessibleUser(db *gorm.DB, principal Principal, userID string) (model.User, error) {
	var user model.User
	if userID != principal.UserID && !principal.IsAdmin() {
		return user, apperror.New(api.ErrorCodeForbidden, "an employee can access only their own data")
	}
	err := db.Where("org_id = ? AND id = ?", principal.OrgID, userID).Take(&user).Error
	return user, apperror.ConvertNotFound(err, "person")
}

// NewUnauthenticatedError returns the error for a token that is missing, invalid, expired or revoked.
func NewUnauthenticatedError() error {
	return apperror.New(api.ErrorCodeUnauthenticated, "the bearer token is missing, invalid, expired or revoked")
}

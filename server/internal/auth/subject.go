package auth

import "gorm.io/gorm"

// ResolveUserID returns the user that an optional userId parameter names, by default the caller. It applies the access
// rule of FindAccessibleUser.
func ResolveUserID(db *gorm.DB, principal Principal, userID *string) (string, error) {
	if userID == nil || *userID == principal.UserID {
		return principal.UserID, nil
	}
	user, err := FindAccessibleUser(db, principal, *userID)
	return user.ID, err
}

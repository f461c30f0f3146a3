// Package ledger keeps the shifts table and the derived columns of records equal to the pairing function's result.
//
// Writers of one user's time are serialised by users.record_version. Append checks it in its one statement. Every other
// writer calls LockUser first, changes records, and then calls Rederive.
package ledger

import "gorm.io/gorm"

// LockUser waits for other writers of the user's time, holds them off until tx ends, and makes any scan that was judged
// before this call start again.
func LockUser(tx *gorm.DB, userID string) error {
	return tx.Exec("UPDATE users SET record_version = record_version + 1 WHERE id = ?", userID).Error
}

// LockAllUsers is LockUser for a whole organisation. The caller must have locked the organisation's row.
func LockAllUsers(tx *gorm.DB, orgID string) error {
	return tx.Exec(`
		UPDATE users SET record_version = record_version + 1
		WHERE id IN (SELECT id FROM users WHERE org_id = ? ORDER BY id FOR NO KEY UPDATE)`, orgID).Error
}

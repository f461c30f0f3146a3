package database

import (
	"database/sql"

	"gorm.io/gorm"
)

// QueryRow sends statement, with $1-style parameters, on db's pool or transaction. Unlike db.Raw it does not copy the
// statement byte by byte, which takes a tenth of a scan's processor time in Go.
func QueryRow(db *gorm.DB, statement string, arguments ...any) *sql.Row {
	return db.Statement.ConnPool.QueryRowContext(db.Statement.Context, statement, arguments...)
}

// Exec is QueryRow for a statement that returns no rows. It returns the number of affected rows.
func Exec(db *gorm.DB, statement string, arguments ...any) (int64, error) {
	result, err := db.Statement.ConnPool.ExecContext(db.Statement.Context, statement, arguments...)
	if err != nil {
		return 0, err
	}
	return result.RowsAffected()
}

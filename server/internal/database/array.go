package database

import (
	"database/sql/driver"

	"github.com/jackc/pgx/v5/pgtype"
)

// Array binds a slice as one PostgreSQL array parameter, where GORM would expand it to a list. It also scans an array.
type Array[T any] []T

// Value implements driver.Valuer. A nil slice is an empty array.
func (a Array[T]) Value() (driver.Value, error) {
	// pgx accepts any value from a Valuer, and encodes a slice as the array type of the parameter.
	return append([]T{}, a...), nil
}

// Scan implements sql.Scanner.
func (a *Array[T]) Scan(source any) error {
	return pgtype.NewMap().SQLScanner((*[]T)(a)).Scan(source)
}

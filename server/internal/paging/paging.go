// Package paging implements keyset pagination with opaque cursors.
package paging

import (
	"bytes"
	"encoding/base64"
	"encoding/json"

	"shiftmark/server/internal/apperror"
)

const defaultLimit = 50

// GetLimit returns the requested page size or the default. The OpenAPI schema bounds it.
func GetLimit(limit *int) int {
	if limit == nil {
		return defaultLimit
	}
	return *limit
}

// DecodeCursor returns the sort key of the previous page's last row, or nil for the first page.
func DecodeCursor[Key any](cursor *string) (*Key, error) {
	if cursor == nil || *cursor == "" {
		return nil, nil
	}
	var key Key
	encodedKey, err := base64.RawURLEncoding.DecodeString(*cursor)
	if err != nil || containsEscapedNUL(encodedKey) || json.Unmarshal(encodedKey, &key) != nil {
		return nil, apperror.NewInvalid("cursor", "must be the nextCursor of the previous page")
	}
	return &key, nil
}

// Cut takes the result of a query with LIMIT limit+1. It returns the page and, if a row remains, the next cursor.
func Cut[Row, Key any](rows []Row, limit int, getKey func(Row) Key) ([]Row, *string) {
	if len(rows) <= limit {
		return rows, nil
	}
	encodedKey, err := json.Marshal(getKey(rows[limit-1]))
	if err != nil {
		panic(err) // Only a Key type that JSON cannot represent fails, which is a programming error.
	}
	return rows[:limit], new(base64.RawURLEncoding.EncodeToString(encodedKey))
}

// MapRows converts rows to API items. The result is never nil, so an empty page is encoded as [].
func MapRows[Row, Item any](rows []Row, convert func(Row) Item) []Item {
	items := make([]Item, len(rows))
	for index, row := range rows {
		items[index] = convert(row)
	}
	return items
}

// containsEscapedNUL reports whether a JSON string in document would decode to text that PostgreSQL refuses.
func containsEscapedNUL(document []byte) bool {
	return bytes.Contains(bytes.ReplaceAll(document, []byte(`\\`), nil), []byte(`\u0000`))
}

package database_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"shiftmark/server/internal/database"
	"shiftmark/server/internal/testkit"
)

func TestArrayIsOneParameterAndScansBack(t *testing.T) {
	server := testkit.StartServer(t)
	type arrays struct {
		Texts   database.Array[string] `gorm:"type:text[]"`
		UUIDs   database.Array[string] `gorm:"type:uuid[];column:uuids"`
		Numbers database.Array[int64]  `gorm:"type:bigint[]"`
	}
	expected := arrays{Texts: []string{`a,"b"`, "NULL", "ış"}, UUIDs: []string{uuid.NewString()}, Numbers: []int64{}}

	var actual arrays
	err := server.DB.Raw("SELECT ?::text[] AS texts, ?::uuid[] AS uuids, ?::bigint[] AS numbers",
		expected.Texts, expected.UUIDs, database.Array[int64](nil)).Scan(&actual).Error

	require.NoError(t, err)
	require.Equal(t, expected, actual)
}

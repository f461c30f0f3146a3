package model_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"shiftmark/server/internal/model"
	"shiftmark/server/internal/testkit"
)

func TestStructsHaveTheColumnsOfTheirTables(t *testing.T) {
	server := testkit.StartServer(t)
	rows := []any{
		model.Organisation{}, model.User{}, model.Device{}, model.Session{}, model.OneTimeCode{}, model.RosterEntry{},
		model.Site{}, model.SiteVersion{}, model.Display{}, model.Record{}, model.Shift{}, model.Correction{},
		model.PeriodLock{}, model.OutboxMessage{},
	}
	for _, row := range rows {
		statement := gorm.Statement{DB: server.DB}
		require.NoError(t, statement.Parse(row))
		var expected []string
		require.NoError(t, server.DB.Raw("SELECT column_name FROM information_schema.columns WHERE table_name = ?",
			statement.Table).Scan(&expected).Error)

		assert.ElementsMatch(t, expected, statement.Schema.DBNames, statement.Table)
	}
}

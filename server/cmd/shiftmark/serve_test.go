package main

import (
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"shiftmark/server/internal/testkit"
)

func TestServeRefusesToStartWithoutItsRequiredSettings(t *testing.T) {
	t.Setenv("DATABASE_URL", "")
	t.Setenv("TOKEN_SECRET", "")

	err := runCommand(t.Context(), []string{"serve"}, io.Discard)

	require.ErrorContains(t, err, "DATABASE_URL")
	require.ErrorContains(t, err, "TOKEN_SECRET")
}

func TestSecondMigrateAppliesNothing(t *testing.T) {
	t.Setenv("DATABASE_URL", testkit.CreateEmptyDatabase(t))
	var output strings.Builder

	require.NoError(t, runCommand(t.Context(), []string{"migrate"}, &output))
	require.NoError(t, runCommand(t.Context(), []string{"migrate"}, &output))

	require.Regexp(t, `^Migrations applied: [1-9]\d*\nMigrations applied: 0\n$`, output.String())
}

func TestUnknownCommandListsTheCommands(t *testing.T) {
	err := runCommand(t.Context(), []string{"start"}, io.Discard)

	require.ErrorContains(t, err, `unknown command "start"`)
	require.ErrorContains(t, err, "migrate")
}

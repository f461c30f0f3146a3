package systemtest_test

import (
	"net/http"
	"os/exec"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftmark/server/api"
	"shiftmark/server/internal/config"
	"shiftmark/server/internal/testkit"
)

func runProgram(t *testing.T, name string, arguments ...string) {
	output, err := exec.CommandContext(t.Context(), name, arguments...).CombinedOutput()
	require.NoError(t, err, "%s", output)
}

// restoreBackup follows the procedure of docs/deployment.md, and starts a server on the new database.
func restoreBackup(t *testing.T, original *testkit.Server) *testkit.Server {
	dumpPath, databaseURL := filepath.Join(t.TempDir(), "shiftmark.dump"), testkit.CreateEmptyDatabase(t)
	runProgram(t, "pg_dump", "--format=custom", "--file", dumpPath, "--dbname", original.Config.Database.URL)
	runProgram(t, "pg_restore", "--no-owner", "--single-transaction", "--dbname", databaseURL, dumpPath)
	restored := testkit.StartServer(t, func(cfg *config.Config) { cfg.Database.URL = databaseURL })
	restored.Clock.Set(original.Clock.Now())
	return restored
}

func TestRestoredBackupGivesIdenticalTimesheets(t *testing.T) {
	f := createFixture(t, testkit.StartServer(t))
	f.UpdateSettings(func(settings *api.OrganisationSettings) { settings.DailyOvertimeMinutes = new(420) })
	f.WorkDays(testkit.GetJanuaryTime(18, 22), 9*time.Hour, 5)
	f.Employee.WorkShift(f.Site, testkit.GetJanuaryTime(25, 6), 15*time.Hour)
	totals := f.Employee.GetTimesheet(january).Totals
	require.NotZero(t, totals.OvertimeMinutes*totals.PendingMinutes*totals.RegularMinutes)

	restoredAdmin := restoreBackup(t, f.Server).NewClient(f.Admin.Token)

	for _, path := range []string{
		"/timesheets?", "/timesheet-totals?", "/timesheets/" + f.Employee.ID + "?",
		"/exports?format=csv&report=totals&", "/exports?format=csv&report=days&", "/exports?format=csv&report=records&",
	} {
		expected := f.Admin.Get(path + january).RequireStatus(http.StatusOK)
		assert.Equal(t, string(expected.Body), string(restoredAdmin.Get(path+january).Body), path)
	}
}

func TestRestoredBackupAcceptsTheNextScanOfAPhone(t *testing.T) {
	workplace := testkit.StartWorkplace(t)
	workplace.Scan(testkit.GetJanuaryTime(13, 7))
	exit := workplace.Employee.NewScan(workplace.Site, testkit.GetJanuaryTime(13, 7).Add(2*time.Minute))

	restoredEmployee := restoreBackup(t, workplace.Server).NewClient(workplace.Employee.Token)

	actual := testkit.Decode[api.Record](restoredEmployee.Post("/records", exit), http.StatusOK)
	assert.Equal(t, api.ServerStatusAccepted, actual.ServerStatus)
	assert.Equal(t, api.RecordTypeExit, actual.Type)
}

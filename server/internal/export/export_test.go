package export_test

import (
	"net/http"
	"os"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftmark/server/api"
	"shiftmark/server/internal/config"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/testkit"
)

func TestResponseNamesTheFileAndItsSize(t *testing.T) {
	w := testkit.StartWorkplace(t)

	response := w.Admin.Get("/exports?report=totals&format=csv&" + january).RequireStatus(http.StatusOK)

	assert.Equal(t, "attachment; filename=shiftmark-totals-2027-01-01-2027-01-31.csv", response.Header.Get("Content-Disposition"))
	assert.Equal(t, "text/csv; charset=utf-8", response.Header.Get("Content-Type"))
	assert.Equal(t, strconv.Itoa(len(response.Body)), response.Header.Get("Content-Length"))
}

func TestEveryReportKeepsNamesAndEmployeeNumbersAsText(t *testing.T) {
	w := testkit.StartWorkplace(t)
	employee := w.CreateNamedUser("=ışğñü", func(user *model.User) { user.EmployeeNo = "0042" })
	employee.WorkShift(w.Site, monday, time.Hour)

	for format, expected := range map[api.ExportFormat][]string{"csv": {"'=ışğñü", `="0042"`}, "xlsx": {"=ışğñü", "0042"}} {
		for _, report := range []api.ExportReportKind{"totals", "days", "records"} {
			row := downloadRows(t, employee, report, format, january)[0]
			assert.Equal(t, expected, []string{row["Name"], row["Employee number"]}, "%s as %s", report, format)
		}
	}
}

func TestTotalsListEveryActivePersonByName(t *testing.T) {
	w := testkit.StartWorkplace(t)
	w.CreateNamedUser("Zoe").WorkShift(w.Site, monday, time.Hour, testkit.WeakenLocation)
	w.CreateNamedUser("Çağla")

	actual := collectColumn(downloadRows(t, w.Admin, "totals", "csv", january), "Name")

	require.Len(t, actual, 4)
	assert.Equal(t, []string{"Çağla", "Zoe"}, []string{actual[0], actual[3]})
}

func TestDaysNameTheirProblems(t *testing.T) {
	w := testkit.StartWorkplace(t)
	w.WorkDays(monday, time.Hour, 1)
	w.Employee.WorkShift(w.Site, testkit.GetJanuaryTime(12, 8), time.Hour, testkit.WeakenLocation)
	w.Scan(testkit.GetJanuaryTime(12, 12))
	w.Scan(testkit.GetJanuaryTime(13, 8))

	actual := collectColumn(downloadRows(t, w.Admin, "days", "csv", january), "Remarks")

	assert.Equal(t, []string{"", "Under review, Missing exit", "Still at work"}, actual)
}

func TestRecordShowsItsStatusAndUploadDelayAndNoCoordinates(t *testing.T) {
	w := testkit.StartWorkplace(t, func(site *model.Site) { site.TimeZone = "Europe/Istanbul" })
	employee := w.CreateNamedUser("Ana", func(user *model.User) { user.EmployeeNo = "7" })
	w.Clock.Set(monday.Add(95 * time.Minute))
	record := employee.Upload(employee.NewScan(w.Site, monday, testkit.WeakenLocation))
	review := api.ReviewRequest{Decision: api.DecisionReject, Note: new("Was on leave")}
	w.Admin.Post("/records/"+record.ID+"/review", review).RequireStatus(http.StatusOK)

	for _, format := range formats {
		assert.Equal(t, []exportRow{{
			"Employee number": "7", "Name": "Ana", "Work date": "2027-01-11", "Time": "2027-01-11 11:00:00", "Time zone": "UTC+03:00",
			"Type": "Entry", "Site": w.Site.Name, "Status": "Rejected", "Reason": "Weak location", "Manual": "No",
			"Received": "2027-01-11 12:35:00", "Upload delay (minutes)": "95", "Reviewed by": w.Admin.FullName, "Note": "Was on leave",
		}}, downloadRows(t, w.Admin, "records", format, january))
	}
}

func TestChangedTimeShowsTheVoidedOriginalAndTheManualRecord(t *testing.T) {
	w := testkit.StartWorkplace(t)
	original := w.Scan(monday)
	change := api.Change{Kind: api.ChangeKindChangeTime, RecordID: &original.ID, LocalTime: new("2027-01-11T07:30")}
	approveCorrection(w.Admin, requestCorrection(w, change)).RequireStatus(http.StatusOK)

	rows := downloadRows(t, w.Admin, "records", "csv", january)

	assert.Equal(t, []string{"Accepted", "Voided"}, collectColumn(rows, "Status"))
	assert.Equal(t, []string{"Yes", "No"}, collectColumn(rows, "Manual"))
	assert.Equal(t, []string{"", "0"}, collectColumn(rows, "Upload delay (minutes)"))
}

func TestRecordsOfASiteAreThoseOfTheShiftsThatBeganThere(t *testing.T) {
	w := testkit.StartWorkplace(t)
	annex := w.CreateSite(w.Organisation, func(site *model.Site) { site.Name = "Annex" })
	w.Scan(monday)
	w.Employee.Scan(annex, monday.Add(time.Hour))

	assert.Equal(
		t,
		[]string{w.Site.Name, "Annex"},
		collectColumn(downloadRows(t, w.Admin, "records", "csv", january+"&siteId="+w.Site.ID), "Site"),
	)
	assert.Empty(t, downloadRows(t, w.Admin, "records", "csv", january+"&siteId="+annex.ID))
}

func TestFileIsInTheCallersLanguageAndDialect(t *testing.T) {
	w := testkit.StartWorkplace(t)
	w.WorkDays(monday, 90*time.Minute, 1)

	for language, expected := range map[string][]string{
		"en": {"Employee number,Name,", ",90,1.50,", ",No\r\n"},
		"es": {"Número de empleado;Nombre;", ";90;1,50;", ";No\r\n"},
		"de": {"Personalnummer;Name;", ";90;1,50;", ";Nein\r\n"},
		"tr": {"Sicil numarası;Ad soyad;", ";90;1,50;", ";Hayır\r\n"},
	} {
		w.Admin.Put("/me/language", map[string]string{"language": language}).RequireStatus(http.StatusNoContent)
		actual := string(w.Admin.Get("/exports?report=days&format=csv&" + january).Body)
		for _, text := range expected {
			assert.Contains(t, actual, text)
		}
	}
}

func TestEmployeeGetsOnlyTheirOwnTime(t *testing.T) {
	w := testkit.StartWorkplace(t)
	w.Admin.WorkShift(w.Site, monday, time.Hour)
	w.Scan(monday.Add(time.Hour))

	for _, report := range []api.ExportReportKind{"totals", "days", "records"} {
		assert.Equal(t, []string{w.Employee.FullName}, collectColumn(downloadRows(t, w.Employee, report, "csv", january), "Name"))
	}
	w.Employee.Get("/exports?report=days&format=csv&userId=" + w.Admin.ID + "&" + january).RequireError(api.ErrorCodeForbidden)
}

func TestAnotherOrganisationGetsNoRecords(t *testing.T) {
	w := testkit.StartWorkplace(t)
	w.Scan(monday)
	otherAdmin := w.CreateAdmin(w.CreateOrganisation())

	assert.Empty(t, downloadRows(t, otherAdmin, "records", "csv", january))
	otherAdmin.Get("/exports?report=records&format=csv&userId=" + w.Employee.ID + "&" + january).RequireError(api.ErrorCodeNotFound)
}

func TestDatabaseFailureIsAnErrorAndLeavesNoFile(t *testing.T) {
	w := testkit.StartWorkplace(t)
	temporaryDirectory := t.TempDir()
	t.Setenv("TMPDIR", temporaryDirectory)
	w.Exec("ALTER TABLE shifts RENAME COLUMN is_superseded TO renamed")

	w.Admin.Get("/exports?report=days&format=csv&" + january).RequireError(api.ErrorCodeInternal)

	files, err := os.ReadDir(temporaryDirectory)
	require.NoError(t, err)
	assert.Empty(t, files)
}

func TestStalledDownloadsHoldNoConnection(t *testing.T) {
	const poolSize = 2
	server := testkit.StartServer(t, func(cfg *config.Config) { cfg.Database.PoolSize = poolSize })
	organisation := server.CreateOrganisation()
	admin := server.CreateAdmin(organisation)
	// The file of 20 MB exceeds the socket buffers, so the server blocks while nobody reads it.
	server.Exec(`
		INSERT INTO records (id, org_id, user_id, scanned_at, utc_offset_sec, received_at, server_status, type, work_date, note)
		SELECT gen_random_uuid(), ?, ?, ?, 0, ?, 'rejected', 'entry', '2027-01-11', ? FROM generate_series(1, 1000)`,
		organisation.ID, admin.ID, monday, monday, strings.Repeat("x", 20_000))

	for range poolSize {
		request, err := http.NewRequestWithContext(
			t.Context(),
			http.MethodGet,
			server.URL+"/exports?report=records&format=csv&"+january,
			nil,
		)
		require.NoError(t, err)
		request.Header.Set("Authorization", "Bearer "+admin.Token)
		response, err := http.DefaultClient.Do(request)
		require.NoError(t, err)
		defer response.Body.Close()
		require.Equal(t, http.StatusOK, response.StatusCode)
	}

	assert.Equal(t, api.ServerStatusAccepted, admin.Scan(server.CreateSite(organisation), testkit.StartTime).ServerStatus)
}

// Package systemtest_test holds the tests that span every operation of the API.
package systemtest_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"shiftmark/server/api"
	"shiftmark/server/internal/identifier"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/testkit"
)

// confidentialText is part of the names in a fixture, so that a leak is visible in a response that has no ids.
const confidentialText = "Confidential"

// fixture is an organisation with an object of every kind. Its employee owns the records and the correction.
type fixture struct {
	testkit.Workplace
	t testing.TB

	applicant      *testkit.User
	flaggedRecord  api.Record
	manualRecordID string
	correction     api.Correction
	displayID      string
	displayToken   string
	rosterEntryID  string
}

// createFixture does not move the clock, so that fixtures can share a server.
func createFixture(t testing.TB, server *testkit.Server) *fixture {
	organisation := server.CreateOrganisation(func(row *model.Organisation) { row.Name = confidentialText + " Ltd" })
	f := &fixture{t: t, Workplace: testkit.Workplace{
		Server: server, Organisation: organisation,
		Site:     server.CreateSite(organisation, func(row *model.Site) { row.Name = confidentialText + " Site" }),
		Admin:    server.CreateAdmin(organisation),
		Employee: server.CreateUser(organisation, testkit.WithName(confidentialText+" Employee")),
	}}
	f.applicant = server.CreateUser(organisation, testkit.WithStatus(api.UserStatusPending))

	f.flaggedRecord = f.Employee.Upload(f.Employee.NewScan(f.Site, testkit.GetJanuaryTime(13, 7), testkit.WeakenLocation))
	f.Admin.Post("/people/"+f.Employee.ID+"/corrections", f.buildCorrection("2027-01-04")).RequireStatus(http.StatusCreated)
	f.manualRecordID = f.Employee.ListJanuaryRecords()[0].ID
	f.correction = testkit.Decode[api.Correction](f.Employee.Post("/corrections", f.buildCorrection("2027-01-11")), http.StatusCreated)
	f.LockThrough("2027-01-05").RequireStatus(http.StatusOK)

	f.displayID, f.rosterEntryID = identifier.NewID(), identifier.NewID()
	server.Insert(&model.Display{ID: f.displayID, SiteID: f.Site.ID, Name: "Entrance", LastContactAt: testkit.StartTime})
	server.Insert(&model.RosterEntry{ID: f.rosterEntryID, OrgID: organisation.ID, FullName: confidentialText, Email: "ada@example.com"})
	var err error
	f.displayToken, err = server.Auth.IssueDisplayToken(f.displayID)
	require.NoError(t, err)
	return f
}

// buildSnapshotQuery returns a query for the rows of organisation @orgID in every table that refers to one.
func buildSnapshotQuery(t testing.TB, server *testkit.Server) string {
	conditionsByColumn := map[string]string{
		"org_id":  "org_id = @orgID",
		"site_id": "site_id IN (SELECT id FROM sites WHERE org_id = @orgID)",
		"user_id": "user_id IN (SELECT id FROM users WHERE org_id = @orgID)",
	}
	var references []struct{ TableName, ColumnName string }
	require.NoError(t, server.DB.Raw(`
		SELECT table_name, min(column_name) AS column_name FROM information_schema.columns
		WHERE table_schema = 'public' AND column_name IN ('org_id', 'site_id', 'user_id') GROUP BY table_name`).Scan(&references).Error)

	selections := []string{"SELECT to_json(stored)::text FROM organisations AS stored WHERE id = @orgID"}
	for _, reference := range references {
		selections = append(selections, fmt.Sprintf("SELECT to_json(stored)::text FROM %s AS stored WHERE %s",
			reference.TableName, conditionsByColumn[reference.ColumnName]))
	}
	return strings.Join(selections, " UNION ALL ") + " ORDER BY 1"
}

// readSnapshot returns the organisation's rows as JSON. query is the result of buildSnapshotQuery.
func (f *fixture) readSnapshot(query string) []string {
	var rows []string
	require.NoError(f.t, f.DB.Raw(query, map[string]any{"orgID": f.Organisation.ID}).Scan(&rows).Error)
	return rows
}

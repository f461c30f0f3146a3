package systemtest_test

import (
	"encoding/base64"
	"strings"

	"github.com/stretchr/testify/require"

	"shiftmark/server/api"
	"shiftmark/server/internal/onetimecode"
	"shiftmark/server/internal/organisation"
	"shiftmark/server/internal/testkit"
)

const (
	newPassword = "another long passphrase"
	rosterCSV   = "Name,Email,Employee number\nGrace Hopper,grace@example.com,0042\n"
	january     = "from=2027-01-01&to=2027-01-31"
)

// buildRequest returns the valid request with this name in the access matrix, and prepares what it needs.
func (f *fixture) buildRequest(name string, caller *testkit.User) request {
	if input, isFound := f.listFixedRequests()[name]; isFound {
		return input
	}
	callerOrganisation, err := organisation.Find(f.DB, caller.OrgID)
	require.NoError(f.t, err)

	switch name {
	case "register":
		return request{body: f.NewRegistration(callerOrganisation)}
	case "login":
		return request{body: object{"email": caller.Email, "password": testkit.Password}}
	case "requestPasswordReset":
		return request{body: object{"email": caller.Email}}
	case "confirmPasswordReset":
		user := f.CreateUser(callerOrganisation)
		code := f.issueCode(user, onetimecode.PurposeIssuedReset)
		return request{body: object{"email": user.Email, "code": code, "newPassword": newPassword}}
	case "requestDeletion":
		f.CreateAdmin(callerOrganisation) // The last administrator cannot leave.
		return request{}
	case "registerFirstDevice":
		// A retry of the first registration, since every caller has a device.
		publicKey := base64.StdEncoding.EncodeToString(caller.Device.PublicKey)
		return request{body: object{"publicKey": publicKey, "installationId": caller.Device.InstallationID, "platform": "ios"}}
	case "transferDevice":
		return request{body: object{"code": f.issueCode(caller, onetimecode.PurposeTransfer), "device": f.NewPhone()}}
	case "uploadRecord":
		return request{body: caller.NewScan(f.Site, testkit.StartTime)}
	case "decideDeletion":
		f.Exec("UPDATE users SET deletion_requested_at = created_at WHERE id = ?", f.Employee.ID)
		return newRequest("id="+f.Employee.ID, object{"decision": "accept"})
	default:
		require.FailNow(f.t, "no request is named "+name)
		return request{}
	}
}

// listFixedRequests returns the requests that are the same for every caller.
func (f *fixture) listFixedRequests() map[string]request {
	personID, siteID, recordID, correctionID := "id="+f.Employee.ID, "id="+f.Site.ID, "id="+f.flaggedRecord.ID, "id="+f.correction.ID
	byPerson, bySite := "&userId="+f.Employee.ID, "&siteId="+f.Site.ID
	export := january + "&report=records&format=csv"
	acceptance := object{"decision": "accept"}
	site := object{"name": "Depot", "lat": 52.520008, "lng": 13.404954, "radiusM": 100, "rotationSec": 30, "timeZone": "UTC"}
	settings := object{"weekStart": "sunday", "maxShiftHours": 12, "weeklyOvertimeMinutes": 2400, "retentionMonths": 48}
	voidRequest := testkit.NewCorrectionRequest(api.Change{Kind: api.ChangeKindVoid, RecordID: &f.flaggedRecord.ID})

	requests := map[string]request{
		"setLanguage":                {body: object{"language": "de"}},
		"setPushToken":               {body: object{"token": "push-token-of-a-phone"}},
		"changePassword":             {body: object{"currentPassword": testkit.Password, "newPassword": newPassword}},
		"listRecords":                newRequest(january, nil),
		"listRecords/byPerson":       newRequest(january+byPerson, nil),
		"getRecord":                  newRequest(recordID, nil),
		"reviewRecord":               newRequest(recordID, acceptance),
		"listCorrections/byPerson":   newRequest(byPerson, nil),
		"requestCorrection":          {body: f.buildCorrection("2027-01-08")},
		"requestCorrection/byRecord": {body: voidRequest},
		"applyCorrection":            newRequest(personID, f.buildCorrection("2027-01-08")),
		"previewCorrection":          newRequest(byPerson, object{"changes": f.buildCorrection("2027-01-08").Changes}),
		"getCorrection":              newRequest(correctionID, nil),
		"withdrawCorrection":         newRequest(correctionID, nil),
		"decideCorrection":           newRequest(correctionID, acceptance),
		"createSite":                 {body: site},
		"getSite":                    newRequest(siteID, nil),
		"updateSite":                 newRequest(siteID, site),
		"deleteSite":                 newRequest(siteID, nil),
		"listDisplays":               newRequest(siteID, nil),
		"startDisplay":               newRequest(siteID, object{"name": "Gate"}),
		"revokeDisplay":              newRequest("id="+f.displayID, nil),
		"decideApprovals":            {body: object{"userIds": []string{f.applicant.ID}, "decision": "accept"}},
		"getPerson":                  newRequest(personID, nil),
		"updatePerson":               newRequest(personID, object{"role": "admin"}),
		"issueTransferCode":          newRequest(personID, nil),
		"issueResetCode":             newRequest(personID, nil),
		"updateOrganisation":         {body: object{"name": "Renamed", "settings": settings}},
		"listAuditEntries/byPerson":  newRequest(byPerson, nil),
		"listAuditEntries/byRecord":  newRequest("recordId="+f.manualRecordID, nil),
		"listPresence/bySite":        newRequest(bySite, nil),
		"listTimesheets":             newRequest(january, nil),
		"listTimesheets/bySite":      newRequest(january+bySite, nil),
		"getTimesheetTotals":         newRequest(january, nil),
		"getTimesheetTotals/bySite":  newRequest(january+bySite, nil),
		"getTimesheet":               newRequest(january+"&"+personID, nil),
		"exportReport":               newRequest(export, nil),
		"exportReport/byPerson":      newRequest(export+byPerson, nil),
		"exportReport/bySite":        newRequest(export+bySite, nil),
		"lockPeriod":                 {body: object{"through": "2027-01-10"}},
		"listLockBlockers":           newRequest("through=2027-01-12", nil),
		"reopenPeriod":               {body: object{"from": "2027-01-04", "note": "Late records"}},
		"previewRoster":              {form: formatForm([2]string{"file", rosterCSV})},
		"importRoster":               {form: formatForm([2]string{"file", rosterCSV})},
		"deleteRosterEntry":          newRequest("id="+f.rosterEntryID, nil),
	}
	for _, name := range []string{
		"getLiveness", "getReadiness", "logout", "getMe", "streamEvents", "withdrawDeletionRequest", "listReviews",
		"listCorrections", "listSites", "getDisplayCodes", "listApprovals", "listPeople", "getOrganisation",
		"replaceOrganisationCode", "listAuditEntries", "getOverview", "listPresence", "getPeriodLock", "listRoster",
	} {
		requests[name] = newRequest("", nil)
	}
	return requests
}

// newRequest takes parameters as unescaped name=value pairs joined by &.
func newRequest(parameters string, body any) request {
	input := request{parameters: map[string]string{}, body: body}
	for pair := range strings.SplitSeq(parameters, "&") {
		if name, value, isPair := strings.Cut(pair, "="); isPair {
			input.parameters[name] = value
		}
	}
	return input
}

// buildCorrection returns a correction that adds a shift on date.
func (f *fixture) buildCorrection(date string) api.CorrectionRequest {
	return testkit.NewCorrectionRequest(f.NewAddition(api.RecordTypeEntry, date+"T08:00"), f.NewAddition(api.RecordTypeExit, date+"T16:00"))
}

// issueCode bypasses the API, which issues no code to an inactive person.
func (f *fixture) issueCode(user *testkit.User, purpose onetimecode.Purpose) string {
	issued, err := onetimecode.NewStore(f.DB, f.Clock, f.Config.TokenSecret).Issue(f.DB, user.ID, purpose)
	require.NoError(f.t, err)
	return issued.Code
}

package correction_test

import (
	"net/http"

	"github.com/google/uuid"

	"shiftmark/server/api"
	"shiftmark/server/internal/testkit"
	"shiftmark/server/internal/timesheet"
)

var (
	getJanuaryTime = testkit.GetJanuaryTime
	approval       = api.CorrectionDecision{Decision: api.DecisionAccept}
)

func newAddition(workplace testkit.Workplace, recordType api.RecordType, localTime string) api.Change {
	return api.Change{Kind: api.ChangeKindAdd, SiteID: &workplace.Site.ID, Type: &recordType, LocalTime: &localTime}
}

func newRequest(changes ...api.Change) api.CorrectionRequest {
	return api.CorrectionRequest{ID: uuid.NewString(), Changes: changes, Reason: "Forgot to scan"}
}

func requestCorrection(workplace testkit.Workplace, changes ...api.Change) api.Correction {
	return testkit.Decode[api.Correction](workplace.Employee.Post("/corrections", newRequest(changes...)), http.StatusCreated)
}

// requestMondayEntry stores an open request to add an entry on 11 January.
func requestMondayEntry(workplace testkit.Workplace) api.Correction {
	return requestCorrection(workplace, newAddition(workplace, api.RecordTypeEntry, "2027-01-11T08:00"))
}

func postDirectChanges(workplace testkit.Workplace, changes ...api.Change) *testkit.Response {
	return workplace.Admin.Post("/people/"+workplace.Employee.ID+"/corrections", newRequest(changes...))
}

func applyChanges(workplace testkit.Workplace, changes ...api.Change) {
	postDirectChanges(workplace, changes...).RequireStatus(http.StatusCreated)
}

func postDecision(admin *testkit.User, request api.Correction, decision api.CorrectionDecision) *testkit.Response {
	return admin.Post("/corrections/"+request.ID+"/decision", decision)
}

func listWorkedMinutes(days []timesheet.Day) []int {
	minutes := make([]int, len(days))
	for index, day := range days {
		minutes[index] = day.WorkedMinutes
	}
	return minutes
}

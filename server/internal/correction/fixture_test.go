package correction_test

import (
	"net/http"

	"shiftmark/server/api"
	"shiftmark/server/internal/testkit"
	"shiftmark/server/internal/timesheet"
)

var (
	getJanuaryTime = testkit.GetJanuaryTime
	approval       = api.CorrectionDecision{Decision: api.DecisionAccept}
)

func requestCorrection(workplace testkit.Workplace, changes ...api.Change) api.Correction {
	return testkit.Decode[api.Correction](
		workplace.Employee.Post("/corrections", testkit.NewCorrectionRequest(changes...)),
		http.StatusCreated,
	)
}

// requestMondayEntry stores an open request to add an entry on 11 January.
func requestMondayEntry(workplace testkit.Workplace) api.Correction {
	return requestCorrection(workplace, workplace.NewAddition(api.RecordTypeEntry, "2027-01-11T08:00"))
}

func applyChanges(workplace testkit.Workplace, changes ...api.Change) {
	workplace.PostDirectChanges(changes...).RequireStatus(http.StatusCreated)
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

// Package daterange validates the from and to parameters of a request.
package daterange

import (
	"fmt"
	"time"

	"shiftmark/server/api"
	"shiftmark/server/internal/apperror"
)

const maxDayCount = 366

// Range is an inclusive range of dates.
type Range struct {
	From, To time.Time
}

// New returns the range, or an error that names `to` if the range is reversed or too long.
func New(from, to api.Date) (Range, error) {
	if to.Before(from.Time) {
		return Range{}, apperror.NewInvalid("to", "must not be before from")
	}
	if to.After(from.AddDate(0, 0, maxDayCount-1)) {
		return Range{}, apperror.NewInvalid("to", fmt.Sprintf("must end a range of at most %d days", maxDayCount))
	}
	return Range{From: from.Time, To: to.Time}, nil
}

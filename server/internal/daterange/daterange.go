// Package daterange validates the from and to parameters of the API.
package daterange

import (
	"fmt"

	"shiftmark/server/api"
	"shiftmark/server/internal/apperror"
)

const maxDayCount = 366

// Validate refuses a range that is reversed or longer than 366 days. Both dates are inclusive.
func Validate(from, to api.Date) error {
	if to.Before(from.Time) {
		return apperror.NewInvalid("to", "must not be before from")
	}
	if !to.Before(from.AddDate(0, 0, maxDayCount)) {
		return apperror.NewInvalid("to", fmt.Sprintf("must give a range of at most %d days", maxDayCount))
	}
	return nil
}

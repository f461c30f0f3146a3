package httpapi

type periodLockHandlers struct{}

func newPeriodLockHandlers(_ Dependencies) periodLockHandlers {
	return periodLockHandlers{}
}

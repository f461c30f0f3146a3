package httpapi

type recordHandlers struct{}

func newRecordHandlers(_ Dependencies) recordHandlers {
	return recordHandlers{}
}

package httpapi

type correctionHandlers struct{}

func newCorrectionHandlers(_ Dependencies) correctionHandlers {
	return correctionHandlers{}
}

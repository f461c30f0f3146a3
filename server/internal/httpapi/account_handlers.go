package httpapi

type accountHandlers struct{}

func newAccountHandlers(_ Dependencies) accountHandlers {
	return accountHandlers{}
}

package httpapi

type auditHandlers struct{}

func newAuditHandlers(_ Dependencies) auditHandlers {
	return auditHandlers{}
}

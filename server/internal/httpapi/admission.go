package httpapi

import (
	"context"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"shiftmark/server/internal/auth"
)

const (
	uploadRecordOperationID = "uploadRecord"
	streamEventsOperationID = "streamEvents"
)

// admitRequest authorises before it validates, so that a caller without access never has a body read.
func (m *middleware) admitRequest(c *gin.Context) {
	operation := m.operations.find(c)
	err := m.authoriseRequest(c, operation)
	if err == nil {
		err = validateRequest(c, operation)
	}
	if err != nil {
		writeError(c, err)
	}
}

// authoriseRequest enforces the operation's x-access and adds the principal to the request's context.
func (m *middleware) authoriseRequest(c *gin.Context, operation *operation) error {
	if operation.access == auth.AccessPublic {
		return nil
	}
	ctx := c.Request.Context()
	claims, err := m.Auth.VerifyToken(extractToken(c.Request, operation))
	if err != nil {
		return err
	}
	principal, err := m.resolvePrincipal(ctx, claims, operation)
	if err != nil {
		return err
	}
	if err := auth.Authorise(principal, operation.access); err != nil {
		return err
	}
	c.Request = c.Request.WithContext(auth.WithPrincipal(ctx, principal))

	// Only reads renew, because a write may end the session that the new token would name.
	if c.Request.Method != http.MethodGet {
		return nil
	}
	renewedToken, err := m.Auth.RenewToken(ctx, claims)
	if renewedToken != "" {
		c.Header(sessionTokenHeader, renewedToken)
	}
	return err
}

func (m *middleware) resolvePrincipal(ctx context.Context, claims auth.Claims, operation *operation) (auth.Principal, error) {
	// An upload reads its session in the query that loads everything else a scan is judged by, which saves a round trip.
	if operation.id == uploadRecordOperationID && claims.SessionID != "" {
		return auth.Principal{SessionID: claims.SessionID}, nil
	}
	return m.Auth.LoadPrincipal(ctx, claims)
}

// extractToken returns "" if the request has no token. WebSocket clients cannot set headers portably, so they send
// it as a subprotocol, which unlike a URL is not logged by proxies.
func extractToken(request *http.Request, operation *operation) string {
	if operation.id == streamEventsOperationID {
		for _, subprotocol := range websocket.Subprotocols(request) {
			if token, isToken := strings.CutPrefix(subprotocol, "bearer."); isToken {
				return token
			}
		}
	}
	scheme, token, _ := strings.Cut(request.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

package httpapi

import (
	"context"
	"net/http"
	"slices"

	"github.com/gorilla/websocket"

	"shiftmark/server/api"
	"shiftmark/server/internal/apperror"
	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/event"
)

type eventHandlers struct {
	hub         *event.Hub
	authService *auth.Service
}

func newEventHandlers(deps Dependencies) eventHandlers {
	return eventHandlers{hub: deps.Events, authService: deps.Auth}
}

func (h eventHandlers) StreamEvents(ctx context.Context, _ StreamEventsRequestObject) (StreamEventsResponseObject, error) {
	request := getGinContext(ctx).Request
	if !websocket.IsWebSocketUpgrade(request) || !slices.Contains(websocket.Subprotocols(request), socketSubprotocol) {
		return nil, apperror.NewInvalid("Sec-WebSocket-Protocol", "must offer "+socketSubprotocol+" in a WebSocket handshake")
	}
	principal := auth.GetPrincipal(ctx)
	subscription, err := h.hub.Subscribe(newSubscriber(principal))
	if err != nil {
		return nil, err
	}
	if err := h.confirmSubscriber(ctx, principal); err != nil {
		subscription.Close()
		return nil, err
	}
	return socketResponse{request: request, subscription: subscription}, nil
}

// confirmSubscriber reads the principal again. A change that committed between the first read and the subscription
// sent its event.Disconnect before there was anything to close.
func (h eventHandlers) confirmSubscriber(ctx context.Context, subscribed auth.Principal) error {
	current, err := h.authService.LoadPrincipal(ctx, auth.Claims{SessionID: subscribed.SessionID})
	if err != nil {
		return err
	}
	if newSubscriber(current) != newSubscriber(subscribed) {
		return apperror.NewUnavailable("the account changed during the handshake")
	}
	return auth.Authorise(current, auth.AccessApplicant)
}

func newSubscriber(principal auth.Principal) event.Subscriber {
	return event.Subscriber{
		OrgID:    principal.OrgID,
		UserID:   principal.UserID,
		IsActive: principal.Status == api.UserStatusActive,
		IsAdmin:  principal.IsAdmin(),
	}
}

type socketResponse struct {
	request      *http.Request
	subscription *event.Subscription
}

func (r socketResponse) VisitStreamEventsResponse(w http.ResponseWriter) error {
	if err := openSocket(w, r.request, r.subscription); err != nil {
		r.subscription.Close()
		return err
	}
	return nil
}

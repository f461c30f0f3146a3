package httpapi

import (
	"errors"
	"net/http"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"shiftmark/server/internal/apperror"
	"shiftmark/server/internal/event"
)

const (
	socketSubprotocol  = "shiftmark.v1"
	socketWriteTimeout = 10 * time.Second
	// socketPingInterval is below the 60 s after which common proxies close an idle connection.
	socketPingInterval = 25 * time.Second
	socketReadTimeout  = 2*socketPingInterval + socketWriteTimeout
	socketBufferBytes  = 512
)

var socketUpgrader = websocket.Upgrader{
	HandshakeTimeout: socketWriteTimeout,
	ReadBufferSize:   socketBufferBytes,
	WriteBufferSize:  socketBufferBytes,
	WriteBufferPool:  &sync.Pool{},
	Subprotocols:     []string{socketSubprotocol},
	// The caller presents a token and no cookie, so a page of another origin gains nothing by connecting.
	CheckOrigin: func(*http.Request) bool { return true },
	// writeError reports a failed handshake, in the API's error shape.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

// openSocket upgrades the connection and starts its one reader and its one writer.
func openSocket(w http.ResponseWriter, request *http.Request, subscription *event.Subscription) error {
	// Gin only records the status here. That sets X-Server-Time and gives the access log its value.
	w.WriteHeader(http.StatusSwitchingProtocols)
	connection, err := socketUpgrader.Upgrade(w, request, w.Header())
	if handshakeError, ok := errors.AsType[websocket.HandshakeError](err); ok {
		return apperror.NewInvalid("Upgrade", "failed: "+handshakeError.Error())
	}
	if err != nil {
		return err
	}
	go readSocket(connection, subscription)
	go writeSocket(connection, subscription)
	return nil
}

// readSocket processes control frames and discards messages. It ends the subscription when the peer is gone.
func readSocket(connection *websocket.Conn, subscription *event.Subscription) {
	defer subscription.Close()
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(socketReadTimeout)) }
	connection.SetReadLimit(socketBufferBytes)
	connection.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = connection.ReadMessage()
	}
}

// writeSocket sends events and pings. It closes the connection when the subscription ends or a write fails.
func writeSocket(connection *websocket.Conn, subscription *event.Subscription) {
	defer connection.Close()
	pingTicker := time.NewTicker(socketPingInterval)
	defer pingTicker.Stop()
	for err := error(nil); err == nil; {
		select {
		case <-pingTicker.C:
			err = connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketWriteTimeout))
		case message, isOpen := <-subscription.GetEvents():
			deadline := time.Now().Add(socketWriteTimeout)
			if !isOpen {
				_ = connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(websocket.CloseGoingAway, ""), deadline)
				return
			}
			err = errors.Join(connection.SetWriteDeadline(deadline), connection.WriteJSON(message))
		}
	}
}

import { createListeners } from '../utils/listeners.js';

const PROTOCOL = 'shiftmark.v1';
const RECONNECT_DELAYS_MS = [1000, 2000, 5000, 15_000, 30_000];

// A vendor's token addresses a phone. Here the session does that, so the token names the transport.
const PUSH_TOKEN = 'websocket';

function parseEvent(text) {
  try {
    const event = JSON.parse(text);
    return typeof event.type === 'string' ? event : null;
  } catch {
    return null;
  }
}

/** The PushChannel over the server's WebSocket. From `register` to `close` it keeps reconnecting. */
export function createSocketChannel({ apiUrl, getToken, clock, WebSocket }) {
  const messageHandlers = createListeners();
  const statusHandlers = createListeners();
  let socket = null;
  let reconnectTimerId;
  let failureCount = 0;

  function connect() {
    // The token is a subprotocol so that it appears in no URL, and therefore in no proxy's log.
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/events`, [
      PROTOCOL,
      `bearer.${getToken()}`,
    ]);
    socket.onopen = () => {
      failureCount = 0;
      statusHandlers.notify(true);
    };
    socket.onmessage = ({ data }) => {
      const event = parseEvent(data);
      if (event) messageHandlers.notify(event);
    };
    // Every error is followed by a close event.
    socket.onerror = () => {};
    socket.onclose = () => {
      socket = null;
      scheduleReconnect();
      statusHandlers.notify(false);
    };
  }

  function scheduleReconnect() {
    const delayMs = RECONNECT_DELAYS_MS[Math.min(failureCount, RECONNECT_DELAYS_MS.length - 1)];
    failureCount += 1;
    // The jitter spreads the reconnects of all phones after a server restart.
    reconnectTimerId = clock.setTimeout(connect, delayMs * (0.5 + Math.random() / 2));
  }

  function close() {
    clock.clearTimeout(reconnectTimerId);
    failureCount = 0;
    if (!socket) return;
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
    socket = null;
    statusHandlers.notify(false);
  }

  return {
    async register() {
      close();
      connect();
      return PUSH_TOKEN;
    },
    onMessage: messageHandlers.subscribe,
    onStatusChange: statusHandlers.subscribe,
    close,
  };
}

import { createListeners } from '../../utils/listeners.js';

/**
 * The fake PushChannel: `emit` delivers an event to every open channel.
 * With `createServerChannel`, each channel also relays the events of a real server.
 */
export function createPush({ connectivity, createServerChannel }) {
  const events = createListeners();

  function createPushChannel(options) {
    const messageHandlers = createListeners();
    const statusHandlers = createListeners();
    const serverChannel = createServerChannel?.(options);
    let subscriptions = [];
    let isServerConnected = !serverChannel;

    function deliverEvent(event) {
      if (connectivity.isOnline()) messageHandlers.notify(event);
    }

    function unsubscribeAll() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      subscriptions = [];
    }

    function reportStatus() {
      statusHandlers.notify(isServerConnected && connectivity.isOnline());
    }

    serverChannel?.onMessage(deliverEvent);
    serverChannel?.onStatusChange((isConnected) => {
      isServerConnected = isConnected;
      reportStatus();
    });
    return {
      async register() {
        unsubscribeAll();
        subscriptions = [events.subscribe(deliverEvent), connectivity.subscribe(reportStatus)];
        return serverChannel ? serverChannel.register() : 'fake-push-token';
      },
      onMessage: messageHandlers.subscribe,
      onStatusChange: statusHandlers.subscribe,
      close() {
        unsubscribeAll();
        serverChannel?.close();
      },
    };
  }

  return {
    createPushChannel,
    emit: (event) => events.notify(event),
    emitApproved: () => events.notify({ type: 'approved' }),
  };
}

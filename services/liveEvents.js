const NOTIFIED_EVENT_TYPES = ['approved', 'correction_decided'];
const ACCOUNT_EVENT_TYPES = [
  'approved',
  'account_changed',
  'sites_changed',
  'organisation_changed',
];

const ignoreError = () => {};

/** Holds the PushChannel open for a signed-in user and turns its events into reloads. */
export function createLiveEvents({ adapters, api, getToken, connectivityStore, sync, translate }) {
  let channel = null;

  function handleEvent({ type }) {
    if (NOTIFIED_EVENT_TYPES.includes(type)) {
      const title = translate(`notifications:event.${type}.title`);
      const body = translate(`notifications:event.${type}.body`);
      Promise.resolve(adapters.notifications.show({ title, body })).catch(ignoreError);
    }
    if (ACCOUNT_EVENT_TYPES.includes(type)) sync.refreshAccount();
    sync.refreshQueries();
  }

  function open() {
    if (channel) return;
    const openedChannel = adapters.createPushChannel({ getToken });
    let hasDisconnected = false;
    channel = openedChannel;
    channel.onMessage(handleEvent);
    channel.onStatusChange((isLive) => {
      if (channel !== openedChannel) return;
      const wasLive = connectivityStore.getState().isLive;
      connectivityStore.setState({ isLive });
      // Events are not replayed, so whatever happened while disconnected has to be fetched.
      if (isLive && hasDisconnected) sync.refreshAll();
      // The server closes the socket of an account that is disabled, demoted or moved.
      if (!isLive && wasLive) sync.refreshAccount();
      hasDisconnected = !isLive;
    });
    channel
      .register()
      .then((token) => channel === openedChannel && api.call('setPushToken', { body: { token } }))
      .catch(ignoreError);
  }

  function close() {
    const openedChannel = channel;
    channel = null;
    openedChannel?.close();
    connectivityStore.setState({ isLive: false });
  }

  /** A socket can die unnoticed while the app is suspended or the network changes. */
  function reconnect() {
    channel?.register().catch(ignoreError);
  }

  return { open, close, reconnect };
}

import { createSocketChannel } from '../../adapters/pushChannel';
import { createManualClock } from '../../dev/standIns';

async function registerChannel() {
  const sockets = [];
  class RecordedSocket {
    close = jest.fn();

    constructor(url, protocols) {
      sockets.push(Object.assign(this, { url, protocols }));
    }
  }
  const clock = createManualClock(0);
  const session = { token: 'first' };
  const channel = createSocketChannel({
    apiUrl: 'https://time.example.com',
    getToken: () => session.token,
    clock,
    WebSocket: RecordedSocket,
  });
  const events = [];
  const statuses = [];
  channel.onMessage((event) => events.push(event));
  channel.onStatusChange((isConnected) => statuses.push(isConnected));
  await channel.register();
  return { channel, sockets, clock, session, events, statuses };
}

test('authenticates by subprotocol, with no token in the URL', async () => {
  const { sockets } = await registerChannel();

  expect(sockets[0]).toMatchObject({
    url: 'wss://time.example.com/events',
    protocols: ['shiftmark.v1', 'bearer.first'],
  });
});

test('delivers events and ignores any other message', async () => {
  const { sockets, events } = await registerChannel();

  ['<html>', 'null', '{}', '{"type":"approved"}'].forEach((data) => sockets[0].onmessage({ data }));

  expect(events).toEqual([{ type: 'approved' }]);
});

test('reports the connection and its loss', async () => {
  const { sockets, statuses } = await registerChannel();

  sockets[0].onopen();
  sockets[0].onclose();

  expect(statuses).toEqual([true, false]);
});

test('reconnects with the current token', async () => {
  const { sockets, clock, session } = await registerChannel();
  session.token = 'renewed';

  sockets[0].onclose();
  await clock.advance(1000);

  expect(sockets[1].protocols).toContain('bearer.renewed');
});

test('waits between 15 and 30 s after repeated failures', async () => {
  const { sockets, clock } = await registerChannel();
  for (let failureCount = 0; failureCount < 6; failureCount += 1) {
    sockets.at(-1).onclose();
    await clock.advance(30_000);
  }

  sockets.at(-1).onclose();
  await clock.advance(14_999);
  expect(sockets).toHaveLength(7);
  await clock.advance(15_001);
  expect(sockets).toHaveLength(8);
});

test('a second register replaces the socket at once', async () => {
  const { channel, sockets } = await registerChannel();

  await channel.register();

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('close cancels a pending reconnect', async () => {
  const { channel, sockets, clock } = await registerChannel();
  sockets[0].onclose();

  channel.close();
  await clock.advance(60_000);

  expect(sockets).toHaveLength(1);
});

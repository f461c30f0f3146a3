import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';
import WebSocket from 'ws';

import { createSocketChannel } from '../../adapters/pushChannel';
import { createOrganisation } from '../../dev/fixtures/organisation';
import { createPhone, createSignedInPhone } from '../../dev/fixtures/phone';
import { startTestServer } from '../../dev/server/testServer';
import { createManualClock, DEFAULT_START_TIME } from '../../dev/standIns';
import { renderOnPhone } from './renderApp';

/**
 * Gives the calling test file a real server on a database of its own, and phones whose clocks move
 * with the server's. Each test starts at DEFAULT_START_TIME and creates its own organisation.
 */
export function setUpWorld() {
  let clocks = [];
  let apps = [];

  const world = {
    getTime: () => world.server.getTime(),
    createOrganisation: (options) => createOrganisation(world.server, options),

    /** `hasLivePush` relays the server's real WebSocket events besides those of `phone.push`. */
    async createPhone({ owner, hasLivePush = false } = {}) {
      const { server } = world;
      const clock = createManualClock(server.getTime());
      const createServerChannel = ({ getToken }) =>
        createSocketChannel({ apiUrl: server.apiUrl, getToken, clock, WebSocket });
      const options = { clock, platform: Platform.OS, ...(hasLivePush && { createServerChannel }) };
      clocks.push(clock);
      return owner ? createSignedInPhone(server, owner, options) : createPhone(server, options);
    },

    /** The router is a singleton, so this closes the app that the test rendered before. */
    async renderApp({ as: owner, phone, hasLivePush, ...options } = {}) {
      apps.at(-1)?.close();
      const app = await renderOnPhone(
        phone ?? (await world.createPhone({ owner, hasLivePush })),
        options,
      );
      apps.push(app);
      return app;
    },

    async advanceTime(durationMs) {
      await act(async () => {
        await world.server.setTime(world.getTime() + durationMs);
        await Promise.all(clocks.map((clock) => clock.advance(durationMs)));
      });
    },

    /** Sets every clock without running a timer. Call it before the test renders. */
    async setTime(time) {
      await world.server.setTime(time);
      clocks.forEach((clock) => clock.setTime(world.getTime()));
    },
  };

  beforeAll(async () => {
    world.server = await startTestServer({ time: DEFAULT_START_TIME });
  });
  beforeEach(() => {
    clocks = [];
    apps = [];
    return world.server.setTime(DEFAULT_START_TIME);
  });
  afterAll(() => world.server?.stop());
  return world;
}

import { setImmediate as waitForNextTask } from 'node:timers/promises';

import { createManualClock, createStandIns, DEFAULT_START_TIME } from '../../dev/standIns';
import { startStubServer } from '../../dev/stubServer';
import { createRuntime } from '../../services/runtime';
import { createScanFlow } from '../../services/scan/scanFlow';
import { selectUnsentCount } from '../../stores/queue';
import { formatQrPayload } from '../../utils/qrPayload';

export const EMAIL = 'ada@example.com';
export const PASSWORD = 'any password';
export const UPLOAD_ROUTE = 'POST /records';

/**
 * Gives each test a stub server and a phone that stands at the stub's site, without any screen.
 * The returned object has the current `server`, `phone`, `runtime` and, once opened, `flow`.
 */
export function setUpStubPhone() {
  let serverClock;
  let activeRequestCount;

  function countRequests(httpAdapter) {
    return (config) => {
      activeRequestCount += 1;
      return httpAdapter(config).finally(() => {
        activeRequestCount -= 1;
      });
    };
  }

  const rig = {
    /** Resolves when no request is in flight and none has followed. */
    async waitUntilIdle() {
      do await waitForNextTask();
      while (activeRequestCount > 0);
    },

    async advanceTime(durationMs) {
      await serverClock.advance(durationMs);
      await rig.phone.clock.advance(durationMs);
      await rig.waitUntilIdle();
    },

    /** Starts the app, or restarts it, on the same phone. */
    async launch(adapterOverrides) {
      rig.flow?.close();
      rig.runtime?.stop();
      rig.runtime = createRuntime({ ...rig.phone, ...adapterOverrides });
      await rig.runtime.start();
      await rig.waitUntilIdle();
    },

    async signIn(email = EMAIL) {
      await rig.runtime.session.signIn({ email, password: PASSWORD });
      await rig.waitUntilIdle();
    },

    async setOnline(isOnline) {
      rig.phone.connectivity.setOnline(isOnline);
      await rig.waitUntilIdle();
    },

    getCode(fields) {
      const { orgId, id: siteId } = rig.server.site;
      return formatQrPayload({ orgId, siteId, qrWindow: 1, qrMac: '0'.repeat(16), ...fields });
    },

    async openScan() {
      rig.flow?.close();
      rig.flow = createScanFlow(rig.runtime, { getPromptOptions: () => ({}) });
      await rig.flow.open();
      await rig.waitUntilIdle();
    },

    /** Opens Scan, reads `code` and resolves to the flow's state once the network is idle. */
    async scan(code = rig.getCode()) {
      await rig.openScan();
      await rig.flow.handleCode(code);
      await rig.waitUntilIdle();
      return rig.getScanState();
    },

    getScanState: () => rig.flow.store.getState(),
    getSession: () => rig.runtime.stores.session.getState(),
    getUnsentCount: () => selectUnsentCount(rig.runtime.stores.queue.getState()),
    getQueueKeys: () =>
      Object.keys(rig.phone.storage.getEntries()).filter((key) => key.startsWith('queue.')),
    getUploads: () =>
      rig.server.requests
        .filter(({ method, path }) => `${method} ${path}` === UPLOAD_ROUTE)
        .map(({ body }) => body),
    getServerTime: () => serverClock.now(),
  };

  beforeEach(async () => {
    serverClock = createManualClock(DEFAULT_START_TIME);
    activeRequestCount = 0;
    const server = await startStubServer({ getTime: serverClock.now });
    const phone = createStandIns({ apiUrl: server.apiUrl });
    phone.httpAdapter = countRequests(phone.httpAdapter);
    phone.location.setPosition(server.site);
    Object.assign(rig, { server, phone, runtime: null, flow: null });
    await rig.launch();
    await rig.signIn();
  });

  afterEach(async () => {
    rig.flow?.close();
    rig.runtime.stop();
    await rig.server.stop();
    await rig.waitUntilIdle();
  });

  return rig;
}

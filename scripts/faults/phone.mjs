import { getAdapter } from 'axios';

import { createStorage } from '../../dev/standIns/storage.js';
import { createApiClient } from '../../services/apiClient.js';
import { createRecordQueue } from '../../services/recordQueue.js';
import { createServerClock } from '../../services/serverClock.js';
import { SERVER_TIME } from './workload.mjs';

// The queue's delays of 5 s to 10 min become 20 ms to 2.4 s.
const TIMER_SPEED_FACTOR = 250;
const REQUEST_FAULT_PROBABILITIES = { dropResponse: 0.05, abandonRequest: 0.03, restartApp: 0.03 };

const sendHttpRequest = getAdapter('http');
const phoneClock = {
  now: () => SERVER_TIME,
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs / TIMER_SPEED_FACTOR),
  clearTimeout,
};

/**
 * Signs in a phone that consists of the app's API client and queue. Each of its requests goes to a
 * random running instance of `cluster`. `countEvent(name)` is called for each fault and failure.
 */
export async function startPhone({
  cluster,
  credentials,
  random,
  hasFaults,
  countEvent,
  onVerdict,
}) {
  const storage = createStorage();
  const clock = createServerClock({ clock: phoneClock, storage });
  let session = null;
  let queue;

  async function sendToInstance(config) {
    const apiUrls = cluster.listApiUrls();
    try {
      if (apiUrls.length === 0) throw new Error('no instance is running');
      const baseURL = apiUrls[random.getInteger(apiUrls.length)];
      const response = await sendHttpRequest({ ...config, baseURL, proxy: false });
      if (response.status !== 200) countEvent(`status${response.status}`);
      return response;
    } catch (error) {
      countEvent('connectionError');
      throw error;
    }
  }

  async function sendWithFaults(config) {
    const response = sendToInstance(config);
    const fault = hasFaults && session && random.pickKey(REQUEST_FAULT_PROBABILITIES);
    if (!fault) return response;
    // dropResponse follows the commit. The other faults leave the request running, to race its retry.
    if (fault === 'dropResponse' && (await response).status !== 200) return response;
    response.catch(() => {});
    countEvent(fault);
    if (fault === 'restartApp') await launchApp();
    throw new Error(`injected fault: ${fault}`);
  }

  const api = createApiClient({
    httpAdapter: sendWithFaults,
    clock,
    getToken: () => session?.token,
  });

  async function launchApp() {
    queue?.close();
    queue = createRecordQueue({ api, storage, clock, onVerdict });
    await queue.open(session.me.id);
    queue.flush();
  }

  session = await api.call('login', { body: credentials });
  await launchApp();
  return {
    addRecords: (uploads) => Promise.all(uploads.map((upload) => queue.add(upload))),
    countQueuedRecords: () =>
      Object.keys(storage.getEntries()).filter((key) => key.startsWith('queue.')).length,
    stop: () => queue.close(),
  };
}

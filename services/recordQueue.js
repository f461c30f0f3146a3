import { createQueueStore } from '../stores/queue.js';
import { coalesceCalls } from '../utils/coalesce.js';
import { MINUTE_MS, SECOND_MS } from '../utils/duration.js';
import { getScanTime } from '../utils/timesheet.js';
import { createOfflineError, requireStorage } from './apiError.js';
import { createQueueStorage } from './queueStorage.js';

const RETRY_DELAYS_MS = [5 * SECOND_MS, 30 * SECOND_MS, 2 * MINUTE_MS, 10 * MINUTE_MS];
const UNAUTHENTICATED_STATUS = 401;
const NON_FINAL_CLIENT_STATUSES = [UNAUTHENTICATED_STATUS, 408, 429];

function isFinalRefusal({ status }) {
  return status >= 400 && status < 500 && !NON_FINAL_CLIENT_STATUSES.includes(status);
}

const ignoreError = () => {};

/**
 * Keeps one user's signed records on disk and uploads them, oldest first and one at a time.
 * `onVerdict(record)` is awaited before the record leaves the queue. `canUpload()` pauses it.
 */
export function createRecordQueue({
  api,
  storage,
  clock,
  canUpload = () => true,
  onVerdict = () => {},
  onDrained = () => {},
}) {
  const store = createQueueStore();
  const queueStorage = createQueueStorage(storage);
  // Replaced by open() and close(), which tells work in progress that its user is gone.
  let owner = null;
  let failureCount = 0;
  let shouldResetBackoff = false;
  let retryTimerId;

  function updateEntries(addedEntries, removedEntry) {
    const entriesById = new Map(
      [...store.getState().entries, ...addedEntries].map((entry) => [entry.upload.id, entry]),
    );
    entriesById.delete(removedEntry?.upload.id);
    const entries = [...entriesById.values()];
    if (addedEntries.length > 0) {
      entries.sort((first, second) => getScanTime(first.upload) - getScanTime(second.upload));
    }
    store.setState({ entries });
  }

  async function loadEntries(runOwner) {
    if (runOwner.isLoaded) return;
    const { entries, unreadableKeys } = await queueStorage.readEntries(runOwner.userId);
    if (owner !== runOwner) return;
    runOwner.isLoaded = true;
    updateEntries(entries);
    store.setState({ unreadableKeys });
  }

  // A failed write or removal here leaves the entry queued on disk. The next launch sends it again,
  // and the server answers a replay with the same verdict.
  async function uploadEntry(entry, runOwner) {
    let record;
    try {
      record = await api.call('uploadRecord', { body: entry.upload });
    } catch (error) {
      if (!isFinalRefusal(error) || owner !== runOwner) throw error;
      const refusedEntry = { ...entry, isRefused: true };
      updateEntries([refusedEntry]);
      await queueStorage.writeEntry(refusedEntry).catch(ignoreError);
      return;
    }
    if (record?.id !== entry.upload.id || !record.serverStatus) {
      throw createOfflineError(`the response for record ${entry.upload.id} has no verdict`);
    }
    if (owner !== runOwner) return;
    await onVerdict(record);
    await queueStorage.removeEntry(entry).catch(ignoreError);
    if (owner === runOwner) updateEntries([], entry);
  }

  function findNextEntry(runOwner) {
    if (owner !== runOwner || !canUpload()) return undefined;
    return store.getState().entries.find((entry) => !entry.isRefused);
  }

  function scheduleRetry() {
    const delayMs = RETRY_DELAYS_MS[Math.min(failureCount, RETRY_DELAYS_MS.length - 1)];
    failureCount += 1;
    retryTimerId = clock.setTimeout(drain, delayMs);
  }

  const drain = coalesceCalls(async () => {
    const runOwner = owner;
    if (!runOwner) return;
    clock.clearTimeout(retryTimerId);
    if (shouldResetBackoff) failureCount = 0;
    shouldResetBackoff = false;
    let uploadedCount = 0;
    try {
      await loadEntries(runOwner);
      for (let entry = findNextEntry(runOwner); entry; entry = findNextEntry(runOwner)) {
        store.setState({ sendingId: entry.upload.id, isUploading: true });
        await uploadEntry(entry, runOwner);
        uploadedCount += 1;
        failureCount = 0;
      }
    } catch (error) {
      if (owner === runOwner && error.status !== UNAUTHENTICATED_STATUS) scheduleRetry();
    }
    if (owner !== runOwner) return;
    store.setState({ sendingId: null, isUploading: false });
    if (uploadedCount > 0) onDrained();
  });

  /** Resets the backoff and uploads now. Resolves when the queue is empty or an upload has failed. */
  function flush() {
    shouldResetBackoff = true;
    return drain();
  }

  function close() {
    owner = null;
    clock.clearTimeout(retryTimerId);
    store.setState(store.getInitialState());
  }

  return {
    store,
    flush,
    close,

    /** Loads the records of `userId`. If the storage cannot be read, each upload run tries again. */
    async open(userId) {
      close();
      owner = { userId, isLoaded: false };
      await loadEntries(owner).catch(ignoreError);
    },

    /**
     * Resolves once the record is on disk, and starts its upload.
     * @param {import('./generated/api').components['schemas']['RecordUpload']} upload
     */
    async add(upload, details = {}) {
      const entry = { upload, details, isRefused: false };
      await requireStorage(queueStorage.writeEntry(entry));
      if (owner?.userId !== upload.userId) return;
      store.setState({ isUploading: true });
      updateEntries([entry]);
      flush();
    },

    /** Stops reporting the unreadable records, once the user has been told about them. */
    async archiveUnreadable() {
      const { unreadableKeys } = store.getState();
      store.setState({ unreadableKeys: [] });
      await Promise.all(unreadableKeys.map(queueStorage.archiveValue)).catch(ignoreError);
    },
  };
}

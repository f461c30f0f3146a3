import { createStore } from 'zustand/vanilla';

/**
 * `entries` is oldest first. An entry is `{ upload, details, isRefused }`: the signed request body,
 * what only the screens need (site name, distance), and whether the server refused it for good.
 */
export function createQueueStore() {
  return createStore(() => ({
    entries: [],
    sendingId: null,
    isUploading: false,
    unreadableKeys: [],
  }));
}

export function selectUnsentCount({ entries }) {
  return entries.filter((entry) => !entry.isRefused).length;
}

/** Returns the entries in the shape of API records, so that screens treat both alike. */
export function selectLocalRecords({ entries, sendingId }) {
  return entries.map(({ upload, details, isRefused }) => ({
    ...upload,
    ...details,
    isLocalOnly: true,
    ...(isRefused
      ? { localState: 'sent', serverStatus: 'rejected', reason: 'refused' }
      : {
          localState: upload.id === sendingId ? 'sending' : 'queued',
          serverStatus: null,
          reason: null,
        }),
  }));
}

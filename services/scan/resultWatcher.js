import { SECOND_MS } from '../../utils/duration.js';
import { findOwnRecord } from '../ownRecords.js';

const VERDICT_TIMEOUT_MS = 2 * SECOND_MS;

/**
 * Follows a saved record to its verdict, and returns a function that stops following it.
 * `onChange` gets `{ record, isSending, feedback }`; `feedback` is null, 'success' or 'error'.
 */
export function watchResult({ stores, clock }, recordId, onChange) {
  let isSending = true;
  let hasTimedOut = false;

  function publishResult() {
    const record = findOwnRecord(stores, recordId);
    if (!record) return;
    // Once false it stays false, so that each retry does not make the status flicker.
    isSending &&= !record.serverStatus && stores.queue.getState().isUploading;
    let feedback = record.serverStatus || hasTimedOut ? 'success' : null;
    if (record.serverStatus === 'rejected') feedback = 'error';
    onChange({ record, isSending, feedback });
  }

  const timerId = clock.setTimeout(() => {
    hasTimedOut = true;
    publishResult();
  }, VERDICT_TIMEOUT_MS);
  const subscriptions = [stores.queue, stores.history].map((store) =>
    store.subscribe(publishResult),
  );
  publishResult();

  return () => {
    clock.clearTimeout(timerId);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}

import { selectLocalRecords } from '../stores/queue.js';
import { buildRecordDays, mergeRecords } from '../utils/recordDays.js';
import { getPhoneDate } from '../utils/timestamp.js';

/** Returns the records that decide what a scan at `now` is. Their number does not grow with history. */
export function getRecentRecords(stores, now) {
  return mergeRecords({
    serverRecords: stores.history.getState().records,
    localRecords: selectLocalRecords(stores.queue.getState()),
    from: getPhoneDate(now),
  });
}

export function getRecentDays(stores, now) {
  const { maxShiftHours } = stores.session.getState().me.settings;
  return buildRecordDays(getRecentRecords(stores, now), { now, maxShiftHours });
}

/** Returns the record with `id` from the history cache or the queue, without deriving its type. */
export function findOwnRecord(stores, id) {
  const hasId = (record) => record.id === id;
  return (
    stores.history.getState().records.find(hasId) ??
    selectLocalRecords(stores.queue.getState()).find(hasId)
  );
}

import { createStore } from 'zustand/vanilla';

import { addDaysToDate, isDateInRange, listDates } from '../utils/period.js';
import { getPhoneDate } from '../utils/timestamp.js';
import { createStoredValue } from './storedValue.js';

// About 250 KB at most. Android gives the app 6 MB in all, and the queue must always fit.
const STORED_DAY_COUNT = 70;
const STORED_RECORD_COUNT = 400;

function isHistory({ records, loadedDates }) {
  return (
    Array.isArray(loadedDates) &&
    records.every((record) => record.id && record.workDate && Date.parse(record.scannedAt))
  );
}

/** Keeps whole work dates only, since part of a day would show a wrong total. */
function selectStoredPart({ records, loadedDates }, today) {
  const workDates = records.map((record) => record.workDate).sort();
  const expiredDate = addDaysToDate(today, -STORED_DAY_COUNT);
  const overflowDate = workDates[workDates.length - STORED_RECORD_COUNT - 1] ?? expiredDate;
  const isStored = (date) => date > expiredDate && date > overflowDate;
  return {
    records: records.filter((record) => isStored(record.workDate)),
    loadedDates: loadedDates.filter(isStored),
  };
}

const markSent = (record) => ({ ...record, localState: 'sent' });

/** The signed-in user's records as the server last gave them. Recent ones survive a restart. */
export function createHistoryCache({ api, storage, clock }) {
  const store = createStore(() => ({ records: [], loadedDates: [] }));
  const storedHistory = createStoredValue(storage, 'history', { isValid: isHistory });
  let userId = null;

  function save() {
    const storedPart = selectStoredPart(store.getState(), getPhoneDate(clock.now()));
    return storedHistory.tryWrite({ userId, ...storedPart });
  }

  return {
    store,

    async open(newUserId) {
      userId = newUserId;
      const history = await storedHistory.read();
      const { records, loadedDates } =
        history?.userId === userId ? history : store.getInitialState();
      store.setState({ records, loadedDates });
    },

    async clear() {
      userId = null;
      store.setState(store.getInitialState());
      await storedHistory.tryRemove();
    },

    /** Replaces the cached records of the work dates in `range` with the server's. */
    async fetchRange(range, signal) {
      const requestUserId = userId;
      const recordsBeforeRequest = new Set(store.getState().records);
      const fetchedRecords = await api.listAll('listRecords', { query: range, signal });
      if (userId !== requestUserId) return;

      const fetchedIds = new Set(fetchedRecords.map((record) => record.id));
      // A record that was uploaded during the request may be newer than the response.
      const isReplaced = (record) =>
        fetchedIds.has(record.id) ||
        (isDateInRange(record.workDate, range) && recordsBeforeRequest.has(record));
      store.setState(({ records, loadedDates }) => ({
        records: [
          ...records.filter((record) => !isReplaced(record)),
          ...fetchedRecords.map(markSent),
        ],
        loadedDates: [...new Set([...loadedDates, ...listDates(range)])],
      }));
      save();
    },

    addRecord(record) {
      store.setState(({ records }) => ({
        records: [...records.filter(({ id }) => id !== record.id), markSent(record)],
      }));
      return save();
    },
  };
}

import { createManualClock, createStorage } from '../../dev/standIns';
import { createHistoryCache } from '../../services/historyCache';
import { addDaysToDate, listDates } from '../../utils/period';

const TODAY = '2027-01-13';
const TODAY_RANGE = { from: TODAY, to: TODAY };
const YEAR_RANGE = { from: addDaysToDate(TODAY, -365), to: TODAY };

function createRecord(workDate, index = 0) {
  return { id: `${workDate}-${index}`, workDate, scannedAt: `${workDate}T08:00:00Z` };
}

async function openCache({ storage = createStorage(), listAll, userId = 'ada' }) {
  const clock = createManualClock(Date.parse(`${TODAY}T12:00:00Z`));
  const cache = createHistoryCache({ api: { listAll }, storage, clock });
  await cache.open(userId);
  return cache;
}

async function fetchAndRestart(records, userId) {
  const storage = createStorage();
  const cache = await openCache({ storage, listAll: async () => records });
  await cache.fetchRange(YEAR_RANGE);
  await cache.addRecord(records.at(-1));
  return (await openCache({ storage, userId })).store.getState();
}

const getIds = (cache) => cache.store.getState().records.map(({ id }) => id);

test('a fetch replaces the records of its range only', async () => {
  const cache = await openCache({ listAll: async () => [] });
  const olderRecord = createRecord('2027-01-12');
  await cache.addRecord(olderRecord);
  await cache.addRecord(createRecord(TODAY));

  await cache.fetchRange(TODAY_RANGE);

  expect(getIds(cache)).toEqual([olderRecord.id]);
});

test('a record that is uploaded during a fetch survives the older response', async () => {
  const record = createRecord(TODAY);
  const cache = await openCache({ listAll: () => cache.addRecord(record).then(() => []) });

  await cache.fetchRange(TODAY_RANGE);

  expect(getIds(cache)).toEqual([record.id]);
});

test('a response that arrives after sign-out is dropped', async () => {
  const cache = await openCache({ listAll: () => cache.clear().then(() => [createRecord(TODAY)]) });

  await cache.fetchRange(TODAY_RANGE);

  expect(getIds(cache)).toEqual([]);
});

test('only recent dates are stored', async () => {
  const { records } = await fetchAndRestart(
    listDates(YEAR_RANGE).map((date) => createRecord(date)),
  );

  expect(records).toHaveLength(70);
});

test('a large history is cut between dates, never inside one', async () => {
  const recordsPerDay = 30;
  const allRecords = listDates(YEAR_RANGE).flatMap((date) =>
    Array.from({ length: recordsPerDay }, (_, index) => createRecord(date, index)),
  );

  const { records, loadedDates } = await fetchAndRestart(allRecords);

  expect(loadedDates).toHaveLength(13);
  expect(records).toHaveLength(13 * recordsPerDay);
});

test("another user's stored history is not loaded", async () => {
  const { records } = await fetchAndRestart([createRecord(TODAY)], 'grace');

  expect(records).toEqual([]);
});

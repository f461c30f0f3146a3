import { isDeepStrictEqual } from 'node:util';

import { createApi } from '../../dev/fixtures/api.js';
import { buildServer } from '../../dev/server/build.js';
import {
  checkPostgres,
  createDatabase,
  createTestDatabaseName,
  dropDatabase,
  runQuery,
} from '../../dev/server/database.js';
import { runTestServer } from '../../dev/server/testServer.js';
import { uploadWorkload } from './simulation.mjs';
import { createWorkload, DATE_RANGE, SERVER_TIME } from './workload.mjs';

async function runWithServer(databaseName, action) {
  const server = await runTestServer({ databaseName, time: SERVER_TIME });
  return action(server).finally(server.stop);
}

async function readTimesheets(server, { adminCredentials, employees }) {
  const api = createApi(server.apiUrl, adminCredentials);
  const timesheets = [await api.get('/timesheet-totals', { params: DATE_RANGE })];
  for (const { uploads } of employees) {
    timesheets.push(await api.get(`/timesheets/${uploads[0].userId}`, { params: DATE_RANGE }));
  }
  return timesheets;
}

async function runWorkload({ databaseName, workload, ...options }) {
  const { employees } = workload;
  const { verdictsById, ...result } = await uploadWorkload({ databaseName, employees, ...options });
  return {
    ...result,
    verdicts: employees.flatMap(({ uploads }) => uploads.map(({ id }) => verdictsById.get(id))),
    records: await runQuery(databaseName, 'SELECT * FROM records ORDER BY id'),
    shifts: await runQuery(databaseName, 'SELECT * FROM shifts ORDER BY user_id, started_at'),
    timesheets: await runWithServer(databaseName, (server) => readTimesheets(server, workload)),
  };
}

function countDifferences(actual, expected) {
  const [longer, shorter] = [actual, expected].sort((a, b) => b.length - a.length);
  return longer.filter((item, index) => !isDeepStrictEqual(item, shorter[index])).length;
}

function summariseRuns(uploads, baseline, faulty) {
  const storedIds = new Set(faulty.records.map(({ id }) => id));
  const storedScans = new Set(faulty.records.map(({ signature }) => signature.toString('hex')));
  const verdictCounts = {};
  for (const { reason, serverStatus } of faulty.verdicts) {
    verdictCounts[reason ?? serverStatus] = (verdictCounts[reason ?? serverStatus] ?? 0) + 1;
  }
  return {
    storedCount: faulty.records.length,
    verdictCounts,
    totals: faulty.timesheets[0],
    eventCounts: faulty.eventCounts,
    internalErrors: [...new Set(faulty.internalErrors)],
    defectCounts: {
      lost: uploads.filter(({ id }) => !storedIds.has(id)).length,
      duplicated: faulty.records.length - storedScans.size,
      differentRecords: countDifferences(faulty.records, baseline.records),
      differentShifts: countDifferences(faulty.shifts, baseline.shifts),
      differentVerdicts: countDifferences(faulty.verdicts, baseline.verdicts),
      differentTimesheets: countDifferences(faulty.timesheets, baseline.timesheets),
      internalErrors: faulty.internalErrors.length,
    },
  };
}

/**
 * Uploads the same signed records to two copies of a database, once without faults and once with
 * them, and counts the differences. The caller runs the functions passed to `defer` in reverse order.
 */
export async function compareRuns({ seed, phoneCount, recordsPerPhone, defer }) {
  await checkPostgres();
  await buildServer();
  const [baselineName, faultyName] = [createTestDatabaseName(), createTestDatabaseName()];
  defer(() => Promise.all([baselineName, faultyName].map(dropDatabase)));
  await createDatabase(baselineName);
  const workload = await runWithServer(baselineName, (server) =>
    createWorkload(server, { seed, phoneCount, recordsPerPhone }),
  );
  await runQuery('postgres', `CREATE DATABASE ${faultyName} TEMPLATE ${baselineName}`);

  const options = { workload, seed, defer };
  const baseline = await runWorkload({ ...options, databaseName: baselineName, hasFaults: false });
  const faulty = await runWorkload({ ...options, databaseName: faultyName, hasFaults: true });
  const uploads = workload.employees.flatMap((employee) => employee.uploads);
  return summariseRuns(uploads, baseline, faulty);
}

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { compareRuns } from '../../scripts/faults/comparison.mjs';

const FAULT_NAMES = [
  'killOneInstance',
  'killBothInstances',
  'terminateDatabaseSessions',
  'dropDatabaseReplies',
  'dropResponse',
  'abandonRequest',
  'restartApp',
];

test('a run with faults stores what a run without them does', async (context) => {
  const cleanups = [];
  context.after(async () => {
    for (const cleanup of cleanups.reverse()) await cleanup();
  });

  const summary = await compareRuns({
    seed: 1,
    phoneCount: 30,
    recordsPerPhone: 16,
    defer: (cleanup) => cleanups.push(cleanup),
  });

  context.diagnostic(JSON.stringify(summary));
  assert.equal(summary.storedCount, 480);
  assert.ok(summary.totals.workedMinutes > 0);
  for (const name of FAULT_NAMES) assert.ok(summary.eventCounts[name] > 0, `no ${name} occurred`);
  for (const [name, count] of Object.entries(summary.defectCounts)) assert.equal(count, 0, name);
});

import { setTimeout as sleep } from 'node:timers/promises';

import { startCluster } from './cluster.mjs';
import { startPhone } from './phone.mjs';
import { createRandom } from './random.mjs';

const RECORDS_PER_ROUND = 2;
const ROUND_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 2;

async function waitUntil(isDone, description) {
  const deadline = Date.now() + ROUND_TIMEOUT_MS;
  while (!isDone()) {
    if (Date.now() > deadline) throw new Error(`timed out waiting for ${description}`);
    await sleep(POLL_INTERVAL_MS);
  }
}

/**
 * Uploads the records of `employees` in rounds. With `hasFaults`, one cluster fault occurs in the
 * first half of each round, so that every fault meets requests in flight on any machine.
 */
export async function uploadWorkload({ databaseName, employees, seed, hasFaults, defer }) {
  const cluster = await startCluster(databaseName, defer);
  const random = createRandom(seed, 'cluster');
  const faultNames = Object.keys(cluster.faults);
  const verdictsById = new Map();
  const eventCounts = {};

  function countEvent(name) {
    eventCounts[name] = (eventCounts[name] ?? 0) + 1;
  }

  const phones = [];
  for (const [index, { credentials }] of employees.entries()) {
    const phone = await startPhone({
      cluster,
      credentials,
      random: createRandom(seed, 'phone', index),
      hasFaults,
      countEvent,
      onVerdict: (record) => verdictsById.set(record.id, record),
    });
    defer(phone.stop);
    phones.push(phone);
  }

  const roundCount = Math.ceil(employees[0].uploads.length / RECORDS_PER_ROUND);
  for (let round = 0; round < roundCount; round += 1) {
    const start = round * RECORDS_PER_ROUND;
    const batches = employees.map(({ uploads }) => uploads.slice(start, start + RECORDS_PER_ROUND));
    const roundSize = batches.flat().length;
    const verdictCountAtEnd = verdictsById.size + roundSize;
    const verdictCountAtFault = verdictsById.size + 1 + random.getInteger(roundSize / 2);

    await Promise.all(phones.map((phone, index) => phone.addRecords(batches[index])));
    if (hasFaults) {
      const faultName = faultNames[round % faultNames.length];
      await waitUntil(() => verdictsById.size >= verdictCountAtFault, `verdicts in round ${round}`);
      await cluster.faults[faultName](random);
      countEvent(faultName);
    }
    await waitUntil(() => verdictsById.size === verdictCountAtEnd, `the end of round ${round}`);
  }
  await waitUntil(() => phones.every((phone) => phone.countQueuedRecords() === 0), 'empty queues');
  return { verdictsById, eventCounts, internalErrors: cluster.internalErrors };
}

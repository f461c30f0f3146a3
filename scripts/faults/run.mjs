// Checks at full size that each record is stored exactly once while servers, database connections
// and phones fail. The seed fixes the records and the faults' order, but not their exact timing.
import { parseArgs } from 'node:util';

import { runScript } from '../support/commands.mjs';
import { compareRuns } from './comparison.mjs';

await runScript(async (defer) => {
  const { values } = parseArgs({ options: { seed: { type: 'string', default: '1' } } });
  const options = { seed: values.seed, phoneCount: 200, recordsPerPhone: 100 };

  const summary = await compareRuns({ ...options, defer });

  console.log(JSON.stringify({ ...options, ...summary }, null, 2));
  if (Object.values(summary.defectCounts).some((count) => count > 0)) {
    throw new Error('The run with faults differs from the run without them.');
  }
});

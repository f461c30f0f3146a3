// Runs the app's tests against the real server, then the end-to-end test in Chromium.
// Arguments go to Jest, and leave the end-to-end test out.
import { checkPostgres } from '../dev/server/database.js';
import { runCommand, runScript } from './support/commands.mjs';

const END_TO_END_TEST = '__tests__/endToEnd/mainJob.test.mjs';

await runScript(async () => {
  const jestArgs = process.argv.slice(2);
  await checkPostgres();
  await runCommand('jest', ['--config', 'jest.server.config.js', ...jestArgs]);
  if (jestArgs.length === 0)
    await runCommand('node', ['--test', '--test-reporter=spec', END_TO_END_TEST]);
});

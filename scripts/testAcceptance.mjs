// Runs the app's tests against the real server, then the end-to-end tests: the main job in Chromium
// and a short fault run. Arguments go to Jest, and leave the end-to-end tests out.
import { checkPostgres } from '../dev/server/database.js';
import { runCommand, runScript } from './support/commands.mjs';

const END_TO_END_TESTS = ['mainJob', 'exactlyOnce'];

await runScript(async () => {
  const jestArgs = process.argv.slice(2);
  await checkPostgres();
  await runCommand('jest', ['--config', 'jest.server.config.js', ...jestArgs]);
  if (jestArgs.length > 0) return;
  for (const name of END_TO_END_TESTS) {
    const path = `__tests__/endToEnd/${name}.test.mjs`;
    await runCommand('node', ['--test', '--test-reporter=spec', path]);
  }
});

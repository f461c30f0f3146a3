// Runs the Go tests with the race detector. Arguments replace the package list `./...`.
import { checkPostgres, getDatabaseUrl } from '../dev/server/database.js';
import { runCommand, runScript } from './support/commands.mjs';

await runScript(async () => {
  const args = process.argv.length > 2 ? process.argv.slice(2) : ['./...'];
  await checkPostgres();
  await runCommand('go', ['test', '-race', ...args], {
    cwd: 'server',
    env: { TEST_DATABASE_URL: getDatabaseUrl('postgres') },
  });
});

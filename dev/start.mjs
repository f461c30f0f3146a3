// `npm run dev`: the production server on a development database with demo data, and Expo.
import { createHash } from 'node:crypto';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import getPort, { portNumbers } from 'get-port';

import { runExpo, runScript } from '../scripts/support/commands.mjs';
import { createDemoDatabase } from './demo/createDemoDatabase.js';
import { DEMO_LOGINS, DEMO_PASSWORD } from './demo/logins.js';
import { buildServer, PRODUCTION_BINARY } from './server/build.js';
import { checkPostgres, hasDatabase, readQrSecret } from './server/database.js';
import { startServerProcess } from './server/serverProcess.js';

const OPTIONS = {
  reset: { type: 'boolean', default: false },
  database: { type: 'string', default: 'shiftmark_dev' },
  'api-port': { type: 'string', default: '8080' },
  'web-port': { type: 'string', default: '8081' },
};

function findFreePort(firstPort, exclude) {
  return getPort({ port: portNumbers(Number(firstPort), Number(firstPort) + 100), exclude });
}

/** The address at which a phone on the same network reaches this machine. */
function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanAddress?.address ?? 'localhost';
}

function printServerProblem(entry) {
  if (entry.level === 'WARN' || entry.level === 'ERROR') console.error('server:', entry);
}

function printSummary({ apiPort, webPort, lanAddress }) {
  const logins = DEMO_LOGINS.map(({ email, description }) => `  ${email.padEnd(24)}${description}`);
  console.log(`
Browser  http://localhost:${webPort}  (stand-ins; each tab is a phone of its own)
Phone    http://${lanAddress}:${webPort}  (enter it in a development build)
API      http://localhost:${apiPort}

Test logins, all with the password ${DEMO_PASSWORD}
${logins.join('\n')}

Ctrl-C stops everything. \`npm run dev -- --reset\` loads fresh demo data.
`);
}

function startExpo({ apiPort, webPort, lanAddress, qrSecret }) {
  const expo = runExpo(['start', '--dev-client', '--port', String(webPort)], {
    cwd: 'dev',
    buffer: false,
    reject: false,
    env: {
      EXPO_PUBLIC_API_URL: `http://${lanAddress}:${apiPort}`,
      EXPO_PUBLIC_DEMO_QR_SECRET: qrSecret,
    },
  });
  expo.stdout.pipe(process.stdout);
  expo.stderr.pipe(process.stderr);
  const listening = new Promise((resolve) => {
    expo.stdout.on('data', (chunk) => String(chunk).includes('Waiting on') && resolve());
  });
  return { expo, listening };
}

await runScript(async (defer) => {
  const { values: options } = parseArgs({ options: OPTIONS });
  const databaseName = options.database;
  await checkPostgres();
  console.log('Building the server…');
  await buildServer();
  if (options.reset || !(await hasDatabase(databaseName))) {
    console.log(`Loading the demo data into ${databaseName}…`);
    await createDemoDatabase(databaseName, defer);
  }

  const lanAddress = findLanAddress();
  const webPort = await findFreePort(options['web-port']);
  const apiPort = await findFreePort(options['api-port'], [webPort]);
  const qrSecret = await readQrSecret(databaseName, DEMO_LOGINS[0].email);
  const server = await startServerProcess({
    binary: PRODUCTION_BINARY,
    args: ['serve'],
    databaseName,
    env: {
      LISTEN_ADDRESS: `:${apiPort}`,
      CORS_ORIGINS: ['localhost', '127.0.0.1', lanAddress]
        .map((host) => `http://${host}:${webPort}`)
        .join(','),
      // The same for as long as the database lives, so that sessions survive a restart.
      TOKEN_SECRET: createHash('sha256').update(`token:${qrSecret}`).digest('hex'),
    },
    onLogEntry: printServerProblem,
  });
  defer(server.stop);

  const { expo, listening } = startExpo({ apiPort, webPort, lanAddress, qrSecret });
  defer(async () => {
    expo.kill();
    await expo;
  });
  listening.then(() => printSummary({ apiPort, webPort, lanAddress }));

  const stoppedProgram = await Promise.race([
    server.exited.then(() => 'The server'),
    expo.then(() => 'Expo'),
  ]);
  throw new Error(`${stoppedProgram} stopped unexpectedly.`);
});


import { createApi } from '../fixtures/api.js';
import { TEST_BINARY } from './build.js';
import { createDatabase, createTestDatabaseName, dropDatabase } from './database.js';
import { startServerProcess } from './serverProcess.js';

function printServerError(entry) {
  if (entry.level === 'ERROR') process.stderr.write(`server: ${JSON.stringify(entry)}\n`);
}

/** Runs the server's test entry on an existing database, with its clock stopped at `time`. */
export async function runTestServer({ databaseName, time, corsOrigin }) {
  const serverProcess = await startServerProcess({
    binary: TEST_BINARY,
    databaseName,
    env: { DATABASE_POOL_SIZE: '4', CORS_ORIGINS: corsOrigin },
    onLogEntry: printServerError,
  });
  const api = createApi(serverProcess.apiUrl);
  let currentTime;

  async function setTime(newTime) {
    const date = new Date(newTime);
    if (date.getTime() === currentTime) return;
    await api.put('/test/clock', { now: date.toISOString() });
    currentTime = date.getTime();
  }

  /** Runs `action` with the server's clock at `actionTime`, then puts the clock back. */
  async function runAtTime(actionTime, action) {
    const previousTime = currentTime;
    await setTime(actionTime);
    try {
      return await action();
    } finally {
      await setTime(previousTime);
    }
  }

  await setTime(time);
  return { ...serverProcess, databaseName, getTime: () => currentTime, setTime, runAtTime };
}

/** As `runTestServer`, on a new database that `stop` drops. */
export async function startTestServer(options) {
  const databaseName = createTestDatabaseName();
  await createDatabase(databaseName);
  const server = await runTestServer({ ...options, databaseName }).catch(async (error) => {
    await dropDatabase(databaseName);
    throw error;
  });

  async function stop() {
    await server.stop();
    await dropDatabase(databaseName);
  }
  return { ...server, stop };
}

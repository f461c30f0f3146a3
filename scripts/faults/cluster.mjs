import { randomBytes } from 'node:crypto';

import { createApi } from '../../dev/fixtures/api.js';
import { TEST_BINARY } from '../../dev/server/build.js';
import { getDatabaseUrl, runQuery } from '../../dev/server/database.js';
import { startServerProcess } from '../../dev/server/serverProcess.js';
import { startDatabaseProxy } from './databaseProxy.mjs';
import { SERVER_TIME } from './workload.mjs';

const INSTANCE_INDEXES = [0, 1];

/** Starts two server processes on `databaseName`. `defer` receives the functions that stop them. */
export async function startCluster(databaseName, defer) {
  const proxy = await startDatabaseProxy(getDatabaseUrl(databaseName));
  const env = {
    DATABASE_URL: proxy.url,
    DATABASE_POOL_SIZE: '4',
    TOKEN_SECRET: randomBytes(32).toString('hex'),
  };
  const instances = new Map();
  const internalErrors = [];
  defer(proxy.stop);

  function collectInternalError({ status, error }) {
    if (status === 500) internalErrors.push(error);
  }

  async function startInstance(index) {
    const instance = await startServerProcess({
      binary: TEST_BINARY,
      databaseName,
      env,
      onLogEntry: collectInternalError,
    });
    defer(() => instance.stop('SIGKILL'));
    await createApi(instance.apiUrl).put('/test/clock', { now: new Date(SERVER_TIME) });
    instances.set(index, instance);
  }

  async function restartInstance(index) {
    const instance = instances.get(index);
    instances.delete(index);
    await instance.stop('SIGKILL');
    await startInstance(index);
  }

  await Promise.all(INSTANCE_INDEXES.map(startInstance));
  return {
    internalErrors,
    listApiUrls: () => [...instances.values()].map(({ apiUrl }) => apiUrl),
    /** Each function resolves when the cluster can serve again. */
    faults: {
      killOneInstance: (random) => restartInstance(random.getInteger(INSTANCE_INDEXES.length)),
      terminateDatabaseSessions: () =>
        runQuery(
          'postgres',
          'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1',
          [databaseName],
        ),
      killBothInstances: () => Promise.all(INSTANCE_INDEXES.map(restartInstance)),
      dropDatabaseReplies: proxy.dropNextReplies,
    },
  };
}

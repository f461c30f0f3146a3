import { loadDemo } from './loadDemo.js';
import { createDatabase, dropDatabase, renameDatabase } from '../server/database.js';
import { runTestServer } from '../server/testServer.js';

/** Replaces `databaseName` by a database with the demo data, whose history ends now. */
export async function createDemoDatabase(databaseName, defer) {
  // Under another name until it is complete, so that an interrupted load is never taken for one.
  const loadingName = `${databaseName}_loading`;
  await dropDatabase(loadingName);
  await createDatabase(loadingName);

  const server = await runTestServer({ databaseName: loadingName, time: Date.now() });
  defer(server.stop);
  await loadDemo(server);
  await server.stop();

  await dropDatabase(databaseName);
  await renameDatabase(loadingName, databaseName);
}

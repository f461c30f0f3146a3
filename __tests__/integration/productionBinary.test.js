import { execFileSync } from 'node:child_process';

import { createApi } from '../../dev/fixtures/api';
import { PRODUCTION_BINARY } from '../../dev/server/build';
import {
  createDatabase,
  createTestDatabaseName,
  dropDatabase,
  getDatabaseUrl,
} from '../../dev/server/database';
import { startServerProcess } from '../../dev/server/serverProcess';

const databaseName = createTestDatabaseName();
let server;

beforeAll(async () => {
  await createDatabase(databaseName);
  server = await startServerProcess({ binary: PRODUCTION_BINARY, args: ['serve'], databaseName });
});

afterAll(async () => {
  await server?.stop();
  await dropDatabase(databaseName);
});

test.each([
  ['put', '/test/clock'],
  ['post', '/test/clock/advance'],
  ['post', '/test/organisations'],
])('has no route %s %s', async (method, path) => {
  await expect(createApi(server.apiUrl)[method](path, {})).rejects.toMatchObject({ status: 404 });
});

test('the administrator from create-org can sign in and read the printed code', async () => {
  const admin = { email: 'owner@example.com', password: 'a long password' };
  const args = ['--name', 'Acme', '--admin-name', 'Alex Morgan', '--admin-email', admin.email];

  const output = execFileSync(PRODUCTION_BINARY, ['create-org', ...args, '--password-stdin'], {
    env: { ...process.env, DATABASE_URL: getDatabaseUrl(databaseName) },
    input: admin.password,
    encoding: 'utf8',
  });

  const { code } = await createApi(server.apiUrl, admin).get('/organisation');
  expect(output).toContain(`Organisation code: ${code}`);
});

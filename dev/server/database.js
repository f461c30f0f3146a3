import { randomBytes } from 'node:crypto';

import pg from 'pg';

const DEFAULT_SERVER_URL = 'postgres://postgres@127.0.0.1:5432/postgres?sslmode=disable';
const CONNECT_TIMEOUT_MS = 5000;

/** DATABASE_URL selects the PostgreSQL server only. The database that it names is never opened. */
export function getDatabaseUrl(databaseName) {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_SERVER_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export function createTestDatabaseName() {
  return `shiftmark_test_${randomBytes(6).toString('hex')}`;
}

export async function runQuery(databaseName, text, values) {
  const client = new pg.Client({
    connectionString: getDatabaseUrl(databaseName),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

const runMaintenanceQuery = (text, values) => runQuery('postgres', text, values);
const quote = pg.escapeIdentifier;

/** Rejects with one line that says what to do when PostgreSQL cannot be used. */
export async function checkPostgres() {
  await runMaintenanceQuery('SELECT 1').catch((error) => {
    const { host } = new URL(getDatabaseUrl('postgres'));
    const reason = error.message || error.code;
    throw new Error(`Cannot use PostgreSQL at ${host} (${reason}). Start it, or set DATABASE_URL.`);
  });
}

export async function hasDatabase(name) {
  const rows = await runMaintenanceQuery('SELECT 1 FROM pg_database WHERE datname = $1', [name]);
  return rows.length > 0;
}

export function createDatabase(name) {
  return runMaintenanceQuery(`CREATE DATABASE ${quote(name)} TEMPLATE template0 ENCODING 'UTF8'`);
}

export function dropDatabase(name) {
  return runMaintenanceQuery(`DROP DATABASE IF EXISTS ${quote(name)} WITH (FORCE)`);
}

export function renameDatabase(name, newName) {
  return runMaintenanceQuery(`ALTER DATABASE ${quote(name)} RENAME TO ${quote(newName)}`);
}

/** Resolves to the hex of the QR secret of the organisation that has a user with `email`. */
export async function readQrSecret(databaseName, email) {
  const [row] = await runQuery(
    databaseName,
    `SELECT encode(qr_secret, 'hex') AS secret
     FROM organisations JOIN users ON users.org_id = organisations.id WHERE users.email = $1`,
    [email.toLowerCase()],
  );
  return row?.secret;
}

import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { getDatabaseUrl } from './database.js';

/**
 * Starts a server binary on `databaseName`, and resolves once it listens. `env` adds settings, and
 * `onLogEntry` receives each of its JSON log lines, parsed.
 */
export async function startServerProcess({ binary, args = [], databaseName, env, onLogEntry }) {
  // The caller's environment is not passed on: its SMTP settings would send real mail.
  const child = spawn(binary, args, {
    env: {
      DATABASE_URL: getDatabaseUrl(databaseName),
      PGPASSWORD: process.env.PGPASSWORD,
      TOKEN_SECRET: randomBytes(32).toString('hex'),
      LISTEN_ADDRESS: '127.0.0.1:0',
      SHUTDOWN_TIMEOUT: '1s',
      ...env,
    },
  });
  const exited = once(child, 'close');
  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput += chunk));

  const port = await new Promise((resolve, reject) => {
    exited.then(() => reject(new Error(`The server did not start: ${errorOutput.trim()}`)), reject);
    createInterface({ input: child.stdout }).on('line', (line) => {
      const entry = JSON.parse(line);
      if (entry.msg === 'listening' && entry.listener === 'api') {
        resolve(Number(entry.address.split(':').at(-1)));
      }
      onLogEntry?.(entry);
    });
  });

  return {
    apiUrl: `http://127.0.0.1:${port}`,
    port,
    pid: child.pid,
    exited,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}

import { execa } from 'execa';

// Expo CLI otherwise calls its vendor's API, and downloads a debugger at its first start.
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs a program or an npm package's executable, with its output on the terminal. */
export function runCommand(program, args, options) {
  return execa(program, args, { preferLocal: true, stdio: 'inherit', ...options });
}

/** Runs Expo CLI with its output captured; a failure's message includes that output. */
export function runExpo(args, { env, ...options } = {}) {
  return execa('expo', args, {
    preferLocal: true,
    env: { ...EXPO_ENVIRONMENT, ...env },
    ...options,
  });
}

/**
 * Runs a script's `main`, and prints a failure as its message alone. Functions passed to `defer`
 * run in reverse order when `main` ends or the process is told to stop.
 */
export async function runScript(main) {
  const cleanups = [];
  let cleanupResult;

  async function runCleanups() {
    while (cleanups.length > 0) await cleanups.pop()();
  }

  async function finish() {
    // Ctrl-C arrives twice: from the terminal, and forwarded by npm.
    cleanupResult ??= runCleanups();
    await cleanupResult;
    process.exit();
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      process.exitCode = 130;
      finish();
    });
  }
  try {
    await main((cleanup) => cleanups.push(cleanup));
  } catch (error) {
    if (!cleanupResult) {
      const isProgrammingError = error instanceof TypeError && !error.code;
      console.error(isProgrammingError ? error : error.message);
      process.exitCode = 1;
    }
  }
  await finish();
}

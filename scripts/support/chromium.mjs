import { chromium } from 'playwright-core';
import which from 'which';

// The headless shell is Chromium without its window, and takes a fraction of the CPU time.
const PROGRAM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export function launchChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    PROGRAM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return chromium.launch({
    executablePath,
    args: ['--disable-gpu', '--disable-quic'],
    // Playwright's own handler exits before the caller has stopped its server and dropped its database.
    handleSIGINT: false,
  });
}

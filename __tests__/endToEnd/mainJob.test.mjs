// The product's main job in Chromium, started as a developer starts it. It runs in real time.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { execa } from 'execa';
import getPort from 'get-port';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import { DEMO_LOGINS, DEMO_PASSWORD } from '../../dev/demo/logins.js';
import { TIME_ZONE } from '../../dev/demo/staff.js';
import { createTestDatabaseName, dropDatabase, runQuery } from '../../dev/server/database.js';
import { launchChromium } from '../../scripts/support/chromium.mjs';

const ACTION_TIMEOUT_MS = 60_000;
// The first page load waits for Metro to bundle the app.
const NAVIGATION_TIMEOUT_MS = 600_000;
const databaseName = createTestDatabaseName();

let devCommand;
let devOutput = '';
let browser;

const findEmail = (key) => DEMO_LOGINS.find((login) => login.key === key).email;
const findPrintedUrl = (label) => new RegExp(`^${label} +(\\S+)`, 'm').exec(devOutput)[1];
const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).last().click();

async function startDevCommand() {
  const ports = ['--api-port', await getPort(), '--web-port', await getPort()];
  // In a process group of its own, which the test can signal as a terminal does for Ctrl-C.
  devCommand = execa(
    'npm',
    ['run', 'dev', '--', '--database', databaseName, ...ports.map(String)],
    {
      all: true,
      detached: true,
      reject: false,
    },
  );
  await new Promise((resolve, reject) => {
    devCommand.all.on('data', (chunk) => {
      devOutput += chunk;
      if (devOutput.includes('Ctrl-C')) resolve();
    });
    devCommand.then(() => reject(new Error(`npm run dev ended early:\n${devOutput}`)));
  });
}

async function stopDevCommand() {
  if (devCommand.exitCode === null && devCommand.signalCode === null) {
    process.kill(-devCommand.pid, 'SIGINT');
  }
  await devCommand;
}

async function signInOnNewPhone(email) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    timezoneId: TIME_ZONE,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const page = await context.newPage();
  await page.goto(findPrintedUrl('Browser'), { timeout: NAVIGATION_TIMEOUT_MS });
  await pressButton(page, 'Sign in');
  await page.getByLabel('Work e-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(DEMO_PASSWORD);
  await pressButton(page, 'Sign in');
  return page;
}

async function decodeCode(page) {
  await page.getByLabel('QR code for clocking in or out').waitFor();
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height).data;
}

before(async () => {
  await startDevCommand();
  browser = await launchChromium();
});

after(async () => {
  await browser?.close();
  await stopDevCommand();
  await dropDatabase(databaseName);
});

test('a code read from a screenshot of Display mode becomes an accepted record in History', async () => {
  const display = await signInOnNewPhone(findEmail('admin'));
  await display.getByRole('button', { name: /Admin/ }).click();
  await display.getByRole('tab', { name: 'Sites' }).click();
  await display
    .getByRole('button', { name: /Start display/ })
    .first()
    .click();
  await pressButton(display, 'Start display');

  const employee = await signInOnNewPhone(findEmail('newEmployee'));
  await pressButton(employee, 'Scan');
  await employee.getByTestId('scanner').waitFor();
  await employee.getByText('Stand-ins', { exact: true }).click();
  await employee.getByLabel('Code text').fill(await decodeCode(display));
  await pressButton(employee, 'Feed this text');
  await employee.getByText('Sent', { exact: true }).last().waitFor();
  await pressButton(employee, 'Done');

  await employee.getByRole('tab', { name: 'History' }).click();
  await employee.getByRole('heading', { name: 'History' }).waitFor();
  await employee.getByRole('button', { name: /Entry.*Head Office.*Sent/ }).waitFor();
  const records = await runQuery(
    databaseName,
    'SELECT type, server_status FROM records JOIN users ON users.id = user_id WHERE email = $1',
    [findEmail('newEmployee')],
  );
  assert.deepEqual(records, [{ type: 'entry', server_status: 'accepted' }]);
});

test('Ctrl-C stops the server and Expo', async () => {
  await stopDevCommand();

  await assert.rejects(fetch(`${findPrintedUrl('API')}/healthz`));
  await assert.rejects(fetch(findPrintedUrl('Browser')));
});

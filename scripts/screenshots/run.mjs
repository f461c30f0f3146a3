// Captures the scenarios of ./scenarios into screenshots/. The options are in ./options.mjs.
import { once } from 'node:events';
import { mkdir, readdir } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { loadDemo } from '../../dev/demo/loadDemo.js';
import { computeQrText } from '../../dev/fixtures/qrCode.js';
import { buildServer } from '../../dev/server/build.js';
import { checkPostgres } from '../../dev/server/database.js';
import { startTestServer } from '../../dev/server/testServer.js';
import { launchChromium } from '../support/chromium.mjs';
import { runExpo, runScript } from '../support/commands.mjs';
import { captureScenario, createCaptureContext } from './capture.mjs';
import { writeContactSheets } from './contactSheet.mjs';
import { parseOptions } from './options.mjs';

const FIXED_TIME = Date.parse('2027-01-13T14:30:00+01:00');
const PAGE_CONCURRENCY = 2;
const OUTPUT_DIRECTORY = 'screenshots';
const SCENARIO_DIRECTORY = new URL('scenarios/', import.meta.url);
const WEB_DIRECTORY = 'dev/dist';

async function loadScenarios(prefixes) {
  const isSelected = (name) =>
    prefixes.length === 0 || prefixes.some((prefix) => name.startsWith(prefix));
  const scenarios = [];
  for (const fileName of await readdir(SCENARIO_DIRECTORY)) {
    const group = path.parse(fileName).name;
    const { default: groupScenarios = [] } = await import(new URL(fileName, SCENARIO_DIRECTORY));
    const selected = groupScenarios.filter(({ name }) => isSelected(group) || isSelected(name));
    scenarios.push(...selected.map((scenario) => ({ ...scenario, group })));
  }
  if (scenarios.length === 0) throw new Error(`no scenario starts with ${prefixes.join(' or ')}`);
  return scenarios;
}

async function loadDemoWithCodes(server) {
  const demo = await loadDemo(server);
  const { qrSecret } = demo.organisation;
  const getCode = (site, options) =>
    computeQrText({ qrSecret, site, time: FIXED_TIME, ...options });
  return { ...demo, now: FIXED_TIME, getCode };
}

async function captureAll(browser, tasks, options) {
  const queue = [...tasks];
  async function drainQueue() {
    const context = await createCaptureContext(browser, options);
    for (let task = queue.shift(); task; task = queue.shift()) {
      task.picturePaths = await captureScenario(context, task).catch((error) => {
        console.error(`FAILED ${task.scenario.name} (${task.size}): ${error.message}`);
        process.exitCode = 1;
        return [];
      });
    }
  }
  await Promise.all(Array.from({ length: PAGE_CONCURRENCY }, drainQueue));
}

async function writeSheets(browser, tasks) {
  for (const group of new Set(tasks.map(({ scenario }) => scenario.group))) {
    const picturePaths = tasks
      .filter(({ scenario }) => scenario.group === group)
      .flatMap((task) => task.picturePaths);
    const pathPrefix = path.join(OUTPUT_DIRECTORY, group);
    console.log((await writeContactSheets(browser, picturePaths, pathPrefix)).join('\n'));
  }
}

await runScript(async (defer) => {
  const options = parseOptions();
  const scenarios = await loadScenarios(options.prefixes);
  await checkPostgres();
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });

  const webServer = createServer().listen(0, '127.0.0.1');
  defer(() => webServer.close());
  await once(webServer, 'listening');
  const webUrl = `http://127.0.0.1:${webServer.address().port}`;

  await buildServer();
  const server = await startTestServer({ time: FIXED_TIME, corsOrigin: webUrl });
  defer(server.stop);
  const [demo] = await Promise.all([
    loadDemoWithCodes(server),
    options.skipsExport || runExpo(['export', '--platform', 'web', '--no-minify'], { cwd: 'dev' }),
  ]);
  webServer.on('request', sirv(WEB_DIRECTORY, { single: true }));

  const browser = await launchChromium();
  defer(() => browser.close());
  const shared = { server, demo, webUrl, options, outputDirectory: OUTPUT_DIRECTORY };
  const tasks = scenarios.flatMap((scenario) =>
    (scenario.sizes ?? options.sizes).map((size) => ({ ...shared, scenario, size })),
  );
  await captureAll(browser, tasks, options);
  if (options.writesSheets) await writeSheets(browser, tasks);

  const pictureCount = tasks.flatMap((task) => task.picturePaths).length;
  console.log(`Wrote ${pictureCount} pictures to ${OUTPUT_DIRECTORY}/`);
});

import { rm } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { TIME_ZONE } from '../../dev/demo/staff.js';
import { createSignedInPhone } from '../../dev/fixtures/phone.js';
import { interceptApi } from './apiInterceptor.mjs';
import { SIZES } from './options.mjs';
import { scaleText, waitForStableDom } from './pageScripts.mjs';

const ACTION_TIMEOUT_MS = 45_000;
const LARGE_FONT_SCALE = 2;

/** Returns an object on which `phone.location.setPosition(x)` calls `handleCall(call)`. */
function createPhoneProxy(handleCall) {
  const createProxy = (getProperty) => new Proxy({}, { get: (_, name) => getProperty(name) });
  return createProxy((adapter) =>
    createProxy(
      (method) =>
        (...args) =>
          handleCall({ adapter, method, args }),
    ),
  );
}

async function readSignedInStorage(server, demo, personKey) {
  if (!personKey) return {};
  const owner = demo.people[personKey];
  if (!owner) throw new Error(`"as" must be a key of demo.people, is "${personKey}"`);
  const phone = await createSignedInPhone(server, owner);
  return { storage: phone.storage.getEntries(), secureStorage: phone.secureStorage.getEntries() };
}

async function waitUntilSettled(page, api) {
  const deadline = Date.now() + ACTION_TIMEOUT_MS;
  do {
    while (!api.isIdle() && Date.now() < deadline) await sleep(25);
    await page.evaluate(waitForStableDom);
  } while (!api.isIdle() && Date.now() < deadline);
}

function formatFileName({ name, size, theme, options }) {
  const variants = [
    size !== 'phone' && size,
    !options.language.startsWith('en') && options.language,
    options.hasLargeText && 'large-text',
  ];
  return [name, ...variants.filter(Boolean), theme, 'png'].join('.');
}

async function openScenario(page, { scenario, server, demo, webUrl, options }) {
  const api = await interceptApi(page, server);
  const calls = [];
  await scenario.before?.({ api, demo, page, phone: createPhoneProxy((call) => calls.push(call)) });

  await page.addInitScript((launch) => (globalThis.shiftmarkLaunch = launch), {
    apiUrl: server.apiUrl,
    fixedTime: server.getTime(),
    fontScale: options.hasLargeText ? LARGE_FONT_SCALE : 1,
    hidesPanel: true,
    calls: [{ adapter: 'location', method: 'setPosition', args: [demo.sites.warehouse] }, ...calls],
    ...(await readSignedInStorage(server, demo, scenario.as)),
  });
  const route = typeof scenario.path === 'function' ? await scenario.path({ demo }) : scenario.path;
  await page.goto(webUrl + (route ?? '/'));
  await page.waitForFunction(() => globalThis.shiftmark?.phone.splash.isHidden());
  await waitUntilSettled(page, api);

  const phone = createPhoneProxy((call) =>
    page.evaluate((pageCall) => globalThis.shiftmark.callStandIn(pageCall), call),
  );
  await scenario.run?.({
    api,
    demo,
    page,
    phone,
    waitUntilSettled: () => waitUntilSettled(page, api),
  });
  return api;
}

/** A context costs Chromium a window, so scenarios share one. Each tab is still a phone of its own. */
export async function createCaptureContext(browser, options) {
  const context = await browser.newContext({
    deviceScaleFactor: 2,
    colorScheme: options.themes[0],
    locale: options.language,
    timezoneId: TIME_ZONE,
    reducedMotion: 'reduce',
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // The window closes with its last tab.
  await context.newPage();
  return context;
}

/** Captures one scenario at one size in every theme, and resolves to the paths of the pictures. */
export async function captureScenario(context, task) {
  const { scenario, size, options, outputDirectory } = task;
  const page = await context.newPage();
  await page.setViewportSize(SIZES[size].viewport);
  const failurePath = path.join(outputDirectory, `${scenario.name}.failed.png`);
  await rm(failurePath, { force: true });
  const pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error.message));

  try {
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SIZES[size].insets });
    const api = await openScenario(page, task);
    await page.mouse.move(0, 0);

    const picturePaths = [];
    for (const theme of options.themes) {
      await page.emulateMedia({ colorScheme: theme });
      await waitUntilSettled(page, api);
      if (options.hasLargeText) {
        await page.evaluate(scaleText, LARGE_FONT_SCALE);
        await waitUntilSettled(page, api);
      }
      const fileName = formatFileName({ name: scenario.name, size, theme, options });
      picturePaths.push(path.join(outputDirectory, fileName));
      await page.screenshot({ path: picturePaths.at(-1) });
    }
    if (pageErrors.length > 0) throw new Error('uncaught exception in the page');
    return picturePaths;
  } catch (error) {
    await page.screenshot({ path: failurePath });
    throw new Error([error.message, ...pageErrors].join('\n'), { cause: error });
  } finally {
    await page.close();
  }
}

import { MINUTE_MS, SECOND_MS } from '../../utils/duration';
import { setUpStubPhone } from '../support/stubPhone';

const rig = setUpStubPhone();

const getWatchCount = () => rig.phone.location.getWatchCount();

async function readCode(code = rig.getCode()) {
  rig.flow.handleCode(code);
  await rig.waitUntilIdle();
}

async function startWaitingForFix() {
  rig.phone.location.setPosition(null);
  await rig.openScan();
  await readCode();
}

test('no watch runs before Scan opens', () => {
  expect(getWatchCount()).toBe(0);
});

test('the watch starts beside the camera', async () => {
  await rig.openScan();

  expect(getWatchCount()).toBe(1);
});

test('no watch starts before the permission is granted', async () => {
  rig.phone.location.setPermission('undetermined');

  await rig.openScan();

  expect(getWatchCount()).toBe(0);
});

test('the watch has stopped when the screen-lock prompt opens', async () => {
  rig.phone.screenLock.setResult('hold');
  await rig.openScan();

  await readCode();

  expect(rig.phone.screenLock.prompts).toHaveLength(1);
  expect(getWatchCount()).toBe(0);
});

test('the watch stops after 30 s without a code, and the next decode restarts it', async () => {
  await rig.openScan();

  await rig.advanceTime(30 * SECOND_MS);
  expect(getWatchCount()).toBe(0);
  await readCode();
  expect(rig.getScanState().step).toBe('saved');
});

test.each([
  ['a saved record', () => rig.scan()],
  ['a malformed code', () => rig.scan('text')],
  ['a duplicate', () => rig.scan().then(() => rig.scan())],
  [
    'a fix outside the area',
    () => {
      rig.phone.location.setPosition({ lat: 0, lng: 0 });
      return rig.scan();
    },
  ],
  ['no fix', () => startWaitingForFix().then(() => rig.advanceTime(10 * SECOND_MS))],
  [
    'an error of the watch',
    () => startWaitingForFix().then(() => rig.phone.location.failWatches(new Error('no provider'))),
  ],
  ['leaving while scanning', () => rig.openScan().then(() => rig.flow.close())],
  ['leaving while waiting for a fix', () => startWaitingForFix().then(() => rig.flow.close())],
  [
    'leaving while the prerequisites are checked',
    async () => {
      await rig.openScan();
      rig.flow.restart();
      rig.flow.close();
    },
  ],
  [
    'leaving while a permission prompt is open',
    async () => {
      rig.phone.location.setPermission('undetermined');
      await rig.openScan();
      rig.flow.requestPermissions();
      rig.flow.close();
    },
  ],
])('no watch is left after %s', async (_, reachExit) => {
  await reachExit();
  await rig.waitUntilIdle();

  expect(getWatchCount()).toBe(0);
});

describe.each([
  ['scanning', () => rig.openScan()],
  ['waiting for a fix', startWaitingForFix],
])('going to the background while %s', (_, reachStep) => {
  beforeEach(async () => {
    await reachStep();
    rig.phone.appState.setState('background');
    rig.phone.location.setPosition(rig.server.site);
  });

  test('reads no location for the next 10 minutes', async () => {
    const fixCount = rig.phone.location.getFixCount();

    await rig.advanceTime(10 * MINUTE_MS);

    expect(getWatchCount()).toBe(0);
    expect(rig.phone.location.getFixCount()).toBe(fixCount);
  });

  test('leads back to the camera on return', async () => {
    rig.phone.appState.setState('active');
    await rig.waitUntilIdle();

    expect(rig.getScanState()).toMatchObject({ step: 'scanning', locationStatus: 'ready' });
  });
});

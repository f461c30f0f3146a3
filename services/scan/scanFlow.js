import { createStore } from 'zustand/vanilla';

import { SECOND_MS } from '../../utils/duration.js';
import { createPositionTracker } from './positionTracker.js';
import {
  findMissingPrerequisite,
  isPrerequisite,
  requestScanPermissions,
} from './prerequisites.js';
import { watchResult } from './resultWatcher.js';
import { checkPosition, readCode, saveRecord, ScanError } from './scanRecord.js';

const IDLE_WATCH_TIMEOUT_MS = 30 * SECOND_MS;
const ATTEMPT_TIMEOUT_MS = 90 * SECOND_MS;
const SCREEN_LOCK_FAILURES = {
  cancelled: 'lockCancelled',
  locked_out: 'lockedOut',
  not_configured: 'noScreenLock',
  failed: 'lockFailed',
};
const EMPTY_OUTCOME = { failure: null, record: null, isSending: false, feedback: null };

/**
 * One visit to the Scan screen, from `open()` to `close()`. The `step` of `store` moves through
 *
 *   checking → scanning → locating → confirming → saving → saved
 *
 * and can end in `blocked` (the phone lacks a prerequisite) or `failed` (this attempt saved nothing).
 * `getPromptOptions()` supplies the texts of the screen-lock prompt.
 */
export function createScanFlow(runtime, { getPromptOptions }) {
  const { adapters, clock, sites, deviceKeys } = runtime;
  const store = createStore(() => ({ step: 'checking', locationStatus: 'idle', ...EMPTY_OUTCOME }));
  const tracker = createPositionTracker({
    location: adapters.location,
    clock,
    onStatusChange: (locationStatus) => store.setState({ locationStatus }),
  });
  // Async work carries the run in which it started, and stops as soon as another has begun.
  let currentRun = null;
  let timerId;
  let stopWatchingResult;
  let unsubscribeFromAppState;

  function startTimer(callback, delayMs) {
    clock.clearTimeout(timerId);
    timerId = clock.setTimeout(callback, delayMs);
  }

  function endRun() {
    currentRun = null;
    clock.clearTimeout(timerId);
    stopWatchingResult?.();
    tracker.stop();
  }

  function failAttempt(failure) {
    endRun();
    store.setState({
      step: isPrerequisite(failure) ? 'blocked' : 'failed',
      failure,
      feedback: 'error',
    });
  }

  async function runGuarded(task) {
    const run = {};
    currentRun = run;
    try {
      await task(() => run === currentRun);
    } catch (error) {
      if (run === currentRun) failAttempt(error.failure ?? { code: 'unexpected' });
    }
  }

  function reset() {
    endRun();
    // A blocked screen stays as it is until the next check has a result, or it would flash.
    if (store.getState().step !== 'blocked') store.setState({ step: 'checking', ...EMPTY_OUTCOME });
  }

  /** Checks the prerequisites and starts the camera and the location watch. */
  async function restart() {
    reset();
    if (!unsubscribeFromAppState || adapters.appState.getState() === 'background') return;
    await runGuarded(async (isCurrent) => {
      const failure = await findMissingPrerequisite(adapters);
      if (!isCurrent()) return;
      store.setState({ step: failure ? 'blocked' : 'scanning', ...EMPTY_OUTCOME, failure });
      if (failure) return;
      tracker.start();
      startTimer(tracker.stop, IDLE_WATCH_TIMEOUT_MS);
      deviceKeys.warmUp();
    });
  }

  async function confirmWithScreenLock(scanTime) {
    const result = await adapters.screenLock.authenticate(getPromptOptions());
    if (result !== 'passed') {
      throw new ScanError({ code: SCREEN_LOCK_FAILURES[result] ?? 'lockFailed' });
    }
    // The attempt's timer does not run while the prompt keeps the app in the background.
    if (clock.now() - scanTime > ATTEMPT_TIMEOUT_MS)
      throw new ScanError({ code: 'attemptExpired' });
  }

  async function runAttempt(text, isCurrent) {
    const scan = readCode(runtime, text);
    store.setState({ step: 'locating' });
    startTimer(() => failAttempt({ code: 'attemptExpired' }), ATTEMPT_TIMEOUT_MS);

    const [fix, site] = await Promise.all([
      tracker.waitForFix(),
      sites.findSite(scan.payload.siteId),
    ]);
    if (!isCurrent()) return;
    tracker.stop();
    if (!fix) throw new ScanError((await findMissingPrerequisite(adapters)) ?? { code: 'noFix' });
    const position = checkPosition(fix, site);

    store.setState({ step: 'confirming' });
    await confirmWithScreenLock(scan.scanTime);
    if (!isCurrent()) return;

    // From here the scan is confirmed: it is saved even if the user leaves the screen.
    clock.clearTimeout(timerId);
    store.setState({ step: 'saving' });
    const recordId = await saveRecord(runtime, { ...scan, position, site });
    if (!isCurrent()) return;
    stopWatchingResult = watchResult(runtime, recordId, (result) =>
      store.setState({ step: 'saved', ...result }),
    );
  }

  // The screen-lock prompt can itself move the app to the background, so `confirming` goes on.
  function handleAppStateChange(appState) {
    const { step } = store.getState();
    const isWatching = step === 'scanning' || step === 'locating';
    const isWaiting = step === 'checking' || step === 'blocked';
    if (appState === 'background' && (isWatching || isWaiting)) reset();
    if (appState === 'active' && isWaiting) restart();
  }

  return {
    store,
    restart,

    open() {
      unsubscribeFromAppState = adapters.appState.subscribe(handleAppStateChange);
      sites.refresh();
      return restart();
    },

    close() {
      unsubscribeFromAppState?.();
      unsubscribeFromAppState = undefined;
      reset();
    },

    /** The camera reports a code many times a second; the step changes before this returns. */
    async handleCode(text) {
      if (store.getState().step !== 'scanning') return;
      await runGuarded((isCurrent) => runAttempt(text, isCurrent));
    },

    async requestPermissions() {
      await requestScanPermissions(adapters).catch(() => {});
      await restart();
    },
  };
}

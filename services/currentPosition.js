import { createPositionTracker } from './scan/positionTracker.js';

async function findLocationProblem(location) {
  if (!(await location.hasServicesEnabled())) return 'servicesOff';
  const { status, isPrecise } = await location.requestPermission();
  if (status !== 'granted') return 'denied';
  return isPrecise ? null : 'approximate';
}

/**
 * Resolves to `{ fix }`, or to `{ problem }` with `servicesOff`, `denied`, `approximate` or `noFix`.
 * The location watch ends on `signal` and when the app goes to the background.
 */
export async function readCurrentPosition({ adapters: { location, appState }, clock }, signal) {
  const problem = await findLocationProblem(location);
  if (problem) return { problem };
  if (signal.aborted) return { problem: 'noFix' };

  const tracker = createPositionTracker({ location, clock, onStatusChange: () => {} });
  const unsubscribe = appState.subscribe(() => {
    if (appState.getState() === 'background') tracker.stop();
  });
  signal.addEventListener('abort', tracker.stop);
  const fix = await tracker.waitForFix();
  tracker.stop();
  unsubscribe();
  return fix ? { fix } : { problem: 'noFix' };
}

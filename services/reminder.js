import { coalesceCalls } from '../utils/coalesce.js';
import { HOUR_MS } from '../utils/duration.js';
import { findOpenShift } from '../utils/recordDays.js';
import { getScanTime } from '../utils/timesheet.js';
import { getRecentDays } from './ownRecords.js';

export const REMINDER_ID = 'clockedInReminder';

function getDueTime(stores, now) {
  const { reminderHours } = stores.preferences.getState();
  if (!reminderHours || !stores.session.getState().canScan) return null;
  const openShift = findOpenShift(getRecentDays(stores, now));
  return openShift ? getScanTime(openShift.entry) + reminderHours * HOUR_MS : null;
}

/**
 * Keeps one local notification scheduled for as long as the user is clocked in.
 * Returns a function that stops following the stores; the notification outlives the app.
 */
export function startReminder({ stores, clock, notifications, appState, translate }) {
  let appliedKey;

  const updateReminder = coalesceCalls(async () => {
    const dueTime = getDueTime(stores, clock.now());
    const { reminderHours } = stores.preferences.getState();
    const title = translate('notifications:reminder.title');
    const key = dueTime && `${dueTime} ${title}`;
    if (key === appliedKey) return;
    try {
      await notifications.cancel(REMINDER_ID);
      if (dueTime > clock.now()) {
        await notifications.schedule({
          id: REMINDER_ID,
          title,
          body: translate('notifications:reminder.body', { count: reminderHours }),
          delayMs: dueTime - clock.now(),
        });
      }
      appliedKey = key;
    } catch {
      appliedKey = undefined;
    }
  });

  // `appState` is a source because the phone's language can change while the app is inactive.
  const sources = [stores.session, stores.preferences, stores.history, stores.queue, appState];
  const subscriptions = sources.map((source) => source.subscribe(updateReminder));
  updateReminder();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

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
export function startReminder({ stores, clock, notifications, translate }) {
  let appliedKey;

  const updateReminder = coalesceCalls(async () => {
    const dueTime = getDueTime(stores, clock.now());
    const { reminderHours, language } = stores.preferences.getState();
    const key = dueTime && `${dueTime} ${language}`;
    if (key === appliedKey) return;
    try {
      await notifications.cancel(REMINDER_ID);
      if (dueTime > clock.now()) {
        await notifications.schedule({
          id: REMINDER_ID,
          title: translate('notifications:reminder.title'),
          body: translate('notifications:reminder.body', { count: reminderHours }),
          delayMs: dueTime - clock.now(),
        });
      }
      appliedKey = key;
    } catch {
      appliedKey = undefined;
    }
  });

  const subscriptions = [stores.session, stores.preferences, stores.history, stores.queue].map(
    (store) => store.subscribe(updateReminder),
  );
  updateReminder();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

import { REMINDER_ID } from '../../services/reminder';
import { HOUR_MS } from '../../utils/duration';
import { setUpStubPhone } from '../support/stubPhone';

const rig = setUpStubPhone();

const getReminder = () => rig.phone.notifications.scheduled.get(REMINDER_ID);

async function setReminderHours(reminderHours) {
  await rig.runtime.preferences.update({ reminderHours });
  await rig.waitUntilIdle();
}

test('none is scheduled by default', async () => {
  await rig.scan();

  expect(getReminder()).toBeUndefined();
});

describe('after an offline entry with a reminder at 9 hours', () => {
  beforeEach(async () => {
    await setReminderHours(9);
    await rig.setOnline(false);
    await rig.scan();
    await rig.advanceTime(2 * HOUR_MS);
  });

  test('it is due 9 hours after the entry', () => {
    expect(getReminder().delayMs).toBe(9 * HOUR_MS);
  });

  test('a new choice counts from the entry', async () => {
    await setReminderHours(10);

    expect(getReminder().delayMs).toBe(8 * HOUR_MS);
  });

  test('the exit cancels it', async () => {
    await rig.scan();

    expect(getReminder()).toBeUndefined();
  });

  test('switching it off cancels it', async () => {
    await setReminderHours(null);

    expect(getReminder()).toBeUndefined();
  });

  test('signing out cancels it', async () => {
    await rig.setOnline(true);
    await rig.runtime.session.signOut();
    await rig.waitUntilIdle();

    expect(getReminder()).toBeUndefined();
  });
});

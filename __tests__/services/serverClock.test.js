import { createManualClock, createStorage } from '../../dev/standIns';
import { createServerClock } from '../../services/serverClock';
import { HOUR_MS } from '../../utils/duration';

const PHONE_TIME = Date.parse('2027-01-13T08:00:00Z');

function createClocks() {
  const phoneClock = createManualClock(PHONE_TIME);
  return { phoneClock, clock: createServerClock({ clock: phoneClock, storage: createStorage() }) };
}

test("corrects a slow phone to within the request's round trip", () => {
  const { clock } = createClocks();

  clock.synchronise({
    serverTimeMs: PHONE_TIME + 20_000,
    sentAtMs: PHONE_TIME - 100,
    receivedAtMs: PHONE_TIME,
  });

  expect(clock.now()).toBe(PHONE_TIME + 20_000);
});

test('keeps a correct offset when a response is received after a long suspension', () => {
  const { clock } = createClocks();

  clock.synchronise({
    serverTimeMs: PHONE_TIME - HOUR_MS + 50,
    sentAtMs: PHONE_TIME - HOUR_MS,
    receivedAtMs: PHONE_TIME,
  });

  expect(clock.now()).toBe(PHONE_TIME);
});

test('a response ends a rollback', () => {
  const { clock, phoneClock } = createClocks();
  phoneClock.setTime(PHONE_TIME + HOUR_MS);
  clock.now();
  phoneClock.setTime(PHONE_TIME);
  expect(clock.hasRolledBack()).toBe(true);

  clock.synchronise({ serverTimeMs: PHONE_TIME, sentAtMs: PHONE_TIME, receivedAtMs: PHONE_TIME });

  expect(clock.hasRolledBack()).toBe(false);
});

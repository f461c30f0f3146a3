import { createManualClock } from '../../dev/standIns';

test('runs timers in order, each at its own time', async () => {
  const clock = createManualClock(1000);
  const times = [];
  [300, 100, 501].forEach((delayMs) => clock.setTimeout(() => times.push(clock.now()), delayMs));

  await clock.advance(500);

  expect([...times, clock.now()]).toEqual([1100, 1300, 1500]);
});

test('runs a timer that another timer sets after an await', async () => {
  const clock = createManualClock(0);
  const callback = jest.fn();
  clock.setTimeout(() => Promise.resolve().then(() => clock.setTimeout(callback, 100)), 100);

  await clock.advance(200);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('setting the time leaves the delay of a timer unchanged', async () => {
  const clock = createManualClock(0);
  const callback = jest.fn();
  clock.setTimeout(callback, 100);

  clock.setTime(60_000);
  await clock.advance(99);

  expect(callback).not.toHaveBeenCalled();
});

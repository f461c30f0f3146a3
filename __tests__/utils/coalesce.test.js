import { coalesceCalls } from '../../utils/coalesce';

test('calls of the same tick share one run', async () => {
  const task = jest.fn();
  const requestRun = coalesceCalls(task);

  await Promise.all([requestRun(), requestRun()]);

  expect(task).toHaveBeenCalledTimes(1);
});

test('calls during a run cause one more run', async () => {
  const task = jest.fn().mockImplementationOnce(() => {
    requestRun();
    requestRun();
  });
  const requestRun = coalesceCalls(task);

  await requestRun();

  expect(task).toHaveBeenCalledTimes(2);
});

test('a failed run does not block the next', async () => {
  const requestRun = coalesceCalls(jest.fn().mockRejectedValueOnce(new Error('failed')));

  await expect(requestRun()).rejects.toThrow('failed');

  await expect(requestRun()).resolves.toBeUndefined();
});

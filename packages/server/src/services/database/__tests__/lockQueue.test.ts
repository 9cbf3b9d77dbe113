import { setImmediate } from 'node:timers/promises';

import { expect, onTestFinished, test, vi } from 'vitest';

import { runInQueues } from '../lockQueue';

/** Occupies `lockKeys` until the returned function is called. */
function acquireKeys(lockKeys) {
  return new Promise(resolve =>
    runInQueues(
      lockKeys,
      () => new Promise(releaseKeys => resolve(releaseKeys))
    )
  );
}

test('an operation waits for an earlier one that shares a key', async () => {
  const releaseKeys = await acquireKeys(['firstUser', 'fleet']);
  const operation = vi.fn(async () => 'done');
  const result = runInQueues(['secondUser', 'fleet'], operation);
  await setImmediate();
  expect(operation).not.toHaveBeenCalled();
  releaseKeys();
  expect(await result).toBe('done');
});

test('an operation with another key does not wait', async () => {
  onTestFinished(await acquireKeys(['fleet']));
  expect(await runInQueues(['otherFleet'], async () => 'done')).toBe('done');
});

test('a failed operation does not fail the next one', async () => {
  const results = await Promise.allSettled([
    runInQueues(['fleet'], () => Promise.reject(new Error('Failed.'))),
    runInQueues(['fleet'], async () => 'done'),
  ]);
  expect(results).toMatchObject([{ status: 'rejected' }, { value: 'done' }]);
});

test('an operation that has waited over 60 s is rejected', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => vi.useRealTimers());
  const releaseKeys = await acquireKeys(['fleet']);
  const result = runInQueues(['fleet'], async () => 'done');
  vi.advanceTimersByTime(61_000);
  releaseKeys();
  await expect(result).rejects.toMatchObject({ code: 'databaseUnavailable' });
});

// Queues the operations of this process that need the same database lock. If
// they waited in PostgreSQL, each would hold a connection, and one busy fleet
// could exhaust the pool.
import { ApiError } from '../ApiError';

/** Clients and common proxies have abandoned a request by then. */
const QUEUE_TIMEOUT_MS = 60_000;

/** Each promise resolves when the last operation queued for its key has ended. */
const queueTailsByKey = new Map<string, Promise<unknown>>();

async function runInQueue<Result>(
  lockKey: string,
  operation: () => Promise<Result>
): Promise<Result> {
  const deadlineMs = performance.now() + QUEUE_TIMEOUT_MS;
  const result = Promise.resolve(queueTailsByKey.get(lockKey)).then(() => {
    if (performance.now() > deadlineMs) {
      throw new ApiError(
        'databaseUnavailable',
        'The server is busy. Try again in a moment.'
      );
    }
    return operation();
  });
  const tail = Promise.allSettled([result]);
  queueTailsByKey.set(lockKey, tail);
  await tail;
  if (queueTailsByKey.get(lockKey) === tail) {
    queueTailsByKey.delete(lockKey);
  }
  return result;
}

/** Runs `operation` after the earlier ones that share any of `lockKeys`. */
export function runInQueues<Result>(
  lockKeys: string[],
  operation: () => Promise<Result>
): Promise<Result> {
  return lockKeys.length === 0
    ? operation()
    : runInQueue(lockKeys[0], () => runInQueues(lockKeys.slice(1), operation));
}

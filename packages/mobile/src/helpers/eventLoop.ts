// Lets long-running work share the JavaScript thread.

/** React Native's types omit it. It is undefined in Node, which runs the tools. */
declare const requestIdleCallback:
  ((callback: () => void, options: { timeout: number }) => unknown) | undefined;

/** Keeps rendering from starving the work in a browser. React Native ignores it. */
const IDLE_TIMEOUT_MS = 16;

/**
 * Resolves after pending events have been handled, also in the background. In
 * React Native, setImmediate is a microtask and setTimeout waits for a display
 * frame, while an idle callback is a task of the runtime's own scheduler.
 */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => {
    if (typeof requestIdleCallback === 'function') {
      requestIdleCallback(() => resolve(), { timeout: IDLE_TIMEOUT_MS });
    } else {
      setTimeout(resolve, 0);
    }
  });
}

/** Works like Array.flatMap, but yields before each `itemsPerTask` items. */
export async function flatMapInTasks<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Result | Result[],
  itemsPerTask: number = 250
): Promise<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += itemsPerTask) {
    await yieldToEventLoop();
    results.push(...items.slice(start, start + itemsPerTask).flatMap(mapItem));
  }
  return results;
}

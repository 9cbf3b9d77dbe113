// Lets long-running work share the JavaScript thread.

/** React Native's types omit it. It is undefined in Node, which runs the tools. */
declare const requestIdleCallback:
  ((callback: () => void, options: { timeout: number }) => unknown) | undefined;

/** Without a timeout, continuous rendering could starve the work. */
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

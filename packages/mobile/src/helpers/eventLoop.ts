// Lets long-running work share the JavaScript thread.

/** Uses a timer, because React Native's setImmediate is a microtask. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

// A TurboModule event emitter whose events the test emits.

export function createMockEvent() {
  const listeners = new Set();
  function addListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  }
  return Object.assign(addListener, {
    emit: event => listeners.forEach(listener => listener(event)),
  });
}

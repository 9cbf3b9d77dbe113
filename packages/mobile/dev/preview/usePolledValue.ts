// Reads simulation state that has no change event.
import { useEffect, useReducer } from 'react';

const POLL_INTERVAL_MS = 250;

export function usePolledValue<Value>(readValue: () => Value): Value {
  const [, requestRender] = useReducer(count => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(requestRender, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return readValue();
}

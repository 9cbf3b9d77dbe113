// Wall time, uptime and a ticker that runs with the screen off.
import type { Clock } from '../Clock';
import NativeDevice from './specs/NativeDevice';
import NativeTicker from './specs/NativeTickerAndroid';

export function createClock(): Clock {
  let lastTickerId = 0;
  return {
    getTimeMs: () => Date.now(),
    getUptimeMs: () => NativeDevice.getUptimeMs(),
    startTicker(intervalMs, onTick) {
      const ticker = NativeTicker;
      if (!ticker) {
        // iOS timers, unlike Android's, do not depend on display frames.
        const timer = setInterval(onTick, intervalMs);
        return () => clearInterval(timer);
      }
      const tickerId = ++lastTickerId;
      const subscription = ticker.onTick(event => {
        if (event.tickerId === tickerId) {
          onTick();
        }
      });
      ticker.startTicker(tickerId, intervalMs);
      return () => {
        ticker.stopTicker(tickerId);
        subscription.remove();
      };
    },
  };
}

// A clock that moves only when advanced. It stops at each tick until the app
// is idle, so a high time rate neither skips samples nor outruns the writes.
import {
  getDaylightPeriod,
  type Coordinate,
  type DaylightPeriod,
} from '@wavetrail/shared';
import { least } from 'd3-array';
import type { StoreApi } from 'zustand/vanilla';

import { createSerialQueue } from '../../src/helpers/serialQueue';
import type { Clock } from '../../src/platform/Clock';
import type { KeyValueStore } from '../../src/platform/Storage';
import type { Unsubscribe } from '../../src/platform/Unsubscribe';
import { createPersistedStore } from '../../src/stores/createPersistedStore';

const INITIAL_UPTIME_MS = 3_600_000;
const DAYLIGHT_SEARCH_STEP_MS = 3_600_000;

interface Ticker {
  intervalMs: number;
  dueUptimeMs: number;
  onTick(): void;
}

export class SimulatedClock implements Clock {
  private readonly enqueueTask = createSerialQueue();
  private readonly tickers = new Set<Ticker>();
  private readonly timeStore: StoreApi<{ timeMs: number }>;
  private uptimeMs = INITIAL_UPTIME_MS;

  /** Starts at the real time, or at the time in `storage` if that is later. */
  constructor(
    storage: KeyValueStore,
    private readonly waitUntilIdle: () => Promise<void>
  ) {
    this.timeStore = createPersistedStore(storage, 'simulatedClock', {
      timeMs: 0,
    });
    this.timeStore.setState({ timeMs: Math.max(this.getTimeMs(), Date.now()) });
  }

  getTimeMs(): number {
    return this.timeStore.getState().timeMs;
  }

  getUptimeMs(): number {
    return this.uptimeMs;
  }

  startTicker(intervalMs: number, onTick: () => void): Unsubscribe {
    const dueUptimeMs = this.uptimeMs + intervalMs;
    const ticker = { intervalMs, dueUptimeMs, onTick };
    this.tickers.add(ticker);
    return () => this.tickers.delete(ticker);
  }

  /** Runs every tick that falls within `durationMs`, in order. */
  advanceTime(durationMs: number): Promise<void> {
    return this.enqueueTask(async () => {
      const endUptimeMs = this.uptimeMs + durationMs;
      while (true) {
        await this.waitUntilIdle();
        const ticker = least(this.tickers, ({ dueUptimeMs }) => dueUptimeMs);
        if (!ticker || ticker.dueUptimeMs > endUptimeMs) {
          break;
        }
        this.setUptime(ticker.dueUptimeMs);
        ticker.dueUptimeMs += ticker.intervalMs;
        ticker.onTick();
      }
      this.setUptime(endUptimeMs);
    });
  }

  /**
   * Sets the time forward, if needed, so that `period` holds at `coordinate`
   * for the next `durationMs`. As on a phone, the uptime is unaffected.
   */
  skipToDaylightPeriod(
    period: DaylightPeriod,
    coordinate: Coordinate,
    durationMs: number
  ): void {
    let timeMs = this.getTimeMs();
    while (
      getDaylightPeriod(timeMs, coordinate) !== period ||
      getDaylightPeriod(timeMs + durationMs, coordinate) !== period
    ) {
      timeMs += DAYLIGHT_SEARCH_STEP_MS;
    }
    this.timeStore.setState({ timeMs });
  }

  private setUptime(uptimeMs: number): void {
    const timeMs = this.getTimeMs() + uptimeMs - this.uptimeMs;
    this.uptimeMs = uptimeMs;
    this.timeStore.setState({ timeMs });
  }
}

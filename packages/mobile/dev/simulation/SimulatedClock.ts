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
  /** The time until the next tick. */
  delayMs: number;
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
    const ticker = { intervalMs, delayMs: intervalMs, onTick };
    this.tickers.add(ticker);
    return () => this.tickers.delete(ticker);
  }

  /** Runs every tick that falls within `durationMs`, oldest ticker first. */
  advanceTime(durationMs: number): Promise<void> {
    return this.enqueueTask(async () => {
      let remainingMs = durationMs;
      while (true) {
        await this.waitUntilIdle();
        const ticker = least(this.tickers, ({ delayMs }) => delayMs);
        if (!ticker || ticker.delayMs > remainingMs) {
          return this.elapseTime(remainingMs);
        }
        remainingMs -= ticker.delayMs;
        this.elapseTime(ticker.delayMs);
        ticker.delayMs = ticker.intervalMs;
        ticker.onTick();
      }
    });
  }

  /**
   * Skips forward, if needed, so that `period` holds at `coordinate` for the
   * next `durationMs`. No ticks run, as if the phone had been suspended.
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
    this.addTime(timeMs - this.getTimeMs());
  }

  private elapseTime(durationMs: number): void {
    this.addTime(durationMs);
    for (const ticker of this.tickers) {
      ticker.delayMs -= durationMs;
    }
  }

  private addTime(durationMs: number): void {
    this.uptimeMs += durationMs;
    this.timeStore.setState({ timeMs: this.getTimeMs() + durationMs });
  }
}

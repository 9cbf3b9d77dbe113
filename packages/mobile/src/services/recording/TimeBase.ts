// Epoch times that advance with the monotonic clock, so that setting the system
// clock cannot reorder a survey's readings or change its duration.
import type { Clock } from '../../platform/Clock';

export class TimeBase {
  private offsetMs = 0;

  constructor(private readonly clock: Clock) {
    this.adoptSystemTime();
  }

  adoptSystemTime(): void {
    this.offsetMs = this.clock.getTimeMs() - this.clock.getUptimeMs();
  }

  getTimeMs(): number {
    return this.convertToTimeMs(this.clock.getUptimeMs());
  }

  convertToTimeMs(uptimeMs: number): number {
    return Math.round(uptimeMs + this.offsetMs);
  }

  convertToUptimeMs(timeMs: number): number {
    return timeMs - this.offsetMs;
  }
}

// Computes the noise levels of a sound survey. Each reading weighs as much as
// the time that it covers, since the first and last can be far shorter.
import {
  hasUsableValue,
  type RoutePoint,
  type SeriesReducer,
} from '../../models/series';
import { ValueStatistics } from '../ValueStatistics';
import { convertToDecibels } from './soundLevel';

const EXCEEDANCE_PERCENTS = [90, 50, 10];

export interface NoiseLevels {
  /** Leq: the steady level with the same energy. */
  equivalentLevelDb: number;
  /** L90, L50 and L10: the levels exceeded for `percent` of the time. */
  exceededLevels: { percent: number; levelDb: number }[];
}

export interface SoundSummary {
  /** Null without a usable value. */
  noiseLevels: NoiseLevels | null;
}

export class EquivalentLevelReducer implements SeriesReducer<number | null> {
  private energy = 0;
  private durationMs = 0;

  addPoint(point: RoutePoint): void {
    if (hasUsableValue(point)) {
      this.energy += 10 ** (point.value / 10) * point.durationMs;
      this.durationMs += point.durationMs;
    }
  }

  getResult(): number | null {
    return this.durationMs > 0
      ? convertToDecibels(this.energy / this.durationMs)
      : null;
  }
}

export class SoundSummarizer implements SeriesReducer<SoundSummary> {
  private readonly equivalentLevel = new EquivalentLevelReducer();
  private readonly statistics = new ValueStatistics();

  addPoint(point: RoutePoint): void {
    this.equivalentLevel.addPoint(point);
    this.statistics.addPoint(point, point.durationMs);
  }

  getResult(): SoundSummary {
    const equivalentLevelDb = this.equivalentLevel.getResult();
    if (equivalentLevelDb === null) {
      return { noiseLevels: null };
    }
    const exceededLevels = EXCEEDANCE_PERCENTS.map(percent => ({
      percent,
      levelDb: this.statistics.getWeightedQuantile(1 - percent / 100),
    }));
    return { noiseLevels: { equivalentLevelDb, exceededLevels } };
  }
}

// Computes the equivalent continuous level of a sound survey.
import {
  hasUsableValue,
  type RoutePoint,
  type SeriesReducer,
} from '../../models/series';
import { convertToDecibels } from './soundLevel';

export interface SoundSummary {
  /** Leq: the steady level with the same energy. Null without a usable value. */
  equivalentLevelDb: number | null;
}

export class SoundSummarizer implements SeriesReducer<SoundSummary> {
  private meanSquareSum = 0;
  private valueCount = 0;

  addPoint(point: RoutePoint): void {
    if (hasUsableValue(point)) {
      this.meanSquareSum += 10 ** (point.value / 10);
      this.valueCount += 1;
    }
  }

  getResult(): SoundSummary {
    return {
      equivalentLevelDb:
        this.valueCount > 0
          ? convertToDecibels(this.meanSquareSum / this.valueCount)
          : null,
    };
  }
}

// Summarises the light along a route. If any reading was taken after dark, the
// readings in daylight are left out.
import type { DaylightPeriod } from '@wavetrail/shared';

import type { RoutePoint, SeriesReducer } from '../../models/series';
import { ValueStatistics } from '../ValueStatistics';
import { summarizeIlluminance, type IlluminanceSummary } from './illuminance';

export interface RouteLight {
  /** Weighted by distance, or equally if the phone never moved. */
  illuminance: IlluminanceSummary;
  distanceM: number;
  readingCount: number;
}

export interface LightSummary {
  /** Null without a usable reading. */
  routeLight: RouteLight | null;
}

/** Summarises the readings of one daylight period. */
class PeriodSummarizer implements SeriesReducer<RouteLight | null> {
  readingCount = 0;
  private distanceM = 0;
  private readonly unweighted = new ValueStatistics();
  private readonly weighted = new ValueStatistics();

  addPoint(point: RoutePoint): void {
    this.readingCount += 1;
    this.distanceM += point.distanceM;
    this.unweighted.addPoint(point);
    this.weighted.addPoint(point, point.distanceM);
  }

  getResult(): RouteLight | null {
    const { weighted, unweighted, distanceM, readingCount } = this;
    const illuminance = summarizeIlluminance(
      weighted.totalWeight > 0 ? weighted : unweighted
    );
    return illuminance && { illuminance, distanceM, readingCount };
  }
}

export class LightSummarizer implements SeriesReducer<LightSummary> {
  private readonly summarizers: Record<DaylightPeriod, PeriodSummarizer> = {
    daylight: new PeriodSummarizer(),
    afterDark: new PeriodSummarizer(),
  };

  addPoint(point: RoutePoint): void {
    this.summarizers[point.daylightPeriod ?? 'daylight'].addPoint(point);
  }

  getResult(): LightSummary {
    const { daylight, afterDark } = this.summarizers;
    const summarizer = afterDark.readingCount > 0 ? afterDark : daylight;
    return { routeLight: summarizer.getResult() };
  }
}

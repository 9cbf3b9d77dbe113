// The network types and serving cells that a cellular report describes.
import type { Metric } from '@wavetrail/shared';

import { createSignalSample } from '../../../models/series';
import { getPrimaryMetricOfSurvey } from '../../../models/survey';
import {
  CellularSummarizer,
  type CellularSummary,
} from '../../../signals/cellular/CellularSummarizer';
import type { SimReport } from '../survey/SimReport';

/** Describes the route, or the point measurements if there is no route. */
export interface NetworkSummary extends CellularSummary {
  /** The metric of the sums in `servingCells`. */
  metric: Metric;
  sampleNoun: 'readings' | 'spots';
  sampleCount: number;
}

export function summarizeNetwork({
  survey,
  analysis,
  points,
}: SimReport): NetworkSummary {
  const {
    metric,
    readingCount,
    networkTypeShares = [],
    servingCells = [],
    handovers = [],
  } = analysis;
  if (readingCount > 0) {
    return {
      networkTypeShares,
      servingCells,
      handovers,
      metric,
      sampleNoun: 'readings',
      sampleCount: readingCount,
    };
  }
  const summarizer = new CellularSummarizer();
  for (const { measurement, ratedValue } of points) {
    summarizer.addPoint({
      ...createSignalSample(measurement),
      ...ratedValue,
      isHandover: false,
    });
  }
  return {
    ...summarizer.getResult(),
    metric: getPrimaryMetricOfSurvey(survey),
    sampleNoun: 'spots',
    sampleCount: points.length,
  };
}

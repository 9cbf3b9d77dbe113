// Summarises which cells served the phone during a survey.
import { sort } from 'd3-array';

import { hasUsableValue, type SurveyPoint } from '../models/series';

export interface ServingCellSummary extends Pick<
  SurveyPoint,
  'carrier' | 'networkType' | 'cellId' | 'pci'
> {
  key: string;
  firstServedAt: number;
  readingCount: number;
  /** Handovers into this cell. */
  handoverCount: number;
  /** Sum and number of the usable values. */
  sum: number;
  count: number;
}

/** Returns the cells with the most readings first. */
export function summarizeServingCells(
  points: SurveyPoint[]
): ServingCellSummary[] {
  const summariesByKey = new Map<string, ServingCellSummary>();
  for (const point of points.filter(({ hasNoSignal }) => !hasNoSignal)) {
    const { carrier, networkType, cellId, pci } = point;
    const key = `${carrier}/${networkType}/${cellId || `pci${pci}`}`;
    const summary = summariesByKey.get(key) ?? {
      key,
      carrier,
      networkType,
      cellId,
      pci,
      firstServedAt: point.t,
      readingCount: 0,
      handoverCount: 0,
      sum: 0,
      count: 0,
    };
    summary.readingCount += 1;
    summary.handoverCount += point.isHandover ? 1 : 0;
    if (hasUsableValue(point)) {
      summary.sum += point.value;
      summary.count += 1;
    }
    summariesByKey.set(key, summary);
  }
  return sort(summariesByKey.values(), summary => -summary.readingCount);
}

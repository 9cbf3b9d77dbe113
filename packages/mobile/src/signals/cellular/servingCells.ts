// Summarises which cells served the phone during a survey.
import { sort } from 'd3-array';

import { hasUsableValue, type SurveyPoint } from '../../models/series';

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

function createSummary(point: SurveyPoint): ServingCellSummary {
  const { carrier, networkType, cellId, pci } = point;
  return {
    key: `${carrier}/${networkType}/${cellId || `pci${pci}`}`,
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
}

function hasSameIdentifiers(
  summary: ServingCellSummary,
  point: SurveyPoint
): boolean {
  return (
    summary.cellId === point.cellId &&
    summary.pci === point.pci &&
    summary.networkType === point.networkType &&
    summary.carrier === point.carrier
  );
}

/** Returns the cells with the most readings first. */
export function summarizeServingCells(
  points: SurveyPoint[]
): ServingCellSummary[] {
  const summariesByKey = new Map<string, ServingCellSummary>();
  let summary: ServingCellSummary | undefined;
  for (const point of points.filter(({ hasNoSignal }) => !hasNoSignal)) {
    // Most points share the previous one's cell, and building a key is slow.
    if (!summary || !hasSameIdentifiers(summary, point)) {
      const emptySummary = createSummary(point);
      summary = summariesByKey.get(emptySummary.key) ?? emptySummary;
      summariesByKey.set(summary.key, summary);
    }
    summary.readingCount += 1;
    summary.handoverCount += point.isHandover ? 1 : 0;
    if (hasUsableValue(point)) {
      summary.sum += point.value;
      summary.count += 1;
    }
  }
  return sort(summariesByKey.values(), ({ readingCount }) => -readingCount);
}

// Summarises which network types and cells served the phone during a survey.
import { getCarrierCode } from '@wavetrail/shared';
import { sort } from 'd3-array';

import {
  hasUsableValue,
  type RoutePoint,
  type SeriesReducer,
} from '../../models/series';
import { getClassShares, type ClassShare } from '../classShares';
import {
  getNetworkClass,
  READING_NETWORK_CLASSES,
  type ValueClass,
} from '../valueClasses';

export interface ServingCellSummary extends Pick<
  RoutePoint,
  'carrier' | 'mcc' | 'mnc' | 'networkType' | 'cellId' | 'pci'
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

export interface CellularSummary {
  networkTypeShares: ClassShare[];
  /** The cells with the most readings come first. */
  servingCells: ServingCellSummary[];
}

function createSummary(point: RoutePoint): ServingCellSummary {
  const { carrier, mcc, mnc, networkType, cellId, pci } = point;
  const network = getCarrierCode(point) || carrier.toLowerCase();
  return {
    key: `${network}/${networkType}/${cellId || `pci${pci}`}`,
    carrier,
    mcc,
    mnc,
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
  point: RoutePoint
): boolean {
  return (
    summary.cellId === point.cellId &&
    summary.pci === point.pci &&
    summary.networkType === point.networkType &&
    summary.carrier === point.carrier &&
    summary.mcc === point.mcc &&
    summary.mnc === point.mnc
  );
}

export class CellularSummarizer implements SeriesReducer<CellularSummary> {
  private readonly countsByNetworkClass = new Map<ValueClass, number>();
  private readonly summariesByKey = new Map<string, ServingCellSummary>();
  private lastSummary: ServingCellSummary | null = null;

  addPoint(point: RoutePoint): void {
    const networkClass = getNetworkClass(point);
    const count = this.countsByNetworkClass.get(networkClass) ?? 0;
    this.countsByNetworkClass.set(networkClass, count + 1);
    if (point.hasNoSignal) {
      return;
    }
    const summary = this.getCellSummary(point);
    summary.readingCount += 1;
    summary.handoverCount += point.isHandover ? 1 : 0;
    if (hasUsableValue(point)) {
      summary.sum += point.value;
      summary.count += 1;
    }
  }

  getResult(): CellularSummary {
    return {
      networkTypeShares: getClassShares(
        READING_NETWORK_CLASSES,
        [...this.countsByNetworkClass],
        ([networkClass]) => networkClass,
        ([, count]) => count
      ),
      servingCells: sort(
        this.summariesByKey.values(),
        ({ readingCount }) => -readingCount
      ),
    };
  }

  private getCellSummary(point: RoutePoint): ServingCellSummary {
    // Most points share the previous one's cell, and building a key is slow.
    if (!this.lastSummary || !hasSameIdentifiers(this.lastSummary, point)) {
      const emptySummary = createSummary(point);
      this.lastSummary =
        this.summariesByKey.get(emptySummary.key) ?? emptySummary;
      this.summariesByKey.set(emptySummary.key, this.lastSummary);
    }
    return this.lastSummary;
  }
}

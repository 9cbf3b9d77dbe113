// Summarises which network types and cells served the phone during a survey,
// and the handovers between them.
import { sort } from 'd3-array';

import {
  hasUsableValue,
  type RoutePoint,
  type SeriesReducer,
  type SignalSample,
} from '../../models/series';
import { getClassShares, type ClassShare } from '../classShares';
import {
  getNetworkClass,
  READING_NETWORK_CLASSES,
  type ValueClass,
} from '../valueClasses';
import { isHandover } from './handover';
import { createServingCellKeyGetter } from './servingCellKey';

/** A return to the previous cell within this time is a ping-pong. */
export const MAX_PING_PONG_SEC = 10;

export interface ServingCellSummary extends Pick<
  RoutePoint,
  | 'carrier'
  | 'mcc'
  | 'mnc'
  | 'networkType'
  | 'cellId'
  | 'pci'
  | 'arfcn'
  | 'bandHint'
> {
  key: string;
  firstServedAt: number;
  readingCount: number;
  /** Sum and number of the usable values. */
  sum: number;
  count: number;
}

/** A reading of a route, or a point measurement. */
type CellularPoint = SignalSample &
  Pick<RoutePoint, 'hasNoSignal' | 'isHandover'>;

export interface Handover {
  /** The time of the first reading on the new cell. */
  t: number;
  fromCell: ServingCellSummary;
  toCell: ServingCellSummary;
  /** The last value on `fromCell`, and the first one on `toCell`. */
  fromValue: number | null;
  toValue: number | null;
  isPingPong: boolean;
}

export interface CellularSummary {
  networkTypeShares: ClassShare[];
  /** The cells with the most readings come first. */
  servingCells: ServingCellSummary[];
  /** Oldest first. */
  handovers: Handover[];
}

function createSummary(key: string, point: SignalSample): ServingCellSummary {
  const { carrier, mcc, mnc, networkType, cellId, pci } = point;
  return {
    key,
    carrier,
    mcc,
    mnc,
    networkType,
    cellId,
    pci,
    arfcn: null,
    bandHint: null,
    firstServedAt: point.t,
    readingCount: 0,
    sum: 0,
    count: 0,
  };
}

export class CellularSummarizer implements SeriesReducer<CellularSummary> {
  private readonly countsByNetworkClass = new Map<ValueClass, number>();
  private readonly summariesByKey = new Map<string, ServingCellSummary>();
  private readonly handovers: Handover[] = [];
  private readonly getServingCellKey = createServingCellKeyGetter();
  private lastSummary: ServingCellSummary | null = null;
  private lastValue: number | null = null;

  addPoint(point: CellularPoint): void {
    const networkClass = getNetworkClass(point);
    const count = this.countsByNetworkClass.get(networkClass) ?? 0;
    this.countsByNetworkClass.set(networkClass, count + 1);
    if (point.hasNoSignal) {
      return;
    }
    const previousSummary = this.lastSummary;
    const summary = this.getCellSummary(point);
    if (point.isHandover && previousSummary) {
      this.addHandover(point, previousSummary, summary);
    }
    this.lastValue = point.value;
    // A modem can leave the channel out of a cell's first reports.
    summary.arfcn ??= point.arfcn;
    summary.bandHint ??= point.bandHint;
    summary.readingCount += 1;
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
      handovers: this.handovers,
    };
  }

  private addHandover(
    { t, value }: SignalSample,
    fromCell: ServingCellSummary,
    toCell: ServingCellSummary
  ): void {
    const previous = this.handovers.at(-1);
    this.handovers.push({
      t,
      fromCell,
      toCell,
      fromValue: this.lastValue,
      toValue: value,
      isPingPong:
        previous !== undefined &&
        t - previous.t <= MAX_PING_PONG_SEC * 1000 &&
        !isHandover(previous.fromCell, toCell),
    });
  }

  private getCellSummary(point: SignalSample): ServingCellSummary {
    const key = this.getServingCellKey(point);
    this.lastSummary =
      this.summariesByKey.get(key) ?? createSummary(key, point);
    this.summariesByKey.set(key, this.lastSummary);
    return this.lastSummary;
  }
}

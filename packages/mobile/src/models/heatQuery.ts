// What a heatmap layer is asked for.
import type {
  BoundingBox,
  DaylightPeriod,
  Metric,
  NetworkType,
} from '@wavetrail/shared';

export type RemoteHeatLayer = 'fleet' | 'community';
export type HeatLayer = 'personal' | RemoteHeatLayer;

/** A null filter matches everything. */
export interface HeatFilter {
  metric: Metric;
  carrier: string | null;
  networkType: NetworkType | null;
  /** Set for the `light` metric only. */
  daylightPeriod: DaylightPeriod | null;
  /**
   * The period, in epoch milliseconds with both ends. The fleet layer widens it
   * to whole UTC days, and the community layer has none.
   */
  startTimeMs: number | null;
  endTimeMs: number | null;
  /** Fleet layer only. A user id and a survey id together select one upload. */
  uploadedBy: string | null;
  surveyId: string | null;
}

/** Returns a filter that matches every reading of `metric`. */
export function createHeatFilter(metric: Metric): HeatFilter {
  return {
    metric,
    carrier: null,
    networkType: null,
    daylightPeriod: null,
    startTimeMs: null,
    endTimeMs: null,
    uploadedBy: null,
    surveyId: null,
  };
}

export interface HeatQuery extends HeatFilter {
  bounds: BoundingBox;
  maxZoomLevel: number;
  /** Raises MAX_HEAT_CELL_COUNT for cells that are not drawn. Personal layer only. */
  maxHeatCellCount?: number;
}

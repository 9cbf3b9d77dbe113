// Loads what the Map says about a heatmap that is already drawn: the carrier
// ranking and coverage holes in view, and the details of one heat cell.
import {
  GEOHASH_ZOOM_LEVEL,
  getGridCellCenter,
  type GridCell,
  type HeatCell,
  type Metric,
} from '@wavetrail/shared';

import { yieldToEventLoop } from '../../helpers/eventLoop';
import { getBoundsAround } from '../../helpers/geometry';
import type { HeatFilter } from '../../models/heatQuery';
import type { SqlConnection } from '../../platform/Storage';
import { getDefinitionOfMetric } from '../../signals/signalDefinitions';
import type { Heatmap } from '../../stores/heatmapStore';
import { rankCarriers, type CarrierRanking } from './carrierRanking';
import {
  findCoverageHoles,
  getCoverageFilter,
  isCoverageFilter,
  type CoverageHole,
} from './coverageHoles';
import {
  countFailedDays,
  listServingCells,
  listSurveyVisits,
  type FailedDays,
  type ServingCellUse,
  type SurveyVisit,
} from './heatCellReadings';
import type { HeatmapService } from './HeatmapService';

/** About 300 km of road. It bounds the time that a summary blocks JavaScript. */
const MAX_SUMMARY_HEAT_CELL_COUNT = 2500;

export interface ViewSummary {
  /** The drawn heatmap whose view this summarises. */
  heatmap: Heatmap;
  /** GEOHASH_ZOOM_LEVEL, unless the view holds too many such cells. */
  zoomLevel: number;
  /** Empty for a signal type without carriers. */
  ranking: CarrierRanking;
  /** Of every carrier, whichever one the heatmap is filtered to. */
  holes: CoverageHole[];
}

export interface HeatCellSources {
  /** The cell under each of the signal type's other metrics that it has. */
  otherMetrics: { metric: Metric; heatCell: HeatCell }[];
  /** Empty on a remote layer, as is `surveyVisits`. */
  servingCells: ServingCellUse[];
  surveyVisits: SurveyVisit[];
}

export class HeatAnalyzer {
  constructor(
    private readonly database: SqlConnection,
    private readonly heatmapService: Pick<HeatmapService, 'loadHeatmap'>
  ) {}

  /** Uses geohash-7 cells, so that the conclusions do not depend on the zoom. */
  async summarizeView(
    heatmap: Heatmap,
    signal: AbortSignal
  ): Promise<ViewSummary> {
    const { layer, query } = heatmap.request;
    const coverageQuery = {
      ...getCoverageFilter(query),
      maxZoomLevel: GEOHASH_ZOOM_LEVEL,
      maxHeatCellCount: MAX_SUMMARY_HEAT_CELL_COUNT,
    };
    const result =
      isCoverageFilter(query) && heatmap.zoomLevel === GEOHASH_ZOOM_LEVEL
        ? heatmap
        : await this.heatmapService.loadHeatmap(
            { layer, query: coverageQuery },
            signal
          );
    await yieldToEventLoop();
    const { hasCarriers } = getDefinitionOfMetric(query.metric);
    const ranking = rankCarriers(hasCarriers ? result.heatCells : []);
    await yieldToEventLoop();
    const holes = findCoverageHoles(result, query, query.bounds);
    return { heatmap, zoomLevel: result.zoomLevel, ranking, holes };
  }

  /** `hole` must be from the personal layer, under `filter`. */
  countFailedDays(hole: CoverageHole, filter: HeatFilter): Promise<FailedDays> {
    return countFailedDays(this.database, getCoverageFilter(filter), hole);
  }

  /** Returns one cell of `heatmap` under another filter, or null if it is empty. */
  async loadHeatCell(
    { request, zoomLevel }: Heatmap,
    gridCell: GridCell,
    filter: HeatFilter,
    signal: AbortSignal
  ): Promise<HeatCell | null> {
    const bounds = getBoundsAround(getGridCellCenter(gridCell, zoomLevel), 0);
    const result = await this.heatmapService.loadHeatmap(
      { ...request, query: { ...filter, bounds, maxZoomLevel: zoomLevel } },
      signal
    );
    // The offline cache may hold only a coarser level.
    return result.zoomLevel === zoomLevel
      ? (result.heatCells[0] ?? null)
      : null;
  }

  async loadHeatCellSources(
    heatmap: Heatmap,
    gridCell: GridCell,
    signal: AbortSignal
  ): Promise<HeatCellSources> {
    const { layer, query } = heatmap.request;
    const otherMetrics = await Promise.all(
      getDefinitionOfMetric(query.metric)
        .metrics.filter(metric => metric !== query.metric)
        .map(async metric => {
          const heatCell = await this.loadHeatCell(
            heatmap,
            gridCell,
            { ...query, metric },
            signal
          );
          return heatCell?.count ? [{ metric, heatCell }] : [];
        })
    );
    const { zoomLevel } = heatmap;
    const isPersonal = layer === 'personal';
    return {
      otherMetrics: otherMetrics.flat(),
      servingCells: isPersonal
        ? await listServingCells(this.database, query, zoomLevel, gridCell)
        : [],
      surveyVisits: isPersonal
        ? await listSurveyVisits(this.database, query, zoomLevel, gridCell)
        : [],
    };
  }
}

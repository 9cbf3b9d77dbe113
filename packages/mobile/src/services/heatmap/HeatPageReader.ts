// Reads every heat cell of an area at one zoom level, on any layer, in pages.
import {
  GEOHASH_ZOOM_LEVEL,
  getCenterBounds,
  getGridRanges,
  type BoundingBox,
  type GridRange,
  type HeatResult,
} from '@wavetrail/shared';
import { sum } from 'd3-array';

import { UserFacingError } from '../../helpers/errors';
import { yieldToEventLoop } from '../../helpers/eventLoop';
import { WORLD_BOUNDS } from '../../helpers/geometry';
import type { HeatFilter, HeatLayer } from '../../models/heatQuery';
import type { SqlConnection } from '../../platform/Storage';
import type { FetchFailure } from '../../stores/heatmapStore';
import { assertNotCancelled } from '../surveyFile/transfer';
import type { HeatmapService } from './HeatmapService';
import { queryPersonalCarriers } from './personalCarriers';
import {
  applyLocalCarrierNames,
  getRemoteCarrierFilter,
} from './remoteCarriers';
import type { RemoteHeatSource } from './RemoteHeatSource';

export interface HeatReadRequest {
  layer: HeatLayer;
  filter: HeatFilter;
  /** Null selects the whole layer. */
  bounds: BoundingBox | null;
  /** At most GEOHASH_ZOOM_LEVEL on a remote layer. */
  zoomLevel: number;
}

/** `fraction` estimates the share that has been read, including `page`. */
type PageHandler = (page: HeatResult, fraction: number) => Promise<void> | void;

/** The offline cache can lack cells, so a failed fetch rejects the whole read. */
const FETCH_FAILURE_MESSAGES: Record<FetchFailure, string> = {
  offline: 'You’re offline. Connect, then try again.',
  serverError: 'The server has a problem. Try again later.',
};

/** Halves the rows, or the columns of a single row. */
function bisectRange(range: GridRange): GridRange[] {
  const { minRow, maxRow, minColumn, maxColumn } = range;
  if (minRow < maxRow) {
    const row = Math.floor((minRow + maxRow) / 2);
    return [
      { ...range, maxRow: row },
      { ...range, minRow: row + 1 },
    ];
  }
  if (minColumn < maxColumn) {
    const column = Math.floor((minColumn + maxColumn) / 2);
    return [
      { ...range, maxColumn: column },
      { ...range, minColumn: column + 1 },
    ];
  }
  throw new Error('The layer has no cells at the requested zoomLevel.');
}

/** Returns two areas that hold each grid cell of `bounds` exactly once. */
function splitBounds(bounds: BoundingBox, zoomLevel: number): BoundingBox[] {
  const ranges = getGridRanges(bounds, zoomLevel);
  return (ranges.length > 1 ? ranges : bisectRange(ranges[0])).map(range =>
    getCenterBounds([range], zoomLevel)
  );
}

function countSamples({ heatCells }: HeatResult): number {
  return sum(heatCells, heatCell => heatCell.sampleCount);
}

export class HeatPageReader {
  constructor(
    private readonly database: SqlConnection,
    private readonly heatmapService: Pick<HeatmapService, 'loadHeatmap'>,
    private readonly remoteHeatSource: Pick<RemoteHeatSource, 'fetchFleetPage'>
  ) {}

  /** Skips empty pages. Rejects with TransferCancelledError if `signal` aborts. */
  async readPages(
    request: HeatReadRequest,
    signal: AbortSignal,
    onPage: PageHandler
  ): Promise<void> {
    const { layer, filter, bounds, zoomLevel } = request;
    const handlePage: PageHandler = async (page, fraction) => {
      if (page.heatCells.length > 0) {
        await onPage(page, fraction);
      }
    };
    try {
      if (layer === 'fleet' && !bounds && zoomLevel === GEOHASH_ZOOM_LEVEL) {
        await this.readFleetPages(filter, signal, handlePage);
      } else {
        await this.readViewports(request, signal, handlePage);
      }
    } catch (error) {
      assertNotCancelled(signal);
      throw error;
    }
  }

  private async readFleetPages(
    filter: HeatFilter,
    signal: AbortSignal,
    onPage: PageHandler
  ): Promise<void> {
    const { directory } = await queryPersonalCarriers(this.database);
    const carrier = getRemoteCarrierFilter(filter.carrier, directory);
    let cursor: string | null = null;
    let pageNumber = 0;
    let pageCount = 1;
    do {
      const page = await this.remoteHeatSource.fetchFleetPage(
        { ...filter, carrier },
        cursor,
        signal
      );
      cursor = page.nextCursor;
      pageNumber += 1;
      pageCount = page.pageCount ?? pageCount;
      await onPage(
        applyLocalCarrierNames(page, directory),
        pageNumber / pageCount
      );
    } while (cursor !== null);
  }

  /** A viewport with too many cells is answered at a coarser level, and is split. */
  private async readViewports(
    { layer, filter, bounds, zoomLevel }: HeatReadRequest,
    signal: AbortSignal,
    onPage: PageHandler
  ): Promise<void> {
    const pendingBounds = [bounds ?? WORLD_BOUNDS];
    let totalSampleCount: number | undefined;
    let readSampleCount = 0;
    for (
      let viewport = pendingBounds.shift();
      viewport;
      viewport = pendingBounds.shift()
    ) {
      const query = { ...filter, bounds: viewport, maxZoomLevel: zoomLevel };
      const page = await this.heatmapService.loadHeatmap(
        { layer, query },
        signal
      );
      if (page.fetchFailure) {
        throw new UserFacingError(FETCH_FAILURE_MESSAGES[page.fetchFailure]);
      }
      totalSampleCount ??= Math.max(1, countSamples(page));
      if (page.zoomLevel < zoomLevel) {
        pendingBounds.unshift(...splitBounds(viewport, zoomLevel));
      } else {
        readSampleCount += countSamples(page);
        await onPage(page, readSampleCount / totalSampleCount);
      }
      await yieldToEventLoop();
    }
  }
}

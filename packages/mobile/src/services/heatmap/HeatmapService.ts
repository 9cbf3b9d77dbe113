// Loads the heat cells in view for any layer, and keeps them up to date.
import {
  getGridCell,
  getGridCellBounds,
  getGridRanges,
  getPreferredZoomLevel,
  MAX_HEAT_CELL_COUNT,
  METRIC_DEFINITIONS,
  type BoundingBox,
  type Coordinate,
  type GridCell,
} from '@wavetrail/shared';

import { getErrorMessage } from '../../helpers/errors';
import { getCorners, getPaddedBounds } from '../../helpers/geometry';
import { createSerialQueue } from '../../helpers/serialQueue';
import type {
  HeatFilter,
  HeatLayer,
  RemoteHeatLayer,
} from '../../models/heatQuery';
import type { Reading } from '../../models/reading';
import type { SqlConnection } from '../../platform/Storage';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import type {
  Heatmap,
  HeatmapRequest,
  HeatmapStore,
} from '../../stores/heatmapStore';
import type { ServiceContext } from '../ServiceContext';
import { queryHeatInRange, queryPersonalHeat } from './heatQueries';
import { queryPersonalCarriers } from './personalCarriers';
import {
  applyLocalCarrierNames,
  getRemoteCarrierFilter,
} from './remoteCarriers';
import type { RemoteHeatSource } from './RemoteHeatSource';

/** At this width, a pass of findDataBounds can narrow the search about 40-fold. */
const BOUNDS_SEARCH_WIDTH_PT = 1000;

function isInView({ row, column }: GridCell, heatmap: Heatmap): boolean {
  return getGridRanges(heatmap.request.query.bounds, heatmap.zoomLevel).some(
    range =>
      row >= range.minRow &&
      row <= range.maxRow &&
      column >= range.minColumn &&
      column <= range.maxColumn
  );
}

/** Returns a connection that runs no further statement once `signal` aborts. */
function createCancellableConnection(
  connection: SqlConnection,
  signal: AbortSignal
): SqlConnection {
  return {
    execute: (sql, parameters) =>
      signal.aborted
        ? Promise.reject(new Error('The heatmap refresh was cancelled.'))
        : connection.execute(sql, parameters),
  };
}

export class HeatmapService {
  private readonly enqueueTask = createSerialQueue();
  private request: HeatmapRequest | null = null;
  private abortController = new AbortController();

  constructor(
    private readonly context: ServiceContext,
    private readonly store: HeatmapStore,
    private readonly remoteHeatSource: Pick<RemoteHeatSource, 'queryHeat'>
  ) {
    context.events.on('heatChanged', () => {
      if (this.request) {
        this.refreshHeatmap();
      } else {
        // The next map would show deleted cells until its own have loaded.
        store.setState({ heatmap: null });
      }
    });
    // A reading never cancels a refresh, so a stream of them cannot starve one.
    context.events.on('readingSaved', reading =>
      this.publishResult(signal => this.addReading(reading, signal))
    );
  }

  /** Keeps the store on `request` until the result is called or it is replaced. */
  watchHeatmap(request: HeatmapRequest): Unsubscribe {
    this.request = request;
    this.store.setState({ errorMessage: null });
    this.refreshHeatmap();
    return () => {
      if (this.request === request) {
        this.request = null;
        this.abortController.abort();
      }
    };
  }

  /** Cancels any running refresh and reloads the view. It never rejects. */
  async refreshHeatmap(): Promise<void> {
    const { request } = this;
    if (request) {
      this.abortController.abort();
      this.abortController = new AbortController();
      await this.publishResult(signal => this.loadHeatmap(request, signal));
    }
  }

  /** Returns the extent of the cells in `searchBounds`, or null if none. */
  async findDataBounds(
    layer: HeatLayer,
    filter: HeatFilter,
    searchBounds: BoundingBox
  ): Promise<BoundingBox | null> {
    const { signal } = new AbortController();
    let bounds: BoundingBox | null = searchBounds;
    let corners: Coordinate[] = [];
    let searchedZoomLevel = -1;
    while (bounds) {
      const maxZoomLevel = getPreferredZoomLevel(
        bounds,
        BOUNDS_SEARCH_WIDTH_PT
      );
      if (maxZoomLevel <= searchedZoomLevel) {
        break;
      }
      searchedZoomLevel = maxZoomLevel;
      const { heatCells, zoomLevel } = await this.loadHeatmap(
        { layer, query: { ...filter, bounds, maxZoomLevel } },
        signal
      );
      corners = heatCells.flatMap(heatCell =>
        getCorners(getGridCellBounds(heatCell, zoomLevel))
      );
      bounds = getPaddedBounds(corners, 0);
    }
    return getPaddedBounds(corners);
  }

  /** Runs `load` after earlier work, unless a newer refresh has replaced it. */
  private publishResult(
    load: (signal: AbortSignal) => Promise<Heatmap | null>
  ): Promise<void> {
    const { signal } = this.abortController;
    return this.enqueueTask(async () => {
      try {
        const heatmap = signal.aborted ? null : await load(signal);
        if (heatmap && !signal.aborted) {
          this.store.setState({ heatmap, errorMessage: null });
        }
      } catch (error) {
        if (!signal.aborted) {
          this.store.setState({
            heatmap: null,
            errorMessage: getErrorMessage(error),
          });
        }
      }
    });
  }

  /** Loads cells without showing them. */
  async loadHeatmap(
    request: HeatmapRequest,
    signal: AbortSignal
  ): Promise<Heatmap> {
    const { layer, query } = request;
    if (layer !== 'personal') {
      return this.loadRemoteHeatmap(layer, request, signal);
    }
    const connection = createCancellableConnection(
      this.context.database,
      signal
    );
    const result = await queryPersonalHeat(connection, query);
    return { ...result, request, fetchFailure: null };
  }

  private async loadRemoteHeatmap(
    layer: RemoteHeatLayer,
    request: HeatmapRequest,
    signal: AbortSignal
  ): Promise<Heatmap> {
    const { directory } = await queryPersonalCarriers(this.context.database);
    const carrier = getRemoteCarrierFilter(request.query.carrier, directory);
    const result = await this.remoteHeatSource.queryHeat(
      layer,
      { ...request.query, carrier },
      signal
    );
    return { ...result, ...applyLocalCarrierNames(result, directory), request };
  }

  /** Reloads the one cell that holds `reading`. Null if it is not shown. */
  private async addReading(
    reading: Reading,
    signal: AbortSignal
  ): Promise<Heatmap | null> {
    const { heatmap } = this.store.getState();
    if (heatmap?.request.layer !== 'personal') {
      return null;
    }
    const { query } = heatmap.request;
    const { row, column } = getGridCell(reading, heatmap.zoomLevel);
    if (
      METRIC_DEFINITIONS[query.metric].signalType !== reading.type ||
      !isInView({ row, column }, heatmap)
    ) {
      return null;
    }
    const update = await queryHeatInRange(
      this.context.database,
      query,
      heatmap.zoomLevel,
      { minRow: row, maxRow: row, minColumn: column, maxColumn: column }
    );
    // The cell keeps its index, so that the map does not reorder its overlays.
    const heatCells = [...heatmap.heatCells];
    const index = heatCells.findIndex(
      heatCell => heatCell.row === row && heatCell.column === column
    );
    heatCells.splice(
      index === -1 ? heatCells.length : index,
      1,
      ...update.heatCells
    );
    // A reading can change its carrier's name, which other cells hold too.
    const isCarrierRenamed = heatmap.carriers.some(
      name => !update.carriers.includes(name)
    );
    if (heatCells.length > MAX_HEAT_CELL_COUNT || isCarrierRenamed) {
      return this.loadHeatmap(heatmap.request, signal);
    }
    return { ...heatmap, ...update, heatCells };
  }
}

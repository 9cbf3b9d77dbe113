// Answers a heat request from geohash-7 aggregates, by the shared heat rules.
import {
  buildHeatCells,
  CarrierDirectory,
  decodeGeohash7,
  GEOHASH_ZOOM_LEVEL,
  getGridCell,
  getGridCellKey,
  getGridRanges,
  listFilterValues,
  matchesCarrierParameter,
  selectZoomLevel,
  type GridCell,
  type GridRange,
  type HeatAggregate,
  type HeatPage,
  type HeatPageRequest,
  type HeatRequest,
  type HeatRequestFilter,
  type HeatResult,
  type NetworkReport,
  type ReportedCarrier,
} from '@wavetrail/shared';
import { groups } from 'd3-array';

export type GeohashAggregate = Omit<HeatAggregate, keyof GridCell | 'carrier'> &
  ReportedCarrier & { geohash7: string };

function compareGridCells(first: GridCell, second: GridCell): number {
  return first.row - second.row || first.column - second.column;
}

function isInGridRange({ row, column }: GridCell, range: GridRange): boolean {
  return (
    row >= range.minRow &&
    row <= range.maxRow &&
    column >= range.minColumn &&
    column <= range.maxColumn
  );
}

export class FakeHeatLayer {
  private readonly reports: NetworkReport[];
  private readonly directory: CarrierDirectory;

  constructor(
    private readonly aggregates: GeohashAggregate[],
    /** Every cellular sample of the layer, whatever the request selects. */
    cellularAggregates: GeohashAggregate[]
  ) {
    this.reports = cellularAggregates.map(aggregate => ({
      ...aggregate,
      isInService: aggregate.networkType !== 'none',
    }));
    this.directory = new CarrierDirectory(this.reports);
  }

  async queryViewport(request: HeatRequest): Promise<HeatResult> {
    const listVisibleAggregates = (zoomLevel: number): HeatAggregate[] => {
      const ranges = getGridRanges(request.bbox, zoomLevel);
      return this.listAggregates(request, zoomLevel).filter(aggregate =>
        ranges.some(range => isInGridRange(aggregate, range))
      );
    };
    const zoomLevel = await selectZoomLevel(
      request.bbox,
      request.maxZoomLevel,
      async level =>
        new Set(listVisibleAggregates(level).map(getGridCellKey)).size
    );
    return this.buildResult(
      listVisibleAggregates(zoomLevel),
      zoomLevel,
      request
    );
  }

  queryPage(request: HeatPageRequest): HeatPage {
    const { cursor, pageSize } = request;
    const aggregates = this.listAggregates(request, GEOHASH_ZOOM_LEVEL).filter(
      aggregate => !cursor || compareGridCells(aggregate, cursor) > 0
    );
    const cells = groups(aggregates, getGridCellKey);
    const pageAggregates = cells
      .slice(0, pageSize)
      .flatMap(([, cellAggregates]) => cellAggregates);
    return {
      ...this.buildResult(pageAggregates, GEOHASH_ZOOM_LEVEL, request),
      nextCursor: cells.length > pageSize ? cells[pageSize - 1][0] : null,
      pageCount: cursor
        ? undefined
        : Math.max(1, Math.ceil(cells.length / pageSize)),
    };
  }

  private listAggregates(
    { carrier, networkType }: HeatRequestFilter,
    zoomLevel: number
  ): HeatAggregate[] {
    return this.aggregates
      .filter(
        aggregate =>
          (!networkType || aggregate.networkType === networkType) &&
          (!carrier ||
            matchesCarrierParameter(this.directory, carrier, aggregate))
      )
      .map(aggregate => ({
        ...aggregate,
        ...getGridCell(decodeGeohash7(aggregate.geohash7), zoomLevel),
        carrier: this.directory.getName(aggregate),
      }))
      .sort(compareGridCells);
  }

  private buildResult(
    aggregates: HeatAggregate[],
    zoomLevel: number,
    { includeOutages }: HeatRequestFilter
  ): HeatResult {
    return {
      zoomLevel,
      heatCells: buildHeatCells(aggregates, includeOutages),
      ...listFilterValues(this.directory, this.reports),
    };
  }
}

// Finds coverage holes: groups of touching heat cells that a carrier does not
// cover or, for another signal type, that are in its worst class.
import {
  getGridCellBounds,
  getGridCellCenter,
  getGridCellKey,
  getGridRanges,
  type BoundingBox,
  type Coordinate,
  type GridCell,
  type HeatCell,
  type HeatResult,
} from '@wavetrail/shared';
import { greatest, groups, least, sort, sum as sumValues } from 'd3-array';

import {
  getCorners,
  getDistanceM,
  getPaddedBounds,
  WORLD_BOUNDS,
} from '../../helpers/geometry';
import type { HeatFilter } from '../../models/heatQuery';
import { getClassShares, type ClassShare } from '../../signals/classShares';
import {
  getDefinitionOfMetric,
  getValueScale,
} from '../../signals/signalDefinitions';
import {
  getValueClass,
  LEGACY_ONLY_CLASS,
  NO_SERVICE_CLASS,
  STRENGTH_COLORS,
  type ValueClass,
} from '../../signals/valueClasses';
import { listCarrierCoverages, type CoverageFailure } from './carrierCoverage';
import { findGridRegions } from './gridRegions';

export const COVERED_CLASS: ValueClass = {
  label: 'Covered',
  color: STRENGTH_COLORS[4],
  shape: 'square',
};

/** Worst first. */
export const FAILURE_CLASSES: Record<CoverageFailure, ValueClass> = {
  noService: NO_SERVICE_CLASS,
  legacyOnly: LEGACY_ONLY_CLASS,
  weakSignal: {
    label: 'Weak signal',
    meaning: 'Calls may drop; video will stall',
    color: STRENGTH_COLORS[1],
    shape: 'square',
  },
};

export interface CoverageHole {
  /** Null if the carrier is unknown, or the signal type has none. */
  carrier: string | null;
  /** The cause in most of its cells. In a tie, the worse one. */
  cause: ValueClass;
  /** The share of its cells with each cause, worst first. */
  causeShares: ClassShare[];
  gridCells: GridCell[];
  zoomLevel: number;
  lengthM: number;
  /** The total length of its parts without service. */
  noServiceLengthM: number;
  /** True if it reaches the edge of the searched area, and so may be longer. */
  isClipped: boolean;
}

/** One carrier in one heat cell. `cause` is null if it does not fail there. */
interface CellVerdict extends GridCell {
  carrier: string | null;
  cause: ValueClass | null;
}

interface CoverageRule {
  /** Worst first. */
  causes: ValueClass[];
  listVerdicts(heatCell: HeatCell): CellVerdict[];
}

const CELLULAR_RULE: CoverageRule = {
  causes: Object.values(FAILURE_CLASSES),
  listVerdicts: heatCell =>
    listCarrierCoverages(heatCell).flatMap(({ carrier, status }) =>
      status === 'unknown'
        ? []
        : {
            row: heatCell.row,
            column: heatCell.column,
            carrier,
            cause: status === 'covered' ? null : FAILURE_CLASSES[status],
          }
    ),
};

type CoverageMetric = Pick<HeatFilter, 'metric' | 'daylightPeriod'>;

export function getCoverageRule({
  metric,
  daylightPeriod,
}: CoverageMetric): CoverageRule {
  if (getDefinitionOfMetric(metric).hasCarriers) {
    return CELLULAR_RULE;
  }
  const scale = getValueScale(metric, daylightPeriod);
  const worstClass =
    scale.classes[scale.isLowWorse ? 0 : scale.classes.length - 1];
  return {
    causes: [worstClass],
    listVerdicts: ({ row, column, sum, count }) => {
      const isWorst = getValueClass(scale, sum / count) === worstClass;
      return [
        { row, column, carrier: null, cause: isWorst ? worstClass : null },
      ];
    },
  };
}

/** Returns the filter whose heat cells rankCarriers and findCoverageHoles need. */
export function getCoverageFilter<Filter extends HeatFilter>(
  filter: Filter
): Filter {
  return {
    ...filter,
    metric: getDefinitionOfMetric(filter.metric).defaultMetric,
    carrier: null,
    networkType: null,
  };
}

export function isCoverageFilter({
  metric,
  carrier,
  networkType,
}: HeatFilter): boolean {
  return (
    metric === getDefinitionOfMetric(metric).defaultMetric &&
    carrier === null &&
    networkType === null
  );
}

/**
 * Returns the holes ordered by the worst cause in any of their cells, then by
 * length. `searchBounds` is the area that the heat cells were loaded for.
 */
export function findCoverageHoles(
  { heatCells, zoomLevel }: Pick<HeatResult, 'heatCells' | 'zoomLevel'>,
  filter: CoverageMetric,
  searchBounds: BoundingBox = WORLD_BOUNDS
): CoverageHole[] {
  const [first, last = first] = getGridRanges(searchBounds, zoomLevel);
  const isOnEdge = ({ row, column }: GridCell): boolean =>
    row === first.minRow ||
    row === last.maxRow ||
    column === first.minColumn ||
    column === last.maxColumn;
  const { causes, listVerdicts } = getCoverageRule(filter);
  const failures = heatCells
    .flatMap(listVerdicts)
    .filter(
      (verdict): verdict is CellVerdict & { cause: ValueClass } =>
        verdict.cause !== null
    );
  const holes = groups(failures, failure => failure.carrier)
    .flatMap(([, sameCarrier]) => findGridRegions(sameCarrier, zoomLevel))
    .map(({ cells, lengthM }): CoverageHole => {
      const causeShares = getClassShares(causes, cells, cell => cell.cause);
      const majority =
        greatest(causeShares, ({ share }) => share) ?? causeShares[0];
      const noServiceRegions = findGridRegions(
        cells.filter(cell => cell.cause === NO_SERVICE_CLASS),
        zoomLevel
      );
      return {
        carrier: cells[0].carrier,
        cause: majority.valueClass,
        causeShares,
        gridCells: cells,
        zoomLevel,
        lengthM,
        noServiceLengthM: sumValues(noServiceRegions, region => region.lengthM),
        isClipped: cells.some(isOnEdge),
      };
    });
  return sort(
    holes,
    hole => causes.indexOf(hole.causeShares[0].valueClass),
    hole => -hole.lengthM
  );
}

/** Unique among the holes of one search. It changes when the hole grows. */
export function getCoverageHoleKey({
  carrier,
  gridCells,
}: CoverageHole): string {
  return `${carrier}/${getGridCellKey(gridCells[0])}/${gridCells.length}`;
}

/** Returns the area that a map shows for `hole`, with its surroundings. */
export function getCoverageHoleBounds({
  gridCells,
  zoomLevel,
}: CoverageHole): BoundingBox {
  const corners = gridCells.flatMap(({ row, column }) =>
    [-1, 1].flatMap(offset =>
      getCorners(
        getGridCellBounds(
          { row: row + offset, column: column + offset },
          zoomLevel
        )
      )
    )
  );
  return getPaddedBounds(corners) ?? WORLD_BOUNDS;
}

/** Returns the centre of the hole's cell that is nearest to `origin`. */
export function findNearestCoordinate(
  { gridCells, zoomLevel }: CoverageHole,
  origin: Coordinate
): Coordinate {
  const centers = gridCells.map(cell => getGridCellCenter(cell, zoomLevel));
  return least(centers, center => getDistanceM(origin, center)) ?? centers[0];
}

// Ranks carriers by the share of their common heat cells that they cover.
import type { HeatCell } from '@wavetrail/shared';
import { mean, sort } from 'd3-array';

import {
  listCarrierCoverages,
  type CarrierCoverage,
  type CoverageStatus,
} from './carrierCoverage';

export const MIN_COMMON_HEAT_CELL_COUNT = 5;

/** Each heat cell has the same weight in the shares and in the mean. */
export interface CarrierScore {
  carrier: string | null;
  heatCellCount: number;
  coveredHeatCellCount: number;
  /** The share of the heat cells with each status. They add up to 1. */
  shares: Record<Exclude<CoverageStatus, 'unknown'>, number>;
  meanRsrp: number | null;
}

export interface CarrierRanking {
  /** Best first, scored on their common cells. A sole carrier is ranked alone. */
  ranked: CarrierScore[];
  /** Unnamed, or with too few cells in common. Each is scored on its own cells. */
  unranked: CarrierScore[];
}

interface MeasuredCarrier {
  carrier: string | null;
  coverages: Map<HeatCell, CarrierCoverage>;
}

/** The most widely measured carrier comes first. */
function listMeasuredCarriers(heatCells: HeatCell[]): MeasuredCarrier[] {
  const carriers = new Map<string | null, MeasuredCarrier>();
  for (const heatCell of heatCells) {
    for (const coverage of listCarrierCoverages(heatCell)) {
      const { carrier, status } = coverage;
      if (status !== 'unknown') {
        const measured = carriers.get(carrier) ?? {
          carrier,
          coverages: new Map(),
        };
        measured.coverages.set(heatCell, coverage);
        carriers.set(carrier, measured);
      }
    }
  }
  return sort(
    carriers.values(),
    ({ coverages }) => -coverages.size,
    ({ carrier }) => carrier
  );
}

function scoreCarrier(
  { carrier, coverages }: MeasuredCarrier,
  heatCells: HeatCell[]
): CarrierScore {
  const scored = heatCells
    .map(heatCell => coverages.get(heatCell))
    .filter(coverage => coverage !== undefined);
  const counts = {
    covered: 0,
    weakSignal: 0,
    legacyOnly: 0,
    noService: 0,
    unknown: 0,
  };
  for (const { status } of scored) {
    counts[status] += 1;
  }
  const getShare = (status: CoverageStatus): number =>
    counts[status] / scored.length;
  return {
    carrier,
    heatCellCount: scored.length,
    coveredHeatCellCount: counts.covered,
    shares: {
      covered: getShare('covered'),
      weakSignal: getShare('weakSignal'),
      legacyOnly: getShare('legacyOnly'),
      noService: getShare('noService'),
    },
    meanRsrp: mean(scored, coverage => coverage.meanRsrp) ?? null,
  };
}

interface Comparison {
  members: MeasuredCarrier[];
  commonHeatCells: HeatCell[];
}

/** A third carrier joins only if at least half of the common cells remain. */
function buildComparison([first, ...others]: MeasuredCarrier[]): Comparison {
  const members = [first];
  let commonHeatCells = [...first.coverages.keys()];
  for (const other of others) {
    const remaining = commonHeatCells.filter(heatCell =>
      other.coverages.has(heatCell)
    );
    const minCount =
      members.length === 1
        ? MIN_COMMON_HEAT_CELL_COUNT
        : commonHeatCells.length / 2;
    if (remaining.length >= minCount) {
      members.push(other);
      commonHeatCells = remaining;
    }
  }
  return { members, commonHeatCells };
}

/** Skips a widely measured carrier that no other was measured together with. */
function findComparison(candidates: MeasuredCarrier[]): Comparison {
  for (let index = 0; index < candidates.length; index += 1) {
    const comparison = buildComparison(candidates.slice(index));
    if (comparison.members.length > 1 || candidates.length === 1) {
      return comparison;
    }
  }
  return { members: [], commonHeatCells: [] };
}

/** `heatCells` must be of `rsrp`, without a carrier or network type filter. */
export function rankCarriers(heatCells: HeatCell[]): CarrierRanking {
  const carriers = listMeasuredCarriers(heatCells);
  const { members, commonHeatCells } = findComparison(
    carriers.filter(({ carrier }) => carrier !== null)
  );
  return {
    ranked: sort(
      members.map(member => scoreCarrier(member, commonHeatCells)),
      score => -score.coveredHeatCellCount,
      score => -(score.meanRsrp ?? -Infinity)
    ),
    unranked: carriers
      .filter(measured => !members.includes(measured))
      .map(measured => scoreCarrier(measured, [...measured.coverages.keys()])),
  };
}

// Summarises the heat cells in view: carriers compared, and the worst cells.
import {
  classifyHeatCell,
  NETWORK_TYPES,
  type HeatCell,
  type NetworkType,
} from '@wavetrail/shared';
import { rollup, sort, sum } from 'd3-array';

export interface CarrierComparison {
  networkType: NetworkType;
  commonCellCount: number;
  /** Best first. Each common cell has the same weight in a mean. */
  carrierMeans: { carrier: string | null; mean: number }[];
}

function compareCarriersOnNetwork(
  heatCells: HeatCell[],
  networkType: NetworkType
): CarrierComparison {
  const meansByCell = heatCells.map(
    ({ breakdown }) =>
      new Map(
        breakdown
          .filter(entry => entry.networkType === networkType && entry.count > 0)
          .map(entry => [entry.carrier, entry.sum / entry.count])
      )
  );
  const cellCounts = rollup(
    meansByCell.flatMap(means => [...means.keys()]),
    carriers => carriers.length,
    carrier => carrier
  );

  // From the most widely measured carrier down, a carrier joins the comparison
  // if it has a cell in common with all those before it.
  const carriers: (string | null)[] = [];
  let commonCells = meansByCell;
  for (const [carrier] of sort(cellCounts, ([, count]) => -count)) {
    const sharedCells = commonCells.filter(means => means.has(carrier));
    if (sharedCells.length > 0) {
      carriers.push(carrier);
      commonCells = sharedCells;
    }
  }

  const carrierMeans = carriers.map(carrier => ({
    carrier,
    mean: sum(commonCells, means => means.get(carrier)) / commonCells.length,
  }));
  return {
    networkType,
    commonCellCount: commonCells.length,
    carrierMeans: sort(carrierMeans, ({ mean }) => -mean),
  };
}

/** Compares carriers within each network type, on cells that they share. */
export function compareCarriers(heatCells: HeatCell[]): CarrierComparison[] {
  const contestedCells = heatCells.filter(
    ({ breakdown }) => new Set(breakdown.map(entry => entry.carrier)).size > 1
  );
  return NETWORK_TYPES.map(networkType =>
    compareCarriersOnNetwork(contestedCells, networkType)
  ).filter(comparison => comparison.carrierMeans.length > 1);
}

const KINDS_WORST_FIRST = ['noService', 'legacyOnly', 'measured'];

/** Cells without service come first, then 2G/3G only, then the worst means. */
export function findWorstCells(
  heatCells: HeatCell[],
  isLowWorse: boolean,
  maxCellCount: number
): HeatCell[] {
  const direction = isLowWorse ? 1 : -1;
  return sort(
    heatCells,
    heatCell => KINDS_WORST_FIRST.indexOf(classifyHeatCell(heatCell)),
    heatCell =>
      classifyHeatCell(heatCell) === 'measured'
        ? (direction * heatCell.sum) / heatCell.count
        : -heatCell.noServiceCount / heatCell.sampleCount
  ).slice(0, maxCellCount);
}

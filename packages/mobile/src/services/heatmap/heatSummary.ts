// Summarises the heat cells in view: carriers compared, and the worst cells.
import {
  classifyHeatCell,
  NETWORK_TYPES,
  type HeatCell,
  type NetworkType,
} from '@wavetrail/shared';
import { rollup, sort, sum } from 'd3-array';

interface CarrierComparison {
  networkType: NetworkType;
  commonHeatCellCount: number;
  /** Best first. Each common cell has the same weight in a mean. */
  carrierMeans: { carrier: string | null; mean: number }[];
}

function compareCarriersOnNetwork(
  heatCells: HeatCell[],
  networkType: NetworkType
): CarrierComparison {
  const meansByHeatCell = heatCells.map(
    ({ breakdown }) =>
      new Map(
        breakdown
          .filter(entry => entry.networkType === networkType && entry.count > 0)
          .map(entry => [entry.carrier, entry.sum / entry.count])
      )
  );
  const heatCellCounts = rollup(
    meansByHeatCell.flatMap(means => [...means.keys()]),
    carriers => carriers.length,
    carrier => carrier
  );

  // From the most widely measured carrier down, a carrier joins the comparison
  // if it has a cell in common with all those before it.
  const carriers: (string | null)[] = [];
  let commonHeatCells = meansByHeatCell;
  for (const [carrier] of sort(heatCellCounts, ([, count]) => -count)) {
    const sharedHeatCells = commonHeatCells.filter(means => means.has(carrier));
    if (sharedHeatCells.length > 0) {
      carriers.push(carrier);
      commonHeatCells = sharedHeatCells;
    }
  }

  const carrierMeans = carriers.map(carrier => ({
    carrier,
    mean:
      sum(commonHeatCells, means => means.get(carrier)) /
      commonHeatCells.length,
  }));
  return {
    networkType,
    commonHeatCellCount: commonHeatCells.length,
    carrierMeans: sort(carrierMeans, ({ mean }) => -mean),
  };
}

/** Compares carriers within each network type, on cells that they share. */
export function compareCarriers(heatCells: HeatCell[]): CarrierComparison[] {
  const multiCarrierHeatCells = heatCells.filter(
    ({ breakdown }) => new Set(breakdown.map(entry => entry.carrier)).size > 1
  );
  return NETWORK_TYPES.map(networkType =>
    compareCarriersOnNetwork(multiCarrierHeatCells, networkType)
  ).filter(comparison => comparison.carrierMeans.length > 1);
}

const KINDS_WORST_FIRST = ['noService', 'legacyOnly', 'measured'];

/** Cells without service come first, then 2G/3G only, then the worst means. */
export function findWorstHeatCells(
  heatCells: HeatCell[],
  isLowWorse: boolean,
  maxHeatCellCount: number
): HeatCell[] {
  const direction = isLowWorse ? 1 : -1;
  return sort(
    heatCells,
    heatCell => KINDS_WORST_FIRST.indexOf(classifyHeatCell(heatCell)),
    heatCell =>
      classifyHeatCell(heatCell) === 'measured'
        ? (direction * heatCell.sum) / heatCell.count
        : -heatCell.noServiceCount / heatCell.sampleCount
  ).slice(0, maxHeatCellCount);
}

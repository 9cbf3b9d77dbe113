// Judges each carrier within one heat cell. The cell must be of the `rsrp`
// metric, without a network type filter.
import {
  getServiceState,
  groupByCarrier,
  isLegacyNetworkType,
  type HeatBreakdownEntry,
  type HeatCell,
} from '@wavetrail/shared';
import { sort } from 'd3-array';

/** The lowest mean RSRP at which a carrier covers a heat cell. */
export const MIN_COVERED_RSRP_DBM = -105;

export type CoverageFailure = 'noService' | 'legacyOnly' | 'weakSignal';

/** `unknown`: the samples lack the RSRP or the network type that would decide. */
export type CoverageStatus = 'covered' | CoverageFailure | 'unknown';

interface CarrierTotals {
  sampleCount: number;
  /** The samples on LTE or NR. */
  modernCount: number;
  legacyCount: number;
  noServiceCount: number;
  /** Of the LTE and NR samples. Null if none has a value. */
  meanRsrp: number | null;
}

export interface CarrierCoverage extends CarrierTotals {
  carrier: string | null;
  status: CoverageStatus;
  entries: HeatBreakdownEntry[];
}

function sumEntries(entries: HeatBreakdownEntry[]): CarrierTotals {
  let [sampleCount, modernCount, legacyCount, noServiceCount] = [0, 0, 0, 0];
  let [rsrpSum, rsrpCount] = [0, 0];
  for (const entry of entries) {
    sampleCount += entry.sampleCount;
    if (entry.networkType === 'LTE' || entry.networkType === 'NR') {
      modernCount += entry.sampleCount;
      rsrpSum += entry.sum;
      rsrpCount += entry.count;
    } else if (isLegacyNetworkType(entry.networkType)) {
      legacyCount += entry.sampleCount;
    } else if (entry.networkType === 'none') {
      noServiceCount += entry.sampleCount;
    }
  }
  const meanRsrp = rsrpCount > 0 ? rsrpSum / rsrpCount : null;
  return { sampleCount, modernCount, legacyCount, noServiceCount, meanRsrp };
}

function getCoverageStatus(
  entries: HeatBreakdownEntry[],
  {
    sampleCount,
    modernCount,
    legacyCount,
    noServiceCount,
    meanRsrp,
  }: CarrierTotals
): CoverageStatus {
  const serviceState = getServiceState(entries);
  if (serviceState !== 'inService') {
    return serviceState === 'noService' ? 'noService' : 'legacyOnly';
  }
  if (meanRsrp !== null && meanRsrp < MIN_COVERED_RSRP_DBM) {
    return 'weakSignal';
  }
  // Neither failure reaches half of the samples alone, but together they can.
  if ((noServiceCount + legacyCount) * 2 >= sampleCount) {
    return noServiceCount >= legacyCount ? 'noService' : 'legacyOnly';
  }
  return meanRsrp !== null && modernCount * 2 > sampleCount
    ? 'covered'
    : 'unknown';
}

/** Omits a carrier whose samples in the cell are all stale. */
export function listCarrierCoverages(heatCell: HeatCell): CarrierCoverage[] {
  return groupByCarrier(heatCell).map(entries => {
    const totals = sumEntries(entries);
    return {
      carrier: entries[0].carrier,
      status: getCoverageStatus(entries, totals),
      entries,
      ...totals,
    };
  });
}

/** Carriers that cover the cell come first, then those with the higher mean. */
export function sortBestFirst(coverages: CarrierCoverage[]): CarrierCoverage[] {
  return sort(
    coverages,
    ({ status }) => status !== 'covered',
    ({ status }) => status === 'noService',
    ({ meanRsrp }) => -(meanRsrp ?? -Infinity),
    ({ modernCount, sampleCount }) => -modernCount / sampleCount,
    ({ noServiceCount, sampleCount }) => noServiceCount / sampleCount,
    ({ carrier }) => carrier
  );
}

/** Returns null if no carrier has service in the cell. */
export function findTopCarrier(heatCell: HeatCell): CarrierCoverage | null {
  return (
    sortBestFirst(listCarrierCoverages(heatCell)).find(
      ({ status }) => status !== 'noService'
    ) ?? null
  );
}

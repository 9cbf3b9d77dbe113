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

export interface CarrierCoverage {
  carrier: string | null;
  status: CoverageStatus;
  entries: HeatBreakdownEntry[];
  sampleCount: number;
  /** The samples on LTE or NR. */
  modernCount: number;
  legacyCount: number;
  noServiceCount: number;
  /** Of the LTE and NR samples. Null if none has a value. */
  meanRsrp: number | null;
}

function getCoverageStatus({
  entries,
  sampleCount,
  modernCount,
  legacyCount,
  noServiceCount,
  meanRsrp,
}: CarrierCoverage): CoverageStatus {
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

function createCoverage(entries: HeatBreakdownEntry[]): CarrierCoverage {
  const coverage: CarrierCoverage = {
    carrier: entries[0].carrier,
    status: 'unknown',
    entries,
    sampleCount: 0,
    modernCount: 0,
    legacyCount: 0,
    noServiceCount: 0,
    meanRsrp: null,
  };
  const rsrp = { sum: 0, count: 0 };
  for (const { networkType, sampleCount, sum, count } of entries) {
    coverage.sampleCount += sampleCount;
    if (networkType === 'LTE' || networkType === 'NR') {
      coverage.modernCount += sampleCount;
      rsrp.sum += sum;
      rsrp.count += count;
    } else if (isLegacyNetworkType(networkType)) {
      coverage.legacyCount += sampleCount;
    } else if (networkType === 'none') {
      coverage.noServiceCount += sampleCount;
    }
  }
  coverage.meanRsrp = rsrp.count > 0 ? rsrp.sum / rsrp.count : null;
  coverage.status = getCoverageStatus(coverage);
  return coverage;
}

/** Omits a carrier whose samples in the cell are all stale. */
export function listCarrierCoverages(heatCell: HeatCell): CarrierCoverage[] {
  return groupByCarrier(heatCell).map(createCoverage);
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

// Decides exactly what the community receives: daily totals per geohash-7 cell.
import {
  CELLULAR_METRICS,
  encodeGeohash7,
  MCC_MNC_PATTERN,
  type CommunityCell,
} from '@wavetrail/shared';
import { groups, sum } from 'd3-array';
import { formatISO } from 'date-fns';

import { getHeatSample } from '../../models/reading';
import type { CellularReading } from './communityBatches';

/** With 5 metrics each, 400 of the API's 2,000 entries: about 50 kB of JSON. */
const MAX_BATCH_GROUP_COUNT = 80;

type GroupFields = Omit<CommunityCell, 'metric' | 'sum' | 'count'>;

function getGroupFields(reading: CellularReading): GroupFields {
  const { mcc, mnc, networkType } = reading.cellDetail;
  return {
    geohash7: encodeGeohash7(reading),
    carrier: `${mcc}${mnc}`,
    networkType,
    // The local day. UTC would split it in two and so reveal a time of day.
    day: formatISO(reading.t, { representation: 'date' }),
  };
}

/** Sorted by key, because the order of recording would reveal the route. */
function groupReadings(readings: CellularReading[]): CellularReading[][] {
  return groups(readings, reading => JSON.stringify(getGroupFields(reading)))
    .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1))
    .map(([, group]) => group);
}

/** Returns as many of `readings` as fit in one request. */
export function selectBatchReadings(
  readings: CellularReading[]
): CellularReading[] {
  return groupReadings(readings).slice(0, MAX_BATCH_GROUP_COUNT).flat();
}

/** All of `group` have the same GroupFields. */
function buildGroupCells(group: CellularReading[]): CommunityCell[] {
  const fields = getGroupFields(group[0]);
  const samples = group.flatMap(reading => getHeatSample(reading) ?? []);
  const sampleCount = samples.length;
  if (fields.networkType === 'none') {
    // The API encodes samples without service as a count with a sum of 0.
    return [
      {
        ...fields,
        metric: 'signalStrength',
        sum: 0,
        count: sampleCount,
        sampleCount,
      },
    ];
  }
  return CELLULAR_METRICS.flatMap(metric => {
    const values = samples.flatMap(sample => sample.values[metric] ?? []);
    const heatCell = {
      ...fields,
      metric,
      sum: sum(values),
      count: values.length,
    };
    // This metric carries the samples that have no value.
    if (metric === 'signalStrength') {
      const freshSampleCount = samples.filter(
        sample => sample.isMeasured
      ).length;
      return [{ ...heatCell, sampleCount, freshSampleCount }];
    }
    return values.length > 0 ? [heatCell] : [];
  });
}

/** Leaves out readings whose MCC or MNC is unknown. */
export function buildCommunityCells(
  readings: CellularReading[]
): CommunityCell[] {
  return groupReadings(readings)
    .flatMap(buildGroupCells)
    .filter(heatCell => MCC_MNC_PATTERN.test(heatCell.carrier));
}

// Combines the samples taken for one point measurement.
import { groups, max, mean } from 'd3-array';

import { roundToDecimals } from '../../../helpers/rounding';
import { CELL_DETAIL_FIELDS } from '../../../models/cellDetail';
import {
  getSimSlot,
  type CellularMeasurement,
  type Measurement,
} from '../../../models/reading';
import { isHandover } from '../../../signals/cellular/handover';

const METRIC_FIELDS = CELL_DETAIL_FIELDS.filter(
  field => field.kind === 'metric'
);

function averageValues(values: (number | null)[]): number | null {
  const average = mean(values);
  return average === undefined ? null : roundToDecimals(average, 1);
}

/**
 * Averages the cellular samples from the last serving cell. A sample of any
 * other type covers its whole period, so the last one is the result.
 */
function averageSimMeasurements(measurements: Measurement[]): Measurement {
  const last = measurements[measurements.length - 1];
  if (last.type !== 'cellular') {
    return last;
  }
  const samples = measurements.filter(
    (sample): sample is CellularMeasurement =>
      sample.type === 'cellular' &&
      sample.cellDetail.networkType === last.cellDetail.networkType &&
      !isHandover(sample.cellDetail, last.cellDetail)
  );
  const cellDetail = { ...last.cellDetail };
  for (const { key } of METRIC_FIELDS) {
    cellDetail[key] = averageValues(
      samples.map(sample => sample.cellDetail[key])
    );
  }
  const value = averageValues(samples.map(sample => sample.value));
  const readingStatus = value === null ? last.readingStatus : 'fresh';
  return { ...last, value, readingStatus, cellDetail };
}

/** Returns one measurement for each SIM. Their equal time makes them one point. */
export function averageMeasurements(
  measurements: Measurement[]
): Measurement[] {
  const t = max(measurements, measurement => measurement.t) ?? 0;
  return groups(measurements, getSimSlot).map(([, simMeasurements]) => ({
    ...averageSimMeasurements(simMeasurements),
    t,
  }));
}

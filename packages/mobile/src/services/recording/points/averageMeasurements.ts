// Combines the samples taken for one point measurement.
import { mean } from 'd3-array';

import { roundToDecimals } from '../../../helpers/rounding';
import { CELL_DETAIL_FIELDS } from '../../../models/cellDetail';
import type { CellularMeasurement, Measurement } from '../../../models/reading';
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
export function averageMeasurements(measurements: Measurement[]): Measurement {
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
  return { ...last, value, cellDetail };
}

// Turns a record of any import format into a reading or a point measurement.
// Each function throws InvalidRowError for a record that must be skipped.
import { z } from 'zod';

import { sanitizeText } from '../../helpers/sanitizeText';
import { PLAN_SIDE_RANGE_M, type PlanPosition } from '../../models/floorPlan';
import {
  MAX_ACCURACY_M,
  type Position,
  type Reading,
} from '../../models/reading';
import { MAX_LABEL_LENGTH, type PointMeasurement } from '../../models/survey';
import type {
  PointMeasurementRecord,
  RawPosition,
  ReadingRecord,
} from './ImportFormat';
import { InvalidRowError } from './SkippedRows';
import { validateMeasurement } from './validateMeasurement';

export const MISSING_POSITION_REASON = 'The position is missing';

function validatePosition(position: RawPosition): Position | null {
  const { lat, lon, accuracyM, speedMps } = position;
  // A receiver without a fix reports 0,0.
  if (!lat && !lon) {
    return null;
  }
  if (
    lat === null ||
    lon === null ||
    Math.abs(lat) > 90 ||
    Math.abs(lon) > 180
  ) {
    throw new InvalidRowError('The latitude or longitude is not valid');
  }
  if (accuracyM === null || accuracyM < 0) {
    throw new InvalidRowError('The GPS accuracy is missing or negative');
  }
  return {
    lat,
    lon,
    accuracyM,
    speedMps: speedMps !== null && speedMps >= 0 ? speedMps : null,
  };
}

function validatePlanPosition({ xM, yM }: PlanPosition): PlanPosition {
  const { max } = PLAN_SIDE_RANGE_M;
  if (![xM, yM].every(offsetM => offsetM >= 0 && offsetM <= max)) {
    throw new InvalidRowError(
      `The plan_x_m and plan_y_m columns are not both from 0 to ${max}`
    );
  }
  return { xM, yM };
}

/** Returns '' unless `id` is one that the fleet API would accept. */
function validateId(id: string = ''): string {
  return z.regexes.guid.test(id) ? id.toLowerCase() : '';
}

/** The id is '' if the record has none. */
export function validateReading(record: ReadingRecord): Reading {
  validateMeasurement(record.measurement);
  const position = validatePosition(record.position);
  if (position === null) {
    throw new InvalidRowError(MISSING_POSITION_REASON);
  }
  if (position.accuracyM > MAX_ACCURACY_M) {
    throw new InvalidRowError(
      `The GPS accuracy is worse than ${MAX_ACCURACY_M} m`
    );
  }
  return Object.assign(record.measurement, position, {
    id: validateId(record.id),
  });
}

/** The id is '' if the record has none. */
export function validatePointMeasurement(
  record: PointMeasurementRecord
): PointMeasurement {
  const { planPosition } = record;
  validateMeasurement(record.measurement);
  return {
    id: validateId(record.id),
    label: sanitizeText(record.label, MAX_LABEL_LENGTH),
    roomName: sanitizeText(record.roomName, MAX_LABEL_LENGTH) || null,
    position: planPosition ? null : validatePosition(record.position),
    planPosition: planPosition ? validatePlanPosition(planPosition) : null,
    measurement: record.measurement,
  };
}

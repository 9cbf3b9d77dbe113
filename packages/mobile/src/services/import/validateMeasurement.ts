// Applies the valid ranges to a measurement of any import format. An invalid
// main value throws InvalidRowError, and any other invalid field becomes unknown.
import {
  getPrimaryMetric,
  getSignalStrengthRange,
  getValidValue,
  isInRange,
  MAX_CARRIER_LENGTH,
  METRIC_DEFINITIONS,
  type ValueRange,
} from '@wavetrail/shared';

import {
  buildCellDetail,
  type CellDetail,
  type CellDetailField,
  type CellDetailValue,
} from '../../models/cellDetail';
import {
  isScan,
  type CellularMeasurement,
  type Measurement,
  type ScanMeasurement,
} from '../../models/reading';
import { sanitizeText } from './sanitizeText';
import { InvalidRowError } from './SkippedRows';

/** One digit is invalid, because 1 may have been 01 or 001. */
export function isValidMnc(mnc: string): boolean {
  return /^\d{2,3}$/.test(mnc);
}

function getUnsignedInteger(value: number | null): number | null {
  return value !== null && Number.isSafeInteger(value) && value >= 0
    ? value
    : null;
}

function assertValidValue(value: number | null, range: ValueRange): void {
  if (value === null || Number.isNaN(value)) {
    throw new InvalidRowError('The value is missing');
  }
  if (!isInRange(value, range)) {
    throw new InvalidRowError('The value is outside the valid range');
  }
}

function validateCellField(
  cellDetail: CellDetail,
  field: CellDetailField
): CellDetailValue {
  const { mcc, mnc, networkType } = cellDetail;
  switch (field.kind) {
    case 'name':
      return sanitizeText(cellDetail[field.key], MAX_CARRIER_LENGTH);
    case 'mcc':
      return /^\d{1,3}$/.test(mcc) ? mcc.padStart(3, '0') : '';
    case 'mnc':
      return isValidMnc(mnc) ? mnc : '';
    case 'networkType':
    case 'identifier':
      return cellDetail[field.key];
    case 'unsignedInteger':
      return getUnsignedInteger(cellDetail[field.key]);
    case 'metric':
      return networkType === 'none'
        ? null
        : getValidValue(field.metric, cellDetail[field.key]);
  }
}

function validateCellular(measurement: CellularMeasurement): void {
  const { value, cellDetail } = measurement;
  if (cellDetail.networkType !== 'none') {
    assertValidValue(value, getSignalStrengthRange(cellDetail.networkType));
  } else if (value !== null) {
    throw new InvalidRowError('The row has a value although it had no service');
  }
  measurement.cellDetail = buildCellDetail(field =>
    validateCellField(cellDetail, field)
  );
}

function validateScan({ type, value, radioDetails }: ScanMeasurement): void {
  for (const radioDetail of radioDetails) {
    if (getValidValue(type, radioDetail.rssi) === null) {
      throw new InvalidRowError(
        'The RSSI is missing or outside the valid range'
      );
    }
    radioDetail.frequencyMHz = getUnsignedInteger(radioDetail.frequencyMHz);
  }
  const isEmpty = radioDetails.length === 0 && value === null;
  if (!isEmpty) {
    assertValidValue(value, METRIC_DEFINITIONS[type].range);
  }
}

/** Modifies `measurement`, because a copy of every row would slow import. */
export function validateMeasurement(measurement: Measurement): void {
  if ('cellDetail' in measurement) {
    validateCellular(measurement);
  } else if (isScan(measurement)) {
    validateScan(measurement);
  } else {
    const { range } = METRIC_DEFINITIONS[getPrimaryMetric(measurement.type)];
    assertValidValue(measurement.value, range);
  }
}

// Applies the valid ranges to a measurement of any import format. An invalid
// main value throws InvalidRowError, and any other invalid field becomes unknown.
// A format that keeps such samples calls applyValueRange first.
import {
  getValidValue,
  isInRange,
  isLegacyNetworkType,
  MAX_CARRIER_LENGTH,
} from '@wavetrail/shared';

import { sanitizeText } from '../../helpers/sanitizeText';
import {
  buildCellDetail,
  type CellDetail,
  type CellDetailField,
  type CellDetailValue,
} from '../../models/cellDetail';
import { selectNeighborCells } from '../../models/neighborCell';
import {
  isScan,
  isUsable,
  type CellularMeasurement,
  type Measurement,
  type ScanMeasurement,
} from '../../models/reading';
import { getValueRange } from '../../models/validRange';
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

/** A stale or covered sample keeps its status when its value is out of range. */
function canLackValue(measurement: Measurement): boolean {
  return measurement.readingStatus === 'outOfRange' || !isUsable(measurement);
}

function assertValidValue(measurement: Measurement): void {
  const { value, readingStatus } = measurement;
  if (value === null) {
    if (!canLackValue(measurement)) {
      throw new InvalidRowError('The value is missing');
    }
  } else if (!isInRange(value, getValueRange(measurement))) {
    throw new InvalidRowError('The value is outside the valid range');
  } else if (readingStatus === 'outOfRange') {
    throw new InvalidRowError(
      'The row has a value although it was out of range'
    );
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
    case 'neighborCells':
      return selectNeighborCells(cellDetail.neighborCells, cellDetail);
  }
}

function validateCellular(measurement: CellularMeasurement): void {
  const { value, cellDetail } = measurement;
  // The network type alone fails an LTE target, so skipping the row would improve the result.
  if (
    value === null &&
    isLegacyNetworkType(cellDetail.networkType) &&
    measurement.readingStatus === 'fresh'
  ) {
    measurement.readingStatus = 'outOfRange';
  }
  if (cellDetail.networkType !== 'none') {
    assertValidValue(measurement);
  } else if (value !== null) {
    throw new InvalidRowError('The row has a value although it had no service');
  }
  measurement.cellDetail = buildCellDetail(field =>
    validateCellField(cellDetail, field)
  );
}

function validateScan(scan: ScanMeasurement): void {
  const { type, value, radioDetails } = scan;
  for (const radioDetail of radioDetails) {
    const isAboveRange = radioDetail.rssi === null && value === null;
    if (!isAboveRange && getValidValue(type, radioDetail.rssi) === null) {
      throw new InvalidRowError(
        'The RSSI is missing or outside the valid range'
      );
    }
    radioDetail.frequencyMHz = getUnsignedInteger(radioDetail.frequencyMHz);
  }
  const isEmpty = radioDetails.length === 0 && value === null;
  if (!isEmpty) {
    assertValidValue(scan);
  }
}

/** Modifies `measurement`, because a copy of every row would slow import. */
export function validateMeasurement(measurement: Measurement): void {
  if ('cellDetail' in measurement) {
    validateCellular(measurement);
  } else if (isScan(measurement)) {
    validateScan(measurement);
  } else {
    assertValidValue(measurement);
  }
}

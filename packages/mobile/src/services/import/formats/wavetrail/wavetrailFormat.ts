// Reads a row as a reading, a point measurement or a survey's details. Each
// function throws InvalidRowError for a row that must be skipped.
import { z } from 'zod';

import {
  MAX_ACCURACY_M,
  type Position,
  type Reading,
} from '../../../../models/reading';
import {
  MAX_LABEL_LENGTH,
  type PointMeasurement,
} from '../../../../models/survey';
import { assertSupportedVersion } from '../../../surveyFile/limits';
import {
  FORMAT_VERSION,
  surveyDetailsSchema,
  type SurveyDetails,
} from '../../../surveyFile/manifest';
import type { CsvRow } from '../../csv/CsvRow';
import { sanitizeText } from '../../sanitizeText';
import { InvalidRowError } from '../../SkippedRows';
import { parseMeasurement } from './parseMeasurement';

function parsePosition(row: CsvRow): Position | null {
  const lat = row.getNumber('lat');
  const lon = row.getNumber('lon');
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
  const accuracyM = row.getNumber('accuracy_m');
  if (accuracyM === null || accuracyM < 0) {
    throw new InvalidRowError('The GPS accuracy is missing or negative');
  }
  const speedMps = row.getNumber('speed_mps');
  return {
    lat,
    lon,
    accuracyM,
    speedMps: speedMps !== null && speedMps >= 0 ? speedMps : null,
  };
}

/** Returns '' unless the row has an id that the fleet API would accept. */
function parseReadingId(row: CsvRow): string {
  const id = row.getToken('reading_id').toLowerCase();
  return z.regexes.guid.test(id) ? id : '';
}

/** Returns the survey's id in the file, which need not be a UUID. */
export function parseSurveyId(row: CsvRow): string {
  const surveyId = row.getToken('survey_id').toLowerCase();
  if (surveyId === '') {
    throw new InvalidRowError('The survey ID is missing');
  }
  return surveyId;
}

/** The id is '' if the row has none. A scan holds only this row's transmitter. */
export function parseReading(row: CsvRow): Reading {
  const measurement = parseMeasurement(row);
  const position = parsePosition(row);
  if (position === null) {
    throw new InvalidRowError('The position is missing');
  }
  if (position.accuracyM > MAX_ACCURACY_M) {
    throw new InvalidRowError(
      `The GPS accuracy is worse than ${MAX_ACCURACY_M} m`
    );
  }
  return Object.assign(measurement, position, { id: parseReadingId(row) });
}

/** Returns null if the row has no label. The id is '' if the row has none. */
export function parsePointMeasurement(row: CsvRow): PointMeasurement | null {
  const label = row.getText('spot_label');
  if (label === null) {
    return null;
  }
  return {
    id: parseReadingId(row),
    label: sanitizeText(label, MAX_LABEL_LENGTH),
    roomName: sanitizeText(row.getText('spot_room'), MAX_LABEL_LENGTH) || null,
    position: parsePosition(row),
    measurement: parseMeasurement(row),
  };
}

/** Returns null unless this is the row that holds its survey's details. */
export function parseSurveyDetails(row: CsvRow): SurveyDetails | null {
  const signalType = row.getToken('survey_type').toLowerCase();
  if (signalType === '') {
    return null;
  }
  assertSupportedVersion(
    row.getNumberOrNaN('format_version') ?? FORMAT_VERSION
  );
  return surveyDetailsSchema.parse({
    name: row.getText('survey_name'),
    signalType,
    startedAt: row.getTime('survey_started_at'),
    endedAt: row.getTime('survey_ended_at'),
    intervalSec: row.getNumberOrNaN('interval_sec'),
    deviceModel: row.getText('device_model'),
    lightCalibrationFactor: row.getNumberOrNaN('light_calibration_factor'),
    soundCalibrationOffsetDb: row.getNumberOrNaN('sound_calibration_offset_db'),
  });
}

// The CSV format that the app exports. docs/file-format.md describes it.
import type { PlanPosition } from '../../../../models/floorPlan';
import { getRecordedSignalType } from '../../../../models/survey';
import { REQUIRED_COLUMNS, type CsvColumn } from '../../../surveyFile/columns';
import { assertSupportedVersion } from '../../../surveyFile/limits';
import {
  FORMAT_VERSION,
  surveyDetailsSchema,
  type SurveyDetails,
} from '../../../surveyFile/manifest';
import type { CsvHeader } from '../../csv/CsvHeader';
import type {
  ImportFormat,
  ImportRecord,
  ReadingRecord,
} from '../../ImportFormat';
import { OWN_APP_NAME } from '../../importNotes';
import { InvalidRowError } from '../../SkippedRows';
import { listInvalidIdentifierNotes } from './invalidIdentifierNotes';
import { parseMeasurement } from './parseMeasurement';
import { parseText, type WavetrailRow } from './parseText';

const DEFAULT_LABEL = 'Spot';

/** Returns null if the field is empty or is not JSON. */
function parseJson(row: WavetrailRow, column: CsvColumn): unknown {
  try {
    return JSON.parse(row.getField(column) || 'null');
  } catch {
    return null;
  }
}

/** Returns null unless this is the row that holds its survey's details. */
function parseSurveyDetails(row: WavetrailRow): SurveyDetails | null {
  const signalType = row.getToken('survey_type').toLowerCase();
  if (signalType === '') {
    return null;
  }
  assertSupportedVersion(
    row.getNumberOrNaN('format_version') ?? FORMAT_VERSION
  );
  return surveyDetailsSchema.parse({
    name: parseText(row, 'survey_name'),
    signalType,
    startedAt: row.getTime('survey_started_at'),
    endedAt: row.getTime('survey_ended_at'),
    intervalSec: row.getNumberOrNaN('interval_sec'),
    deviceModel: parseText(row, 'device_model'),
    lightCalibrationFactor: row.getNumberOrNaN('light_calibration_factor'),
    soundCalibrationOffsetDb: row.getNumberOrNaN('sound_calibration_offset_db'),
    rowCount: row.getNumberOrNaN('survey_row_count'),
    note: parseText(row, 'survey_note'),
    routeTarget: parseJson(row, 'survey_target'),
    roomTargets: parseJson(row, 'survey_room_targets'),
    pauses: parseJson(row, 'survey_pauses'),
    followedSource: parseJson(row, 'survey_followed_source'),
    importNotes: parseJson(row, 'survey_import_notes'),
    floorPlan: parseJson(row, 'survey_floor_plan'),
  });
}

function parsePlanPosition(row: WavetrailRow): PlanPosition | undefined {
  const xM = row.getNumber('plan_x_m');
  const yM = row.getNumber('plan_y_m');
  return xM === null && yM === null
    ? undefined
    : { xM: xM ?? NaN, yM: yM ?? NaN };
}

function parseReading(row: WavetrailRow, surveyId: string): ReadingRecord {
  const measurement = parseMeasurement(row);
  return {
    kind: 'reading',
    row,
    surveyId,
    surveyName: parseText(row, 'survey_name'),
    id: row.getToken('reading_id'),
    measurement,
    position: {
      lat: row.getNumber('lat'),
      lon: row.getNumber('lon'),
      accuracyM: row.getNumber('accuracy_m'),
      speedMps: row.getNumber('speed_mps'),
    },
    notes: listInvalidIdentifierNotes(row, measurement),
  };
}

function* readRecords([row]: WavetrailRow[]): Iterable<ImportRecord> {
  row.assertFieldCount();
  const surveyId = row.getToken('survey_id').toLowerCase();
  if (surveyId === '') {
    throw new InvalidRowError('The survey ID is missing');
  }
  const details = parseSurveyDetails(row);
  if (details) {
    // Yielded first, so that they are kept even if the measurement is invalid.
    yield { kind: 'surveyDetails', row, surveyId, details };
    const isEmpty = row.getToken('t') === '' && row.getToken('type') === '';
    if (isEmpty && details.signalType && details.startedAt !== null) {
      const signalType = getRecordedSignalType(details.signalType);
      yield { kind: 'emptySurvey', row, surveyId, signalType };
      return;
    }
  }
  const record = parseReading(row, surveyId);
  const label = parseText(row, 'spot_label');
  const planPosition = parsePlanPosition(row);
  if (label === null && !planPosition) {
    yield record;
  } else {
    const roomName = parseText(row, 'spot_room');
    yield {
      ...record,
      kind: 'pointMeasurement',
      label: label ?? DEFAULT_LABEL,
      roomName,
      planPosition,
    };
  }
}

/** Half of the columns suffice, so that the error can name the missing ones. */
function matchesHeader(header: CsvHeader): boolean {
  const columns = REQUIRED_COLUMNS.filter(column => header.hasColumn(column));
  return columns.length >= REQUIRED_COLUMNS.length / 2;
}

export const WAVETRAIL_FORMAT: ImportFormat = {
  appName: OWN_APP_NAME,
  decimalColumns: [
    'lat',
    'lon',
    'light_calibration_factor',
    'sound_calibration_offset_db',
    'plan_x_m',
    'plan_y_m',
  ] satisfies CsvColumn[],
  requiredColumns: REQUIRED_COLUMNS,
  matchesHeader,
  createReader: () => ({ readRecords }),
};

// Converts surveys, readings and point measurements to CSV records.
import Papa from 'papaparse';

import {
  CELL_DETAIL_FIELDS,
  type CellDetail,
  type CellDetailField,
} from '../../models/cellDetail';
import {
  isScan,
  type Measurement,
  type Position,
  type Reading,
} from '../../models/reading';
import type { PointMeasurement, Survey } from '../../models/survey';
import {
  CSV_COLUMNS,
  PLMN_SEPARATOR,
  type CsvColumn,
} from '../surveyFile/columns';
import { formatFilePlan } from '../surveyFile/floorPlanFormat';
import { FORMAT_VERSION } from '../surveyFile/manifest';
import { formatNeighborCells } from '../surveyFile/neighborCellText';
import { escapeText } from '../surveyFile/textEscaping';

export type CsvRecord = Partial<Record<CsvColumn, string | number | null>>;

const LINE_ENDING = '\r\n';

/** Without the byte order mark, Excel reads UTF-8 as a legacy code page. */
export const CSV_HEADER =
  Papa.BYTE_ORDER_MARK + CSV_COLUMNS.join(',') + LINE_ENDING;

const UNPARSE_CONFIG: Papa.UnparseConfig = {
  newline: LINE_ENDING,
  // A spreadsheet can be set to split at semicolons and tabs as well.
  quotes: field => typeof field === 'string' && /[;\t]/.test(field),
};

/** LibreOffice in a decimal-comma locale reads 1.234 as 1234, but not 1.2340. */
function formatDecimal(value: number): string {
  const text = String(value);
  return /\.\d{3}$/.test(text) ? `${text}0` : text;
}

/** Text in `records` must be escaped already. */
export function formatCsvRows<Column extends string>(
  columns: readonly Column[],
  records: Partial<Record<Column, string | number | null>>[]
): string {
  const rows = records.map(record =>
    columns.map(column => {
      const field = record[column];
      return typeof field === 'number' ? formatDecimal(field) : field;
    })
  );
  return Papa.unparse(rows, UNPARSE_CONFIG) + LINE_ENDING;
}

export function formatCsvRecords(records: CsvRecord[]): string {
  return formatCsvRows(CSV_COLUMNS, records);
}

export function formatIsoTime(timeMs: number | null): string | null {
  return timeMs === null ? null : new Date(timeMs).toISOString();
}

export function formatPauses({ pauses }: Survey): (string | null)[][] | null {
  return pauses && pauses.map(pause => pause.map(formatIsoTime));
}

/** An object or an array starts with a bracket, so it is never a formula. */
function formatJson(value: object | null): string | null {
  return value && JSON.stringify(value);
}

function formatText(text: string | null): string | null {
  return text === null ? null : escapeText(text);
}

/** Digits stay bare, so that other programs can join on them. */
function formatIdentifier(identifier: string): string {
  return /^\d*$/.test(identifier) ? identifier : escapeText(identifier);
}

function formatCellField(
  cellDetail: CellDetail,
  { kind, key }: CellDetailField
): string | number | null {
  switch (kind) {
    case 'name':
      return formatText(cellDetail[key] || null);
    case 'mcc':
    case 'mnc':
    case 'identifier':
      return formatIdentifier(cellDetail[key]);
    case 'networkType':
    case 'unsignedInteger':
    case 'metric':
      return cellDetail[key];
    case 'neighborCells':
      return formatNeighborCells(cellDetail[key]);
  }
}

function createCellFields(cellDetail: CellDetail): CsvRecord {
  const { mcc, mnc } = cellDetail;
  const record: CsvRecord = {
    plmn: mnc && formatIdentifier(mcc) + PLMN_SEPARATOR + mnc,
  };
  for (const field of CELL_DETAIL_FIELDS) {
    record[field.csvColumn] = formatCellField(cellDetail, field);
  }
  return record;
}

export function countMeasurementRecords(measurement: Measurement): number {
  return isScan(measurement) ? Math.max(1, measurement.radioDetails.length) : 1;
}

/** Returns one record, or for a scan one per transmitter. */
function createMeasurementRecords(
  id: string,
  measurement: Measurement,
  position: Position | null
): CsvRecord[] {
  const record: CsvRecord = {
    t: formatIsoTime(measurement.t),
    lat: position?.lat,
    lon: position?.lon,
    accuracy_m: position?.accuracyM,
    type: measurement.type,
    value: measurement.value,
    unit: measurement.unit,
    reading_id: formatIdentifier(id),
    reading_status: measurement.readingStatus,
    speed_mps: position?.speedMps,
  };
  if (measurement.type === 'cellular') {
    return [Object.assign(record, createCellFields(measurement.cellDetail))];
  }
  if (!isScan(measurement) || measurement.radioDetails.length === 0) {
    return [record];
  }
  // The spread is last, because adding keys after it makes every lookup slow.
  return measurement.radioDetails.map(radioDetail => ({
    rssi: radioDetail.rssi,
    ap_id: formatText(radioDetail.transmitterId),
    ap_name: formatText(radioDetail.name),
    frequency_mhz: radioDetail.frequencyMHz,
    ...record,
  }));
}

export function createReadingRecords(reading: Reading): CsvRecord[] {
  return createMeasurementRecords(reading.id, reading, reading);
}

export function createPointMeasurementRecords({
  id,
  label,
  roomName,
  measurement,
  position,
  planPosition,
}: PointMeasurement): CsvRecord[] {
  return createMeasurementRecords(id, measurement, position).map(record => ({
    ...record,
    spot_label: formatText(label),
    spot_room: formatText(roomName),
    plan_x_m: planPosition?.xM,
    plan_y_m: planPosition?.yM,
  }));
}

/** The fields that every row of `survey` has. */
export function createSurveyFields(survey: Survey): CsvRecord {
  return { survey_id: survey.id, survey_name: formatText(survey.name) };
}

/** The fields of the first row of `survey`, which has `rowCount` rows of data. */
export function createSurveyDetailFields(
  survey: Survey,
  rowCount: number
): CsvRecord {
  return {
    survey_type: survey.signalType,
    survey_started_at: formatIsoTime(survey.startedAt),
    survey_ended_at: formatIsoTime(survey.endedAt),
    interval_sec: survey.intervalSec,
    device_model: formatText(survey.deviceModel),
    light_calibration_factor: survey.lightCalibrationFactor,
    sound_calibration_offset_db: survey.soundCalibrationOffsetDb,
    format_version: FORMAT_VERSION,
    survey_row_count: rowCount,
    survey_note: formatText(survey.note || null),
    survey_target: formatJson(survey.routeTarget),
    survey_room_targets: formatJson(survey.roomTargets),
    survey_pauses: formatJson(formatPauses(survey)),
    survey_followed_source: formatJson(survey.followedSource),
    survey_import_notes: formatJson(survey.importNotes),
    survey_floor_plan: formatJson(
      survey.floorPlan && formatFilePlan(survey.floorPlan)
    ),
  };
}

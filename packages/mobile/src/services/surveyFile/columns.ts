// The columns of a survey CSV file. docs/file-format.md describes each one.
import {
  CELL_DETAIL_FIELDS,
  type CellDetailField,
} from '../../models/cellDetail';

/** An export starts with these, and an import needs no others. */
export const REQUIRED_COLUMNS = [
  'survey_id',
  't',
  'lat',
  'lon',
  'accuracy_m',
  'type',
  'value',
  'unit',
  'carrier',
  'network_type',
  'cell_id',
  'rsrp',
  'rsrq',
  'rssi',
  'ap_id',
  'ap_name',
] as const;

/** Before you append a column, list those that CSV_COLUMNS adds, so that none moves. */
const LISTED_COLUMNS = [
  ...REQUIRED_COLUMNS,
  'reading_id',
  'reading_status',
  'speed_mps',
  'mcc',
  'mnc',
  'plmn',
  'tac',
  'pci',
  'arfcn',
  'sinr',
  'nr_rsrp',
  'nr_rsrq',
  'nr_sinr',
  'frequency_mhz',
  'spot_label',
  'spot_room',
  'survey_name',
  // These, up to survey_row_count, are filled in the first row of each survey only.
  'survey_type',
  'survey_started_at',
  'survey_ended_at',
  'interval_sec',
  'device_model',
  'light_calibration_factor',
  'sound_calibration_offset_db',
  'format_version',
  'survey_row_count',
  // Cellular fields.
  'sim_slot',
  'band_hint',
  'nr_pci',
  'nr_arfcn',
  'nr_band_hint',
  'neighbor_cells',
  // Filled in the first row of each survey only. All but the note are JSON.
  'survey_note',
  'survey_target',
  'survey_room_targets',
  'survey_pauses',
  'survey_followed_source',
  'survey_import_notes',
  'plan_x_m',
  'plan_y_m',
  // JSON, in the first row of an indoor survey only.
  'survey_floor_plan',
] as const;

export type CsvColumn =
  (typeof LISTED_COLUMNS)[number] | CellDetailField['csvColumn'];

/** Ends with the column of each cellular field that LISTED_COLUMNS lacks. */
export const CSV_COLUMNS: readonly CsvColumn[] = [
  ...new Set([
    ...LISTED_COLUMNS,
    ...CELL_DETAIL_FIELDS.map(field => field.csvColumn),
  ]),
];

/**
 * Joins MCC and MNC in the `plmn` column. A spreadsheet strips the leading
 * zeros of `mcc` and `mnc`, but reads `001_01` as neither number nor date.
 */
export const PLMN_SEPARATOR = '_';

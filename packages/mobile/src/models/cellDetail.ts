// The fields of a cellular reading. Storage, export, import and averaging all
// derive from CELL_DETAIL_FIELDS.
import type { CellularMetric, NetworkType } from '@wavetrail/shared';

import type { NeighborCell } from './neighborCell';

export interface CellDetail {
  /**
   * The name that the phone reported, which does not identify the carrier.
   * Empty when unknown, as are `mcc`, `mnc` and `cellId`.
   */
  carrier: string;
  mcc: string;
  mnc: string;
  networkType: NetworkType;
  cellId: string;
  tac: number | null;
  pci: number | null;
  arfcn: number | null;
  rsrp: number | null;
  rsrq: number | null;
  rssi: number | null;
  sinr: number | null;
  /** The NR leg on 5G NSA, where the other fields describe the LTE anchor. */
  nrRsrp: number | null;
  nrRsrq: number | null;
  nrSinr: number | null;
  nrPci: number | null;
  nrArfcn: number | null;
  nrBandHint: number | null;
  /** The band number that the modem gave. Show the result of getBand instead. */
  bandHint: number | null;
  /** Counts from 1, as the phone's settings do. */
  simSlot: number | null;
  /** The result of selectNeighborCells. They are never uploaded. */
  neighborCells: readonly NeighborCell[];
}

/** A field's kind selects how its value is parsed, formatted and averaged. */
interface ValuesByKind {
  name: string;
  mcc: string;
  mnc: string;
  networkType: NetworkType;
  identifier: string;
  unsignedInteger: number | null;
  metric: number | null;
  neighborCells: readonly NeighborCell[];
}

type FieldKind = keyof ValuesByKind;

/** The definitions that suit a field of type `Value`. */
type FieldDefinition<Value> = {
  [Kind in FieldKind]: ValuesByKind[Kind] extends Value
    ? { kind: Kind; csvColumn: string; metric?: CellularMetric }
    : never;
}[FieldKind];

/** `metric` gives the valid range of a field of that kind. */
const FIELD_DEFINITIONS = {
  carrier: { kind: 'name', csvColumn: 'carrier' },
  mcc: { kind: 'mcc', csvColumn: 'mcc' },
  mnc: { kind: 'mnc', csvColumn: 'mnc' },
  networkType: { kind: 'networkType', csvColumn: 'network_type' },
  cellId: { kind: 'identifier', csvColumn: 'cell_id' },
  tac: { kind: 'unsignedInteger', csvColumn: 'tac' },
  pci: { kind: 'unsignedInteger', csvColumn: 'pci' },
  arfcn: { kind: 'unsignedInteger', csvColumn: 'arfcn' },
  rsrp: { kind: 'metric', csvColumn: 'rsrp', metric: 'rsrp' },
  rsrq: { kind: 'metric', csvColumn: 'rsrq', metric: 'rsrq' },
  rssi: { kind: 'metric', csvColumn: 'rssi', metric: 'rssi' },
  sinr: { kind: 'metric', csvColumn: 'sinr', metric: 'sinr' },
  nrRsrp: { kind: 'metric', csvColumn: 'nr_rsrp', metric: 'rsrp' },
  nrRsrq: { kind: 'metric', csvColumn: 'nr_rsrq', metric: 'rsrq' },
  nrSinr: { kind: 'metric', csvColumn: 'nr_sinr', metric: 'sinr' },
  nrPci: { kind: 'unsignedInteger', csvColumn: 'nr_pci' },
  nrArfcn: { kind: 'unsignedInteger', csvColumn: 'nr_arfcn' },
  nrBandHint: { kind: 'unsignedInteger', csvColumn: 'nr_band_hint' },
  bandHint: { kind: 'unsignedInteger', csvColumn: 'band_hint' },
  simSlot: { kind: 'unsignedInteger', csvColumn: 'sim_slot' },
  neighborCells: { kind: 'neighborCells', csvColumn: 'neighbor_cells' },
} as const satisfies {
  [Key in keyof CellDetail]-?: FieldDefinition<CellDetail[Key]>;
};

/** `key` is also the name of the field's column in the readings table. */
export type CellDetailField = {
  [Key in keyof CellDetail]: { key: Key } & (typeof FIELD_DEFINITIONS)[Key];
}[keyof CellDetail];

export const CELL_DETAIL_FIELDS = Object.entries(FIELD_DEFINITIONS).map(
  ([key, definition]) => ({ key, ...definition })
) as CellDetailField[];

export type CellDetailValue = CellDetail[keyof CellDetail];

/** `getValue` must return a value of the field's kind. */
export function buildCellDetail(
  getValue: (field: CellDetailField) => CellDetailValue
): CellDetail {
  const cellDetail: Partial<Record<keyof CellDetail, CellDetailValue>> = {};
  for (const field of CELL_DETAIL_FIELDS) {
    cellDetail[field.key] = getValue(field);
  }
  return cellDetail as CellDetail;
}

const UNKNOWN_VALUES: ValuesByKind = {
  name: '',
  mcc: '',
  mnc: '',
  networkType: 'unknown',
  identifier: '',
  unsignedInteger: null,
  metric: null,
  neighborCells: [],
};

export const UNKNOWN_CELL_DETAIL: CellDetail = buildCellDetail(
  ({ kind }) => UNKNOWN_VALUES[kind]
);

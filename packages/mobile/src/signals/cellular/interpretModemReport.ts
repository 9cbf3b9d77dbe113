// Turns one SIM's modem report into the values of a cellular reading.
import { getValidValue, isLegacyNetworkType } from '@wavetrail/shared';

import type { BlockReason } from '../../models/blockReasons';
import { UNKNOWN_CELL_DETAIL, type CellDetail } from '../../models/cellDetail';
import {
  selectNeighborCells,
  type NeighborCell,
} from '../../models/neighborCell';
import type { ModemReport, Operator, RawCell } from '../../platform/CellSource';
import { correctCell } from './modemCorrections';
import {
  findServingCell,
  getCellPlmn,
  listNrLegs,
  listUnconnectedCells,
} from './servingCell';
import { createUnlistedNrCell, getPreferredSinr } from './subscriptionSignal';

/** What the report itself does not hold. */
interface ReportContext {
  deviceModel: string;
  /** The network on which this SIM last registered. */
  lastOperator: Operator | null;
  /** The networks on which the phone's other SIMs are registered. */
  otherSimPlmns: string[];
}

export interface CellObservation {
  /** Not checked against the valid range. */
  value: number | null;
  cellDetail: CellDetail;
  /** The modem's timestamp. Null without service, which has no timestamp. */
  uptimeMs: number | null;
  blockReason?: undefined;
}

function getStrengthDbm({ networkType, dbm, rsrp }: RawCell): number | null {
  return isLegacyNetworkType(networkType) ? dbm : rsrp;
}

function getBandHint({ bands }: RawCell): number | null {
  return bands.length === 1 ? bands[0] : null;
}

/** The registration's PLMN wins, because a shared cell can report another. */
function getServingOperator(
  { networkOperator, simOperator }: ModemReport,
  cell: RawCell
): Operator {
  if (networkOperator.plmn !== '') {
    return networkOperator;
  }
  const plmn = getCellPlmn(cell) ?? simOperator.plmn;
  return plmn === simOperator.plmn ? simOperator : { ...networkOperator, plmn };
}

function createNoServiceDetail({ name, plmn }: Operator): CellDetail {
  const [mcc, mnc] = [plmn.slice(0, 3), plmn.slice(3)];
  return {
    ...UNKNOWN_CELL_DETAIL,
    carrier: name,
    mcc,
    mnc,
    networkType: 'none',
  };
}

function getCellFields(
  cell: RawCell,
  report: ModemReport
): Partial<CellDetail> {
  const { networkType, tac, pci, arfcn } = cell;
  return {
    networkType,
    cellId: cell.cellId ?? '',
    tac,
    pci,
    arfcn,
    bandHint: getBandHint(cell),
    rssi: getValidValue('rssi', networkType === '2G' ? cell.dbm : cell.rssi),
    ...(!isLegacyNetworkType(networkType) && {
      rsrp: getValidValue('rsrp', cell.rsrp),
      rsrq: getValidValue('rsrq', cell.rsrq),
      sinr: getPreferredSinr(cell, report),
    }),
  };
}

/** Returns no fields unless one of `nrCells` has a valid RSRP. */
function getNrLegFields(nrCells: RawCell[]): Partial<CellDetail> {
  const signal = nrCells.find(
    cell => getValidValue('rsrp', cell.rsrp) !== null
  );
  if (!signal) {
    return {};
  }
  // A modem can list the leg's identity in one entry and its signal in another.
  const identity = [signal, ...nrCells].find(cell => cell.arfcn) ?? signal;
  return {
    nrRsrp: signal.rsrp,
    nrRsrq: getValidValue('rsrq', signal.rsrq),
    nrSinr: getValidValue('sinr', signal.sinr),
    nrPci: identity.pci,
    nrArfcn: identity.arfcn,
    nrBandHint: getBandHint(identity),
  };
}

function createNeighborCells(cells: RawCell[]): NeighborCell[] {
  return cells.flatMap(cell => {
    const { networkType, arfcn, pci } = cell;
    const strengthDbm = getStrengthDbm(cell);
    const rsrq = isLegacyNetworkType(networkType) ? null : cell.rsrq;
    return strengthDbm === null
      ? []
      : { networkType, arfcn, pci, strengthDbm, rsrq };
  });
}

function observeServingCell(
  report: ModemReport,
  { deviceModel, otherSimPlmns }: ReportContext
): CellObservation | { blockReason: BlockReason } {
  const { networkOperator, simOperator, registeredCell } = report;
  const applyCorrections = (cell: RawCell): RawCell =>
    correctCell(cell, { deviceModel, registeredCell });
  const cells = report.cells.map(applyCorrections);
  const cell = findServingCell(cells, {
    plmn: networkOperator.plmn || simOperator.plmn,
    cellId: registeredCell?.cellId ?? null,
    otherSimPlmns,
  });
  if (!cell) {
    return { blockReason: 'noServingCell' };
  }
  const unlistedNrCell = createUnlistedNrCell(cell, report);
  if (unlistedNrCell) {
    cells.push(applyCorrections(unlistedNrCell));
  }
  const lteSignal =
    report.lteSignal && applyCorrections({ ...cell, ...report.lteSignal });
  const operator = getServingOperator(report, cell);
  return {
    value: getStrengthDbm(cell),
    uptimeMs: cell.uptimeMs,
    cellDetail: {
      ...createNoServiceDetail(operator),
      ...getCellFields(cell, { ...report, lteSignal }),
      ...(cell.networkType === 'LTE' &&
        getNrLegFields(listNrLegs(cells, cell, operator.plmn))),
      neighborCells: selectNeighborCells(
        createNeighborCells(listUnconnectedCells(cells, cell, operator.plmn)),
        cell
      ),
    },
  };
}

export function interpretModemReport(
  report: ModemReport,
  context: ReportContext
): CellObservation | { blockReason: BlockReason } {
  const { serviceState } = report;
  if (serviceState === 'powerOff') {
    return { blockReason: 'airplaneMode' };
  }
  if (!report.isSimReady) {
    return { blockReason: 'noSim' };
  }
  if (serviceState === 'outOfService' || serviceState === 'emergencyOnly') {
    const cellDetail = createNoServiceDetail(
      context.lastOperator ?? report.simOperator
    );
    return { value: null, cellDetail, uptimeMs: null };
  }
  return observeServingCell(report, context);
}

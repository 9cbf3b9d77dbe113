// Turns a modem report into the values of a cellular reading.
import { getValidValue, isLegacyNetworkType } from '@wavetrail/shared';

import type { BlockReason } from '../../models/blockReasons';
import { UNKNOWN_CELL_DETAIL, type CellDetail } from '../../models/cellDetail';
import type { ModemReport, Operator } from '../../platform/CellSource';
import {
  findServingCells,
  getCellPlmn,
  type ServingCells,
} from './servingCell';

interface CellObservation {
  value: number | null;
  cellDetail: CellDetail;
  /** The modem's timestamp. Null without service, which has no timestamp. */
  uptimeMs: number | null;
  blockReason?: undefined;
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

function createCellDetail(
  { servingCell: cell, nrLeg }: ServingCells,
  operator: Operator
): CellDetail {
  const rssi = cell.networkType === '2G' ? cell.dbm : cell.rssi;
  const cellDetail: CellDetail = {
    ...createNoServiceDetail({
      name: operator.name,
      plmn: getCellPlmn(cell) ?? operator.plmn,
    }),
    networkType: cell.networkType,
    cellId: cell.cellId ?? '',
    tac: cell.tac,
    pci: cell.pci,
    arfcn: cell.arfcn,
    rssi: getValidValue('rssi', rssi),
  };
  if (isLegacyNetworkType(cell.networkType)) {
    return cellDetail;
  }
  return {
    ...cellDetail,
    rsrp: getValidValue('rsrp', cell.rsrp),
    rsrq: getValidValue('rsrq', cell.rsrq),
    sinr: getValidValue('sinr', cell.sinr),
    nrRsrp: nrLeg && getValidValue('rsrp', nrLeg.rsrp),
    nrRsrq: nrLeg && getValidValue('rsrq', nrLeg.rsrq),
    nrSinr: nrLeg && getValidValue('sinr', nrLeg.sinr),
  };
}

export function interpretModemReport(
  report: ModemReport,
  deviceModel: string
): CellObservation | { blockReason: BlockReason } {
  const { serviceState, simOperator, networkOperator } = report;
  if (serviceState === 'powerOff') {
    return { blockReason: 'airplaneMode' };
  }
  if (!report.isSimReady) {
    return { blockReason: 'noSim' };
  }
  if (serviceState === 'outOfService' || serviceState === 'emergencyOnly') {
    const cellDetail = createNoServiceDetail(simOperator);
    return { value: null, cellDetail, uptimeMs: null };
  }

  const operator = networkOperator.plmn === '' ? simOperator : networkOperator;
  const servingCells = findServingCells(report, operator.plmn, deviceModel);
  if (!servingCells) {
    return { blockReason: 'noServingCell' };
  }
  const { networkType, dbm, rsrp, uptimeMs } = servingCells.servingCell;
  const value = isLegacyNetworkType(networkType) ? dbm : rsrp;
  const cellDetail = createCellDetail(servingCells, operator);
  return { value, cellDetail, uptimeMs };
}

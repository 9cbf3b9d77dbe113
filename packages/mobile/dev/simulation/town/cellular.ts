// The town's carriers and towers, and what a modem reports at a point.
import type {
  ModemReport,
  Operator,
  RawCell,
  RawSignal,
} from '../../../src/platform/CellSource';
import {
  createModemReport,
  createRawCell,
  createRawNeighbor,
} from '../../fakes/FakeCellSource';
import { toPoint, type GridPosition } from './grid';
import { getPlaneDistanceM, getSmoothNoise, type Point } from './plane';

/** MCC 001 is reserved for test networks. */
export const CARRIERS: Operator[] = [
  { name: 'Northlink', plmn: '00101' },
  { name: 'Skylark', plmn: '00102' },
  { name: 'Meridian', plmn: '00103' },
];

/** A reseller has a name and a code on its SIMs, and no towers. */
const RESELLER = { name: 'Budgetfon', plmn: '00107' };
const RESELLER_HOST = CARRIERS[0];

export const SIM_CARRIERS: Operator[] = [...CARRIERS, RESELLER];

interface Tower {
  id: number;
  plmn: string;
  technology: '3G' | 'LTE' | 'NSA';
  position: GridPosition;
}

const TOWERS: Tower[] = [
  { id: 11, plmn: '00101', technology: 'NSA', position: [0.3, 0.7] },
  { id: 12, plmn: '00101', technology: 'LTE', position: [6.4, 0.2] },
  { id: 13, plmn: '00101', technology: 'LTE', position: [-2, 6.2] },
  { id: 14, plmn: '00101', technology: '3G', position: [-8.5, -8] },
  { id: 21, plmn: '00102', technology: 'NSA', position: [4, 5.8] },
  { id: 22, plmn: '00102', technology: 'LTE', position: [-2, -4.5] },
  { id: 23, plmn: '00102', technology: '3G', position: [-9, 7] },
  { id: 31, plmn: '00103', technology: 'NSA', position: [-5.2, 1] },
  { id: 32, plmn: '00103', technology: 'LTE', position: [2.5, -1.5] },
  { id: 33, plmn: '00103', technology: '3G', position: [6, 9] },
];

const COVERAGE_HOLE = { center: toPoint([9, 5]), radiusM: 260, lossDb: 45 };
const MIN_SERVING_STRENGTH_DBM = -124;
const MIN_NR_ANCHOR_STRENGTH_DBM = -92;
/** B3, B20 and B28. The last digit of a tower's id selects one. */
const EARFCNS = [1300, 6300, 9610];
/** How much weaker a tower's other two sectors are than the serving one. */
const SECTOR_LOSSES_DB = [7, 13];

/** Log-distance path loss, with shadowing and fast fading. */
function getStrengthDbm(tower: Tower, point: Point): number {
  const distanceM = getPlaneDistanceM(toPoint(tower.position), point);
  const holeDistanceRatio =
    getPlaneDistanceM(COVERAGE_HOLE.center, point) / COVERAGE_HOLE.radiusM;
  return (
    -62 -
    (point.wallLossDb ?? 0) -
    48 * Math.log10(Math.max(1, distanceM / 60)) -
    COVERAGE_HOLE.lossDb * Math.exp(-(holeDistanceRatio ** 2)) +
    5 * getSmoothNoise(point, 55, Number(tower.plmn)) +
    2 * getSmoothNoise(point, 3, Number(tower.plmn))
  );
}

function createSignal(strengthDbm: number, point: Point): RawSignal {
  const marginDb = strengthDbm - MIN_SERVING_STRENGTH_DBM;
  const noise = getSmoothNoise(point, 35, 4);
  return {
    rsrp: Math.round(strengthDbm),
    rsrq: Math.round(-18.5 + 0.2 * marginDb + 1.4 * noise),
    sinr: Math.round(-6 + 0.52 * marginDb + 3 * noise),
  };
}

function getRadioFields(
  tower: Tower,
  point: Point,
  lossDb: number = 0
): Partial<RawCell> & { pci: number; dbm: number } {
  const dbm = Math.round(getStrengthDbm(tower, point) - lossDb);
  const pci = tower.id * 13;
  if (tower.technology === '3G') {
    const noLteSignal = { rsrp: null, rsrq: null, rssi: null, sinr: null };
    return { ...noLteSignal, networkType: '3G', arfcn: 10_612, pci, dbm };
  }
  const arfcn = EARFCNS[(tower.id % 10) - 1];
  return { ...createSignal(dbm, point), rssi: dbm + 25, arfcn, pci, dbm };
}

function createServingCell(tower: Tower, point: Point): RawCell {
  return createRawCell({
    ...getRadioFields(tower, point),
    mnc: tower.plmn.slice(3),
    cellId: String((10_700 + tower.id) * 256 + 1),
  });
}

function createNrLeg(tower: Tower, signal: RawSignal): RawCell {
  return createRawNeighbor({
    ...signal,
    networkType: 'NR',
    connectionStatus: 'secondary',
    pci: 500 + tower.id,
    arfcn: 632_000,
    bands: [78],
    rssi: null,
  });
}

function listNeighbors(
  servingTower: Tower,
  otherTowers: Tower[],
  point: Point
): RawCell[] {
  const sectors = SECTOR_LOSSES_DB.map((lossDb, index) => {
    const fadingDb = 4 * getSmoothNoise(point, 80, index);
    const fields = getRadioFields(servingTower, point, lossDb + fadingDb);
    return { ...fields, pci: fields.pci + index + 1 };
  });
  return [...sectors, ...otherTowers.map(tower => getRadioFields(tower, point))]
    .filter(({ dbm }) => dbm >= MIN_SERVING_STRENGTH_DBM)
    .map(createRawNeighbor);
}

/**
 * The serving cell is the first of `cells`, which is empty without service. Its
 * tower is the strongest at `selectionPoint` of those in range at `point`.
 */
export function getModemReport(
  point: Point,
  simOperator: Operator,
  uptimeMs: number = 0,
  selectionPoint: Point = point
): ModemReport {
  const networkOperator =
    simOperator === RESELLER ? RESELLER_HOST : simOperator;
  const [tower, ...otherTowers] = TOWERS.filter(
    candidate =>
      candidate.plmn === networkOperator.plmn &&
      getStrengthDbm(candidate, point) >= MIN_SERVING_STRENGTH_DBM
  ).sort(
    (first, second) =>
      getStrengthDbm(second, selectionPoint) -
      getStrengthDbm(first, selectionPoint)
  );
  if (!tower) {
    return createNoServiceReport(simOperator);
  }
  const strengthDbm = getStrengthDbm(tower, point);
  const hasNrLeg =
    tower.technology === 'NSA' && strengthDbm > MIN_NR_ANCHOR_STRENGTH_DBM;
  const nrSignal = hasNrLeg ? createSignal(strengthDbm - 6, point) : null;
  const cells = [
    createServingCell(tower, point),
    ...(nrSignal ? [createNrLeg(tower, nrSignal)] : []),
    ...listNeighbors(tower, otherTowers, point),
  ];
  return createModemReport({
    simOperator,
    networkOperator,
    cells: cells.map(cell => ({ ...cell, uptimeMs })),
    nrSignal,
    signalUptimeMs: uptimeMs,
  });
}

export function createNoServiceReport(simOperator: Operator): ModemReport {
  return createModemReport({
    serviceState: 'outOfService',
    simOperator,
    networkOperator: { name: '', plmn: '' },
  });
}

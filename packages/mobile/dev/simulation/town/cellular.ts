// The town's carriers and towers, and what a modem reports at a point.
import type {
  ModemReport,
  Operator,
  RawCell,
  RawSignal,
} from '../../../src/platform/CellSource';
import { createModemReport, createRawCell } from '../../fakes/FakeCellSource';
import { toPoint, type GridPosition } from './grid';
import { getPlaneDistanceM, getSmoothNoise, type Point } from './plane';

/** MCC 001 is reserved for test networks. */
export const CARRIERS: Operator[] = [
  { name: 'Northlink', plmn: '00101' },
  { name: 'Skylark', plmn: '00102' },
  { name: 'Meridian', plmn: '00103' },
];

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

const DEAD_ZONE = { center: toPoint([9, 5]), radiusM: 260, lossDb: 45 };
const MIN_SERVING_STRENGTH_DBM = -124;
const MIN_NR_ANCHOR_STRENGTH_DBM = -92;

/** Log-distance path loss, with shadowing and fast fading. */
function getStrengthDbm(tower: Tower, point: Point): number {
  const distanceM = getPlaneDistanceM(toPoint(tower.position), point);
  const deadZoneRatio =
    getPlaneDistanceM(DEAD_ZONE.center, point) / DEAD_ZONE.radiusM;
  return (
    -62 -
    48 * Math.log10(Math.max(1, distanceM / 60)) -
    DEAD_ZONE.lossDb * Math.exp(-(deadZoneRatio ** 2)) +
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

function createServingCell(tower: Tower, point: Point): RawCell {
  const dbm = Math.round(getStrengthDbm(tower, point));
  const cell = createRawCell({
    ...createSignal(dbm, point),
    mnc: tower.plmn.slice(3),
    cellId: String((10_700 + tower.id) * 256 + 1),
    pci: tower.id * 13,
    dbm,
    rssi: dbm + 25,
  });
  const noLteSignal = { rsrp: null, rsrq: null, rssi: null, sinr: null };
  return tower.technology === '3G'
    ? { ...cell, ...noLteSignal, networkType: '3G', arfcn: 10_612 }
    : cell;
}

/** `cells` holds the serving cell, or nothing where there is no service. */
export function getModemReport(
  point: Point,
  carrier: Operator,
  uptimeMs = 0
): ModemReport {
  const [tower] = TOWERS.filter(({ plmn }) => plmn === carrier.plmn).sort(
    (a, b) => getStrengthDbm(b, point) - getStrengthDbm(a, point)
  );
  const strengthDbm = getStrengthDbm(tower, point);
  if (strengthDbm < MIN_SERVING_STRENGTH_DBM) {
    return createNoServiceReport(carrier);
  }
  const hasNrLeg =
    tower.technology === 'NSA' && strengthDbm > MIN_NR_ANCHOR_STRENGTH_DBM;
  return createModemReport({
    simOperator: carrier,
    networkOperator: carrier,
    cells: [{ ...createServingCell(tower, point), uptimeMs }],
    nrSignal: hasNrLeg ? createSignal(strengthDbm - 6, point) : null,
  });
}

export function createNoServiceReport(simOperator: Operator): ModemReport {
  return createModemReport({
    serviceState: 'outOfService',
    simOperator,
    networkOperator: { name: '', plmn: '' },
  });
}

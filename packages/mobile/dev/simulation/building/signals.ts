// What the phone's sensors measure at a position in the building.
import { cross, pairs, range, sum } from 'd3-array';

import {
  getPlanDistanceM,
  type PlanPosition,
} from '../../../src/models/floorPlan';
import type { Advertisement } from '../../../src/platform/BleSource';
import type { RawAccessPoint } from '../../../src/platform/WifiSource';
import {
  ACCESS_POINTS,
  BLE_DEVICES,
  getRoom,
  NOISE_SOURCES,
  OUTER_WALLS,
  type BuildingRoom,
} from './layout';

const PATH_STEP_COUNT = 40;
const MIN_RSSI_DBM = -92;
const WIFI_RSSI_AT_1_M_DBM = -33;
const BLE_RSSI_AT_1_M_DBM = -52;
const FACADE_LOSS_DB = 14;
const CELLULAR_LOSS_DB_PER_M = 1.1;
const LAMP_INTENSITY_CANDELA = 1150;
/** Above the work surface. */
const LAMP_HEIGHT_M = 2;
const WINDOW_LUX = 900;
const BACKGROUND_NOISE_DB = 38;
/** A wall stops sound better than it stops radio. */
const SOUND_WALL_LOSS_FACTOR = 1.5;

function getWallLossDb(from: PlanPosition, to: PlanPosition): number {
  const rooms = range(PATH_STEP_COUNT + 1).map(index =>
    getRoom({
      xM: from.xM + ((to.xM - from.xM) * index) / PATH_STEP_COUNT,
      yM: from.yM + ((to.yM - from.yM) * index) / PATH_STEP_COUNT,
    })
  );
  return sum(pairs(rooms), ([previous, next]) =>
    previous === next ? 0 : previous.wallLossDb + next.wallLossDb
  );
}

function getDistanceDecades(from: PlanPosition, to: PlanPosition): number {
  return Math.log10(Math.max(1, getPlanDistanceM(from, to)));
}

function addRssi<Source extends PlanPosition>(
  sources: Source[],
  rssiAt1MDbm: number,
  position: PlanPosition
): (Source & { rssi: number })[] {
  return sources
    .map(source => {
      const lossDb =
        27 * getDistanceDecades(source, position) +
        getWallLossDb(source, position);
      return { ...source, rssi: Math.round(rssiAt1MDbm - lossDb) };
    })
    .filter(({ rssi }) => rssi >= MIN_RSSI_DBM);
}

export function listIndoorAccessPoints(
  position: PlanPosition,
  uptimeMs: number
): RawAccessPoint[] {
  return addRssi(ACCESS_POINTS, WIFI_RSSI_AT_1_M_DBM, position).map(
    accessPoint => ({ ...accessPoint, uptimeMs })
  );
}

export function listIndoorAdvertisements(
  position: PlanPosition
): Advertisement[] {
  return addRssi(BLE_DEVICES, BLE_RSSI_AT_1_M_DBM, position);
}

function getWindowDistanceM({ yM }: PlanPosition): number {
  return Math.max(0, yM - OUTER_WALLS.yM);
}

/** Cellular signal enters through the windows. */
export function getCellularLossDb(position: PlanPosition): number {
  return (
    FACADE_LOSS_DB +
    CELLULAR_LOSS_DB_PER_M * getWindowDistanceM(position) +
    getWallLossDb({ xM: position.xM, yM: OUTER_WALLS.yM }, position)
  );
}

function listLamps(room: BuildingRoom): PlanPosition[] {
  function listCentersM(startM: number, sideM: number): number[] {
    const count = Math.max(1, Math.round(sideM / room.lampSpacingM));
    return range(count).map(index => startM + (sideM * (index + 0.5)) / count);
  }
  return cross(
    listCentersM(room.xM, room.widthM),
    listCentersM(room.yM, room.heightM),
    (xM, yM) => ({ xM, yM })
  );
}

/** Sums the room's diffuse ceiling panels and the light from the windows. */
export function getIndoorIlluminanceLux(
  position: PlanPosition,
  isDaylight: boolean
): number {
  const lampLux = sum(listLamps(getRoom(position)), lamp => {
    const distanceM = Math.hypot(
      getPlanDistanceM(lamp, position),
      LAMP_HEIGHT_M
    );
    return (LAMP_INTENSITY_CANDELA * LAMP_HEIGHT_M ** 2) / distanceM ** 4;
  });
  const daylightLux = WINDOW_LUX * Math.exp(-getWindowDistanceM(position) / 2);
  return Math.round(lampLux + (isDaylight ? daylightLux : 0));
}

export function getIndoorSoundLevelDb(position: PlanPosition): number {
  const levelsDb = NOISE_SOURCES.map(
    source =>
      source.levelDb -
      12 * getDistanceDecades(source, position) -
      SOUND_WALL_LOSS_FACTOR * getWallLossDb(source, position)
  );
  const power = sum([BACKGROUND_NOISE_DB, ...levelsDb], db => 10 ** (db / 10));
  return 10 * Math.log10(power);
}

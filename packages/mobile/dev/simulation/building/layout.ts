// One floor of an office in the town, in the coordinates of sample-plan.png.
import {
  findRoom,
  type PlanPosition,
  type PlanRectangle,
  type Room,
} from '../../../src/models/floorPlan';

export interface BuildingRoom extends Room {
  /** What a radio signal loses on entering or leaving the room. */
  wallLossDb: number;
  lampSpacingM: number;
}

/** The north side has the windows. */
export const OUTER_WALLS: PlanRectangle = {
  xM: 1,
  yM: 1,
  widthM: 24,
  heightM: 15,
};

export const ENTRANCE: PlanPosition = { xM: 5.5, yM: 15 };

// prettier-ignore
const ROOMS: BuildingRoom[] = [
  { name: 'Open office', xM: 1, yM: 1, widthM: 14, heightM: 8, wallLossDb: 2, lampSpacingM: 2.2 },
  { name: 'Meeting room', xM: 15, yM: 1, widthM: 6, heightM: 8, wallLossDb: 2, lampSpacingM: 2 },
  { name: 'Kitchen', xM: 21, yM: 1, widthM: 4, heightM: 8, wallLossDb: 4, lampSpacingM: 2.6 },
  { name: 'Corridor', xM: 1, yM: 9, widthM: 24, heightM: 2, wallLossDb: 2, lampSpacingM: 5 },
  { name: 'Reception', xM: 1, yM: 11, widthM: 7, heightM: 5, wallLossDb: 2, lampSpacingM: 2.5 },
  { name: 'Workshop', xM: 8, yM: 11, widthM: 8, heightM: 5, wallLossDb: 5, lampSpacingM: 2 },
  { name: 'Server room', xM: 16, yM: 11, widthM: 4, heightM: 5, wallLossDb: 12, lampSpacingM: 3 },
  { name: 'Store', xM: 20, yM: 11, widthM: 5, heightM: 5, wallLossDb: 32, lampSpacingM: 5 },
];

// prettier-ignore
export const ACCESS_POINTS = [
  { xM: 5, yM: 4, bssid: '02:00:00:00:0a:01', ssid: 'Harlow & Finch', frequencyMHz: 5180 },
  { xM: 18, yM: 3, bssid: '02:00:00:00:0a:02', ssid: 'Harlow & Finch', frequencyMHz: 5500 },
  { xM: 3, yM: 14, bssid: '02:00:00:00:0b:01', ssid: 'Visitors', frequencyMHz: 2437 },
];

// prettier-ignore
export const BLE_DEVICES = [
  { xM: 2, yM: 12, deviceId: '02:00:00:00:0C:01', name: 'Door beacon' },
  { xM: 18, yM: 2, deviceId: '02:00:00:00:0C:02', name: 'Meeting room display' },
];

/** `levelDb` is the level at 1 m. */
export const NOISE_SOURCES = [
  { xM: 18, yM: 14, levelDb: 82 },
  { xM: 10, yM: 14, levelDb: 76 },
  { xM: 24, yM: 3, levelDb: 62 },
];

/** A position outside the building counts as the first room. */
export function getRoom(position: PlanPosition): BuildingRoom {
  return findRoom(ROOMS, position) ?? ROOMS[0];
}

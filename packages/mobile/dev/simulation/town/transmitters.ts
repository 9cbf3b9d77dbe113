// The WiFi access points and BLE devices along the route.
import type { Advertisement } from '../../../src/platform/BleSource';
import type { RawAccessPoint } from '../../../src/platform/WifiSource';
import { listIntegers } from './grid';
import {
  getHashFraction,
  getPlaneDistanceM,
  getSmoothNoise,
  type Point,
} from './plane';
import { getRoutePoint, ROUTE_LENGTH_M } from './route';

const MIN_RSSI_DBM = -94;
const FREQUENCIES_MHZ = [2412, 5180, 2437, 5500, 2462, 5975, 5240];

/** An empty SSID is a hidden network. */
// prettier-ignore
const SSIDS = [
  'Town Centre Free WiFi', 'Copper Kettle Guest', 'HomeNet-4F2A', '',
  'Library Public', 'Flat 2', 'Harlow & Finch Office', 'HomeNet-91C7',
  'The Wheatsheaf', '', 'Northlink Hub 73', 'Surgery Staff', 'Bakery Till',
];

// prettier-ignore
const DEVICE_NAMES = [
  'Earbuds', null, 'Fitness band', 'Shop beacon', null, 'Living room TV',
  'Bike lock', null, 'Car audio', 'Key finder', null,
];

function scatterPoints(spacingM: number, spreadM: number): Point[] {
  return listIntegers(0, Math.floor(ROUTE_LENGTH_M / spacingM)).map(index => {
    const { x, y } = getRoutePoint(index * spacingM);
    return {
      x: x + spreadM * (2 * getHashFraction(index, spacingM) - 1),
      y: y + spreadM * (2 * getHashFraction(spacingM, index) - 1),
    };
  });
}

const ACCESS_POINT_POSITIONS = scatterPoints(22, 65);
const DEVICE_POSITIONS = scatterPoints(14, 28);

/** The `02` prefix marks a locally administered address. */
function createAddress(index: number, seed: number): string {
  const octets = listIntegers(1, 5).map(octetIndex =>
    Math.floor(256 * getHashFraction(seed, index, octetIndex))
      .toString(16)
      .padStart(2, '0')
  );
  return ['02', ...octets].join(':');
}

function getPathLossDb(source: Point, point: Point): number {
  const distanceM = Math.max(4, getPlaneDistanceM(source, point));
  const fadingDb = 3 * getSmoothNoise(point, 4, source.x);
  return Math.round(38 * Math.log10(distanceM) + fadingDb);
}

export function listAccessPoints(point: Point, uptimeMs = 0): RawAccessPoint[] {
  return ACCESS_POINT_POSITIONS.flatMap((source, index) => {
    const rssi = -12 - getPathLossDb(source, point);
    if (rssi < MIN_RSSI_DBM) {
      return [];
    }
    return {
      bssid: createAddress(index, 1),
      ssid: SSIDS[index % SSIDS.length],
      rssi,
      frequencyMHz: FREQUENCIES_MHZ[index % FREQUENCIES_MHZ.length],
      uptimeMs,
    };
  });
}

function createAdvertisement(index: number, rssi: number): Advertisement {
  return {
    deviceId: createAddress(index, 2).toUpperCase(),
    name: DEVICE_NAMES[index % DEVICE_NAMES.length],
    rssi,
  };
}

export function listAdvertisements(point: Point): Advertisement[] {
  return DEVICE_POSITIONS.flatMap((source, index) => {
    const rssi = -26 - getPathLossDb(source, point);
    return rssi < MIN_RSSI_DBM ? [] : createAdvertisement(index, rssi);
  });
}

/** Returns `deviceCount` devices that stay in range wherever `point` is. */
export function listCrowdAdvertisements(
  point: Point,
  deviceCount: number
): Advertisement[] {
  return listIntegers(1, deviceCount).map(index => {
    const rssi =
      -90 + 45 * getHashFraction(index) + 3 * getSmoothNoise(point, 4, index);
    return createAdvertisement(index, Math.round(rssi));
  });
}

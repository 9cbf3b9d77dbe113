// The features of the simulated building that the docs and flows rely on.
import {
  getCellularLossDb,
  getIndoorIlluminanceLux,
  getIndoorSoundLevelDb,
  listIndoorAccessPoints,
} from '../building/signals';

const DESK = { xM: 8, yM: 5 };
const SERVER_ROOM = { xM: 18, yM: 13 };
const STORE = { xM: 23, yM: 15 };

test('no access point is heard in the store', () => {
  expect(listIndoorAccessPoints(DESK, 0)).toHaveLength(3);
  expect(listIndoorAccessPoints(STORE, 0)).toEqual([]);
});

test('the walls of the store weaken cellular signal', () => {
  expect(getCellularLossDb(STORE)).toBeGreaterThan(
    getCellularLossDb(DESK) + 30
  );
});

test('lamps alone light the office to 500 lx, but not the store to 200', () => {
  expect(getIndoorIlluminanceLux(DESK, false)).toBeGreaterThan(500);
  expect(getIndoorIlluminanceLux(STORE, false)).toBeLessThan(200);
});

test('the server room is loud and the office quiet', () => {
  expect(getIndoorSoundLevelDb(SERVER_ROOM)).toBeGreaterThan(80);
  expect(getIndoorSoundLevelDb(DESK)).toBeLessThan(55);
});

// Builds surveys and readings with valid defaults.
import { randomUUID } from 'node:crypto';

import { UNKNOWN_CELL_DETAIL } from '../src/models/cellDetail';
import { getDefinitionOfSurvey } from '../src/signals/signalDefinitions';

export const START_TIME_MS = Date.parse('2026-06-15T10:00:00Z');
export const ORIGIN = { lat: 52.3701, lon: 4.8952 };

export function createSurvey({ signalType = 'cellular', ...overrides } = {}) {
  return {
    id: randomUUID(),
    name: 'Harbour walk',
    signalType,
    status: 'saved',
    source: 'local',
    startedAt: START_TIME_MS,
    endedAt: START_TIME_MS + 60_000,
    intervalSec: 2,
    readingCount: 0,
    deviceModel: 'Simulated phone',
    lightCalibrationFactor: null,
    soundCalibrationOffsetDb: null,
    fleetUploadedAt: null,
    routeTarget: getDefinitionOfSurvey({ signalType }).targets.defaultTarget,
    roomTargets: [],
    pauses: [],
    note: '',
    followedSource: null,
    importNotes: [],
    floorPlan: null,
    ...overrides,
  };
}

function createReading(fields) {
  return {
    id: randomUUID(),
    t: START_TIME_MS,
    ...ORIGIN,
    accuracyM: 5,
    speedMps: 1.4,
    readingStatus: 'fresh',
    ...fields,
  };
}

export function createCellularReading({
  value = -95,
  cellDetail = {},
  ...overrides
} = {}) {
  return createReading({
    type: 'cellular',
    value,
    unit: 'dBm',
    cellDetail: {
      ...UNKNOWN_CELL_DETAIL,
      carrier: 'Northlink',
      mcc: '001',
      mnc: '01',
      networkType: 'LTE',
      cellId: '2744321',
      tac: 4021,
      pci: 118,
      arfcn: 1300,
      rsrp: value,
      ...cellDetail,
    },
    ...overrides,
  });
}

export function createNoServiceReading(overrides = {}) {
  return createCellularReading({
    value: null,
    cellDetail: {
      networkType: 'none',
      cellId: '',
      tac: null,
      pci: null,
      arfcn: null,
    },
    ...overrides,
  });
}

export function createRadioDetail(overrides = {}) {
  return {
    transmitterId: '02:00:00:00:00:01',
    name: 'Office',
    rssi: -60,
    frequencyMHz: 2437,
    ...overrides,
  };
}

/** List `radioDetails` strongest first, which is the order that storage returns. */
export function createScanReading({
  radioDetails = [createRadioDetail()],
  ...overrides
} = {}) {
  return createReading({
    type: 'wifi',
    value: radioDetails[0]?.rssi ?? null,
    unit: 'dBm',
    radioDetails,
    ...overrides,
  });
}

export function createSoundReading(overrides = {}) {
  return createReading({ type: 'sound', value: 55, unit: 'dB', ...overrides });
}

export function createLightReading(overrides = {}) {
  return createReading({
    type: 'light',
    value: 500,
    unit: 'lux',
    ...overrides,
  });
}

export function createPointMeasurement({ value = 500, ...overrides } = {}) {
  return {
    id: randomUUID(),
    label: 'Desk 1',
    roomName: null,
    position: null,
    planPosition: null,
    measurement: {
      type: 'light',
      t: START_TIME_MS,
      value,
      unit: 'lux',
      readingStatus: 'fresh',
    },
    ...overrides,
  };
}

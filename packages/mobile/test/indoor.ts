// Floor plans, and indoor surveys that are stored or in progress.
import { randomUUID } from 'node:crypto';

import { upsertPointMeasurements } from '../src/services/database/pointMeasurements';
import { pickPlanImage } from '../src/services/floorPlan/planImages';
import { START_TIME_MS } from './factories';
import { storeSurvey } from './storage';

export const JPEG_BYTES = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 1, 2, 3]);
export const HALL = { name: 'Hall', xM: 0, yM: 0, widthM: 8, heightM: 10 };

export function createFloorPlan(overrides = {}) {
  return {
    id: '99999999-2222-4333-8444-555555555555',
    name: 'Ground floor',
    widthM: 20,
    heightM: 10,
    imageId: null,
    rooms: [],
    ...overrides,
  };
}

/** `levels` maps each access point, as "name/id", to its RSSI. */
export function createScan(levels) {
  const radioDetails = Object.entries(levels)
    .map(([key, rssi]) => {
      const [name, transmitterId] = key.split('/');
      return { transmitterId, name, rssi, frequencyMHz: 2437 };
    })
    .sort((first, second) => second.rssi - first.rssi);
  const value = radioDetails[0]?.rssi ?? null;
  return { type: 'wifi', unit: 'dBm', value, radioDetails };
}

/** Each row is x, y and either a level in lux or the fields of a measurement. */
export function createPlanMeasurements(rows) {
  return rows.map(([xM, yM, content], index) => ({
    id: randomUUID(),
    label: `Spot ${index + 1}`,
    roomName: null,
    position: null,
    planPosition: { xM, yM },
    measurement: {
      t: START_TIME_MS + index * 1000,
      readingStatus: 'fresh',
      ...(typeof content === 'number'
        ? { type: 'light', unit: 'lux', value: content }
        : content),
    },
  }));
}

export async function storeIndoorSurvey(database, rows, overrides = {}) {
  const pointMeasurements = createPlanMeasurements(rows);
  const survey = await storeSurvey(database, [], {
    signalType: pointMeasurements[0].measurement.type,
    floorPlan: createFloorPlan(),
    ...overrides,
  });
  await database.runTransaction(transaction =>
    upsertPointMeasurements(transaction, survey.id, pointMeasurements)
  );
  return survey;
}

/** Picks an image, and returns a plan that has it. */
export async function createPlanWithImage(platform, overrides = {}) {
  platform.fileStorage.setPickedFile('plan.jpg', JPEG_BYTES);
  const { imageId } = await pickPlanImage(platform);
  return createFloorPlan({ imageId, ...overrides });
}

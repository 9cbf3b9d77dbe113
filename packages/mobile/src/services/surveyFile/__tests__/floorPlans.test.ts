// Indoor surveys in CSV and ZIP files.
import { unzipSync, zipSync } from 'fflate';

import {
  createPlanWithImage,
  HALL,
  JPEG_BYTES,
  storeIndoorSurvey,
} from '../../../../test/indoor';
import { listHeatCells } from '../../../../test/storage';
import { IMPORT_LIMITS } from '../limits';
import { TransferCancelledError } from '../transfer';
import {
  createCellularRecords,
  createPhone,
  createWifiRecord,
  formatCsv,
} from './transferFixture';

const ROWS = [
  [1.25, 2.5, 480],
  [12.125, 0, 30],
];

async function exportIndoorSurveys(format, surveyCount = 1) {
  const phone = createPhone();
  const { database, platform } = phone.context;
  const floorPlan = await createPlanWithImage(platform, { rooms: [HALL] });
  const surveys = [];
  while (surveys.length < surveyCount) {
    surveys.push(await storeIndoorSurvey(database, ROWS, { floorPlan }));
  }
  return {
    floorPlan,
    pointMeasurements: await phone.archive.listPointMeasurements(surveys[0].id),
    content: await phone.exportContent(surveys, format),
  };
}

async function importOnNewPhone(content) {
  const phone = createPhone();
  const result = await phone.importContent(content);
  const surveys = await phone.archive.listSurveys();
  return {
    ...phone.context,
    result,
    surveys,
    floorPlan: surveys[0].floorPlan,
    pointMeasurements: await phone.archive.listPointMeasurements(surveys[0].id),
  };
}

function importRows(...rows) {
  const records = createCellularRecords(rows.length).map((record, index) => ({
    ...record,
    ...rows[index],
  }));
  return importOnNewPhone(formatCsv(records));
}

describe('a ZIP', () => {
  test('carries the plan, its rooms and the positions', async () => {
    const exported = await exportIndoorSurveys('zip');

    const imported = await importOnNewPhone(exported.content);

    expect(imported.floorPlan).toEqual({
      ...exported.floorPlan,
      imageId: expect.any(String),
    });
    expect(imported.pointMeasurements).toEqual(exported.pointMeasurements);
    expect(imported.result.notes).toEqual([]);
  });

  test('carries a picture that two surveys share once', async () => {
    const { content } = await exportIndoorSurveys('zip', 2);

    const { platform, floorPlan } = await importOnNewPhone(content);

    expect(await platform.imageStorage.listImageIds()).toEqual([
      floorPlan.imageId,
    ]);
    expect(await platform.imageStorage.readImageBase64(floorPlan.imageId)).toBe(
      JPEG_BYTES.toString('base64')
    );
  });

  test('whose import is cancelled leaves no picture', async () => {
    const { content } = await exportIndoorSurveys('zip');
    const phone = createPhone();
    const { imageStorage } = phone.context.platform;
    const controller = new AbortController();
    const storeImage = imageStorage.storeImage.bind(imageStorage);
    imageStorage.storeImage = (...parameters) =>
      storeImage(...parameters).finally(() => controller.abort());

    await expect(
      phone.importContent(content, { signal: controller.signal })
    ).rejects.toThrow(TransferCancelledError);

    expect(await imageStorage.listImageIds()).toEqual([]);
  });

  test('with a damaged picture opens on a blank plan, and says so', async () => {
    const { content, floorPlan } = await exportIndoorSurveys('zip');
    const entries = unzipSync(new Uint8Array(content));
    entries[`plan-${floorPlan.imageId}.jpg`].fill(0);

    const { surveys } = await importOnNewPhone(zipSync(entries));

    expect(surveys[0]).toMatchObject({
      floorPlan: { imageId: null, rooms: [HALL] },
      importNotes: [expect.stringContaining('picture')],
    });
  });
});

describe('a CSV alone', () => {
  test('keeps the size and the rooms on a blank plan', async () => {
    const exported = await exportIndoorSurveys('csv');

    const imported = await importOnNewPhone(exported.content);

    expect(imported.floorPlan).toEqual({
      ...exported.floorPlan,
      imageId: null,
    });
    expect(imported.pointMeasurements).toEqual(exported.pointMeasurements);
  });

  test('without a plan gets one that fits its spots', async () => {
    const { floorPlan } = await importRows(
      { spot_label: 'A', plan_x_m: 0.5, plan_y_m: 4 },
      { spot_label: 'B', plan_x_m: 6.5, plan_y_m: 9 }
    );

    expect(floorPlan).toMatchObject({ widthM: 7, heightM: 11, imageId: null });
  });

  test('gives a room that only its rows name a rectangle', async () => {
    const { floorPlan } = await importRows(
      { spot_label: 'A', spot_room: 'Lab', plan_x_m: 1, plan_y_m: 1 },
      { spot_label: 'B', spot_room: 'lab', plan_x_m: 3, plan_y_m: 2 }
    );

    expect(floorPlan.rooms).toEqual([
      { name: 'Lab', xM: 0.5, yM: 0.5, widthM: 3, heightM: 2 },
    ]);
  });

  test('makes a spot of a row with a plan position, whatever else it has', async () => {
    const { database, pointMeasurements } = await importRows({
      plan_x_m: 1,
      plan_y_m: 1,
    });

    expect(pointMeasurements).toMatchObject([
      { label: 'Spot', position: null },
    ]);
    expect(await listHeatCells(database)).toEqual([]);
  });

  test('puts outdoor rows under the same id in a survey of their own', async () => {
    const { surveys } = await importRows({}, { plan_x_m: 1, plan_y_m: 1 });

    expect(
      surveys.map(survey => [survey.readingCount, survey.floorPlan !== null])
    ).toEqual([
      [0, true],
      [1, false],
    ]);
  });

  test.each([[-1], [''], [2001], ['left']])(
    'skips a row whose plan_x_m is %p',
    async xM => {
      const { result } = await importRows(
        { spot_label: 'A', plan_x_m: 1, plan_y_m: 1 },
        { spot_label: 'B', plan_x_m: xM, plan_y_m: 1 }
      );

      expect(result).toMatchObject({
        pointMeasurementCount: 1,
        skippedRowCount: 1,
      });
    }
  );
});

describe('the limit on point measurements', () => {
  beforeEach(() => {
    jest.replaceProperty(IMPORT_LIMITS.pointMeasurementCount, 'max', 2);
  });
  afterEach(() => jest.restoreAllMocks());

  test('counts a scan once, however many transmitters it has', async () => {
    const records = ['a', 'b', 'c'].map(transmitterId =>
      createWifiRecord({ ap_id: transmitterId, plan_x_m: 1, plan_y_m: 1 })
    );

    const { pointMeasurements } = await importOnNewPhone(formatCsv(records));

    expect(pointMeasurements[0].measurement.radioDetails).toHaveLength(3);
  });

  test('refuses a file that has more', async () => {
    const rows = [1, 2, 3].map(xM => ({ plan_x_m: xM, plan_y_m: 1 }));

    await expect(importRows(...rows)).rejects.toThrow('more than 2 spots');
  });
});

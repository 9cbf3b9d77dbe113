import {
  encodeGeohash7,
  getGridCell,
  getGridCellBounds,
} from '@wavetrail/shared';
import { describe, expect } from 'vitest';

import {
  createReading,
  createReadings,
  createUpload,
  POSITION,
} from '../../factories';
import { IMPLEMENTATIONS } from './implementations';

describe.each(IMPLEMENTATIONS)('upload lists on the $name', ({ test }) => {
  test('the list shows who uploaded what, and where', async ({ api }) => {
    const { owner, path } = await api.createFleet();
    const upload = createUpload(createReadings(2));
    await owner.post(`${path}/readings`, upload);
    expect(await owner.listSurveys(path)).toEqual([
      {
        ...upload.survey,
        readingCount: 2,
        uploadedAt: expect.any(String),
        uploadedBy: { uid: owner.user.id, displayName: 'Ada' },
        bounds: getGridCellBounds(getGridCell(POSITION, 17), 17),
      },
    ]);
  });

  test('uploadedBy limits the list to one member', async ({ api }) => {
    const { owner, path, addMember } = await api.createFleet();
    const member = await addMember();
    await owner.post(`${path}/readings`, createUpload(createReadings(1)));
    await member.post(`${path}/readings`, createUpload(createReadings(2)));
    const { body } = await owner.get(
      `${path}/surveys?uploadedBy=${member.user.id}`
    );
    expect(body.surveys).toMatchObject([{ readingCount: 2 }]);
  });

  test('an upload without readings has no bounds', async ({ api }) => {
    const { owner, path } = await api.createFleet();
    await owner.post(`${path}/readings`, createUpload([]));
    expect(await owner.listSurveys(path)).toMatchObject([
      { readingCount: 0, bounds: null },
    ]);
  });

  test("an upload's bounds cross the antimeridian where that is narrower", async ({
    api,
  }) => {
    const { owner, path } = await api.createFleet();
    const readings = [179.9, -179.9].map(lon =>
      createReading({ geohash7: encodeGeohash7({ lat: -16.8, lon }) })
    );
    await owner.post(`${path}/readings`, createUpload(readings));
    const [{ bounds }] = await owner.listSurveys(path);
    expect(bounds).toMatchObject({
      west: expect.closeTo(179.9),
      east: expect.closeTo(-179.9),
    });
  });

  test('an upload counts the readings of overlapping requests once', async ({
    api,
  }) => {
    const { owner, path } = await api.createFleet();
    const upload = createUpload(createReadings(10));
    await owner.post(`${path}/readings`, {
      ...upload,
      readings: upload.readings.slice(0, 4),
    });
    await owner.post(`${path}/readings`, upload);
    expect(await owner.listSurveys(path)).toMatchObject([{ readingCount: 10 }]);
  });

  test('an upload counts the readings that the fleet already held', async ({
    api,
  }) => {
    const { owner, path } = await api.createFleet();
    const readings = createReadings(10);
    await owner.post(`${path}/readings`, createUpload(readings.slice(0, 4)));
    await owner.post(`${path}/readings`, createUpload(readings));
    expect(await owner.listSurveys(path)).toMatchObject([
      { readingCount: 10 },
      { readingCount: 4 },
    ]);
  });

  test("an upload's bounds cover all of its requests", async ({ api }) => {
    const { owner, path } = await api.createFleet();
    const upload = createUpload([]);
    for (const lon of [10, 11]) {
      const geohash7 = encodeGeohash7({ lat: 50, lon });
      await owner.post(`${path}/readings`, {
        ...upload,
        readings: [createReading({ geohash7 })],
      });
    }
    expect(await owner.listSurveys(path)).toMatchObject([
      { bounds: { west: expect.closeTo(10), east: expect.closeTo(11) } },
    ]);
  });

  test('the survey that started last is listed first', async ({ api }) => {
    const { owner, path } = await api.createFleet();
    await owner.uploadSurvey(path, [], { name: 'March' });
    await owner.uploadSurvey(path, [], {
      name: 'October',
      startedAt: '2025-10-05T09:30:00Z',
    });
    expect(await owner.listSurveys(path)).toMatchObject([
      { name: 'March' },
      { name: 'October' },
    ]);
  });

  test.for([
    ['wifi', ['wifi']],
    ['background', ['background']],
    ['cellular', ['background', 'cellular']],
  ])('signalType=%s lists %j', async ([signalType, expected], { api }) => {
    const { owner, path } = await api.createFleet();
    for (const uploadedType of ['cellular', 'background', 'wifi']) {
      await owner.uploadSurvey(path, [], { signalType: uploadedType });
    }
    const surveys = await owner.listSurveys(path, { signalType });
    expect(surveys.map(survey => survey.signalType)).toEqual(expected);
  });

  test('uploadedAt holds no time of day', async ({ api }) => {
    const { owner, path } = await api.createFleet();
    await owner.uploadSurvey(path, [{}]);
    const [{ uploadedAt }] = await owner.listSurveys(path);
    expect(uploadedAt).toMatch(/T00:00:00.000Z$/);
  });

  test('uploading a survey again under a new name renames the upload', async ({
    api,
  }) => {
    const { owner, path } = await api.createFleet();
    const readings = createReadings(2);
    const survey = await owner.uploadSurvey(path, readings);
    await owner.uploadSurvey(path, readings, { ...survey, name: 'Harbour' });
    expect(await owner.listSurveys(path)).toMatchObject([
      { name: 'Harbour', readingCount: 2 },
    ]);
  });
});

import { gzipSync } from 'node:zlib';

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

describe.each(IMPLEMENTATIONS)('uploads on the $name', ({ test }) => {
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

  test('a body may be compressed', async ({ api }) => {
    const { owner, path } = await api.createFleet();
    const body = gzipSync(JSON.stringify(createUpload(createReadings(10))));
    expect((await owner.post(`${path}/readings`, body)).body).toEqual({
      addedReadingCount: 10,
    });
  });

  test('a retried upload adds nothing', async ({ api }) => {
    const { owner, path } = await api.createFleet();
    const upload = createUpload(createReadings(10));
    await owner.post(`${path}/readings`, upload);
    expect((await owner.post(`${path}/readings`, upload)).body).toEqual({
      addedReadingCount: 0,
    });
    expect((await owner.getHeat(path)).heatCells).toMatchObject([
      { count: 10 },
    ]);
  });

  test('requests with one survey id add up to one upload', async ({ api }) => {
    const { owner, path } = await api.createFleet();
    const upload = createUpload(createReadings(10));
    await owner.post(`${path}/readings`, upload);
    await owner.post(`${path}/readings`, {
      ...upload,
      readings: createReadings(5),
    });
    expect(await owner.listSurveys(path)).toMatchObject([{ readingCount: 15 }]);
  });

  test('a reading repeated within a request counts once', async ({ api }) => {
    const { owner, path } = await api.createFleet();
    const reading = createReading();
    await owner.post(
      `${path}/readings`,
      createUpload([reading, { ...reading, id: reading.id.toUpperCase() }])
    );
    expect((await owner.getHeat(path)).heatCells).toMatchObject([{ count: 1 }]);
  });

  test('a cellular reading without a network type is a sample', async ({
    api,
  }) => {
    const { owner, path } = await api.createFleet();
    await owner.post(
      `${path}/readings`,
      createUpload([
        createReading(),
        createReading({ networkType: null, values: {} }),
      ])
    );
    expect((await owner.getHeat(path)).heatCells).toMatchObject([
      { sampleCount: 2 },
    ]);
  });

  test("a later upload cannot alter a reading's values", async ({ api }) => {
    const { owner, path, addMember } = await api.createFleet();
    const member = await addMember();
    const reading = createReading({ values: { rsrp: -95 } });
    await owner.post(`${path}/readings`, createUpload([reading]));
    await member.post(
      `${path}/readings`,
      createUpload([{ ...reading, values: { rsrp: -50 } }])
    );
    expect((await owner.getHeat(path)).heatCells).toMatchObject([{ sum: -95 }]);
  });

  test('a survey keeps its signal type', async ({ api }) => {
    const { owner, path } = await api.createFleet();
    const upload = createUpload([]);
    await owner.post(`${path}/readings`, upload);
    const { body } = await owner.post(
      `${path}/readings`,
      createUpload([], { id: upload.survey.id, signalType: 'wifi' })
    );
    expect(body.error.message).toMatch(/^survey.signalType: /);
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

  test('a reading counts once before and after its snapshot is withdrawn', async ({
    api,
  }) => {
    const { owner, path } = await api.createFleet();
    const readings = createReadings(10);
    const snapshot = createUpload(readings.slice(0, 4));
    await owner.post(`${path}/readings`, snapshot);
    await owner.post(`${path}/readings`, createUpload(readings));
    expect((await owner.getHeat(path)).heatCells).toMatchObject([
      { count: 10 },
    ]);
    await owner.delete(`${path}/surveys/${snapshot.survey.id}`);
    expect((await owner.getHeat(path)).heatCells).toMatchObject([
      { count: 10 },
    ]);
  });

  test('withdrawal restores the heat, extremes included', async ({ api }) => {
    const { owner, path } = await api.createFleet();
    await owner.post(`${path}/readings`, createUpload(createReadings(2)));
    const expected = await owner.getHeat(path);
    const upload = createUpload([
      createReading({ values: { rsrp: -140 }, t: '2026-04-01T00:00:00Z' }),
      createReading({ values: { rsrp: -44 } }),
      createReading({ carrier: 'Skylark' }),
    ]);
    await owner.post(`${path}/readings`, upload);
    expect(
      (await owner.delete(`${path}/surveys/${upload.survey.id}`)).status
    ).toBe(204);
    expect(await owner.getHeat(path)).toEqual(expected);
  });

  test("a member's copy of a survey leaves the original untouched", async ({
    api,
  }) => {
    const { owner, path, addMember } = await api.createFleet();
    const member = await addMember();
    const { survey, readings } = createUpload(createReadings(3));
    await owner.post(`${path}/readings`, { survey, readings });
    const expected = await owner.listSurveys(path);
    await member.post(
      `${path}/readings`,
      createUpload([...readings, createReading()], {
        id: survey.id,
        name: 'Copy',
      })
    );
    await member.delete(`${path}/surveys/${survey.id}`);
    expect(await owner.listSurveys(path)).toEqual(expected);
    expect((await owner.getHeat(path)).heatCells).toMatchObject([{ count: 3 }]);
  });

  test("only the owner withdraws another member's upload", async ({ api }) => {
    const { owner, path, addMember } = await api.createFleet();
    const [author, member] = [await addMember(), await addMember()];
    const upload = createUpload(createReadings(1));
    await author.post(`${path}/readings`, upload);
    const surveyPath = `${path}/surveys/${upload.survey.id}?uploadedBy=${author.user.id}`;
    expect((await member.delete(surveyPath)).errorCode).toBe('notFleetOwner');
    expect((await owner.delete(surveyPath)).status).toBe(204);
  });

  test('uploadedBy selects one of two uploads of a survey', async ({ api }) => {
    const { owner, path, addMember } = await api.createFleet();
    const member = await addMember();
    const upload = createUpload(createReadings(1));
    await owner.post(`${path}/readings`, upload);
    await member.post(`${path}/readings`, upload);
    const surveyPath = `${path}/surveys/${upload.survey.id}`;
    expect(
      (await member.delete(`${surveyPath}?uploadedBy=${owner.user.id}`)).status
    ).toBe(403);
    await owner.delete(`${surveyPath}?uploadedBy=${member.user.id}`);
    expect(await owner.listSurveys(path)).toMatchObject([
      { uploadedBy: { uid: owner.user.id } },
    ]);
  });

  test("the owner's repeated withdrawal keeps a teammate's upload of that survey", async ({
    api,
  }) => {
    const { owner, path, addMember } = await api.createFleet();
    const member = await addMember();
    const upload = createUpload(createReadings(1));
    await owner.post(`${path}/readings`, upload);
    await member.post(`${path}/readings`, upload);
    const surveyPath = `${path}/surveys/${upload.survey.id}`;
    await owner.delete(surveyPath);
    expect((await owner.delete(surveyPath)).status).toBe(404);
    expect(await owner.listSurveys(path)).toMatchObject([
      { uploadedBy: { uid: member.user.id } },
    ]);
  });

  test('withdrawing an unknown survey answers 404', async ({ api }) => {
    const { owner, path } = await api.createFleet();
    expect(
      (await owner.delete(`${path}/surveys/${crypto.randomUUID()}`)).status
    ).toBe(404);
  });

  test('an upload stays when its author leaves', async ({ api }) => {
    const { owner, path, addMember } = await api.createFleet();
    const member = await addMember();
    await member.post(`${path}/readings`, createUpload(createReadings(3)));
    await member.delete(`${path}/members/${member.user.id}`);
    expect(await owner.listSurveys(path)).toMatchObject([{ readingCount: 3 }]);
  });

  test.for([
    ['values.rsrp', { values: { rsrp: -141 } }],
    ['values.sinr', { networkType: 'none', values: { sinr: 3 } }],
    ['values.light', { values: { light: 300 } }],
    ['geohash7', { geohash7: 'gcpuvr2x' }],
    ['t', { t: '0000-01-01T00:00:00Z' }],
    ['carrier', { carrier: 'a\u0000b' }],
    ['id', { id: '7' }],
  ])(
    'an invalid %s refuses the whole upload',
    async ([field, overrides], { api }) => {
      const { owner, path } = await api.createFleet();
      const { status, body } = await owner.post(
        `${path}/readings`,
        createUpload([createReading(), createReading(overrides)])
      );
      expect(status).toBe(400);
      expect(body.error.message).toContain(`readings.1.${field}: `);
      expect(await owner.listSurveys(path)).toEqual([]);
    }
  );
});

import { gzipSync } from 'node:zlib';

import { describe, expect } from 'vitest';

import { createReading, createReadings, createUpload } from '../../factories';
import { IMPLEMENTATIONS } from './implementations';

describe.each(IMPLEMENTATIONS)('uploads on the $name', ({ test }) => {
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

  test.for([
    ['values.rsrp', { values: { rsrp: -141 } }],
    ['values.sinr', { networkType: 'none', values: { sinr: 3 } }],
    ['values.light', { values: { light: 300 } }],
    ['geohash7', { geohash7: 'gcpuvr2x' }],
    ['t', { t: '0000-01-01T00:00:00Z' }],
    ['carrier', { carrier: 'a\u0000b' }],
    ['id', { id: '7' }],
  ])(
    'an invalid %s rejects the whole upload',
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

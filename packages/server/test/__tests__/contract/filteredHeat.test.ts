import { encodeGeohash7 } from '@wavetrail/shared';
import { describe, expect } from 'vitest';

import { createReadings } from '../../factories';
import { IMPLEMENTATIONS } from './implementations';

describe.each(IMPLEMENTATIONS)('filtered heat on the $name', ({ test }) => {
  test("uploadedBy counts a reading in two of the member's uploads once", async ({
    api,
  }) => {
    const { owner, path, addMember } = await api.createFleet();
    const member = await addMember();
    const readings = createReadings(5);
    await owner.uploadSurvey(path, readings);
    await member.uploadSurvey(path, readings.slice(0, 2));
    await member.uploadSurvey(path, readings.slice(0, 3));
    const { heatCells } = await owner.getHeat(path, {
      uploadedBy: member.user.id,
    });
    expect(heatCells).toMatchObject([{ count: 3 }]);
  });

  test('a copy of part of a long survey leaves the original whole', async ({
    api,
  }) => {
    const { owner, path, addMember } = await api.createFleet();
    const member = await addMember();
    const readings = createReadings(1000);
    await owner.uploadSurvey(path, readings);
    await member.uploadSurvey(path, readings.slice(300, 700));
    const results = await Promise.all(
      [owner, member].map(({ user }) =>
        owner.getHeat(path, { uploadedBy: user.id })
      )
    );
    expect(results).toMatchObject([
      { heatCells: [{ count: 1000 }] },
      { heatCells: [{ count: 400 }] },
    ]);
  });

  test("surveyId selects nothing of another fleet's upload", async ({
    api,
  }) => {
    const otherFleet = await api.createFleet();
    const survey = await otherFleet.owner.uploadSurvey(otherFleet.path, [{}]);
    const { owner, path } = await api.createFleet();
    expect(
      (await owner.getHeat(path, { surveyId: survey.id })).heatCells
    ).toEqual([]);
  });

  test('startDate and endDate are UTC days, both included', async ({ api }) => {
    const { owner, path } = await api.createFleet();
    await owner.uploadSurvey(path, [
      { t: '2026-03-20T00:59:59+01:00' },
      { t: '2026-03-20T00:00:00Z', values: { rsrp: -70 } },
      { t: '2026-03-21T23:59:59.999Z', values: { rsrp: -80 } },
      { t: '2026-03-22T00:00:00Z' },
    ]);
    const { heatCells } = await owner.getHeat(path, {
      startDate: '2026-03-20',
      endDate: '2026-03-21',
    });
    expect(heatCells).toMatchObject([{ sum: -150, count: 2 }]);
  });

  test.for([
    ['startDate', 'startDate=2026-03-20T12:00:00Z'],
    ['endDate', 'endDate=2026-02-30'],
    ['endDate', 'startDate=2026-03-21&endDate=2026-03-20'],
    ['uploadedBy', 'uploadedBy=Ada'],
    ['surveyId', 'surveyId=7'],
  ])('an invalid %s is rejected: %s', async ([field, query], { api }) => {
    const { owner, path } = await api.createFleet();
    const { body } = await owner.get(
      `${path}/heat?metric=rsrp&bbox=0,0,1,1&${query}`
    );
    expect(body.error.message).toContain(`${field}: `);
  });
});

/** Five heat cells in two rows, in the order of the pages. */
const SCATTERED_READINGS = [
  { lat: -30, lon: 10 },
  { lat: -30, lon: 20 },
  { lat: -30, lon: 170 },
  { lat: 60, lon: -170 },
  { lat: 60, lon: 10 },
].map((coordinate, index) => ({
  geohash7: encodeGeohash7(coordinate),
  t: `2026-03-2${index}T12:00:00Z`,
  values: { rsrp: -70 - index },
}));

async function listPages(api, readings, query) {
  const { owner, path } = await api.createFleet();
  await owner.uploadSurvey(path, readings);
  return owner.listHeatPages(path, query);
}

function getPageSums(page) {
  return page.heatCells.map(heatCell => heatCell.sum);
}

describe.each(IMPLEMENTATIONS)('heat pages on the $name', ({ test }) => {
  test('the pages hold each geohash-7 cell once', async ({ api }) => {
    const pages = await listPages(api, SCATTERED_READINGS, { pageSize: 2 });
    expect(pages.map(getPageSums)).toEqual([[-70, -71], [-72, -73], [-74]]);
  });

  test('the filters apply to every page', async ({ api }) => {
    const pages = await listPages(api, SCATTERED_READINGS, {
      pageSize: 2,
      startDate: '2026-03-21',
    });
    expect(pages.map(getPageSums)).toEqual([
      [-71, -72],
      [-73, -74],
    ]);
  });

  test('the first page gives the number of pages', async ({ api }) => {
    const pages = await listPages(api, SCATTERED_READINGS, { pageSize: 2 });
    expect(pages[0].pageCount).toBe(3);
  });

  test('a page of only stale cells does not end the export', async ({
    api,
  }) => {
    const [first, second] = SCATTERED_READINGS;
    const pages = await listPages(api, [{ ...first, values: {} }, second], {
      pageSize: 1,
    });
    expect(pages.map(getPageSums)).toEqual([[], [-71]]);
  });

  test('a fleet without readings has one empty page', async ({ api }) => {
    expect(await listPages(api, [])).toMatchObject([
      { heatCells: [], nextCursor: null },
    ]);
  });

  test.for(['cursor=1', 'pageSize=0', 'pageSize=2001'])(
    '%s is rejected',
    async (query, { api }) => {
      const { owner, path } = await api.createFleet();
      expect(
        (await owner.get(`${path}/cells?metric=rsrp&${query}`)).status
      ).toBe(400);
    }
  );
});

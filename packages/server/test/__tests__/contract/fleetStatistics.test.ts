import {
  DAY_DURATION_MS,
  fleetTotalsResponseSchema,
  memberListResponseSchema,
  uploaderListResponseSchema,
} from '@wavetrail/shared';
import { describe, expect } from 'vitest';

import { createReadings, NEARBY_GEOHASH } from '../../factories';
import { IMPLEMENTATIONS } from './implementations';

function formatPastTime(dayCount) {
  return new Date(Date.now() - dayCount * DAY_DURATION_MS).toISOString();
}

/** Uploads each of `readingLists` as a survey, and returns the fleet's totals. */
async function getTotals(api, ...readingLists) {
  const { path, addMember } = await api.createFleet();
  const member = await addMember();
  for (const readings of readingLists) {
    await member.uploadSurvey(path, readings);
  }
  const { body } = await member.get(`${path}/totals`);
  return fleetTotalsResponseSchema.parse(body);
}

describe.each(IMPLEMENTATIONS)('fleet totals on the $name', ({ test }) => {
  test('a new fleet has measured nothing', async ({ api }) => {
    expect(await getTotals(api)).toEqual({
      heatCellCount: 0,
      readingCount: 0,
      newHeatCellCount: 0,
      newReadingCount: 0,
    });
  });

  test('a reading in two uploads counts once', async ({ api }) => {
    const readings = createReadings(3);
    expect(await getTotals(api, readings.slice(1), readings)).toMatchObject({
      heatCellCount: 1,
      readingCount: 3,
    });
  });

  test('a heat cell with only stale readings is not counted', async ({
    api,
  }) => {
    expect((await getTotals(api, [{ values: {} }])).heatCellCount).toBe(0);
  });

  test('a reading is new for 30 days after it was measured', async ({
    api,
  }) => {
    const totals = await getTotals(
      api,
      [0, 28, 30].map(dayCount => ({ t: formatPastTime(dayCount) }))
    );
    expect(totals.newReadingCount).toBe(2);
  });

  test('a heat cell is new only if it has no older reading', async ({
    api,
  }) => {
    const totals = await getTotals(api, [
      { t: formatPastTime(90) },
      { t: formatPastTime(1) },
      { t: formatPastTime(1), geohash7: NEARBY_GEOHASH },
    ]);
    expect(totals).toMatchObject({ heatCellCount: 2, newHeatCellCount: 1 });
  });
});

describe.each(IMPLEMENTATIONS)('member activity on the $name', ({ test }) => {
  test("the member list counts each member's uploads and distinct readings", async ({
    api,
  }) => {
    const { owner, path, addMember } = await api.createFleet();
    const member = await addMember();
    const readings = createReadings(3);
    await member.uploadSurvey(path, readings.slice(1));
    await member.uploadSurvey(path, readings);
    const [{ uploadedAt }] = await owner.listSurveys(path);
    const { body } = await owner.get(`${path}/members`);
    expect(memberListResponseSchema.parse(body).members).toMatchObject([
      { uploadCount: 0, readingCount: 0, lastUploadDate: null },
      {
        uploadCount: 2,
        readingCount: 3,
        lastUploadDate: uploadedAt.slice(0, 10),
      },
    ]);
  });

  test('any member lists the people who have uploads', async ({ api }) => {
    const { owner, path, addMember } = await api.createFleet();
    const member = await addMember();
    await owner.uploadSurvey(path, createReadings(2));
    const { body } = await member.get(`${path}/uploaders`);
    expect(uploaderListResponseSchema.parse(body).uploaders).toMatchObject([
      {
        uid: owner.user.id,
        displayName: 'Ada',
        isMember: true,
        readingCount: 2,
      },
    ]);
  });

  test('an uploader who has left stays listed', async ({ api }) => {
    const { owner, path, addMember } = await api.createFleet();
    const member = await addMember();
    await member.uploadSurvey(path, createReadings(1));
    await member.delete(`${path}/members/${member.user.id}`);
    const { body } = await owner.get(`${path}/uploaders`);
    expect(body.uploaders).toMatchObject([
      { uid: member.user.id, isMember: false },
    ]);
  });
});

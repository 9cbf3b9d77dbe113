import { accountUploadListResponseSchema } from '@wavetrail/shared';
import { describe, expect } from 'vitest';

import { createReading, createReadings, createUpload } from '../../factories';
import { IMPLEMENTATIONS } from './implementations';

describe.each(IMPLEMENTATIONS)('withdrawals on the $name', ({ test }) => {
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

  test.for(['member', 'owner'])(
    "withdrawUploads from the %s withdraws a departing member's uploads",
    async (role, { api }) => {
      const { owner, path, addMember } = await api.createFleet();
      const member = await addMember();
      await owner.uploadSurvey(path, createReadings(1));
      await member.uploadSurvey(path, createReadings(3));
      await { member, owner }[role].delete(
        `${path}/members/${member.user.id}?withdrawUploads=true`
      );
      expect((await owner.getHeat(path)).heatCells).toMatchObject([
        { count: 1 },
      ]);
    }
  );
});

/** The owner has one reading. A removed member has surveys of 2 and 4. */
async function createFleetWithFormerMember(api) {
  const { owner, fleet, path, addMember } = await api.createFleet();
  const formerMember = await addMember();
  const ownerSurvey = await owner.uploadSurvey(path, createReadings(1));
  const survey = await formerMember.uploadSurvey(path, createReadings(2));
  await formerMember.uploadSurvey(path, createReadings(4));
  await owner.delete(`${path}/members/${formerMember.user.id}`);
  const countFleetReadings = async () =>
    (await owner.getHeat(path)).heatCells[0].count;
  return { formerMember, fleet, survey, ownerSurvey, countFleetReadings };
}

describe.each(IMPLEMENTATIONS)('a former member on the $name', ({ test }) => {
  test('lists their own uploads with the fleet', async ({ api }) => {
    const { formerMember, fleet } = await createFleetWithFormerMember(api);
    const { body } = await formerMember.get('/account/uploads');
    const { id, name } = fleet;
    expect(accountUploadListResponseSchema.parse(body).uploads).toMatchObject([
      { readingCount: 4, fleet: { id, name } },
      { readingCount: 2, fleet: { id, name } },
    ]);
  });

  test('withdraws one upload', async ({ api }) => {
    const { formerMember, fleet, survey, countFleetReadings } =
      await createFleetWithFormerMember(api);
    const { status } = await formerMember.delete(
      `/account/uploads/${fleet.id}/${survey.id}`
    );
    expect(status).toBe(204);
    expect(await countFleetReadings()).toBe(5);
  });

  test('withdraws all of their uploads in a fleet', async ({ api }) => {
    const { formerMember, fleet, countFleetReadings } =
      await createFleetWithFormerMember(api);
    await formerMember.delete(`/account/uploads/${fleet.id}`);
    expect(await countFleetReadings()).toBe(1);
  });

  test("cannot withdraw someone else's upload", async ({ api }) => {
    const { formerMember, fleet, ownerSurvey } =
      await createFleetWithFormerMember(api);
    const { status } = await formerMember.delete(
      `/account/uploads/${fleet.id}/${ownerSurvey.id}`
    );
    expect(status).toBe(404);
  });
});

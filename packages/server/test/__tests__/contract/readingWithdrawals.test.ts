import { getReadingIdSuffix } from '@wavetrail/shared';
import { describe, expect } from 'vitest';

import { createReading, createUpload, NEARBY_GEOHASH } from '../../factories';
import { IMPLEMENTATIONS } from './implementations';

const KEPT_READING = createReading();
const WITHDRAWN_READING = createReading({ geohash7: NEARBY_GEOHASH });
const UPLOAD = createUpload([KEPT_READING, WITHDRAWN_READING]);

function withdrawReadings(client, path, readings) {
  return client.post(`${path}/surveys/${UPLOAD.survey.id}/withdrawals`, {
    readingIdSuffixes: readings.map(getReadingIdSuffix),
  });
}

describe.each(IMPLEMENTATIONS)(
  'withdrawing readings on the $name',
  ({ test }) => {
    test.for([
      { name: 'heat', loadResult: ({ owner, path }) => owner.getHeat(path) },
      {
        name: 'filtered heat',
        loadResult: ({ owner, path }) =>
          owner.getHeat(path, { surveyId: UPLOAD.survey.id }),
      },
      {
        name: 'upload list',
        loadResult: ({ owner, path }) => owner.listSurveys(path),
      },
    ])('restores the $name', async ({ loadResult }, { api }) => {
      const fleet = await api.createFleet();
      const { owner, path } = fleet;
      await owner.post(`${path}/readings`, {
        ...UPLOAD,
        readings: [KEPT_READING],
      });
      const expected = await loadResult(fleet);
      await owner.post(`${path}/readings`, UPLOAD);

      await withdrawReadings(owner, path, [WITHDRAWN_READING]);

      expect(await loadResult(fleet)).toEqual(expected);
    });

    test('deletes an upload of which no reading remains', async ({ api }) => {
      const { owner, path } = await api.createFleet();
      await owner.post(`${path}/readings`, UPLOAD);

      await withdrawReadings(owner, path, UPLOAD.readings);

      expect(await owner.listSurveys(path)).toEqual([]);
    });

    test('keeps a reading that another upload holds', async ({ api }) => {
      const { owner, path } = await api.createFleet();
      await owner.post(`${path}/readings`, UPLOAD);
      await owner.post(`${path}/readings`, createUpload([WITHDRAWN_READING]));
      const expected = await owner.getHeat(path);

      await withdrawReadings(owner, path, [WITHDRAWN_READING]);

      expect(await owner.getHeat(path)).toEqual(expected);
    });

    test("answers 404 for another member's upload", async ({ api }) => {
      const { owner, path, addMember } = await api.createFleet();
      await owner.post(`${path}/readings`, UPLOAD);

      const { status } = await withdrawReadings(
        await addMember(),
        path,
        UPLOAD.readings
      );

      expect(status).toBe(404);
    });
  }
);

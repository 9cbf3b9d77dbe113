import {
  createCellularReading,
  createLightReading,
  createNoServiceReading,
  createScanReading,
  ORIGIN,
  START_TIME_MS,
} from '../../../../test/factories';
import { FakeApi } from '../../../../test/fakeApi/FakeApi';
import { listFleetReadings } from '../../../../test/fakeApi/state';
import {
  createCellularReadings,
  createExclusionZone,
  flushTasks,
  installFakeTimers,
  launchOwnerPhone,
} from '../../../../test/fakeApi/testPhone';
import {
  createHeatQuery,
  listHeatCells,
  storeSurvey,
} from '../../../../test/storage';
import { offsetCoordinate } from '../../../helpers/geometry';
import { copyReadingLinks, insertReadings } from '../../archive/readingWrites';
import { SurveyArchive } from '../../archive/SurveyArchive';
import { findSurvey } from '../../database/surveys';

installFakeTimers();

const OUTSIDE_ZONE = offsetCoordinate(ORIGIN, 0, 210);

let api;
let phone;
beforeEach(async () => {
  api = new FakeApi();
  phone = await launchOwnerPhone(api);
});

const getFleetReadings = () => listFleetReadings(api.state.fleets[0]);

async function uploadSurvey({ id }) {
  await phone.uploadQueue.enqueueUpload(id);
  await flushTasks();
}

async function uploadReadings(readings, surveyOverrides) {
  const survey = await storeSurvey(phone.database, readings, surveyOverrides);
  await uploadSurvey(survey);
  return survey;
}

async function storeSnapshot(survey) {
  const snapshot = await storeSurvey(phone.database, []);
  await phone.database.runTransaction(transaction =>
    copyReadingLinks(transaction, survey.id, snapshot.id)
  );
  return snapshot;
}

function appendReadings({ id }, readingCount) {
  return phone.database.runTransaction(transaction =>
    insertReadings(transaction, id, createCellularReadings(readingCount))
  );
}

async function withdrawSurvey({ id }) {
  const uploads = await phone.fleetUploadService.listUploads();
  await phone.fleetUploadService.withdrawUpload(
    uploads.find(upload => upload.id === id)
  );
}

describe('the request body', () => {
  const getSentReadings = () => api.requests.at(-1).body.readings;
  const commonFields = {
    id: expect.any(String),
    geohash7: 'u173zms',
    t: '2026-06-15T10:00:00.000Z',
  };

  test('holds no cell id or exact position', async () => {
    await uploadReadings([createCellularReading({ cellDetail: { sinr: 7 } })]);
    expect(getSentReadings()).toEqual([
      {
        ...commonFields,
        carrier: 'Northlink',
        carrierCode: '00101',
        networkType: 'LTE',
        values: { signalStrength: -95, rsrp: -95, sinr: 7 },
      },
    ]);
  });

  test('holds no SSID or BSSID', async () => {
    await uploadReadings([createScanReading()]);
    expect(getSentReadings()).toEqual([
      { ...commonFields, values: { wifi: -60 } },
    ]);
  });

  test('holds no occluded light reading', async () => {
    await uploadReadings([
      createLightReading({ value: 0, readingStatus: 'occluded' }),
      createLightReading(),
    ]);
    expect(getSentReadings()).toEqual([
      { ...commonFields, daylightPeriod: 'daylight', values: { light: 500 } },
    ]);
  });

  test('holds no malformed carrier code', async () => {
    await uploadReadings([createCellularReading({ cellDetail: { mnc: '1' } })]);
    expect(getFleetReadings()).toMatchObject([{ carrierCode: null }]);
  });

  test('holds no control character from an imported carrier name', async () => {
    await uploadReadings([
      createCellularReading({ cellDetail: { carrier: 'North\nlink\0' } }),
    ]);
    expect(getFleetReadings()).toMatchObject([{ carrier: 'North link' }]);
  });
});

test('the fleet heatmap equals the personal one, with stale and no-service readings', async () => {
  await uploadReadings([
    createCellularReading({ value: -90 }),
    createCellularReading({ value: -60, readingStatus: 'stale' }),
    createNoServiceReading(),
  ]);
  const { heatCells } = await phone.remoteHeatSource.queryHeat(
    'fleet',
    createHeatQuery()
  );

  expect(heatCells).toMatchObject([
    { sum: -90, sampleCount: 3, noServiceCount: 1 },
  ]);
  const [personalCell] = await listHeatCells(phone.database);
  expect(heatCells).toEqual([
    { ...personalCell, lastMeasuredAt: Date.parse('2026-06-15') },
  ]);
});

test('10 readings recorded after clearing local data all arrive', async () => {
  const { id } = await uploadReadings(createCellularReadings(10));
  await phone.clearSharingData();
  await new SurveyArchive(phone.context).deleteSurveys([id]);
  await uploadReadings(createCellularReadings(10));

  expect(getFleetReadings()).toHaveLength(20);
});

test('a reading in a snapshot and its survey counts once throughout', async () => {
  const survey = await storeSurvey(phone.database, createCellularReadings(6));
  const snapshot = await storeSnapshot(survey);
  await appendReadings(survey, 4);

  await uploadSurvey(snapshot);
  expect(getFleetReadings()).toHaveLength(6);
  await uploadSurvey(survey);
  expect(getFleetReadings()).toHaveLength(10);
  await withdrawSurvey(snapshot);
  expect(getFleetReadings()).toHaveLength(10);
});

test('uploading a background survey again adds its new readings', async () => {
  const survey = await uploadReadings(createCellularReadings(6), {
    signalType: 'background',
  });
  await appendReadings(survey, 4);
  await uploadSurvey(survey);

  expect(await phone.fleetUploadService.listUploads()).toMatchObject([
    { readingCount: 10 },
  ]);
});

test('uploading a trimmed survey again takes the cut readings out', async () => {
  const readings = [0, 1000, 2000].map(offsetMs =>
    createCellularReading({ t: START_TIME_MS + offsetMs })
  );
  const survey = await uploadReadings(readings);
  await new SurveyArchive(phone).trimSurvey(survey.id, [
    readings[0].t,
    readings[1].t,
  ]);

  await uploadSurvey(survey);

  expect(getFleetReadings()).toHaveLength(2);
});

test('a withdrawn survey is no longer marked as uploaded', async () => {
  const survey = await uploadReadings(createCellularReadings(3));
  await withdrawSurvey(survey);

  expect(getFleetReadings()).toEqual([]);
  expect(await findSurvey(phone.database, survey.id)).toMatchObject({
    fleetUploadedAt: null,
  });
});

test('a request in flight does not undo a withdrawal', async () => {
  const survey = await uploadReadings(createCellularReadings(3));
  phone.network.fetch.mockImplementationOnce(async (url, options) => {
    await new Promise(resolve => setTimeout(resolve, 1000));
    return api.fetch(url, options);
  });
  await uploadSurvey(survey);
  await Promise.all([
    withdrawSurvey(survey),
    jest.advanceTimersByTimeAsync(2000),
  ]);

  expect(getFleetReadings()).toEqual([]);
});

describe('exclusion zones', () => {
  test('a zone drawn while an upload is queued applies to it', async () => {
    const outsideReading = createCellularReading(OUTSIDE_ZONE);
    api.isOffline = true;
    await uploadReadings([createCellularReading(), outsideReading]);
    await phone.exclusionZoneService.saveZone(createExclusionZone());
    api.isOffline = false;
    await jest.advanceTimersByTimeAsync(5000);

    expect(getFleetReadings()).toMatchObject([{ id: outsideReading.id }]);
  });

  test('a zone deleted while an upload is queued still applies to it', async () => {
    const zone = createExclusionZone();
    const outsideReading = createCellularReading(OUTSIDE_ZONE);
    await phone.exclusionZoneService.saveZone(zone);
    api.isOffline = true;
    await uploadReadings([createCellularReading(), outsideReading]);
    await phone.exclusionZoneService.deleteZone(zone.id);
    api.isOffline = false;
    await jest.advanceTimersByTimeAsync(5000);

    expect(getFleetReadings()).toMatchObject([{ id: outsideReading.id }]);
  });

  describe('added over 35 of 40 uploaded readings', () => {
    let survey;
    beforeEach(async () => {
      survey = await uploadReadings([
        ...createCellularReadings(35),
        ...createCellularReadings(5, OUTSIDE_ZONE),
      ]);
      await phone.exclusionZoneService.saveZone(createExclusionZone());
    });

    test('uploading again leaves 5 in the fleet', async () => {
      await uploadSurvey(survey);
      expect(getFleetReadings()).toHaveLength(5);
    });

    test.each([
      ['withdrawal', ''],
      ['readings', '/readings'],
    ])(
      'a lost response to the %s still leaves 5',
      async (_description, pathSuffix) => {
        api.failNextRequest('timeoutAfterCommit', pathSuffix);
        await uploadSurvey(survey);
        await jest.advanceTimersByTimeAsync(60_000);
        expect(getFleetReadings()).toHaveLength(5);
      }
    );
  });

  describe('added over a reading of an uploaded snapshot that was then deleted', () => {
    let excludedReading;
    let outsideReading;
    let survey;
    beforeEach(async () => {
      excludedReading = createCellularReading();
      outsideReading = createCellularReading(OUTSIDE_ZONE);
      survey = await uploadReadings([excludedReading, outsideReading]);
      const snapshot = await storeSnapshot(survey);
      await uploadSurvey(snapshot);
      await new SurveyArchive(phone.context).deleteSurveys([snapshot.id]);
      await phone.exclusionZoneService.saveZone(createExclusionZone());
    });

    test('uploading the survey again withdraws that reading', async () => {
      await uploadSurvey(survey);

      expect(getFleetReadings()).toMatchObject([{ id: outsideReading.id }]);
    });

    test('no request holds its whole id, which has a timestamp', async () => {
      const earlierRequestCount = api.requests.length;

      await uploadSurvey(survey);

      const requests = api.requests.slice(earlierRequestCount);
      expect(JSON.stringify(requests)).not.toContain(excludedReading.id);
    });
  });

  test('a survey wholly inside a zone sends nothing and says so', async () => {
    await phone.exclusionZoneService.saveZone(createExclusionZone());
    await uploadReadings(createCellularReadings(3));

    expect(api.state.fleets[0].uploads).toEqual([]);
    expect(phone.uploadQueueStore.getState().items).toMatchObject([
      {
        status: 'failed',
        errorMessage: expect.stringContaining('private areas'),
        canRetry: false,
      },
    ]);
  });

  test('the preview counts shared, excluded and unusable readings', async () => {
    await phone.exclusionZoneService.saveZone(createExclusionZone());
    const { id } = await storeSurvey(phone.database, [
      createScanReading(),
      createScanReading(OUTSIDE_ZONE),
      createScanReading({ ...OUTSIDE_ZONE, readingStatus: 'stale' }),
      createScanReading({ ...OUTSIDE_ZONE, radioDetails: [] }),
    ]);
    const preview = phone.fleetUploadService.previewUpload(id);
    await flushTasks();

    expect(await preview).toEqual({
      sharedReadingCount: 1,
      excludedReadingCount: 1,
      unusableReadingCount: 2,
      affectedUploads: [],
    });
  });
});

import { sum } from 'd3-array';
import { addDays, format } from 'date-fns';

import {
  createCellularReading,
  createNoServiceReading,
  ORIGIN,
  START_TIME_MS,
} from '../../../../test/factories';
import { FakeApi } from '../../../../test/fakeApi/FakeApi';
import {
  createCellularReadings,
  createExclusionZone,
  flushTasks,
  installFakeTimers,
  launchSignedInPhone,
  relaunchPhone,
  signIn,
} from '../../../../test/fakeApi/testPhone';
import { storeSurvey } from '../../../../test/storage';
import { offsetCoordinate } from '../../../helpers/geometry';
import { copyReadingLinks } from '../../archive/readingWrites';
import { SurveyArchive } from '../../archive/SurveyArchive';
import { updateSurvey } from '../../database/surveys';
import { saveReading } from '../../recording/saveReading';

installFakeTimers();

let api;
let phone;
beforeEach(async () => {
  api = new FakeApi();
  phone = await launchSignedInPhone(api);
});

const setEnabled = isEnabled =>
  phone.communityContributor.setContributionEnabled(isEnabled);
const runRetries = () => jest.advanceTimersByTimeAsync(600_000);
const listBatches = () =>
  api.requests
    .filter(({ path }) => path === '/community/cells')
    .map(({ body }) => body);
const countContributedReadings = () =>
  sum(api.state.communityCells, cell =>
    cell.metric === 'signalStrength' ? cell.count : 0
  );

async function recordReadings(survey, readings) {
  for (const reading of readings) {
    await saveReading(phone.context, reading, reading, () => survey.id);
  }
  await flushTasks();
}

async function startSurvey(readings, overrides = { status: 'recording' }) {
  const survey = await storeSurvey(phone.database, [], overrides);
  await recordReadings(survey, readings);
  return survey;
}

async function commitSurveyChange(operation) {
  await phone.database.runTransaction(operation);
  phone.events.emit('surveysChanged');
  await flushTasks();
}

function saveSurvey({ id }) {
  return commitSurveyChange(transaction =>
    updateSurvey(transaction, id, { status: 'saved' })
  );
}

async function saveSnapshot(survey) {
  const snapshot = await storeSurvey(phone.database, []);
  await commitSurveyChange(transaction =>
    copyReadingLinks(transaction, survey.id, snapshot.id)
  );
}

async function runSurvey(readings = createCellularReadings(5)) {
  await saveSurvey(await startSurvey(readings));
}

test('writes nothing to the community store by default', async () => {
  await runSurvey();
  await runRetries();
  expect(listBatches()).toEqual([]);
});

test('sends only the readings recorded while contribution was on', async () => {
  const survey = await startSurvey(createCellularReadings(3));
  await setEnabled(true);
  await recordReadings(survey, createCellularReadings(2));
  await saveSurvey(survey);
  expect(countContributedReadings()).toBe(2);
});

describe('with contribution on', () => {
  beforeEach(() => setEnabled(true));

  test('sends daily totals without stale values, ids or times', async () => {
    await runSurvey([
      createCellularReading({ value: -90 }),
      createCellularReading({ value: -100 }),
      createCellularReading({ value: -50, readingStatus: 'stale' }),
      createNoServiceReading(),
    ]);
    const fields = {
      geohash7: 'u173zms',
      carrier: '00101',
      networkType: 'LTE',
      metric: 'signalStrength',
      day: format(START_TIME_MS, 'yyyy-MM-dd'),
    };
    expect(listBatches()[0].heatCells).toEqual([
      { ...fields, metric: 'rsrp', sum: -190, count: 2 },
      { ...fields, sum: -190, count: 2, sampleCount: 3, freshSampleCount: 2 },
      { ...fields, networkType: 'none', sum: 0, count: 1, sampleCount: 1 },
    ]);
  });

  test('sends the sample count of a cell whose readings were all stale', async () => {
    await runSurvey(createCellularReadings(3, { readingStatus: 'stale' }));
    expect(api.state.communityCells).toMatchObject([
      { metric: 'signalStrength', sum: 0, count: 0, sampleCount: 3 },
    ]);
  });

  test('leaves out a reading with an unknown MNC and sends the rest', async () => {
    await runSurvey([
      createCellularReading({ cellDetail: { mnc: '' } }),
      createCellularReading(),
    ]);
    expect(countContributedReadings()).toBe(1);
  });

  test('splits a long route into several batches', async () => {
    await runSurvey(
      Array.from({ length: 100 }, (_, index) =>
        createCellularReading(offsetCoordinate(ORIGIN, 0, index * 200))
      )
    );
    expect(listBatches()).toHaveLength(2);
    expect(countContributedReadings()).toBe(100);
  });

  test('sends a reading in a snapshot and its survey once', async () => {
    const survey = await startSurvey(createCellularReadings(3));
    await saveSnapshot(survey);
    await recordReadings(survey, createCellularReadings(2));
    await saveSurvey(survey);
    expect(countContributedReadings()).toBe(5);
  });

  test('sends nothing of a discarded survey', async () => {
    const { id } = await startSurvey(createCellularReadings(3));
    await new SurveyArchive(phone.context).deleteSurveys([id]);
    await runRetries();
    expect(listBatches()).toEqual([]);
  });

  test('sends a background survey only once its day has ended', async () => {
    await saveSurvey(
      await startSurvey(createCellularReadings(3), { signalType: 'background' })
    );
    expect(listBatches()).toEqual([]);

    jest.setSystemTime(addDays(Date.now(), 1));
    await startSurvey(createCellularReadings(2), {
      signalType: 'background',
      startedAt: Date.now(),
    });
    expect(countContributedReadings()).toBe(3);
  });

  test('counts each reading once when another survey follows a timeout', async () => {
    api.failNextRequest('timeoutAfterCommit');
    await runSurvey();
    await runSurvey();
    await runRetries();
    expect(countContributedReadings()).toBe(10);
  });

  test('counts each reading once across a kill after the commit', async () => {
    api.failNextRequest('timeoutAfterCommit');
    await runSurvey();
    await relaunchPhone(api, phone);

    expect(listBatches()).toHaveLength(2);
    expect(countContributedReadings()).toBe(5);
  });

  test('applies an exclusion zone drawn while a batch is queued', async () => {
    api.failNextRequest('timeout');
    await runSurvey([
      ...createCellularReadings(3),
      createCellularReading(offsetCoordinate(ORIGIN, 0, 500)),
    ]);
    await phone.exclusionZoneService.saveZone(createExclusionZone());
    await runRetries();
    expect(countContributedReadings()).toBe(1);
  });

  test.each([
    ['deleted', zone => phone.exclusionZoneService.deleteZone(zone.id)],
    ['moved', zone => phone.exclusionZoneService.saveZone({ ...zone, lat: 0 })],
    [
      'shrunk',
      zone => phone.exclusionZoneService.saveZone({ ...zone, radiusM: 100 }),
    ],
  ])(
    'never sends readings logged in a zone that is then %s',
    async (_description, changeZone) => {
      const zone = createExclusionZone({ radiusM: 200 });
      await phone.exclusionZoneService.saveZone(zone);
      const survey = await startSurvey([
        ...createCellularReadings(3, offsetCoordinate(ORIGIN, 0, 150)),
        createCellularReading(offsetCoordinate(ORIGIN, 0, 500)),
      ]);
      await changeZone(zone);
      await saveSurvey(survey);
      expect(countContributedReadings()).toBe(1);
    }
  );

  test('never sends readings that version 1.0 queued in a zone that is then deleted', async () => {
    const zone = createExclusionZone();
    await phone.exclusionZoneService.saveZone(zone);
    const survey = await storeSurvey(
      phone.database,
      createCellularReadings(3),
      { status: 'recording' }
    );
    await phone.database.execute(
      'INSERT INTO communityQueue (readingKey) SELECT readingKey FROM readings'
    );
    await phone.exclusionZoneService.deleteZone(zone.id);
    await saveSurvey(survey);
    expect(listBatches()).toEqual([]);
  });

  test('sends readings logged after their zone was deleted', async () => {
    const zone = createExclusionZone();
    await phone.exclusionZoneService.saveZone(zone);
    await phone.exclusionZoneService.deleteZone(zone.id);
    await runSurvey();
    expect(countContributedReadings()).toBe(5);
  });

  test('a rejected batch does not block the next', async () => {
    api.failNextRequest('invalidRequest');
    await runSurvey(createCellularReadings(3));
    await runSurvey(createCellularReadings(2));
    expect(countContributedReadings()).toBe(2);
  });

  test('a batch past the daily quota is sent once Retry-After has passed', async () => {
    api.failNextRequest('rateLimited');
    await runSurvey();
    await jest.advanceTimersByTimeAsync(50_000);
    expect(countContributedReadings()).toBe(0);

    await runRetries();
    expect(countContributedReadings()).toBe(5);
  });

  test('a reading with a future day does not block the rest of its batch', async () => {
    await runSurvey([
      createCellularReading({ t: addDays(Date.now(), 30).getTime() }),
      ...createCellularReadings(2),
    ]);
    expect(countContributedReadings()).toBe(2);
  });

  test('a 401 keeps the queue until the user signs in again', async () => {
    api.expireSessions();
    await runSurvey();
    await signIn(phone, 'Ada');
    expect(countContributedReadings()).toBe(5);
  });

  test('turning it off empties the queue', async () => {
    api.failNextRequest('databaseUnavailable');
    await runSurvey();
    await setEnabled(false);
    await setEnabled(true);
    await runRetries();
    expect(countContributedReadings()).toBe(0);
  });

  test('signing out turns it off', async () => {
    await phone.accountService.signOut();
    expect(phone.settingsStore.getState().isCommunityContributionEnabled).toBe(
      false
    );
  });

  test('signing out empties the queue', async () => {
    api.failNextRequest('databaseUnavailable');
    await runSurvey();
    await phone.accountService.signOut();

    expect(
      await phone.database.execute('SELECT * FROM communityQueue')
    ).toEqual([]);
  });
});

import { flushTasks, installFakeTimers } from '../../../test/fakeApi/testPhone';
import { advanceSeconds } from '../../../test/movement';
import { advanceUntilSettled, callTwice } from '../../../test/recording';
import { listReadings } from '../../../test/storage';
import { createTransferOptions } from '../surveyFile/__tests__/transferFixture';
import {
  countFleetReadings,
  createFleet,
  expectStoredReadingCount,
  importContent,
  launchApp,
  listArchivedReadingCounts,
  recordReadings,
  recordSurvey,
  simulateDrive,
} from './faultInjection';

installFakeTimers();

describe('clearing local data', () => {
  it('ends a survey in progress', async () => {
    const app = await launchApp();
    await recordReadings(app, 2);
    await app.clearLocalData();
    await simulateDrive(app, 2);

    expect(app.liveSurveyStore.getState().status).toBe('idle');
    await expectStoredReadingCount(app, 0);
  });

  it('keeps the remembered lighting targets', async () => {
    const app = await launchApp();
    const light = { routeTarget: { meanLux: 5 }, roomTargets: [] };
    app.targetStore.setState({ light });
    await app.clearLocalData();

    expect(app.targetStore.getState()).toMatchObject({ light });
  });

  it('resets the carrier filter of Map', async () => {
    const app = await launchApp();
    app.mapSelectionStore.setState({ carrier: 'Northlink' });
    await app.clearLocalData();

    expect(app.mapSelectionStore.getState().carrier).toBeNull();
  });

  it('deletes the network on which each SIM last registered', async () => {
    const app = await launchApp();
    const readRegistrations = () =>
      app.platform.keyValueStore.getItem('simRegistrations');
    await recordSurvey(app, 1);
    expect(readRegistrations()).toContain('00101');

    await app.clearLocalData();

    expect(readRegistrations()).not.toContain('00101');
  });

  it('deletes the files of earlier exports', async () => {
    const app = await launchApp();
    await app.platform.fileStorage.createTemporaryFile('drive.csv');
    await app.clearLocalData();

    expect(app.platform.fileStorage.files.size).toBe(0);
  });

  it('lets background logging continue in a new survey', async () => {
    const app = await launchApp();
    await app.backgroundLogger.enableLogging();
    await simulateDrive(app, 40);
    await app.clearLocalData();
    await simulateDrive(app, 30);

    expect(await listArchivedReadingCounts(app)).toEqual([1]);
    await expectStoredReadingCount(app, 1);
  });

  it('during an upload sends only what is recorded afterwards', async () => {
    const app = await launchApp();
    await createFleet(app);
    app.api.failNextRequest('timeout', '/readings');
    await app.uploadQueue.enqueueUpload(await recordSurvey(app, 3));
    await flushTasks();
    await app.clearLocalData();
    await app.uploadQueue.enqueueUpload(await recordSurvey(app, 2));
    await advanceSeconds(60);

    expect(countFleetReadings(app)).toBe(2);
  });
});

describe('two calls at once', () => {
  it('delete one survey and leave the other', async () => {
    const app = await launchApp();
    const surveyId = await recordSurvey(app, 3);
    await recordSurvey(app, 2);
    await callTwice(() => app.surveyArchive.deleteSurveys([surveyId]));

    await expectStoredReadingCount(app, 2);
  });

  it('upload a survey in one request', async () => {
    const app = await launchApp();
    await createFleet(app);
    const surveyId = await recordSurvey(app, 2);
    await callTwice(() => app.uploadQueue.enqueueUpload(surveyId));
    await flushTasks();

    expect(
      app.api.requests.filter(({ path }) => path.endsWith('/readings'))
    ).toHaveLength(1);
  });
});

it('exports and imports a recorded BLE name that held NUL characters', async () => {
  const app = await launchApp();
  const { bleSource, fileStorage } = app.platform;
  await app.surveyRecorder.startSurvey('ble', 1);
  await advanceSeconds(0);
  bleSource.onAdvertisement({ deviceId: 'A', name: 'Tag\0 7\0', rssi: -60 });
  await simulateDrive(app, 1);
  const surveyId = await app.surveyRecorder.stopAndSaveSurvey();
  await advanceUntilSettled(
    app.surveyExporter.exportSurveys([surveyId], 'csv', createTransferOptions())
  );

  const otherApp = await launchApp();
  const [{ content }] = fileStorage.sharedFiles;
  const { surveys } = await importContent(otherApp, content);

  expect(
    await advanceUntilSettled(listReadings(otherApp.database, surveys[0].id))
  ).toMatchObject([{ radioDetails: [{ name: 'Tag 7', rssi: -60 }] }]);
});

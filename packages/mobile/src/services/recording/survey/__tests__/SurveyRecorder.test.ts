import { advanceSeconds, simulateTravel } from '../../../../../test/movement';
import {
  callTwice,
  installFakeTimers,
  LAUNCH_TIME_MS,
  launchRecording,
  launchSurvey,
} from '../../../../../test/recording';
import { listHeatCells } from '../../../../../test/storage';

installFakeTimers();

function listStoredSurveys(app) {
  return app.database.execute('SELECT id FROM surveys');
}

describe('recording', () => {
  describe('after a minute at 2 s', () => {
    let state;

    beforeEach(async () => {
      const app = await launchSurvey();
      await simulateTravel(app.platform, 60);
      state = app.getLiveState();
    });

    it('charts 30 values', () => {
      expect(state.chartPoints.map(point => point.value)).toEqual(
        Array(30).fill(-95)
      );
    });

    it('has a path of 30 points', () => {
      expect(state.openPathSegment.points).toHaveLength(30);
    });

    it('shows the serving cell', () => {
      expect(state.measurement.cellDetail).toMatchObject({
        carrier: 'Northlink',
        cellId: '2744321',
      });
    });
  });

  it('takes the first reading after a second, whatever the interval', async () => {
    const app = await launchSurvey('cellular', 60);
    await simulateTravel(app.platform, 62);

    const readings = await app.listReadings();
    expect(readings.map(({ t }) => t - LAUNCH_TIME_MS)).toEqual([1000, 61_000]);
  });

  it('does not wait a whole long interval after a late first fix', async () => {
    const app = await launchSurvey('cellular', 60);
    await advanceSeconds(3);
    await simulateTravel(app.platform, 63);

    const readings = await app.listReadings();
    expect(readings.map(({ t }) => t - LAUNCH_TIME_MS)).toEqual([6000, 66_000]);
  });

  it('emits each reading as it was stored', async () => {
    const app = await launchSurvey();
    const emittedReadings = [];
    app.events.on('readingSaved', reading => emittedReadings.push(reading));
    await simulateTravel(app.platform, 4);

    expect(emittedReadings).toHaveLength(2);
    expect(await app.listReadings()).toEqual(emittedReadings);
  });

  it.each([0, 61, 1.5])('refuses an interval of %d s', async intervalSec => {
    const app = await launchRecording();

    await expect(
      app.surveyRecorder.startSurvey('cellular', intervalSec)
    ).rejects.toThrow('from 1 to 60 seconds');
  });

  it('refuses to start a different survey while one is in progress', async () => {
    const app = await launchSurvey('cellular');

    expect(await app.surveyRecorder.startSurvey('light', 2)).toBe(
      'surveyInProgress'
    );
  });

  it('leaves a pause out of the readings, the elapsed time and the distance', async () => {
    const app = await launchSurvey('cellular', 1);
    await simulateTravel(app.platform, 10, { speedMps: 20 });
    await app.surveyRecorder.pauseSurvey();
    await simulateTravel(app.platform, 30, { speedMps: 20 });
    await app.surveyRecorder.resumeSurvey();
    await simulateTravel(app.platform, 10, { speedMps: 20 });

    expect(app.getLiveState()).toMatchObject({
      readingCount: 20,
      elapsedSec: 20,
      distanceM: expect.closeTo(2 * 9 * 20),
    });
  });

  it('drops a modem report that arrives after the survey has stopped', async () => {
    const app = await launchSurvey();
    await simulateTravel(app.platform, 2);
    const { cellSource } = app.platform;
    cellSource.readModemReport = () =>
      new Promise(resolve =>
        setTimeout(() => resolve(cellSource.createReport()), 3000)
      );
    await simulateTravel(app.platform, 2);
    const surveyId = await app.surveyRecorder.stopAndSaveSurvey();
    await advanceSeconds(5);

    expect(await app.listReadings(surveyId)).toHaveLength(1);
    expect(app.getLiveState()).toEqual(app.liveSurveyStore.getInitialState());
  });
});

describe('ending', () => {
  it('archives the survey with its name, type, duration and count', async () => {
    const app = await launchSurvey();
    await simulateTravel(app.platform, 60);
    const id = await app.surveyRecorder.stopAndSaveSurvey();

    expect(await app.surveyArchive.listSurveys()).toMatchObject([
      {
        id,
        name: expect.stringMatching(/^Cellular, \d+ \w+ 09:00$/),
        signalType: 'cellular',
        startedAt: LAUNCH_TIME_MS,
        endedAt: LAUNCH_TIME_MS + 60_000,
        readingCount: 30,
      },
    ]);
  });

  it('numbers a second survey of the same minute', async () => {
    const app = await launchSurvey();
    await simulateTravel(app.platform, 4);
    await app.surveyRecorder.stopAndSaveSurvey();

    await app.surveyRecorder.startSurvey('cellular', 2);

    expect(app.getLiveState().survey.name).toMatch(/09:00 \(2\)$/);
  });

  it('drops a survey that has no data', async () => {
    const app = await launchSurvey();
    await advanceSeconds(5);

    expect(await app.surveyRecorder.stopAndSaveSurvey()).toBeNull();
    expect(await listStoredSurveys(app)).toEqual([]);
  });

  it('removes a discarded survey from the heatmap', async () => {
    const app = await launchSurvey();
    await simulateTravel(app.platform, 10);
    await callTwice(() => app.surveyRecorder.discardSurvey());

    expect(await listStoredSurveys(app)).toEqual([]);
    expect(await listHeatCells(app.database)).toEqual([]);
  });
});

describe('a double tap', () => {
  it('starts one survey', async () => {
    const app = await launchRecording();
    const results = await callTwice(() =>
      app.surveyRecorder.startSurvey('cellular', 2)
    );

    expect(results).toEqual([null, null]);
    expect(await listStoredSurveys(app)).toHaveLength(1);
  });

  it('pauses and resumes once', async () => {
    const app = await launchSurvey();
    await callTwice(() => app.surveyRecorder.pauseSurvey());
    await callTwice(() => app.surveyRecorder.resumeSurvey());
    await simulateTravel(app.platform, 10);

    expect(await app.listReadings()).toHaveLength(5);
  });

  it.each(['saveSnapshot', 'stopAndSaveSurvey'])(
    'on %s archives one survey',
    async action => {
      const app = await launchSurvey();
      await simulateTravel(app.platform, 4);
      const surveyIds = await callTwice(() => app.surveyRecorder[action]());

      const surveys = await app.surveyArchive.listSurveys();
      expect(surveys).toHaveLength(1);
      expect(surveyIds).toEqual([surveys[0].id, surveys[0].id]);
    }
  );
});

describe('a failed write', () => {
  async function launchWithFullDisk() {
    const app = await launchSurvey();
    await simulateTravel(app.platform, 10);
    await app.setDatabaseWritable(false);
    await simulateTravel(app.platform, 4);
    return app;
  }

  it('pauses the survey and says why', async () => {
    const app = await launchWithFullDisk();

    expect(app.getLiveState()).toMatchObject({
      status: 'paused',
      blockReason: 'writeFailed',
      readingCount: 5,
    });
  });

  it('lets the survey resume once there is space', async () => {
    const app = await launchWithFullDisk();
    await app.setDatabaseWritable(true);
    await app.surveyRecorder.resumeSurvey();
    await simulateTravel(app.platform, 10);

    expect(await app.listReadings()).toHaveLength(10);
  });

  it('lets Stop & Save be tried again', async () => {
    const app = await launchWithFullDisk();
    await expect(app.surveyRecorder.stopAndSaveSurvey()).rejects.toThrow();
    await app.setDatabaseWritable(true);
    await app.surveyRecorder.stopAndSaveSurvey();

    expect(await app.surveyArchive.listSurveys()).toMatchObject([
      { readingCount: 5 },
    ]);
  });
});

describe('the community queue', () => {
  const listQueuedReadings = app =>
    app.database.execute('SELECT readingKey FROM communityQueue');

  it('stays empty by default', async () => {
    const app = await launchSurvey();
    await simulateTravel(app.platform, 10);

    expect(await listQueuedReadings(app)).toEqual([]);
  });

  it('takes only the readings recorded after opting in', async () => {
    const app = await launchSurvey();
    await simulateTravel(app.platform, 10);
    app.settingsStore.setState({ isCommunityContributionEnabled: true });
    await simulateTravel(app.platform, 4);

    expect(await listQueuedReadings(app)).toHaveLength(2);
  });

  it('takes no other signal type', async () => {
    const app = await launchSurvey('light');
    app.settingsStore.setState({ isCommunityContributionEnabled: true });
    app.platform.lightSource.listener.onIlluminance(500);
    await simulateTravel(app.platform, 4);

    expect(app.getLiveState().readingCount).toBe(2);
    expect(await listQueuedReadings(app)).toEqual([]);
  });
});

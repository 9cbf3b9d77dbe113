import { advanceSeconds, simulateTravel } from '../../../../../test/movement';
import {
  installFakeTimers,
  launchLogging,
  launchRecording,
  launchSurvey,
} from '../../../../../test/recording';

installFakeTimers();

const getServiceState = app => app.platform.foregroundService.state;

it('claims the wake lock and the microphone only while a sound survey records', async () => {
  const app = await launchSurvey('sound');
  expect(getServiceState(app)).toMatchObject({
    isSurveyRecording: true,
    isMicrophoneInUse: true,
  });

  await app.surveyRecorder.pauseSurvey();
  expect(getServiceState(app)).toMatchObject({
    isSurveyRecording: false,
    isMicrophoneInUse: false,
  });
});

it('stops the service with the survey', async () => {
  const app = await launchSurvey();
  await app.surveyRecorder.discardSurvey();

  expect(getServiceState(app)).toBeNull();
});

it('keeps the service for background logging when a survey ends', async () => {
  const app = await launchLogging();
  await app.surveyRecorder.startSurvey('cellular', 2);
  await app.surveyRecorder.discardSurvey();

  expect(getServiceState(app).notificationTitle).toBe(
    'Background logging is on'
  );
});

it('stops at launch a service that nothing needs', async () => {
  const app = await launchSurvey();
  const { foregroundService } = app.platform;
  await app.relaunchProcess({ foregroundService });

  expect(foregroundService.state).toBeNull();
});

it('does not update the service for each reading', async () => {
  const app = await launchSurvey();
  const updateService = jest.spyOn(
    app.platform.foregroundService,
    'updateService'
  );
  await simulateTravel(app.platform, 20);

  expect(updateService).not.toHaveBeenCalled();
});

it.each([
  ['a survey', launchSurvey, 2],
  ['background logging', launchLogging, 30],
])(
  'names the reason once %s has saved nothing for three intervals',
  async (_, launchApp, intervalSec) => {
    const app = await launchApp();
    await advanceSeconds(2 * intervalSec);
    expect(getServiceState(app).notificationText).not.toContain(
      'Waiting for GPS'
    );

    await advanceSeconds(intervalSec);
    expect(getServiceState(app).notificationText).toContain('Waiting for GPS');
  }
);

describe('a refused service', () => {
  async function launchWithRefusal() {
    const app = await launchRecording();
    jest
      .spyOn(app.platform.foregroundService, 'updateService')
      .mockRejectedValueOnce(new Error('Not allowed.'));
    await app.surveyRecorder.startSurvey('cellular', 2);
    await advanceSeconds(0);
    return app;
  }

  it('is reported', async () => {
    const app = await launchWithRefusal();

    expect(app.foregroundServiceStore.getState().isRefused).toBe(true);
  });

  it('is requested again in the foreground', async () => {
    const app = await launchWithRefusal();
    await app.returnToForeground();

    expect(getServiceState(app).isSurveyRecording).toBe(true);
  });
});

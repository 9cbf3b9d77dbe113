// A warning appears soon after its cause, and does not outlast it.
import { createModemReport } from '../../../../dev/fakes/FakeCellSource';
import {
  advanceSeconds,
  simulateTravel,
  simulateWatchedTravel,
} from '../../../../test/movement';
import {
  installFakeTimers,
  launchLogging,
  launchRecording,
  launchSurvey,
} from '../../../../test/recording';

installFakeTimers();

const getLoggingBlockReason = app =>
  app.backgroundLoggingStore.getState().blockReason;

describe('a survey at a 60 s interval', () => {
  async function launchSlowSurvey() {
    const app = await launchSurvey('cellular', 60);
    await simulateTravel(app.platform, 2);
    return app;
  }

  it('warns within 15 s of the last fix', async () => {
    const app = await launchSlowSurvey();
    await advanceSeconds(15);

    expect(app.getLiveState().blockReason).toBe('waitingForFix');
  });

  it('warns in its notification within 15 s of the last fix', async () => {
    const app = await launchSlowSurvey();
    await advanceSeconds(15);

    expect(app.platform.foregroundService.state.notificationText).toContain(
      'Waiting for GPS'
    );
  });

  it('warns of inaccurate fixes before the next sample', async () => {
    const app = await launchSlowSurvey();
    await simulateTravel(app.platform, 2, { accuracyM: 120 });

    expect(app.getLiveState().blockReason).toBe('fixInaccurate');
  });

  it('names the location switch within 15 s', async () => {
    const app = await launchSlowSurvey();
    app.platform.locationSource.isSwitchedOn = false;
    await advanceSeconds(15);

    expect(app.getLiveState().blockReason).toBe('locationOff');
  });

  it('clears the warning on the next fix', async () => {
    const app = await launchSlowSurvey();
    await advanceSeconds(15);
    await simulateTravel(app.platform, 1);

    expect(app.getLiveState().blockReason).toBeNull();
  });
});

describe('the reason why background logging stayed off', () => {
  async function launchWithDenial(...permissionNames) {
    const app = await launchRecording();
    for (const name of permissionNames) {
      app.platform.permissions.statuses[name] = 'denied';
    }
    await app.backgroundLogger.enableLogging();
    return app;
  }

  it('clears on return once the permission is granted', async () => {
    const app = await launchWithDenial('backgroundLocation');
    app.platform.permissions.statuses.backgroundLocation = 'granted';
    await app.returnToForeground();

    expect(app.backgroundLoggingStore.getState()).toMatchObject({
      status: 'off',
      blockReason: null,
    });
  });

  it('clears at launch once the permission is granted', async () => {
    const app = await launchWithDenial('backgroundLocation');
    app.platform.permissions.statuses.backgroundLocation = 'granted';

    expect(getLoggingBlockReason(await app.relaunchProcess())).toBeNull();
  });

  it('clears once location is switched on', async () => {
    const app = await launchRecording();
    app.platform.locationSource.isSwitchedOn = false;
    await app.backgroundLogger.enableLogging();
    app.platform.locationSource.isSwitchedOn = true;
    await app.returnToForeground();

    expect(getLoggingBlockReason(app)).toBeNull();
  });

  it('names the permission that is still missing', async () => {
    const app = await launchWithDenial('location', 'backgroundLocation');
    app.platform.permissions.statuses.location = 'granted';
    await app.returnToForeground();

    expect(getLoggingBlockReason(app)).toBe('backgroundLocationDenied');
  });

  it('stays dismissed while the permission is denied', async () => {
    const app = await launchWithDenial('backgroundLocation');
    app.backgroundLogger.dismissNotice();
    await app.returnToForeground();

    expect(getLoggingBlockReason(app)).toBeNull();
  });
});

describe('the reason why background logging saves nothing', () => {
  async function launchInAirplaneMode() {
    const app = await launchLogging();
    app.platform.cellSource.createReport = () =>
      createModemReport({ serviceState: 'powerOff' });
    await simulateWatchedTravel(app.platform, 100, { speedMps: 13 });
    return app;
  }

  it('remains airplane mode without fixes for as long as that is on', async () => {
    const app = await launchInAirplaneMode();
    await advanceSeconds(300);

    expect(getLoggingBlockReason(app)).toBe('airplaneMode');
  });

  it.each([
    ['within 30 s', () => advanceSeconds(30)],
    ['on return', app => app.returnToForeground()],
  ])(
    'becomes GPS %s when airplane mode ends without a fix',
    async (_, triggerUpdate) => {
      const app = await launchInAirplaneMode();
      app.setServingCell({});
      await triggerUpdate(app);

      expect(getLoggingBlockReason(app)).toBe('waitingForFix');
    }
  );

  it('becomes GPS when no fix follows a failed write', async () => {
    const app = await launchLogging();
    await app.setDatabaseWritable(false);
    await simulateWatchedTravel(app.platform, 100, { speedMps: 13 });
    await app.setDatabaseWritable(true);
    await advanceSeconds(90);

    expect(getLoggingBlockReason(app)).toBe('waitingForFix');
  });
});

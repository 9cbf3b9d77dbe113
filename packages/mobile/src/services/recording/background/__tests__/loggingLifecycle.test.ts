import { advanceSeconds } from '../../../../../test/movement';
import {
  installFakeTimers,
  LAUNCH_TIME_MS,
  launchLogging,
  launchRecording,
} from '../../../../../test/recording';

installFakeTimers();

function expectLoggingOff(app, blockReason) {
  expect(app.backgroundLoggingStore.getState()).toMatchObject({
    status: 'off',
    blockReason,
  });
  expect(app.settingsStore.getState().isBackgroundLoggingEnabled).toBe(false);
  expect(app.platform.foregroundService.state).toBeNull();
  expect(app.platform.locationSource.watch).toBeNull();
}

const getInterruptedAt = app =>
  app.backgroundLoggingStore.getState().interruptedAt;

it('stays off on a phone without cellular readings', async () => {
  const app = await launchRecording({ cellSource: null });
  await app.backgroundLogger.enableLogging();

  expectLoggingOff(app, 'notSupported');
});

it('stays off if background location is denied', async () => {
  const app = await launchRecording();
  app.platform.permissions.statuses.backgroundLocation = 'denied';

  expect(await app.backgroundLogger.enableLogging()).toBe(
    'backgroundLocationDenied'
  );
  expectLoggingOff(app, 'backgroundLocationDenied');
});

it('turns off when background location is revoked', async () => {
  const app = await launchLogging();
  app.platform.permissions.statuses.backgroundLocation = 'denied';
  await app.returnToForeground();

  expectLoggingOff(app, 'backgroundLocationDenied');
});

it('remembers why a process without a screen turned it off', async () => {
  const app = await launchLogging();
  app.platform.permissions.statuses.backgroundLocation = 'denied';
  const headlessApp = await app.relaunchProcess();

  expectLoggingOff(
    await headlessApp.relaunchProcess(),
    'backgroundLocationDenied'
  );
});

it('turns off from Stop in the notification', async () => {
  const app = await launchLogging();
  app.platform.foregroundService.stopListeners.emit();
  await advanceSeconds(0);

  expectLoggingOff(app, null);
  expect(jest.getTimerCount()).toBe(0);
});

it('turns off if the system refuses the foreground service', async () => {
  const app = await launchRecording();
  jest
    .spyOn(app.platform.foregroundService, 'updateService')
    .mockRejectedValue(new Error('Not allowed.'));
  await app.backgroundLogger.enableLogging();
  await advanceSeconds(0);

  expectLoggingOff(app, 'foregroundServiceRefused');
});

it('ends up off when toggled on and off quickly', async () => {
  const app = await launchRecording();
  app.backgroundLogger.enableLogging();
  app.backgroundLogger.disableLogging();
  await advanceSeconds(0);

  expectLoggingOff(app, null);
});

it('resumes after a reboot, without reporting the time that the phone was off', async () => {
  const firstApp = await launchLogging();
  firstApp.killProcess();
  jest.setSystemTime(Date.now() + 8 * 3_600_000);
  const app = await firstApp.relaunchProcess();

  expect(app.backgroundLoggingStore.getState()).toMatchObject({
    status: 'logging',
    interruptedAt: null,
  });
  expect(app.platform.foregroundService.state.isBackgroundLoggingEnabled).toBe(
    true
  );
});

describe('after the system kills it', () => {
  async function relaunchAfterDowntime(downtimeSec) {
    const app = await launchLogging();
    await advanceSeconds(300);
    app.killProcess();
    await advanceSeconds(downtimeSec);
    return app.relaunchProcess();
  }

  it('says when it stopped', async () => {
    const app = await relaunchAfterDowntime(3600);

    expect(getInterruptedAt(app)).toBe(LAUNCH_TIME_MS + 300_000);
  });

  it('lets the notice be dismissed', async () => {
    const app = await relaunchAfterDowntime(3600);
    app.backgroundLogger.dismissNotice();

    expect(getInterruptedAt(app)).toBeNull();
  });

  it('says nothing if it was restarted promptly', async () => {
    expect(getInterruptedAt(await relaunchAfterDowntime(10))).toBeNull();
  });
});

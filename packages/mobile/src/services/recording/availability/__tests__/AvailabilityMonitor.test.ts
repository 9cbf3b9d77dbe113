import { simulateTravel } from '../../../../../test/movement';
import {
  installFakeTimers,
  launchRecording,
  launchSurvey,
} from '../../../../../test/recording';

installFakeTimers();

it.each([
  ['cellular', { location: 'denied' }, 'locationDenied'],
  ['cellular', { location: 'approximate' }, 'locationApproximate'],
  ['sound', { microphone: 'denied' }, 'microphoneDenied'],
  ['ble', { bluetooth: 'denied' }, 'bluetoothDenied'],
])(
  'starts no %s survey with %j',
  async (signalType, statuses, expectedReason) => {
    const app = await launchRecording();
    Object.assign(app.platform.permissions.statuses, statuses);

    expect(await app.surveyRecorder.startSurvey(signalType, 2)).toBe(
      expectedReason
    );
    expect(app.getLiveState().status).toBe('idle');
  }
);

it.each([
  ['locationSource', 'locationOff'],
  ['bleSource', 'bluetoothOff'],
])(
  'starts no BLE survey with %s switched off',
  async (sourceName, expectedReason) => {
    const app = await launchRecording();
    app.platform[sourceName].isSwitchedOn = false;

    expect(await app.surveyRecorder.startSurvey('ble', 2)).toBe(expectedReason);
  }
);

it('requests only the permissions that the survey needs', async () => {
  const app = await launchRecording();
  const { statuses } = app.platform.permissions;
  Object.keys(statuses).forEach(name => (statuses[name] = 'undetermined'));
  await app.surveyRecorder.startSurvey('sound', 2);

  expect(statuses).toEqual({
    location: 'granted',
    microphone: 'granted',
    notifications: 'granted',
    backgroundLocation: 'undetermined',
    bluetooth: 'undetermined',
  });
});

it('starts without asking again when notifications are denied', async () => {
  const app = await launchRecording();
  app.platform.permissions.statuses.notifications = 'denied';
  const requestPermission = jest.spyOn(
    app.platform.permissions,
    'requestPermission'
  );

  expect(await app.surveyRecorder.startSurvey('cellular', 2)).toBeNull();
  expect(requestPermission).not.toHaveBeenCalled();
});

it('marks the types that an iPhone cannot record', async () => {
  const app = await launchRecording({
    cellSource: null,
    wifiSource: null,
    lightSource: null,
  });

  expect(app.availabilityStore.getState().signalBlockReasons).toEqual({
    cellular: 'notSupported',
    wifi: 'notSupported',
    light: 'notSupported',
    ble: null,
    sound: null,
  });
});

it('leaves the Bluetooth radio alone until it has permission', async () => {
  const app = await launchRecording();
  app.platform.permissions.statuses.bluetooth = 'undetermined';
  const isEnabled = jest.spyOn(app.platform.bleSource, 'isEnabled');
  await app.returnToForeground();

  expect(isEnabled).not.toHaveBeenCalled();
});

it('explains a permission revoked during a survey and keeps its readings', async () => {
  const app = await launchSurvey();
  await simulateTravel(app.platform, 4);
  app.platform.permissions.statuses.location = 'denied';
  await app.returnToForeground();
  await simulateTravel(app.platform, 4);

  expect(app.getLiveState()).toMatchObject({
    status: 'recording',
    blockReason: 'locationDenied',
    readingCount: 2,
  });
});

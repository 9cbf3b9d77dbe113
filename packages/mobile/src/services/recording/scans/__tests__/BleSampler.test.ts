import { advanceSeconds, simulateTravel } from '../../../../../test/movement';
import { installFakeTimers, launchSurvey } from '../../../../../test/recording';

installFakeTimers();

function emitAdvertisement(app, overrides = {}) {
  app.platform.bleSource.onAdvertisement({
    deviceId: 'A',
    name: null,
    rssi: -60,
    ...overrides,
  });
}

it('averages the advertisements of the current interval only', async () => {
  const app = await launchSurvey('ble');
  emitAdvertisement(app, { rssi: -60 });
  emitAdvertisement(app, { rssi: -70 });
  await simulateTravel(app.platform, 4);

  expect(await app.listReadings()).toMatchObject([
    { value: -65 },
    { value: null, radioDetails: [] },
  ]);
});

it('ignores an RSSI of 127', async () => {
  const app = await launchSurvey('ble');
  emitAdvertisement(app, { rssi: -60 });
  emitAdvertisement(app, { rssi: 127 });
  await advanceSeconds(1);

  expect(app.getLiveState().currentValue).toBe(-60);
});

it('stores a name without its NUL characters', async () => {
  const app = await launchSurvey('ble');
  emitAdvertisement(app, { name: 'Tag\0\0' });
  await simulateTravel(app.platform, 2);

  expect(await app.listReadings()).toMatchObject([
    { radioDetails: [{ name: 'Tag' }] },
  ]);
});

it('keeps a name that later packets omit', async () => {
  const app = await launchSurvey('ble');
  emitAdvertisement(app, { name: 'Tag' });
  await advanceSeconds(2);
  emitAdvertisement(app);
  await advanceSeconds(2);

  expect(app.getLiveState().recentDevices).toMatchObject([{ name: 'Tag' }]);
});

it('lists a device until it has been silent for 30 s', async () => {
  const app = await launchSurvey('ble');
  emitAdvertisement(app);
  await advanceSeconds(29);
  expect(app.getLiveState().recentDevices).toHaveLength(1);

  await advanceSeconds(1);
  expect(app.getLiveState().recentDevices).toEqual([]);
});

it('saves no empty scans while the screen is off', async () => {
  const app = await launchSurvey('ble');
  app.platform.device.isDisplayOn = false;
  await simulateTravel(app.platform, 10);

  expect(app.getLiveState()).toMatchObject({
    readingCount: 0,
    blockReason: 'scanSuspended',
  });
});

it('restarts the scan every four minutes without losing a reading', async () => {
  const app = await launchSurvey('ble', 1);
  const startScan = jest.spyOn(app.platform.bleSource, 'startScan');
  await simulateTravel(app.platform, 250);

  expect(startScan).toHaveBeenCalledTimes(1);
  expect(app.getLiveState().readingCount).toBe(250);
});

it('stays under five scan starts in 30 s', async () => {
  const app = await launchSurvey('ble');
  const startScan = jest.spyOn(app.platform.bleSource, 'startScan');
  for (let cycleIndex = 0; cycleIndex < 10; cycleIndex += 1) {
    await app.surveyRecorder.pauseSurvey();
    await advanceSeconds(1);
    await app.surveyRecorder.resumeSurvey();
    await advanceSeconds(1);
  }

  expect(startScan).toHaveBeenCalledTimes(3);
});

it('saves no empty scans while Bluetooth is off', async () => {
  const app = await launchSurvey('ble');
  app.platform.bleSource.isSwitchedOn = false;
  await simulateTravel(app.platform, 6);

  expect(app.getLiveState()).toMatchObject({
    readingCount: 0,
    blockReason: 'bluetoothOff',
  });
});

it('scans again after Bluetooth is switched off and on', async () => {
  const app = await launchSurvey('ble');
  const startScan = jest.spyOn(app.platform.bleSource, 'startScan');
  app.platform.bleSource.isSwitchedOn = false;
  await simulateTravel(app.platform, 6);
  app.platform.bleSource.isSwitchedOn = true;
  await simulateTravel(app.platform, 6);

  expect(startScan).toHaveBeenCalledTimes(1);
  expect(app.getLiveState().blockReason).toBeNull();
});

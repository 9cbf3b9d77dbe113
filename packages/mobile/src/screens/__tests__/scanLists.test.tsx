import { act, screen } from '@testing-library/react-native';

import {
  createRadioDetail,
  createScanReading,
  START_TIME_MS,
} from '../../../test/factories';
import { simulateTravel } from '../../../test/movement';
import { installFakeTimers } from '../../../test/recording';
import {
  createTestServices,
  flushUpdates,
  openSurveyDetail,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/renderApp';
import { storeSurvey } from '../../../test/storage';

installFakeTimers();

/** "Cafe" is strongest. "Office" has two access points, and 20 others have one. */
const ACCESS_POINTS = [
  createRadioDetail({ transmitterId: 'ca:fe', name: 'Cafe', rssi: -40 }),
  createRadioDetail({ transmitterId: '0f:01', name: 'Office', rssi: -55 }),
  createRadioDetail({ transmitterId: '0f:02', name: 'Office', rssi: -62 }),
  ...Array.from({ length: 20 }, (_, index) =>
    createRadioDetail({
      transmitterId: `aa:${10 + index}`,
      name: `Flat ${10 + index}`,
      rssi: -70 - index,
    })
  ),
];

async function openSavedSurvey(readingOverrides = {}) {
  const services = createTestServices();
  await storeSurvey(services.database, [
    createScanReading({
      t: START_TIME_MS,
      radioDetails: ACCESS_POINTS,
      ...readingOverrides,
    }),
  ]);
  await openSurveyDetail(services);
  return services;
}

async function startSurvey(signalLabel) {
  const services = await renderApp();
  await pressControl('Start Survey');
  await pressControl(new RegExp(`^${signalLabel}`), 'radio');
  await pressControl('Start');
  return services;
}

async function travel({ platform }, durationSec) {
  await act(() => simulateTravel(platform, durationSec));
  await flushUpdates();
}

describe('a saved WiFi survey', () => {
  test('shows the strongest access point of a followed network', async () => {
    await openSavedSurvey();

    await pressControl('Office');

    expect(screen.getByLabelText(/Office: −55 dBm$/)).toBeOnTheScreen();
  });

  test('stores the followed network', async () => {
    const { surveyArchive } = await openSavedSurvey();

    await pressControl('Office');

    expect(await surveyArchive.listSurveys()).toMatchObject([
      { followedSource: { kind: 'network', name: 'Office' } },
    ]);
  });

  test('follows nothing after showing where an access point was strongest', async () => {
    const { surveyArchive } = await openSavedSurvey();

    await pressControl('Show the access points of Cafe');
    await pressControl('Show where Cafe was strongest');

    expect(await surveyArchive.listSurveys()).toMatchObject([
      { followedSource: null },
    ]);
  });

  test('finds one access point of a network by its address, and follows it', async () => {
    await openSavedSurvey();
    await pressControl(/^Show all 22/);
    await typeText('Search', '0F:02');

    await pressControl('0f:02');

    expect(screen.getByLabelText(/Office: −62 dBm$/)).toBeOnTheScreen();
  });

  test('shows "Stale" apart from a network name that can be cut off', async () => {
    await openSavedSurvey({ readingStatus: 'stale' });

    expect(screen.getByText('· Stale')).toHaveStyle({ flexShrink: 0 });
  });
});

test('a saved Bluetooth survey finds a device below its top rows', async () => {
  await openSavedSurvey({ type: 'ble' });
  expect(screen.queryByText('Flat 29')).toBeNull();
  await pressControl(/^Show all 23/);

  await typeText('Search', 'flat 29');

  expect(screen.getByText('Flat 29')).toBeOnTheScreen();
});

test('a network that is followed live stays followed once saved', async () => {
  const services = await startSurvey('WiFi');
  const { wifiSource, clock } = services.platform;
  await travel(services, 1);
  wifiSource.scanListeners.emit(
    ACCESS_POINTS.map(({ transmitterId, name, rssi, frequencyMHz }) => ({
      bssid: transmitterId,
      ssid: name,
      rssi,
      frequencyMHz,
      uptimeMs: clock.getUptimeMs(),
    }))
  );
  await travel(services, 2);
  await pressControl('Office');

  await pressControl('Stop & Save');
  await flushUpdates();

  expect(screen.getByLabelText(/\d · Office: −55 dBm$/)).toBeOnTheScreen();
});

describe('a live Bluetooth survey', () => {
  let services;

  function emitAdvertisement(rssi) {
    services.platform.bleSource.onAdvertisement({
      deviceId: 'A',
      name: 'Tag',
      rssi,
    });
  }

  beforeEach(async () => {
    services = await startSurvey('Bluetooth');
    emitAdvertisement(-60);
    await travel(services, 1);
  });

  test('lists the level of the headline until the next reading', async () => {
    emitAdvertisement(-80);
    await travel(services, 1);

    expect(screen.getByRole('button', { name: '−60 dBm' })).toBeOnTheScreen();
  });

  test('lists no level for a device that the headline did not hear', async () => {
    await travel(services, 2);

    expect(
      screen.getByRole('button', { name: /Not in the latest reading$/ })
    ).toBeOnTheScreen();
  });

  test('says that a paused list is from before the pause', async () => {
    await pressControl('Pause');

    expect(
      screen.getByText('1 device heard before the pause')
    ).toBeOnTheScreen();
  });
});

import { act, screen } from '@testing-library/react-native';

import { createCellularReading } from '../../../test/factories';
import { advanceSeconds, simulateTravel } from '../../../test/movement';
import { installFakeTimers } from '../../../test/recording';
import {
  createTestServices,
  flushUpdates,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/renderApp';
import { storeSurvey } from '../../../test/storage';

installFakeTimers();

async function openStartSurvey(signalType = 'cellular') {
  const services = createTestServices();
  services.mapSelectionStore.setState({ signalType });
  await renderApp(services);
  await pressControl('Start Survey');
  return services;
}

async function startDrive({ platform }) {
  await pressControl('Start');
  await act(() => simulateTravel(platform, 8, { speedMps: 20 }));
}

describe('a target and name chosen on Start Survey', () => {
  let services;

  beforeEach(async () => {
    services = await openStartSurvey();
    await pressControl('Reliable data');
    await pressControl('Calls and texts', 'radio');
    await typeText('Name (optional)', ' Depot ');
    await startDrive(services);
  });

  test('give the running result', () => {
    expect(
      screen.getByText(/^Met so far: 100% of 80 m supported calls and texts/)
    ).toBeOnTheScreen();
  });

  test('put the target on the chart', () => {
    expect(screen.getByText('╌ Target')).toBeOnTheScreen();
  });

  test('are saved with the survey', async () => {
    await pressControl('Stop & Save');

    expect(await services.surveyArchive.listSurveys()).toMatchObject([
      { name: 'Depot', routeTarget: { level: -115 } },
    ]);
  });
});

test('a double tap on Pause leaves the survey paused', async () => {
  const services = await openStartSurvey();
  await startDrive(services);

  await pressControl('Pause');
  await pressControl('Resume');

  expect(services.liveSurveyStore.getState().status).toBe('paused');
});

test('Resume works a moment after Pause', async () => {
  const services = await openStartSurvey();
  await startDrive(services);
  await pressControl('Pause');

  await act(() => advanceSeconds(0.5));
  await pressControl('Resume');

  expect(services.liveSurveyStore.getState().status).toBe('recording');
});

test('a double tap on Stop & Save does not reach the next screen’s actions', async () => {
  await startDrive(await openStartSurvey());

  await pressControl('Stop & Save');
  await pressControl('More');

  expect(screen.queryByText('Delete')).toBeNull();
});

test('the toast for a saturated point measurement gives a lower limit', async () => {
  const { lightSource } = (await openStartSurvey('light')).platform;
  await pressControl('Start');
  act(() => lightSource.listener.onIlluminance(lightSource.maximumLux));

  await pressControl('Mark spot');
  await act(() => advanceSeconds(3.1));

  expect(screen.getByText(/^Spot 1 saved: ≥50/)).toBeOnTheScreen();
});

test('a point measurement without GPS keeps the followed access point’s level and name', async () => {
  const { platform, surveyRecorder } = await openStartSurvey('wifi');
  await pressControl('Start');
  await act(() =>
    surveyRecorder.followSource({
      kind: 'transmitter',
      transmitterId: 'b',
      name: 'Office',
    })
  );
  await pressControl('Mark spot');
  await act(async () => {
    platform.wifiSource.scanListeners.emit(
      [
        { bssid: 'a', ssid: 'Guest', rssi: -56 },
        { bssid: 'b', ssid: 'Office', rssi: -82 },
      ].map(entry => ({
        ...entry,
        frequencyMHz: 2437,
        uptimeMs: performance.now(),
      }))
    );
    await advanceSeconds(4);
  });

  await pressControl('Stop & Save');

  expect(screen.getByRole('button', { name: 'Spot 1' })).toHaveTextContent(
    /Office.*−82 dBm/
  );
});

test('Recover says where the survey went', async () => {
  const services = createTestServices();
  await storeSurvey(services.database, [createCellularReading()], {
    status: 'recording',
  });
  await renderApp(services);

  await pressControl('Recover');

  expect(
    screen.getByText('“Harbour walk” is saved in Archive.')
  ).toBeOnTheScreen();
});

test('every figure of today’s background log follows as it grows', async () => {
  const services = await renderApp();
  const { platform, backgroundLogger, surveyArchive } = services;
  await act(() => backgroundLogger.enableLogging());
  await act(() => simulateTravel(platform, 70, { speedMps: 5 }));
  await pressControl(/Archive/);
  await pressControl(/^Background log/);

  await act(() => simulateTravel(platform, 90, { speedMps: 5 }));
  await flushUpdates();

  const [{ readingCount }] = await surveyArchive.listSurveys();
  const [, distanceText] = screen
    .getByLabelText(/^Distance: /)
    .props['aria-label'].split(': ');
  expect(screen.getByLabelText(`Readings: ${readingCount}`)).toBeOnTheScreen();
  expect(
    screen.getByText(
      `Background log: 100% of ${distanceText} had reliable data.`
    )
  ).toBeOnTheScreen();
});

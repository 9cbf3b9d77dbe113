import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  createCellularReading,
  createLightReading,
  ORIGIN,
} from '../../../test/factories';
import {
  advanceSeconds,
  emitFix,
  simulateTravel,
} from '../../../test/movement';
import { installFakeTimers } from '../../../test/recording';
import {
  flushUpdates,
  getMapProps,
  lockDatabase,
  openMap,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import {
  getBoundsAround,
  offsetCoordinate,
  WORLD_BOUNDS,
} from '../../helpers/geometry';

installFakeTimers();

async function moveMap(bounds) {
  act(() => getMapProps().onViewportChange({ bounds, widthPt: 390 }));
  await flushUpdates();
}

test('tapping a cell shows its mean, extremes, count and top carrier', async () => {
  await openMap([
    createCellularReading({ value: -80 }),
    createCellularReading({ value: -90 }),
    createCellularReading({
      value: -115,
      cellDetail: { carrier: 'Aurora', mnc: '02' },
    }),
  ]);

  act(() => getMapProps().onPress(ORIGIN));

  expect(
    screen
      .getAllByLabelText(/^(Mean|Min|Max|Samples): /)
      .map(tile => tile.props['aria-label'])
  ).toEqual(['Mean: −95', 'Min: −115', 'Max: −80', 'Samples: 3']);
  expect(screen.getByText(/Top carrier Northlink/)).toBeOnTheScreen();
});

test('the carrier filter hides the cells of other carriers', async () => {
  await openMap([
    createCellularReading(),
    createCellularReading({
      ...offsetCoordinate(ORIGIN, 500, 0),
      cellDetail: { carrier: 'Aurora', mnc: '02' },
    }),
  ]);

  await pressControl(/^Carrier/);
  await pressControl('Aurora', 'radio');

  expect(getMapProps().polygons).toHaveLength(1);
});

test.each([
  ['2026-01-15T12:00Z', 'Daylight'],
  ['2026-01-15T22:00Z', 'After dark'],
])(
  'with the latest light reading at %s, the map opens on %s',
  async (time, expectedPeriod) => {
    await openMap([createLightReading({ t: Date.parse(time) })]);

    await pressControl('Light', 'tab');

    expect(screen.getByRole('radio', { name: expectedPeriod })).toBeChecked();
  }
);

test('a pan ends follow mode', async () => {
  const { platform } = await openMap([]);
  act(() => emitFix(platform));
  const { camera } = getMapProps();

  act(() => getMapProps().onUserPan());
  act(() => emitFix(platform, offsetCoordinate(ORIGIN, 300, 0)));

  expect(getMapProps().camera).toBe(camera);
});

test('leaving the map releases its location watch', async () => {
  const { platform } = await openMap([]);

  await pressControl(/Archive/);

  expect(platform.locationSource.watch).toBeNull();
});

test('denied background location leaves the toggle off and says why', async () => {
  const { platform } = await openMap([]);
  platform.permissions.statuses.backgroundLocation = 'denied';

  fireEvent(screen.getByRole('switch'), 'valueChange', true);
  await flushUpdates();

  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(screen.getByText('Background location is off')).toBeOnTheScreen();
});

test('the cells of the previous filter are not shown while the next one loads', async () => {
  const { database } = await openMap([createCellularReading()]);
  await pressControl(/^Carrier/);
  lockDatabase(database);

  await pressControl('Northlink', 'radio');

  expect(getMapProps().polygons).toEqual([]);
});

test('a viewport that covers the same grid cells does not reload the heatmap', async () => {
  const { heatmapStore } = await openMap([createCellularReading()]);
  const { heatmap } = heatmapStore.getState();
  const bounds = getBoundsAround(offsetCoordinate(ORIGIN, 0.5, 0), 1000);

  await moveMap(bounds);

  expect(heatmapStore.getState().heatmap).toBe(heatmap);
});

test('a mean just below a class break is not shown as the break', async () => {
  await openMap([createCellularReading({ value: -95.04 })]);

  act(() => getMapProps().onPress(ORIGIN));

  expect(screen.getByLabelText('Mean: <−95')).toBeOnTheScreen();
});

test('warns within 15 s when a survey in progress loses GPS', async () => {
  const { platform, surveyRecorder } = await renderApp();
  await act(() => surveyRecorder.startSurvey('cellular', 60));
  await act(() => simulateTravel(platform, 2));
  expect(screen.queryByText('Waiting for GPS')).toBeNull();

  await act(() => advanceSeconds(15));

  expect(screen.getByText('Waiting for GPS')).toBeOnTheScreen();
});

test('one sample is counted in the singular', async () => {
  await openMap([createCellularReading()]);

  act(() => getMapProps().onPress(ORIGIN));

  expect(screen.getByLabelText('Sample: 1')).toBeOnTheScreen();
});

test('a card stays closed when its square comes back into view', async () => {
  await openMap([createCellularReading()]);
  act(() => getMapProps().onPress(ORIGIN));

  await moveMap(getBoundsAround(offsetCoordinate(ORIGIN, 5000, 0), 1000));
  await moveMap(getBoundsAround(ORIGIN, 1000));

  expect(screen.queryByLabelText(/^Mean/)).toBeNull();
});

test('a card stays open when the sheet covers its square', async () => {
  await openMap([createCellularReading()]);
  act(() => getMapProps().onPress(ORIGIN));

  await moveMap({
    ...getBoundsAround(ORIGIN, 1000),
    south: offsetCoordinate(ORIGIN, 0, 400).lat,
  });

  expect(screen.getByLabelText(/^Mean/)).toBeOnTheScreen();
});

test('the cell of a far wider view is not drawn while a street loads', async () => {
  const { database } = await openMap([createCellularReading()]);
  await moveMap(WORLD_BOUNDS);
  lockDatabase(database);

  await moveMap(getBoundsAround(ORIGIN, 1000));

  expect(getMapProps().polygons).toEqual([]);
});

test.each(['WiFi', 'Light'])(
  'the %s tab has no background logging toggle',
  async tab => {
    await openMap([]);

    await pressControl(tab, 'tab');

    expect(screen.queryByRole('switch')).toBeNull();
  }
);

test('after a night survey, the map leaves Daylight', async () => {
  const { platform, surveyRecorder } = await openMap([createLightReading()]);
  await pressControl('Light', 'tab');
  await pressControl('Daylight', 'radio');
  jest.setSystemTime(Date.parse('2026-06-16T00:00Z'));
  await act(() => surveyRecorder.startSurvey('light', 2));
  await pressControl('Back to survey');
  await act(() =>
    simulateTravel(platform, 6, {
      onStep: () => platform.lightSource.listener.onIlluminance(5),
    })
  );

  await pressControl('Back to the map');

  expect(screen.getByRole('radio', { name: 'After dark' })).toBeChecked();
});

test('the scale bar shows a round distance', async () => {
  await openMap([]);

  expect(screen.getByLabelText('Map scale: 200 m')).toBeOnTheScreen();
});

test('the lowered sheet leaves most of the map visible', async () => {
  await openMap([]);
  const restingInsetPt = getMapProps().bottomInsetPt;

  await pressControl('Show more map');

  expect(getMapProps().bottomInsetPt).toBeLessThan(restingInsetPt / 3);
});

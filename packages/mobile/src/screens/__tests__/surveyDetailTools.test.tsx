import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {
  createCellularReading,
  ORIGIN,
  START_TIME_MS,
} from '../../../test/factories';
import { advanceSeconds } from '../../../test/movement';
import { installFakeTimers } from '../../../test/recording';
import {
  createTestServices,
  flushUpdates,
  getMapProps,
  openSurveyDetail,
  pressControl,
  typeText,
} from '../../../test/renderApp';
import { storeSurvey } from '../../../test/storage';
import { getDistanceM, offsetCoordinate } from '../../helpers/geometry';

installFakeTimers();

/** Cell 222 serves from 20 s to 25 s, and the map shows the first 1 km. */
const READINGS = Array.from({ length: 41 }, (_, index) =>
  createCellularReading({
    t: START_TIME_MS + index * 1000,
    ...offsetCoordinate(ORIGIN, index * 50, 0),
    value: -70 - index,
    cellDetail: { cellId: index >= 20 && index < 25 ? '222' : '111' },
  })
);

async function openSurvey(readings = READINGS, platformOverrides = {}) {
  const services = createTestServices(platformOverrides);
  await storeSurvey(services.database, readings);
  await openSurveyDetail(services);
}

const getMarkerDistanceM = () =>
  getDistanceM(ORIGIN, getMapProps().markers[0].coordinate);

/** Returns the distance from the start at which each coloured line ends. */
function listRunEndsM() {
  return getMapProps()
    .polylines.filter(polyline => polyline.isRaised)
    .map(({ coordinates }) =>
      Math.round(getDistanceM(ORIGIN, coordinates.at(-1)))
    )
    .sort((first, second) => first - second);
}

async function moveSlider(label, value) {
  fireEvent(screen.getByLabelText(label), 'valueChange', value);
  await flushUpdates();
}

describe('the replay marker', () => {
  beforeEach(() => openSurvey());

  test('moves to a tap on the path', () => {
    act(() => getMapProps().onPress(offsetCoordinate(ORIGIN, 325, 20)));

    expect(getMarkerDistanceM()).toBeCloseTo(325, 0);
  });

  test('follows a drag to the end of the chart', () => {
    act(() =>
      fireGestureHandler(getByGestureTestId('seekDrag'), [
        { x: 40 },
        { x: 50 },
        { x: 390 },
        { x: 390 },
      ])
    );

    expect(getMarkerDistanceM()).toBeCloseTo(2000, 0);
  });

  test.each([
    ['takes the map along', false, true],
    ['leaves a map that the user has panned', true, false],
  ])('%s', async (_name, isPanned, isCenteredExpected) => {
    await pressControl('16×', 'radio');
    await pressControl('Play replay');
    if (isPanned) {
      act(() => getMapProps().onUserPan());
    }

    await act(() => advanceSeconds(2));

    expect('center' in getMapProps().camera).toBe(isCenteredExpected);
  });
});

test('the scrubber skips eight idle hours', async () => {
  await openSurvey(
    READINGS.map((reading, index) => ({
      ...reading,
      t: reading.t + (index > 30 ? 8 * 3_600_000 : 0),
    }))
  );

  await moveSlider('Replay position', 0.5);

  expect(getMarkerDistanceM()).toBeCloseTo(1000, -2);
});

describe('serving cells', () => {
  beforeEach(() => openSurvey());

  test('colour the path', async () => {
    await pressControl(/^Metric or path colour/);
    await pressControl(/^Serving cell/, 'radio');

    expect(listRunEndsM()).toEqual([950, 1200, 2000]);
  });

  test('are highlighted where they served', async () => {
    await pressControl(/^Cell 222/);

    expect(listRunEndsM()).toEqual([950, 1200, 2000]);
    expect(screen.getByText('Cell 222 served here')).toBeOnTheScreen();
  });

  test('have a ping-pong, which a tap shows on the map', async () => {
    await pressControl(/Ping-pong/);

    expect(getMarkerDistanceM()).toBeCloseTo(1250, 0);
  });
});

test.each([
  ['a confirmed trim updates the figures', true, 'Readings: 21'],
  ['a cancelled trim changes nothing', false, 'Readings: 41'],
])('%s', async (_name, isConfirmed, expectedLabel) => {
  await openSurvey(READINGS, { showConfirmation: async () => isConfirmed });
  await pressControl('More');
  await pressControl(/^Trim/);
  await moveSlider('End', 20);

  await pressControl('Trim');
  await flushUpdates();

  expect(
    screen.getByLabelText(expectedLabel, { includeHiddenElements: true })
  ).toBeOnTheScreen();
});

test('a note shows in the details', async () => {
  await openSurvey();
  await pressControl('More');
  await pressControl('Add note');
  await typeText('Note', 'Heavy rain\nPhone on the dashboard ');

  await pressControl('Save');

  expect(
    screen.getByText('Heavy rain\nPhone on the dashboard')
  ).toBeOnTheScreen();
});

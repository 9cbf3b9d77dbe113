import { act, fireEvent, screen } from '@testing-library/react-native';

import { NIGHT_TIME_MS } from '../../../test/evaluation';
import {
  createCellularReading,
  createLightReading,
  createPointMeasurement,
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

/** 40 s at 10 m/s, with RSRP falling by 1 dB a second from -70. */
const READINGS = Array.from({ length: 41 }, (_, index) =>
  createCellularReading({
    t: START_TIME_MS + index * 1000,
    ...offsetCoordinate(ORIGIN, index * 10, 0),
    value: -70 - index,
    cellDetail: { sinr: 7 },
  })
);

describe('a cellular survey', () => {
  beforeEach(async () => {
    const services = createTestServices();
    await storeSurvey(services.database, READINGS);
    await openSurveyDetail(services);
  });

  function getMarkerDistanceM() {
    return getDistanceM(ORIGIN, getMapProps().markers[0].coordinate);
  }

  test('replay at 4× covers 4 s of the path in 1 s', async () => {
    await pressControl('4×', 'radio');
    await pressControl('Play replay');
    const startDistanceM = getMarkerDistanceM();

    await act(() => advanceSeconds(1));

    expect(getMarkerDistanceM() - startDistanceM).toBeCloseTo(40, 0);
  });

  test('the scrubber moves the marker and the value together', async () => {
    fireEvent(screen.getByLabelText('Replay position'), 'valueChange', 0.5);
    await flushUpdates();

    expect(getMarkerDistanceM()).toBeCloseTo(200, 0);
    expect(screen.getByLabelText(/RSRP: −90 dBm$/)).toBeOnTheScreen();
  });

  test('the metric switch changes the statistics', async () => {
    await pressControl(/^Metric/);
    await pressControl(/^SINR/, 'radio');

    expect(screen.getByLabelText('Mean (dB): 7')).toBeOnTheScreen();
  });

  test('Delete is in the menu, and not in the row of actions', async () => {
    expect(screen.queryByText('Delete')).toBeNull();

    await pressControl('More');

    expect(screen.getByText('Delete')).toBeOnTheScreen();
  });

  test('an empty name is refused', async () => {
    await pressControl('More');
    await pressControl('Rename');
    await typeText('Name', '  ');

    await pressControl('Save');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });
});

test('a tap on a dark segment moves the replay to its start', async () => {
  const services = createTestServices();
  const readings = [9, 9, 0.5, 0.2, 9].map((value, index) =>
    createLightReading({
      t: NIGHT_TIME_MS + index * 1000,
      ...offsetCoordinate(ORIGIN, index * 20, 0),
      value,
    })
  );
  await storeSurvey(services.database, readings);
  await openSurveyDetail(services);

  await pressControl('Too dark');

  expect(screen.getByLabelText(/Light level: 0[.,]5 lx$/)).toBeOnTheScreen();
});

async function openLightSurvey(pointValuesLux) {
  const services = createTestServices();
  const survey = await storeSurvey(services.database, [], {
    signalType: 'light',
  });
  for (const value of pointValuesLux) {
    await services.surveyArchive.savePointMeasurement(
      survey.id,
      createPointMeasurement({ value, label: `Desk ${value}` })
    );
  }
  await openSurveyDetail(services);
}

describe('point measurements of 200, 210 and 220 lx', () => {
  beforeEach(() => openLightSurvey([200, 210, 220]));

  test('meet the canteen target once it is chosen', async () => {
    await pressControl(/^Office or classroom/);
    await pressControl(/^Canteen/, 'radio');

    expect(screen.getByText('Target met:')).toBeOnTheScreen();
  });

  test('are regrouped when one is moved to a room', async () => {
    await pressControl(/^Desk 220/);
    await typeText('Room', 'Kitchen');
    await pressControl('Save');

    expect(screen.getByRole('button', { name: 'Kitchen' })).toBeOnTheScreen();
  });
});

test.each([
  [[499, 500, 500], /mean <500 lx/],
  [[400, 450, 499.7], '<500 lx'],
  [[597, 1200, 1203], /uniformity <0[.,]60/],
])(
  '%j lx are not rounded up to the target that they miss',
  async (valuesLux, expectedText) => {
    await openLightSurvey(valuesLux);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  }
);

test('a failure to load the point measurements is shown', async () => {
  const services = createTestServices();
  await storeSurvey(services.database, READINGS);
  jest
    .spyOn(services.surveyArchive, 'listPointMeasurements')
    .mockRejectedValue(new Error('disk I/O error'));

  await openSurveyDetail(services);

  expect(screen.getByText(/disk I\/O error/)).toBeOnTheScreen();
});

test('a survey that no longer exists says so', async () => {
  const services = createTestServices();
  await storeSurvey(services.database, READINGS);
  jest.spyOn(services.surveyArchive, 'findSurvey').mockResolvedValue(null);

  await openSurveyDetail(services);

  expect(screen.getByText(/has been deleted/)).toBeOnTheScreen();
});

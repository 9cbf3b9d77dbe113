import { screen, within } from '@testing-library/react-native';

import {
  createRoom,
  createRoute,
  NIGHT_TIME_MS,
  storeMeasuredSurvey,
} from '../../../test/evaluation';
import {
  createCellularReading,
  createLightReading,
  createSoundReading,
} from '../../../test/factories';
import { installFakeTimers } from '../../../test/recording';
import {
  createTestServices,
  openSurveyDetail,
  pressControl,
  typeText,
} from '../../../test/renderApp';
import { RatingPill } from '../../components/signal/RatingPill';

installFakeTimers();

async function openSurvey(content) {
  const services = createTestServices();
  await storeMeasuredSurvey(services.database, content);
  await openSurveyDetail(services);
}

test('another target changes the result of a saved survey', async () => {
  await openSurvey({
    readings: createRoute([[10, () => createCellularReading({ value: -100 })]]),
  });

  await pressControl('Reliable data');
  await pressControl('Video calls', 'radio');

  expect(
    screen.getByText(
      'Target not met: 0% of 200 m supported video calls; 95% needed.'
    )
  ).toBeOnTheScreen();
});

test('a sound survey gets a result once it is given a maximum', async () => {
  await openSurvey({ readings: createRoute([[10, createSoundReading]]) });

  await pressControl('No target');
  await typeText('Maximum (dB)', '60');
  await pressControl('Use this target');

  expect(
    screen.getByText(/^Target met: 100% of 200 m stayed within 60 dB/)
  ).toBeOnTheScreen();
});

test('rows skipped on import stay noted', async () => {
  await openSurvey({
    readings: [createCellularReading()],
    importNotes: ['Import skipped 3 rows.'],
  });

  expect(screen.getByText('Import skipped 3 rows.')).toBeOnTheScreen();
});

test('a route with the sensor covered throughout is not rated "Unlit"', async () => {
  const createCoveredReading = () =>
    createLightReading({ value: 0, readingStatus: 'occluded' });

  await openSurvey({
    readings: createRoute([[10, createCoveredReading]], {
      startTimeMs: NIGHT_TIME_MS,
    }),
  });

  expect(
    screen.getByText('Incomplete: nothing could be measured.')
  ).toBeOnTheScreen();
  expect(
    within(screen.UNSAFE_getByType(RatingPill)).getByText('Not counted')
  ).toBeOnTheScreen();
});

test('the Room field offers the survey’s rooms', async () => {
  const [inHall, withoutRoom] = createRoom('Hall', [
    createLightReading(),
    createLightReading(),
  ]);
  await openSurvey({
    pointMeasurements: [inHall, { ...withoutRoom, roomName: null }],
  });
  await pressControl('No room');
  await pressControl('Spot 2');

  await pressControl('Use room Hall');
  await pressControl('Save');

  expect(screen.getByText('Hall · 2 spots')).toBeOnTheScreen();
});

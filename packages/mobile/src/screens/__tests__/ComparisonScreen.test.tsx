import { act, screen } from '@testing-library/react-native';

import { storeComparedSurveys } from '../../../test/comparison';
import {
  createCellularReading,
  createSoundReading,
  ORIGIN,
} from '../../../test/factories';
import { createFloorPlan, createPlanMeasurements } from '../../../test/indoor';
import { installFakeTimers } from '../../../test/recording';
import {
  createTestServices,
  flushUpdates,
  getMapProps,
  pressControl,
  renderApp,
} from '../../../test/renderApp';

installFakeTimers();

function createCellularContent(value) {
  return { heatCells: [1, 2, 3].map(() => createCellularReading({ value })) };
}

async function openArchive(contents) {
  const services = createTestServices();
  const selectors = await storeComparedSurveys(services.database, contents);
  await renderApp(services);
  await pressControl(/Archive/);
  return { ...services, selectors };
}

async function compareAll(contents) {
  const services = await openArchive(contents);
  await pressControl('Select surveys');
  await pressControl('Select all');
  await pressControl('Compare');
  return services;
}

test('another target changes both results', async () => {
  await compareAll([-100, -90].map(createCellularContent));

  await pressControl(/Reliable data/);
  await pressControl('Video calls', 'radio');

  expect(
    screen.getByLabelText('Result: Before Falls short, After Met')
  ).toBeOnTheScreen();
});

test('a tapped heat cell shows its change', async () => {
  await compareAll([-100, -88].map(createCellularContent));

  act(() => getMapProps().onPress(ORIGIN));

  expect(screen.getByText('Much better · +12 dB')).toBeOnTheScreen();
});

test('a pair of three surveys opens with its own map', async () => {
  await compareAll([-100, -90, -80].map(createCellularContent));

  await pressControl(/Third is better than After/);

  expect(getMapProps().polygons).toHaveLength(3);
});

test('a deleted survey ends the comparison with a message', async () => {
  const { surveyArchive, selectors } = await compareAll(
    [-100, -90].map(createCellularContent)
  );

  surveyArchive.deleteSurveys([selectors[0].surveyId]);
  await flushUpdates();

  expect(
    screen.getByText(/One of these surveys has been deleted/)
  ).toBeOnTheScreen();
});

test('indoor surveys show their floor plan and the change of each room', async () => {
  await compareAll(
    [200, 300].map((lux, index) => ({
      floorPlan: createFloorPlan(),
      startedAt: index,
      pointMeasurements: [
        { ...createPlanMeasurements([[2, 2, lux]])[0], roomName: 'Hall' },
      ],
    }))
  );

  expect(screen.getByLabelText('Floor plan: Ground floor')).toBeOnTheScreen();
  expect(screen.getByText(/200 lx → 300 lx.+Brighter/s)).toBeOnTheScreen();
});

test('the spots of a floor plan are listed, the worst change first', async () => {
  await compareAll(
    [
      [200, 400],
      [300, 100],
    ].map((levels, index) => ({
      floorPlan: createFloorPlan(),
      startedAt: index,
      pointMeasurements: createPlanMeasurements([
        [2, 2, levels[0]],
        [8, 2, levels[1]],
      ]),
    }))
  );

  expect(screen.getAllByText(/lx → /).map(text => text.props.children)).toEqual(
    ['400 lx → 100 lx', '200 lx → 300 lx']
  );
});

test('a selection of two signal types says what to select', async () => {
  await compareAll([
    createCellularContent(-90),
    { heatCells: [createSoundReading()] },
  ]);

  expect(
    screen.getByText('Select surveys of one signal type to compare.')
  ).toBeOnTheScreen();
});

test('the only survey of its type has nothing to compare with', async () => {
  await openArchive([
    createCellularContent(-90),
    { heatCells: [createSoundReading()] },
  ]);
  await pressControl(/Before/);

  await pressControl('Compare');

  expect(screen.getByText('Nothing to compare with')).toBeOnTheScreen();
});

// Indoor surveys through Start Survey, Live Survey and Survey Detail.
import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {
  createFloorPlan,
  createScan,
  HALL,
  JPEG_BYTES,
  storeIndoorSurvey,
} from '../../../test/indoor';
import { installFakeTimers } from '../../../test/recording';
import {
  createTestServices,
  flushUpdates,
  openSurveyDetail,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/renderApp';
import { PlanCursors } from '../../components/floorPlan/PlanCursors';
import { createMinimumTarget } from '../../models/target';
import { toViewPoint } from '../../services/floorPlan/planCamera';

installFakeTimers();

async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushUpdates();
}

async function tapPlan(xM, yM) {
  // The camera may still be animating.
  await advanceTime(400);
  const { camera } = screen.UNSAFE_getAllByType(PlanCursors).at(-1).props;
  const event = { ...toViewPoint(camera, { xM, yM }), state: State.ACTIVE };
  act(() => fireGestureHandler(getByGestureTestId('planTap'), [event]));
  await flushUpdates();
}

async function measureAt(xM, yM) {
  await tapPlan(xM, yM);
  await advanceTime(3000);
}

async function enterRoomSize(width, length, unit = 'm') {
  await pressControl('Start Survey');
  await pressControl('Indoors', 'radio');
  await pressControl('Type a room’s size');
  await typeText(`Width (${unit})`, width);
  await typeText(`Length (${unit})`, length);
  await pressControl('Use this room');
}

async function startRoomSurvey(signalLabel = 'Cellular') {
  const services = await renderApp();
  await enterRoomSize('6', '4');
  await pressControl(new RegExp(`^${signalLabel}`), 'radio');
  await pressControl('Start');
  const { survey } = services.liveSurveyStore.getState();
  const listPoints = () =>
    services.surveyArchive.listPointMeasurements(survey.id);
  return { ...services, survey, listPoints };
}

async function openSavedSurvey() {
  const services = createTestServices();
  await storeIndoorSurvey(
    services.database,
    [
      [2, 5, createScan({ 'Office/01': -45 })],
      [8, 5, createScan({ 'Office/01': -55 })],
      [14, 5, createScan({ 'Guest/02': -50 })],
    ],
    {
      name: 'Ground floor WiFi',
      routeTarget: createMinimumTarget('Voice', -67),
    }
  );
  await openSurveyDetail(services, /Ground floor WiFi/);
  return services;
}

test('the sheet over a plan can be lowered with a button', async () => {
  await openSavedSurvey();

  await pressControl('Show more map');

  expect(screen.getByLabelText('Raise the sheet')).toBeOnTheScreen();
});

test('a room size in feet is stored in metres', async () => {
  const services = await renderApp();
  act(() => services.settingsStore.setState({ distanceUnit: 'imperial' }));

  await enterRoomSize('10', '20', 'ft');
  await pressControl('Start');

  expect(services.liveSurveyStore.getState().survey.floorPlan).toMatchObject({
    widthM: expect.closeTo(3.048),
    heightM: expect.closeTo(6.096),
  });
});

test('a length that is no number gets an error beside its field', async () => {
  await renderApp();

  await enterRoomSize('6', 'four');

  expect(
    screen.getByText('Enter a length between 0.5 and 2,000 m.')
  ).toBeTruthy();
});

test('light indoors starts with a target for rooms, not for streets', async () => {
  const { survey } = await startRoomSurvey('Light');

  expect(survey.routeTarget.label).toBe('Office or classroom');
});

test('a tap measures a spot, which gets a label and a band', async () => {
  await startRoomSurvey();

  await measureAt(1, 1);

  expect(screen.getAllByTestId('planLabel')).toHaveLength(1);
  expect(screen.getAllByTestId('planBand')).toHaveLength(1);
});

test('a tap far outside the plan measures nothing', async () => {
  const { listPoints } = await startRoomSurvey();

  await measureAt(3, -3);

  expect(await listPoints()).toEqual([]);
});

test('a spot can be moved', async () => {
  const { listPoints } = await startRoomSurvey();
  await measureAt(1, 1);

  await tapPlan(1, 1);
  await pressControl('Move');
  await tapPlan(5, 3);

  expect(await listPoints()).toMatchObject([
    { planPosition: { xM: 5, yM: 3 } },
  ]);
});

test('a spot can be renamed', async () => {
  const { listPoints } = await startRoomSurvey();
  await measureAt(1, 1);

  await tapPlan(1, 1);
  await pressControl('Rename');
  await typeText('Name', 'Desk');
  await pressControl('Save');

  expect(await listPoints()).toMatchObject([{ label: 'Desk' }]);
});

test('Undo brings a deleted spot back', async () => {
  const { listPoints } = await startRoomSurvey();
  await measureAt(1, 1);
  await tapPlan(1, 1);
  await pressControl('Delete spot');
  expect(await listPoints()).toEqual([]);

  await pressControl('Undo');

  expect(await listPoints()).toHaveLength(1);
});

test('a skipped grid point is passed over', async () => {
  await startRoomSurvey('Light');
  await pressControl('Grid');
  await pressControl(/^Quick/);

  await pressControl('Skip');

  expect(screen.getByText('Measure 1/8')).toBeTruthy();
});

test('a throttled WiFi spot shows the time left and how to avoid the wait', async () => {
  const { platform } = await startRoomSurvey('WiFi');
  await measureAt(1, 1);
  act(() => platform.wifiSource.scanListeners.emit([]));
  await advanceTime(1000);

  await measureAt(5, 3);

  expect(screen.getByText(/Stay here for 2\d s/)).toBeTruthy();
  expect(screen.getByText(/Wi-Fi scan throttling/)).toBeTruthy();
});

test('following a network marks the spot where it is not heard', async () => {
  await openSavedSurvey();
  expect(screen.queryByTestId('failingPlanLabel')).toBeNull();

  await pressControl('Follow: Any network');
  await pressControl('Office');

  expect(screen.getByText('Target not met:')).toBeTruthy();
  expect(screen.getAllByTestId('failingPlanLabel')).toHaveLength(1);
});

test('Measure again leads through the same spots with another signal type', async () => {
  const { liveSurveyStore, surveyArchive } = await openSavedSurvey();

  await pressControl('Measure again');
  await pressControl(/^Cellular/, 'radio');
  await pressControl('Start');
  await pressControl('Measure 1/3');
  await advanceTime(3000);

  expect(screen.getByText('Measure 2/3')).toBeTruthy();
  expect(
    await surveyArchive.listPointMeasurements(
      liveSurveyStore.getState().survey.id
    )
  ).toMatchObject([
    { planPosition: { xM: 2, yM: 5 }, measurement: { type: 'cellular' } },
  ]);
});

test('an earlier plan brings its rooms and their targets', async () => {
  const floorPlan = createFloorPlan({ rooms: [HALL] });
  const roomTargets = [
    { roomName: 'Hall', target: createMinimumTarget('Browsing', -75) },
  ];
  const services = createTestServices();
  await storeIndoorSurvey(services.database, [[1, 1, createScan({})]], {
    floorPlan,
    roomTargets,
  });
  await renderApp(services);

  await pressControl('Start Survey');
  await pressControl('Indoors', 'radio');
  await pressControl('Use an earlier plan');
  await pressControl(/^Ground floor/);
  await pressControl(/^WiFi/, 'radio');
  await pressControl('Start');

  expect(services.liveSurveyStore.getState().survey).toMatchObject({
    floorPlan,
    roomTargets,
  });
});

test('a picture that would not reach every spot is refused', async () => {
  const { platform } = await openSavedSurvey();
  platform.fileStorage.setPickedFile('plan.jpg', JPEG_BYTES);
  await pressControl('Add a picture of the plan');
  await tapPlan(0, 1);
  await tapPlan(30, 1);
  await pressControl('Enter the distance');

  await typeText('Distance (m)', '10');
  await pressControl('Use this plan');

  expect(screen.getByText(/some spots lie outside the picture/)).toBeTruthy();
});

test('a selection of indoor surveys offers no format that needs coordinates', async () => {
  const services = createTestServices();
  await storeIndoorSurvey(services.database, [[1, 1, 500]]);
  await renderApp(services);
  await pressControl(/Archive/);
  await pressControl('Select surveys');
  await pressControl('Select all');

  await pressControl('Share');

  expect(screen.getByText('Share ZIP')).toBeTruthy();
  expect(screen.queryByText(/KML|GeoJSON/)).toBeNull();
});

test('outdoors, the wait for GPS mentions Mark spot and Indoors', async () => {
  await renderApp();
  await pressControl('Start Survey');
  await pressControl('Start');

  await advanceTime(3000);

  expect(
    screen.getByText(/use Mark spot or start an Indoors survey/)
  ).toBeTruthy();
});

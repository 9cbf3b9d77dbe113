// A modal that opens from another one. IosModal throws if they overlap.
import { screen } from '@testing-library/react-native';

import { createPlanMeasurements, createFloorPlan } from '../../../test/indoor';
import { installFakeTimers } from '../../../test/recording';
import {
  createTestServices,
  openSurveyDetail,
  pressControl,
} from '../../../test/renderApp';
import { storeSurvey } from '../../../test/storage';
import { upsertPointMeasurements } from '../../services/database/pointMeasurements';

installFakeTimers();

/** Its 11 point measurements are enough for a list to open a search. */
async function openSavedSurvey({ floorPlan = null, hasRooms = false }) {
  const services = createTestServices();
  const survey = await storeSurvey(services.database, [], {
    name: 'Lighting audit',
    signalType: 'light',
    floorPlan,
  });
  const pointMeasurements = createPlanMeasurements(
    Array.from({ length: 11 }, (_, index) => [index, 5, 500])
  ).map((pointMeasurement, index) => ({
    ...pointMeasurement,
    roomName: hasRooms ? `Room ${index + 1}` : null,
  }));
  await services.database.runTransaction(transaction =>
    upsertPointMeasurements(transaction, survey.id, pointMeasurements)
  );
  await openSurveyDetail(services, /Lighting audit/);
}

test('a spot in the search of spots opens its form', async () => {
  await openSavedSurvey({});
  await pressControl('Show all 11: Spots');

  await pressControl(/^Spot 7/);

  expect(screen.getByText('Edit spot')).toBeOnTheScreen();
});

test('a spot in the search of rooms opens its menu on the plan', async () => {
  await openSavedSurvey({ floorPlan: createFloorPlan(), hasRooms: true });
  await pressControl('Show all 11: Rooms');
  await pressControl(/^Room 7/);

  await pressControl(/^Spot 7/);

  expect(screen.getByText('Spot 7: 500 lx')).toBeOnTheScreen();
});

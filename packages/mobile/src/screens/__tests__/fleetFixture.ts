// A fleet with uploads, and what its screens show, for the tests of Fleet.
import { act, screen } from '@testing-library/react-native';
import { DAY_DURATION_MS } from '@wavetrail/shared';

import { createCellularReading, ORIGIN } from '../../../test/factories';
import {
  flushUpdates,
  getMapProps,
  pressControl,
} from '../../../test/renderApp';
import { renderMemberApp } from '../../../test/renderConnectedApp';
import { storeSurvey } from '../../../test/storage';
import { offsetCoordinate } from '../../helpers/geometry';

/** Returns the position and time of a reading in the heat cell `index`. */
export function locateReading(index, ageDays = 0) {
  return {
    ...offsetCoordinate(ORIGIN, 0, index * 160),
    t: Date.now() - ageDays * DAY_DURATION_MS,
  };
}

export function createReadings(heatCellIndexes, ageDays = 0) {
  return heatCellIndexes.map(index =>
    createCellularReading(locateReading(index, ageDays))
  );
}

export async function uploadSurvey(
  { database, uploadQueue },
  name,
  readings = createReadings([0])
) {
  const survey = await storeSurvey(database, readings, {
    name,
    startedAt: readings[0].t,
    signalType: readings[0].type,
  });
  await act(() => uploadQueue.enqueueUpload(survey.id));
  await flushUpdates();
  return survey;
}

/** Ada measured two heat cells today, and the owner a third 40 days ago. */
export async function renderPopulatedFleet() {
  const app = await renderMemberApp();
  await uploadSurvey(app, 'Harbour', createReadings([0, 1, 1]));
  await uploadSurvey(app.owner, 'Ring road', createReadings([2], 40));
  await pressControl(/Fleet/);
  return app;
}

export function countHeatPolygons() {
  const { polygons } = getMapProps();
  return polygons.filter(({ id }) => id.includes('/')).length;
}

export function listUploadNames() {
  return screen
    .queryAllByText(/^(Harbour|Ring road|Lamps)$/)
    .map(text => text.props.children);
}

export async function selectOption(chipName, optionName) {
  await pressControl(chipName);
  await pressControl(optionName, 'radio');
}

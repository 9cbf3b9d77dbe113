// Stores surveys over a row of heat cells, and compares them as the screen does.
import {
  DAY_DURATION_MS,
  GEOHASH_ZOOM_LEVEL,
  getGridCell,
  getGridCellCenter,
} from '@wavetrail/shared';

import { offsetCoordinate } from '../src/helpers/geometry';
import { createServices } from '../src/services/createServices';
import { listComparisonNotes } from '../src/signals/comparison/comparisonNotes';
import { describeComparison } from '../src/signals/comparison/comparisonSentence';
import { createTestPlatform } from './createTestPlatform';
import { storeMeasuredSurvey } from './evaluation';
import { ORIGIN, START_TIME_MS } from './factories';

/**
 * Walks north through one heat cell for each entry of `heatCells`. An entry is a
 * reading, several readings, or an empty array for a cell that is skipped.
 */
export function createHeatCellRoute(heatCells, startTimeMs = START_TIME_MS) {
  const { row, column } = getGridCell(ORIGIN, GEOHASH_ZOOM_LEVEL);
  return heatCells
    .flatMap((entry, cellIndex) => {
      const gridCell = { row: row + cellIndex, column };
      const center = getGridCellCenter(gridCell, GEOHASH_ZOOM_LEVEL);
      return [entry].flat().map((reading, index, { length }) => ({
        ...reading,
        ...offsetCoordinate(center, 0, ((index + 0.5) / length - 0.5) * 150),
      }));
    })
    .map((reading, index) => ({ ...reading, t: startTimeMs + index * 2000 }));
}

/** Stores one survey for each of `contents`, named Before, After, Third, Fourth. */
export async function storeComparedSurveys(database, contents) {
  const names = ['Before', 'After', 'Third', 'Fourth'];
  const selectors = [];
  for (const [index, content] of contents.entries()) {
    const { heatCells = [], startTimeMs, ...overrides } = content;
    const { id } = await storeMeasuredSurvey(database, {
      name: names[index],
      readings: createHeatCellRoute(
        heatCells,
        startTimeMs ?? START_TIME_MS + index * DAY_DURATION_MS
      ),
      ...overrides,
    });
    selectors.push({ surveyId: id });
  }
  return selectors;
}

/** Adds the screen's `title`, `statement` and `notes` to the comparison. */
export async function compareContents(
  contents,
  { target = undefined, mapSelectors = selectors => selectors } = {}
) {
  const { database, surveyComparer } = createServices(createTestPlatform());
  const selectors = await storeComparedSurveys(database, contents);
  const comparison = await surveyComparer.compareSurveys(
    mapSelectors(selectors),
    target
  );
  return {
    ...comparison,
    ...describeComparison(comparison),
    notes: listComparisonNotes(comparison),
  };
}

/** Each argument lists the heat cells of one survey. */
export function compareRoutes(...routes) {
  return compareContents(routes.map(heatCells => ({ heatCells })));
}

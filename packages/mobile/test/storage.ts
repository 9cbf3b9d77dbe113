// Stores and reads test data through the app's own database functions.
import { getBoundsAround } from '../src/helpers/geometry';
import { createHeatFilter } from '../src/models/heatQuery';
import { insertReadings } from '../src/services/archive/readingWrites';
import { readSurveyPages } from '../src/services/database/readingQueries';
import { findSurvey, insertSurvey } from '../src/services/database/surveys';
import { queryPersonalHeat } from '../src/services/heatmap/heatQueries';
import { createServiceContext } from '../src/services/ServiceContext';
import { createTestPlatform } from './createTestPlatform';
import { createSurvey, ORIGIN } from './factories';

export function createTestContext(platformOverrides = {}) {
  return createServiceContext(createTestPlatform(platformOverrides));
}

export function storeSurvey(database, readings, surveyOverrides = {}) {
  const survey = createSurvey({
    signalType: readings[0]?.type ?? 'cellular',
    ...surveyOverrides,
  });
  return database.runTransaction(async transaction => {
    await insertSurvey(transaction, survey);
    await insertReadings(transaction, survey.id, readings);
    return findSurvey(transaction, survey.id);
  });
}

export async function listReadings(database, surveyId) {
  const readings = [];
  await readSurveyPages(database, surveyId, page => {
    readings.push(...page);
  });
  return readings;
}

export function createHeatQuery(overrides = {}) {
  return {
    ...createHeatFilter('rsrp'),
    bounds: getBoundsAround(ORIGIN, 20_000),
    maxZoomLevel: 17,
    ...overrides,
  };
}

/** Returns the geohash-7 cells within 20 km of ORIGIN. */
export async function listHeatCells(database, queryOverrides = {}) {
  const query = createHeatQuery(queryOverrides);
  return (await queryPersonalHeat(database, query)).heatCells;
}

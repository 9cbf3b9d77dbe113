// Stores routes and point measurements, and evaluates them as the screens do.
import { offsetCoordinate } from '../src/helpers/geometry';
import { SurveyEvaluator } from '../src/services/analysis/evaluation/SurveyEvaluator';
import { upsertPointMeasurements } from '../src/services/database/pointMeasurements';
import { findSurvey } from '../src/services/database/surveys';
import { listEvaluationNotes } from '../src/signals/evaluation/evaluationNotes';
import { describeEvaluation } from '../src/signals/evaluation/evaluationSentence';
import { createUnitFormatter } from '../src/signals/unitFormatter';
import { createPointMeasurement, ORIGIN, START_TIME_MS } from './factories';
import { createTestContext, storeSurvey } from './storage';

export const NIGHT_TIME_MS = Date.parse('2026-01-15T22:00:00Z');

const FORMATTER = createUnitFormatter({
  lightUnit: 'lux',
  distanceUnit: 'metric',
});

/**
 * Places readings 2 s and `stepM` apart. A part is `[stepCount, createReading]`,
 * or `[stepCount]` for a gap. A first reading marks the start and has no length.
 */
export function createRoute(
  parts,
  { stepM = 20, startTimeMs = START_TIME_MS } = {}
) {
  const steps = parts.flatMap(([stepCount, createReading]) =>
    Array(stepCount).fill(createReading)
  );
  return [steps[0], ...steps].flatMap((createReading, index) =>
    createReading
      ? {
          ...createReading(),
          ...offsetCoordinate(ORIGIN, 0, index * stepM),
          t: startTimeMs + index * 2000,
        }
      : []
  );
}

/** Turns each of `readings` into a point measurement in `roomName`. */
export function createRoom(roomName, readings) {
  return readings.map(
    ({ id, lat, lon, accuracyM, speedMps, ...measurement }, index) =>
      createPointMeasurement({
        id,
        label: `Spot ${index + 1}`,
        roomName,
        position: { lat, lon, accuracyM, speedMps },
        measurement: { ...measurement, t: measurement.t + index * 5000 },
      })
  );
}

export async function storeMeasuredSurvey(
  database,
  { readings = [], pointMeasurements = [], ...overrides }
) {
  const [first] = [
    ...readings,
    ...pointMeasurements.map(item => item.measurement),
  ];
  const survey = await storeSurvey(database, readings, {
    signalType: first.type,
    startedAt: first.t,
    endedAt: (readings.at(-1) ?? first).t,
    ...overrides,
  });
  await database.runTransaction(transaction =>
    upsertPointMeasurements(transaction, survey.id, pointMeasurements)
  );
  return survey;
}

/** Adds the `sentence` and `notes` of Survey Detail to each SIM's result. */
export async function evaluateStoredSurvey(
  database,
  surveyId,
  target = undefined
) {
  const survey = await findSurvey(database, surveyId);
  const evaluator = new SurveyEvaluator(database);
  return (await evaluator.evaluateSurvey(survey, target)).map(evaluation => {
    const { title, statement } = describeEvaluation(
      evaluation,
      survey,
      FORMATTER
    );
    return {
      ...evaluation,
      sentence: `${title}: ${statement}`,
      notes: listEvaluationNotes(evaluation, survey, FORMATTER),
    };
  });
}

/** Returns the first SIM's result for a survey with `content`. */
export async function evaluateContent(content, target = undefined) {
  const { database } = createTestContext();
  const { id } = await storeMeasuredSurvey(database, content);
  return (await evaluateStoredSurvey(database, id, target))[0];
}

export function evaluateRoute(parts, overrides = {}) {
  return evaluateContent({ readings: createRoute(parts), ...overrides });
}

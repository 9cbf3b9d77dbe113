import {
  createCellularReading,
  createPointMeasurement,
  START_TIME_MS,
} from '../../../../test/factories';
import {
  createTestContext,
  listHeatCells,
  listReadings,
  storeSurvey,
} from '../../../../test/storage';
import { UNBOUNDED_TIME_RANGE } from '../../../models/timeRange';
import { copyReadingLinks } from '../readingWrites';
import { SurveyArchive } from '../SurveyArchive';
import { createTrimConfirmation } from '../trimConfirmation';
import { countCutMeasurements } from '../trimming';

const getTimeMs = offsetSec => START_TIME_MS + offsetSec * 1000;
const MIDDLE_RANGE = [getTimeMs(20), getTimeMs(40)];

let archive;
let database;
let survey;

/** Readings at 10, 20, 30, 40 and 50 s of a one-minute survey. */
beforeEach(async () => {
  const context = createTestContext();
  archive = new SurveyArchive(context);
  database = context.database;
  const readings = [-130, -90, -92, -94, -50].map((value, index) =>
    createCellularReading({ value, t: getTimeMs(10 * (index + 1)) })
  );
  survey = await storeSurvey(database, readings, {
    pauses: [
      [12, 18],
      [22, 28],
    ].map(pause => pause.map(getTimeMs)),
  });
});

async function addPointMeasurements(...offsetsSec) {
  for (const offsetSec of offsetsSec) {
    const measurement = createCellularReading({ t: getTimeMs(offsetSec) });
    await archive.savePointMeasurement(
      survey.id,
      createPointMeasurement({ label: `At ${offsetSec} s`, measurement })
    );
  }
}

test('the survey takes the count, times and pauses of the kept range', async () => {
  await archive.trimSurvey(survey.id, MIDDLE_RANGE);

  expect(await archive.listSurveys()).toMatchObject([
    {
      readingCount: 3,
      startedAt: getTimeMs(20),
      endedAt: getTimeMs(40),
      pauses: [[22, 28].map(getTimeMs)],
    },
  ]);
});

test('the heatmap loses the cut readings', async () => {
  await archive.trimSurvey(survey.id, MIDDLE_RANGE);

  expect(await listHeatCells(database)).toMatchObject([
    { count: 3, min: -94, max: -90 },
  ]);
});

test('a snapshot keeps the cut readings', async () => {
  const snapshot = await storeSurvey(database, []);
  await database.runTransaction(transaction =>
    copyReadingLinks(transaction, survey.id, snapshot.id)
  );

  await archive.trimSurvey(survey.id, MIDDLE_RANGE);

  expect(await listReadings(database, snapshot.id)).toHaveLength(5);
});

test('cutting the end removes only the point measurements after it', async () => {
  await addPointMeasurements(2, 45);

  await archive.trimSurvey(survey.id, [UNBOUNDED_TIME_RANGE[0], getTimeMs(40)]);

  expect(await archive.listPointMeasurements(survey.id)).toMatchObject([
    { label: 'At 2 s' },
  ]);
});

test('the confirmation counts the readings and spots that are cut', async () => {
  await addPointMeasurements(25, 45);

  const counts = await countCutMeasurements(database, survey.id, MIDDLE_RANGE);

  expect(createTrimConfirmation(survey, counts).title).toBe(
    'Cut 2 readings and 1 spot?'
  );
});

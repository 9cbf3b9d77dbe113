import {
  createCellularReading,
  createPointMeasurement,
  createSoundReading,
} from '../../../../test/factories';
import {
  createTestContext,
  listHeatCells,
  storeSurvey,
} from '../../../../test/storage';
import { SurveyArchive } from '../SurveyArchive';

function createArchive() {
  const context = createTestContext();
  return { archive: new SurveyArchive(context), database: context.database };
}

test('only saved and imported surveys are listed, newest first', async () => {
  const { archive, database } = createArchive();
  for (const [startedAt, status] of [
    'saved',
    'recording',
    'importing',
    'imported',
  ].entries()) {
    await storeSurvey(database, [], { startedAt, status });
  }

  const surveys = await archive.listSurveys();

  expect(surveys.map(survey => survey.status)).toEqual(['imported', 'saved']);
});

test('deleting a survey restores the minimum and maximum of its cell', async () => {
  const { archive, database } = createArchive();
  await storeSurvey(database, [createCellularReading({ value: -90 })]);
  const expectedCells = await listHeatCells(database);
  const survey = await storeSurvey(database, [
    createCellularReading({ value: -130 }),
    createCellularReading({ value: -50 }),
  ]);

  await archive.deleteSurveys([survey.id]);

  expect(await listHeatCells(database)).toEqual(expectedCells);
});

test('a survey larger than one batch is deleted completely', async () => {
  const { archive, database } = createArchive();
  const survey = await storeSurvey(
    database,
    Array.from({ length: 4500 }, () => createSoundReading())
  );

  await archive.deleteSurveys([survey.id]);

  expect(await database.execute('SELECT id FROM readings')).toEqual([]);
});

test.each(['importing', 'deleting'])(
  'launch clean-up removes a survey left %s',
  async status => {
    const { archive, database } = createArchive();
    await storeSurvey(database, [createCellularReading()], { status });

    await archive.deleteHiddenSurveys();

    expect(await listHeatCells(database)).toEqual([]);
  }
);

test('saving a point measurement again renames it', async () => {
  const { archive, database } = createArchive();
  const survey = await storeSurvey(database, []);
  const pointMeasurement = createPointMeasurement();
  await archive.savePointMeasurement(survey.id, pointMeasurement);
  const renamed = { ...pointMeasurement, label: 'Window', roomName: 'Lab' };

  await archive.savePointMeasurement(survey.id, renamed);

  expect(await archive.listPointMeasurements(survey.id)).toEqual([renamed]);
});

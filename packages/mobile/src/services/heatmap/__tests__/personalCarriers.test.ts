import { range } from 'd3-array';

import {
  createCellularReading,
  START_TIME_MS,
} from '../../../../test/factories';
import {
  createTestContext,
  listHeatCells,
  storeSurvey,
} from '../../../../test/storage';
import { SurveyArchive } from '../../archive/SurveyArchive';
import { listCarriers } from '../personalCarriers';

function createReadings(readingCount, cellDetail) {
  const value = cellDetail.networkType === 'none' ? null : -95;
  return range(readingCount).map(() =>
    createCellularReading({ value, cellDetail })
  );
}

/** Stores one survey for each argument. */
async function createDatabase(...readingLists) {
  const { database } = createTestContext();
  for (const readings of readingLists) {
    await storeSurvey(database, readings);
  }
  return database;
}

describe('SIM "Budgetfon" on network "Northlink"', () => {
  const createResellerDatabase = () =>
    createDatabase(
      createReadings(40, { carrier: 'Northlink' }),
      createReadings(15, { carrier: 'Budgetfon', networkType: 'none' })
    );

  test('is one carrier', async () => {
    expect(await listCarriers(await createResellerDatabase())).toEqual([
      { name: 'Northlink', sampleCount: 55, noServiceCount: 15 },
    ]);
  });

  test.each([
    { carrier: 'Northlink' },
    { carrier: 'Northlink', startTimeMs: START_TIME_MS },
    // Release 1.0.0 may have stored this name as the selected filter.
    { carrier: 'Budgetfon' },
  ])('has its outage under the filter %j', async filter => {
    expect(
      await listHeatCells(await createResellerDatabase(), filter)
    ).toMatchObject([{ sampleCount: 55, noServiceCount: 15 }]);
  });
});

test('two names of one network are one entry of a heat cell', async () => {
  const database = await createDatabase(
    createReadings(10, { carrier: 'Northlink' }),
    createReadings(30, { carrier: 'NORTHLINK WiFi Calling' })
  );

  const [{ breakdown }] = await listHeatCells(database);

  expect(breakdown).toMatchObject([{ carrier: 'Northlink', count: 40 }]);
});

describe('two SIMs named "Budgetfon" on different networks', () => {
  const outage = { carrier: 'Budgetfon', networkType: 'none' };
  const createDualSimDatabase = () =>
    createDatabase(
      createReadings(3, outage),
      createReadings(4, { ...outage, mnc: '02' })
    );

  test('are two carriers', async () => {
    expect(await listCarriers(await createDualSimDatabase())).toMatchObject([
      { name: 'Budgetfon (001-01)', noServiceCount: 3 },
      { name: 'Budgetfon (001-02)', noServiceCount: 4 },
    ]);
  });

  test('are filtered separately', async () => {
    const database = await createDualSimDatabase();

    expect(
      await listHeatCells(database, { carrier: 'Budgetfon (001-02)' })
    ).toMatchObject([{ noServiceCount: 4 }]);
  });
});

test('readings without a code join a carrier that is recorded later', async () => {
  const database = await createDatabase(
    createReadings(40, { carrier: 'NORTHLINK', mcc: '', mnc: '' }),
    createReadings(1, { carrier: 'Northlink' })
  );

  expect(await listCarriers(database)).toMatchObject([
    { name: 'Northlink', sampleCount: 41 },
  ]);
});

test('a filter for an unknown carrier does not match readings without a carrier', async () => {
  const database = await createDatabase(
    createReadings(1, { carrier: '', mcc: '', mnc: '' })
  );

  expect(await listHeatCells(database, { carrier: 'Skylark' })).toEqual([]);
});

test('a name is no longer used once its readings are deleted', async () => {
  const context = createTestContext();
  const survey = await storeSurvey(
    context.database,
    createReadings(40, { carrier: 'Typo' })
  );
  await storeSurvey(
    context.database,
    createReadings(1, { carrier: 'Northlink' })
  );

  await new SurveyArchive(context).deleteSurveys([survey.id]);

  expect(await listCarriers(context.database)).toMatchObject([
    { name: 'Northlink' },
  ]);
});

import { range } from 'd3-array';
import fc from 'fast-check';

import {
  createCellularReading,
  createLightReading,
  createNoServiceReading,
  createRadioDetail,
  createScanReading,
  START_TIME_MS,
} from '../../../../test/factories';
import { copyReadingLinks } from '../../archive/readingWrites';
import { createSurveyArbitrary, SURVEY_TYPES } from './surveyArbitraries';
import {
  createPhone,
  formatCsv,
  importReadings,
  parseCsv,
} from './transferFixture';

async function exportReadings(readings, surveyOverrides = {}) {
  const phone = createPhone();
  return phone.exportContent([
    await phone.storeSurvey(readings, surveyOverrides),
  ]);
}

function createNamedScan(name) {
  return createScanReading({ radioDetails: [createRadioDetail({ name })] });
}

describe.each(['csv', 'zip'])('%s', format => {
  test.each(SURVEY_TYPES)(
    'preserves every field of a %s survey',
    async surveyType => {
      await fc.assert(
        fc.asyncProperty(
          createSurveyArbitrary(surveyType),
          async ({ details, readings, pointMeasurements }) => {
            const [source, target] = [createPhone(), createPhone()];
            const survey = await source.storeSurvey(readings, details);
            for (const pointMeasurement of pointMeasurements) {
              await source.archive.savePointMeasurement(
                survey.id,
                pointMeasurement
              );
            }

            const result = await target.importContent(
              await source.exportContent([survey], format)
            );

            expect(result).toMatchObject({
              skippedRowGroups: [],
              warnings: [],
            });
            expect(result.surveys).toEqual([
              { ...survey, status: 'imported', source: 'import' },
            ]);
            expect(await target.listReadings(survey)).toEqual(
              [...readings].sort((first, second) => first.t - second.t)
            );
            expect(
              await target.archive.listPointMeasurements(survey.id)
            ).toEqual(await source.archive.listPointMeasurements(survey.id));
            expect(result.pointMeasurementCount).toBe(pointMeasurements.length);
          }
        ),
        { seed: 5, numRuns: 10 }
      );
    }
  );

  describe('a snapshot and its survey', () => {
    async function importWithSnapshot() {
      const [source, target] = [createPhone(), createPhone()];
      const survey = await source.storeSurvey([createCellularReading()]);
      const snapshot = await source.storeSurvey([]);
      await source.context.database.runTransaction(transaction =>
        copyReadingLinks(transaction, survey.id, snapshot.id)
      );
      const result = await target.importContent(
        await source.exportContent([survey, snapshot], format)
      );
      return { database: target.context.database, result };
    }

    test('each keep their readings', async () => {
      const { result } = await importWithSnapshot();

      expect(result.surveys.map(survey => survey.readingCount)).toEqual([1, 1]);
    });

    test('still share their stored readings', async () => {
      const { database } = await importWithSnapshot();

      expect(await database.execute('SELECT id FROM readings')).toHaveLength(1);
    });

    test('are not reported as already on the phone', async () => {
      expect((await importWithSnapshot()).result.notes).toEqual([]);
    });
  });

  test('preserves a survey that spans many chunks', async () => {
    const readings = range(1500).map(index =>
      createLightReading({ t: START_TIME_MS + index * 1000, value: index / 7 })
    );
    const source = createPhone();
    const content = await source.exportContent(
      [await source.storeSurvey(readings)],
      format
    );

    expect(await importReadings(content)).toEqual(readings);
  });
});

describe('a CSV imported on a second device', () => {
  const readings = [
    createCellularReading({ value: -101 }),
    createNoServiceReading({ t: START_TIME_MS + 2000 }),
  ];

  test('has the same readings', async () => {
    expect(await importReadings(await exportReadings(readings))).toEqual(
      readings
    );
  });

  test('is listed with source import', async () => {
    const phone = createPhone();

    await phone.importContent(await exportReadings(readings));

    expect(await phone.archive.listSurveys()).toMatchObject([
      { readingCount: 2, source: 'import' },
    ]);
  });
});

test.each(['=1+1', 'Tag\0\0'])('preserves the SSID %j', async name => {
  const scan = createNamedScan(name);

  expect(await importReadings(await exportReadings([scan]))).toEqual([scan]);
});

describe.each(['00', '01', '001', '010'])('MNC %s', mnc => {
  const reading = createCellularReading({
    cellDetail: { mnc, networkType: 'NR', cellId: '68719476734' },
  });

  test('is unchanged, as is a 36-bit cell id', async () => {
    expect(await importReadings(await exportReadings([reading]))).toEqual([
      reading,
    ]);
  });

  test('is restored after a spreadsheet has stripped its zeros', async () => {
    const [record] = parseCsv(await exportReadings([reading]));
    const content = formatCsv([
      { ...record, mcc: Number(record.mcc), mnc: Number(record.mnc) },
    ]);

    expect(await importReadings(content)).toEqual([reading]);
  });
});

test('survey details survive when sorting moves their row to the end', async () => {
  const details = {
    name: 'Tuesday',
    signalType: 'background',
    intervalSec: 30,
  };
  const readings = range(600).map(index =>
    createCellularReading({ t: START_TIME_MS + index * 1000 })
  );
  const records = parseCsv(await exportReadings(readings, details)).reverse();

  const { surveys } = await createPhone().importContent(formatCsv(records));

  expect(surveys).toMatchObject([details]);
});

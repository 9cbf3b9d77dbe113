import {
  createCellularReading,
  createLightReading,
  createNoServiceReading,
  createRadioDetail,
  createScanReading,
  createSoundReading,
  START_TIME_MS,
} from '../../../../test/factories';
import {
  createTestContext,
  listReadings,
  storeSurvey,
} from '../../../../test/storage';

test.each([
  ['an LTE reading', createCellularReading()],
  ['a reading without service', createNoServiceReading()],
  ['an empty scan', createScanReading({ radioDetails: [] })],
  [
    'a scan',
    createScanReading({
      radioDetails: [
        createRadioDetail({ name: 'Кафе "☕",\nupstairs' }),
        createRadioDetail({ transmitterId: 'b', rssi: -80, name: null }),
      ],
    }),
  ],
  ['a sound reading', createSoundReading({ unit: 'dBA' })],
  ['a saturated reading', createLightReading({ readingStatus: 'saturated' })],
  [
    'MNC 001 and a 36-bit cell id',
    createCellularReading({
      cellDetail: { mnc: '001', cellId: '68719476734' },
    }),
  ],
])('%s is read back unchanged', async (_name, reading) => {
  const { database } = createTestContext();

  const survey = await storeSurvey(database, [reading]);

  expect(await listReadings(database, survey.id)).toEqual([reading]);
});

test('readings with equal times are each read once across pages', async () => {
  const { database } = createTestContext();
  const readings = Array.from({ length: 2500 }, (_, index) =>
    createSoundReading({ t: START_TIME_MS + Math.floor(index / 7) })
  );

  const survey = await storeSurvey(database, readings);

  expect(await listReadings(database, survey.id)).toEqual(readings);
});

test('a survey counts its readings', async () => {
  const { database } = createTestContext();

  const survey = await storeSurvey(database, [
    createSoundReading(),
    createSoundReading(),
  ]);

  expect(survey.readingCount).toBe(2);
});

import {
  createCellularReading,
  createSurvey,
} from '../../../../test/factories';
import { buildCommunityCells } from '../communityCells';
import { buildUploadRequest } from '../uploadRequest';

function buildUploadedReadings(readings) {
  const survey = createSurvey();
  return buildUploadRequest({ ...survey, surveyId: survey.id }, readings, [])
    .readings;
}

test.each([
  ['a fleet', buildUploadedReadings],
  ['the community', buildCommunityCells],
])(
  'neighbours, band and SIM slot add nothing to what %s receives',
  (_, buildPayload) => {
    const reading = createCellularReading();
    const cellDetail = {
      ...reading.cellDetail,
      simSlot: 2,
      bandHint: 3,
      neighborCells: [
        {
          networkType: 'LTE',
          arfcn: 6300,
          pci: 7,
          strengthDbm: -101,
          rsrq: -14,
        },
      ],
    };

    expect(buildPayload([{ ...reading, cellDetail }])).toEqual(
      buildPayload([reading])
    );
  }
);

describe('a reading whose strength is out of range', () => {
  const reading = createCellularReading({
    value: null,
    readingStatus: 'outOfRange',
    cellDetail: { rsrq: -19 },
  });

  test('reaches a fleet with its status and its other values', () => {
    const [{ readingStatus, values }] = buildUploadedReadings([reading]);

    expect([readingStatus, values]).toEqual(['outOfRange', { rsrq: -19 }]);
  });

  test('reaches the community as a fresh sample without a strength', () => {
    expect(buildCommunityCells([reading])).toMatchObject([
      { metric: 'rsrq', count: 1 },
      {
        metric: 'signalStrength',
        count: 0,
        sampleCount: 1,
        freshSampleCount: 1,
      },
    ]);
  });
});

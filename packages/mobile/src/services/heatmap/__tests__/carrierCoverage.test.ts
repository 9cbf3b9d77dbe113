import { createHeatCell } from '../../../../test/seriesFactories';
import { findTopCarrier, listCarrierCoverages } from '../carrierCoverage';

/** Each sample is a network type, or an RSRP on LTE. */
function getStatus(samples) {
  const heatCell = createHeatCell([
    ...samples.map(sample =>
      typeof sample === 'number'
        ? ['Aurora', 'LTE', sample]
        : ['Aurora', sample]
    ),
    ['Pebble', 'LTE', -80],
  ]);
  return listCarrierCoverages(heatCell)[0].status;
}

describe('listCarrierCoverages', () => {
  test.each([
    [[-105], 'covered'],
    [[-100, -111], 'weakSignal'],
    [[-80, -80, 'none'], 'covered'],
    [[-80, 'none'], 'noService'],
    [[-80, '3G'], 'legacyOnly'],
    [[-80, -80, -80, '2G', '3G', 'none'], 'legacyOnly'],
    [['LTE'], 'unknown'],
    [['unknown'], 'unknown'],
  ])('the samples %j give the status %s', (samples, expectedStatus) => {
    expect(getStatus(samples)).toBe(expectedStatus);
  });

  test('LTE and NR samples share one mean', () => {
    const heatCell = createHeatCell([
      ['Aurora', 'LTE', -110],
      ['Aurora', 'NR', -90],
    ]);

    expect(listCarrierCoverages(heatCell)).toMatchObject([
      { status: 'covered', meanRsrp: -100 },
    ]);
  });

  test('omits a carrier with only stale samples', () => {
    const heatCell = createHeatCell([
      ['Aurora', '3G'],
      ['Pebble', 'LTE', -90],
    ]);
    heatCell.breakdown[0].hasFreshSamples = false;

    expect(listCarrierCoverages(heatCell)).toMatchObject([
      { carrier: 'Pebble' },
    ]);
  });
});

describe('findTopCarrier', () => {
  test('prefers the higher mean to the larger number of samples', () => {
    const heatCell = createHeatCell([
      ...Array(4).fill(['Northlink', 'LTE', -109]),
      ...Array(3).fill(['Skylark', 'LTE', -71]),
    ]);

    expect(findTopCarrier(heatCell).carrier).toBe('Skylark');
  });

  test('prefers a carrier that covers the cell to a higher mean', () => {
    const heatCell = createHeatCell([
      ['Northlink', 'LTE', -70],
      ['Northlink', '3G'],
      ['Skylark', 'LTE', -100],
    ]);

    expect(findTopCarrier(heatCell).carrier).toBe('Skylark');
  });

  test('returns null without service', () => {
    expect(findTopCarrier(createHeatCell([['Northlink', 'none']]))).toBeNull();
  });
});

import { createHeatCell } from '../../../../test/seriesFactories';
import { compareCarriers, findWorstHeatCells } from '../heatSummary';

describe('compareCarriers', () => {
  test('uses only the cells that the carriers have in common', () => {
    const heatCells = [
      createHeatCell([
        ['Aurora', 'LTE', -100],
        ['Pebble', 'LTE', -90],
      ]),
      createHeatCell([['Aurora', 'LTE', -50]]),
    ];

    expect(compareCarriers(heatCells)).toEqual([
      {
        networkType: 'LTE',
        commonHeatCellCount: 1,
        carrierMeans: [
          { carrier: 'Pebble', mean: -90 },
          { carrier: 'Aurora', mean: -100 },
        ],
      },
    ]);
  });

  test('does not compare across network types', () => {
    const heatCell = createHeatCell([
      ['Aurora', 'LTE', -100],
      ['Pebble', '3G', -80],
    ]);

    expect(compareCarriers([heatCell])).toEqual([]);
  });
});

describe('findWorstHeatCells', () => {
  const strong = createHeatCell([['Aurora', 'LTE', -70]]);
  const weak = createHeatCell([['Aurora', 'LTE', -125]]);

  test('ranks no service, then 2G/3G only, then the lowest mean', () => {
    const legacyOnly = createHeatCell([['Aurora', '3G']]);
    const noService = createHeatCell([['Aurora', 'none']]);

    expect(
      findWorstHeatCells([strong, weak, legacyOnly, noService], true, 3)
    ).toEqual([noService, legacyOnly, weak]);
  });

  test('ranks the highest mean first when high is worse', () => {
    expect(findWorstHeatCells([weak, strong], false, 1)).toEqual([strong]);
  });
});

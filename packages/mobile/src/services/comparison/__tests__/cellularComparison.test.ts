import { compareContents, compareRoutes } from '../../../../test/comparison';
import {
  createCellularReading,
  createNoServiceReading,
} from '../../../../test/factories';
import { createMinimumTarget } from '../../../models/target';
import { describeOverlap } from '../../../signals/comparison/comparisonNotes';
import { listComparisonRows } from '../../../signals/comparison/comparisonTable';
import { createUnitFormatter } from '../../../signals/unitFormatter';

const SKYLARK = { carrier: 'Skylark', mnc: '02' };

function createLteReadings(values, cellDetail = {}) {
  return values.map(value => createCellularReading({ value, cellDetail }));
}

function create3gReadings(values) {
  return createLteReadings(values, { networkType: '3G', rsrp: null });
}

function createNoServiceReadings(count) {
  return Array.from({ length: count }, () => createNoServiceReading());
}

async function compareHeatCell(baselineReadings, candidateReadings) {
  const { pairs } = await compareRoutes(
    [baselineReadings],
    [candidateReadings]
  );
  return pairs[0].locations[0];
}

describe('two surveys', () => {
  test('the sentence counts the changes and gives their median', async () => {
    const comparison = await compareRoutes(
      createLteReadings([-100, -100, -100, -100, -100]),
      createLteReadings([-88, -90, -91, -99, -106])
    );

    expect(comparison).toMatchObject({
      title: 'After is better than Before',
      statement: 'Better in 3 of 5 squares, worse in 1; median +9 dB',
    });
  });

  test('different carriers are named instead of the surveys', async () => {
    const { title } = await compareRoutes(
      createLteReadings([-80]),
      createLteReadings([-100], SKYLARK)
    );

    expect(title).toBe('Skylark is worse than Northlink');
  });

  test('surveys with the same name go by their letters', async () => {
    const { title } = await compareContents([
      { name: 'Walk', heatCells: createLteReadings([-90]) },
      { name: 'Walk', heatCells: createLteReadings([-91]) },
    ]);

    expect(title).toBe('Survey B is about the same as Survey A');
  });

  test('balanced gains and losses give no winner', async () => {
    const { title } = await compareRoutes(
      createLteReadings([-100, -80]),
      createLteReadings([-80, -100])
    );

    expect(title).toBe('After against Before: no clear winner');
  });

  test('a heat cell that only one survey has enters no result', async () => {
    const { series } = await compareRoutes(
      [...createLteReadings([-90, -90, -90]), createNoServiceReadings(1)],
      createLteReadings([-90, -90, -90])
    );

    expect(series[0].evaluation.coverageShare).toBe(1);
  });

  test('a left-out heat cell is no gap in the route', async () => {
    const { series } = await compareRoutes(
      createLteReadings([-90, -90, -90, -90, -90]),
      [...createLteReadings([-90, -90]), [], ...createLteReadings([-90, -90])]
    );

    expect(series[0].evaluation.unmeasuredShare).toBe(0);
  });

  test('the overlap is given as a share of each survey', async () => {
    const comparison = await compareRoutes(
      createLteReadings([-90, -90, -90, -90]),
      createLteReadings([-90, -90, -90])
    );

    expect(describeOverlap(comparison)).toBe(
      '3 squares in common: 75% of Before and all of After.'
    );
  });

  test('surveys of different places have nothing in common', async () => {
    const comparison = await compareRoutes(createLteReadings([-90]), [
      [],
      createLteReadings([-90]),
    ]);

    expect(comparison).toMatchObject({
      title: 'Nothing in common',
      noOverlapReason: 'locations',
    });
  });

  test('both are judged against the target of the newer one', async () => {
    const routeTarget = createMinimumTarget('Strong', -80);

    const { series } = await compareContents([
      { heatCells: createLteReadings([-90, -90]) },
      { heatCells: createLteReadings([-70, -70]), routeTarget },
    ]);

    expect(series.map(item => item.evaluation.verdict)).toEqual([
      'notMet',
      'met',
    ]);
  });

  test('different phones are pointed out', async () => {
    const { notes } = await compareContents([
      { heatCells: createLteReadings([-90]), deviceModel: 'Phone 1' },
      { heatCells: createLteReadings([-90]), deviceModel: 'Phone 2' },
    ]);

    expect(notes.at(-1).text).toContain('(A: Phone 1; B: Phone 2)');
  });
});

describe('one heat cell', () => {
  test.each([
    [-97, 'better'],
    [-97.1, 'same'],
    [-102.9, 'same'],
    [-103, 'worse'],
  ])('%d dBm against −100 dBm is %s', async (value, expectedChange) => {
    const { change } = await compareHeatCell(
      createLteReadings([-100]),
      createLteReadings([value])
    );

    expect(change).toBe(expectedChange);
  });

  test.each([
    ['no service', createNoServiceReadings(3)],
    ['3G', create3gReadings([-60, -60, -60])],
  ])('a strong LTE sample among %s does not win', async (_, outages) => {
    const { change } = await compareHeatCell(createLteReadings([-100]), [
      ...createLteReadings([-70]),
      ...outages,
    ]);

    expect(change).toBe('worse');
  });

  test('a stronger mean with far more outages is about the same', async () => {
    const { change } = await compareHeatCell(createLteReadings([-95]), [
      ...createLteReadings([-70, -70, -70]),
      ...createNoServiceReadings(2),
    ]);

    expect(change).toBe('same');
  });

  test('on 3G, far more samples without service are worse', async () => {
    const { change } = await compareHeatCell(create3gReadings([-80]), [
      ...create3gReadings([-80, -80, -80]),
      ...createNoServiceReadings(2),
    ]);

    expect(change).toBe('worse');
  });

  test('any service beats none', async () => {
    const { change } = await compareHeatCell(
      createNoServiceReadings(1),
      create3gReadings([-115])
    );

    expect(change).toBe('better');
  });

  test('LTE that is too weak to cover does not beat 3G', async () => {
    const { change } = await compareHeatCell(
      create3gReadings([-70]),
      createLteReadings([-120])
    );

    expect(change).toBe('same');
  });

  test('LTE without a value still beats no service', async () => {
    const { change } = await compareHeatCell(
      createNoServiceReadings(1),
      createLteReadings([null])
    );

    expect(change).toBe('better');
  });

  test('a stale value is not compared', async () => {
    const comparison = await compareRoutes(createLteReadings([-100]), [
      createCellularReading({ value: -70, readingStatus: 'stale' }),
    ]);

    expect(comparison).toMatchObject({
      incomparableLocationCount: 1,
      noOverlapReason: 'values',
    });
  });
});

describe('a survey that is mostly on 3G', () => {
  const compareWithLte = () =>
    compareRoutes(createLteReadings([-100, -100, -100]), [
      ...createLteReadings([-70]),
      ...create3gReadings([-60, -60]),
    ]);

  test('gets no median difference from its few LTE heat cells', async () => {
    const { statement } = await compareWithLte();

    expect(statement).toBe('Worse in 2 of 3 squares, better in 1');
  });

  test('shows no 3G value beside an RSRP', async () => {
    const formatter = createUnitFormatter({
      lightUnit: 'lux',
      distanceUnit: 'metric',
    });

    const rows = listComparisonRows(await compareWithLte(), formatter);

    expect(rows.find(row => row.key === 'median').values).toEqual([
      '−100 dBm',
      '3G',
    ]);
  });
});

describe('three surveys', () => {
  test('the one that leads in most heat cells is best', async () => {
    const comparison = await compareRoutes(
      createLteReadings([-100, -100, -70]),
      createLteReadings([-80, -80, -80]),
      createLteReadings([-90, -90, -90])
    );

    expect(comparison).toMatchObject({
      title: 'After is best',
      statement: 'It leads in 2 of 3 squares, Before in 1, Third in none',
    });
  });

  test('two equal leaders give no winner', async () => {
    const { title } = await compareRoutes(
      createLteReadings([-80]),
      createLteReadings([-81]),
      createLteReadings([-110])
    );

    expect(title).toBe('No clear winner');
  });

  test('a survey from elsewhere leaves the other pair comparable', async () => {
    const { pairs } = await compareRoutes(
      createLteReadings([-100]),
      createLteReadings([-80]),
      [[], createLteReadings([-90])]
    );

    expect(pairs.map(pair => pair.locationCount)).toEqual([1, 0, 0]);
  });
});

describe('a survey with two SIMs', () => {
  const createDualSimContent = () => ({
    heatCells: [
      [
        ...createLteReadings([-110], { simSlot: 1 }),
        ...createLteReadings([-80], { ...SKYLARK, simSlot: 2 }),
      ],
    ],
  });

  test('is compared by the SIM on the other survey’s carrier', async () => {
    const { pairs } = await compareContents([
      createDualSimContent(),
      { heatCells: createLteReadings([-85], SKYLARK) },
    ]);

    expect(pairs[0].medianDifference).toBe(-5);
  });

  test('is compared by the chosen SIM', async () => {
    const { pairs } = await compareContents(
      [
        createDualSimContent(),
        { heatCells: createLteReadings([-85], SKYLARK) },
      ],
      { mapSelectors: ([first, second]) => [{ ...first, simSlot: 1 }, second] }
    );

    expect(pairs[0].medianDifference).toBe(25);
  });

  test('is compared with itself, one SIM against the other', async () => {
    const { title } = await compareContents([createDualSimContent()], {
      mapSelectors: ([selector]) => [selector, selector],
    });

    expect(title).toBe('Skylark is better than Northlink');
  });

  test('has a result for each SIM', async () => {
    const { series } = await compareContents([createDualSimContent()], {
      mapSelectors: ([selector]) => [selector, selector],
    });

    expect(series.map(item => item.evaluation.coverageShare)).toEqual([0, 1]);
  });
});

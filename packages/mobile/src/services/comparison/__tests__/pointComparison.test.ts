import { DAY_DURATION_MS } from '@wavetrail/shared';

import { compareContents } from '../../../../test/comparison';
import { createRoom, NIGHT_TIME_MS } from '../../../../test/evaluation';
import { createLightReading, START_TIME_MS } from '../../../../test/factories';
import {
  createFloorPlan,
  createPlanMeasurements,
} from '../../../../test/indoor';
import { listRoomRows } from '../../../signals/comparison/roomRows';
import { DEFAULT_ROOM_TARGET } from '../../../signals/light/lightTargets';
import { createUnitFormatter } from '../../../signals/unitFormatter';
import { getDefaultName } from '../../archive/surveyNames';

/** Each row is x, y, a level in lux and optionally a room. */
function createIndoorContent(rows, overrides = {}) {
  return {
    floorPlan: createFloorPlan(),
    routeTarget: DEFAULT_ROOM_TARGET,
    pointMeasurements: createPlanMeasurements(rows).map((point, index) => ({
      ...point,
      roomName: rows[index][3] ?? null,
    })),
    ...overrides,
  };
}

async function listDifferences(baselineRows, candidateRows) {
  const { pairs } = await compareContents([
    createIndoorContent(baselineRows),
    createIndoorContent(candidateRows),
  ]);
  return pairs[0].locations.map(({ difference }) => difference);
}

describe('on a floor plan', () => {
  test('points are matched by position, not by label', async () => {
    const differences = await listDifferences(
      [
        [1, 1, 100],
        [9, 1, 400],
      ],
      [
        [9, 1, 200],
        [1, 1, 200],
      ]
    );

    expect(differences).toEqual([1, -0.5]);
  });

  test.each([
    [1, 1],
    [1.1, 0],
  ])('points %d m apart give %d matches', async (distanceM, expectedCount) => {
    const differences = await listDifferences(
      [[2, 1, 100]],
      [[2 + distanceM, 1, 200]]
    );

    expect(differences).toHaveLength(expectedCount);
  });

  test('a point is matched only with its nearest', async () => {
    const differences = await listDifferences(
      [
        [1, 1, 100],
        [1.5, 1, 400],
      ],
      [[1.4, 1, 200]]
    );

    expect(differences).toEqual([-0.5]);
  });

  test('repeated measurements of a position are averaged', async () => {
    const differences = await listDifferences(
      [
        [1, 1, 100],
        [1, 1, 300],
      ],
      [[1, 1, 400]]
    );

    expect(differences).toEqual([1]);
  });

  test('each room has its own change, also if only one survey has rooms', async () => {
    const comparison = await compareContents([
      createIndoorContent([
        [1, 1, 300],
        [3, 1, 300],
        [5, 1, 300],
        [15, 1, 200],
      ]),
      createIndoorContent([
        [1, 1, 600, 'Hall'],
        [3, 1, 600, 'Hall'],
        [5, 1, 600, 'Hall'],
        [15, 1, 100, 'Store'],
      ]),
    ]);
    const formatter = createUnitFormatter({
      lightUnit: 'lux',
      distanceUnit: 'metric',
    });

    expect(listRoomRows(comparison, formatter)).toMatchObject([
      {
        title: 'Hall',
        levels: '300 lx → 600 lx',
        verdicts: 'Falls short → Met',
        changeText: '+100%',
      },
      { title: 'Store', verdicts: 'Falls short', changeText: '−50%' },
    ]);
  });

  test('light at different times of day gets a warning', async () => {
    const { notes } = await compareContents([
      createIndoorContent([[1, 1, 900]]),
      createIndoorContent([[1, 1, 300]], {
        startedAt: START_TIME_MS + DAY_DURATION_MS / 2,
      }),
    ]);

    expect(notes).toContainEqual({
      isWarning: true,
      text: expect.stringContaining('different times of day'),
    });
  });

  test('two surveys with default names are called Before and After', async () => {
    const contents = [100, 200].map((lux, index) => {
      const startedAt = START_TIME_MS + index * DAY_DURATION_MS;
      const name = getDefaultName({ signalType: 'light', startedAt });
      return createIndoorContent([[1, 1, lux]], { name, startedAt });
    });

    const { title } = await compareContents(contents);

    expect(title).toBe('After is brighter than Before');
  });

  test('a plan that was set up twice is one plan', async () => {
    const floorPlan = createFloorPlan({ id: 'second copy', widthM: 20.2 });

    const { locations } = await compareContents([
      createIndoorContent([[1, 1, 100]]),
      createIndoorContent([[1, 1, 200]], { floorPlan }),
    ]);

    expect(locations).toHaveLength(1);
  });

  test.each([{ name: 'First floor' }, { widthM: 25 }])(
    'plans that differ in %j have nothing in common',
    async difference => {
      const floorPlan = createFloorPlan({ id: 'another plan', ...difference });

      const { noOverlapReason } = await compareContents([
        createIndoorContent([[1, 1, 100]]),
        createIndoorContent([[1, 1, 200]], { floorPlan }),
      ]);

      expect(noOverlapReason).toBe('floorPlans');
    }
  );

  test('an outdoor survey has nothing in common with it', async () => {
    const { noOverlapReason } = await compareContents([
      createIndoorContent([[1, 1, 100]]),
      { heatCells: [createLightReading()] },
    ]);

    expect(noOverlapReason).toBe('indoorAndOutdoor');
  });
});

describe('without a floor plan', () => {
  const createRoomContent = (roomName, overrides = {}) => ({
    pointMeasurements: createRoom(roomName, [createLightReading(overrides)]),
  });

  test('points with the same room and label are compared', async () => {
    const { statement } = await compareContents([
      createRoomContent('Kitchen', { value: 200 }),
      createRoomContent('kitchen', { value: 300 }),
    ]);

    expect(statement).toBe(
      'Brighter at 1 of 1 spot, darker at none; median +50%'
    );
  });

  test('a default label alone matches nothing', async () => {
    const { locations } = await compareContents([
      createRoomContent(null),
      createRoomContent(null),
    ]);

    expect(locations).toEqual([]);
  });

  test('a room of the same name in another building matches nothing', async () => {
    const { locations } = await compareContents([
      createRoomContent('Kitchen'),
      createRoomContent('Kitchen', { lat: 52.39 }),
    ]);

    expect(locations).toEqual([]);
  });

  test('a point in daylight is not compared with one after dark', async () => {
    const { noOverlapReason } = await compareContents([
      createRoomContent('Yard'),
      createRoomContent('Yard', { t: NIGHT_TIME_MS }),
    ]);

    expect(noOverlapReason).toBe('daylightPeriods');
  });
});

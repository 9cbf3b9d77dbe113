import {
  createRoom,
  createRoute,
  evaluateContent,
  NIGHT_TIME_MS,
} from '../../../../../test/evaluation';
import {
  createCellularReading,
  createLightReading,
  createRadioDetail,
  createScanReading,
} from '../../../../../test/factories';
import { createMinimumTarget } from '../../../../models/target';
import { INDOOR_TARGETS } from '../../../../signals/light/lightTargets';

const CORRIDOR = INDOOR_TARGETS.find(
  ({ label }) => label === 'Corridor or stairs'
);

function createLitRoom(roomName, levels) {
  return createRoom(
    roomName,
    levels.map(value => createLightReading({ value }))
  );
}

function createWifiRoom(roomName, levels) {
  return createRoom(
    roomName,
    levels.map(rssi =>
      createScanReading({ radioDetails: [createRadioDetail({ rssi })] })
    )
  );
}

test.each([
  ['bright and even', [400, 500, 600], 'met'],
  ['exactly on both limits', [300, 600, 600], 'met'],
  ['too dim', [400, 400, 400], 'notMet'],
  ['uneven', [200, 800, 800], 'notMet'],
  ['bright but has two points', [600, 600], 'incomplete'],
])(
  'an office that is %s gets its verdict',
  async (_name, levels, expectedVerdict) => {
    expect(
      (
        await evaluateContent({
          pointMeasurements: createLitRoom('Office', levels),
        })
      ).verdict
    ).toBe(expectedVerdict);
  }
);

test('"Hall" and "hall" are one room', async () => {
  const { rooms } = await evaluateContent({
    pointMeasurements: [
      ...createLitRoom('Hall', [120, 130]),
      ...createLitRoom('hall', [140]),
    ],
    roomTargets: [{ roomName: 'HALL', target: CORRIDOR }],
  });

  expect(rooms).toMatchObject([{ roomName: 'Hall', verdict: 'met' }]);
});

test('an indoor target chosen for the survey applies to its rooms', async () => {
  const { rooms } = await evaluateContent({
    pointMeasurements: createLitRoom('Hall', [120]),
    routeTarget: CORRIDOR,
  });

  expect(rooms[0].target).toEqual(CORRIDOR);
});

test('one dim room fails a lighting survey', async () => {
  const pointMeasurements = [
    ...createLitRoom('Office', [600, 600, 600]),
    ...createLitRoom('Lab', [200, 200, 200]),
  ];

  expect((await evaluateContent({ pointMeasurements })).sentence).toBe(
    'Target not met: 1 of 2 rooms fell short'
  );
});

test('rooms give the verdict when the route was in daylight', async () => {
  const content = {
    readings: createRoute([[10, createLightReading]]),
    pointMeasurements: createLitRoom('Office', [600, 600, 600]),
  };

  expect((await evaluateContent(content)).verdict).toBe('met');
});

test('a dim office does not meet a street class by the walk through it at night', async () => {
  const content = {
    readings: createRoute([[10, () => createLightReading({ value: 300 })]], {
      startTimeMs: NIGHT_TIME_MS,
    }),
    pointMeasurements: createLitRoom('Office', [300, 300, 300]),
  };

  expect((await evaluateContent(content)).sentence).toBe(
    'Target not met: mean 300 lx; Office or classroom needs 500 lx'
  );
});

test('with point measurements alone, the share is of them', async () => {
  const pointMeasurements = createWifiRoom(null, [-50, -60, -65, -80]);

  expect(await evaluateContent({ pointMeasurements })).toMatchObject({
    sentence:
      'Target not met: 3 of 4 spots supported voice and video; 95% needed',
    rooms: [{ failingPointMeasurementIds: [pointMeasurements[3].id] }],
  });
});

test('fewer than three point measurements are incomplete', async () => {
  expect(
    (
      await evaluateContent({
        pointMeasurements: createWifiRoom(null, [-50, -60]),
      })
    ).sentence
  ).toBe('Incomplete: 2 spots met the target; at least 3 are needed');
});

test('each WiFi room is judged against its own target', async () => {
  const { rooms } = await evaluateContent({
    pointMeasurements: [
      ...createWifiRoom('Office', [-70, -70, -70]),
      ...createWifiRoom('Store', [-70, -70, -70]),
    ],
    roomTargets: [
      { roomName: 'Store', target: createMinimumTarget('Browsing', -75) },
    ],
  });

  expect(rooms.map(room => room.verdict)).toEqual(['notMet', 'met']);
});

test('a route that meets its target mentions a room that does not', async () => {
  const content = {
    readings: createRoute([[10, createCellularReading]]),
    pointMeasurements: createRoom('Cellar', [
      createCellularReading({ value: -120 }),
    ]),
  };

  expect(await evaluateContent(content)).toMatchObject({
    verdict: 'met',
    notes: ['Cellar fell short of “Reliable data”.'],
  });
});

test('rooms that meet the target together mention one that does not', async () => {
  const pointMeasurements = [
    ...createWifiRoom('Office', Array(20).fill(-50)),
    ...createWifiRoom('Store', [-80]),
  ];

  expect(await evaluateContent({ pointMeasurements })).toMatchObject({
    verdict: 'met',
    notes: ['Store fell short of “Voice and video”.'],
  });
});

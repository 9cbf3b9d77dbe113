import {
  createRoute,
  evaluateContent,
  NIGHT_TIME_MS,
} from '../../../../../test/evaluation';
import { createLightReading } from '../../../../../test/factories';

function bindLight(value, readingStatus = 'fresh') {
  return () => createLightReading({ value, readingStatus });
}

function createNightRoute(parts, options = {}) {
  return createRoute(parts, { startTimeMs: NIGHT_TIME_MS, ...options });
}

function evaluateNightRoute(parts, options = {}) {
  return evaluateContent({ readings: createNightRoute(parts, options) });
}

test('a lit street meets its class', async () => {
  expect(
    await evaluateNightRoute([
      [10, bindLight(4)],
      [10, bindLight(8)],
    ])
  ).toMatchObject({
    sentence:
      'Target met: mean 6 lx and minimum 4 lx; Street class P4 needs 5 lx and 1 lx',
    notes: [],
  });
});

test('a dark part fails the street, and is listed with its length', async () => {
  expect(
    await evaluateNightRoute([
      [15, bindLight(8)],
      [5, bindLight(0.2)],
    ])
  ).toMatchObject({
    sentence: 'Target not met: minimum 0.2 lx; Street class P4 needs 1 lx',
    coverageShare: expect.closeTo(0.75),
    failing: {
      segments: [{ lengthM: expect.closeTo(100, 0), worstValue: 0.2 }],
    },
  });
});

test.each([
  ['stale', 'sensor or screen off'],
  ['occluded', 'sensor covered'],
])(
  '440 m with %s readings over 180 m is incomplete',
  async (readingStatus, reason) => {
    expect(
      await evaluateNightRoute([
        [7, bindLight(6)],
        [9, bindLight(6, readingStatus)],
        [6, bindLight(6)],
      ])
    ).toMatchObject({
      verdict: 'incomplete',
      notes: [`180 m not measured (41%): ${reason}.`],
    });
  }
);

test('a route with the sensor covered throughout has no figures', async () => {
  expect(
    await evaluateNightRoute([[10, bindLight(0, 'occluded')]])
  ).toMatchObject({
    sentence: 'Incomplete: nothing could be measured',
    lighting: null,
  });
});

test('three readings at 60 s and 5 m/s are incomplete', async () => {
  const readings = createNightRoute([[2, bindLight(6)]], { stepM: 300 }).map(
    (reading, index) => ({
      ...reading,
      t: NIGHT_TIME_MS + index * 60_000,
    })
  );

  expect(await evaluateContent({ readings, intervalSec: 60 })).toMatchObject({
    verdict: 'incomplete',
    verdictReason: 'sparseReadings',
  });
});

test('16.5 lx meets class P4, with a note that it exceeds the class', async () => {
  expect(await evaluateNightRoute([[10, bindLight(16.5)]])).toMatchObject({
    verdict: 'met',
    notes: [expect.stringContaining('exceeds 1.5 times the class')],
  });
});

test('a route in daylight gets no verdict against a street class', async () => {
  expect(
    await evaluateContent({ readings: createRoute([[10, bindLight(9000)]]) })
  ).toMatchObject({
    verdict: null,
    verdictReason: 'daylight',
    notes: [],
  });
});

test.each([
  ['dusk', -10],
  ['dawn', 14],
])('a route that spans %s is judged after dark', async (_name, offsetHours) => {
  const daylightReadings = createRoute(
    [
      [5, bindLight(9000)],
      [4, bindLight(0)],
    ],
    {
      startTimeMs: NIGHT_TIME_MS + offsetHours * 3_600_000,
    }
  );

  expect(
    await evaluateContent({
      readings: [
        ...daylightReadings,
        ...createNightRoute([[10, bindLight(2)]]),
      ],
    })
  ).toMatchObject({
    sentence: 'Target not met: mean 2 lx; Street class P4 needs 5 lx',
    route: { daylightReadingCount: 10 },
    failing: { segments: [] },
  });
});

test('readings at one position have equal weights', async () => {
  const { lighting } = await evaluateNightRoute(
    [
      [1, bindLight(10)],
      [2, bindLight(30)],
    ],
    { stepM: 0 }
  );

  expect(lighting.illuminance.meanLux).toBe(20);
});

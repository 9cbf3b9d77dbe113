import {
  createRoom,
  createRoute,
  NIGHT_TIME_MS,
} from '../../../../test/evaluation';
import {
  createCellularReading,
  createLightReading,
  createNoServiceReading,
  createRadioDetail,
  createScanReading,
  createSoundReading,
} from '../../../../test/factories';
import {
  createFloorPlan,
  createPlanWithImage,
  createScan,
  HALL,
  JPEG_BYTES,
  storeIndoorSurvey,
} from '../../../../test/indoor';
import {
  createReportServices,
  ESCAPED_HOSTILE_TEXT,
  HOSTILE_TEXT,
  shareReport,
  shareStoredReport,
} from '../../../../test/reports';

const createWeakReading = () => createCellularReading({ value: -112 });
const createStrong3gReading = () =>
  createCellularReading({
    value: -70,
    cellDetail: { networkType: '3G', rsrp: null },
  });
const createLightReadings = values =>
  values.map(value => createLightReading({ value }));

/** Runs north: 200 m good, 100 m weak, 1 km good, 300 m without service. */
function createMixedRoute() {
  return createRoute([
    [10, createCellularReading],
    [5, createWeakReading],
    [50, createCellularReading],
    [15, createNoServiceReading],
  ]);
}

describe('the report of a cellular route', () => {
  let report;
  beforeAll(async () => {
    report = await shareReport({ readings: createMixedRoute(), note: 'Rain.' });
  });

  test('opens with the name, the result and the target', () => {
    expect(report.text).toMatch(
      /^Cellular survey report Wavetrail Harbour walk .* Northlink Target not met 75% of 1\.6 km had reliable data; 95% needed\. No service for 300 m\. Target: Reliable data · At least −105 dBm on LTE or 5G/
    );
  });

  test('lists the failing stretches, longest first', () => {
    expect(report.text).toMatch(
      /1 No service 300 m .* 2 Weak signal 100 m −112 dBm/
    );
  });

  test('numbers each stretch where it lies on the map', () => {
    const [outage, weakSignal] = report.badges;

    expect([outage.number, weakSignal.number]).toEqual([1, 2]);
    expect(outage.y).toBeLessThan(524 / 3);
    expect(weakSignal.y).toBeGreaterThan(524 / 2);
  });

  test('has the bands and the serving cells', () => {
    expect(report.text).toContain(
      'Cell 2744321 Northlink LTE B3 eNB 10720 · sector 1 118 81%'
    );
  });

  test('has the note and the method', () => {
    expect(report.text).toMatch(
      /Note Rain\..* Device Simulated phone Interval 2 s/
    );
  });
});

test('a report says what was not measured', async () => {
  const { text } = await shareReport({
    readings: createRoute([
      [20, createCellularReading],
      [19],
      [11, createCellularReading],
    ]),
  });

  expect(text).toMatch(/Incomplete .* 400 m not measured \(40%\)/);
});

test('a stretch with two causes names both', async () => {
  const { text } = await shareReport({
    readings: createRoute([
      [10, createCellularReading],
      [15, createNoServiceReading],
      [5, createWeakReading],
    ]),
  });

  expect(text).toContain('No service For 75% of it, otherwise weak signal');
});

test('a report uses the units in Settings', async () => {
  const services = createReportServices();
  services.settingsStore.setState({
    distanceUnit: 'imperial',
    lightUnit: 'footCandle',
  });
  const readings = createRoute(
    [[50, () => createLightReading({ value: 0.5 })]],
    { startTimeMs: NIGHT_TIME_MS }
  );

  const { text } = await shareReport({ readings }, services);

  expect(text).toContain('Too dark 0.6 mi 0.05 fc');
  expect(text).not.toMatch(/\b(lx|km|m)\b/);
});

test('strong 3G is not drawn as a strong signal if the target needs LTE', async () => {
  const { figures } = await shareReport({
    readings: createRoute([[20, createStrong3gReading]]),
  });

  expect(figures[0]).toContain('2G/3G only');
});

test('the distribution says why readings have no RSRP', async () => {
  const { text } = await shareReport({
    readings: createRoute([
      [19, createCellularReading],
      [6, createStrong3gReading],
      [4, createNoServiceReading],
    ]),
  });

  expect(text).toContain(
    'From 20 of 30 readings. The others were on 2G or 3G, or had no service.'
  );
});

test('only the longest of many stretches are listed and numbered', async () => {
  const parts = Array(40).fill([
    [2, createCellularReading],
    [2, createWeakReading],
  ]);

  const { text, badges } = await shareReport({
    readings: createRoute(parts.flat()),
  });

  expect(text).toContain('The longest 15 of 40 are listed.');
  expect(badges).toHaveLength(15);
});

test('each SIM has its own result and map', async () => {
  const createSimRoute = (value, cellDetail) =>
    createRoute([[20, () => createCellularReading({ value, cellDetail })]]);

  const { text, figures } = await shareReport({
    readings: [
      ...createSimRoute(-80, { simSlot: 1 }),
      ...createSimRoute(-120, { simSlot: 2, carrier: 'Skylark', mnc: '02' }),
    ],
  });

  expect(text).toMatch(
    /SIM 1 · Northlink Target met .* SIM 2 · Skylark Target not met/
  );
  expect(figures).toHaveLength(2);
});

test('a background log has a share and no verdict', async () => {
  const { text } = await shareReport({
    readings: createMixedRoute(),
    signalType: 'background',
  });

  expect(text).toContain('Background log 75% of 1.6 km had reliable data.');
});

test('a light report has each room with its mean and U0', async () => {
  const { text } = await shareReport({
    pointMeasurements: [
      ...createRoom('Hall', createLightReadings([500, 600, 700])),
      ...createRoom('Store', createLightReadings([100, 200, 300])),
    ],
  });

  expect(text).toMatch(
    /Store .* 3 3 200 100 0\.50 Falls short Hall .* 3 0 600 500 0\.83 Met/
  );
});

test('spots without positions get no drawing and no numbers', async () => {
  const pointMeasurements = createRoom(
    null,
    createLightReadings([100, 200, 300])
  ).map(point => ({ ...point, position: null }));

  const { html, figures } = await shareReport({ pointMeasurements });

  expect(figures).toEqual([]);
  expect(html).not.toContain('badge-number');
});

describe('the report of an indoor survey', () => {
  let report;
  beforeAll(async () => {
    const services = createReportServices();
    const rows = [-50, -80, -55].map((rssi, index) => [
      2 + 8 * index,
      5,
      createScan({ 'Office/a': rssi }),
    ]);
    const { id } = await storeIndoorSurvey(services.database, rows, {
      floorPlan: await createPlanWithImage(services.platform),
    });
    report = await shareStoredReport(services, id);
  });

  test('embeds the picture of the plan', () => {
    expect(report.figures[0]).toContain(
      `base64,${JPEG_BYTES.toString('base64')}`
    );
  });

  test('gives a failing spot the same number on the plan and in the table', () => {
    expect(report.badges.map(badge => badge.number)).toEqual([2]);
    expect(report.text).toMatch(/2 Spot 2 Office −80 dBm \S+ 10 m 5 m/);
  });
});

test.each([
  ['cellular', createCellularReading],
  ['no-service', createNoServiceReading],
  ['stale', () => createCellularReading({ readingStatus: 'stale' })],
  ['empty WiFi', () => createScanReading({ radioDetails: [] })],
  ['sound', createSoundReading],
  ['covered light', () => createLightReading({ readingStatus: 'occluded' })],
  ['dark', () => createLightReading({ value: 0, t: NIGHT_TIME_MS })],
])(
  'one %s reading or spot gives a report without invalid values',
  async (_, createReading) => {
    const routeReport = await shareReport({ readings: [createReading()] });
    const pointReport = await shareReport({
      pointMeasurements: createRoom(null, [createReading()]),
    });

    expect(routeReport.html + pointReport.html).not.toMatch(
      /NaN|Infinity|undefined|null/
    );
  }
);

test('every text of the user stays text', async () => {
  const services = createReportServices();
  const scan = {
    ...createScan({ 'Office/a': -80 }),
    radioDetails: [createRadioDetail({ name: HOSTILE_TEXT, rssi: -80 })],
  };
  const { id } = await storeIndoorSurvey(services.database, [[2, 2, scan]], {
    name: HOSTILE_TEXT,
    note: HOSTILE_TEXT,
    deviceModel: HOSTILE_TEXT,
    followedSource: { kind: 'network', name: HOSTILE_TEXT },
    floorPlan: createFloorPlan({
      name: HOSTILE_TEXT,
      rooms: [{ ...HALL, widthM: 20, name: HOSTILE_TEXT }],
    }),
  });

  const { html, text } = await shareStoredReport(services, id);

  expect(text).toContain(ESCAPED_HOSTILE_TEXT);
  expect(html).not.toContain('<script');
  expect(html.match(/<\/style>/g)).toHaveLength(1);
});

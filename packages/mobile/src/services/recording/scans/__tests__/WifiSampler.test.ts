import { advanceSeconds, simulateTravel } from '../../../../../test/movement';
import { installFakeTimers, launchSurvey } from '../../../../../test/recording';

installFakeTimers();

/** Emits a scan of `rssiByBssid`, measured now, and returns its entries. */
function emitScan(app, rssiByBssid, cachedEntries = []) {
  const entries = Object.entries(rssiByBssid).map(([bssid, rssi]) => ({
    bssid,
    ssid: '',
    rssi,
    frequencyMHz: 2437,
    uptimeMs: performance.now(),
  }));
  app.platform.wifiSource.scanListeners.emit([...entries, ...cachedEntries]);
  return entries;
}

async function recordScans(app, ...scans) {
  for (const rssiByBssid of scans) {
    emitScan(app, rssiByBssid);
    await simulateTravel(app.platform, 2);
  }
}

describe('scan requests', () => {
  it('number 4 in 120 s at an interval of 2 s', async () => {
    const app = await launchSurvey('wifi');
    await advanceSeconds(120);

    expect(app.platform.wifiSource.scanRequestCount).toBe(4);
  });

  it('keep their spacing across surveys', async () => {
    const app = await launchSurvey('wifi');
    await app.surveyRecorder.discardSurvey();
    await app.surveyRecorder.startSurvey('wifi', 2);
    await advanceSeconds(10);

    expect(app.platform.wifiSource.scanRequestCount).toBe(1);
  });

  it('are more frequent with the throttle off', async () => {
    const app = await launchSurvey('wifi');
    app.platform.wifiSource.state.isThrottleEnabled = false;
    await advanceSeconds(20);

    expect(app.platform.wifiSource.scanRequestCount).toBe(6);
  });

  it('are counted down beside the age of the last scan', async () => {
    const app = await launchSurvey('wifi');
    await advanceSeconds(3);
    emitScan(app, { A: -60 });
    await advanceSeconds(8);

    expect(app.getLiveState()).toMatchObject({
      scanAgeSec: 8,
      nextScanDelaySec: 20,
    });
  });
});

describe('results', () => {
  it('count once, even when delivered again', async () => {
    const app = await launchSurvey('wifi');
    const entries = emitScan(app, { A: -60 });
    await simulateTravel(app.platform, 6, {
      onStep: () => emitScan(app, {}, entries),
    });

    const readings = await app.listReadings();
    expect(readings.map(reading => reading.readingStatus)).toEqual([
      'fresh',
      'stale',
      'stale',
    ]);
  });

  it('keep an access point at −22 dBm without a level, and have no value', async () => {
    const app = await launchSurvey('wifi');
    await recordScans(app, { A: -22, B: -56 });

    expect(await app.listReadings()).toMatchObject([
      {
        value: null,
        readingStatus: 'outOfRange',
        radioDetails: [
          { transmitterId: 'A', rssi: null },
          { transmitterId: 'B', rssi: -56, name: null },
        ],
      },
    ]);
  });

  it('drop entries cached from an earlier scan', async () => {
    const app = await launchSurvey('wifi');
    const cachedEntries = emitScan(app, { A: -40 });
    await simulateTravel(app.platform, 4);
    emitScan(app, { B: -80 }, cachedEntries);
    await simulateTravel(app.platform, 2);

    expect(app.getLiveState().measurement.radioDetails).toMatchObject([
      { transmitterId: 'B' },
    ]);
  });

  it('give an empty scan a null value', async () => {
    const app = await launchSurvey('wifi');
    await recordScans(app, {});

    expect(await app.listReadings()).toMatchObject([
      { value: null, readingStatus: 'fresh' },
    ]);
  });

  it('are not reused once WiFi is off', async () => {
    const app = await launchSurvey('wifi');
    await recordScans(app, { A: -60 });
    app.platform.wifiSource.state.isScanAvailable = false;
    await simulateTravel(app.platform, 4);

    expect(app.getLiveState()).toMatchObject({
      blockReason: 'wifiOff',
      readingCount: 1,
    });
  });
});

describe('following an access point', () => {
  function getShownValues(app) {
    const { currentValue, chartPoints, openPathSegment, statistics } =
      app.getLiveState();
    return {
      current: currentValue,
      chart: chartPoints.map(point => point.value),
      path: openPathSegment.points.map(point => point.value),
      mean: statistics.mean,
    };
  }

  async function launchAndFollow() {
    const app = await launchSurvey('wifi');
    await recordScans(app, { A: -40, B: -70 }, { A: -50 });
    await app.surveyRecorder.followSource({
      kind: 'transmitter',
      transmitterId: 'B',
      name: null,
    });
    await recordScans(app, { A: -60, B: -80 });
    return app;
  }

  it('shows its RSSI for earlier and later readings', async () => {
    const values = [-70, null, -80];

    expect(getShownValues(await launchAndFollow())).toEqual({
      current: -80,
      chart: values,
      path: values,
      mean: -75,
    });
  });

  it('shows the strongest again afterwards', async () => {
    const app = await launchAndFollow();
    await app.surveyRecorder.followSource(null);

    const values = [-40, -50, -60];
    expect(getShownValues(app)).toEqual({
      current: -60,
      chart: values,
      path: values,
      mean: -50,
    });
  });
});

describe('a point measurement', () => {
  it('waits for a scan made after the tap', async () => {
    const app = await launchSurvey('wifi');
    await recordScans(app, { A: -40 });
    const result = app.surveyRecorder.measurePoint();
    await advanceSeconds(30);
    emitScan(app, { A: -75 });
    await advanceSeconds(1);

    expect((await result).measurement.value).toBe(-75);
  });

  it('can be cancelled while it waits', async () => {
    const app = await launchSurvey('wifi');
    const result = app.surveyRecorder.measurePoint();
    await advanceSeconds(10);
    await app.surveyRecorder.cancelPointMeasurement();

    expect(await result).toBeNull();
    expect(app.getLiveState().isMeasuringPoint).toBe(false);
  });

  it('times out if no scan arrives', async () => {
    const app = await launchSurvey('wifi');

    await Promise.all([
      expect(app.surveyRecorder.measurePoint()).rejects.toThrow('no new value'),
      advanceSeconds(80),
    ]);
  });
});

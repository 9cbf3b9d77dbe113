import { act, screen } from '@testing-library/react-native';
import {
  DAY_DURATION_MS,
  encodeGeohash7,
  getCarrierCode,
} from '@wavetrail/shared';

import {
  createLightReading,
  ORIGIN,
  START_TIME_MS,
} from '../../../test/factories';
import { advanceSeconds, simulateTravel } from '../../../test/movement';
import { installFakeTimers } from '../../../test/recording';
import {
  flushUpdates,
  getMapProps,
  openMap,
  pressControl,
  pressMap,
} from '../../../test/renderApp';
import { renderOwnerApp } from '../../../test/renderConnectedApp';
import { storeSurvey } from '../../../test/storage';
import { getBoundsAround, offsetCoordinate } from '../../helpers/geometry';
import {
  createOutageRoute,
  createRoute,
  createSample,
  createTwoRoutes,
} from './carrierRoutes';

installFakeTimers();

const getHeatPolygons = () =>
  getMapProps().polygons.filter(polygon => !polygon.isRaised);
const getCarrierTiles = () =>
  screen
    .getAllByLabelText(/ covers /)
    .map(tile => tile.props.accessibilityLabel);

describe('carriers in view', () => {
  const EXPECTED_TILES = ['Skylark covers 100%', 'Northlink covers 38%'];

  test('are shown best first, with the share that each covers', async () => {
    await openMap(createTwoRoutes());

    expect(getCarrierTiles()).toEqual(EXPECTED_TILES);
  });

  test('are judged alike under another metric, filter and zoom', async () => {
    const { mapSelectionStore } = await openMap(createTwoRoutes());

    act(() => {
      mapSelectionStore.setState({ cellularView: 'rsrq', networkType: 'LTE' });
      getMapProps().onViewportChange({
        bounds: getBoundsAround(ORIGIN, 50_000),
        widthPt: 390,
      });
    });
    await flushUpdates();

    expect(getCarrierTiles()).toEqual(EXPECTED_TILES);
  });

  test('are judged alike on the Fleet layer', async () => {
    const { database, uploadQueue } = await renderOwnerApp();
    const { id } = await storeSurvey(database, createTwoRoutes());
    await act(() => uploadQueue.enqueueUpload(id));
    await flushUpdates();

    await pressControl('Fleet', 'radio');

    expect(getCarrierTiles()).toEqual(EXPECTED_TILES);
  });

  test('are judged alike on the Community layer', async () => {
    const { api } = await renderOwnerApp();
    api.state.communityCells = createTwoRoutes().map(
      ({ cellDetail, value, ...position }) => ({
        geohash7: encodeGeohash7(position),
        carrier: getCarrierCode(cellDetail),
        networkType: cellDetail.networkType,
        metric: value === null ? 'signalStrength' : 'rsrp',
        sum: 5 * (value ?? 0),
        count: 5,
        sampleCount: 5,
        freshSampleCount: 5,
        day: '2026-06-15',
      })
    );

    await pressControl('Community', 'radio');

    expect(getCarrierTiles()).toEqual([
      '001-02 covers 100%',
      '001-01 covers 38%',
    ]);
  });

  test('one tap filters the map to a carrier', async () => {
    await openMap(createTwoRoutes());

    await pressControl('Northlink covers 38%');

    expect(screen.getByLabelText('Carrier: Northlink')).toBeOnTheScreen();
  });

  test('a sole carrier comes with the way to a comparison', async () => {
    await openMap(createOutageRoute());

    expect(
      screen.getByRole('button', { name: /Northlink covers 38%/ })
    ).toHaveTextContent(/1 dead zone.*another SIM/);
  });

  test('Best carrier colours each square by its top carrier', async () => {
    await openMap(createTwoRoutes());

    await pressControl(/^Metric/);
    await pressControl(/^Best carrier/, 'radio');

    const colors = getHeatPolygons().map(polygon => polygon.fillColor);
    expect(colors.map(color => colors.indexOf(color))).toEqual([
      0, 0, 0, 3, 3, 3, 3, 3,
    ]);
  });

  test('the conclusion follows the readings of a survey in progress', async () => {
    const { platform, surveyRecorder } = await openMap([
      createSample('Northlink', 'none'),
    ]);

    await act(() => surveyRecorder.startSurvey('cellular', 1));
    await act(() => simulateTravel(platform, 4, { speedMps: 0 }));
    await act(() => advanceSeconds(4));

    expect(screen.getByText('Northlink covers 100% here')).toBeOnTheScreen();
  });
});

describe('a dead zone', () => {
  test('has one row with its cause, length, carrier and direction', async () => {
    await openMap(createTwoRoutes());

    expect(
      screen.getByRole('button', { name: /^No service for about 450 m/ })
    ).toHaveTextContent(/Northlink · 300 m east/);
  });

  test('says on how many of the measured days it failed', async () => {
    await openMap([
      ...createOutageRoute(),
      ...createOutageRoute(START_TIME_MS - DAY_DURATION_MS),
      ...createRoute(
        'Northlink',
        Array(8).fill(-90),
        START_TIME_MS - 2 * DAY_DURATION_MS
      ),
      ...createRoute(
        'Skylark',
        Array(8).fill(-90),
        START_TIME_MS - 3 * DAY_DURATION_MS
      ),
    ]);

    await pressControl('Show details');

    expect(
      screen.getByText(/Failed on 2 of 3 days measured/)
    ).toBeOnTheScreen();
  });

  test('that leaves the view has a minimum length', async () => {
    await openMap(createRoute('Northlink', Array(20).fill('none')));

    expect(screen.getByText(/^No service for at least/)).toBeOnTheScreen();
  });

  test('is outlined on a tap', async () => {
    await openMap(createOutageRoute());

    await pressControl(/^No service for/);

    expect(getMapProps().polylines).toHaveLength(1);
  });

  test('is a dark zone on the light map', async () => {
    await openMap([
      createLightReading({ value: 0.2, t: Date.parse('2026-01-15T22:00Z') }),
    ]);

    await pressControl('Light', 'tab');
    await flushUpdates();

    expect(
      screen.getByRole('heading', { name: '1 dark zone' })
    ).toBeOnTheScreen();
  });
});

test('Show on map drops a filter that hides the survey', async () => {
  const { mapSelectionStore } = await openMap(createOutageRoute());
  act(() =>
    mapSelectionStore.setState({ signalType: 'sound', carrier: 'Skylark' })
  );
  await pressControl(/Archive/);
  await pressControl(/Harbour walk/);

  await pressControl('Show on map');

  expect(getHeatPolygons()).toHaveLength(8);
});

test("Show on map closes the square's card that led to the survey", async () => {
  await openMap(createOutageRoute());
  await pressMap();
  await pressControl('More about this square');
  await pressControl(/^Harbour walk/);

  await pressControl('Show on map');

  expect(screen.getByLabelText('Legend')).toBeOnTheScreen();
  expect(screen.getByLabelText('Show details')).toBeOnTheScreen();
});

describe('Live Survey', () => {
  async function startWalk(durationSec) {
    const { platform, surveyRecorder } = await openMap([
      createSample('Skylark', -90, offsetCoordinate(ORIGIN, 0, 300)),
    ]);
    await act(() => surveyRecorder.startSurvey('cellular', 2));
    await pressControl('Back to survey');
    act(() =>
      getMapProps().onViewportChange({
        bounds: getBoundsAround(ORIGIN, 600),
        widthPt: 390,
      })
    );
    await act(() => simulateTravel(platform, durationSec, { speedMps: 0 }));
  }

  test('draws the finest squares, of the live carrier only', async () => {
    await startWalk(4);

    expect(getHeatPolygons()).toMatchObject([
      { id: expect.stringMatching(/^19\//) },
    ]);
  });

  test('says what the class of the live value means', async () => {
    await startWalk(4);

    expect(screen.getByText(/^Calls/)).toBeOnTheScreen();
  });
});

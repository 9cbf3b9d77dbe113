import { act, screen } from '@testing-library/react-native';
import { DAY_DURATION_MS } from '@wavetrail/shared';

import { createTestPlatform } from '../../../test/createTestPlatform';
import { createCellularReading, ORIGIN } from '../../../test/factories';
import { advanceSeconds } from '../../../test/movement';
import { installFakeTimers, LAUNCH_TIME_MS } from '../../../test/recording';
import {
  flushUpdates,
  getMapProps,
  lockDatabase,
  openMap,
  pressControl,
} from '../../../test/renderApp';
import { offsetCoordinate } from '../../helpers/geometry';

installFakeTimers();

describe('periods', () => {
  /** One reading for each age, each in its own heat cell. */
  const createAgedReadings = agesDays =>
    agesDays.map((ageDays, index) =>
      createCellularReading({
        t: LAUNCH_TIME_MS - ageDays * DAY_DURATION_MS,
        ...offsetCoordinate(ORIGIN, index * 200, 0),
      })
    );

  async function selectPeriod(label) {
    await pressControl(/^Period/);
    await pressControl(label, 'radio');
  }

  test('Last 30 days includes today and the 29 days before it', async () => {
    await openMap(createAgedReadings([0, 29, 30]));

    await selectPeriod('Last 30 days');

    expect(getMapProps().polygons).toHaveLength(2);
  });

  test('a range of dates ends with its last day', async () => {
    const DatePicker = jest.fn(() => null);
    await openMap(createAgedReadings([1, 2, 6, 7]), { DatePicker });
    await selectPeriod('Range of dates');
    await pressControl(/^To /);

    act(() => DatePicker.mock.lastCall[0].onSelect(new Date(2026, 5, 13)));
    await pressControl('Done');

    expect(getMapProps().polygons).toHaveLength(2);
  });

  test('the map says that a period is loading', async () => {
    const { database } = await openMap(createAgedReadings([0]));
    lockDatabase(database);

    await selectPeriod('Today');

    expect(screen.getByText('Loading the map…')).toBeOnTheScreen();
  });

  test('Today drops yesterday at midnight', async () => {
    await openMap(createAgedReadings([0]));
    await selectPeriod('Today');

    jest.setSystemTime(new Date(2026, 5, 15, 23, 59, 59));
    await act(() => advanceSeconds(2));
    await flushUpdates();

    expect(screen.getByText('No readings in this view.')).toBeOnTheScreen();
  });

  test('Show all resets a period that matches nothing', async () => {
    await openMap(createAgedReadings([3]));
    await selectPeriod('Today');

    await pressControl('Show all');

    expect(getMapProps().polygons).toHaveLength(1);
  });

  test('the selection that version 1.0 stored still applies', async () => {
    const { keyValueStore } = createTestPlatform();
    keyValueStore.setItem(
      'mapSelection',
      '{"state":{"layer":"personal","signalType":"cellular","cellularView":"networkType","carrier":"Northlink","networkType":"LTE","periodDayCount":7},"version":0}'
    );

    await openMap(createAgedReadings([6, 7]), { keyValueStore });

    expect(getMapProps().polygons).toHaveLength(1);
  });
});

import { screen } from '@testing-library/react-native';

import { ORIGIN, START_TIME_MS } from '../../../test/factories';
import { installFakeTimers } from '../../../test/recording';
import {
  getMapProps,
  openMap,
  pressControl,
  pressMap,
} from '../../../test/renderApp';
import { getDistanceM, offsetCoordinate } from '../../helpers/geometry';
import { SurveyDetailScreen } from '../survey/SurveyDetailScreen';
import { CELL_WIDTH_M, createOutageRoute, createSample } from './carrierRoutes';

installFakeTimers();

describe("a square's card", () => {
  test('says what its class means', async () => {
    await openMap([createSample('Northlink', -110)]);

    await pressMap();

    expect(
      screen.getByText('Calls may drop; video will stall')
    ).toBeOnTheScreen();
  });

  test('has a row for a carrier on 3G', async () => {
    await openMap([
      createSample('Northlink', '3G'),
      createSample('Skylark', -90),
    ]);

    await pressMap();

    expect(
      screen
        .getAllByText(/^(Northlink|Skylark|3G|LTE)$/)
        .map(text => text.props.children)
    ).toEqual(['Skylark', 'LTE', 'Northlink', '3G']);
  });

  test('names the best of all carriers while the map shows one', async () => {
    await openMap([
      createSample('Northlink', -109),
      createSample('Skylark', -71),
    ]);
    await pressControl(/^Northlink covers/);

    await pressMap();

    expect(screen.getByText(/Top carrier Skylark/)).toBeOnTheScreen();
  });

  test('adds its other metrics and its serving cell with the band', async () => {
    await openMap([createSample('Northlink', -90)]);
    await pressMap();

    await pressControl('More about this square');

    expect(screen.getByLabelText('RSRQ, dB: −12')).toBeOnTheScreen();
    expect(screen.getByText(/^Northlink · LTE · B3/)).toBeOnTheScreen();
  });

  test('opens a survey at the time when it passed through', async () => {
    await openMap(createOutageRoute());
    await pressMap(offsetCoordinate(ORIGIN, 2 * CELL_WIDTH_M, 0));
    await pressControl('More about this square');

    await pressControl(/^Harbour walk/);

    expect(
      screen.UNSAFE_getByType(SurveyDetailScreen).props.route.params.timeMs
    ).toBe(START_TIME_MS + 2000);
    expect(
      getDistanceM(ORIGIN, getMapProps().markers[0].coordinate)
    ).toBeCloseTo(2 * CELL_WIDTH_M, 0);
  });
});

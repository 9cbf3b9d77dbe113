import { act, screen } from '@testing-library/react-native';

import { createCellularReading } from '../../../test/factories';
import { advanceSeconds } from '../../../test/movement';
import { installFakeTimers } from '../../../test/recording';
import {
  createTestServices,
  getMapProps,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/renderApp';
import { storeSurvey } from '../../../test/storage';

installFakeTimers();

test('Clear local data empties the map', async () => {
  const services = createTestServices();
  await storeSurvey(services.database, [createCellularReading()]);
  await renderApp(services);
  await pressControl(/Settings/);

  await pressControl('Clear local data');

  await pressControl(/Map/);
  expect(getMapProps().polygons).toEqual([]);
});

test('after calibration the phone reads the reference value', async () => {
  const { platform } = await renderApp();
  await pressControl(/Settings/);
  await pressControl('Light');
  platform.lightSource.listener.onIlluminance(400);
  await act(() => advanceSeconds(2));

  await typeText('Reference meter (lx)', '500');
  await pressControl('Calibrate');

  expect(screen.getByLabelText('This phone reads: 500 lx')).toBeOnTheScreen();
});

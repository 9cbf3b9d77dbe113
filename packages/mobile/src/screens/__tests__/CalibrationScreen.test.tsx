import { act, screen } from '@testing-library/react-native';

import { advanceSeconds } from '../../../test/movement';
import { installFakeTimers } from '../../../test/recording';
import {
  createTestServices,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/renderApp';

installFakeTimers();

async function openCalibration(signalLabel, settings = {}) {
  const services = createTestServices({ showConfirmation: async () => false });
  services.settingsStore.setState(settings);
  await renderApp(services);
  await pressControl(/Settings/);
  await pressControl(signalLabel);
  return services;
}

test('a light calibration at 50° of tilt is refused', async () => {
  const { platform, settingsStore } = await openCalibration('Light');
  await act(async () => {
    platform.lightSource.listener.onIlluminance(400);
    platform.lightSource.listener.onGravity({ x: 0, y: 7.51, z: 6.3 });
    await advanceSeconds(2);
  });

  await typeText('Reference meter (lx)', '500');
  await pressControl('Calibrate');

  expect(screen.getByText(/^The phone is tilted 50°/)).toBeOnTheScreen();
  expect(settingsStore.getState().lightCalibrationFactor).toBeNull();
});

test('a reset that is not confirmed keeps the calibration', async () => {
  const { settingsStore } = await openCalibration('Light', {
    lightCalibrationFactor: 2,
  });

  await pressControl('Reset calibration');

  expect(settingsStore.getState().lightCalibrationFactor).toBe(2);
});

test('a sound calibration shows its correction, not the whole offset', async () => {
  await openCalibration('Sound', { soundCalibrationOffsetDb: 126.9 });

  expect(screen.getByText(/^Correction \+14[.,]9 dB/)).toBeOnTheScreen();
});

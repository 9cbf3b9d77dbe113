import { act, screen } from '@testing-library/react-native';

import { simulateTravel } from '../../../test/movement';
import { installFakeTimers } from '../../../test/recording';
import {
  createTestServices,
  pressControl,
  renderApp,
} from '../../../test/renderApp';

installFakeTimers();

async function recordScan() {
  const services = createTestServices();
  services.mapSelectionStore.setState({ signalType: 'wifi' });
  const { platform } = await renderApp(services);
  await pressControl('Start Survey');
  await pressControl('Start');
  await act(() => simulateTravel(platform, 2));
  const fields = { frequencyMHz: 2437, uptimeMs: performance.now() };
  platform.wifiSource.scanListeners.emit([
    { ...fields, bssid: 'A', ssid: 'Desk', rssi: -22 },
    { ...fields, bssid: 'B', ssid: 'Lobby', rssi: -56 },
  ]);
  await act(() => simulateTravel(platform, 4));
}

test.each([
  ['Live Survey', () => undefined],
  ['Survey Detail', () => pressControl('Stop & Save')],
])(
  '%s shows an access point at −22 dBm as the strongest, above −25 dBm',
  async (_, openScreen) => {
    await recordScan();

    await openScreen();

    expect(
      screen.getByLabelText(/WiFi strength: above −25 dBm$/)
    ).toBeOnTheScreen();
    expect(screen.getByText(/Strongest: Desk/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Desk/ })).toHaveTextContent(
      /above −25 dBm/
    );
  }
);

import { countAccessPointsByChannel, getWifiChannel } from '../wifiChannels';

test.each([
  [2412, '2.4 GHz', 1],
  [2484, '2.4 GHz', 14],
  [5180, '5 GHz', 36],
  [5825, '5 GHz', 165],
  [5935, '6 GHz', 2],
  [5955, '6 GHz', 1],
])('%d MHz is %s channel %d', (frequencyMHz, band, channel) => {
  expect(getWifiChannel(frequencyMHz)).toEqual({ band, channel });
});

test('channel 1 is counted separately in each band', () => {
  const accessPoints = [5955, 2412, 2412, null].map(frequencyMHz => ({
    frequencyMHz,
  }));

  expect(countAccessPointsByChannel(accessPoints)).toEqual([
    { band: '2.4 GHz', channel: 1, accessPointCount: 2 },
    { band: '6 GHz', channel: 1, accessPointCount: 1 },
  ]);
});

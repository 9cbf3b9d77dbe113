import { createRoute } from '../../../../test/evaluation';
import {
  createRadioDetail,
  createScanReading,
  createSoundReading,
} from '../../../../test/factories';
import { shareReport } from '../../../../test/reports';

test('a WiFi report has the networks and their channels', async () => {
  const radioDetails = [
    createRadioDetail({ rssi: -50 }),
    createRadioDetail({
      transmitterId: '02:00:00:00:00:02',
      frequencyMHz: 5180,
    }),
  ];

  const { text } = await shareReport({
    readings: createRoute([[5, () => createScanReading({ radioDetails })]]),
  });

  expect(text).toContain('Office 2.4 GHz: 6 · 5 GHz: 36 2 −50 dBm');
});

test('a Bluetooth report has the devices', async () => {
  const { text } = await shareReport({
    readings: [createScanReading({ type: 'ble' })],
  });

  expect(text).toContain('Office 02:00:00:00:00:01 −60 dBm −60 dBm');
});

test('a sound report has Leq, not the arithmetic mean', async () => {
  const { text } = await shareReport({
    readings: createRoute([
      [9, () => createSoundReading({ value: 50 })],
      [10, () => createSoundReading({ value: 70 })],
    ]),
  });

  expect(text).toContain('Average (Leq) 67 ');
});

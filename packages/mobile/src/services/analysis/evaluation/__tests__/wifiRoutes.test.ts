import { evaluateRoute } from '../../../../../test/evaluation';
import {
  createRadioDetail,
  createScanReading,
} from '../../../../../test/factories';

function bindScan(...radioDetails) {
  return () =>
    createScanReading({ radioDetails: radioDetails.map(createRadioDetail) });
}

describe('a WiFi route', () => {
  test('that follows no network says which one it is judged on', async () => {
    expect((await evaluateRoute([[10, createScanReading]])).notes).toEqual([
      'For the strongest network at each point.',
    ]);
  });

  const GUEST = { transmitterId: 'c', name: 'Guest', rssi: -40 };
  const ROUTE = [
    [
      5,
      bindScan(
        GUEST,
        { transmitterId: 'a', rssi: -60 },
        { transmitterId: 'b', rssi: -80 }
      ),
    ],
    [10, bindScan(GUEST, { transmitterId: 'b', rssi: -60 })],
    [5, bindScan(GUEST)],
  ];

  test.each([
    ['the strongest access point', null, 1],
    ['a network', { kind: 'network', name: 'Office' }, 0.75],
    [
      'an access point',
      { kind: 'transmitter', transmitterId: 'a', name: 'Office' },
      0.25,
    ],
  ])('can be judged on %s', async (_name, followedSource, expectedShare) => {
    expect(
      (await evaluateRoute(ROUTE, { followedSource })).coverageShare
    ).toBeCloseTo(expectedShare);
  });

  test.each([null, { kind: 'network', name: 'Office' }])(
    'meets the target above the valid range, following %j',
    async followedSource => {
      const scan = bindScan(
        { transmitterId: 'a', rssi: null },
        { transmitterId: 'b', rssi: -80 }
      );

      expect(
        (await evaluateRoute([[5, scan]], { followedSource })).verdict
      ).toBe('met');
    }
  );
});

import { describeBand, getBand } from '../band';

function describeChannel(channel) {
  const band = getBand({ networkType: 'LTE', mcc: '001', ...channel });
  return band && describeBand(band);
}

it.each([
  [0, 'B1 · 2100 MHz'],
  [1300, 'B3 · 1800 MHz'],
  [6300, 'B20 · 800 MHz'],
  [9610, 'B28 · 700 MHz'],
  [66_811, 'B66 · 2100 MHz'],
  [30_000, null],
  [null, null],
])('EARFCN %s is %s', (arfcn, expected) => {
  expect(describeChannel({ arfcn })).toBe(expected);
});

it.each([
  [1275, '302', 'B66'],
  [1275, '234', 'B3'],
  [3125, '310', 'B71'],
  [3125, '302', 'B7'],
])('EARFCN %d on MCC %s is %s', (arfcn, mcc, expected) => {
  expect(getBand({ networkType: 'LTE', arfcn, mcc }).name).toBe(expected);
});

it.each([
  [632_000, 78, 'n78 · 3500 MHz'],
  [632_000, null, 'n77/n78'],
  [632_000, 28, 'n77/n78'],
  [null, 78, 'n78 · 3500 MHz'],
  [428_000, null, 'n1/n66 · 2100 MHz'],
  [2_250_000, null, 'n260 · 39 GHz'],
])('NR-ARFCN %s with the hint %s is %s', (arfcn, bandHint, expected) => {
  expect(describeChannel({ networkType: 'NR', arfcn, bandHint })).toBe(
    expected
  );
});

it.each([
  ['3G', 10_612, 'B1 · 2100 MHz'],
  ['2G', 62, 'GSM 900'],
  ['unknown', 1300, null],
])('%s channel %d is %s', (networkType, arfcn, expected) => {
  expect(describeChannel({ networkType, arfcn })).toBe(expected);
});

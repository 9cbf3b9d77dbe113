import {
  formatAgainstLimits,
  formatNumber,
  formatShare,
} from '../formatNumber';
import { formatDuration, formatTimer } from '../formatTime';

test('a value that rounds to zero has no minus sign', () => {
  expect(formatNumber(-0.04, 1)).toBe('0');
});

test.each([
  [0, '0%'],
  [0.001, '<1%'],
  [0.999, '>99%'],
  [1, '100%'],
])('a share of %d is written %s', (share, expected) => {
  expect(formatShare(share)).toBe(expected);
});

test('a timer shows hours only when it has them', () => {
  expect([65_000, 3_725_000].map(formatTimer)).toEqual(['1:05', '1:02:05']);
});

test('a duration uses its largest units', () => {
  expect([45_000, 720_000, 3_840_000].map(formatDuration)).toEqual([
    '45 s',
    '12 min',
    '1 h 4 min',
  ]);
});

test.each([
  [499.4, '499'],
  [499.6, '<500'],
  [500, '500'],
  [500.4, '500'],
])('against a limit of 500, %d is written %s', (value, expected) => {
  expect(formatAgainstLimits(value, [500], formatNumber)).toBe(expected);
});

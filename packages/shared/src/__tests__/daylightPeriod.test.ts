import { getTimes } from 'suncalc';
import { expect, test } from 'vitest';

import { getDaylightPeriod } from '../daylightPeriod';

const AMSTERDAM = { lat: 52.37, lon: 4.9 };
const SVALBARD = { lat: 78.2, lon: 15.6 };
const civilDuskMs = getTimes(
  new Date('2026-03-20T12:00:00Z'),
  AMSTERDAM.lat,
  AMSTERDAM.lon
).dusk.getTime();

test('it is daylight one minute before civil dusk', () => {
  expect(getDaylightPeriod(civilDuskMs - 60_000, AMSTERDAM)).toBe('daylight');
});

test('it is after dark one minute after civil dusk', () => {
  expect(getDaylightPeriod(civilDuskMs + 60_000, AMSTERDAM)).toBe('afterDark');
});

test('noon in the polar night is after dark', () => {
  const noonMs = Date.parse('2026-12-21T11:00:00Z');

  expect(getDaylightPeriod(noonMs, SVALBARD)).toBe('afterDark');
});

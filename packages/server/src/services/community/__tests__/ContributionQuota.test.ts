import { expect, test } from 'vitest';

import { ContributionQuota } from '../ContributionQuota';

const EVENING_MS = Date.parse('2026-03-20T23:00:00Z');
const HOUR_MS = 3_600_000;

function createTotals(length, metric = 'rsrp') {
  return Array.from({ length }, (_, index) => ({
    geohash7: String(index),
    carrier: '00101',
    networkType: 'LTE',
    metric,
  }));
}

function createExhaustedQuota() {
  const quota = new ContributionQuota();
  quota.admitTotals('ada', createTotals(60_000), EVENING_MS);
  return quota;
}

test('heat cell 60,001 of a day must wait until UTC midnight', () => {
  expect(() =>
    createExhaustedQuota().admitTotals('ada', createTotals(1), EVENING_MS)
  ).toThrow(
    expect.objectContaining({ code: 'rateLimited', retryAfterMs: HOUR_MS })
  );
});

test('the quota resets at UTC midnight', () => {
  expect(
    createExhaustedQuota().admitTotals(
      'ada',
      createTotals(1),
      EVENING_MS + HOUR_MS
    )
  ).toHaveLength(1);
});

test('each account has its own quota', () => {
  expect(
    createExhaustedQuota().admitTotals('bo', createTotals(1), EVENING_MS)
  ).toHaveLength(1);
});

test('the metrics of a heat cell count once', () => {
  const totals = [...createTotals(40_000), ...createTotals(40_000, 'sinr')];
  expect(
    new ContributionQuota().admitTotals('ada', totals, EVENING_MS)
  ).toHaveLength(80_000);
});

test("the totals of a day's 41st carrier are omitted", () => {
  const quota = new ContributionQuota();
  const totals = createTotals(41).map((total, index) => ({
    ...total,
    carrier: `001${index + 10}`,
  }));
  quota.admitTotals('ada', totals.slice(0, 40), EVENING_MS);
  expect(quota.admitTotals('ada', totals.slice(39), EVENING_MS)).toEqual([
    totals[39],
  ]);
});

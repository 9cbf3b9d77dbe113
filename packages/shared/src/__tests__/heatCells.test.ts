import { describe, expect, test } from 'vitest';

import { buildHeatCells, classifyHeatCell } from '../heatCells';

function createAggregate(overrides) {
  return {
    row: 1,
    column: 2,
    carrier: 'Northlink',
    networkType: 'LTE',
    sum: 0,
    count: 0,
    sampleCount: 1,
    hasFreshSamples: true,
    min: null,
    max: null,
    lastMeasuredAt: 1000,
    ...overrides,
  };
}

const lte = createAggregate({
  sum: -180,
  count: 2,
  sampleCount: 2,
  min: -95,
  max: -85,
});

function classifyAggregates(aggregates) {
  return buildHeatCells(aggregates).map(classifyHeatCell);
}

describe('buildHeatCells', () => {
  test('combines the aggregates of one grid cell', () => {
    const nr = createAggregate({
      networkType: 'NR',
      sum: -100,
      count: 1,
      min: -100,
      max: -100,
      lastMeasuredAt: 2000,
    });

    expect(buildHeatCells([lte, nr])).toMatchObject([
      { sum: -280, count: 3, min: -100, max: -85, lastMeasuredAt: 2000 },
    ]);
  });

  test('omits an LTE cell that lacks the metric', () => {
    expect(buildHeatCells([createAggregate({})])).toEqual([]);
  });

  test('omits a cell that has only stale 3G samples', () => {
    const stale = createAggregate({
      networkType: '3G',
      hasFreshSamples: false,
    });

    expect(buildHeatCells([stale])).toEqual([]);
  });
});

describe('classifyHeatCell', () => {
  test('returns noService when half the samples had no service', () => {
    const noService = createAggregate({ networkType: 'none', sampleCount: 2 });

    expect(classifyAggregates([lte, noService])).toEqual(['noService']);
  });

  test('counts stale samples as having service', () => {
    const noService = createAggregate({ networkType: 'none', sampleCount: 2 });

    expect(classifyAggregates([{ ...lte, sampleCount: 3 }, noService])).toEqual(
      ['measured']
    );
  });

  test('returns legacyOnly when only 3G was seen', () => {
    const legacy = createAggregate({ networkType: '3G' });

    expect(classifyAggregates([legacy])).toEqual(['legacyOnly']);
  });

  test('returns legacyOnly on a layer without lastMeasuredAt', () => {
    const legacy = createAggregate({ networkType: '2G', lastMeasuredAt: null });

    expect(classifyAggregates([legacy])).toEqual(['legacyOnly']);
  });
});

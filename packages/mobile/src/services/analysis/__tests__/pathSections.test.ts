import { createPoints } from '../../../../test/seriesFactories';
import { getValueScale } from '../../../signals/signalDefinitions';
import { buildPathSections } from '../pathSections';

function getRunLabels(entries) {
  const sections = buildPathSections(
    createPoints(entries),
    getValueScale('rsrp')
  );
  return sections.map(runs => runs.map(run => run.valueClass.label));
}

test('consecutive points of one class form one run', () => {
  expect(getRunLabels([-70, -71, -120, -121])).toEqual([
    ['Excellent', 'Very poor'],
  ]);
});

test('a gap starts a new section', () => {
  expect(getRunLabels([-90, { isAfterGap: true }])).toEqual([
    ['Good'],
    ['Good'],
  ]);
});

test('a stale value loses its colour 50 m from where it was measured', () => {
  const staleEntries = Array(10).fill({ readingStatus: 'stale' });

  expect(getRunLabels([-90, ...staleEntries])).toEqual([['Good', 'No value']]);
});

test('one weak reading in 8 h is still drawn', () => {
  const entries = Array.from({ length: 28_800 }, (_, index) =>
    index === 9001 ? -130 : -70
  );

  expect(getRunLabels(entries)).toEqual([
    ['Excellent', 'Very poor', 'Excellent'],
  ]);
});

test('a noisy 8 h path has at most 300 runs', () => {
  const entries = Array.from(
    { length: 28_800 },
    (_, index) => -95 + 30 * Math.sin(index / 40)
  );

  expect(getRunLabels(entries)[0].length).toBeLessThanOrEqual(300);
});

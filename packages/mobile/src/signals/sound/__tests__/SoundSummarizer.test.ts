import { createPoints, reducePoints } from '../../../../test/seriesFactories';
import { SoundSummarizer } from '../SoundSummarizer';

function getNoiseLevels(entries) {
  return reducePoints(new SoundSummarizer(), createPoints(entries)).noiseLevels;
}

test('readings of 40 and 80 dB have an Leq of 77 dB', () => {
  expect(getNoiseLevels([40, 80]).equivalentLevelDb).toBeCloseTo(77, 1);
});

describe('a reading of 1 s beside one of 60 s', () => {
  const entries = [64.8, { value: 74.3, durationMs: 60_000 }];

  test('barely moves the Leq', () => {
    expect(getNoiseLevels(entries).equivalentLevelDb).toBeCloseTo(74.2, 1);
  });

  test('is not the level exceeded 90% of the time', () => {
    expect(getNoiseLevels(entries).exceededLevels).toContainEqual({
      percent: 90,
      levelDb: 74.3,
    });
  });
});

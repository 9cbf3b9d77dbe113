import { createPoints, reducePoints } from '../../../../test/seriesFactories';
import { SoundSummarizer } from '../SoundSummarizer';

test('readings of 40 and 80 dB have an Leq of 77 dB', () => {
  const { equivalentLevelDb } = reducePoints(
    new SoundSummarizer(),
    createPoints([40, 80])
  );

  expect(equivalentLevelDb).toBeCloseTo(77, 1);
});

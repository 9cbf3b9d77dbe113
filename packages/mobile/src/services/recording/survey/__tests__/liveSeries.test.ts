import { createPoints } from '../../../../../test/seriesFactories';
import { getLiveChartPoints } from '../liveSeries';

test('a 10 min pause takes only 12 s of the live chart', () => {
  const points = createPoints([{ t: 0 }, { t: 2000 }, { t: 602_000 }]);

  expect(getLiveChartPoints(points, 2).map(point => point.t)).toEqual([
    588_000, 590_000, 602_000,
  ]);
});

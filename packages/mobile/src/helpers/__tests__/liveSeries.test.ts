import { createSurvey } from '../../../test/factories';
import { createPoints } from '../../../test/seriesFactories';
import { getLiveChartPoints } from '../liveSeries';

test('a change of serving cell is a handover only without a gap before it', () => {
  const points = createPoints([
    -90,
    { isHandover: true },
    { t: 600_000, isHandover: true },
  ]);

  expect(
    getLiveChartPoints(points, createSurvey()).map(point => point.isHandover)
  ).toEqual([false, true, false]);
});

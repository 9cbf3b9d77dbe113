import { describePreviewResult } from '../previewLabels';
import { createUnitFormatter } from '../unitFormatter';

test('a survey that is incomplete is listed with its unmeasured share', () => {
  const result = {
    verdict: 'incomplete',
    verdictReason: 'unmeasured',
    coverageShare: 1,
    unmeasuredShare: 0.34,
  };
  const formatter = createUnitFormatter({
    lightUnit: 'lux',
    distanceUnit: 'metric',
  });

  expect(
    describePreviewResult(result, null, { signalType: 'cellular' }, formatter)
  ).toBe('Incomplete · 34% not measured');
});

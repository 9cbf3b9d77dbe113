import { createSurvey } from '../../../../test/factories';
import { getChartTargetValue } from '../surveyTargets';

test.each([
  ['cellular', 'signalStrength', -105],
  ['cellular', 'rsrp', -105],
  ['cellular', 'sinr', null],
  ['light', 'light', 1],
  ['sound', 'sound', null],
])(
  'a %s survey marks its chart of %s at %s',
  (signalType, metric, expectedValue) => {
    expect(
      getChartTargetValue(createSurvey({ signalType }), null, metric)
    ).toBe(expectedValue);
  }
);

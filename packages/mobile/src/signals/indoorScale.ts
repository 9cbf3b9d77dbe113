// The classes of a metric on a floor plan. They never depend on what was measured.
import type { Metric } from '@wavetrail/shared';

import { INDOOR_LIGHT_SCALE } from './light/indoorLightScale';
import { getValueScale } from './signalDefinitions';
import { isIlluminance } from './unitFormatter';
import type { ValueScale } from './valueClasses';

export function getIndoorScale(metric: Metric): ValueScale {
  return isIlluminance(metric) ? INDOOR_LIGHT_SCALE : getValueScale(metric);
}

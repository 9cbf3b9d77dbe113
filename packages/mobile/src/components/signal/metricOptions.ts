// Metrics as picker options, each with its description.
import type { Metric } from '@wavetrail/shared';

import { METRIC_DISPLAYS } from '../../signals/signalDefinitions';
import type { Option } from '../common/OptionPicker';

export function getMetricOptions<Value extends Metric>(
  metrics: readonly Value[]
): Option<Value>[] {
  return metrics.map(value => {
    const { label, description } = METRIC_DISPLAYS[value];
    return { value, label, description };
  });
}

// A value as a bar across its metric's valid range, in its class's colour.
import { METRIC_DEFINITIONS, type Metric } from '@wavetrail/shared';
import type { ReactElement } from 'react';

import { getValueScale } from '../../signals/signalDefinitions';
import { getValueClass } from '../../signals/valueClasses';
import { ProgressBar } from '../common/ProgressBar';

interface StrengthBarProps {
  metric: Metric;
  value: number;
}

export function StrengthBar({ metric, value }: StrengthBarProps): ReactElement {
  const { min, max } = METRIC_DEFINITIONS[metric].range;
  return (
    <ProgressBar
      fraction={(value - min) / (max - min)}
      color={getValueClass(getValueScale(metric), value).color}
    />
  );
}

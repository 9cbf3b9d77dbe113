// What every part of the Live Survey screen is given.
import type { Metric, SignalType } from '@wavetrail/shared';

import type { Survey } from '../../models/survey';
import type { ValueScale } from '../../signals/valueClasses';

export interface LiveView {
  survey: Survey;
  signalType: SignalType;
  metric: Metric;
  scale: ValueScale;
}

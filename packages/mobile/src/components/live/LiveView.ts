// What every part of the Live Survey screen is given.
import type { Metric, SignalType } from '@wavetrail/shared';

import type { ValueScale } from '../../helpers/valueClasses';
import type { Survey } from '../../models/survey';

export interface LiveView {
  survey: Survey;
  signalType: SignalType;
  metric: Metric;
  scale: ValueScale;
}

// The cellular metrics as options that explain themselves.
import { CELLULAR_METRICS, type CellularMetric } from '@wavetrail/shared';

import { METRIC_DESCRIPTIONS, METRIC_LABELS } from '../../signals/labels';
import type { Option } from '../common/OptionPicker';

export const CELLULAR_METRIC_OPTIONS: Option<CellularMetric>[] =
  CELLULAR_METRICS.map(value => ({
    value,
    label: METRIC_LABELS[value],
    description: METRIC_DESCRIPTIONS[value],
  }));

// Compares a few values of one metric side by side, as labelled bars.
import type { Metric } from '@wavetrail/shared';
import type { ReactElement } from 'react';

import { useFormatter } from '../../hooks/common/useFormatter';
import { BarRow } from './BarRow';
import { StrengthBar } from './StrengthBar';

interface ValueBarsProps {
  metric: Metric;
  bars: { label: string; value: number }[];
}

export function ValueBars({ metric, bars }: ValueBarsProps): ReactElement[] {
  const { formatQuantity } = useFormatter();
  return bars.map(({ label, value }, index) => (
    <BarRow key={index} label={label} value={formatQuantity(metric, value)}>
      <StrengthBar metric={metric} value={value} />
    </BarRow>
  ));
}

// Live Survey's gauge. A short window omits it, so that the chart and result fit.
import type { ComponentProps, ReactElement } from 'react';

import { useIsShortWindow } from '../../hooks/common/useIsShortWindow';
import { ReferenceGauge } from './ReferenceGauge';

export function LiveGauge(
  props: ComponentProps<typeof ReferenceGauge>
): ReactElement | null {
  return useIsShortWindow() ? null : <ReferenceGauge {...props} />;
}

// What every group of the Map's filter chips is given.
import type { HeatResult } from '@wavetrail/shared';

import type { HeatSelection } from '../../hooks/heatmap/useHeatSelection';

export interface HeatFilterProps {
  selection: HeatSelection;
  heatResult: HeatResult | null;
}

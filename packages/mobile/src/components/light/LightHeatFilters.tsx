// The Map's switch between readings in daylight and after dark.
import { DAYLIGHT_PERIODS } from '@wavetrail/shared';
import type { ReactElement } from 'react';

import { DAYLIGHT_PERIOD_LABELS } from '../../signals/labels';
import { SegmentedControl } from '../common/SegmentedControl';
import type { HeatFilterProps } from '../heatmap/HeatFilterProps';

const DAYLIGHT_OPTIONS = DAYLIGHT_PERIODS.map(value => ({
  value,
  label: DAYLIGHT_PERIOD_LABELS[value],
}));

export function LightHeatFilters({
  selection: { filter, setDaylightPeriod },
}: HeatFilterProps): ReactElement | null {
  return (
    filter.daylightPeriod && (
      <SegmentedControl
        title="Time of day"
        options={DAYLIGHT_OPTIONS}
        value={filter.daylightPeriod}
        onChange={setDaylightPeriod}
      />
    )
  );
}

// The chips that choose the map's metric and filter its readings.
import type { ReactElement } from 'react';

import { ChipRow } from '../common/ChipRow';
import { OptionChip } from '../common/OptionChip';
import type { Option } from '../common/OptionPicker';
import { SIGNAL_VIEWS } from '../signalViews';
import type { HeatFilterProps } from './HeatFilterProps';

const PERIOD_OPTIONS: Option<number | null>[] = [
  { value: null, label: 'All' },
  { value: 1, label: 'Today' },
  { value: 7, label: 'Last 7 days' },
];

export function HeatFilterChips({
  selection,
  heatResult,
}: HeatFilterProps): ReactElement {
  const { signalType, updateSelection } = selection;
  const { HeatFilters } = SIGNAL_VIEWS[signalType];
  return (
    <ChipRow>
      {HeatFilters && (
        <HeatFilters selection={selection} heatResult={heatResult} />
      )}
      {selection.layer === 'personal' && (
        <OptionChip
          title="Period"
          options={PERIOD_OPTIONS}
          value={selection.periodDayCount}
          onChange={periodDayCount => updateSelection({ periodDayCount })}
        />
      )}
    </ChipRow>
  );
}

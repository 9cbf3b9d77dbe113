// The chips that choose the map's metric and filter its readings.
import type { ReactElement } from 'react';

import { ChipRow } from '../common/ChipRow';
import { SIGNAL_VIEWS } from '../signalViews';
import type { HeatFilterProps } from './HeatFilterProps';
import { PeriodChip } from './PeriodChip';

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
        <PeriodChip period={selection} onChange={updateSelection} />
      )}
    </ChipRow>
  );
}

// The chips that choose the map's metric and filter its readings.
import type { ReactElement } from 'react';

import { ChipRow } from '../common/ChipRow';
import { MemberChip } from '../fleet/MemberChip';
import { SIGNAL_VIEWS } from '../signalViews';
import type { HeatFilterProps } from './HeatFilterProps';
import { PeriodChip } from './PeriodChip';

interface HeatFilterChipsProps extends HeatFilterProps {
  isWrapped?: boolean;
}

export function HeatFilterChips({
  selection,
  heatResult,
  isWrapped,
}: HeatFilterChipsProps): ReactElement {
  const { layer, filter, signalType, updateSelection } = selection;
  const { HeatFilters } = SIGNAL_VIEWS[signalType];
  return (
    <ChipRow isWrapped={isWrapped}>
      {layer === 'fleet' && filter.surveyId === null && (
        <>
          <MemberChip
            value={filter.uploadedBy}
            onChange={uploadedBy => updateSelection({ uploadedBy })}
          />
          <PeriodChip
            period={selection}
            note="The Fleet layer counts whole days in UTC."
            onChange={updateSelection}
          />
        </>
      )}
      {HeatFilters && (
        <HeatFilters selection={selection} heatResult={heatResult} />
      )}
      {layer === 'personal' && (
        <PeriodChip period={selection} onChange={updateSelection} />
      )}
    </ChipRow>
  );
}

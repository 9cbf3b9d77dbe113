// The chips that choose the map's metric and filter its readings.
import type { ReactElement, ReactNode } from 'react';

import { ChipRow } from '../common/ChipRow';
import { MemberChip } from '../fleet/MemberChip';
import { SIGNAL_VIEWS } from '../signalViews';
import type { HeatFilterProps } from './HeatFilterProps';
import { PeriodChip } from './PeriodChip';

interface HeatFilterChipsProps extends HeatFilterProps {
  isWrapped?: boolean;
  /** Chips that precede the filters. */
  children?: ReactNode;
}

export function HeatFilterChips({
  selection,
  heatResult,
  isWrapped,
  children,
}: HeatFilterChipsProps): ReactElement {
  const { layer, filter, signalType, updateSelection } = selection;
  const { HeatFilters } = SIGNAL_VIEWS[signalType];
  return (
    <ChipRow isWrapped={isWrapped}>
      {children}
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
      {layer === 'personal' && (
        <PeriodChip period={selection} onChange={updateSelection} />
      )}
      {HeatFilters && (
        <HeatFilters selection={selection} heatResult={heatResult} />
      )}
    </ChipRow>
  );
}

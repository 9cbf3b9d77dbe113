// The replay on the resting sheet: its reading, its chart and its controls.
import type { ReactElement } from 'react';

import { HeadlineCard } from '../common/HeadlineCard';
import { ReplayChart } from './ReplayChart';
import { ReplayControls } from './ReplayControls';
import type { ReplayProps } from './ReplayProps';
import { ReplaySimSwitch } from './ReplaySimSwitch';
import { ReplayValue } from './ReplayValue';

interface ReplayPanelProps extends ReplayProps {
  /** Reduces the card to one row: the value, or each SIM's value. */
  isCompact: boolean;
}

export function ReplayPanel({
  isCompact,
  ...props
}: ReplayPanelProps): ReactElement {
  const hasSeveralSims = props.analysis.sims.length > 1;
  return (
    <>
      <HeadlineCard isCompact>
        {!(isCompact && hasSeveralSims) && <ReplayValue {...props} />}
        {hasSeveralSims && <ReplaySimSwitch {...props} />}
        {!isCompact && <ReplayChart {...props} />}
      </HeadlineCard>
      <ReplayControls {...props} />
    </>
  );
}

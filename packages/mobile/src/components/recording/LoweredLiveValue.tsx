// What Live Survey's sheet keeps when it is lowered: the live value alone.
import type { ReactElement } from 'react';

import { HeadlineCard } from '../common/HeadlineCard';
import { LiveValue } from './LiveValue';
import type { LiveView } from './LiveView';

export function LoweredLiveValue(view: LiveView): ReactElement {
  return (
    <HeadlineCard isCompact>
      <LiveValue {...view} isSingleLine showsOtherSim />
    </HeadlineCard>
  );
}

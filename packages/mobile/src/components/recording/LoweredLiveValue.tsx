// What Live Survey's sheet keeps when it is lowered: the live value alone.
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { HeadlineCard } from '../common/HeadlineCard';
import { SIGNAL_VIEWS } from '../signalViews';
import { LiveValue } from './LiveValue';
import type { LiveView } from './LiveView';

export function LoweredLiveValue(view: LiveView): ReactElement {
  const status = useStore(useServices().liveSurveyStore, state => state.status);
  const { LoweredHeadline } = SIGNAL_VIEWS[view.signalType];
  return (
    <HeadlineCard isCompact>
      {LoweredHeadline && status === 'recording' ? (
        <LoweredHeadline />
      ) : (
        <LiveValue {...view} isSingleLine showsOtherSim />
      )}
    </HeadlineCard>
  );
}

// The live sound level, with its gauge.
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useVisibleState } from '../../hooks/common/useVisibleState';
import { LiveValue } from '../recording/LiveValue';
import type { LiveView } from '../recording/LiveView';
import { LiveGauge } from '../signal/LiveGauge';

export function SoundHeadline(view: LiveView): ReactElement {
  const { currentValue } = useVisibleState(useServices().liveSurveyStore);
  return (
    <>
      <LiveValue {...view} />
      <LiveGauge ambientType="sound" value={currentValue} />
    </>
  );
}

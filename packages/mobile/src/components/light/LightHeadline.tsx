// The light meter while recording, and the last sampled level while paused.
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useVisibleState } from '../../hooks/common/useVisibleState';
import { LiveValue } from '../recording/LiveValue';
import type { LiveView } from '../recording/LiveView';
import { LiveGauge } from '../signal/LiveGauge';
import { LightMeter } from './LightMeter';

export function LightHeadline(view: LiveView): ReactElement {
  const { status, currentValue } = useVisibleState(
    useServices().liveSurveyStore
  );
  if (status === 'recording') {
    return <LightMeter />;
  }
  return (
    <>
      <LiveValue {...view} />
      <LiveGauge ambientType="light" value={currentValue} />
    </>
  );
}

// Chooses a SIM, and gives each SIM's value at the replay's time.
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { getMaxStepMs } from '../../services/analysis/gaps';
import { findCurrentPoint } from '../../services/analysis/replay';
import { SimSwitch } from '../cellular/SimSwitch';
import type { ReplayProps } from './ReplayProps';

export function ReplaySimSwitch({
  survey,
  analysis: { metric, simSlot, sims },
  replayStore,
  onSelectSim,
}: ReplayProps): ReactElement {
  const timeMs = useStore(replayStore, state => state.timeMs);
  const maxStepMs = getMaxStepMs(survey.intervalSec);
  return (
    <SimSwitch
      simSamples={sims.map(sim => ({
        simSlot: sim.simSlot,
        sample: findCurrentPoint(sim.displayPoints, timeMs, maxStepMs),
      }))}
      metric={metric}
      selectedSimSlot={simSlot}
      onSelect={onSelectSim}
    />
  );
}

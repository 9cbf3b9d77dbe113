// What every part of Survey Detail's replay is given.
import type { ReplayStore } from '../../hooks/replay/useReplay';
import type { SurveySectionsProps } from '../analysis/SurveySectionsProps';

export interface ReplayProps extends Pick<
  SurveySectionsProps,
  'survey' | 'analysis' | 'evaluation'
> {
  replayStore: ReplayStore;
  onSelectSim(simSlot: number): void;
}

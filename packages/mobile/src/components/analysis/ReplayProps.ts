// What every part of Survey Detail's replay is given.
import type { ReplayStore } from '../../hooks/analysis/useReplay';
import type { SurveySectionsProps } from './SurveySectionsProps';

export interface ReplayProps extends Pick<
  SurveySectionsProps,
  'survey' | 'analysis' | 'evaluation'
> {
  replayStore: ReplayStore;
  onSelectSim(simSlot: number): void;
}

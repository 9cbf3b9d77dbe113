// Decides which optional rows the Map's sheet has, and where.
import { SIGNAL_DEFINITIONS } from '../../signals/signalDefinitions';
import { useIsShortWindow } from '../common/useIsShortWindow';
import type { HeatSelection } from './useHeatSelection';

interface SheetContents {
  hasConclusion: boolean;
  /** The lowest position that shows the background logging row, if any does. */
  loggingRowPosition: 'resting' | 'expanded' | null;
}

export function useSheetContents({
  layer,
  signalType,
  latestReading,
}: HeatSelection): SheetContents {
  const hasConclusion = layer !== 'personal' || latestReading !== null;
  // With both rows at rest, a short window's notice would cover the map buttons.
  const position = useIsShortWindow() && hasConclusion ? 'expanded' : 'resting';
  const { hasBackgroundLogging } = SIGNAL_DEFINITIONS[signalType];
  return {
    hasConclusion,
    loggingRowPosition: hasBackgroundLogging ? position : null,
  };
}

// Decides which optional rows the Map's sheet has, and where.
import { SIGNAL_DEFINITIONS } from '../../signals/signalDefinitions';
import { useIsShortWindow } from '../common/useIsShortWindow';
import type { HeatSelection } from './useHeatSelection';

interface SheetContents {
  hasConclusion: boolean;
  /** If false, a chip chooses the signal type, which saves a row. */
  hasSignalTabs: boolean;
  /** The lowest position that shows the background logging row, if any does. */
  loggingRowPosition: 'resting' | 'expanded' | null;
}

export function useSheetContents({
  layer,
  signalType,
  latestReading,
}: HeatSelection): SheetContents {
  const hasConclusion = layer !== 'personal' || latestReading !== null;
  const isWindowShort = useIsShortWindow();
  const position = isWindowShort && hasConclusion ? 'expanded' : 'resting';
  const { hasBackgroundLogging } = SIGNAL_DEFINITIONS[signalType];
  return {
    hasConclusion,
    hasSignalTabs: !isWindowShort,
    loggingRowPosition: hasBackgroundLogging ? position : null,
  };
}

// The Map sheet at rest: legend, conclusion, signal type, filters and logging.
import { SIGNAL_TYPES, type SignalType } from '@wavetrail/shared';
import type { ReactElement } from 'react';

import { useSheetContents } from '../../hooks/heatmap/useSheetContents';
import { SIGNAL_DEFINITIONS } from '../../signals/signalDefinitions';
import { OptionChip } from '../common/OptionChip';
import { BackgroundLoggingRow } from '../recording/BackgroundLoggingRow';
import { SignalTypeTabs } from '../signal/SignalTypeTabs';
import type { CoverageView } from './CoverageView';
import { HeatFilterChips } from './HeatFilterChips';
import { HeatLegend } from './HeatLegend';
import { ViewConclusion } from './ViewConclusion';

interface CoverageControlsProps extends CoverageView {
  onShowDetails(): void;
}

const SIGNAL_TYPE_OPTIONS = SIGNAL_TYPES.map(value => ({
  value,
  label: SIGNAL_DEFINITIONS[value].label,
}));

export function CoverageControls({
  onShowDetails,
  ...view
}: CoverageControlsProps): ReactElement {
  const { selection, heatmap, classifier } = view;
  const { hasConclusion, hasSignalTabs, loggingRowPosition } =
    useSheetContents(selection);

  function selectSignalType(signalType: SignalType): void {
    const leavesCommunity =
      selection.layer === 'community' &&
      !SIGNAL_DEFINITIONS[signalType].hasCommunityLayer;
    selection.updateSelection({
      signalType,
      layer: leavesCommunity ? 'personal' : selection.layer,
    });
  }

  return (
    <>
      <HeatLegend metric={selection.filter.metric} classifier={classifier} />
      {hasConclusion && (
        <ViewConclusion {...view} onShowDetails={onShowDetails} />
      )}
      {hasSignalTabs && (
        <SignalTypeTabs
          value={selection.signalType}
          onChange={selectSignalType}
        />
      )}
      <HeatFilterChips selection={selection} heatResult={heatmap}>
        {!hasSignalTabs && (
          <OptionChip
            title="Signal type"
            options={SIGNAL_TYPE_OPTIONS}
            value={selection.signalType}
            onChange={selectSignalType}
          />
        )}
      </HeatFilterChips>
      {loggingRowPosition === 'resting' && <BackgroundLoggingRow />}
    </>
  );
}

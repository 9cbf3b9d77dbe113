// The Map sheet at rest: legend, conclusion, signal type, filters and logging.
import type { SignalType } from '@wavetrail/shared';
import type { ReactElement } from 'react';

import { useSheetContents } from '../../hooks/heatmap/useSheetContents';
import { SIGNAL_DEFINITIONS } from '../../signals/signalDefinitions';
import { BackgroundLoggingRow } from '../recording/BackgroundLoggingRow';
import { SignalTypeTabs } from '../signal/SignalTypeTabs';
import type { CoverageView } from './CoverageView';
import { HeatFilterChips } from './HeatFilterChips';
import { HeatLegend } from './HeatLegend';
import { ViewConclusion } from './ViewConclusion';

interface CoverageControlsProps extends CoverageView {
  poolsCarriers: boolean;
  onShowDetails(): void;
}

export function CoverageControls({
  poolsCarriers,
  onShowDetails,
  ...view
}: CoverageControlsProps): ReactElement {
  const { selection, heatmap, classifier } = view;
  const { hasConclusion, loggingRowPosition } = useSheetContents(selection);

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
      <HeatLegend
        metric={selection.filter.metric}
        classifier={classifier}
        poolsCarriers={poolsCarriers}
      />
      {hasConclusion && (
        <ViewConclusion {...view} onShowDetails={onShowDetails} />
      )}
      <SignalTypeTabs
        value={selection.signalType}
        onChange={selectSignalType}
      />
      <HeatFilterChips selection={selection} heatResult={heatmap} />
      {loggingRowPosition === 'resting' && <BackgroundLoggingRow />}
    </>
  );
}

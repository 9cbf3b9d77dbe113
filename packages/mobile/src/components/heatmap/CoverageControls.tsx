// The Map sheet at rest: signal type, filters, legend, logging and Start Survey.
import { useNavigation } from '@react-navigation/native';
import type { HeatResult, SignalType } from '@wavetrail/shared';
import Activity from 'lucide-react-native/icons/activity';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { formatTimer } from '../../helpers/formatTime';
import { useVisibleState } from '../../hooks/common/useVisibleState';
import type { HeatSelection } from '../../hooks/heatmap/useHeatSelection';
import type { HeatClassifier } from '../../services/heatmap/heatClassifier';
import { SIGNAL_DEFINITIONS } from '../../signals/signalDefinitions';
import { Button } from '../common/Button';
import { BackgroundLoggingRow } from '../recording/BackgroundLoggingRow';
import { SignalTypeTabs } from '../signal/SignalTypeTabs';
import { HeatFilterChips } from './HeatFilterChips';
import { HeatLegend } from './HeatLegend';

export interface CoverageControlsProps {
  selection: HeatSelection;
  heatResult: HeatResult | null;
  classifier: HeatClassifier;
}

function SurveyButton({
  signalType,
}: {
  signalType: SignalType;
}): ReactElement {
  const navigation = useNavigation();
  const { status, elapsedSec } = useVisibleState(useServices().liveSurveyStore);
  if (status === 'idle') {
    return (
      <Button
        label="Start Survey"
        icon={Play}
        onPress={() => navigation.navigate('StartSurvey', { signalType })}
      />
    );
  }
  return (
    <Button
      label={`Back to survey · ${status === 'paused' ? 'Paused' : formatTimer(elapsedSec * 1000)}`}
      accessibilityLabel="Back to survey"
      icon={Activity}
      onPress={() => navigation.navigate('LiveSurvey')}
    />
  );
}

export function CoverageControls({
  selection,
  heatResult,
  classifier,
}: CoverageControlsProps): ReactElement {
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
      <SignalTypeTabs
        value={selection.signalType}
        onChange={selectSignalType}
      />
      <HeatFilterChips selection={selection} heatResult={heatResult} />
      <HeatLegend metric={selection.filter.metric} classifier={classifier} />
      <BackgroundLoggingRow />
      <SurveyButton signalType={selection.signalType} />
    </>
  );
}

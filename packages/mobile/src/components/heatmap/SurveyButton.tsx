// The Map's main action: Start Survey, or the way back to the one in progress.
import { useNavigation } from '@react-navigation/native';
import type { SignalType } from '@wavetrail/shared';
import Activity from 'lucide-react-native/icons/activity';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { formatTimer } from '../../helpers/formatTime';
import { useVisibleState } from '../../hooks/common/useVisibleState';
import { Button } from '../common/Button';

export function SurveyButton({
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

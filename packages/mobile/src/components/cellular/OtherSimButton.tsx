// Beside the live value: the other SIM's value. A tap switches to that SIM.
import type { Metric } from '@wavetrail/shared';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import type { SimSample } from '../../models/series';
import { TouchTarget } from '../common/TouchTarget';
import { SimTile } from './SimTile';

interface OtherSimButtonProps extends SimSample {
  metric: Metric;
}

export function OtherSimButton(props: OtherSimButtonProps): ReactElement {
  const { surveyRecorder } = useServices();
  return (
    <TouchTarget
      accessibilityHint="Shows this SIM"
      onPress={() => surveyRecorder.selectSim(props.simSlot)}
      style={styles.button}
    >
      <SimTile {...props} icon={ArrowLeftRight} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '46%' },
});

// Chooses the SIM that a saved survey shows, and gives each SIM's value.
import type { Metric } from '@wavetrail/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SimSample } from '../../models/series';
import { SPACING } from '../../theme/layout';
import { TouchTarget } from '../common/TouchTarget';
import { SimTile } from './SimTile';

interface SimSwitchProps {
  simSamples: SimSample[];
  metric: Metric;
  selectedSimSlot: number;
  onSelect(simSlot: number): void;
}

/** For a headline card. It renders nothing unless there are several SIMs. */
export function SimSwitch({
  simSamples,
  metric,
  selectedSimSlot,
  onSelect,
}: SimSwitchProps): ReactElement | null {
  function renderOption(simSample: SimSample): ReactElement {
    const isSelected = simSample.simSlot === selectedSimSlot;
    return (
      <TouchTarget
        key={simSample.simSlot}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onSelect(simSample.simSlot)}
        style={styles.option}
      >
        <SimTile {...simSample} metric={metric} isSelected={isSelected} />
      </TouchTarget>
    );
  }

  return simSamples.length > 1 ? (
    <View role="radiogroup" aria-label="SIM" style={styles.row}>
      {simSamples.map(renderOption)}
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.s },
  option: { flex: 1 },
});

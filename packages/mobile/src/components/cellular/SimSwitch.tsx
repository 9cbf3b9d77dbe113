// Chooses the SIM that a survey screen shows, and gives each SIM's value.
import type { Metric } from '@wavetrail/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { joinDetails } from '../../helpers/formatNumber';
import { useFormatter } from '../../hooks/common/useFormatter';
import { useCarrierName } from '../../hooks/heatmap/useCarrierName';
import type { SignalSample, SimSample } from '../../models/series';
import { getNetworkClass } from '../../signals/valueClasses';
import { RADII, SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { TouchTarget } from '../common/TouchTarget';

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
  const { colors } = useDesignTokens();
  const { formatQuantity } = useFormatter();
  const getCarrierName = useCarrierName();

  function describeSample(sample: SignalSample): string {
    return joinDetails(
      sample.value !== null && formatQuantity(metric, sample.value),
      sample.readingStatus === 'stale' ? 'Stale' : getNetworkClass(sample).label
    );
  }

  function renderOption({ simSlot, sample }: SimSample): ReactElement {
    const isSelected = simSlot === selectedSimSlot;
    return (
      <TouchTarget
        key={simSlot}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onSelect(simSlot)}
        style={[
          styles.option,
          {
            borderColor:
              colors[isSelected ? 'headlineAccent' : 'headlineBorder'],
            backgroundColor:
              colors[isSelected ? 'headlineFill' : 'transparent'],
          },
        ]}
      >
        <AppText
          variant="caption"
          color={isSelected ? 'headlineText' : 'headlineSecondaryText'}
          numberOfLines={1}
        >
          {joinDetails(`SIM ${simSlot}`, sample && getCarrierName(sample))}
        </AppText>
        <AppText
          variant="secondary"
          color="headlineText"
          isNumeric
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {sample ? describeSample(sample) : 'No reading'}
        </AppText>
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
  option: {
    flex: 1,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.s,
    borderRadius: RADII.m,
    borderWidth: 1,
  },
});

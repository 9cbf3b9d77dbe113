// One SIM's carrier and current value, on a headline card.
import type { Metric } from '@wavetrail/shared';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { joinDetails } from '../../helpers/formatNumber';
import { useFormatter } from '../../hooks/common/useFormatter';
import { useCarrierName } from '../../hooks/heatmap/useCarrierName';
import type { SignalSample, SimSample } from '../../models/series';
import { getNetworkClass } from '../../signals/valueClasses';
import { RADII, SPACING, TOUCH_TARGET_PT } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

interface SimTileProps extends SimSample {
  metric: Metric;
  isSelected?: boolean;
  icon?: LucideIcon;
}

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

export function SimTile({
  simSlot,
  sample,
  metric,
  isSelected,
  icon,
}: SimTileProps): ReactElement {
  const { colors } = useDesignTokens();
  const { formatQuantity } = useFormatter();
  const getCarrierName = useCarrierName();

  function describeSample(signalSample: SignalSample): string {
    const { value, readingStatus } = signalSample;
    return joinDetails(
      value !== null && formatQuantity(metric, value),
      readingStatus === 'stale' ? 'Stale' : getNetworkClass(signalSample).label
    );
  }

  return (
    <View
      style={[
        styles.tile,
        {
          borderColor: colors[isSelected ? 'headlineAccent' : 'headlineBorder'],
          backgroundColor: colors[isSelected ? 'headlineFill' : 'transparent'],
        },
      ]}
    >
      <View style={styles.titleRow}>
        <AppText
          {...TEXT_PROPS}
          variant="caption"
          color={isSelected ? 'headlineText' : 'headlineSecondaryText'}
        >
          {joinDetails(`SIM ${simSlot}`, sample && getCarrierName(sample))}
        </AppText>
        {icon && <Icon glyph={icon} color="headlineAccent" size={14} />}
      </View>
      <AppText
        {...TEXT_PROPS}
        variant="secondary"
        color="headlineText"
        isNumeric
        adjustsFontSizeToFit
      >
        {sample ? describeSample(sample) : 'No reading'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_PT,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.s,
    borderRadius: RADII.m,
    borderWidth: 1,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});

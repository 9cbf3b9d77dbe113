// Floats over the live map: the way back, the totals, and why nothing is saved.
import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { useServices } from '../../context/ServicesContext';
import { formatNumber } from '../../helpers/formatNumber';
import { formatTimer } from '../../helpers/formatTime';
import { useFormatter } from '../../hooks/common/useFormatter';
import { useIsShortWindow } from '../../hooks/common/useIsShortWindow';
import { useVisibleState } from '../../hooks/common/useVisibleState';
import type { ColorName } from '../../theme/colors';
import { FLOATING_SHADOW, SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { RoundButton } from '../common/RoundButton';
import { MapTopBar } from '../map/MapTopBar';
import { BlockReasonNotice } from './BlockReasonNotice';

const TOTALS_HEIGHT_PT = 50;
export const LIVE_HEADER_HEIGHT_PT = TOTALS_HEIGHT_PT + SPACING.s;

interface TotalProps {
  label: string;
  value: string;
  labelColor?: ColorName;
}

function Total({
  label,
  value,
  labelColor = 'secondaryText',
}: TotalProps): ReactElement {
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.total}>
      <AppText {...textProps} variant="body" isNumeric>
        {value}
      </AppText>
      <AppText {...textProps} variant="caption" color={labelColor}>
        {label}
      </AppText>
    </View>
  );
}

export function LiveHeader(): ReactElement {
  const { liveSurveyStore, foregroundServiceStore } = useServices();
  const { colors } = useDesignTokens();
  const { formatDistance } = useFormatter();
  const navigation = useNavigation();
  const isShortWindow = useIsShortWindow();
  const { status, elapsedSec, distanceM, readingCount, blockReason } =
    useVisibleState(liveSurveyStore);
  const serviceBlockReason = useStore(foregroundServiceStore, state =>
    state.isRefused ? 'foregroundServiceRefused' : null
  );
  const isPaused = status === 'paused';
  // The expanded sheet covers the notice, so the label shows a block reason too.
  const runningLabel = blockReason ? 'Waiting' : 'Recording';
  return (
    <MapTopBar
      notice={
        <BlockReasonNotice
          blockReason={blockReason ?? serviceBlockReason}
          isCompact={isShortWindow}
        />
      }
    >
      <View style={styles.row}>
        <RoundButton
          icon={ArrowLeft}
          label="Back to the map"
          isFloating
          onPress={navigation.goBack}
        />
        <View style={[styles.totals, { backgroundColor: colors.card }]}>
          <Total
            label={isPaused ? 'Paused' : runningLabel}
            labelColor={isPaused || blockReason ? 'warningText' : 'errorText'}
            value={formatTimer(elapsedSec * 1000)}
          />
          <Total label="Distance" value={formatDistance(distanceM)} />
          <Total label="Readings" value={formatNumber(readingCount)} />
        </View>
      </View>
    </MapTopBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.s },
  totals: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOTALS_HEIGHT_PT,
    paddingHorizontal: SPACING.s,
    borderRadius: TOTALS_HEIGHT_PT / 2,
    boxShadow: FLOATING_SHADOW,
  },
  total: { flex: 1, alignItems: 'center' },
});

// A chart's time axis, with a key to the marks that the chart holds.
import type { Metric } from '@wavetrail/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatTime, formatTimeWithSeconds } from '../../helpers/formatTime';
import type { ChartGeometry } from '../../services/analysis/chartGeometry';
import {
  getDefinitionOfMetric,
  getValueScale,
} from '../../signals/signalDefinitions';
import type { ColorName } from '../../theme/colors';
import { SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';

interface ChartFooterProps {
  geometry: ChartGeometry;
  metric: Metric;
  startTimeMs: number;
  endTimeMs: number;
}

const MAX_SECONDS_AXIS_MS = 10 * 60_000;

function renderCaption(
  text: string,
  color: ColorName = 'headlineSecondaryText'
): ReactElement {
  return (
    <AppText variant="caption" color={color} maxFontSizeMultiplier={1.4}>
      {text}
    </AppText>
  );
}

export function ChartFooter({
  geometry,
  metric,
  startTimeMs,
  endTimeMs,
}: ChartFooterProps): ReactElement {
  const formatTick =
    endTimeMs - startTimeMs < MAX_SECONDS_AXIS_MS
      ? formatTimeWithSeconds
      : formatTime;
  return (
    <View style={styles.footer}>
      {renderCaption(formatTick(startTimeMs))}
      <View style={styles.key}>
        {geometry.targetPath !== '' &&
          renderCaption('╌ Target', 'headlineSuccess')}
        {geometry.handoverPath !== '' &&
          renderCaption('▾ Handover', 'headlineWarning')}
        {geometry.noSignalPath !== '' &&
          renderCaption(
            `▮ ${getValueScale(metric).noSignalClass.label}`,
            'headlineError'
          )}
        {geometry.unusablePath !== '' &&
          renderCaption(
            `• ${getDefinitionOfMetric(metric).unusableValueLabel}`
          )}
        {geometry.idlePath !== '' && renderCaption('¦ Idle time skipped')}
      </View>
      {renderCaption(formatTick(endTimeMs))}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: SPACING.xs, marginTop: SPACING.xs },
  key: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.s,
  },
});

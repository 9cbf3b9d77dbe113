// Explains the colours and symbols of the heatmap.
import type { Metric } from '@wavetrail/shared';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { HeatClassifier } from '../../services/heatmap/heatClassifier';
import { METRIC_DISPLAYS } from '../../signals/signalDefinitions';
import type { ValueClass } from '../../signals/valueClasses';
import { RADII, SPACING } from '../../theme/layout';
import { ClassKey } from '../chart/ClassKey';
import { ScaleBreaks } from '../chart/ScaleBreaks';
import { AppText } from '../common/AppText';

interface HeatLegendProps {
  metric: Metric;
  classifier: Pick<HeatClassifier, 'scale' | 'classes'>;
  /** The marks to explain beside a scale. Defaults to those of the map. */
  symbolClasses?: ValueClass[];
}

export const HEAT_LEGEND_HEIGHT_PT = 46;

export function HeatLegend({
  metric,
  classifier: { scale, classes },
  symbolClasses = METRIC_DISPLAYS[metric].heatSymbolClasses,
}: HeatLegendProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  if (!scale) {
    // Fixed, because the sheet's height decides which carriers are in view.
    // Larger text needs both taller and more lines.
    const height = HEAT_LEGEND_HEIGHT_PT * fontScale ** 2;
    return (
      <View aria-label="Legend" style={[styles.legend, { height }]}>
        <ClassKey
          variant={classes.length > 6 ? 'caption' : 'secondary'}
          entries={classes.map(valueClass => ({ valueClass }))}
        />
      </View>
    );
  }
  return (
    <View aria-label="Legend" style={styles.legend}>
      <View style={styles.names}>
        <AppText variant="caption">{scale.classes[0].label}</AppText>
        <ClassKey
          variant="caption"
          entries={symbolClasses.map(valueClass => ({ valueClass }))}
        />
        <AppText variant="caption">{scale.classes.at(-1)?.label}</AppText>
      </View>
      <View style={styles.ramp}>
        {scale.classes.map(({ label, color }) => (
          <View key={label} style={[styles.step, { backgroundColor: color }]} />
        ))}
      </View>
      <ScaleBreaks metric={metric} breaks={scale.breaks} />
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    minHeight: HEAT_LEGEND_HEIGHT_PT,
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  names: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.s,
  },
  ramp: {
    flexDirection: 'row',
    gap: 2,
    height: 10,
    borderRadius: RADII.s,
    overflow: 'hidden',
  },
  step: { flex: 1 },
});

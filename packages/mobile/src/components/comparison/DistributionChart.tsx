// The distributions of the compared surveys on one chart.
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { formatShare } from '../../helpers/formatNumber';
import { useFormatter } from '../../hooks/common/useFormatter';
import { useLayoutSize } from '../../hooks/common/useLayoutSize';
import type { SurveyComparison } from '../../models/comparison';
import {
  buildDistributionGeometry,
  describeDistribution,
} from '../../services/comparison/distributionGeometry';
import { listSeriesLabels } from '../../signals/comparison/seriesLabels';
import { SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Section } from '../common/Section';

const HEIGHT_PT = 170;
const PLOT = { left: 38, top: 18, bottom: HEIGHT_PT - 22 };
const TICK_WIDTH_PT = 44;
const LINE_WIDTH_PT = 2.5;
const KEY_LINE_WIDTH_PT = 26;

interface DistributionChartProps {
  comparison: SurveyComparison;
}

export function DistributionChart({
  comparison,
}: DistributionChartProps): ReactElement | null {
  const { metric, series } = comparison;
  const { colors } = useDesignTokens();
  const { formatTick, getUnitSymbol } = useFormatter();
  const { width, onLayout } = useLayoutSize();
  const right = width - SPACING.l;
  const geometry = useMemo(
    () => buildDistributionGeometry(comparison, { ...PLOT, right }),
    [comparison, right]
  );
  if (!geometry) {
    return null;
  }
  const { shareTicks, valueTicks, linePaths, targetX } = geometry;
  const labels = listSeriesLabels(series);
  const strokes = labels.map(({ color, dashArray }) => ({
    stroke: color,
    strokeDasharray: dashArray,
    strokeWidth: LINE_WIDTH_PT,
  }));

  function renderTick(text: string, x: number, y: number): ReactElement {
    return (
      <AppText
        key={text}
        variant="caption"
        color="secondaryText"
        isCentered
        allowFontScaling={false}
        style={[styles.tick, { left: x - TICK_WIDTH_PT / 2, top: y - 7 }]}
      >
        {text}
      </AppText>
    );
  }

  return (
    <Section title="Distribution" note={describeDistribution(comparison)}>
      <View
        accessible
        role="img"
        aria-label="Chart of each survey’s distribution"
        onLayout={onLayout}
      >
        <Svg width={width} height={HEIGHT_PT} fill="none">
          <Path
            d={shareTicks
              .map(({ y }) => `M${PLOT.left} ${y}H${right}`)
              .join('')}
            stroke={colors.border}
          />
          {targetX !== null && (
            <Path
              d={`M${targetX} ${PLOT.top}V${PLOT.bottom}`}
              stroke={colors.secondaryText}
            />
          )}
          {linePaths.map((path, index) => (
            <Path key={labels[index].letter} d={path} {...strokes[index]} />
          ))}
        </Svg>
        {shareTicks.map(({ share, y }) =>
          renderTick(formatShare(share), PLOT.left / 2 - SPACING.xs, y)
        )}
        {valueTicks.map(({ value, x }) =>
          renderTick(formatTick(metric, value), x, PLOT.bottom + SPACING.m)
        )}
        {targetX !== null && renderTick('Target', targetX, PLOT.top / 2 - 2)}
      </View>
      <View style={styles.key}>
        {labels.map(({ letter, shortName }, index) => (
          <View key={letter} style={styles.keyEntry}>
            <Svg width={KEY_LINE_WIDTH_PT} height={4}>
              <Line x2={KEY_LINE_WIDTH_PT} y1={2} y2={2} {...strokes[index]} />
            </Svg>
            <AppText variant="secondary">{shortName}</AppText>
          </View>
        ))}
        <AppText variant="caption" color="secondaryText" style={styles.unit}>
          {getUnitSymbol(metric)}
        </AppText>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  tick: { position: 'absolute', width: TICK_WIDTH_PT, lineHeight: 14 },
  key: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.m,
    rowGap: SPACING.xs,
  },
  keyEntry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  unit: { marginLeft: 'auto' },
});

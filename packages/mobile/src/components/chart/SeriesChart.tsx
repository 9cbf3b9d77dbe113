// A line chart of one metric over time, drawn on the headline card.
import type { Metric } from '@wavetrail/shared';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { formatCount } from '../../helpers/formatNumber';
import { useFormatter } from '../../hooks/common/useFormatter';
import { useIsShortWindow } from '../../hooks/common/useIsShortWindow';
import { useLayoutSize } from '../../hooks/common/useLayoutSize';
import type { ChartPoint } from '../../models/series';
import type { TimeRange } from '../../models/timeRange';
import {
  buildChartGeometry,
  type ChartOptions,
} from '../../services/analysis/chartGeometry';
import { METRIC_DISPLAYS } from '../../signals/signalDefinitions';
import { AppText } from '../common/AppText';
import { ChartFooter } from './ChartFooter';
import { SeekArea } from './SeekArea';

interface SeriesChartProps extends ChartOptions {
  points: ChartPoint[];
  metric: Metric;
  /** The time that labels the left end of the axis. */
  startTimeMs: number;
  endTimeMs: number;
  /** The moment to highlight, with its value if it has one. */
  cursor: { t: number; value: number | null } | null;
  /** Periods to shade, such as those that a trim would cut. */
  shadedRanges?: TimeRange[];
  isCompact?: boolean;
  /** Called with the time under a tap or a drag. */
  onSeek?(timeMs: number): void;
}

const MARGINS_PT = { left: 36, right: 5, top: 8, bottom: 6 };

export function SeriesChart({
  points,
  metric,
  startTimeMs,
  endTimeMs,
  cursor,
  idlePeriods,
  targetValue,
  shadedRanges,
  isCompact,
  onSeek,
}: SeriesChartProps): ReactElement {
  const { colors } = useDesignTokens();
  const { formatTick } = useFormatter();
  const { width, onLayout } = useLayoutSize();
  const isWindowShort = useIsShortWindow();
  const height = isCompact || isWindowShort ? 68 : 96;
  const { left, top } = MARGINS_PT;
  const right = width - MARGINS_PT.right;
  const bottom = height - MARGINS_PT.bottom;
  const geometry = useMemo(
    () =>
      buildChartGeometry(
        points,
        metric,
        [points[0]?.t ?? 0, endTimeMs],
        {
          left,
          right,
          top,
          bottom,
        },
        { idlePeriods, targetValue }
      ),
    [
      points,
      metric,
      endTimeMs,
      idlePeriods,
      targetValue,
      left,
      right,
      top,
      bottom,
    ]
  );
  const { getX, getY, valueTicks } = geometry;

  const chart = (
    <View
      accessible
      role="img"
      aria-label={`Chart of ${METRIC_DISPLAYS[metric].label} with ${formatCount(points.length, 'point')}`}
      onLayout={onLayout}
    >
      <Svg width={width} height={height} fill="none">
        {valueTicks.map(tick => (
          <Line
            key={tick}
            x1={left}
            x2={right}
            y1={getY(tick)}
            y2={getY(tick)}
            stroke={colors.headlineBorder}
          />
        ))}
        <Path
          d={geometry.areaPath}
          fill={colors.headlineAccent}
          fillOpacity={0.16}
        />
        <Path d={geometry.handoverPath} fill={colors.headlineWarning} />
        <Path
          d={geometry.noSignalPath}
          stroke={colors.headlineError}
          strokeWidth={2}
        />
        <Path
          d={geometry.unusablePath}
          stroke={colors.headlineSecondaryText}
          strokeOpacity={0.6}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
        <Path
          d={geometry.linePath}
          stroke={colors.headlineAccent}
          strokeWidth={points.length > 200 ? 1.3 : 2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Path
          d={geometry.idlePath}
          stroke={colors.headlineSecondaryText}
          strokeDasharray={[2, 3]}
        />
        <Path
          d={geometry.targetPath}
          stroke={colors.headlineSuccess}
          strokeWidth={1.3}
          strokeDasharray={[5, 4]}
        />
        {shadedRanges?.map(([fromMs, toMs], index) => (
          <Rect
            key={index}
            x={getX(fromMs)}
            y={top}
            width={Math.max(0, getX(toMs) - getX(fromMs))}
            height={bottom - top}
            fill={colors.headlineError}
            fillOpacity={0.35}
          />
        ))}
        {cursor && (
          <Line
            x1={getX(cursor.t)}
            x2={getX(cursor.t)}
            y1={top}
            y2={bottom}
            stroke={colors.headlineText}
            strokeOpacity={0.6}
          />
        )}
        {cursor && cursor.value !== null && (
          <Circle
            cx={getX(cursor.t)}
            cy={getY(cursor.value)}
            r={4}
            fill={colors.headlineText}
          />
        )}
      </Svg>
      {valueTicks.map(tick => (
        <AppText
          key={tick}
          variant="caption"
          color="headlineSecondaryText"
          allowFontScaling={false}
          style={[styles.tick, { top: getY(tick) - 7 }]}
        >
          {formatTick(metric, tick)}
        </AppText>
      ))}
      <ChartFooter
        geometry={geometry}
        metric={metric}
        startTimeMs={startTimeMs}
        endTimeMs={endTimeMs}
      />
    </View>
  );
  return onSeek ? (
    <SeekArea onSeek={xPt => onSeek(getX.invert(xPt))}>{chart}</SeekArea>
  ) : (
    chart
  );
}

const styles = StyleSheet.create({
  tick: { position: 'absolute', left: 0, lineHeight: 14 },
});

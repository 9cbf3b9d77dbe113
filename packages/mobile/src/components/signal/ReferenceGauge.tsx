// A logarithmic gauge that places a light or sound level among familiar ones.
import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { useLayoutSize } from '../../hooks/common/useLayoutSize';
import type { AmbientType } from '../../models/calibration';
import { findNearestReference } from '../../signals/gauge';
import {
  getValueScale,
  SIGNAL_DEFINITIONS,
} from '../../signals/signalDefinitions';
import { AppText } from '../common/AppText';

interface ReferenceGaugeProps {
  ambientType: AmbientType;
  value: number | null;
}

const HEIGHT_PT = 54;
const CENTER_Y = HEIGHT_PT / 2;
const NEEDLE_RADIUS_PT = 8;
const LABEL_WIDTH_PT = 100;

export function ReferenceGauge({
  ambientType,
  value,
}: ReferenceGaugeProps): ReactElement {
  const { colors } = useDesignTokens();
  const gradientId = useId();
  const { width, onLayout } = useLayoutSize();
  const { classes } = getValueScale(ambientType);
  const { gauge } = SIGNAL_DEFINITIONS[ambientType];
  const references = gauge.referenceLevels;
  const nearest = value === null ? null : findNearestReference(gauge, value);
  const getX = (level: number): number =>
    NEEDLE_RADIUS_PT +
    gauge.getFraction(level) * (width - 2 * NEEDLE_RADIUS_PT);

  // Labels alternate above and below the bar, so that close ones do not collide.
  return (
    <View
      accessible
      role="img"
      aria-label={nearest ? `Closest to: ${nearest.label}` : 'No level yet'}
      onLayout={onLayout}
    >
      <Svg width={width} height={HEIGHT_PT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            {classes.map(({ label, color }, index) => (
              <Stop
                key={label}
                offset={index / (classes.length - 1)}
                stopColor={color}
              />
            ))}
          </LinearGradient>
        </Defs>
        {references.map((reference, index) => (
          <Line
            key={reference.label}
            x1={getX(reference.value)}
            x2={getX(reference.value)}
            y1={CENTER_Y}
            y2={CENTER_Y + (index % 2 === 0 ? -11 : 11)}
            stroke={colors.headlineSecondaryText}
          />
        ))}
        <Rect
          y={CENTER_Y - 4}
          width={width}
          height={8}
          rx={4}
          fill={`url(#${gradientId})`}
        />
        {value !== null && (
          <Circle
            cx={getX(value)}
            cy={CENTER_Y}
            r={NEEDLE_RADIUS_PT - 1}
            fill={colors.headlineText}
            stroke={colors.headlineStart}
            strokeWidth={2}
          />
        )}
      </Svg>
      {references.map((reference, index) => (
        <AppText
          key={reference.label}
          variant="caption"
          color={
            reference === nearest ? 'headlineText' : 'headlineSecondaryText'
          }
          allowFontScaling={false}
          isCentered
          style={[
            styles.label,
            index % 2 === 0 ? styles.above : styles.below,
            { left: getX(reference.value) - LABEL_WIDTH_PT / 2 },
          ]}
        >
          {reference.label}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', width: LABEL_WIDTH_PT },
  above: { top: 0 },
  below: { bottom: 0 },
});

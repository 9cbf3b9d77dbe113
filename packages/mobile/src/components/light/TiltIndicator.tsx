// A spirit level. Illuminance is measured with the display facing straight up.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useDesignTokens } from '../../context/DesignTokensContext';
import type { GravityVector } from '../../platform/LightSource';
import { MAX_TILT_DEGREES } from '../../signals/light/lightCalibration';
import { AppText } from '../common/AppText';

interface TiltIndicatorProps {
  gravity: GravityVector;
  tiltDegrees: number;
}

/** The bubble moves 1 pt a degree, up to the rim. */
const MAX_BUBBLE_OFFSET_PT = 16;

export function TiltIndicator({
  gravity,
  tiltDegrees,
}: TiltIndicatorProps): ReactElement {
  const { colors } = useDesignTokens();
  const isLevel = tiltDegrees <= MAX_TILT_DEGREES;
  const color = isLevel ? 'headlineSuccess' : 'headlineWarning';
  const offsetPt = Math.min(tiltDegrees, MAX_BUBBLE_OFFSET_PT);
  const directionRadians = Math.atan2(-gravity.y, gravity.x);
  return (
    <View accessible style={styles.indicator}>
      <Svg width={44} height={44} viewBox="-22 -22 44 44">
        <Circle r={21} fill={colors.headlineFill} />
        <Circle
          r={MAX_TILT_DEGREES}
          fill="none"
          stroke={colors.headlineSecondaryText}
        />
        <Circle
          cx={offsetPt * Math.cos(directionRadians)}
          cy={offsetPt * Math.sin(directionRadians)}
          r={5}
          fill={colors[color]}
        />
      </Svg>
      <AppText variant="caption" color={color} maxFontSizeMultiplier={1.3}>
        {isLevel ? 'Level' : `Tilted ${Math.round(tiltDegrees)}°`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { minWidth: 56, alignItems: 'center', gap: 2 },
});

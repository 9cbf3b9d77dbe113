// The platform's slider in the theme's colours.
import Slider, { type SliderProps } from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { TOUCH_TARGET_PT } from '../../theme/layout';

type ValueSliderProps = Omit<SliderProps, 'ref'> & { label: string };

export function ValueSlider({
  label,
  ...sliderProps
}: ValueSliderProps): ReactElement {
  const { colors } = useDesignTokens();
  return (
    <Slider
      accessibilityLabel={label}
      minimumTrackTintColor={colors.primaryText}
      maximumTrackTintColor={colors.control}
      thumbTintColor={colors.primaryText}
      style={styles.slider}
      {...sliderProps}
    />
  );
}

const styles = StyleSheet.create({
  // On Android, a row makes the native view fill this height.
  slider: {
    ...Platform.select({ android: { flexDirection: 'row' } }),
    height: TOUCH_TARGET_PT,
    flexGrow: 0,
    flexBasis: 'auto',
  },
});

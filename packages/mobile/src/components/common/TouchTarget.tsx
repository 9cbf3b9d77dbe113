// The base of every control: at least 44 pt, and dimmed while pressed.
import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { TOUCH_TARGET_PT } from '../../theme/layout';

interface TouchTargetProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function TouchTarget({
  style,
  onPress,
  ...pressableProps
}: TouchTargetProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH_TARGET_PT,
    minHeight: TOUCH_TARGET_PT,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.55 },
});

// Chooses one of a few options that are all visible.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { FLOATING_SHADOW, RADII, SPACING } from '../../theme/layout';
import { AppText } from './AppText';
import type { OptionSelection } from './OptionPicker';
import { TouchTarget } from './TouchTarget';

interface SegmentedControlProps<Value> extends OptionSelection<Value> {
  isFloating?: boolean;
  /** Its options share the available width. */
  isStretched?: boolean;
}

export function SegmentedControl<Value>({
  title,
  options,
  value,
  onChange,
  isFloating,
  isStretched = isFloating,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useDesignTokens();
  return (
    <View
      role="radiogroup"
      aria-label={title}
      style={[
        styles.control,
        isFloating && styles.floating,
        { backgroundColor: isFloating ? colors.card : colors.grouped },
      ]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <TouchTarget
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, isStretched && styles.stretched]}
          >
            <View
              style={[
                styles.segment,
                {
                  backgroundColor:
                    colors[isSelected ? 'primary' : 'transparent'],
                },
              ]}
            >
              <AppText
                variant="secondary"
                color={isSelected ? 'onPrimary' : 'text'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </AppText>
            </View>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', borderRadius: RADII.xl },
  floating: { boxShadow: FLOATING_SHADOW },
  stretched: { flexGrow: 1 },
  target: { flexShrink: 1, padding: SPACING.xs },
  segment: {
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.s,
    borderRadius: RADII.xl,
  },
});

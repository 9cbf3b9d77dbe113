// Text in one of the theme's type styles and colours.
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useDesignTokens } from '../../context/DesignTokensContext';
import type { ColorName } from '../../theme/colors';
import { TYPOGRAPHY, type TextVariant } from '../../theme/layout';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Uses tabular digits, so that a changing number keeps its width. */
  isNumeric?: boolean;
}

/** Like the system's own large titles, these styles scale less. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  headline: 1.3,
  display: 1.4,
};

export function AppText({
  variant = 'paragraph',
  color = 'text',
  isCentered,
  isNumeric,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useDesignTokens();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        styles.text,
        isCentered && styles.centered,
        isNumeric && styles.numeric,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  numeric: { fontVariant: ['tabular-nums'] },
});

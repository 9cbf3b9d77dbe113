// A decorative lucide icon in one of the theme's colours.
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDesignTokens } from '../../context/DesignTokensContext';
import type { ColorName } from '../../theme/colors';

interface IconProps {
  glyph: LucideIcon;
  color?: ColorName;
  size?: number;
}

export function Icon({
  glyph: Glyph,
  color = 'text',
  size = 20,
}: IconProps): ReactElement {
  const { colors } = useDesignTokens();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}

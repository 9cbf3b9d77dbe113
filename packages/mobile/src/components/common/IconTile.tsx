// An icon on a tinted square, at the start of a row or card.
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  size?: number;
  isMuted?: boolean;
}

export function IconTile({
  icon,
  size = 40,
  isMuted,
}: IconTileProps): ReactElement {
  const { colors } = useDesignTokens();
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3 },
        { backgroundColor: isMuted ? colors.grouped : colors.primaryTint },
      ]}
    >
      <Icon
        glyph={icon}
        size={size / 2}
        color={isMuted ? 'secondaryText' : 'primaryText'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

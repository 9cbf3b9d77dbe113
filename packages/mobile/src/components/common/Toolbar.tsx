// A row of labelled icon actions.
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useDesignTokens } from '../../context/DesignTokensContext';
import type { ToolbarAction } from '../../hooks/common/ToolbarAction';
import { SPACING } from '../../theme/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TouchTarget } from './TouchTarget';

interface ToolbarProps {
  actions: ToolbarAction[];
}

export function Toolbar({ actions }: ToolbarProps): ReactElement {
  const { colors } = useDesignTokens();
  return (
    <View style={styles.toolbar}>
      {actions.map(action => {
        const color = action.isDestructive ? 'errorText' : 'primaryText';
        return (
          <TouchTarget
            key={action.label}
            aria-label={action.label}
            disabled={action.isDisabled || action.isPending}
            onPress={action.onPress}
            style={[styles.action, action.isDisabled && styles.disabled]}
          >
            {action.isPending ? (
              <ActivityIndicator color={colors[color]} />
            ) : (
              <Icon glyph={action.icon} color={color} />
            )}
            <AppText
              variant="caption"
              color={color}
              isCentered
              maxFontSizeMultiplier={1.4}
            >
              {action.label}
            </AppText>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    gap: SPACING.s,
    marginHorizontal: -SPACING.s,
  },
  action: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: SPACING.xs },
  disabled: { opacity: 0.4 },
});

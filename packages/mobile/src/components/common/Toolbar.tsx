// A row of labelled icon buttons, each of which runs an action or opens a menu.
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useDesignTokens } from '../../context/DesignTokensContext';
import type {
  ToolbarItem,
  ToolbarMenu,
} from '../../hooks/common/ToolbarAction';
import { SPACING } from '../../theme/layout';
import { ActionMenu } from './ActionMenu';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TouchTarget } from './TouchTarget';

interface ToolbarProps {
  actions: ToolbarItem[];
}

export function Toolbar({ actions }: ToolbarProps): ReactElement {
  const { colors } = useDesignTokens();
  const [openMenu, setOpenMenu] = useState<ToolbarMenu | null>(null);
  return (
    <View style={styles.toolbar}>
      {actions.map(action => {
        const color = action.isDestructive ? 'errorText' : 'primaryText';
        return (
          <TouchTarget
            key={action.label}
            aria-label={action.label}
            disabled={action.isDisabled || action.isPending}
            onPress={
              'actions' in action ? () => setOpenMenu(action) : action.onPress
            }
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
      {openMenu && (
        <ActionMenu
          title={openMenu.label}
          actions={openMenu.actions}
          onClose={() => setOpenMenu(null)}
        />
      )}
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

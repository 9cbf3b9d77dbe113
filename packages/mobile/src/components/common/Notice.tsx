// A tinted message, with an optional action that resolves it.
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { RADII, SPACING } from '../../theme/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TouchTarget } from './TouchTarget';

const TONES = {
  info: { icon: Info, fill: 'primaryTint', text: 'primaryText' },
  success: { icon: CircleCheck, fill: 'successTint', text: 'successText' },
  warning: { icon: TriangleAlert, fill: 'warningTint', text: 'warningText' },
  error: { icon: CircleAlert, fill: 'errorTint', text: 'errorText' },
} as const;

/** A compact notice floats over a drawing, which larger text would cover. */
export const COMPACT_NOTICE_MAX_FONT_SCALE = 1.3;

export interface LabelledAction {
  label: string;
  onPress(): void;
}

interface NoticeProps {
  tone: keyof typeof TONES;
  title?: string;
  message: string;
  action?: LabelledAction;
  /** Keeps the action beside the message in a narrow space. */
  isCompact?: boolean;
  onDismiss?(): void;
}

export function Notice({
  tone,
  title,
  message,
  action,
  isCompact,
  onDismiss,
}: NoticeProps): ReactElement {
  const { colors } = useDesignTokens();
  const { icon, fill, text } = TONES[tone];
  const textProps = isCompact && {
    maxFontSizeMultiplier: COMPACT_NOTICE_MAX_FONT_SCALE,
  };
  const actions = [
    onDismiss && { label: 'Dismiss', onPress: onDismiss },
    action,
  ].filter(entry => entry !== undefined);
  return (
    <View style={[styles.notice, { backgroundColor: colors[fill] }]}>
      <View
        accessible
        aria-live="polite"
        style={[styles.message, isCompact && styles.compactMessage]}
      >
        <Icon glyph={icon} color={text} />
        <View style={styles.text}>
          {title !== undefined && <AppText variant="body">{title}</AppText>}
          <AppText {...textProps} variant="secondary">
            {message}
          </AppText>
        </View>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <TouchTarget key={label} onPress={onPress}>
              <AppText
                {...textProps}
                variant="secondary"
                color={text}
                style={styles.action}
              >
                {label}
              </AppText>
            </TouchTarget>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.m,
    paddingHorizontal: SPACING.m,
    borderRadius: RADII.m,
  },
  message: {
    flexGrow: 1,
    flexBasis: 190,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.m,
    paddingVertical: SPACING.m,
  },
  compactMessage: { flexBasis: 0 },
  text: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.l },
  action: { fontWeight: '700', textAlign: 'right' },
});

// A modal panel at the bottom of the screen. It is open while it is mounted.
import type { PropsWithChildren, ReactElement } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDesignTokens } from '../../context/DesignTokensContext';
import type { DismissalProps } from '../../hooks/common/useModalDismissal';
import { RADII, SPACING } from '../../theme/layout';
import { SheetHeader } from './SheetHeader';

interface ModalSheetProps extends PropsWithChildren, DismissalProps {
  title: string;
  /** Without it, only the sheet's own content can close the sheet. */
  onClose?(): void;
}

export function ModalSheet({
  title,
  onClose,
  children,
  ...dismissalProps
}: ModalSheetProps): ReactElement {
  const { colors } = useDesignTokens();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      {...dismissalProps}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => onClose?.()}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { backgroundColor: colors.backdrop }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[styles.backdrop, { minHeight: insets.top + SPACING.l }]}
        />
        <View style={[styles.sheet, { backgroundColor: colors.background }]}>
          <View style={styles.header}>
            <SheetHeader title={title} onClose={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + SPACING.l },
            ]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  backdrop: { flexGrow: 1, outlineWidth: 0 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.xl,
    borderTopRightRadius: RADII.xl,
  },
  header: { paddingHorizontal: SPACING.l, paddingVertical: SPACING.m },
  content: { gap: SPACING.m, paddingHorizontal: SPACING.l },
});

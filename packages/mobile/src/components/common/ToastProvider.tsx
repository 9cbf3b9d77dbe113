// Shows the latest toast at the top of the screen until it expires.
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastContext, type ToastMessage } from '../../context/ToastContext';
import { FLOATING_SHADOW, RADII, SPACING } from '../../theme/layout';
import { Notice } from './Notice';

const DURATIONS_MS = { success: 3000, error: 6000 };
/** Keeps the toast clear of a header's buttons. */
const HEADER_CLEARANCE_PT = 68;

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [message, setMessage] = useState<ToastMessage | null>(null);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!message) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(
      () => setMessage(null),
      DURATIONS_MS[message.tone]
    );
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ToastContext value={setMessage}>
      {children}
      {message && (
        <Pressable
          accessibilityHint="Dismisses this message"
          onPress={() => setMessage(null)}
          style={[styles.toast, { top: insets.top + HEADER_CLEARANCE_PT }]}
        >
          <Notice tone={message.tone} message={message.text} />
        </Pressable>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.l,
    right: SPACING.l,
    borderRadius: RADII.m,
    boxShadow: FLOATING_SHADOW,
  },
});

// A scrolling screen whose content stays clear of the keyboard and home bar.
import {
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../theme/layout';

type ScrollScreenProps = PropsWithChildren<
  Pick<ScrollViewProps, 'refreshControl'>
>;

export function ScrollScreen({
  children,
  refreshControl,
}: ScrollScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const containerRef = useRef<View>(null);
  // KeyboardAvoidingView needs its distance from the top of the window.
  const [topOffsetPt, setTopOffsetPt] = useState(0);
  return (
    <View
      ref={containerRef}
      style={styles.container}
      onLayout={() =>
        containerRef.current?.measureInWindow((_x, y) => setTopOffsetPt(y))
      }
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={topOffsetPt}
        style={styles.container}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: insets.bottom + SPACING.l },
          ]}
        >
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.m,
    paddingTop: SPACING.s,
    paddingHorizontal: SPACING.l,
  },
});

// Keeps the second tap of a double tap from a control that the first one put there.
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 500;

interface DoubleTapGuardProps extends PropsWithChildren {
  /** Each new value above 0 makes the children ignore touches briefly. */
  tapCount: number;
}

export function DoubleTapGuard({
  tapCount,
  children,
}: DoubleTapGuardProps): ReactElement {
  const [expiredTapCount, setExpiredTapCount] = useState(0);
  useEffect(() => {
    const timer = setTimeout(
      () => setExpiredTapCount(tapCount),
      DOUBLE_TAP_TIMEOUT_MS
    );
    return () => clearTimeout(timer);
  }, [tapCount]);
  const pointerEvents = tapCount === expiredTapCount ? 'auto' : 'none';
  return <View style={{ pointerEvents }}>{children}</View>;
}

// Whether text is so large that a row's value or button must move under its title.
import { useWindowDimensions } from 'react-native';

const MAX_INLINE_FONT_SCALE = 1.4;

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE;
}

// Whether the window is so short that a sheet must be compact to leave room for a map.
import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_PT = 740;

export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_TALL_WINDOW_PT;
}

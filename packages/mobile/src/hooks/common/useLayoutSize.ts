// The measured size of a view.
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface LayoutSize {
  /** Both are 0 until the first layout. */
  width: number;
  height: number;
  onLayout(event: LayoutChangeEvent): void;
}

export function useLayoutSize(): LayoutSize {
  const [size, setSize] = useState({ width: 0, height: 0 });
  return {
    ...size,
    onLayout: ({ nativeEvent: { layout } }) =>
      setSize({ width: layout.width, height: layout.height }),
  };
}

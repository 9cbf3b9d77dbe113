// Reports the horizontal position of a tap or a sideways drag on its children.
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

interface SeekAreaProps extends PropsWithChildren {
  onSeek(xPt: number): void;
}

export function SeekArea({ onSeek, children }: SeekAreaProps): ReactElement {
  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId('seekDrag')
      // A vertical drag belongs to the sheet or scroll view around it.
      .activeOffsetX([-6, 6])
      .failOffsetY([-8, 8])
      .runOnJS(true)
      .onUpdate(({ x }) => onSeek(x)),
    Gesture.Tap()
      .maxDistance(8)
      .runOnJS(true)
      .onStart(({ x }) => onSeek(x))
  );
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}

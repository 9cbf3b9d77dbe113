// Scales its children to a rectangle of the plan, inside a view whose unit is 1 m.
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { PlanRectangle } from '../../models/floorPlan';
import { MAX_DRAWABLE_PT_PER_M } from '../../services/floorPlan/planCamera';

/** A phone draws an SVG into a bitmap of its layout size, which this bounds. */
const DEFAULT_LONGER_SIDE_PT = 600;

interface PlanLayerProps extends PropsWithChildren {
  rectangle: PlanRectangle;
  /** The scale at which the children are laid out. */
  ptPerM?: number;
  style?: ViewStyle;
}

export function PlanLayer({
  rectangle: { xM, yM, widthM, heightM },
  ptPerM = Math.min(
    DEFAULT_LONGER_SIDE_PT / Math.max(widthM, heightM),
    MAX_DRAWABLE_PT_PER_M
  ),
  style,
  children,
}: PlanLayerProps): ReactElement {
  const placement = {
    width: widthM * ptPerM,
    height: heightM * ptPerM,
    transform: [{ translateX: xM }, { translateY: yM }, { scale: 1 / ptPerM }],
  };
  return <View style={[styles.layer, placement, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
});

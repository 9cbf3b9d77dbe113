// A floor plan that can be pinched, panned and tapped. During a gesture all of its
// layers are only transformed. Lines and labels are redrawn when it ends.
import Maximize from 'lucide-react-native/icons/maximize';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { useLayoutSize } from '../../hooks/common/useLayoutSize';
import {
  usePlanCamera,
  type PlanTapHandler,
} from '../../hooks/floorPlan/usePlanCamera';
import {
  getPlanRectangle,
  type FloorPlan,
  type PlannedPoint,
  type PlanPosition,
  type PlanRectangle,
} from '../../models/floorPlan';
import type { PlanHeatmap } from '../../services/floorPlan/classBands';
import type { PlanMarker } from '../../services/floorPlan/markerLayout';
import {
  avoidBottomRightCorner,
  toPlanRectangle,
} from '../../services/floorPlan/planCamera';
import { SPACING, TOUCH_TARGET_PT } from '../../theme/layout';
import { RoundButton } from '../common/RoundButton';
import { MapButtons } from '../map/MapButtons';
import { DistanceBar } from '../map/ScaleBar';
import { PlanBands } from './PlanBands';
import { PlanCursors } from './PlanCursors';
import { PlanLayer } from './PlanLayer';
import { PlanMarkers } from './PlanMarkers';
import { PlanPaper } from './PlanPaper';
import { PlanRooms } from './PlanRooms';

const FRAME_MARGIN_PT = SPACING.l;
const MIN_FRAME_HEIGHT_PT = 80;
const ONE_BUTTON_CORNER = {
  width: TOUCH_TARGET_PT + SPACING.xs,
  height: TOUCH_TARGET_PT + SPACING.xs,
};
const TWO_BUTTON_CORNER = {
  ...ONE_BUTTON_CORNER,
  width: ONE_BUTTON_CORNER.width + SPACING.m + TOUCH_TARGET_PT,
};

interface PlanCanvasProps {
  floorPlan: FloorPlan;
  /** What the view shows at first. Defaults to the whole plan. */
  focus?: PlanRectangle;
  heatmap?: PlanHeatmap | null;
  markers?: PlanMarker[];
  /** The marker that shows its value even if its label overlaps others. */
  emphasizedMarkerId?: string;
  plannedPoints?: PlannedPoint[];
  cursors: PlanPosition[];
  revealedPosition?: PlanPosition;
  hasScaleBar?: boolean;
  topInsetPt?: number;
  bottomInsetPt?: number;
  sheetButton?: ReactElement;
  onTap: PlanTapHandler;
}

function SizedPlanCanvas({
  floorPlan,
  focus: requestedFocus,
  heatmap,
  markers,
  emphasizedMarkerId,
  plannedPoints = [],
  cursors,
  revealedPosition,
  hasScaleBar,
  topInsetPt = 0,
  bottomInsetPt = 0,
  sheetButton,
  onTap,
  width,
  height,
}: PlanCanvasProps & { width: number; height: number }): ReactElement {
  const view = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const focus = useMemo(
    () => requestedFocus ?? getPlanRectangle(floorPlan),
    [requestedFocus, floorPlan]
  );
  const corner = sheetButton ? TWO_BUTTON_CORNER : ONE_BUTTON_CORNER;
  const frame = useMemo(
    () =>
      avoidBottomRightCorner(
        {
          x: FRAME_MARGIN_PT,
          y: topInsetPt + FRAME_MARGIN_PT,
          width: width - 2 * FRAME_MARGIN_PT,
          height: Math.max(
            MIN_FRAME_HEIGHT_PT,
            height - topInsetPt - bottomInsetPt - 2 * FRAME_MARGIN_PT
          ),
        },
        corner,
        focus
      ),
    [width, height, topInsetPt, bottomInsetPt, corner, focus]
  );
  const { camera, animatedCamera, gesture, isMoved, resetCamera, zoomIn } =
    usePlanCamera({
      planSize: floorPlan,
      frame,
      focus,
      revealedPosition,
      onTap,
    });
  const cameraStyle = useAnimatedStyle(() => {
    const { x, y, ptPerM } = animatedCamera.get();
    return {
      transform: [{ translateX: x }, { translateY: y }, { scale: ptPerM }],
    };
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={`Floor plan: ${floorPlan.name}`}
          style={StyleSheet.absoluteFill}
        >
          <Animated.View style={[styles.layers, cameraStyle]}>
            <PlanPaper floorPlan={floorPlan} />
            {heatmap && <PlanBands heatmap={heatmap} />}
            <PlanLayer
              rectangle={toPlanRectangle(camera, view)}
              ptPerM={camera.ptPerM}
            >
              <Svg width={width} height={height}>
                <PlanRooms floorPlan={floorPlan} camera={camera} />
                {markers && (
                  <PlanMarkers
                    markers={markers}
                    emphasizedId={emphasizedMarkerId}
                    camera={camera}
                    view={view}
                  />
                )}
                <PlanCursors
                  plannedPoints={plannedPoints}
                  cursors={cursors}
                  camera={camera}
                />
              </Svg>
            </PlanLayer>
          </Animated.View>
        </View>
      </GestureDetector>
      {hasScaleBar && (
        <DistanceBar
          metersPerPt={1 / camera.ptPerM}
          bottomPt={bottomInsetPt + SPACING.s}
        />
      )}
      <MapButtons bottomInsetPt={bottomInsetPt}>
        {isMoved && (
          <RoundButton
            icon={Maximize}
            label="Fit the plan"
            isFloating
            onPress={resetCamera}
          />
        )}
        <RoundButton
          icon={ZoomIn}
          label="Zoom in"
          isFloating
          onPress={zoomIn}
        />
        {sheetButton}
      </MapButtons>
    </>
  );
}

export function PlanCanvas(props: PlanCanvasProps): ReactElement {
  const { colors } = useDesignTokens();
  const { width, height, onLayout } = useLayoutSize();
  return (
    <View
      style={[styles.canvas, { backgroundColor: colors.grouped }]}
      onLayout={onLayout}
    >
      {width > 0 && (
        <SizedPlanCanvas {...props} width={width} height={height} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  layers: {
    ...StyleSheet.absoluteFill,
    transformOrigin: 'top left',
    pointerEvents: 'none',
  },
});

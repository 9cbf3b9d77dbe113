// Pinch, pan and tap on a plan. Gestures move the camera on the UI thread, and
// React learns of it when they end.
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type {
  PlanPosition,
  PlanRectangle,
  PlanSize,
} from '../../models/floorPlan';
import {
  centerCamera,
  containsViewPoint,
  fitCamera,
  getCameraLimits,
  panCamera,
  toPlanPosition,
  toViewPoint,
  zoomCamera,
  type PlanCamera,
  type ViewRectangle,
} from '../../services/floorPlan/planCamera';
import { TOUCH_TARGET_PT } from '../../theme/layout';

const ZOOM_STEP = 2;

/** `toleranceM` is the radius of a touch target at the current zoom. */
export type PlanTapHandler = (
  position: PlanPosition,
  toleranceM: number
) => void;

interface PlanCameraOptions {
  planSize: PlanSize;
  /** The part of the view that no control covers. */
  frame: ViewRectangle;
  /** It fills `frame` until the user moves the plan, and again when it changes. */
  focus: PlanRectangle;
  /** It is brought into `frame` when it changes. */
  revealedPosition?: PlanPosition;
  onTap: PlanTapHandler;
}

interface PlanCameraControls {
  /** Where the last gesture or animation ends. */
  camera: PlanCamera;
  animatedCamera: SharedValue<PlanCamera>;
  gesture: ComposedGesture;
  isMoved: boolean;
  resetCamera(): void;
  zoomIn(): void;
}

export function usePlanCamera({
  planSize,
  frame,
  focus: { xM, yM, widthM, heightM },
  revealedPosition,
  onTap,
}: PlanCameraOptions): PlanCameraControls {
  const fittedCamera = useMemo(
    () => fitCamera({ xM, yM, widthM, heightM }, frame),
    [xM, yM, widthM, heightM, frame]
  );
  const [movedCamera, setMovedCamera] = useState<PlanCamera | null>(null);
  const camera = movedCamera ?? fittedCamera;
  const animatedCamera = useSharedValue(fittedCamera);

  const focusKey = [xM, yM, widthM, heightM].join();
  const [shownFocusKey, setShownFocusKey] = useState(focusKey);
  if (focusKey !== shownFocusKey) {
    setShownFocusKey(focusKey);
    setMovedCamera(null);
  }
  useEffect(() => {
    if (!movedCamera) {
      animatedCamera.set(withTiming({ ...fittedCamera }));
    }
  }, [animatedCamera, fittedCamera, movedCamera]);

  function moveCamera(destination: PlanCamera): void {
    animatedCamera.set(withTiming({ ...destination }));
    setMovedCamera(destination);
  }

  const revealPosition = useEffectEvent((position: PlanPosition) => {
    if (!containsViewPoint(frame, toViewPoint(camera, position))) {
      moveCamera(centerCamera(position, frame, camera.ptPerM));
    }
  });
  useEffect(() => {
    if (revealedPosition) {
      revealPosition(revealedPosition);
    }
  }, [revealedPosition]);

  const limits = getCameraLimits(planSize, frame);
  const publishCamera = (): void => {
    'worklet';
    scheduleOnRN(setMovedCamera, animatedCamera.get());
  };
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const change = { x: changeX, y: changeY };
      animatedCamera.set(panCamera(animatedCamera.get(), change, limits));
    })
    .onEnd(publishCamera);
  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focalPoint = { x: focalX, y: focalY };
      animatedCamera.set(
        zoomCamera(animatedCamera.get(), scaleChange, focalPoint, limits)
      );
    })
    .onEnd(publishCamera);
  const tap = Gesture.Tap()
    .withTestId('planTap')
    .runOnJS(true)
    .onStart(point => {
      const tapCamera = animatedCamera.get();
      const toleranceM = TOUCH_TARGET_PT / 2 / tapCamera.ptPerM;
      onTap(toPlanPosition(tapCamera, point), toleranceM);
    });

  return {
    camera,
    animatedCamera,
    gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), tap),
    isMoved: movedCamera !== null,
    resetCamera: () => setMovedCamera(null),
    zoomIn: () =>
      moveCamera(zoomCamera(camera, ZOOM_STEP, limits.center, limits)),
  };
}

// Converts between a plan's metres and the points of the view that shows it.
// Gestures call the worklets on the UI thread.
import type {
  PlanPosition,
  PlanRectangle,
  PlanSize,
} from '../../models/floorPlan';

export interface ViewPoint {
  x: number;
  y: number;
}

export interface ViewRectangle extends ViewPoint {
  width: number;
  height: number;
}

/** Draws the plan's top left corner at `x`, `y`. */
export interface PlanCamera extends ViewPoint {
  ptPerM: number;
}

export interface CameraLimits {
  planSize: PlanSize;
  /** The plan always lies under this point, so it cannot leave the view. */
  center: ViewPoint;
  minPtPerM: number;
  maxPtPerM: number;
}

/**
 * PlanLayer scales a view by 1 / `ptPerM`. React Native on Android treats a
 * scale below 1 / 316 as singular, and hides the view.
 */
export const MAX_DRAWABLE_PT_PER_M = 300;
/** The zoom limit, except on a plan that is small enough to need more. */
const MAX_PT_PER_M = 150;

export function toViewPoint(
  { x, y, ptPerM }: PlanCamera,
  { xM, yM }: PlanPosition
): ViewPoint {
  return { x: x + xM * ptPerM, y: y + yM * ptPerM };
}

export function toPlanPosition(
  { x, y, ptPerM }: PlanCamera,
  point: ViewPoint
): PlanPosition {
  return { xM: (point.x - x) / ptPerM, yM: (point.y - y) / ptPerM };
}

export function toViewRectangle(
  camera: PlanCamera,
  rectangle: PlanRectangle
): ViewRectangle {
  return {
    ...toViewPoint(camera, rectangle),
    width: rectangle.widthM * camera.ptPerM,
    height: rectangle.heightM * camera.ptPerM,
  };
}

export function toPlanRectangle(
  camera: PlanCamera,
  frame: ViewRectangle
): PlanRectangle {
  return {
    ...toPlanPosition(camera, frame),
    widthM: frame.width / camera.ptPerM,
    heightM: frame.height / camera.ptPerM,
  };
}

export function containsViewPoint(
  { x, y, width, height }: ViewRectangle,
  point: ViewPoint
): boolean {
  return (
    point.x >= x &&
    point.x <= x + width &&
    point.y >= y &&
    point.y <= y + height
  );
}

function getCenter({ x, y, width, height }: ViewRectangle): ViewPoint {
  return { x: x + width / 2, y: y + height / 2 };
}

export function centerCamera(
  { xM, yM }: PlanPosition,
  frame: ViewRectangle,
  ptPerM: number
): PlanCamera {
  const { x, y } = getCenter(frame);
  return { x: x - xM * ptPerM, y: y - yM * ptPerM, ptPerM };
}

export function fitCamera(
  { xM, yM, widthM, heightM }: PlanRectangle,
  frame: ViewRectangle
): PlanCamera {
  return centerCamera(
    { xM: xM + widthM / 2, yM: yM + heightM / 2 },
    frame,
    Math.min(
      frame.width / widthM,
      frame.height / heightM,
      MAX_DRAWABLE_PT_PER_M
    )
  );
}

/** Returns the part of `frame` beside or above its corner that suits `focus`. */
export function avoidBottomRightCorner(
  frame: ViewRectangle,
  corner: Pick<ViewRectangle, 'width' | 'height'>,
  focus: PlanRectangle
): ViewRectangle {
  const beside = { ...frame, width: frame.width - corner.width };
  const above = { ...frame, height: frame.height - corner.height };
  return fitCamera(focus, beside).ptPerM > fitCamera(focus, above).ptPerM
    ? beside
    : above;
}

export function getCameraLimits(
  { widthM, heightM }: PlanSize,
  frame: ViewRectangle
): CameraLimits {
  const { ptPerM } = fitCamera({ xM: 0, yM: 0, widthM, heightM }, frame);
  return {
    planSize: { widthM, heightM },
    center: getCenter(frame),
    minPtPerM: ptPerM / 2,
    maxPtPerM: Math.min(
      Math.max(MAX_PT_PER_M, 2 * ptPerM),
      MAX_DRAWABLE_PT_PER_M
    ),
  };
}

export function panCamera(
  { x, y, ptPerM }: PlanCamera,
  change: ViewPoint,
  { center, planSize }: CameraLimits
): PlanCamera {
  'worklet';
  const minX = center.x - planSize.widthM * ptPerM;
  const minY = center.y - planSize.heightM * ptPerM;
  return {
    x: Math.max(minX, Math.min(x + change.x, center.x)),
    y: Math.max(minY, Math.min(y + change.y, center.y)),
    ptPerM,
  };
}

/** Keeps the position under `focalPoint` where it is. */
export function zoomCamera(
  camera: PlanCamera,
  factor: number,
  focalPoint: ViewPoint,
  limits: CameraLimits
): PlanCamera {
  'worklet';
  const ptPerM = Math.max(
    limits.minPtPerM,
    Math.min(camera.ptPerM * factor, limits.maxPtPerM)
  );
  const growth = ptPerM / camera.ptPerM - 1;
  const change = {
    x: (camera.x - focalPoint.x) * growth,
    y: (camera.y - focalPoint.y) * growth,
  };
  return panCamera({ ...camera, ptPerM }, change, limits);
}

// Finds a position for each label of a drawing, near its anchor and over no other.
import { bisector, range, sort } from 'd3-array';

import type { PixelPosition, PixelSize } from '../../../helpers/mercator';

/** The candidate distances between a label and its anchor, in order of preference. */
const NEAR_GAPS_PX = [7, 16, 28, 42, 60];
/** The fallback distances, used if other labels occupy every near position. */
const FAR_GAPS_PX = range(80, 500, 20);
const DIRECTION_COUNT = 12;
const MIN_SPACING_PX = 1;
/** A label this close to an obstacle covers part of its line or dot. */
const OBSTACLE_RADIUS_PX = 5;

/** `x` and `y` are its centre. */
export type Box = PixelPosition & PixelSize;

export interface LabelRequest extends PixelSize {
  anchor: PixelPosition;
  /** If true, it is left out unless it fits right beside its anchor. */
  isOptional: boolean;
}

const xBisector = bisector(({ x }: PixelPosition) => x);

/** Unit vectors, clockwise from straight up. */
const DIRECTIONS = range(DIRECTION_COUNT).map(index => {
  const angle = (2 * Math.PI * index) / DIRECTION_COUNT;
  return { x: Math.sin(angle), y: -Math.cos(angle) };
});

function listCandidates(
  { anchor, width, height }: LabelRequest,
  gapsPx: number[]
): Box[] {
  return gapsPx.flatMap(gapPx =>
    DIRECTIONS.map(({ x, y }) => ({
      x: anchor.x + x * (gapPx + width / 2),
      y: anchor.y + y * (gapPx + height / 2),
      width,
      height,
    }))
  );
}

function isInside({ x, y, width, height }: Box, frame: PixelSize): boolean {
  return (
    x >= width / 2 &&
    y >= height / 2 &&
    x <= frame.width - width / 2 &&
    y <= frame.height - height / 2
  );
}

function isOverlapping(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) <
      (first.width + second.width) / 2 + MIN_SPACING_PX &&
    Math.abs(first.y - second.y) <
      (first.height + second.height) / 2 + MIN_SPACING_PX
  );
}

/** `obstacles` must be sorted by `x`. */
function coversObstacle(
  { x, y, width, height }: Box,
  obstacles: PixelPosition[]
): boolean {
  const maxOffsetX = width / 2 + OBSTACLE_RADIUS_PX;
  return obstacles
    .slice(
      xBisector.left(obstacles, x - maxOffsetX),
      xBisector.right(obstacles, x + maxOffsetX)
    )
    .some(
      obstacle => Math.abs(obstacle.y - y) < height / 2 + OBSTACLE_RADIUS_PX
    );
}

/** Earlier requests choose first. A label that has no free position gets null. */
export function layOutLabels(
  requests: LabelRequest[],
  obstacles: PixelPosition[],
  frame: PixelSize
): (Box | null)[] {
  const sortedObstacles = sort(obstacles, ({ x }) => x);
  const occupiedBoxes: Box[] = [];
  const isUnoccupied = (box: Box): boolean =>
    isInside(box, frame) &&
    !occupiedBoxes.some(other => isOverlapping(box, other));
  const isUnobstructed = (box: Box): boolean =>
    isUnoccupied(box) && !coversObstacle(box, sortedObstacles);

  function findBox(request: LabelRequest): Box | undefined {
    if (request.isOptional) {
      return listCandidates(request, NEAR_GAPS_PX.slice(0, 1)).find(
        isUnobstructed
      );
    }
    const nearBoxes = listCandidates(request, NEAR_GAPS_PX);
    return (
      nearBoxes.find(isUnobstructed) ??
      nearBoxes.find(isUnoccupied) ??
      listCandidates(request, FAR_GAPS_PX).find(isUnoccupied)
    );
  }

  return requests.map(request => {
    const box = findBox(request);
    if (box) {
      occupiedBoxes.push(box);
    }
    return box ?? null;
  });
}

// The plan of an indoor survey. Lengths are metres from its top left corner.
import { isInRange, type ValueRange } from '@wavetrail/shared';
import { extent, least } from 'd3-array';

import { roundToDecimals } from '../helpers/rounding';

export interface PlanPosition {
  xM: number;
  yM: number;
}

export interface PlanSize {
  widthM: number;
  heightM: number;
}

/** The position is that of the top left corner. */
export type PlanRectangle = PlanPosition & PlanSize;

export interface Room extends PlanRectangle {
  name: string;
}

/** Each survey holds its own copy, so editing a room changes no other survey. */
export interface FloorPlan extends PlanSize {
  /** Every copy of a plan has the same id. */
  id: string;
  name: string;
  /** The image in ImageStorage that fills the plan, or null for a blank plan. */
  imageId: string | null;
  rooms: Room[];
}

/** A position that the app leads the user to. */
export interface PlannedPoint {
  planPosition: PlanPosition;
  /** Defaults to the next free "Spot n". */
  label?: string;
}

export const PLAN_SIDE_RANGE_M: ValueRange = { min: 0.5, max: 2000 };

/** The relative error of a scale that was set from two taps. */
const MAX_SCALE_ERROR = 0.02;

export function hasValidSize({ widthM, heightM }: PlanSize): boolean {
  return [widthM, heightM].every(sideM => isInRange(sideM, PLAN_SIDE_RANGE_M));
}

export function getPlanDistanceM(from: PlanPosition, to: PlanPosition): number {
  const offsetXM = to.xM - from.xM;
  const offsetYM = to.yM - from.yM;
  // Math.hypot is several times slower without a JIT.
  return Math.sqrt(offsetXM * offsetXM + offsetYM * offsetYM);
}

export function getPlanRectangle({ widthM, heightM }: PlanSize): PlanRectangle {
  return { xM: 0, yM: 0, widthM, heightM };
}

/** Returns the top left and the bottom right corner. */
export function getOppositeCorners({
  xM,
  yM,
  widthM,
  heightM,
}: PlanRectangle): [PlanPosition, PlanPosition] {
  return [
    { xM, yM },
    { xM: xM + widthM, yM: yM + heightM },
  ];
}

export function getBoundingRectangle(
  positions: PlanPosition[],
  paddingM: number = 0
): PlanRectangle {
  const [leftM = 0, rightM = 0] = extent(positions, ({ xM }) => xM);
  const [topM = 0, bottomM = 0] = extent(positions, ({ yM }) => yM);
  return {
    xM: leftM - paddingM,
    yM: topM - paddingM,
    widthM: rightM - leftM + 2 * paddingM,
    heightM: bottomM - topM + 2 * paddingM,
  };
}

export function containsPosition(
  rectangle: PlanRectangle,
  { xM, yM }: PlanPosition
): boolean {
  const [start, end] = getOppositeCorners(rectangle);
  return xM >= start.xM && xM <= end.xM && yM >= start.yM && yM <= end.yM;
}

export function clampToPlan(
  { widthM, heightM }: PlanSize,
  { xM, yM }: PlanPosition
): PlanPosition {
  return {
    xM: Math.max(0, Math.min(xM, widthM)),
    yM: Math.max(0, Math.min(yM, heightM)),
  };
}

/** Returns the nearest position on the plan, to the centimetre. */
export function snapToPlan(
  size: PlanSize,
  { xM, yM }: PlanPosition
): PlanPosition {
  return clampToPlan(size, {
    xM: roundToDecimals(xM, 2),
    yM: roundToDecimals(yM, 2),
  });
}

/** Of overlapping rooms, the smallest holds the position. */
export function findRoom<R extends Room>(
  rooms: R[],
  position: PlanPosition
): R | null {
  const candidates = rooms.filter(room => containsPosition(room, position));
  return least(candidates, room => room.widthM * room.heightM) ?? null;
}

/** Returns the item nearest to `position`, unless it is beyond `maxDistanceM`. */
export function findNearestWithin<
  Item extends { planPosition: PlanPosition | null },
>(items: Item[], position: PlanPosition, maxDistanceM: number): Item | null {
  const getDistanceM = ({ planPosition }: Item): number =>
    planPosition ? getPlanDistanceM(position, planPosition) : Infinity;
  const nearest = least(items, getDistanceM);
  return nearest && getDistanceM(nearest) <= maxDistanceM ? nearest : null;
}

/**
 * True if positions on the two plans can be compared: also for a room that was
 * typed twice, or an image that was scaled twice.
 */
export function isSamePlan(first: FloorPlan, second: FloorPlan): boolean {
  const hasSameSize = [
    first.widthM / second.widthM,
    first.heightM / second.heightM,
  ].every(ratio => Math.abs(Math.log(ratio)) <= MAX_SCALE_ERROR);
  return first.id === second.id || (first.name === second.name && hasSameSize);
}

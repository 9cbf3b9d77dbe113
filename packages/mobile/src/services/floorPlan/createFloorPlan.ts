// The sources of a floor plan: an image, a room's size and earlier surveys.
import type { SignalType } from '@wavetrail/shared';
import { groups } from 'd3-array';
import { v4 as createUuid } from 'uuid';

import { roundToDecimals } from '../../helpers/rounding';
import { sanitizeText } from '../../helpers/sanitizeText';
import {
  getPlanRectangle,
  type FloorPlan,
  type PlanSize,
} from '../../models/floorPlan';
import { MAX_LABEL_LENGTH, type Survey } from '../../models/survey';
import type { RoomTarget } from '../../models/target';
import { findRoomTarget } from '../../signals/evaluation/surveyTargets';
import type { PickedPlanImage } from './planImages';

export const DEFAULT_PLAN_NAME = 'Floor plan';
const UNSCALED_WIDTH_M = 30;

export interface EarlierPlan {
  floorPlan: FloorPlan;
  /** The latest survey on it. */
  survey: Survey;
}

/** Its size is arbitrary, but in the image's proportions. See scalePlan. */
export function createUnscaledPlan({
  imageId,
  fileName,
  widthPx,
  heightPx,
}: PickedPlanImage): FloorPlan {
  const name = sanitizeText(fileName.replace(/\.\w+$/, ''), MAX_LABEL_LENGTH);
  return {
    id: createUuid(),
    name: name || DEFAULT_PLAN_NAME,
    widthM: UNSCALED_WIDTH_M,
    heightM: (UNSCALED_WIDTH_M * heightPx) / widthPx,
    imageId,
    rooms: [],
  };
}

/** `floorPlan` must have no rooms. */
export function scalePlan(floorPlan: FloorPlan, factor: number): FloorPlan {
  return {
    ...floorPlan,
    widthM: roundToDecimals(floorPlan.widthM * factor, 2),
    heightM: roundToDecimals(floorPlan.heightM * factor, 2),
  };
}

/** Returns a blank plan that one room fills. */
export function createRoomPlan(name: string, size: PlanSize): FloorPlan {
  return {
    ...size,
    id: createUuid(),
    name,
    imageId: null,
    rooms: [{ ...getPlanRectangle(size), name }],
  };
}

/** `surveys` is sorted newest first, and so is the result. */
export function listEarlierPlans(surveys: Survey[]): EarlierPlan[] {
  const uses = surveys.flatMap(survey =>
    survey.floorPlan ? { floorPlan: survey.floorPlan, survey } : []
  );
  // Unrelated files that state no plan have the same id, but not the same size.
  return groups(uses, ({ floorPlan: { id, widthM, heightM } }) =>
    [id, widthM, heightM].join()
  ).map(
    ([, planUses]) =>
      // A survey imported from a CSV file has the plan without its image.
      planUses.find(({ floorPlan }) => floorPlan.imageId) ?? planUses[0]
  );
}

/** Returns the room targets of the latest survey of `signalType` on `floorPlan`. */
export function findEarlierRoomTargets(
  surveys: Survey[],
  floorPlan: FloorPlan,
  signalType: SignalType
): RoomTarget[] {
  const latest = surveys.find(
    survey =>
      survey.floorPlan?.id === floorPlan.id && survey.signalType === signalType
  );
  return floorPlan.rooms.flatMap(
    ({ name }) => findRoomTarget(latest?.roomTargets ?? [], name) ?? []
  );
}

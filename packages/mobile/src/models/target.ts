// What a survey's route or one of its rooms must reach.

/** A limit that `requiredShare` of a route or of a room's points must keep. */
export interface LevelTarget {
  kind: 'minimum' | 'maximum';
  label: string;
  /** In the unit of the signal type's primary metric. */
  level: number;
  /** If true, a cellular sample on 2G or 3G fails at any level. */
  isLteRequired: boolean;
  /** From 0 to 1. */
  requiredShare: number;
}

/** A null limit is not checked. */
export interface LightTarget {
  kind: 'lighting';
  label: string;
  meanLux: number;
  minLux: number | null;
  minUniformity: number | null;
}

export type Target = LevelTarget | LightTarget;

export interface RoomTarget {
  /** Null stands for the point measurements that have no room. */
  roomName: string | null;
  target: Target | null;
}

export interface SurveyTargets {
  /** Null if there is none, which only Bluetooth and sound allow. */
  routeTarget: Target | null;
  /** Only the rooms with a target of their own. Read it with getRoomTarget. */
  roomTargets: RoomTarget[];
}

export const CUSTOM_TARGET_LABEL = 'Custom target';
export const DEFAULT_REQUIRED_SHARE = 0.95;
/** With more than this share not measured, no target counts as met. */
export const MAX_UNMEASURED_SHARE = 0.1;

export function createMinimumTarget(
  label: string,
  level: number,
  isLteRequired: boolean = false
): LevelTarget {
  return {
    kind: 'minimum',
    label,
    level,
    isLteRequired,
    requiredShare: DEFAULT_REQUIRED_SHARE,
  };
}

export function isSameTarget(
  first: Target | null,
  second: Target | null
): boolean {
  if (!first || !second) {
    return first === second;
  }
  const keys = Object.keys(first) as (keyof Target)[];
  return keys.every(key => first[key] === second[key]);
}

// Finds the point measurements that several series took at the same location.
import { cross, group, groups, least, min } from 'd3-array';

import { flatMapInTasks } from '../../helpers/eventLoop';
import { getDistanceM } from '../../helpers/geometry';
import { getPlanDistanceM, type PlanPosition } from '../../models/floorPlan';
import type { PointMeasurement } from '../../models/survey';

/** Covers the error of tapping the same position on a plan a second time. */
const MATCH_RADIUS_M = 1;
/** Allows for two poor fixes, and tells buildings with equal room names apart. */
const MAX_FIX_DISTANCE_M = 150;
const NEIGHBOR_OFFSETS = cross([-1, 0, 1], [-1, 0, 1]);
const DEFAULT_LABEL_PATTERN = /^Spot \d+$/;

/** The measurements at one location: at least one for each series. */
export type PointMatch = PointMeasurement[][];

type PositionedMeasurement = PointMeasurement & { planPosition: PlanPosition };

function isPositioned(point: PointMeasurement): point is PositionedMeasurement {
  return point.planPosition !== null;
}

function getBinKey(
  { xM, yM }: PlanPosition,
  [columnOffset, rowOffset]: number[] = [0, 0]
): string {
  const column = Math.floor(xM / MATCH_RADIUS_M) + columnOffset;
  return `${column}/${Math.floor(yM / MATCH_RADIUS_M) + rowOffset}`;
}

/** Gives each anchor its nearest points. A point belongs to at most one anchor. */
async function groupByAnchor(
  points: PositionedMeasurement[],
  anchorsByBin: Map<string, PlanPosition[]>
): Promise<Map<PlanPosition, PointMeasurement[]>> {
  const assignments = await flatMapInTasks(points, point => {
    const { planPosition } = point;
    const candidates = NEIGHBOR_OFFSETS.flatMap(
      offsets => anchorsByBin.get(getBinKey(planPosition, offsets)) ?? []
    ).map(anchor => ({
      point,
      anchor,
      distanceM: getPlanDistanceM(anchor, planPosition),
    }));
    const nearest = least(candidates, ({ distanceM }) => distanceM);
    return nearest && nearest.distanceM <= MATCH_RADIUS_M ? nearest : [];
  });
  return new Map(
    groups(assignments, ({ anchor }) => anchor).map(([anchor, members]) => {
      const minDistanceM = min(members, ({ distanceM }) => distanceM);
      const nearest = members.filter(item => item.distanceM === minDistanceM);
      return [anchor, nearest.map(({ point }) => point)];
    })
  );
}

function intersectGroups<Key>(
  groupsBySeries: Map<Key, PointMeasurement[]>[]
): PointMatch[] {
  return [...groupsBySeries[0].keys()]
    .map(key => groupsBySeries.map(pointsByKey => pointsByKey.get(key) ?? []))
    .filter(match => match.every(points => points.length > 0));
}

/** The series must share a floor plan. The first one's positions are the anchors. */
export async function matchByPlanPosition(
  pointsBySeries: PointMeasurement[][]
): Promise<PointMatch[]> {
  const positionedBySeries = pointsBySeries.map(points =>
    points.filter(isPositioned)
  );
  const anchorsByBin = group(
    positionedBySeries[0].map(({ planPosition }) => planPosition),
    anchor => getBinKey(anchor)
  );
  const groupsBySeries = [];
  for (const points of positionedBySeries) {
    groupsBySeries.push(await groupByAnchor(points, anchorsByBin));
  }
  return intersectGroups(groupsBySeries);
}

function arePositionsClose(match: PointMatch): boolean {
  const positions = match.flat().flatMap(({ position }) => position ?? []);
  return positions.every(
    position => getDistanceM(positions[0], position) <= MAX_FIX_DISTANCE_M
  );
}

/** Matches room and label. A default label alone identifies no location. */
export function matchByName(
  pointsBySeries: PointMeasurement[][]
): PointMatch[] {
  return intersectGroups(
    pointsBySeries.map(points =>
      group(
        points.filter(
          ({ roomName, label }) =>
            roomName !== null || !DEFAULT_LABEL_PATTERN.test(label)
        ),
        ({ roomName, label }) => JSON.stringify([roomName, label]).toLowerCase()
      )
    )
  ).filter(arePositionsClose);
}

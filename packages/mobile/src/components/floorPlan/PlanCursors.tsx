// The positions that are still to be measured, and crosshairs on the chosen ones.
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { PlannedPoint, PlanPosition } from '../../models/floorPlan';
import { createCirclePath } from '../../services/floorPlan/markerPaths';
import {
  toViewPoint,
  type PlanCamera,
  type ViewPoint,
} from '../../services/floorPlan/planCamera';
import { PLAN_COLORS } from '../../theme/colors';

const PLANNED_RADIUS_PT = 3.5;
const CURSOR_RADIUS_PT = 9;

interface PlanCursorsProps {
  plannedPoints: PlannedPoint[];
  /** A line joins them. */
  cursors: PlanPosition[];
  camera: PlanCamera;
}

function createCrosshairPath(point: ViewPoint): string {
  const { x, y } = point;
  return `${createCirclePath(point, CURSOR_RADIUS_PT)}M${x - 14} ${y}h9m10 0h9M${x} ${y - 14}v9m0 10v9`;
}

export function PlanCursors({
  plannedPoints,
  cursors,
  camera,
}: PlanCursorsProps): ReactElement {
  const plannedPath = plannedPoints
    .map(({ planPosition }) =>
      createCirclePath(toViewPoint(camera, planPosition), PLANNED_RADIUS_PT)
    )
    .join('');
  const points = cursors.map(cursor => toViewPoint(camera, cursor));
  const cursorPath = [
    ...points.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x} ${y}`),
    ...points.map(createCrosshairPath),
  ].join('');
  return (
    <>
      {plannedPath !== '' && (
        <Path
          d={plannedPath}
          fill={PLAN_COLORS.paper}
          stroke={PLAN_COLORS.accent}
          strokeWidth={1.5}
        />
      )}
      {cursorPath !== '' && (
        <>
          <Path
            d={cursorPath}
            fill="none"
            stroke={PLAN_COLORS.paper}
            strokeWidth={5}
            strokeLinecap="round"
          />
          <Path
            d={cursorPath}
            fill="none"
            stroke={PLAN_COLORS.accent}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
        </>
      )}
    </>
  );
}

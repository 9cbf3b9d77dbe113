// The lines of a plan: its edge, its rooms and, if it is blank, a grid.
import { range, tickStep } from 'd3-array';
import { memo, type ReactElement } from 'react';
import { G, Path, Rect, Text } from 'react-native-svg';

import {
  getPlanRectangle,
  type FloorPlan,
  type Room,
} from '../../models/floorPlan';
import { CHARACTER_WIDTH_PT } from '../../services/floorPlan/markerLayout';
import {
  toViewRectangle,
  type PlanCamera,
  type ViewRectangle,
} from '../../services/floorPlan/planCamera';
import { PLAN_COLORS } from '../../theme/colors';
import { PLAN_TEXT_PROPS } from './planText';

const MIN_GRID_STEP_PT = 28;
const NAME_INSET_PT = 5;
const NAME_BASELINE_PT = 13;

interface PlanRoomsProps {
  floorPlan: FloorPlan;
  camera: PlanCamera;
}

function createGridPath(
  { x, y, width, height }: ViewRectangle,
  ptPerM: number
): string {
  const stepPt =
    ptPerM * Math.max(1, tickStep(0, MIN_GRID_STEP_PT / ptPerM, 1));
  return [
    ...range(x, x + width, stepPt).map(left => `M${left} ${y}v${height}`),
    ...range(y, y + height, stepPt).map(top => `M${x} ${top}h${width}`),
  ].join('');
}

export const PlanRooms = memo(function PlanRooms({
  floorPlan,
  camera,
}: PlanRoomsProps): ReactElement {
  const paper = toViewRectangle(camera, getPlanRectangle(floorPlan));

  function renderRoom(room: Room): ReactElement {
    const outline = toViewRectangle(camera, room);
    const isNameVisible =
      room.name.length * CHARACTER_WIDTH_PT + NAME_INSET_PT < outline.width &&
      NAME_BASELINE_PT < outline.height;
    const nameProps = {
      ...PLAN_TEXT_PROPS,
      x: outline.x + NAME_INSET_PT,
      y: outline.y + NAME_BASELINE_PT,
    };
    return (
      <G key={room.name}>
        <Rect
          {...outline}
          fill="none"
          stroke={PLAN_COLORS.accent}
          strokeWidth={1.5}
        />
        {isNameVisible && (
          <>
            <Text
              {...nameProps}
              stroke={PLAN_COLORS.paper}
              strokeWidth={3}
              strokeLinejoin="round"
            >
              {room.name}
            </Text>
            <Text {...nameProps} fill={PLAN_COLORS.accent}>
              {room.name}
            </Text>
          </>
        )}
      </G>
    );
  }

  return (
    <>
      <Rect {...paper} fill="none" stroke={PLAN_COLORS.gridLine} />
      {floorPlan.imageId === null && (
        <Path
          d={createGridPath(paper, camera.ptPerM)}
          stroke={PLAN_COLORS.gridLine}
        />
      )}
      {floorPlan.rooms.map(renderRoom)}
    </>
  );
});

// The point measurements on a plan: a value where there is room, or else a dot.
// One that falls short has a triangle.
import { groups } from 'd3-array';
import { memo, type ReactElement } from 'react';
import { G, Path, Rect, Text } from 'react-native-svg';

import {
  DOT_RADIUS_PT,
  LABEL_HEIGHT_PT,
  layOutMarkers,
  type PositionedMarker,
  type PlanMarker,
} from '../../services/floorPlan/markerLayout';
import {
  createCirclePath,
  createTrianglePath,
} from '../../services/floorPlan/markerPaths';
import type {
  PlanCamera,
  ViewRectangle,
} from '../../services/floorPlan/planCamera';
import { PLAN_COLORS } from '../../theme/colors';
import { PLAN_TEXT_PROPS } from './planText';

const TEXT_BASELINE_OFFSET_PT = 4;
const TRIANGLE_OFFSET_PT = 13;

interface PlanMarkersProps {
  markers: PlanMarker[];
  emphasizedId?: string;
  camera: PlanCamera;
  view: ViewRectangle;
}

function renderLabel(marker: PositionedMarker): ReactElement | null {
  const { id, x, y, text, color, isFailing, labelWidthPt } = marker;
  return labelWidthPt === null ? null : (
    <G key={id} testID={isFailing ? 'failingPlanLabel' : 'planLabel'}>
      <Rect
        x={x - labelWidthPt / 2}
        y={y - LABEL_HEIGHT_PT / 2}
        width={labelWidthPt}
        height={LABEL_HEIGHT_PT}
        rx={LABEL_HEIGHT_PT / 2}
        fill={PLAN_COLORS.paper}
        stroke={isFailing ? PLAN_COLORS.failure : color}
        strokeWidth={1.5}
      />
      <Text
        {...PLAN_TEXT_PROPS}
        x={x}
        y={y + TEXT_BASELINE_OFFSET_PT}
        textAnchor="middle"
        fill={isFailing ? PLAN_COLORS.failure : PLAN_COLORS.ink}
      >
        {text}
      </Text>
      {isFailing && (
        <Path
          d={createTrianglePath({ x, y: y - TRIANGLE_OFFSET_PT })}
          fill={PLAN_COLORS.failure}
          stroke={PLAN_COLORS.paper}
        />
      )}
    </G>
  );
}

function createDotPath(marker: PositionedMarker): string {
  return marker.isFailing
    ? createTrianglePath(marker)
    : createCirclePath(marker, DOT_RADIUS_PT);
}

export const PlanMarkers = memo(function PlanMarkers({
  markers,
  emphasizedId,
  camera,
  view,
}: PlanMarkersProps): ReactElement {
  const positioned = layOutMarkers(markers, camera, view, emphasizedId);
  // Each SVG element is a native view, so the dots of a colour share one.
  const dotsByColor = groups(
    positioned.filter(marker => marker.labelWidthPt === null),
    marker => (marker.isFailing ? PLAN_COLORS.failure : marker.color)
  );
  return (
    <>
      {dotsByColor.map(([color, dots]) => (
        <Path
          key={color}
          d={dots.map(createDotPath).join('')}
          fill={color}
          stroke={PLAN_COLORS.paper}
          strokeWidth={1.25}
        />
      ))}
      {positioned.map(renderLabel)}
    </>
  );
});

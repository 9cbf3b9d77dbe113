// Places the markers of a plan in its view, and labels those that overlap no other.
import type { Metric } from '@wavetrail/shared';
import { sort } from 'd3-array';

import { MISSING_VALUE } from '../../helpers/formatNumber';
import type { RoomEvaluation } from '../../models/evaluation';
import type { PlanPosition } from '../../models/floorPlan';
import { isIlluminance, type UnitFormatter } from '../../signals/unitFormatter';
import type { RatedValue } from '../../signals/valueClasses';
import {
  containsViewPoint,
  toViewPoint,
  type PlanCamera,
  type ViewPoint,
  type ViewRectangle,
} from './planCamera';
import type { PlanPoint } from './planPoints';

export const LABEL_HEIGHT_PT = 18;
export const DOT_RADIUS_PT = 4.5;
export const CHARACTER_WIDTH_PT = 6.2;
const LABEL_PADDING_PT = 8;
/** Of the markers in a square of this side, only one could be seen. */
const OVERLAP_CELL_PT = 6;
/** With more markers in view, labels would hide the plan. */
const MAX_LABELLED_MARKER_COUNT = 40;
/** From this level on, a label is abbreviated, as in "12k". */
const MIN_ABBREVIATED_LUX = 1000;

export interface PlanMarker extends PlanPosition {
  id: string;
  text: string;
  color: string;
  isFailing: boolean;
}

export interface PositionedMarker extends PlanMarker, ViewPoint {
  /** Null for a marker that is drawn as a dot. */
  labelWidthPt: number | null;
}

export function formatMarkerText(
  { value, readingStatus, hasNoSignal, isAboveRange }: RatedValue,
  metric: Metric,
  { formatValue, formatTick }: UnitFormatter
): string {
  if (isAboveRange) {
    return 'Max';
  }
  if (value === null) {
    return hasNoSignal ? '×' : MISSING_VALUE;
  }
  const text =
    isIlluminance(metric) && value < MIN_ABBREVIATED_LUX
      ? formatValue(metric, value)
      : formatTick(metric, value);
  return readingStatus === 'saturated' ? `≥${text}` : text;
}

export function getFailingIds(rooms: RoomEvaluation[]): Set<string> {
  return new Set(rooms.flatMap(room => room.failingPointMeasurementIds));
}

export function listPlanMarkers(
  points: PlanPoint[],
  rooms: RoomEvaluation[],
  metric: Metric,
  formatter: UnitFormatter
): PlanMarker[] {
  const failingIds = getFailingIds(rooms);
  return points.map(
    ({ xM, yM, pointMeasurement: { id }, ratedValue, valueClass }) => ({
      id,
      xM,
      yM,
      text: formatMarkerText(ratedValue, metric, formatter),
      color: valueClass.color,
      isFailing: failingIds.has(id),
    })
  );
}

function getHalfSizePt({ labelWidthPt }: PositionedMarker): ViewPoint {
  return labelWidthPt === null
    ? { x: DOT_RADIUS_PT, y: DOT_RADIUS_PT }
    : { x: labelWidthPt / 2, y: LABEL_HEIGHT_PT / 2 };
}

function isOverlapping(
  first: PositionedMarker,
  second: PositionedMarker
): boolean {
  const [firstSize, secondSize] = [first, second].map(getHalfSizePt);
  return (
    Math.abs(first.x - second.x) < firstSize.x + secondSize.x &&
    Math.abs(first.y - second.y) < firstSize.y + secondSize.y
  );
}

/**
 * Returns the markers inside `view`, labelled ones last. The marker with
 * `latestId` always has its label.
 */
export function layOutMarkers(
  markers: PlanMarker[],
  camera: PlanCamera,
  view: ViewRectangle,
  latestId?: string
): PositionedMarker[] {
  const markersByCell = new Map<string, PositionedMarker>();
  const ascendingPriority = sort(
    markers,
    marker => marker.id === latestId,
    marker => marker.isFailing
  );
  for (const marker of ascendingPriority) {
    const { x, y } = toViewPoint(camera, marker);
    if (containsViewPoint(view, { x, y })) {
      const cell = [x, y].map(pt => Math.round(pt / OVERLAP_CELL_PT)).join();
      markersByCell.set(cell, { ...marker, x, y, labelWidthPt: null });
    }
  }
  const positioned = [...markersByCell.values()].reverse();
  for (const marker of positioned) {
    const labelWidthPt = Math.max(
      LABEL_HEIGHT_PT,
      marker.text.length * CHARACTER_WIDTH_PT + LABEL_PADDING_PT
    );
    const label = { ...marker, labelWidthPt };
    const isLabelClear =
      positioned.length <= MAX_LABELLED_MARKER_COUNT &&
      positioned.every(
        other => other === marker || !isOverlapping(label, other)
      );
    if (isLabelClear || marker.id === latestId) {
      marker.labelWidthPt = labelWidthPt;
    }
  }
  return sort(positioned, marker => marker.labelWidthPt !== null);
}

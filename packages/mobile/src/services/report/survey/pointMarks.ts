// Draws point measurements on a map or plan: a dot, its value, and a number if
// it falls short.
import { difference, sort } from 'd3-array';

import type { PixelPosition } from '../../../helpers/mercator';
import { getPrimaryMetricOfSurvey } from '../../../models/survey';
import type { ValueClass } from '../../../signals/valueClasses';
import { formatMarkerText } from '../../floorPlan/markerLayout';
import { svg, type Markup } from '../document/markup';
import { PRINT_COLORS } from '../document/stylesheet';
import {
  createPointBadge,
  MAX_VALUE_LABEL_COUNT,
  renderBadge,
  type DrawingLabel,
} from '../drawings/labels';
import { renderSymbol, type LegendEntry } from '../drawings/legend';
import {
  listNumberedPoints,
  type ReportPoint,
  type SimReport,
} from './SimReport';

const MAX_DOT_COUNT = 1000;

export interface PointMarks {
  positions: PixelPosition[];
  dots: Markup[];
  labels: DrawingLabel[];
  legendEntries: (LegendEntry | false)[];
}

export function drawDot(
  { x, y }: PixelPosition,
  color: string,
  radiusPx: number = 3.5
): Markup {
  return svg`<circle cx="${x}" cy="${y}" r="${radiusPx}" fill="${color}" stroke="${PRINT_COLORS.text}"/>`;
}

function createDotEntry({
  color,
  label,
}: Pick<ValueClass, 'color' | 'label'>): LegendEntry {
  return { symbol: renderSymbol(drawDot({ x: 5, y: 7 }, color), 10), label };
}

/** `getPosition` returns null for a point that the drawing does not show. */
export function createPointMarks(
  report: SimReport,
  getPosition: (point: ReportPoint) => PixelPosition | null
): PointMarks {
  const { survey, points, pointScale, formatter } = report;
  const metric = getPrimaryMetricOfSurvey(survey);
  const numberedPoints = new Set(listNumberedPoints(report));
  const marks = sort(points, point => !numberedPoints.has(point))
    .flatMap(point => {
      const anchor = getPosition(point);
      return anchor ? { point, anchor } : [];
    })
    .slice(0, MAX_DOT_COUNT);
  const hasValues = marks.length <= MAX_VALUE_LABEL_COUNT;
  const labels = marks
    .filter(({ point }) => hasValues || numberedPoints.has(point))
    .map(({ point, anchor }) => ({
      anchor,
      isOptional: !numberedPoints.has(point),
      badge: numberedPoints.has(point)
        ? createPointBadge(point.markerNumber)
        : undefined,
      text: hasValues
        ? formatMarkerText(point.ratedValue, metric, formatter)
        : undefined,
    }));
  const firstBadge = labels.at(0)?.badge;
  return {
    positions: marks.map(({ anchor }) => anchor),
    dots: marks
      .map(({ point, anchor }) =>
        drawDot(anchor, point.valueClass.color, hasValues ? undefined : 2)
      )
      .reverse(),
    labels,
    legendEntries: [
      marks.length > 0 &&
        createDotEntry({
          color: PRINT_COLORS.paper,
          label: hasValues ? 'Spot, with its value' : 'Spot',
        }),
      ...Array.from(
        difference(
          marks.map(({ point }) => point.valueClass),
          pointScale.classes
        ),
        createDotEntry
      ),
      firstBadge !== undefined && {
        symbol: renderBadge(firstBadge),
        label: 'Spot that falls short',
      },
    ],
  };
}

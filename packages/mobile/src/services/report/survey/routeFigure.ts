// The map of an outdoor survey: its route, failing path segments and points.
import type { Coordinate } from '@wavetrail/shared';
import { groups, sort } from 'd3-array';

import { flatMapInTasks, yieldToEventLoop } from '../../../helpers/eventLoop';
import { joinSentences } from '../../../helpers/formatText';
import {
  createProjection,
  type PixelPosition,
} from '../../../helpers/mercator';
import type { PathSegment } from '../../../models/evaluation';
import type { SurveyPoint } from '../../../models/series';
import { NO_VALUE_CLASS, type ValueClass } from '../../../signals/valueClasses';
import { findPointIndex } from '../../analysis/replay';
import type { Content, Markup } from '../document/markup';
import { renderFigure } from '../drawings/drawing';
import {
  createListBadge,
  drawLabels,
  renderBadge,
  type DrawingLabel,
} from '../drawings/labels';
import {
  describeQuantity,
  renderScaleLegend,
  renderSymbolLegend,
  type LegendEntry,
} from '../drawings/legend';
import { createMapDrawing, type BaseMap } from '../drawings/mapDrawing';
import {
  createLinePath,
  drawCasing,
  drawClassLine,
  drawOutline,
  renderLineSymbol,
  renderOutlineSymbol,
} from '../drawings/routeLines';
import { createPointMarks, drawDot } from './pointMarks';
import { listNumberedSegments, type SimReport } from './SimReport';

/** Closer vertices make no visible difference. */
const MIN_VERTEX_SPACING_PX = 1;
const OBSTACLE_SPACING_PX = 6;
const END_RADIUS_PX = 5;

function getPixelDistance(from: PixelPosition, to: PixelPosition): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Keeps both ends, and each position `spacingPx` or more from the last one kept. */
function simplifyLine(
  positions: PixelPosition[],
  spacingPx: number
): PixelPosition[] {
  let previous = positions[0];
  return positions.filter((position, index) => {
    const isKept =
      index === 0 ||
      index === positions.length - 1 ||
      getPixelDistance(previous, position) >= spacingPx;
    previous = isKept ? position : previous;
    return isKept;
  });
}

/** A reading stands for the step that leads to it, so the line starts one earlier. */
function listSegmentPoints(
  points: SurveyPoint[],
  { startTimeMs, endTimeMs }: PathSegment
): SurveyPoint[] {
  const firstIndex = findPointIndex(points, startTimeMs);
  const startIndex = points[firstIndex].isAfterGap
    ? firstIndex
    : Math.max(0, firstIndex - 1);
  return points.slice(startIndex, findPointIndex(points, endTimeMs) + 1);
}

/** A round trip, or a survey at one position, has a single mark. */
function listRouteEnds(
  runs: { valueClass: ValueClass; positions: PixelPosition[] }[],
  hasMoved: boolean
): (DrawingLabel & { color: string })[] {
  if (runs.length === 0) {
    return [];
  }
  const [firstRun, lastRun] = [runs[0], runs[runs.length - 1]];
  const start = {
    anchor: firstRun.positions[0],
    color: firstRun.valueClass.color,
    text: 'Start',
  };
  const end = {
    anchor: lastRun.positions[lastRun.positions.length - 1],
    color: lastRun.valueClass.color,
    text: 'End',
  };
  return getPixelDistance(start.anchor, end.anchor) < 2 * END_RADIUS_PX
    ? [{ ...start, text: hasMoved ? 'Start and end' : 'Measured here' }]
    : [start, end];
}

function renderRouteLegend(
  { analysis, evaluation, pathSections, formatter }: SimReport,
  pointEntries: (LegendEntry | false)[]
): Content {
  const { metric, scale, pathColoring } = analysis;
  const drawnClasses = new Set(pathSections.flat().map(run => run.valueClass));
  const lineEntries = [...pathColoring.legendClasses, NO_VALUE_CLASS]
    .filter(valueClass => drawnClasses.has(valueClass))
    .map(valueClass => ({
      symbol: renderLineSymbol(valueClass, scale),
      label: valueClass === NO_VALUE_CLASS ? 'Not measured' : valueClass.label,
    }));
  const hasFailure = evaluation.failing.totalCount > 0;
  return [
    renderScaleLegend(
      scale,
      metric,
      formatter,
      pathSections.length > 0
        ? valueClass => renderLineSymbol(valueClass, scale)
        : undefined
    ),
    renderSymbolLegend([
      ...lineEntries,
      hasFailure && { symbol: renderOutlineSymbol(), label: 'Falls short' },
      hasFailure && {
        symbol: renderBadge(createListBadge(0)),
        label: 'Listed stretch',
      },
      ...pointEntries,
    ]),
  ];
}

export async function renderRouteFigure(
  report: SimReport,
  baseMap: BaseMap
): Promise<Markup> {
  const { analysis, evaluation, pathSections, formatter } = report;
  const { metric, scale, displayPoints } = analysis;
  const project = createProjection(baseMap.extent);
  const projectLine = (coordinates: Coordinate[]): PixelPosition[] =>
    simplifyLine(coordinates.map(project), MIN_VERTEX_SPACING_PX);

  const runs = await flatMapInTasks(pathSections.flat(), run => ({
    ...run,
    positions: projectLine(run.coordinates),
  }));
  await yieldToEventLoop();
  // Where the route crosses itself, the worst class lies on top.
  const classPaths = groups(
    sort(runs, run => run.priority),
    run => run.valueClass
  ).map(([valueClass, members]) => ({
    valueClass,
    path: createLinePath(members.map(run => run.positions)),
  }));
  await yieldToEventLoop();
  const failingLines = evaluation.failing.segments.map(segment =>
    projectLine(listSegmentPoints(displayPoints, segment))
  );
  const segmentLabels = listNumberedSegments(report).map((_, index) => ({
    anchor: failingLines[index][Math.floor(failingLines[index].length / 2)],
    badge: createListBadge(index),
  }));
  const marks = createPointMarks(
    report,
    ({ position }) => position && project(position)
  );
  const obstacles = simplifyLine(
    runs.flatMap(run => run.positions),
    OBSTACLE_SPACING_PX
  );
  const hasMoved = analysis.distanceM > 0;
  const ends = listRouteEnds(runs, hasMoved);

  await yieldToEventLoop();
  const drawing = createMapDrawing(baseMap, [
    drawOutline(createLinePath(failingLines)),
    classPaths.map(({ valueClass, path }) =>
      drawCasing(path, valueClass, scale)
    ),
    classPaths.map(({ valueClass, path }) =>
      drawClassLine(path, valueClass, scale)
    ),
    drawLabels(
      [...segmentLabels, ...ends, ...marks.labels],
      [...marks.positions, ...obstacles],
      baseMap.extent
    ),
    ends.map(({ anchor, color }) => drawDot(anchor, color, END_RADIUS_PX)),
    marks.dots,
  ]);
  const caption = joinSentences(
    `${describeQuantity(metric, formatter)}.`,
    hasMoved &&
      `The line is wider where the level is ${scale.isLowWorse ? 'lower' : 'higher'}.`
  );
  return renderFigure(
    drawing,
    renderRouteLegend(report, marks.legendEntries),
    caption,
    formatter
  );
}

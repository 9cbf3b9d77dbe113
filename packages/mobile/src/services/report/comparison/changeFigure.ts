// The map or plan of the difference between two series. Each location has a
// triangle that points up or down, so that the figure needs no colour.
import { GEOHASH_ZOOM_LEVEL, getGridCellBounds } from '@wavetrail/shared';
import { groups, sort } from 'd3-array';

import { yieldToEventLoop } from '../../../helpers/eventLoop';
import { getCorners } from '../../../helpers/geometry';
import {
  createProjection,
  type PixelPosition,
} from '../../../helpers/mercator';
import type {
  ComparisonRules,
  LocationChange,
  PairComparison,
} from '../../../models/comparison';
import {
  formatShortDifference,
  getChangeClassIndex,
  listChangeClasses,
  LOCATION_NOUNS,
} from '../../../signals/comparison/changeLabels';
import { isIlluminance } from '../../../signals/unitFormatter';
import { createDifferenceHeatmap } from '../../comparison/differenceMap';
import { toViewPoint } from '../../floorPlan/planCamera';
import { joinSentences } from '../document/layout';
import { svg, type Content, type Markup } from '../document/markup';
import { PRINT_COLORS } from '../document/stylesheet';
import { renderFigure } from '../drawings/drawing';
import type { Box } from '../drawings/labelLayout';
import {
  BADGE_HEIGHT_PX,
  createListBadge,
  drawBadge,
  drawLabels,
  MAX_VALUE_LABEL_COUNT,
  renderBadge,
  type DrawingLabel,
} from '../drawings/labels';
import { renderSymbol, renderSymbolLegend } from '../drawings/legend';
import { createMapDrawing } from '../drawings/mapDrawing';
import {
  createPlanDrawing,
  drawHeatmap,
  type PlanLayout,
} from '../drawings/planDrawing';
import {
  describePairing,
  listNumberedChanges,
  type ComparisonReport,
} from './ComparisonReport';

const MIN_SYMBOL_RADIUS_PX = 2.5;
const MAX_SYMBOL_RADIUS_PX = 6;
const SYMBOL_RADIUS_RATIO = 0.3;
const HEAT_CELL_OPACITY = 0.45;
/** The index of "about the same" in the result of listChangeClasses. */
const NEUTRAL_CLASS_INDEX = 2;

/** The size is that of a heat cell, or 0 for a point measurement. */
type ChangeMark = Box & { location: LocationChange };
type ChangeLabel = DrawingLabel & { anchor: ChangeMark };

function listMarks(
  { baseMap, planLayout }: ComparisonReport,
  { locations }: PairComparison
): ChangeMark[] {
  const project = baseMap && createProjection(baseMap.extent);
  return locations.flatMap(location => {
    const { gridCell, planPosition } = location;
    if (planLayout && planPosition) {
      return {
        ...toViewPoint(planLayout.camera, planPosition),
        width: 0,
        height: 0,
        location,
      };
    }
    if (!project || !gridCell) {
      return [];
    }
    const [southWest, northEast] = getCorners(
      getGridCellBounds(gridCell, GEOHASH_ZOOM_LEVEL)
    ).map(project);
    const [width, height] = [
      northEast.x - southWest.x,
      southWest.y - northEast.y,
    ];
    return {
      x: southWest.x + width / 2,
      y: northEast.y + height / 2,
      width,
      height,
      location,
    };
  });
}

function createRectanglePath({ x, y, width, height }: Box): Markup {
  return svg`M${x - width / 2} ${y - height / 2}h${width}v${height}h${-width}Z`;
}

function createSymbolPath(
  { x, y }: PixelPosition,
  radius: number,
  classIndex: number
): Markup {
  const direction = Math.sign(classIndex - NEUTRAL_CLASS_INDEX);
  return direction === 0
    ? createRectanglePath({ x, y, width: 1.6 * radius, height: 0.6 * radius })
    : svg`M${x} ${y + direction * radius}l${radius} ${-1.8 * direction * radius}h${-2 * radius}Z`;
}

function drawSymbols(path: Content, color: string): Markup {
  return svg`<path d="${path}" fill="${color}" stroke="${PRINT_COLORS.text}" stroke-width="0.5"/>`;
}

function getSymbolRadiusPx({ width }: ChangeMark): number {
  return width === 0
    ? MAX_SYMBOL_RADIUS_PX
    : Math.max(
        MIN_SYMBOL_RADIUS_PX,
        Math.min(width * SYMBOL_RADIUS_RATIO, MAX_SYMBOL_RADIUS_PX)
      );
}

function drawMarks(
  marks: ChangeMark[],
  { comparison }: ComparisonReport
): Record<'heatCells' | 'symbols', Markup[]> {
  const classes = listChangeClasses(comparison);
  const marksByClass = sort(
    groups(marks, mark => getChangeClassIndex(mark.location, comparison)),
    ([classIndex]) => classIndex
  );
  return {
    heatCells: marksByClass.map(
      ([
        classIndex,
        members,
      ]) => svg`<path d="${members.map(createRectanglePath)}"
        fill="${classes[classIndex].color}" fill-opacity="${HEAT_CELL_OPACITY}"
        stroke="${PRINT_COLORS.paper}" stroke-width="0.5"/>`
    ),
    symbols: marksByClass.map(([classIndex, members]) =>
      drawSymbols(
        members.map(mark =>
          createSymbolPath(mark, getSymbolRadiusPx(mark), classIndex)
        ),
        classes[classIndex].color
      )
    ),
  };
}

function listLabels(
  marks: ChangeMark[],
  pair: PairComparison,
  { comparison, planLayout }: ComparisonReport
): ChangeLabel[] {
  const numberedChanges = listNumberedChanges(pair);
  const hasValues =
    planLayout !== null && marks.length <= MAX_VALUE_LABEL_COUNT;
  return marks
    .map(mark => {
      const { difference } = mark.location;
      const index = numberedChanges.indexOf(mark.location);
      return {
        anchor: mark,
        isOptional: index < 0,
        badge: index < 0 ? undefined : createListBadge(index),
        text:
          hasValues && difference !== null
            ? formatShortDifference(difference, comparison.metric)
            : undefined,
      };
    })
    .filter(({ badge, text }) => badge ?? text);
}

/** Outside its own heat cell, a badge would seem to belong to the next one. */
function drawCornerBadges(labels: ChangeLabel[]): Content {
  return labels.map(
    ({ badge, anchor: { x, y, width, height } }) =>
      badge &&
      drawBadge(badge, {
        x: x - (width - BADGE_HEIGHT_PX) / 2,
        y: y - (height - BADGE_HEIGHT_PX) / 2,
      })
  );
}

async function drawPlanShading(
  { floorPlan, camera }: PlanLayout,
  { locations, candidateIndex }: PairComparison,
  rules: ComparisonRules
): Promise<Content> {
  const heatmap = await createDifferenceHeatmap(floorPlan, locations, rules);
  return heatmap && drawHeatmap(heatmap, camera, `series-${candidateIndex}`);
}

/** Resolves to null if the locations have no positions. */
export async function renderChangeFigure(
  report: ComparisonReport,
  pair: PairComparison
): Promise<Markup | null> {
  const { comparison, baseMap, planLayout, formatter } = report;
  const frame = planLayout ?? baseMap?.extent;
  if (!frame) {
    return null;
  }
  const marks = listMarks(report, pair);
  const labels = listLabels(marks, pair, report);
  await yieldToEventLoop();
  const { heatCells, symbols } = drawMarks(marks, report);
  await yieldToEventLoop();
  const overlays = [
    heatCells,
    symbols,
    marks.every(mark => mark.width >= BADGE_HEIGHT_PX)
      ? drawCornerBadges(labels)
      : drawLabels(labels, marks, frame),
  ];
  const drawing = planLayout
    ? createPlanDrawing(
        planLayout,
        await drawPlanShading(planLayout, pair, comparison),
        overlays
      )
    : baseMap && createMapDrawing(baseMap, overlays);
  const legend = renderSymbolLegend([
    ...listChangeClasses(comparison).map(({ label, color }, classIndex) => ({
      label,
      symbol: renderSymbol(
        drawSymbols(
          createSymbolPath({ x: 7, y: 7 }, MAX_SYMBOL_RADIUS_PX, classIndex),
          color
        ),
        14
      ),
    })),
    labels.some(label => label.badge) && {
      symbol: renderBadge(createListBadge(0)),
      label: `Listed ${LOCATION_NOUNS[comparison.basis]}`,
    },
  ]);
  const caption = joinSentences(
    `${describePairing(report, pair)}, wherever both were measured.`,
    labels.some(label => label.text) &&
      !isIlluminance(comparison.metric) &&
      'Differences are in dB.',
    planLayout && 'The shading between the spots is an estimate.'
  );
  return drawing && renderFigure(drawing, legend, caption, formatter);
}

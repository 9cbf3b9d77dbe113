// The map or plan of the difference between two series. Each location has a
// triangle that points up or down, so that the figure needs no colour.
import { yieldToEventLoop } from '../../../helpers/eventLoop';
import { joinSentences } from '../../../helpers/formatText';
import type {
  ComparisonRules,
  PairComparison,
} from '../../../models/comparison';
import {
  formatShortDifference,
  listChangeClasses,
  LOCATION_NOUNS,
} from '../../../signals/comparison/changeLabels';
import { isIlluminance } from '../../../signals/unitFormatter';
import { createDifferenceHeatmap } from '../../comparison/differencePlan';
import type { Content, Markup } from '../document/markup';
import { renderFigure } from '../drawings/drawing';
import {
  BADGE_HEIGHT_PX,
  createListBadge,
  drawBadge,
  drawLabels,
  MAX_VALUE_LABEL_COUNT,
  renderBadge,
  type DrawingLabel,
} from '../drawings/labels';
import { renderSymbolLegend } from '../drawings/legend';
import { createMapDrawing } from '../drawings/mapDrawing';
import {
  createPlanDrawing,
  drawHeatmap,
  type PlanLayout,
} from '../drawings/planDrawing';
import {
  drawMarks,
  listMarks,
  renderClassSymbol,
  type ChangeMark,
} from './changeMarks';
import {
  describePairing,
  listNumberedChanges,
  type ComparisonReport,
} from './ComparisonReport';

type ChangeLabel = DrawingLabel & { anchor: ChangeMark };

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
      symbol: renderClassSymbol(classIndex, color),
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

// The floor plan of an indoor survey, with its heatmap and points.
import { joinSentences } from '../../../helpers/formatText';
import { getPrimaryMetricOfSurvey } from '../../../models/survey';
import { toViewPoint } from '../../floorPlan/planCamera';
import type { Markup } from '../document/markup';
import { renderFigure } from '../drawings/drawing';
import { drawLabels } from '../drawings/labels';
import {
  describeQuantity,
  renderScaleLegend,
  renderSwatch,
  renderSymbolLegend,
} from '../drawings/legend';
import {
  BAND_OPACITY,
  createPlanDrawing,
  drawHeatmap,
  type PlanLayout,
} from '../drawings/planDrawing';
import { createPointMarks } from './pointMarks';
import type { SimReport } from './SimReport';

export function renderPlanFigure(
  report: SimReport,
  layout: PlanLayout
): Markup {
  const { survey, evaluation, planHeatmap, pointScale, formatter } = report;
  const metric = getPrimaryMetricOfSurvey(survey);
  const marks = createPointMarks(
    report,
    ({ planPosition }) =>
      planPosition && toViewPoint(layout.camera, planPosition)
  );
  const shading =
    planHeatmap &&
    drawHeatmap(planHeatmap, layout.camera, `sim-${evaluation.simSlot}`);
  return renderFigure(
    createPlanDrawing(layout, shading, [
      drawLabels(marks.labels, marks.positions, layout),
      marks.dots,
    ]),
    [
      renderScaleLegend(pointScale, metric, formatter, valueClass =>
        renderSwatch(valueClass, BAND_OPACITY)
      ),
      renderSymbolLegend(marks.legendEntries),
    ],
    joinSentences(
      `${describeQuantity(metric, formatter)}.`,
      'The shading between the spots is an estimate, and a blank area was not measured.'
    ),
    formatter
  );
}

// The distributions of a comparison on one chart, drawn for paper.
import { formatShare } from '../../../helpers/formatNumber';
import type { SurveyComparison } from '../../../models/comparison';
import {
  listSeriesLabels,
  type SeriesLabel,
} from '../../../signals/comparison/seriesLabels';
import type { UnitFormatter } from '../../../signals/unitFormatter';
import { buildDistributionGeometry } from '../../comparison/distributionGeometry';
import { svg, type Content, type Markup } from '../document/markup';
import { CONTENT_WIDTH_PX, PRINT_COLORS } from '../document/stylesheet';
import {
  renderSymbol,
  renderSymbolLegend,
  SYMBOL_LINE_PATH,
} from '../drawings/legend';

const HEIGHT_PX = 200;
const PLOT_AREA = {
  left: 36,
  right: CONTENT_WIDTH_PX - 26,
  top: 16,
  bottom: HEIGHT_PX - 20,
};

function drawSeriesLine(
  path: string,
  { color, dashArray = 'none' }: SeriesLabel
): Markup {
  return svg`<path d="${path}" fill="none" stroke="${color}" stroke-width="2.5"
    stroke-dasharray="${dashArray}" stroke-linejoin="round"/>`;
}

/** Returns null if no series has a value. */
export function renderDistributionChart(
  comparison: SurveyComparison,
  { formatTick, getUnitSymbol }: UnitFormatter
): Content {
  const geometry = buildDistributionGeometry(comparison, PLOT_AREA);
  if (!geometry) {
    return null;
  }
  const { left, right, top, bottom } = PLOT_AREA;
  const { text, secondaryText, rule } = PRINT_COLORS;
  const { metric, series } = comparison;
  const { targetX, linePaths } = geometry;
  const labels = listSeriesLabels(series);
  const shareTicks = geometry.shareTicks.map(
    ({ share, y }) => svg`<path d="M${left} ${y}H${right}" stroke="${rule}"/>
      <text x="${left - 6}" y="${y + 3.5}" text-anchor="end">${formatShare(share)}</text>`
  );
  const valueTicks = geometry.valueTicks.map(
    ({
      value,
      x,
    }) => svg`<path d="M${x} ${top}V${bottom + 4}" stroke="${rule}"/>
      <text x="${x}" y="${bottom + 16}">${formatTick(metric, value)} ${getUnitSymbol(metric)}</text>`
  );
  const targetLine =
    targetX !== null &&
    svg`<path d="M${targetX} ${top}V${bottom}" stroke="${text}"/>
      <text x="${targetX}" y="${top - 5}" fill="${text}">Target</text>`;
  return [
    svg`<svg width="${CONTENT_WIDTH_PX}" height="${HEIGHT_PX}" fill="${secondaryText}"
      text-anchor="middle">
      ${shareTicks}${valueTicks}${targetLine}
      ${linePaths.map((path, index) => drawSeriesLine(path, labels[index]))}
    </svg>`,
    renderSymbolLegend(
      labels.map(label => ({
        symbol: renderSymbol(drawSeriesLine(SYMBOL_LINE_PATH, label)),
        label: `${label.letter}: ${label.shortName}`,
      }))
    ),
  ];
}

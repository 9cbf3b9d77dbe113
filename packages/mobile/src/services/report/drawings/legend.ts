// The legend under a drawing or a chart.
import type { Metric } from '@wavetrail/shared';

import { METRIC_DISPLAYS } from '../../../signals/signalDefinitions';
import type { UnitFormatter } from '../../../signals/unitFormatter';
import type { ValueClass, ValueScale } from '../../../signals/valueClasses';
import { html, svg, type Content, type Markup } from '../document/markup';
import { PRINT_COLORS } from '../document/stylesheet';

const SYMBOL_WIDTH_PX = 28;
const SYMBOL_HEIGHT_PX = 14;
export const SYMBOL_LINE_PATH = `M0 ${SYMBOL_HEIGHT_PX / 2}H${SYMBOL_WIDTH_PX}`;

export interface LegendEntry {
  symbol: Markup;
  label: string;
}

export function renderSymbol(
  content: Content,
  widthPx: number = SYMBOL_WIDTH_PX
): Markup {
  return svg`<svg width="${widthPx}" height="${SYMBOL_HEIGHT_PX}">${content}</svg>`;
}

/** Returns a text such as "RSRP in dBm". */
export function describeQuantity(
  metric: Metric,
  { getUnitSymbol }: UnitFormatter
): string {
  return `${METRIC_DISPLAYS[metric].label} in ${getUnitSymbol(metric)}`;
}

/** Returns the range of the class at `index`, such as "−105 to −95". */
export function formatClassRange(
  breaks: number[],
  index: number,
  metric: Metric,
  { formatTick }: UnitFormatter
): string {
  const formatBreak = (breakIndex: number): string =>
    formatTick(metric, breaks[breakIndex]);
  if (index === 0) {
    return `below ${formatBreak(0)}`;
  }
  return index === breaks.length
    ? `from ${formatBreak(index - 1)}`
    : `${formatBreak(index - 1)} to ${formatBreak(index)}`;
}

export function renderSwatch(
  { color }: ValueClass,
  opacity: number = 1
): Markup {
  return renderSymbol(
    svg`<rect x="0.5" y="1.5" width="${SYMBOL_WIDTH_PX - 1}" height="10" fill="${color}"
      fill-opacity="${opacity}" stroke="${PRINT_COLORS.secondaryText}" stroke-width="0.5"/>`
  );
}

/** Gives each class of a scale a column. */
export function renderScaleLegend(
  { classes, breaks }: ValueScale,
  metric: Metric,
  formatter: UnitFormatter,
  renderClassSymbol: (valueClass: ValueClass) => Markup = renderSwatch
): Markup {
  const columns = classes.map(
    (valueClass, index) =>
      html`<div>
        ${renderClassSymbol(valueClass)}
        <small>${formatClassRange(breaks, index, metric, formatter)}</small>
        <b>${valueClass.label}</b>
      </div>`
  );
  return html`<div class="legend classes">${columns}</div>`;
}

export function renderSymbolLegend(entries: (LegendEntry | false)[]): Content {
  const items = entries
    .filter(entry => entry !== false)
    .map(
      ({ symbol, label }) => html`<div class="inline">${symbol}${label}</div>`
    );
  return items.length > 0 && html`<div class="legend symbols">${items}</div>`;
}

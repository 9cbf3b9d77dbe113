// The tables of a report.
import { formatNumber, MISSING_VALUE } from '../../../helpers/formatNumber';
import type { Statistic } from '../../../signals/statisticLabels';
import { html, svg, type Content, type Markup } from './markup';
import { PRINT_COLORS } from './stylesheet';

export const MAX_ROOM_ROW_COUNT = 60;
const BAR_WIDTH_PX = 130;

export interface Column<Row> {
  title: string;
  /** Only `text`, the default, wraps. A `number` is aligned to the right. */
  kind?: 'text' | 'label' | 'number' | 'badge';
  getCell(row: Row, index: number): Content;
}

/** Leaves out a column that is empty in every row. */
export function renderTable<Row>(
  rows: Row[],
  allColumns: Column<Row>[]
): Markup {
  const columns = allColumns
    .map(column => ({ ...column, cells: rows.map(column.getCell) }))
    .filter(({ cells }) => cells.some(Boolean));
  const titles = columns.map(
    ({ kind, title }) => html`<th class="${kind}">${title}</th>`
  );
  const renderCells = (rowIndex: number): Markup[] =>
    columns.map(
      ({ kind, cells }) =>
        html`<td class="${kind}">${cells[rowIndex] || MISSING_VALUE}</td>`
    );
  return html`<table>
    <thead>
      <tr>
        ${titles}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (_, index) =>
          html`<tr>
            ${renderCells(index)}
          </tr>`
      )}
    </tbody>
  </table>`;
}

/** Leaves out a property whose value is empty. */
export function renderPropertyTable(properties: Statistic[]): Markup {
  const rows = properties
    .filter(({ value }) => value !== '')
    .map(
      ({ label, value }) =>
        html`<tr>
          <th scope="row">${label}</th>
          <td>${value}</td>
        </tr>`
    );
  return html`<table class="properties">
    ${rows}
  </table>`;
}

/** `fraction` is from 0 to 1. */
export function renderBar(fraction: number): Markup {
  return svg`<svg width="${BAR_WIDTH_PX}" height="8">
    <rect width="${BAR_WIDTH_PX}" height="8" fill="${PRINT_COLORS.fill}"/>
    <rect width="${fraction * BAR_WIDTH_PX}" height="8" fill="${PRINT_COLORS.accent}"/>
  </svg>`;
}

/** `selection` completes "The … 20 of 57". Returns undefined if all rows fit. */
export function describeRowLimit(
  maxRowCount: number,
  totalCount: number,
  selection: string
): string | undefined {
  return totalCount > maxRowCount
    ? `The ${selection} ${formatNumber(maxRowCount)} of ${formatNumber(totalCount)} are listed.`
    : undefined;
}

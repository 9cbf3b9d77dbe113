// A histogram whose bars carry their size, name and range as text.
import { max } from 'd3-array';

import { formatShare } from '../../../helpers/formatNumber';
import { svg, type Markup } from '../document/markup';
import { CONTENT_WIDTH_PX, PRINT_COLORS } from '../document/stylesheet';

const LINE_HEIGHT_PX = 14;
const BAR_WIDTH_RATIO = 0.7;
const MAX_BAR_WIDTH_PX = 72;

export interface HistogramBar {
  size: number;
  color: string;
  label: string;
  detail?: string;
}

interface HistogramOptions {
  /** By default, a size is a share. */
  formatSize?(size: number): string;
  /** The size of a bar that is `maxHeightPx` high. */
  maxSize?: number;
  maxHeightPx?: number;
}

export function renderHistogram(
  bars: HistogramBar[],
  {
    formatSize = formatShare,
    maxSize = max(bars, bar => bar.size) || 1,
    maxHeightPx = 80,
  }: HistogramOptions = {}
): Markup {
  const { secondaryText } = PRINT_COLORS;
  const columnWidth = CONTENT_WIDTH_PX / bars.length;
  const barWidth = Math.min(columnWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH_PX);
  const baseline = LINE_HEIGHT_PX + maxHeightPx;
  const labelLineCount = bars.some(bar => bar.detail) ? 2 : 1;
  const columns = bars.map(({ size, color, label, detail }, index) => {
    const x = (index + 0.5) * columnWidth;
    const height = (size / maxSize) * maxHeightPx;
    return svg`<rect x="${x - barWidth / 2}" y="${baseline - height}" width="${barWidth}"
        height="${height}" fill="${color}" stroke="${secondaryText}" stroke-width="0.5"/>
      <text x="${x}" y="${baseline - height - 5}" font-weight="700">${formatSize(size)}</text>
      <text x="${x}" y="${baseline + LINE_HEIGHT_PX}">${label}</text>
      <text x="${x}" y="${baseline + 2 * LINE_HEIGHT_PX}" fill="${secondaryText}">${detail}</text>`;
  });
  return svg`<svg width="${CONTENT_WIDTH_PX}" text-anchor="middle"
    height="${baseline + (labelLineCount + 0.4) * LINE_HEIGHT_PX}">
    ${columns}<path d="M0 ${baseline}H${CONTENT_WIDTH_PX}" stroke="${secondaryText}"/>
  </svg>`;
}

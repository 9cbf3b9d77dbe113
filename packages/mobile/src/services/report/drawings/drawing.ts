// The frame of a map or floor plan, with its scale bar, legend and caption.
import type { PixelPosition, PixelSize } from '../../../helpers/mercator';
import type { UnitFormatter } from '../../../signals/unitFormatter';
import { html, svg, type Content, type Markup } from '../document/markup';
import { CONTENT_WIDTH_PX, PRINT_COLORS } from '../document/stylesheet';

export const MAX_DRAWING_SIZE: PixelSize = {
  width: CONTENT_WIDTH_PX,
  height: 524,
};
const SCALE_STRIP_HEIGHT_PX = 20;
const MAX_SCALE_BAR_WIDTH_PX = 150;

export interface Drawing extends PixelSize {
  content: Content;
  pixelsPerMeter: number;
  /** Printed opposite the scale bar. */
  remark?: string;
}

export function drawJpeg(
  base64: string,
  { x, y, width, height }: PixelPosition & PixelSize
): Markup {
  return svg`<image x="${x}" y="${y}" width="${width}" height="${height}"
    preserveAspectRatio="none" href="data:image/jpeg;base64,${base64}"/>`;
}

function drawScaleStrip(
  { width, height, pixelsPerMeter, remark }: Drawing,
  { getRoundDistance }: UnitFormatter
): Markup {
  const { distanceM, label } = getRoundDistance(
    MAX_SCALE_BAR_WIDTH_PX / pixelsPerMeter
  );
  const barWidth = distanceM * pixelsPerMeter;
  const baseline = height + 15;
  return svg`<path class="scale-bar" d="M1 ${baseline - 7}v6h${barWidth}v-6" fill="none"
      stroke="${PRINT_COLORS.text}" stroke-width="1.5"/>
    <text x="${barWidth + 8}" y="${baseline}">${label}</text>
    <text x="${width}" y="${baseline}" text-anchor="end"
      fill="${PRINT_COLORS.secondaryText}">${remark}</text>`;
}

/** The scale bar is part of the SVG, so it stays true if the figure shrinks. */
export function renderFigure(
  drawing: Drawing,
  legend: Content,
  caption: string,
  formatter: UnitFormatter
): Markup {
  const { width, height, content } = drawing;
  const totalHeight = height + SCALE_STRIP_HEIGHT_PX;
  const image = svg`<svg class="drawing" width="${width}" height="${totalHeight}"
    viewBox="0 0 ${width} ${totalHeight}">
    <svg width="${width}" height="${height}">${content}</svg>
    <rect x="0.5" y="0.5" width="${width - 1}" height="${height - 1}" fill="none"
      stroke="${PRINT_COLORS.rule}"/>
    ${drawScaleStrip(drawing, formatter)}
  </svg>`;
  return html`<figure>
    ${image} ${legend}
    <figcaption class="note">${caption}</figcaption>
  </figure>`;
}

// Draws a route. A worse class has a wider line and a failing path segment has an
// outline, because both ends of the colour ramp are dark in black and white.
import type { PixelPosition } from '../../../helpers/mercator';
import {
  LEGACY_ONLY_CLASS,
  NO_VALUE_CLASS,
  type ValueClass,
  type ValueScale,
} from '../../../signals/valueClasses';
import { svg, type Content, type Markup } from '../document/markup';
import { PRINT_COLORS } from '../document/stylesheet';
import { renderSymbol, SYMBOL_LINE_PATH } from './legend';

const MIN_LINE_WIDTH_PX = 2;
const MAX_LINE_WIDTH_PX = 6;
const OUTLINE_WIDTH_PX = 10.5;

function formatVertex({ x, y }: PixelPosition): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function createLinePath(lines: PixelPosition[][]): string {
  return lines.map(line => `M${line.map(formatVertex).join('L')}`).join('');
}

function drawStroke(
  path: string,
  color: string,
  widthPx: number,
  dashPattern: string = 'none'
): Markup {
  return svg`<path d="${path}" fill="none" stroke="${color}" stroke-width="${widthPx}"
    stroke-dasharray="${dashPattern}" stroke-linejoin="round"/>`;
}

function getLineWidthPx(
  valueClass: ValueClass,
  { classes, isLowWorse }: ValueScale
): number {
  const index = classes.indexOf(valueClass);
  if (index < 0) {
    return MAX_LINE_WIDTH_PX;
  }
  const fraction = index / (classes.length - 1);
  const severity = isLowWorse ? 1 - fraction : fraction;
  return MIN_LINE_WIDTH_PX + severity * (MAX_LINE_WIDTH_PX - MIN_LINE_WIDTH_PX);
}

/** A thin dark edge, which keeps a pale line visible on a pale map. */
export function drawCasing(
  path: string,
  valueClass: ValueClass,
  scale: ValueScale
): Content {
  return (
    valueClass !== NO_VALUE_CLASS &&
    drawStroke(
      path,
      PRINT_COLORS.secondaryText,
      getLineWidthPx(valueClass, scale) + 0.8
    )
  );
}

export function drawClassLine(
  path: string,
  valueClass: ValueClass,
  scale: ValueScale
): Content {
  if (valueClass === NO_VALUE_CLASS) {
    return drawStroke(path, PRINT_COLORS.secondaryText, 1.3, '3 4');
  }
  return [
    drawStroke(path, valueClass.color, getLineWidthPx(valueClass, scale)),
    valueClass === LEGACY_ONLY_CLASS &&
      drawStroke(path, PRINT_COLORS.paper, 2.2, '2 3'),
  ];
}

export function drawOutline(path: string): Content {
  return [
    drawStroke(path, PRINT_COLORS.text, OUTLINE_WIDTH_PX),
    drawStroke(path, PRINT_COLORS.paper, OUTLINE_WIDTH_PX - 2.4),
  ];
}

export function renderLineSymbol(
  valueClass: ValueClass,
  scale: ValueScale
): Markup {
  return renderSymbol([
    drawCasing(SYMBOL_LINE_PATH, valueClass, scale),
    drawClassLine(SYMBOL_LINE_PATH, valueClass, scale),
  ]);
}

export function renderOutlineSymbol(): Markup {
  return renderSymbol(drawOutline(SYMBOL_LINE_PATH));
}

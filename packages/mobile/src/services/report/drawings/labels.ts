// The numbers and values on a drawing. Its tables show the same numbered badges.
import { sort } from 'd3-array';

import type { PixelPosition, PixelSize } from '../../../helpers/mercator';
import { svg, type Content, type Markup } from '../document/markup';
import { PRINT_COLORS } from '../document/stylesheet';
import { layOutLabels, type Box } from './labelLayout';

/** With more marks than this, their values would hide a drawing. */
export const MAX_VALUE_LABEL_COUNT = 150;
export const BADGE_HEIGHT_PX = 16;
const VALUE_HEIGHT_PX = 13;
const CHARACTER_WIDTH_PX = 5.7;
const PADDING_PX = 6;

export interface Badge {
  text: string;
  shape: 'round' | 'square';
}

export interface DrawingLabel {
  anchor: PixelPosition;
  badge?: Badge;
  text?: string;
  /** If true, it has no leader line, and is left out where the drawing is crowded. */
  isOptional?: boolean;
}

/** For the row at `index` of a table of path segments or changes. */
export function createListBadge(index: number): Badge {
  return { text: String(index + 1), shape: 'round' };
}

export function createPointBadge(markerNumber: number): Badge {
  return { text: String(markerNumber), shape: 'square' };
}

export function getTextWidthPx(text: string | undefined): number {
  return text ? text.length * CHARACTER_WIDTH_PX + PADDING_PX : 0;
}

function getBadgeWidthPx(badge: Badge | undefined): number {
  return badge ? Math.max(BADGE_HEIGHT_PX, getTextWidthPx(badge.text)) : 0;
}

export function drawBadge(badge: Badge, { x, y }: PixelPosition): Markup {
  const width = getBadgeWidthPx(badge);
  return svg`<rect x="${x - width / 2}" y="${y - BADGE_HEIGHT_PX / 2}" width="${width}"
      height="${BADGE_HEIGHT_PX}" rx="${badge.shape === 'round' ? BADGE_HEIGHT_PX / 2 : 1}"
      fill="${PRINT_COLORS.text}"/>
    <text class="badge-number" x="${x}" y="${y + 3.5}" text-anchor="middle" font-weight="700"
      fill="${PRINT_COLORS.paper}">${badge.text}</text>`;
}

/** For a table or a legend. */
export function renderBadge(badge: Badge): Markup {
  const width = getBadgeWidthPx(badge);
  return svg`<svg width="${width}" height="${BADGE_HEIGHT_PX}">
    ${drawBadge(badge, { x: width / 2, y: BADGE_HEIGHT_PX / 2 })}
  </svg>`;
}

function drawLeaderLine(
  { anchor, isOptional }: DrawingLabel,
  { x, y }: Box
): Content {
  return (
    !isOptional &&
    svg`<path d="M${anchor.x} ${anchor.y}L${x} ${y}" stroke="${PRINT_COLORS.text}"/>`
  );
}

function drawLabel(
  { badge, text, isOptional }: DrawingLabel,
  { x, y, width, height }: Box
): Content {
  const left = x - width / 2;
  const badgeWidth = getBadgeWidthPx(badge);
  return [
    text &&
      svg`<rect x="${left}" y="${y - height / 2}" width="${width}" height="${height}" rx="2"
        fill="${PRINT_COLORS.paper}" stroke="${isOptional ? 'none' : PRINT_COLORS.text}"/>
      <text x="${x + badgeWidth / 2}" y="${y + 3.5}" text-anchor="middle">${text}</text>`,
    badge && drawBadge(badge, { x: left + badgeWidth / 2, y }),
  ];
}

/** The labels keep clear of `obstacles` where they can. */
export function drawLabels(
  labels: DrawingLabel[],
  obstacles: PixelPosition[],
  frame: PixelSize
): Content {
  const sortedLabels = sort(labels, label => label.isOptional ?? false);
  const boxes = layOutLabels(
    sortedLabels.map(({ anchor, badge, text, isOptional = false }) => ({
      anchor,
      width: getBadgeWidthPx(badge) + getTextWidthPx(text),
      height: badge ? BADGE_HEIGHT_PX : VALUE_HEIGHT_PX,
      isOptional,
    })),
    obstacles,
    frame
  );
  return [drawLeaderLine, drawLabel].map(drawPart =>
    boxes.map((box, index) => box && drawPart(sortedLabels[index], box))
  );
}
